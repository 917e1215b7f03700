import { Animated, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatDate } from '../../words/format';
import { Text } from '../ui';

/** The chart's top row, which follows the bars as they scroll. */
export default function ChartDates({ viewport, days, today }) {
  const { size, scrollX, leftDate, width } = viewport;
  const follow = { width, transform: [{ translateX: Animated.multiply(scrollX, -1) }] };
  return (
    <View style={[styles.header, { height: size.header }]}>
      <View style={[styles.corner, { width: size.names }]}>
        <Text variant="strong" numberOfLines={1}>
          {formatDate(leftDate, 'shortMonthAndYear')}
        </Text>
      </View>
      <View aria-hidden style={styles.slot}>
        <Animated.View style={[styles.strip, follow]}>
          {days.map(({ date, place }) => {
            const isToday = date === today;
            const opensMonth = date.endsWith('-01');
            return (
              <View key={date} style={[styles.day, place, isToday && styles.today]}>
                <Text
                  variant="caption"
                  color={isToday ? colors.onDark : colors.detail}
                  style={!opensMonth && styles.weekday}
                >
                  {formatDate(date, opensMonth ? 'shortMonth' : 'weekdayLetter')}
                </Text>
                <Text variant="caption" color={isToday ? colors.onDark : colors.text}>
                  {formatDate(date, 'dayNumber')}
                </Text>
              </View>
            );
          })}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  corner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  slot: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1 },
  day: { position: 'absolute', top: 2, bottom: 2, alignItems: 'center', justifyContent: 'center' },
  weekday: { fontWeight: '500' },
  today: { backgroundColor: colors.navy, borderRadius: radii.small },
});

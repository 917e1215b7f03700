import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '../../constants/theme';
import { formatDate, formatDuration } from '../../utils/format';
import { Icon, Text, Touchable } from '../ui';

const hoursOf = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** A date of the month view, with the hours worked if it has a `day`. */
export default function CalendarDay({ date, day, isToday, onPress }) {
  const isFlagged = day?.flags.length > 0;
  const tone = day && tones[isFlagged ? 'red' : 'green'];
  const worked = day ? formatDuration(day.workedMin) : 'no punches';
  return (
    <Touchable
      label={`${formatDate(date)}: ${worked}${isFlagged ? ', flagged' : ''}`}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.day,
        tone && { backgroundColor: tone.tint, borderColor: tone.border },
        isToday && styles.today,
      ]}
    >
      <Text variant="strong" maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'D')}
      </Text>
      {day && (
        <Text variant="caption" color={tone.text} maxFontSizeMultiplier={1}>
          {hoursOf(day.workedMin)}
        </Text>
      )}
      {isFlagged && (
        <View style={styles.flag}>
          <Icon name="flag" size={10} color={colors.red} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '94%',
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  today: { borderColor: colors.primary },
  flag: { position: 'absolute', top: 1, right: 1 },
});

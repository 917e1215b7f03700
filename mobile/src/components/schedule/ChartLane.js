import { barsOf } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { chartWords } from '../../words/schedule';
import { Text, Touchable } from '../ui';

const MIN_DAYS_FOR_WORDS = 4;

/** An item's planned bar over its actual one. Its ChartRowName says the same to a screen reader. */
export default function ChartLane({ item, window, day, selected, onPress, style }) {
  const { planned, actual } = barsOf(item, window);
  const placed = ({ column, days, color }) => ({
    left: column * day,
    width: days * day,
    backgroundColor: color,
  });
  return (
    <Touchable tabIndex={-1} onPress={onPress} style={[style, styles.lane]}>
      {planned.map((bar) => (
        <View key="planned" style={[styles.planned, placed(bar), selected && styles.selected]}>
          {bar.days >= MIN_DAYS_FOR_WORDS && (
            <Text variant="caption" color={colors.onDark} numberOfLines={1}>
              {chartWords()[item.status]}
            </Text>
          )}
        </View>
      ))}
      {actual.map((bar) => (
        <View key={bar.color} style={[styles.actual, placed(bar)]} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lane: { right: 0 },
  planned: {
    position: 'absolute',
    top: '18%',
    height: '46%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  selected: { outlineWidth: 2, outlineOffset: 1, outlineStyle: 'solid', outlineColor: colors.navy },
  actual: { position: 'absolute', top: '72%', height: '11%' },
});

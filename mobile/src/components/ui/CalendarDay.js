import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '../../constants/theme';
import { formatDate } from '../../words/format';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A date of a MonthCalendar. It may have a short `note` in a `tone`, and a red one bears a flag. */
export default function CalendarDay({ date, label, note, tone, isToday, selected, onPress }) {
  const look = tones[tone];
  return (
    <Touchable
      label={label}
      aria-current={selected}
      accessibilityState={{ selected }}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.day,
        look && { backgroundColor: look.tint, borderColor: look.border },
        isToday && styles.today,
        selected && styles.selected,
      ]}
    >
      <Text
        variant="strong"
        color={selected ? colors.onDark : colors.text}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'dayNumber')}
      </Text>
      {note && (
        <Text variant="caption" color={look.text} maxFontSizeMultiplier={1}>
          {note}
        </Text>
      )}
      {tone === 'red' && (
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
  selected: { backgroundColor: colors.navy },
  flag: { position: 'absolute', top: 1, right: 1 },
});

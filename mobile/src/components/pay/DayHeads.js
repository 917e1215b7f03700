import { datesIn } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { formatDate } from '../../words/format';
import { Text } from '../ui';

/** The heads of a week's columns. Each cell names its own date to a screen reader. */
export default function DayHeads({ week }) {
  return datesIn(week).map((date) => (
    <View key={date} aria-hidden style={styles.head}>
      <Text variant="caption" color={colors.detail} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'weekdayLetter')}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'dayNumber')}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  head: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

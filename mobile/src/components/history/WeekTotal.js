import { t } from '@lingui/core/macro';
import { daysBetween, totalsOf } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatDates, formatDuration } from '../../words/format';
import { NameAndTotal, Row, Text } from '../ui';

/** The totals of the `days` of one `week`, as far as that lies in the period. */
export default function WeekTotal({ week, days }) {
  const { workedMin, overtimeMin } = totalsOf(days.flatMap(({ segments }) => segments));
  const isWhole = daysBetween(week.from, week.to) === 6;
  const duration = formatDuration(overtimeMin);
  const remarks = [
    !isWhole && t`Part of a week`,
    overtimeMin > 0 && t`Overtime ${duration}`,
  ].filter(Boolean);
  const [name, total] = [formatDates(week), formatDuration(workedMin)];
  return (
    <View
      accessible
      role="group"
      aria-label={[`${name}: ${total}`, ...remarks].join(', ')}
      style={styles.week}
    >
      <Row>
        <NameAndTotal name={name} total={total} />
      </Row>
      {remarks.length > 0 && <Text variant="detail">{remarks.join(' · ')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: 2, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});

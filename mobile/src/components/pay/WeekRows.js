import { t } from '@lingui/core/macro';
import { datesIn } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { describeOvertime, formatBriefly, formatPay } from '../../words/pay';
import { Row, Text } from '../ui';
import DayCell from './DayCell';
import DayHeads from './DayHeads';

// The heads come again, so that a column's date is never far out of view.
const PEOPLE_PER_HEAD = 5;

function describe(row, week, isOnlyWeek) {
  const { workedMin, overtimeMin } = row.totalsIn(week);
  const { adjustedMin } = row.totals;
  const [worked, overtime, adjusted] = [workedMin, overtimeMin, adjustedMin].map(formatBriefly);
  return [
    !isOnlyWeek && t({ message: `Week ${worked}`, comment: 'The hours worked in the week' }),
    overtimeMin > 0 && describeOvertime(overtime),
    adjustedMin !== 0 && t`Adjustments ${adjusted}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A phone's timesheet: one `week`, with each person's name and totals over their days. */
export default function WeekRows({ rows, week, isOnlyWeek, nameOf, onOpenDay }) {
  // A short week keeps the width of its cells.
  const days = [styles.days, { width: `${(100 * datesIn(week).length) / 7}%` }];
  return rows.map((row, place) => {
    const { memberId, totals } = row;
    const name = nameOf(memberId);
    const detail = describe(row, week, isOnlyWeek);
    return (
      <View key={memberId}>
        {place % PEOPLE_PER_HEAD === 0 && (
          <View style={styles.heads}>
            <View style={days}>
              <DayHeads week={week} />
            </View>
          </View>
        )}
        <View style={styles.person}>
          <Row spread gap={spacing.sm}>
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            <Text variant="strong" color={totals.workedMin < 0 ? colors.red : colors.primary}>
              {formatPay(totals.workedMin)}
            </Text>
          </Row>
          {Boolean(detail) && <Text variant="detail">{detail}</Text>}
        </View>
        <View style={[days, styles.cells]}>
          {row.cellsIn(week).map((cell) => (
            <DayCell
              key={cell.date}
              {...{ cell, name }}
              onPress={() => onOpenDay(memberId, cell.date)}
            />
          ))}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  heads: { paddingVertical: spacing.xs, backgroundColor: colors.page },
  person: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
  days: { flexDirection: 'row' },
  cells: { height: sizes.target, marginBottom: spacing.xs },
});

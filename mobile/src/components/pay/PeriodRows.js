import { t } from '@lingui/core/macro';
import { daysBetween } from '@team-attendance/rules';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeOvertime, formatBriefly, formatPay } from '../../words/pay';
import { Text } from '../ui';
import DayCell from './DayCell';
import DayHeads from './DayHeads';

const WIDTHS = { name: 104, day: 26, roomyDay: 48, week: 38, total: 52 };
// Lower than a thumb needs, so that twelve people fit a laptop.
const ROW_HEIGHT = 36;

const dayCountOf = (weeks) => daysBetween(weeks[0].from, weeks.at(-1).to) + 1;

const dayWidthFor = (weeks, width) =>
  (width - WIDTHS.name - 2 * WIDTHS.total - weeks.length * WIDTHS.week) / dayCountOf(weeks);

/** Whether these `weeks` can be shown side by side. */
export const fitsSideBySide = (weeks, width) => dayWidthFor(weeks, width) >= WIDTHS.day;

function Sum({ title, minutes, overtimeMin = 0, style }) {
  const overtime = overtimeMin !== 0 && describeOvertime(formatPay(overtimeMin));
  const label = [`${title}: ${formatPay(minutes)}`, overtime].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={label} style={[styles.sum, style]}>
      <Text variant="caption" color={minutes < 0 ? colors.red : colors.primary}>
        {formatBriefly(minutes)}
      </Text>
      {overtime && (
        <Text variant="caption" color={colors.detail} style={styles.overtime}>
          {formatBriefly(overtimeMin)}
        </Text>
      )}
    </View>
  );
}

const Head = ({ title, style }) => (
  <View aria-hidden style={[styles.sum, style]}>
    <Text variant="caption" color={colors.detail}>
      {title}
    </Text>
  </View>
);

/** A wide screen's timesheet: a line for each person, with all the `weeks` and their totals. */
export default function PeriodRows({ rows, weeks, width, nameOf, onOpenDay }) {
  const hasAdjustments = rows.some(({ totals }) => totals.adjustedMin !== 0);
  const isDense = dayWidthFor(weeks, width) < WIDTHS.roomyDay;
  const nameStyle = [styles.name, !isDense && styles.wideName];

  const eachWeek = (daysOf, totalOf) =>
    weeks.map((week) => (
      <Fragment key={week.from}>
        <View style={[styles.days, { flex: dayCountOf([week]) }]}>{daysOf(week)}</View>
        {totalOf(week)}
      </Fragment>
    ));

  function renderRow(row) {
    const { memberId, totals } = row;
    const name = nameOf(memberId);
    const cellsOf = (week) =>
      row
        .cellsIn(week)
        .map((cell) => (
          <DayCell
            key={cell.date}
            {...{ cell, name, isDense }}
            onPress={() => onOpenDay(memberId, cell.date)}
          />
        ));
    function totalOf(week) {
      const { workedMin, overtimeMin } = row.totalsIn(week);
      return (
        <Sum title={t`Week`} minutes={workedMin} overtimeMin={overtimeMin} style={styles.week} />
      );
    }
    return (
      <View key={memberId} style={[styles.row, styles.ruled]}>
        <View style={nameStyle}>
          <Text variant="caption" numberOfLines={2}>
            {name}
          </Text>
        </View>
        {eachWeek(cellsOf, totalOf)}
        {hasAdjustments && <Sum title={t`Adjustments`} minutes={totals.adjustedMin} />}
        <Sum title={t`To pay`} minutes={totals.workedMin} overtimeMin={totals.overtimeMin} />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={nameStyle} />
        {eachWeek(
          (week) => (
            <DayHeads week={week} />
          ),
          () => (
            <Head
              title={t({ message: 'Week', context: 'column head, 5 letters at most' })}
              style={styles.week}
            />
          ),
        )}
        {hasAdjustments && (
          <Head
            title={t({
              message: 'Adjust.',
              context: 'column head, 7 letters at most',
              comment: 'Adjustments',
            })}
          />
        )}
        <Head title={t({ message: 'To pay', context: 'column head, 7 letters at most' })} />
      </View>
      {rows.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: ROW_HEIGHT },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  name: { width: WIDTHS.name, justifyContent: 'center', paddingLeft: spacing.md },
  wideName: { width: 1.5 * WIDTHS.name },
  days: { flexDirection: 'row' },
  sum: { width: WIDTHS.total, alignItems: 'center', justifyContent: 'center' },
  week: { width: WIDTHS.week, backgroundColor: colors.page },
  overtime: { fontSize: 11, fontWeight: '500' },
});

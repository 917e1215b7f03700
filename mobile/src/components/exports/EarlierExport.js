import { describeChange } from '@team-attendance/rules';

import { formatCount, formatDates, formatDateTime } from '../../words/format';
import { Card, SwitchRow, Text } from '../ui';

function describeChanges(changes) {
  if (changes.length === 0) return 'Nothing is left to settle.';
  const sumOf = (name) => changes.reduce((sum, { sinceExport }) => sum + sinceExport[name], 0);
  const minutes = ['workedMin', 'earlyMin', 'overtimeMin'].map((name) => [name, sumOf(name)]);
  const days = `${formatCount(changes.length, 'day has', 'days have')} changed since`;
  // Changes can cancel out.
  if (minutes.every(([, sum]) => sum === 0)) return `${days}, with the same totals.`;
  return `${days}: ${describeChange(Object.fromEntries(minutes))}.`;
}

function describeExport({ periodStart, periodEnd, exportedAt, wholeTeam }, calendar) {
  const dates = formatDates({ from: periodStart, to: periodEnd });
  return `${dates}${wholeTeam ? '' : ' for some members'}, on ${formatDateTime(exportedAt, calendar)}`;
}

/** Says when dates of `period` were last `exported`, and which of the unsettled `changes` are theirs. */
export default function EarlierExport({ period, exported, changes, calendar, settle, onSettle }) {
  const inPeriod = changes.filter(({ date }) => date >= period.from && date <= period.to);
  return (
    <Card
      title="Exported before"
      detail={describeExport(exported.at(-1), calendar)}
      icon="document-text-outline"
    >
      <Text>{describeChanges(inPeriod)}</Text>
      {onSettle && (
        <SwitchRow
          title="This file replaces the earlier one"
          detail="Its figures become the ones that were paid, which settles the changes to these dates."
          value={settle}
          onChange={onSettle}
        />
      )}
    </Card>
  );
}

import { describeChanges } from '@team-attendance/rules';

import { formatCount, formatDates, formatDateTime } from '../../words/format';
import { Card, confirm, Text } from '../ui';

const MAX_NAMED = 3;

const describeSince = (changes) =>
  `${formatCount(changes.length, 'day has', 'days have')} changed since: ${describeChanges(changes)}.`;

function describeExport({ periodStart, periodEnd, exportedAt, wholeTeam }, calendar) {
  const dates = formatDates({ from: periodStart, to: periodEnd });
  return `${dates}${wholeTeam ? '' : ' for some members'}, on ${formatDateTime(exportedAt, calendar)}`;
}

/** A file's own rows hold these `changes`. Paid from it and left listed, they would be paid twice. */
export const askIfItReplaces = (changes) =>
  confirm({
    title: 'Will you pay from this file?',
    text: `These dates were exported before, and ${describeSince(changes)} If this is only a copy, that stays listed as still to pay.`,
    confirmTitle: 'This file replaces the earlier one',
    cancelTitle: 'Only a copy',
  });

/** Says when these dates were `exported`, and their unsettled `changes`. */
export default function EarlierExport({ exported, changes, calendar }) {
  const latest = exported.slice(-MAX_NAMED).map((one) => describeExport(one, calendar));
  return (
    <Card title="Exported before" detail={latest.join('\n')} icon="document-text-outline">
      <Text>
        {changes.length > 0 ? describeSince(changes) : 'These dates have nothing to settle.'}
      </Text>
    </Card>
  );
}

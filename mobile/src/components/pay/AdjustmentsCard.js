import { t } from '@lingui/core/macro';

import { describeEntry } from '../../words/changes';
import { wordReason } from '../../words/earlier';
import { formatDate } from '../../words/format';
import { describeAdjustment } from '../../words/pay';
import { Card, ListRow, ShortList, Text } from '../ui';
import { isBesideSheet } from './timesheetRows';

function describeCause(line, cause, nameOf) {
  if (!line.isAdjustment) return t`Not paid yet`;
  // Weekly overtime moves when another day of its week does.
  if (!cause) return t`Changed since it was paid`;
  const by = cause.op === 'correction' && nameOf(cause.byMemberId);
  return [describeEntry(cause).title, by, cause.reason && `“${wordReason(cause.reason)}”`]
    .filter(Boolean)
    .join(' · ');
}

/** The lines of a `preview` that its timesheet of `range` has no cell for, each with its cause. */
export default function AdjustmentsCard({ preview, range, nameOf, onOpenDay }) {
  const lines = preview.members.flatMap(({ memberId, lines: own }) =>
    own.filter((line) => isBesideSheet(line, range)).map((line) => ({ ...line, memberId })),
  );
  if (lines.length === 0) return null;

  function renderLine(line) {
    const { memberId, date } = line;
    const cause = preview.causes.find((one) => one.memberId === memberId && one.date === date);
    return (
      <ListRow
        flat
        key={memberId + date}
        title={`${nameOf(memberId)} · ${formatDate(date, 'monthDayAndYear')}`}
        onPress={() => onOpenDay(memberId, date)}
      >
        <Text>{describeAdjustment(line)}</Text>
        <Text variant="detail">{describeCause(line, cause, nameOf)}</Text>
      </ListRow>
    );
  }

  return (
    <Card
      title={t`Adjustments`}
      detail={t`Earlier days that this run puts right.`}
      icon="swap-vertical-outline"
    >
      <ShortList items={lines} renderItem={renderLine} />
    </Card>
  );
}

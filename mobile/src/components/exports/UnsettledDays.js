import { flagKindOf } from '@team-attendance/rules';
import { useState } from 'react';

import { formatCount, formatDate } from '../../words/format';
import { Banner, Button, Card, ListRow } from '../ui';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

function countsOf(days) {
  const open = days.filter((day) => day.open).length;
  const flagged = days.filter(({ flags }) => flags.length > 0).length;
  return [open && formatCount(open, 'open shift'), flagged && formatCount(flagged, 'flagged day')]
    .filter(Boolean)
    .join(' and ');
}

const reasonsOf = ({ open, flags }) =>
  [...(open ? ['Open shift'] : []), ...flags.map((flag) => flagKindOf(flag).title)].join(', ');

/** Names the days whose minutes may still change, before they go to payroll. */
export default function UnsettledDays({ days, members, onOpen }) {
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  if (days.length === 0) {
    return <Banner tone="green" text="No open shifts or flagged days in this period." />;
  }
  return (
    <Card title="Check before payroll" detail={countsOf(days)} icon="warning-outline">
      {days.slice(0, shownCount).map((day) => (
        <ListRow
          flat
          key={day.memberId + day.date}
          icon={day.open ? 'time-outline' : 'flag-outline'}
          tone="amber"
          title={members.find(({ id }) => id === day.memberId)?.displayName ?? 'A new member'}
          detail={`${formatDate(day.date)} · ${reasonsOf(day)}`}
          onPress={() => onOpen(day)}
        />
      ))}
      {days.length > shownCount && (
        <Button
          variant="secondary"
          title={`Show more (${days.length - shownCount})`}
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

import { useState } from 'react';

import { formatDate } from '../../words/format';
import { Banner, Button, Card, ListRow } from '../ui';
import { summaryOf } from './concerns';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

/** Lists the `concerns` of a `check` (see `checkOf`). One that `isStale` gives no all-clear. */
export default function PayrollCheck({ check, concerns, isStale, nameOf, onOpen }) {
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  if (concerns.length === 0) {
    return (
      !isStale && (
        <Banner tone="green" text="Nothing to check, and every phone has been heard from." />
      )
    );
  }
  return (
    <Card title="Check before payroll" detail={summaryOf(check)} icon="warning-outline">
      {concerns.slice(0, shownCount).map((concern) => (
        <ListRow
          flat
          key={concern.key}
          icon={concern.icon}
          tone="amber"
          title={concern.name ?? nameOf(concern.memberId, 'A new member')}
          detail={[concern.date && formatDate(concern.date), ...concern.reasons]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpen(concern)}
        />
      ))}
      {concerns.length > shownCount && (
        <Button
          variant="secondary"
          title={`Show more (${concerns.length - shownCount})`}
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

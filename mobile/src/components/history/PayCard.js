import { t } from '@lingui/core/macro';

import { formatDate } from '../../words/format';
import { describeAdjustment } from '../../words/pay';
import { Card, ListRow, ShortList } from '../ui';

/** How far a member's hours have gone to payroll, and what has changed on those days since. */
export default function PayCard({ pay: { paidThrough, adjustments }, onOpen }) {
  const lastDate = formatDate(paidThrough);
  return (
    <Card
      icon="wallet"
      title={t`Paid up to ${lastDate}`}
      detail={
        adjustments.length > 0 && t`These days have changed since. Your next pay makes up for it.`
      }
    >
      <ShortList
        items={[...adjustments].sort((a, b) => b.date.localeCompare(a.date))}
        renderItem={({ date, ...minutes }) => (
          <ListRow
            key={date}
            flat
            title={formatDate(date)}
            detail={describeAdjustment(minutes)}
            onPress={() => onOpen(date)}
          />
        )}
      />
    </Card>
  );
}

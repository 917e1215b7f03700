import { formatDate } from '../../words/format';
import { describeAdjustment } from '../../words/pay';
import { Card, ListRow, ShortList } from '../ui';

/** How far a member's hours have gone to payroll, and what has changed on those days since. */
export default function PayCard({ pay: { paidThrough, adjustments }, onOpen }) {
  return (
    <Card
      icon="wallet"
      title={`Paid up to ${formatDate(paidThrough)}`}
      detail={
        adjustments.length > 0 && 'These days have changed since. Your next pay makes up for it.'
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

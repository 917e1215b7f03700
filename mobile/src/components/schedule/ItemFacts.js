import { t } from '@lingui/core/macro';
import { SCHEDULE_STATUSES } from '@team-attendance/rules';

import { formatPeriod } from '../../words/format';
import { chartWords, actualWords } from '../../words/schedule';
import { ListRow, Sheet } from '../ui';

/** An item in words, for a member, who cannot change it. */
export default function ItemFacts({ item, onClose }) {
  const [title, { color }] = [chartWords()[item.status], SCHEDULE_STATUSES[item.status]];
  const planned = formatPeriod({ from: item.startDate, to: item.endDate });
  return (
    <Sheet title={item.workType} onClose={onClose}>
      <ListRow flat icon="calendar-outline" color={color} title={title} detail={planned} />
      <ListRow
        flat
        icon="time-outline"
        title={t`Actual`}
        detail={actualWords(item) ?? t`Nobody has tagged their time with this work type yet.`}
      />
    </Sheet>
  );
}

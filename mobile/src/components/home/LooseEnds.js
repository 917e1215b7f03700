import { plural, t } from '@lingui/core/macro';

import { timeAskedIn, wordReason } from '../../words/earlier';
import { describeCause } from '../../words/flags';
import { formatDate, formatTime } from '../../words/format';
import { Card, ListRow, Text } from '../ui';

const ROWS_SHOWN = 3;

function rowOf({ date, end, request, cause, day }, calendar) {
  if (end) {
    const since = formatTime(end.from, calendar, date);
    const detail = t`Nothing after ${since} is paid until you enter it.`;
    return { icon: 'time', tone: 'amber', title: t`Enter the clock-out`, detail };
  }
  if (request) {
    const title = request.pending ? t`Fix waits to be sent` : t`Fix waits for an admin`;
    const detail = [wordReason(request.reason), timeAskedIn(request, calendar)]
      .filter(Boolean)
      .join(' · ');
    return { icon: 'hourglass', tone: 'navy', title, detail };
  }
  return { icon: 'flag', tone: 'amber', ...describeCause(cause, day, calendar) };
}

/** What the member can still put right (see `looseEndsOf`). `onOpen` gets the one that is tapped. */
export default function LooseEnds({ items, calendar, onOpen }) {
  if (items.length === 0) return null;
  const hidden = items.length - ROWS_SHOWN;
  return (
    <Card title={t`Worth a look`}>
      {items.slice(0, ROWS_SHOWN).map((item) => {
        const { title, ...row } = rowOf(item, calendar);
        return (
          <ListRow
            key={item.key}
            flat
            {...row}
            title={`${formatDate(item.date)}: ${title}`}
            onPress={() => onOpen(item)}
          />
        );
      })}
      {hidden > 0 && (
        <Text variant="detail">
          {plural(hidden, { one: '# more in History', other: '# more in History' })}
        </Text>
      )}
    </Card>
  );
}

import { t } from '@lingui/core/macro';

import { formatDate, formatDateTime } from '../../words/format';
import { countPeople, formatPay } from '../../words/pay';
import { Card, ListRow, Pill, ShortList, Text } from '../ui';

export function titleOfRun({ number, through }) {
  const date = formatDate(through, 'monthDayAndYear');
  return t({ message: `Run ${number}, up to ${date}`, comment: 'A run is one payment of wages' });
}

export const describeMaker = ({ createdBy, createdAt }, nameOf, calendar) =>
  `${nameOf(createdBy, t`An admin`)} · ${formatDateTime(createdAt, calendar)}`;

export default function EarlierRuns({ runs, nameOf, calendar, onOpen }) {
  if (runs.length === 0) return null;
  const renderRun = (run) => (
    <ListRow
      flat
      key={run.id}
      title={titleOfRun(run)}
      detail={`${countPeople(run.totals.memberCount)} · ${formatPay(run.totals.workedMin)}`}
      trailing={
        run.undoneAt && <Pill tone="grey" text={t({ message: 'Undone', context: 'a pay run' })} />
      }
      onPress={() => onOpen(run.id)}
    >
      <Text variant="detail">{describeMaker(run, nameOf, calendar)}</Text>
    </ListRow>
  );
  return (
    <Card title={t`Earlier runs`} detail={t`Open one for its files.`} icon="time-outline">
      <ShortList items={runs} renderItem={renderRun} />
    </Card>
  );
}

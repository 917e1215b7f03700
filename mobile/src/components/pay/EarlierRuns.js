import { formatDate, formatDateTime } from '../../words/format';
import { countPeople, formatPay } from '../../words/pay';
import { Card, ListRow, Pill, ShortList, Text } from '../ui';

export const titleOfRun = ({ number, through }) =>
  `Run ${number}, up to ${formatDate(through, 'monthDayAndYear')}`;

export const describeMaker = ({ createdBy, createdAt }, nameOf, calendar) =>
  `${nameOf(createdBy, 'An admin')} · ${formatDateTime(createdAt, calendar)}`;

export default function EarlierRuns({ runs, nameOf, calendar, onOpen }) {
  if (runs.length === 0) return null;
  const renderRun = (run) => (
    <ListRow
      flat
      key={run.id}
      title={titleOfRun(run)}
      detail={`${countPeople(run.totals.memberCount)} · ${formatPay(run.totals.workedMin)}`}
      trailing={run.undoneAt && <Pill tone="grey" text="Undone" />}
      onPress={() => onOpen(run.id)}
    >
      <Text variant="detail">{describeMaker(run, nameOf, calendar)}</Text>
    </ListRow>
  );
  return (
    <Card title="Earlier runs" detail="Open one for its files." icon="time-outline">
      <ShortList items={runs} renderItem={renderRun} />
    </Card>
  );
}

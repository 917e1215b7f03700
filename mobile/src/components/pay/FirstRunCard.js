import { formatDate } from '../../words/format';
import { describeFirstRun } from '../../words/pay';
import { Card, DateField, Text } from '../ui';

/** Chooses the date from which a team is paid by runs. */
export default function FirstRunCard({ preview: { from, through }, exportedThrough, onChange }) {
  return (
    <Card title="Your first run" detail={describeFirstRun(from)} icon="flag-outline">
      <DateField withYear label="Pay from" value={from} max={through} onChange={onChange} />
      {Boolean(exportedThrough) && (
        <Text variant="detail">
          {`Your attendance files go up to ${formatDate(exportedThrough, 'monthDayAndYear')}. If the last was only to look at, choose the day after the last one that you paid from.`}
        </Text>
      )}
    </Card>
  );
}

import { t } from '@lingui/core/macro';

import { formatDate } from '../../words/format';
import { describeFirstRun } from '../../words/pay';
import { Card, DateField, Text } from '../ui';

/** Chooses the date from which a team is paid by runs. */
export default function FirstRunCard({ preview: { from, through }, exportedThrough, onChange }) {
  const date = exportedThrough && formatDate(exportedThrough, 'monthDayAndYear');
  return (
    <Card title={t`Your first run`} detail={describeFirstRun(from)} icon="flag-outline">
      <DateField
        withYear
        label={t({ message: 'Pay from', comment: 'Labels the first date to pay' })}
        value={from}
        max={through}
        onChange={onChange}
      />
      {Boolean(exportedThrough) && (
        <Text variant="detail">
          {t`Your attendance files go up to ${date}. Choose the day after the last one that you really paid.`}
        </Text>
      )}
    </Card>
  );
}

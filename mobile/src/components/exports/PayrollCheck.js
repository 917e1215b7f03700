import { t } from '@lingui/core/macro';

import { formatDate } from '../../words/format';
import { Banner, Card, ListRow, ShortList } from '../ui';
import { summaryOf } from './concerns';

/** Lists the `concerns` of a `check` (see `checkOf`). One that `isStale` gives no all-clear. */
export default function PayrollCheck({ check, concerns, isStale, nameOf, onOpen }) {
  if (concerns.length === 0) {
    return !isStale && <Banner tone="green" text={t`No day is flagged or still open.`} />;
  }
  const renderConcern = (concern) => (
    <ListRow
      flat
      key={concern.key}
      icon={concern.icon}
      tone="amber"
      title={concern.name ?? nameOf(concern.memberId, t`A new member`)}
      detail={[concern.date && formatDate(concern.date), ...concern.reasons]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onOpen(concern)}
    />
  );
  return (
    <Card title={t`Check first`} detail={summaryOf(check)} icon="warning-outline">
      <ShortList items={concerns} renderItem={renderConcern} />
    </Card>
  );
}

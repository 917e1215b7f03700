import { t } from '@lingui/core/macro';
import { Refusal } from '@team-attendance/rules';

import { explainFailure } from '../../platform/failures';
import { formatAge } from '../../words/format';
import Banner from './Banner';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

const noSignal = () => new Refusal('offline', t`This needs a connection.`);

/** Calls `children(data)` once a react-query `query` has data, and shows every other state itself. */
export default function QueryState({ query, children }) {
  const failure = query.fetchStatus === 'paused' ? noSignal() : query.error;
  const isOffline = failure?.code === 'offline';
  const message = failure && explainFailure(failure, 'query');
  const retry = { title: t`Try again`, onPress: query.refetch };

  if (query.data === undefined) {
    if (!failure) return <Spinner />;
    return (
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={isOffline ? 'amber' : 'red'}
        title={isOffline ? t`No signal` : t`Could not load this`}
        text={message}
        action={retry}
      />
    );
  }
  const age = formatAge(query.dataUpdatedAt, Date.now());
  return (
    <>
      {failure && (
        <Banner
          tone="amber"
          icon={isOffline ? 'cloud-offline' : undefined}
          title={isOffline ? t`No signal` : message}
          text={t`Last updated ${age}`}
          action={retry}
        />
      )}
      {children?.(query.data)}
    </>
  );
}

import { t } from '@lingui/core/macro';

import { reasonForWait } from '../../words/outbox';
import { Banner, Button, EmptyState, Sheet, useAction } from '../ui';
import OutboxRow from './OutboxRow';

/** Everything that this phone has yet to send, and why. `outbox` is useOutbox's. */
export default function OutboxSheet({ outbox, sites, calendar, onClose }) {
  const { waiting, setAside, offered, syncNow, sendOffered, discard } = outbox;
  const hasOffer = offered.length > 0;
  const sync = useAction(hasOffer ? sendOffered : syncNow);
  const list = {
    data: [...offered, ...setAside, ...waiting],
    keyExtractor: ({ id }) => id,
    renderItem: ({ item }) => (
      <OutboxRow entry={item} sites={sites} calendar={calendar} onDiscard={discard} />
    ),
    ListEmptyComponent: (
      <EmptyState
        icon="cloud-done-outline"
        tone="green"
        title={t`Everything has been sent`}
        text={t`With no signal, punches wait here and go by themselves.`}
      />
    ),
  };
  return (
    <Sheet
      icon="cloud-upload-outline"
      title={t`Waiting to send`}
      header={waiting.length > 0 && <Banner tone="amber" text={reasonForWait(outbox)} />}
      list={list}
      footer={
        <Button grow icon="sync" title={hasOffer ? t`Send as mine` : t`Sync now`} {...sync} />
      }
      onClose={onClose}
    />
  );
}

import { plural, t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { fetchNewRelease, updatesByReload } from '../../platform/newRelease';
import { countOf, wordsForOlder } from '../../words/outbox';
import { Banner, reloadAction } from '../ui';

/** Speaks up when phone and server are out of step: after a restore, or in their rules. */
export default function OutboxBanners({ outbox: { offered, older }, onOpen }) {
  const canUpdate = older === 'app' && updatesByReload;
  useEffect(() => {
    if (canUpdate) fetchNewRelease();
  }, [canUpdate]);
  const count = countOf(offered);
  return (
    <>
      {offered.length > 0 && (
        <Banner
          tone="amber"
          title={plural(count, {
            one: 'This phone has # entry that the server lost',
            other: 'This phone has # entries that the server lost',
          })}
          text={t`They are from before you joined again, and count once you send them.`}
          action={{
            title: t({ message: 'Review', context: 'Button that opens a list' }),
            onPress: onOpen,
          }}
        />
      )}
      {older && (
        <Banner tone="amber" {...wordsForOlder(older)} action={canUpdate && reloadAction()} />
      )}
    </>
  );
}

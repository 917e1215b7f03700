import { useEffect } from 'react';

import { fetchNewRelease, updatesByReload } from '../../platform/newRelease';
import { formatCount } from '../../words/format';
import { countOf, WORDS_FOR_OLDER } from '../../words/outbox';
import { Banner, reloadAction } from '../ui';

/** Speaks up when phone and server are out of step: after a restore, or in their rules. */
export default function OutboxBanners({ outbox: { offered, older }, onOpen }) {
  const canUpdate = older === 'app' && updatesByReload;
  useEffect(() => {
    if (canUpdate) fetchNewRelease();
  }, [canUpdate]);
  return (
    <>
      {offered.length > 0 && (
        <Banner
          tone="amber"
          title={`This phone has ${formatCount(countOf(offered), 'entry', 'entries')} that the server lost`}
          text="They are from before you joined again, and count once you send them."
          action={{ title: 'Review', onPress: onOpen }}
        />
      )}
      {older && (
        <Banner tone="amber" {...WORDS_FOR_OLDER[older]} action={canUpdate && reloadAction()} />
      )}
    </>
  );
}

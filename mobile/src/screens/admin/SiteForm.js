import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';

import SiteFields from '../../components/catalog/SiteFields';
import PositionFields from '../../components/map/PositionFields';
import SitePicker from '../../components/sites/SitePicker';
import { Banner, Button, confirm, toast, useAction } from '../../components/ui';
import { useSitePlacing } from '../../store/days/useMapData';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSitePunches } from '../../store/online/useCatalog';
import { useSession } from '../../store/session/SessionContext';
import { describeMerge } from '../../words/sites';

/** The fields of a site, and merging it into another. */
export default function SiteForm({ form, item, isNew, changesIn, onClose }) {
  const { org } = useSession();
  const others = useSitePicker().filter(({ id, isTyped }) => id !== item.id && !isTyped);
  const placing = useSitePlacing(isNew ? null : item.id, others);
  const { merge } = useSitePunches();
  const [picking, setPicking] = useState(false);
  const chosen = useRef(null);
  const merged = item.name;

  async function askAndMerge(typed) {
    const into = chosen.current;
    const kept = into.name;
    // The name is the survivor's. An address or a pin that has just been typed goes along.
    const { name, ...place } = changesIn(typed);
    const agreed = await confirm({
      title: t`Merge into ${kept}?`,
      text: describeMerge({ ...item, ...place }, into),
      confirmTitle: t`Merge`,
      danger: true,
    });
    if (!agreed) return;
    await merge(item.id, { intoId: into.id, ...place });
    toast(t`Merged into ${kept}`);
    onClose();
  }
  const merging = useAction(() => form.handleSubmit(askAndMerge)());

  function mergeInto(siteId) {
    setPicking(false);
    chosen.current = others.find(({ id }) => id === siteId);
    merging.onPress();
  }

  return (
    <>
      {item.provisional && (
        <Banner
          tone="amber"
          text={t`A member named this site at a punch. Keep it, under a better name if you like, or merge it into the site that they meant.`}
        />
      )}
      <SiteFields form={form} others={others} onMerge={isNew ? undefined : mergeInto} />
      {org.locationEnabled && <PositionFields form={form} sites={others} placing={placing} />}
      {!isNew && others.length > 0 && (
        <Button
          variant="secondary"
          icon="git-merge-outline"
          title={t`Merge into another site`}
          busy={merging.busy}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <SitePicker
          title={t`Merge into`}
          detail={t`Where the time of ${merged} belongs.`}
          sites={others}
          onChoose={({ siteId }) => mergeInto(siteId)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

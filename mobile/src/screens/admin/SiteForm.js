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

  async function askAndMerge(typed) {
    const into = chosen.current;
    // The name is the survivor's. An address or a pin that has just been typed goes along.
    const { name, ...place } = changesIn(typed);
    const agreed = await confirm({
      title: `Merge into ${into.name}?`,
      text: describeMerge({ ...item, ...place }, into),
      confirmTitle: 'Merge',
      danger: true,
    });
    if (!agreed) return;
    await merge(item.id, { intoId: into.id, ...place });
    toast(`Merged into ${into.name}`);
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
          text="A member named this site at a punch. Keep it, under a better name if you like, or merge it into the site that they meant."
        />
      )}
      <SiteFields form={form} others={others} onMerge={isNew ? undefined : mergeInto} />
      {org.locationEnabled && <PositionFields form={form} sites={others} placing={placing} />}
      {!isNew && others.length > 0 && (
        <Button
          variant="secondary"
          icon="git-merge-outline"
          title="Merge into another site"
          busy={merging.busy}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <SitePicker
          title="Merge into"
          detail={`Where the time of ${item.name} belongs.`}
          sites={others}
          onChoose={({ siteId }) => mergeInto(siteId)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

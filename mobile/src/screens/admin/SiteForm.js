import { useRef, useState } from 'react';

import SiteFields from '../../components/catalog/SiteFields';
import PositionFields from '../../components/map/PositionFields';
import SitePicker from '../../components/sites/SitePicker';
import { Banner, Button, confirm, toast, useAction } from '../../components/ui';
import { useSitePlacing } from '../../store/days/useMapData';
import { useNames } from '../../store/offline/useNames';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSitePunches } from '../../store/online/useCatalog';
import { useSession } from '../../store/session/SessionContext';

/** The fields of a site, and merging it into another. */
export default function SiteForm({ form, item, isNew, onClose }) {
  const { org } = useSession();
  const { siteOf } = useNames();
  const others = useSitePicker().filter(({ id, isTyped }) => id !== item.id && !isTyped);
  const { findPlaces, findStart } = useSitePlacing(isNew ? null : item.id, others);
  const { merge } = useSitePunches();
  const [picking, setPicking] = useState(false);
  const chosenId = useRef(null);

  const merging = useAction(async () => {
    const intoId = chosenId.current;
    const into = siteOf(intoId).name;
    const agreed = await confirm({
      title: `Merge into ${into}?`,
      text: `All the time and the schedule of ${item.name} move there, and it leaves the list. This cannot be undone.`,
      confirmTitle: 'Merge',
      danger: true,
    });
    if (!agreed) return;
    await merge(item.id, intoId);
    toast(`Merged into ${into}`);
    onClose();
  });

  function choose({ siteId }) {
    setPicking(false);
    chosenId.current = siteId;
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
      <SiteFields form={form} others={others} />
      {org.locationEnabled && (
        <PositionFields
          form={form}
          sites={others}
          onFindPlaces={findPlaces}
          onFindStart={findStart}
        />
      )}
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
          onChoose={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

import { plural, t } from '@lingui/core/macro';

import { Banner, confirm, toast, useAction } from '../../components/ui';
import { useNames } from '../../store/offline/useNames';
import { useMisplacedSites } from '../../store/online/useCatalog';
import { formatDistance } from '../../words/format';

function Offer({ place, onMove }) {
  const { name } = useNames().siteOf(place.siteId);
  const { count } = place;
  const distance = formatDistance(place.distanceM);
  const move = useAction(async () => {
    const agreed = await confirm({
      title: t`Move the pin of ${name}?`,
      text: t`It moves ${distance}, to where the crew clocks in. Their clock-ins there are then no longer flagged.`,
      confirmTitle: t`Move the pin`,
    });
    if (!agreed) return;
    await onMove(place);
    toast(t`Pin moved`);
  });
  return (
    <Banner
      tone="amber"
      icon="location-outline"
      title={t`Is the pin of ${name} wrong?`}
      text={plural(count, {
        one: `# clock-in was made at one place, ${distance} from it.`,
        other: `# clock-ins were made at one place, ${distance} from it.`,
      })}
      action={{ title: t`Move the pin`, onPress: move.onPress }}
    />
  );
}

/** Offers to move each pin that is the likely cause of many flags among these `days`. */
export default function MisplacedSites({ days }) {
  const farCount = days.filter(({ flags }) => flags.includes('far_from_site')).length;
  const { places, movePin } = useMisplacedSites(farCount);
  return places.map((place) => <Offer key={place.siteId} place={place} onMove={movePin} />);
}

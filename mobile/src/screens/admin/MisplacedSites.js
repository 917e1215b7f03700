import { Banner, confirm, toast, useAction } from '../../components/ui';
import { useNames } from '../../store/offline/useNames';
import { useMisplacedSites } from '../../store/online/useCatalog';
import { formatDistance } from '../../words/format';

function Offer({ place, onMove }) {
  const { name } = useNames().siteOf(place.siteId);
  const distance = formatDistance(place.distanceM);
  const move = useAction(async () => {
    const agreed = await confirm({
      title: `Move the pin of ${name}?`,
      text: `It moves ${distance}, to where the crew clocks in. Their clock-ins there are then no longer flagged.`,
      confirmTitle: 'Move the pin',
    });
    if (!agreed) return;
    await onMove(place);
    toast('Pin moved');
  });
  return (
    <Banner
      tone="amber"
      icon="location-outline"
      title={`Is the pin of ${name} wrong?`}
      text={`${place.count} clock-ins were made at one place, ${distance} from it.`}
      action={{ title: 'Move the pin', onPress: move.onPress }}
    />
  );
}

/** Offers to move each pin that is the likely cause of many flags among these `days`. */
export default function MisplacedSites({ days }) {
  const farCount = days.filter(({ flags }) => flags.includes('far_from_site')).length;
  const { places, movePin } = useMisplacedSites(farCount);
  return places.map((place) => <Offer key={place.siteId} place={place} onMove={movePin} />);
}

import { Banner, useAction } from '../../components/ui';
import { useLocationNotice } from '../../store/offline/useLocationNotice';
import { LOCATION_EXPLANATION } from '../../words/punches';

/** Says what is recorded, before the first punch. A punch that missed its fix is told by HomeNotice. */
export default function LocationNotice() {
  const { notice, allow } = useLocationNotice();
  const { onPress } = useAction(allow);
  if (notice !== 'explanation') return null;
  return (
    <Banner
      icon="location-outline"
      text={LOCATION_EXPLANATION}
      action={{ title: 'Allow', onPress }}
    />
  );
}

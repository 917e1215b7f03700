import { Banner, useAction } from '../../components/ui';
import { useLocationNotice } from '../../store/offline/useLocationNotice';
import { LOCATION_EXPLANATION } from '../../words/punches';

/** A banner and never a dialog, so that nothing stands between a member and a punch. */
export default function LocationNotice({ brief }) {
  const { notice, allow, dismiss } = useLocationNotice();
  const { onPress } = useAction(notice === 'missed' ? dismiss : allow);
  if (!notice) return null;
  return notice === 'missed' ? (
    <Banner
      tone="amber"
      icon="location-outline"
      title="Punch saved without a location"
      text={
        !brief &&
        'Location is off for this app, or no fix came in 10 seconds. Your time still counts.'
      }
      action={{ title: 'OK', onPress }}
    />
  ) : (
    <Banner
      icon="location-outline"
      text={LOCATION_EXPLANATION}
      action={{ title: 'Allow', onPress }}
    />
  );
}

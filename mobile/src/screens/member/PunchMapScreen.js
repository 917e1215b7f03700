import { addDays, distanceBetween, hasPosition, isAdmin } from '@team-attendance/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MappedPunchRow from '../../components/map/MappedPunchRow';
import PlaceMap from '../../components/map/PlaceMap';
import { EmptyState, ListScreen, Stepper } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../store/SessionContext';
import { useMappedPunches } from '../../store/useMapData';
import { useOwnStatus } from '../../store/useOwnTime';
import { formatDate, formatTime } from '../../utils/format';
import { PUNCH_WORDS } from '../../utils/wording';

const nearestTo = (pin, sites) =>
  [...sites].sort((a, b) => distanceBetween(pin, a) - distanceBetween(pin, b))[0];

export default function PunchMapScreen() {
  const { member, calendar, sites } = useSession();
  const status = useOwnStatus();
  const [date, setDate] = useState(status.today);
  const [chosenId, setChosenId] = useState(null);
  const query = useMappedPunches(date);

  const pins = (query.data ?? []).map((punch, index) => {
    const event = `${PUNCH_WORDS[punch.type]} ${formatTime(punch.deviceTime, calendar, date)}`;
    return {
      ...punch,
      mark: String(index + 1),
      color: punch.type === 'clock_in' ? colors.green : colors.primary,
      title: punch.displayName ? `${punch.displayName} · ${event}` : event,
    };
  });
  const chosen = pins.find(({ id }) => id === chosenId);
  const placedSites = sites.filter(hasPosition);
  const shownPins = chosen ? [chosen] : pins;
  const sitesOfPins =
    placedSites.length > 0 ? shownPins.map((pin) => nearestTo(pin, placedSites)) : [];
  const activeSites = placedSites.filter(({ archived }) => !archived);
  const focus = pins.length > 0 ? [...shownPins, ...sitesOfPins] : activeSites;

  const header = (
    <View style={styles.header}>
      <Stepper
        unit="day"
        eyebrow={isAdmin(member) ? 'Whole team' : 'Your punches'}
        title={formatDate(date)}
        onPrevious={() => setDate(addDays(date, -1))}
        onNext={date < status.today ? () => setDate(addDays(date, 1)) : undefined}
      />
      {focus.length > 0 && (
        <PlaceMap
          label="Map of the punches listed below"
          pins={shownPins}
          sites={[...new Set([...activeSites, ...sitesOfPins])]}
          focus={focus}
        />
      )}
    </View>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={pins}
      renderItem={(pin) => (
        <MappedPunchRow
          pin={pin}
          selected={pin === chosen}
          onPress={() => setChosenId(pin === chosen ? null : pin.id)}
        />
      )}
      empty={
        <EmptyState
          icon="location-outline"
          title="No locations on this day"
          text="A clock-in or clock-out shows here when the phone could get a fix."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });

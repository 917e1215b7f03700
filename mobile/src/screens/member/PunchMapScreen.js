import { addDays, isAdmin } from '@team-attendance/rules';
import { useState } from 'react';

import MappedPunchRow from '../../components/map/MappedPunchRow';
import PunchPins from '../../components/map/PunchPins';
import { EmptyState, ListScreen, Sheet, Stepper } from '../../components/ui';
import { colors } from '../../constants/theme';
import { useMappedPunches } from '../../store/days/useMapData';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSession } from '../../store/session/SessionContext';
import { formatDate, formatTime } from '../../words/format';
import { PUNCH_WORDS } from '../../words/punches';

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

  const header = (
    <>
      <Stepper
        unit="day"
        eyebrow={isAdmin(member) ? 'Whole team' : 'Your punches'}
        title={formatDate(date)}
        onPrevious={() => setDate(addDays(date, -1))}
        onNext={date < status.today ? () => setDate(addDays(date, 1)) : undefined}
      />
      <PunchPins label="Map of the punches listed below" pins={pins} sites={sites} />
    </>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={pins}
      renderItem={(pin) => <MappedPunchRow pin={pin} onPress={() => setChosenId(pin.id)} />}
      empty={
        <EmptyState
          icon="location-outline"
          title="No locations on this day"
          text="A clock-in or clock-out shows here when the phone could get a fix."
        />
      }
    >
      {chosen && (
        <Sheet title={chosen.title} icon="location-outline" onClose={() => setChosenId(null)}>
          <PunchPins label="Map of this punch and its site" pins={[chosen]} sites={sites} />
        </Sheet>
      )}
    </ListScreen>
  );
}

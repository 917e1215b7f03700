import { plural, t } from '@lingui/core/macro';
import { addDays, distanceBetween, isAdmin, siteDirectoryOf } from '@team-attendance/rules';
import { useState } from 'react';

import MappedPunchRow from '../../components/map/MappedPunchRow';
import PunchPins from '../../components/map/PunchPins';
import { EmptyState, ListScreen, Sheet, Stepper } from '../../components/ui';
import { colors } from '../../constants/theme';
import { useMappedPunches } from '../../store/days/useMapData';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSession } from '../../store/session/SessionContext';
import { formatDate, formatTime } from '../../words/format';
import { punchWords } from '../../words/punches';

export default function PunchMapScreen() {
  const { member, calendar, sites } = useSession();
  const status = useOwnStatus();
  const [date, setDate] = useState(status.today);
  const [chosenIds, setChosenIds] = useState([]);
  const query = useMappedPunches(date);
  const { siteOf } = useNames();
  const { find } = siteDirectoryOf(sites);

  const pins = (query.data ?? []).map((punch, index) => {
    const event = `${punchWords()[punch.type]} ${formatTime(punch.deviceTime, calendar, date)}`;
    const { atSiteId, distanceM } = punch;
    return {
      ...punch,
      siteName: siteOf(atSiteId).name,
      isPinMoved: distanceM !== distanceBetween(punch, find(atSiteId)),
      mark: String(index + 1),
      color: punch.type === 'clock_in' ? colors.green : colors.primary,
      title: punch.displayName ? `${punch.displayName} · ${event}` : event,
    };
  });
  const chosen = pins.filter(({ id }) => chosenIds.includes(id));
  const count = chosen.length;
  const open = (some) => setChosenIds(some.map(({ id }) => id));
  const renderRow = (pin) => <MappedPunchRow pin={pin} onPress={() => open([pin])} />;

  const header = (
    <>
      <Stepper
        unit="day"
        eyebrow={isAdmin(member) ? t`Whole team` : t`Your punches`}
        title={formatDate(date)}
        onPrevious={() => setDate(addDays(date, -1))}
        onNext={date < status.today ? () => setDate(addDays(date, 1)) : undefined}
      />
      <PunchPins
        label={t`Map of the punches listed below`}
        pins={pins}
        sites={sites}
        onOpen={open}
      />
    </>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={pins}
      renderItem={renderRow}
      empty={
        <EmptyState
          icon="location-outline"
          title={t`No locations on this day`}
          text={t`A clock-in or clock-out shows here when the phone could get a fix.`}
        />
      }
    >
      {chosen.length > 0 && (
        <Sheet
          title={
            count > 1
              ? plural(count, { one: '# punch here', other: '# punches here' })
              : chosen[0].title
          }
          icon="location-outline"
          list={{
            data: chosen,
            renderItem: ({ item }) => renderRow(item),
            ListHeaderComponent: (
              <PunchPins label={t`Closer map, with the sites`} pins={chosen} sites={sites} />
            ),
          }}
          onClose={() => open([])}
        />
      )}
    </ListScreen>
  );
}

import { useDeferredValue, useState } from 'react';

import HomeHero from '../../components/home/HomeHero';
import { useJustChanged } from '../../components/home/useJustChanged';
import OutboxBanners from '../../components/outbox/OutboxBanners';
import OutboxSheet from '../../components/outbox/OutboxSheet';
import SyncBadge from '../../components/outbox/SyncBadge';
import { Banner, Screen } from '../../components/ui';
import { useOutbox } from '../../store/offline/useOutbox';
import { useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import { formatTime } from '../../words/format';
import HomeExtras from './HomeExtras';
import HomeNotice from './HomeNotice';
import HomeSheets from './HomeSheets';
import LocationNotice from './LocationNotice';
import PunchCard from './PunchCard';
import { useHomeActions } from './useHomeActions';

function timesOf({ status, standing, today }, calendar) {
  if (status === 'not_started') return null;
  const timeOf = (instant) => formatTime(instant, calendar, today);
  return status === 'done'
    ? `Out at ${timeOf(standing.lastPunchAt)}`
    : `In at ${timeOf(standing.start)}`;
}

export default function HomeScreen({ navigation }) {
  const { member, org, sites, calendar } = useSession();
  const shift = useShift();
  // The status and the buttons are drawn first, and what lies beneath them just after.
  const laterShift = useDeferredValue(shift, null);
  const [sheet, openSheet] = useState(null);
  const actions = useHomeActions(shift, openSheet);
  const outbox = useOutbox();
  // Whatever appears or goes puts something else under the thumb.
  const shielded = useJustChanged(`${sheet?.name} ${Boolean(shift.question)}`);
  const closeSheet = () => openSheet(null);
  const openOutbox = () => openSheet({ name: 'outbox' });

  return (
    <Screen
      bare
      onRefresh={outbox.syncNow}
      pinned={<HomeNotice {...{ shift, actions, outbox, openSheet }} />}
    >
      <HomeHero
        teamName={org.name}
        name={member.displayName}
        today={shift.today}
        status={shift.status}
        times={timesOf(shift, calendar)}
        badge={<SyncBadge outbox={outbox} onPress={openOutbox} />}
      />
      {!member.active && (
        <Banner
          tone="amber"
          title="You have been deactivated"
          text={
            shift.segment
              ? 'You can finish this shift, and it will count.'
              : 'Your hours are kept. Ask an admin to reactivate you, or join another team from the menu.'
          }
        />
      )}
      <PunchCard {...{ shift, actions, shielded, openSheet }} />
      <LocationNotice />
      <OutboxBanners outbox={outbox} onOpen={openOutbox} />
      {laterShift && <HomeExtras shift={laterShift} {...{ navigation, openSheet }} />}

      {sheet?.name === 'outbox' && (
        <OutboxSheet outbox={outbox} sites={sites} calendar={calendar} onClose={closeSheet} />
      )}
      {sheet && sheet.name !== 'outbox' && (
        <HomeSheets {...{ sheet, shift, actions, shielded, navigation }} onClose={closeSheet} />
      )}
    </Screen>
  );
}

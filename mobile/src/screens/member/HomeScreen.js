import { useMemo, useState } from 'react';

import HomeHero from '../../components/home/HomeHero';
import StatusStrip from '../../components/home/StatusStrip';
import { useJustChanged } from '../../components/home/useJustChanged';
import OutboxBanners from '../../components/outbox/OutboxBanners';
import SyncBadge from '../../components/outbox/SyncBadge';
import { Banner, Screen } from '../../components/ui';
import { useOutbox } from '../../store/offline/useOutbox';
import { useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import { formatTime } from '../../words/format';
import { createHomeActions } from './homeActions';
import HomeExtras from './HomeExtras';
import HomeNotice from './HomeNotice';
import HomeSheets from './HomeSheets';
import LocationNotice from './LocationNotice';
import PunchCard from './PunchCard';

// Each part watches the shift or the outbox itself, so that a tap draws again only what it changes.

function Status() {
  const { calendar } = useSession();
  const { status, standing, today } = useShift();
  if (status === 'not_started') return <StatusStrip status={status} />;
  const [word, time] = status === 'done' ? ['Out', standing.lastPunchAt] : ['In', standing.start];
  return <StatusStrip status={status} times={`${word} at ${formatTime(time, calendar, today)}`} />;
}

const Badge = (props) => <SyncBadge outbox={useOutbox()} {...props} />;

const SyncBanners = (props) => <OutboxBanners outbox={useOutbox()} {...props} />;

function Deactivated() {
  const text = useShift().segment
    ? 'You can finish this shift, and it will count.'
    : 'Your hours are kept. Ask an admin to reactivate you, or join another team from the menu.';
  return <Banner tone="amber" title="You are no longer active in this team" text={text} />;
}

export default function HomeScreen({ navigation }) {
  const { engine, member, org } = useSession();
  const today = useShift((shift) => shift.today);
  const isAsking = useShift((shift) => Boolean(shift.question));
  const [sheet, openSheet] = useState(null);
  const [failure, setFailure] = useState(null);
  const actions = useMemo(() => createHomeActions(engine, { openSheet, setFailure }), [engine]);
  // Whatever appears or goes puts something else under the thumb.
  const shielded = useJustChanged(`${sheet?.name} ${isAsking}`);
  const openOutbox = () => actions.open('outbox');

  return (
    <Screen
      bare
      onRefresh={engine.syncEverything}
      pinned={<HomeNotice {...{ failure, actions }} />}
    >
      <HomeHero
        teamName={org.name}
        name={member.displayName}
        today={today}
        badge={<Badge onPress={openOutbox} />}
      >
        <Status />
      </HomeHero>
      {!member.active && <Deactivated />}
      <PunchCard {...{ actions, shielded }} />
      <LocationNotice />
      <SyncBanners onOpen={openOutbox} />
      <HomeExtras {...{ navigation, openSheet }} />
      {sheet && (
        <HomeSheets {...{ sheet, actions, shielded, navigation }} onClose={() => openSheet(null)} />
      )}
    </Screen>
  );
}

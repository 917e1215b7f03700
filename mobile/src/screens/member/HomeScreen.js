import { useState } from 'react';

import DaySoFar from '../../components/home/DaySoFar';
import FlaggedDays from '../../components/home/FlaggedDays';
import HomeHero from '../../components/home/HomeHero';
import OverdueNotice from '../../components/home/OverdueNotice';
import ShiftFigures from '../../components/home/ShiftFigures';
import ShiftLabels from '../../components/home/ShiftLabels';
import ShiftSite from '../../components/home/ShiftSite';
import { useJustChanged } from '../../components/home/useJustChanged';
import OutboxBanners from '../../components/outbox/OutboxBanners';
import OutboxSheet from '../../components/outbox/OutboxSheet';
import SyncBadge from '../../components/outbox/SyncBadge';
import { Banner, Screen, useRoom } from '../../components/ui';
import { useLocationNotice } from '../../store/offline/useLocationNotice';
import { useNames } from '../../store/offline/useNames';
import { useOutbox } from '../../store/offline/useOutbox';
import { useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import { formatTime } from '../../words/format';
import TeamSetup from '../admin/TeamSetup';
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
  const { siteOf, vehicleName } = useNames();
  const shift = useShift();
  const { day, segment, labels, overdue } = shift;
  const actions = useHomeActions(shift);
  const outbox = useOutbox();
  const [sheet, setSheet] = useState(null);
  const { isShort, isCramped } = useRoom();
  const isNoticeOnTop = useLocationNotice().notice === 'missed' && isShort;
  // Whatever appears or goes puts something else under the thumb.
  const shielded = useJustChanged(`${sheet} ${Boolean(overdue?.isResumed)} ${isNoticeOnTop}`);
  const closeSheet = () => setSheet(null);
  const openOutbox = () => setSheet('outbox');
  const openDay = member.active && ((date) => navigation.navigate('Day', { date }));

  const canPunch = shift.taps.length > 0;
  const figures = !overdue && <ShiftFigures day={day} segment={segment} />;
  const optionalLabels = canPunch && (
    <ShiftLabels
      vehicle={vehicleName(labels.vehicleId)}
      workType={labels.workType}
      onChange={setSheet}
    />
  );
  // What a punch does not need goes under the buttons, where it would push them out of view.
  const below = (
    <>
      {isCramped && figures}
      {isShort && optionalLabels}
    </>
  );

  return (
    <Screen bare onRefresh={outbox.syncNow}>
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
            segment
              ? 'You can finish this shift, and it will count.'
              : 'Your hours are kept. Ask an admin to reactivate you, or join another team from the menu.'
          }
        />
      )}
      {isNoticeOnTop && <LocationNotice brief />}
      <PunchCard
        taps={shift.taps}
        shielded={shielded}
        below={below}
        onTap={actions.tap}
        onOpen={setSheet}
      >
        {overdue && (
          <OverdueNotice
            overdue={overdue}
            calendar={calendar}
            onForgot={() => setSheet('forgot')}
          />
        )}
        {!isCramped && figures}
        {canPunch && (
          <ShiftSite
            site={siteOf(labels.siteId)}
            segment={segment}
            onChange={() => setSheet('site')}
          />
        )}
        {!isShort && optionalLabels}
        <Banner {...actions.notice} />
      </PunchCard>
      {!isNoticeOnTop && <LocationNotice />}
      <OutboxBanners outbox={outbox} onOpen={openOutbox} />
      <FlaggedDays days={shift.flagged} calendar={calendar} onOpen={openDay} />
      <TeamSetup />
      {!overdue?.isResumed && <DaySoFar day={day} siteOf={siteOf} onOpen={openDay} />}

      <HomeSheets
        name={sheet}
        shift={shift}
        actions={actions}
        shielded={shielded}
        onClose={closeSheet}
      />
      {sheet === 'outbox' && (
        <OutboxSheet outbox={outbox} sites={sites} calendar={calendar} onClose={closeSheet} />
      )}
    </Screen>
  );
}

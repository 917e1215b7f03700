import { canContinue, isAdmin, isOnTheClock } from '@team-attendance/rules';
import { useState } from 'react';

import ChangesCard from '../../components/days/ChangesCard';
import DayTimeline from '../../components/days/DayTimeline';
import FlagsCard from '../../components/days/FlagsCard';
import PunchesCard from '../../components/days/PunchesCard';
import WorkedHero from '../../components/days/WorkedHero';
import SiteTimeCard from '../../components/sites/SiteTimeCard';
import { Banner, Card, confirm, EmptyState, Pill, toast, useAction } from '../../components/ui';
import { missingClockOut } from '../../store/days/correctionDraft';
import { useFlagAcceptance } from '../../store/days/useCorrection';
import { useDayChanges } from '../../store/days/useDays';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSession } from '../../store/session/SessionContext';
import { describeDaySpan } from '../../words/days';
import { formatDuration } from '../../words/format';
import { PENDING_PILL, STATUS_TONES, STATUS_WORDS } from '../../words/punches';
import DayExtras from './DayExtras';
import SegmentActions from './SegmentActions';

/** A member relabels today's segments and those of their open shift. */
function isPresentDay(date, { today, date: statusDate, standing, now }) {
  return (
    date === today || date === statusDate || (date === standing?.date && canContinue(standing, now))
  );
}

function pillOf(day) {
  if (day.pending) return PENDING_PILL;
  if (day.status === 'not_started') return null;
  return { dot: true, tone: STATUS_TONES[day.status], text: STATUS_WORDS[day.status] };
}

/** The cards of Day detail. `owner` is what useDayOwner gives. */
export default function DayBody({ day, owner, navigation }) {
  const { member, calendar } = useSession();
  const names = useNames();
  const ownStatus = useOwnStatus();
  const changes = useDayChanges(owner.id, day);
  const acceptFlags = useFlagAcceptance(owner.id);
  const [openId, setOpenId] = useState(null);
  const { date, segments, punches, flags } = day;
  const opened = segments.find(({ punchId }) => punchId === openId);
  const isRunning = isOnTheClock(day);
  const canCorrect = isAdmin(member);
  const canRelabel = owner.isOwn && isPresentDay(date, ownStatus);
  const canOpen = canCorrect || canRelabel;
  const pill = pillOf(day);

  function correct(start) {
    setOpenId(null);
    navigation.navigate('Correction', { memberId: owner.id, date, start });
  }

  const accept = useAction(async () => {
    const agreed = await confirm({
      title: 'Accept this day as it is?',
      text: `It keeps its ${formatDuration(day.workedMin)} worked, and leaves "Needs review".`,
      confirmTitle: 'Accept',
    });
    if (!agreed) return;
    await acceptFlags(day);
    toast('Day accepted');
  });

  const clockOut = missingClockOut(day, calendar);
  const fix = clockOut
    ? { title: 'Add the clock-out', onPress: () => correct(clockOut) }
    : { title: 'Fix', onPress: correct };
  const addPunches = { title: 'Add punches', onPress: () => correct({ type: 'clock_in' }) };

  return (
    <>
      {flags.length > 0 && <FlagsCard flags={flags} {...(canCorrect && { fix, accept })} />}
      {punches.length === 0 ? (
        <Card>
          <EmptyState
            icon="time-outline"
            title="No punches on this day"
            text={canRelabel && 'Clock in on Home, and your day builds up here.'}
            action={canCorrect && addPunches}
          />
        </Card>
      ) : (
        <WorkedHero
          totals={day}
          detail={describeDaySpan(day, calendar, isRunning)}
          trailing={pill && <Pill onDark {...pill} />}
        />
      )}
      {segments.length > 0 && (
        <DayTimeline
          {...{ day, calendar, names }}
          detail={canOpen && 'Tap a segment to change it.'}
          onOpen={canOpen ? ({ punchId }) => setOpenId(punchId) : undefined}
        />
      )}
      <SiteTimeCard minutes={day.sites} siteOf={names.siteOf} />
      <DayExtras day={day} isOwn={owner.isOwn} />
      {punches.length > 0 && (
        <PunchesCard
          {...{ day, calendar }}
          siteOf={names.siteOf}
          onCorrect={canCorrect ? correct : undefined}
        />
      )}
      {changes.data?.length > 0 && (
        <ChangesCard changes={changes.data} {...{ date, calendar, names }} />
      )}
      {changes.error && !changes.data && punches.some(({ editedBy }) => editedBy) && (
        <Banner
          tone="amber"
          title="History of changes"
          text={changes.error.message}
          action={{ title: 'Try again', onPress: changes.refetch }}
        />
      )}
      {opened && canOpen && (
        <SegmentActions
          segment={opened}
          sitePunch={punches.find(({ id }) => id === opened.sitePunchId)}
          clock={{ calendar, date, isRunning }}
          canRelabel={canRelabel}
          onCorrect={canCorrect && correct}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

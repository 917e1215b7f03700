import { t } from '@lingui/core/macro';
import { canContinue, isAdmin, isOnTheClock } from '@team-attendance/rules';
import { useState } from 'react';

import ChangesCard from '../../components/days/ChangesCard';
import DayTimeline from '../../components/days/DayTimeline';
import PunchesCard from '../../components/days/PunchesCard';
import WorkedHero from '../../components/days/WorkedHero';
import SiteTimeCard from '../../components/sites/SiteTimeCard';
import { Banner, Button, Card, EmptyState, explainFailure, Pill } from '../../components/ui';
import { useDayChanges } from '../../store/days/useDays';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useMemberNames } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { describeDaySpan } from '../../words/days';
import { pendingPill, STATUS_TONES, statusWords } from '../../words/punches';
import DayExtras from './DayExtras';
import DayFlags from './DayFlags';
import DayRequests from './DayRequests';
import DayVersions from './DayVersions';
import MissingClockOut from './MissingClockOut';
import SegmentActions from './SegmentActions';

/** A member relabels today's segments and those of their open shift. */
function isPresentDay(date, { today, date: statusDate, standing, now }) {
  return (
    date === today || date === statusDate || (date === standing?.date && canContinue(standing, now))
  );
}

function pillOf(day) {
  if (day.pending) return pendingPill();
  if (day.status === 'not_started') return null;
  return { dot: true, tone: STATUS_TONES[day.status], text: statusWords()[day.status] };
}

/** The cards of Day detail. `owner` is what useDayOwner gives. */
export default function DayBody({ day, owner, navigation }) {
  const { member, calendar } = useSession();
  const names = useNames();
  const ownStatus = useOwnStatus();
  const changes = useDayChanges(owner.id, day);
  const nameOf = useMemberNames();
  const [openId, setOpenId] = useState(null);
  const { date, segments, punches } = day;
  const opened = segments.find(({ punchId }) => punchId === openId);
  const isRunning = isOnTheClock(day);
  const isRequest = !isAdmin(member);
  const canCorrect = member.active;
  const canRelabel = Boolean(day.isOnPhone) && member.active;
  const isPresent = isPresentDay(date, ownStatus);
  const pill = pillOf(day);

  function correct(start) {
    setOpenId(null);
    navigation.navigate('Correction', { memberId: owner.id, date, start });
  }

  const addShift = { title: t`Add a shift`, onPress: () => correct({ shift: true }) };
  const fix = {
    title: isRequest ? t`Ask for a fix` : t`Correct punches`,
    onPress: () => correct(),
  };

  return (
    <>
      <DayRequests {...{ date, owner, punches, navigation }} />
      {canRelabel && <MissingClockOut date={date} />}
      {day.flags.includes('two_versions') && (
        <DayVersions {...{ day, owner }} onMend={canCorrect && correct} />
      )}
      <DayFlags {...{ day, owner }} onMend={canCorrect && correct} />
      {punches.length === 0 ? (
        <Card>
          <EmptyState
            icon="time-outline"
            title={t`No punches on this day`}
            text={canRelabel && isPresent && t`Clock in on Home, and your day builds up here.`}
            action={canCorrect && addShift}
          />
          {canCorrect && <Button variant="quiet" {...fix} />}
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
          detail={canCorrect && t`Tap a segment to change it.`}
          onOpen={canCorrect ? ({ punchId }) => setOpenId(punchId) : undefined}
        />
      )}
      <SiteTimeCard minutes={day.sites} siteOf={names.siteOf} />
      <DayExtras day={day} isOwn={owner.isOwn} />
      {punches.length > 0 && (
        <PunchesCard {...{ day, calendar }} siteOf={names.siteOf} correct={canCorrect && fix} />
      )}
      {changes.data?.length > 0 && (
        <ChangesCard entries={changes.data} {...{ date, calendar, names, nameOf }} />
      )}
      {changes.error && !changes.data && punches.some(({ editedBy }) => editedBy) && (
        <Banner
          tone="amber"
          title={t`History of changes`}
          text={explainFailure(changes.error)}
          action={{ title: t`Try again`, onPress: changes.refetch }}
        />
      )}
      {opened && canCorrect && (
        <SegmentActions
          segment={opened}
          clock={{ calendar, date, isRunning }}
          {...{ day, canRelabel, isPresent, isRequest }}
          onCorrect={correct}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

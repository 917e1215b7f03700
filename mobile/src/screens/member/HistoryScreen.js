import { addDays, isAdmin, periodOf, totalsOf } from '@team-attendance/rules';
import { useState } from 'react';

import WorkedHero from '../../components/days/WorkedHero';
import DayCard from '../../components/history/DayCard';
import PeriodCalendar from '../../components/history/PeriodCalendar';
import MemberPicker from '../../components/members/MemberPicker';
import SiteTimeCard from '../../components/sites/SiteTimeCard';
import {
  Chips,
  Deferred,
  EmptyState,
  IconButton,
  Pill,
  QueryState,
  Screen,
  Stepper,
} from '../../components/ui';
import { useDayOwner, useDays } from '../../store/days/useDays';
import { useNames } from '../../store/offline/useNames';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useMembers } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { formatCount, formatDates, formatYears } from '../../words/format';
import { PENDING_PILL } from '../../words/punches';
import { useTodayOnTabPress } from './useTodayOnTabPress';

const VIEWS = [
  { value: 'list', title: 'List', icon: 'list' },
  { value: 'month', title: 'Month', icon: 'calendar-outline' },
];

/** The closing period around the route's `date`, for its `memberId`: by default today's, and one's own. */
export default function HistoryScreen({ navigation, route }) {
  const { member, org, calendar } = useSession();
  const { siteOf } = useNames();
  const { today } = useOwnStatus();
  const { memberId, date = today } = route.params ?? {};
  const owner = useDayOwner(memberId);
  const period = periodOf(date, org);
  const query = useDays({ memberId: owner.id, ...period });
  const [view, setView] = useState('list');
  const [isPicking, setIsPicking] = useState(false);
  const members = useMembers({ enabled: isPicking });
  useTodayOnTabPress(navigation);

  const stepTo = (other) => () => navigation.setParams({ date: other });
  const openDay = (opened) => navigation.push('Day', { memberId: owner.id, date: opened });

  function openMember(id) {
    setIsPicking(false);
    if (id !== owner.id) navigation.navigate('MemberHistory', { memberId: id, date });
  }

  const renderList = (days) =>
    days.length === 0 ? (
      <EmptyState
        icon="calendar-outline"
        title="No days in this period"
        text="Each day with a punch, note or photo shows up here. The arrows above step to other periods."
      />
    ) : (
      [...days]
        .reverse()
        .map((day) => (
          <DayCard
            key={day.date}
            {...{ day, calendar, siteOf }}
            onPress={() => openDay(day.date)}
          />
        ))
    );

  function renderPeriod(days) {
    const totals = totalsOf(days.flatMap(({ segments }) => segments));
    const worked = days.filter(({ segments }) => segments.length > 0);
    const isPending = days.some(({ pending }) => pending);
    return (
      <>
        <WorkedHero
          totals={totals}
          detail={formatCount(worked.length, 'day')}
          trailing={isPending && <Pill onDark {...PENDING_PILL} />}
        />
        <SiteTimeCard minutes={totals.sites} siteOf={siteOf} />
        <Chips label="View" hideLabel grow options={VIEWS} value={view} onChange={setView} />
        {view === 'list' ? (
          renderList(days)
        ) : (
          <Deferred>
            <PeriodCalendar {...{ period, days, today }} onOpen={openDay} />
          </Deferred>
        )}
      </>
    );
  }

  const memberButton = isAdmin(member) && (
    <IconButton
      icon="people-outline"
      label="Another member's history"
      onPress={() => setIsPicking(true)}
    />
  );

  return (
    <Screen
      title={owner.isOwn ? 'My history' : owner.name}
      actions={memberButton}
      onRefresh={query.refetch}
    >
      <Stepper
        eyebrow={`Closing period · ${formatYears(period)}`}
        title={formatDates(period)}
        onPrevious={stepTo(addDays(period.from, -1))}
        onNext={period.to < today ? stepTo(addDays(period.to, 1)) : undefined}
      />
      <QueryState query={query}>{renderPeriod}</QueryState>
      {isPicking && (
        <MemberPicker
          title="Whose history?"
          query={members}
          onPick={openMember}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

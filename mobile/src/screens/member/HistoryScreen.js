import { addDays, isAdmin, periodOf, totalsOf } from '@team-attendance/rules';
import { Suspense, useState } from 'react';

import WorkedHero from '../../components/days/WorkedHero';
import DayCard from '../../components/history/DayCard';
import MemberPicker from '../../components/history/MemberPicker';
import PeriodCalendar from '../../components/history/PeriodCalendar';
import SiteSplitBar from '../../components/sites/SiteSplitBar';
import {
  Card,
  Chips,
  EmptyState,
  IconButton,
  Pill,
  QueryState,
  Screen,
  Spinner,
  Stepper,
} from '../../components/ui';
import { useSession } from '../../store/SessionContext';
import { useDayOwner, useDays } from '../../store/useDays';
import { useMembers } from '../../store/useMembers';
import { useNames } from '../../store/useNames';
import { useOwnStatus } from '../../store/useOwnTime';
import { formatCount, formatPeriod } from '../../utils/format';
import { useTodayOnTabPress } from './useTodayOnTabPress';

const VIEWS = [
  { value: 'list', title: 'List', icon: 'list' },
  { value: 'month', title: 'Month', icon: 'calendar-outline' },
];

/** The closing period around the route's `date`, for its `memberId`: by default today's, and one's own. */
export default function HistoryScreen({ navigation, route }) {
  const { member, org, calendar, sites } = useSession();
  const { siteOf } = useNames();
  const { today } = useOwnStatus();
  const { memberId, date = today } = route.params ?? {};
  const owner = useDayOwner(memberId);
  const period = periodOf(date, org.closingDay);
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
        text="Each day with a punch shows up here. The arrows above step to other periods."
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
          trailing={
            isPending && <Pill onDark tone="amber" icon="cloud-upload-outline" text="Pending" />
          }
        />
        {totals.sites.length > 0 && (
          <Card role="group" aria-label="Time per site" title="Time per site">
            <SiteSplitBar minutes={totals.sites} sites={sites} />
          </Card>
        )}
        <Chips label="View" hideLabel grow options={VIEWS} value={view} onChange={setView} />
        {view === 'list' ? (
          renderList(days)
        ) : (
          <Suspense fallback={<Spinner />}>
            <PeriodCalendar {...{ period, days, today }} onOpen={openDay} />
          </Suspense>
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
        eyebrow="Closing period"
        title={formatPeriod(period)}
        onPrevious={stepTo(addDays(period.from, -1))}
        onNext={period.to < today ? stepTo(addDays(period.to, 1)) : undefined}
      />
      <QueryState query={query}>{renderPeriod}</QueryState>
      {isPicking && (
        <MemberPicker query={members} onPick={openMember} onClose={() => setIsPicking(false)} />
      )}
    </Screen>
  );
}

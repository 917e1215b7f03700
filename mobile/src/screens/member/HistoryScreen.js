import { plural, t } from '@lingui/core/macro';
import { addDays, isAdmin, periodOf, totalsOf, weeksIn } from '@team-attendance/rules';
import { Fragment, useState } from 'react';

import WorkedHero from '../../components/days/WorkedHero';
import DayCard from '../../components/history/DayCard';
import PayCard from '../../components/history/PayCard';
import PeriodCalendar from '../../components/history/PeriodCalendar';
import WeekTotal from '../../components/history/WeekTotal';
import MemberPicker from '../../components/members/MemberPicker';
import SiteTimeCard from '../../components/sites/SiteTimeCard';
import {
  Card,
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
import { useOwnPay } from '../../store/offline/useOwnPay';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useMembers } from '../../store/online/useMembers';
import { useSession } from '../../store/session/SessionContext';
import { formatDates, formatYears } from '../../words/format';
import { pendingPill } from '../../words/punches';
import { useTodayOnTabPress } from './useTodayOnTabPress';

const views = () => [
  { value: 'list', title: t`List`, icon: 'list' },
  { value: 'month', title: t`Month`, icon: 'calendar-outline' },
];

/** The pay period around the route's `date`, for its `memberId`: by default today's, and one's own. */
export default function HistoryScreen({ navigation, route }) {
  const { member, org, calendar } = useSession();
  const { siteOf } = useNames();
  const { today } = useOwnStatus();
  const { memberId, date = today } = route.params ?? {};
  const owner = useDayOwner(memberId);
  const pay = useOwnPay();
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

  const weeks = weeksIn(period, org);
  const workedWeeks = (days) =>
    weeks
      .map((week) => ({
        week,
        days: days.filter((day) => day.date >= week.from && day.date <= week.to),
      }))
      .filter((each) => each.days.length > 0);

  const renderList = (days) =>
    days.length === 0 ? (
      <EmptyState
        icon="calendar-outline"
        title={t`No days in this period`}
        text={t`Each day with a punch, note or photo shows up here. The arrows above step to other periods.`}
      />
    ) : (
      workedWeeks(days)
        .reverse()
        .map((each) => (
          <Fragment key={each.week.from}>
            {weeks.length > 1 && <WeekTotal {...each} />}
            {each.days.reverse().map((day) => (
              <DayCard
                key={day.date}
                {...{ day, calendar, siteOf }}
                onPress={() => openDay(day.date)}
              />
            ))}
          </Fragment>
        ))
    );

  function renderPeriod(days) {
    const totals = totalsOf(days.flatMap(({ segments }) => segments));
    const dayCount = days.filter(({ segments }) => segments.length > 0).length;
    const isPending = days.some(({ pending }) => pending);
    return (
      <>
        <WorkedHero
          totals={totals}
          detail={plural(dayCount, { one: '# day', other: '# days' })}
          trailing={isPending && <Pill onDark {...pendingPill()} />}
        />
        {owner.isOwn && pay && <PayCard pay={pay} onOpen={openDay} />}
        <SiteTimeCard minutes={totals.sites} siteOf={siteOf} />
        <Chips
          label={t({ message: 'View', context: 'noun: list or month' })}
          hideLabel
          grow
          options={views()}
          value={view}
          onChange={setView}
        />
        {view === 'list' ? (
          renderList(days)
        ) : (
          <Deferred>
            <PeriodCalendar {...{ period, days, today }} onOpen={openDay} />
            {weeks.length > 1 && days.length > 0 && (
              <Card title={t`By week`}>
                {workedWeeks(days).map((each) => (
                  <WeekTotal key={each.week.from} {...each} />
                ))}
              </Card>
            )}
          </Deferred>
        )}
      </>
    );
  }

  const memberButton = isAdmin(member) && (
    <IconButton
      icon="people-outline"
      label={t`Another member's history`}
      onPress={() => setIsPicking(true)}
    />
  );

  return (
    <Screen
      title={owner.isOwn ? t`My history` : owner.name}
      actions={memberButton}
      onRefresh={query.refetch}
    >
      <Stepper
        eyebrow={[t`Pay period`, formatYears(period)].join(' · ')}
        title={formatDates(period)}
        onPrevious={stepTo(addDays(period.from, -1))}
        onNext={period.to < today ? stepTo(addDays(period.to, 1)) : undefined}
      />
      <QueryState query={query}>{renderPeriod}</QueryState>
      {isPicking && (
        <MemberPicker
          title={t`Whose history?`}
          query={members}
          onPick={openMember}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

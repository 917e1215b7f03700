import { t } from '@lingui/core/macro';
import { addDays, isOnTheClock } from '@team-attendance/rules';
import { useEffect } from 'react';

import { Banner, IconButton, QueryState, Screen, Stepper } from '../../components/ui';
import { useHeldUnderSheet } from '../../components/ui/useHeldUnderSheet';
import { useDay, useDayOwner } from '../../store/days/useDays';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { formatDate } from '../../words/format';
import DayBody from './DayBody';
import { useTodayOnTabPress } from './useTodayOnTabPress';

function eyebrowOf(date, today) {
  if (date === today) return t`Today`;
  return date === addDays(today, -1) ? t`Yesterday` : formatDate(date, 'year');
}

/** The route's `date` and `memberId` default to the signed-in member's running shift, or else today. */
export default function DayScreen({ navigation, route }) {
  const status = useOwnStatus();
  const presentDate = isOnTheClock(status) ? status.date : status.today;
  const heldDate = useHeldUnderSheet(presentDate);
  const { memberId, date = heldDate } = route.params ?? {};
  // The screen stays on the day that something was being typed for, also once that is saved.
  useEffect(() => {
    if (heldDate !== presentDate) navigation.setParams({ date });
  }, [navigation, date, heldDate, presentDate]);
  const owner = useDayOwner(memberId);
  const query = useDay(owner.id, date);
  const shiftDate = status.date && formatDate(status.date);
  const stepBy = (days) => () => navigation.setParams({ date: addDays(date, days) });

  useTodayOnTabPress(navigation);

  const historyButton = !owner.isOwn && (
    <IconButton
      icon="calendar-outline"
      label={t`Their history`}
      onPress={() => navigation.push('MemberHistory', { memberId, date })}
    />
  );

  return (
    <Screen
      title={owner.isOwn ? t`My day` : owner.name}
      actions={historyButton}
      onRefresh={query.refetch}
    >
      <Stepper
        unit="day"
        eyebrow={eyebrowOf(date, status.today)}
        title={formatDate(date)}
        onPrevious={stepBy(-1)}
        onNext={date < status.today ? stepBy(1) : undefined}
      />
      {owner.isOwn && date === status.today && status.date !== date && (
        <Banner
          icon="moon"
          text={t`Your night shift counts on ${shiftDate}, when it began.`}
          action={{ title: t`Show`, onPress: () => navigation.setParams({ date: status.date }) }}
        />
      )}
      <QueryState query={query}>
        {(day) => <DayBody key={`${owner.id} ${date}`} {...{ day, owner, navigation }} />}
      </QueryState>
    </Screen>
  );
}

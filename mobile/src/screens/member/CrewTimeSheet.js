import { t } from '@lingui/core/macro';
import { minutesBetween, refuseFuture, toInstant } from '@team-attendance/rules';
import { useForm } from 'react-hook-form';

import { readClockTime } from '../../components/time/clockTime';
import ClockTimeField from '../../components/time/ClockTimeField';
import { FormSheet } from '../../components/ui';
import { useCrewTime } from '../../store/offline/useCrewTime';
import { useSession } from '../../store/session/SessionContext';
import { describeLeftOut, namesOf } from '../../words/crew';
import { describeLength } from '../../words/earlier';

/** Asks when these `people` came, or if `isLeaving` when they finished. `onSave` gets the instant. */
export default function CrewTimeSheet({ people, isLeaving, startedAt, onSave, onClose }) {
  const { calendar } = useSession();
  const memberIds = people.map(({ memberId }) => memberId);
  const { within, usual, tryAt } = useCrewTime({ isLeaving, memberIds, startedAt });
  const form = useForm({ defaultValues: { when: { date: calendar.dateOf(usual.to), time: '' } } });

  function meaning(at) {
    refuseFuture(toInstant(at), Date.now());
    const { leftOut } = tryAt(at);
    if (leftOut.length > 0) return describeLeftOut(leftOut);
    if (isLeaving && people.length > 1) return undefined;
    return isLeaving
      ? describeLength('shift', minutesBetween(within.from, at))
      : describeLength('openShift', minutesBetween(at, Date.now()));
  }

  return (
    <FormSheet
      form={form}
      icon="time-outline"
      title={isLeaving ? t`When was the finish?` : t`When was the start?`}
      detail={namesOf(people)}
      onSave={({ when }) => onSave(readClockTime(when, calendar))}
      onClose={onClose}
    >
      <ClockTimeField
        autoFocus
        control={form.control}
        name="when"
        hidesDate={calendar.dateOf(within.from) === calendar.dateOf(within.to)}
        {...{ calendar, within, usual, meaning }}
      />
    </FormSheet>
  );
}

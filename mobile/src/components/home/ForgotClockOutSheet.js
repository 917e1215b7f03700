import { SHIFT_LAPSES_AFTER } from '@team-attendance/rules';
import { useForm } from 'react-hook-form';

import { formatDateTime } from '../../words/format';
import { readClockTime } from '../time/clockTime';
import ClockTimeField from '../time/ClockTimeField';
import { FormSheet } from '../ui';

/** Asks when the open shift (the member's `standing`) really ended. No time is ever suggested. */
export default function ForgotClockOutSheet({ standing, now, calendar, onSave, onClose }) {
  const form = useForm({ defaultValues: { end: { date: standing.lastPunchDate, time: '' } } });
  return (
    <FormSheet
      form={form}
      icon="time-outline"
      title="When did you finish?"
      detail="Your admin will see that this time was entered."
      onSave={({ end }) => onSave(readClockTime(end, calendar))}
      onClose={onClose}
    >
      <ClockTimeField
        control={form.control}
        name="end"
        calendar={calendar}
        min={standing.lastPunchDate}
        max={calendar.dateOf(Math.min(now, standing.start + SHIFT_LAPSES_AFTER))}
        hint={`Your last punch was on ${formatDateTime(standing.lastPunchAt, calendar)}.`}
      />
    </FormSheet>
  );
}

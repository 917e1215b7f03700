import { t } from '@lingui/core/macro';
import { addDays, fields, refuseInput } from '@team-attendance/rules';

import { formatClock } from '../../words/format';

// A clock time is `{date, time, occurrence}`: `time` as typed, and `occurrence` 0 or 1 to say
// which is meant where daylight saving repeats it.

/** An instant, in epoch milliseconds, as a clock time. */
export function clockTimeOf(instant, calendar) {
  const [date, time] = calendar.dateTimeOf(instant).split(' ');
  const instants = calendar.instantsAt(date, time);
  const occurrence = instants.length > 1 ? Number(instant >= instants[1]) : undefined;
  return { date, time: formatClock(time), occurrence };
}

export function instantsOf(typed, calendar) {
  const [date, time] = [fields.date(typed.date), fields.timeOfDay(typed.time)];
  return time === '24:00' ? [calendar.startOf(addDays(date, 1))] : calendar.instantsAt(date, time);
}

/** A clock time in epoch milliseconds. Throws a `Refusal` unless it names exactly one instant. */
export function readClockTime(clockTime, calendar) {
  const instants = instantsOf(clockTime, calendar);
  if (instants.length === 0)
    refuseInput(t`The clocks went forward that day and skipped this time.`);
  if (instants.length === 1) return instants[0];
  return (
    instants[clockTime.occurrence] ??
    refuseInput(t`The clocks went back, so this time came twice. Choose which.`)
  );
}

import { flagKindOf, minutesBetween, punchesOfCause } from '@team-attendance/rules';

import { formatDuration, formatTime } from './format';
import { PUNCH_WORDS, REJECTION_WORDS } from './punches';

// A newer server may send a type or a reason that this app does not know.
export const nameOfPunch = (type) => PUNCH_WORDS[type] ?? 'Punch';
export const describeRejection = (reason) => REJECTION_WORDS[reason] ?? 'Not counted.';

/** "Clock-out at 17:00", as seen from the day of `date`. */
export const describePunch = ({ type, deviceTime }, calendar, date) =>
  `${nameOfPunch(type)} at ${formatTime(deviceTime, calendar, date)}`;

const lowerFirst = (text) => text[0].toLowerCase() + text.slice(1);

function describeSubject({ punch, first, last }, calendar, date) {
  const describe = (each) => describePunch(each, calendar, date);
  if (!first || first === last) return `${describe(punch)}.`;
  const minutes = minutesBetween(Date.parse(first.deviceTime), Date.parse(last.deviceTime));
  return `${describe(first)} to ${lowerFirst(describe(last))}, ${formatDuration(minutes)}.`;
}

/** One cause of a day's flags as `{title, detail}`: which punch, what happened, and what is paid. */
export function describeCause(cause, day, calendar) {
  const { title, detail, pay } = flagKindOf(cause.flag);
  const subject = punchesOfCause(cause, day);
  const sentences = [
    subject.punch && describeSubject(subject, calendar, day.date),
    cause.flag === 'rejected_punch' ? describeRejection(subject.punch?.rejectReason) : detail,
    pay,
  ];
  return { title, detail: sentences.filter(Boolean).join(' ') };
}

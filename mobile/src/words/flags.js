import { flagKindOf, minutesBetween, punchesOfCause } from '@team-attendance/rules';

import { formatDuration, formatTime } from './format';
import { punchWords, rejectionWords } from './punches';

// A newer server may send a type or a reason that this app does not know.
export const nameOfPunch = (type) => punchWords()[type] ?? 'Punch';

/** Why a punch does not count, in the same words on every screen. */
export function describeRejection({ type, rejectReason, undoneAt }) {
  if (undoneAt) return rejectionWords().undone;
  const isSecondClockIn = type === 'clock_in' && rejectReason === 'sequence';
  return rejectionWords()[isSecondClockIn ? 'shift_open' : rejectReason] ?? 'Not counted.';
}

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

const MAX_NAMED = 4;

/** A day's `causes` of one flag as `{title, detail}`: which punches, what happened, and what is paid. */
export function describeCauses(causes, day, calendar) {
  const [{ flag }] = causes;
  const { title, detail, pay } = flagKindOf(flag);
  const subjects = causes.slice(0, MAX_NAMED).map((cause) => punchesOfCause(cause, day));
  const named = subjects.filter(({ punch }) => punch);
  const reasons = named.map(({ punch }) => describeRejection(punch));
  const which = [
    ...named.map((subject) => describeSubject(subject, calendar, day.date)),
    causes.length > MAX_NAMED && `And ${causes.length - MAX_NAMED} more.`,
  ];
  const what = [...(flag === 'rejected_punch' ? new Set(reasons) : [detail]), pay];
  const lines = [which, what].map((sentences) => sentences.filter(Boolean).join(' '));
  return { title, detail: lines.filter(Boolean).join('\n') };
}

export const describeCause = (cause, day, calendar) => describeCauses([cause], day, calendar);

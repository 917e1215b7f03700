import { plural, t } from '@lingui/core/macro';
import { minutesBetween, punchesOfCause } from '@team-attendance/rules';

import { wordsOfFlag } from './flagKinds';
import { formatDuration, formatTime } from './format';
import { punchWords, rejectionWords } from './punches';
import { withFullStop } from './sentences';

// A newer server may send a type or a reason that this app does not know.
export const nameOfPunch = (type) =>
  punchWords()[type] ?? t({ message: 'Punch', comment: 'A noun.' });

/** Why a punch does not count, in the same words on every screen. */
export function describeRejection({ type, rejectReason, undoneAt }) {
  if (undoneAt) return rejectionWords().undone;
  const isSecondClockIn = type === 'clock_in' && rejectReason === 'sequence';
  return rejectionWords()[isSecondClockIn ? 'shift_open' : rejectReason] ?? t`Not counted.`;
}

const PUNCHES_AT = {
  clock_in: (time) => t`Clock-in at ${time}`,
  break_start: (time) => t`Break start at ${time}`,
  break_end: (time) => t`Break end at ${time}`,
  arrive: (time) => t`Arrival at ${time}`,
  site_switch: (time) => t`Site switch at ${time}`,
  travel_start: (time) => t`Travel start at ${time}`,
  clock_out: (time) => t`Clock-out at ${time}`,
};

/** "Clock-out at 17:00", as seen from the day of `date`. */
export function describePunch({ type, deviceTime }, calendar, date) {
  const time = formatTime(deviceTime, calendar, date);
  return PUNCHES_AT[type]?.(time) ?? t`Punch at ${time}`;
}

const ADD_TITLES = {
  clock_in: () => t`Add clock-in`,
  break_start: () => t`Add break start`,
  break_end: () => t`Add break end`,
  arrive: () => t`Add arrival`,
  site_switch: () => t`Add site switch`,
  travel_start: () => t`Add travel start`,
  clock_out: () => t`Add clock-out`,
};

export const titleToAdd = (type) => ADD_TITLES[type]?.() ?? t`Add a punch`;

const CHANGE_TITLES = {
  clock_in: () => t`Change the clock-in`,
  break_start: () => t`Change the break start`,
  break_end: () => t`Change the break end`,
  arrive: () => t`Change the arrival`,
  site_switch: () => t`Change the site switch`,
  travel_start: () => t`Change the travel start`,
  clock_out: () => t`Change the clock-out`,
};

export const titleToChange = (type) => CHANGE_TITLES[type]?.() ?? t`Change the punch`;

function describeSubject({ punch, first, last }, calendar, date) {
  const describe = (each) => describePunch(each, calendar, date);
  if (!first || first === last) return withFullStop(describe(punch));
  const minutes = minutesBetween(Date.parse(first.deviceTime), Date.parse(last.deviceTime));
  return `${describe(first)} – ${describe(last)}, ${formatDuration(minutes)}.`;
}

const MAX_NAMED = 4;

/** A day's `causes` of one flag as `{title, detail}`: which punches, what happened, and what is paid. */
export function describeCauses(causes, day, calendar) {
  const [{ flag }] = causes;
  const { title, detail, pay } = wordsOfFlag(flag);
  const subjects = causes.slice(0, MAX_NAMED).map((cause) => punchesOfCause(cause, day));
  const named = subjects.filter(({ punch }) => punch);
  const reasons = named.map(({ punch }) => describeRejection(punch));
  const more = causes.length - MAX_NAMED;
  const which = [
    ...named.map((subject) => describeSubject(subject, calendar, day.date)),
    more > 0 && plural(more, { one: 'And # more.', other: 'And # more.' }),
  ];
  const what = [...(flag === 'rejected_punch' ? new Set(reasons) : [detail]), pay];
  const lines = [which, what].map((sentences) => sentences.filter(Boolean).join(' '));
  return { title, detail: lines.filter(Boolean).join('\n') };
}

export const describeCause = (cause, day, calendar) => describeCauses([cause], day, calendar);

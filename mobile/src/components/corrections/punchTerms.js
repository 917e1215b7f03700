import { t } from '@lingui/core/macro';
import {
  addDays,
  HOUR,
  MINUTE,
  minutesBetween,
  refuseFuture,
  refuseInput,
  STATE_AFTER,
  toInstant,
} from '@team-attendance/rules';

import { describePunch } from '../../words/flags';
import { formatDuration, formatTime } from '../../words/format';

// Where a typed punch is expected among the day's `others` that count, and what it would mean there.

/** People start this long before their standard hours often enough not to be asked about it. */
const USUAL_HEAD_START = 4 * HOUR;

const SPANS = [
  { opener: 'clock_in', closer: 'clock_out', word: (duration) => t`Shift of ${duration}` },
  { opener: 'break_start', closer: 'break_end', word: (duration) => t`Break of ${duration}` },
  { opener: 'travel_start', closer: 'arrive', word: (duration) => t`Trip of ${duration}` },
];

const timeOf = ({ deviceTime }) => Date.parse(deviceTime);
const isOfType = (type) => (punch) => punch.type === type;

const splitAt = (others, time) => ({
  earlier: others.filter((punch) => timeOf(punch) <= time),
  later: others.filter((punch) => timeOf(punch) > time),
});

const durationOf = (start, end) => formatDuration(minutesBetween(start, end));

function meaningOf(type, time, { others, calendar, date }) {
  const { earlier, later } = splitAt(others, time);
  for (const { word, opener, closer } of SPANS) {
    const isEnd = (punch) => punch.type === opener || punch.type === closer;
    const [start, end] = [earlier.findLast(isEnd), later.find(isEnd)];
    if (type === closer && start?.type === opener) return word(durationOf(timeOf(start), time));
    if (type === opener && end?.type === closer) return word(durationOf(time, timeOf(end)));
  }
  const before = earlier.at(-1);
  if (!before) return undefined;
  const gap = durationOf(timeOf(before), time);
  const punch = describePunch(before, calendar, date);
  return t`${gap} after the punch before it (${punch})`;
}

/** When a shift of this date usually starts. */
export function usualStartOn(date, hours) {
  const [from, nextDay] = [date, addDays(date, 1)].map(hours.calendar.startOf);
  const noon = (from + nextDay) / 2;
  const standard = hours.standardHoursFor(noon, noon) ?? { start: from, end: nextDay };
  return {
    from: Math.max(from, standard.start - USUAL_HEAD_START),
    to: Math.min(nextDay - 1, standard.end),
  };
}

/** The gap between two of the `others` that holds `time`, as far as a normal shift reaches. */
function gapAround(type, time, { others, hours }) {
  const { earlier, later } = splitAt(others, time);
  const longest = hours.limitsOf(time).longAt - time;
  const next = later[0] ? timeOf(later[0]) : Infinity;
  const previous = earlier.length > 0 ? timeOf(earlier.at(-1)) : -Infinity;
  if (type === 'clock_in') {
    const end = later.find(isOfType('clock_out')) ?? later.at(-1);
    const to = Math.min(next, time + longest);
    return { from: Math.max(previous, (end ? timeOf(end) : time + longest / 2) - longest), to };
  }
  const start = earlier.findLast(isOfType('clock_in')) ?? earlier[0];
  if (!start) return undefined;
  const isOverLong = timeOf(start) + longest <= previous;
  return { from: previous, to: Math.min(next, (isOverLong ? previous : timeOf(start)) + longest) };
}

/** The punch that began what a new punch of this type would end, where nothing ends it yet. */
function unendedBy(type, others) {
  if (!SPANS.some(({ closer }) => closer === type)) return undefined;
  return others.findLast((punch, at) => {
    const next = others[at + 1]?.type;
    if (type === 'clock_out') return punch.type !== type && (next ?? 'clock_in') === 'clock_in';
    const { opener } = SPANS.find(({ closer }) => closer === type);
    return STATE_AFTER[punch.type] === STATE_AFTER[opener] && next !== type;
  });
}

function usualFor(type, punch, day) {
  const { others, hours, date } = day;
  if (punch.deviceTime && !punch.rejectReason) return gapAround(type, timeOf(punch), day);
  if (type === 'clock_in' || others.length === 0) return usualStartOn(date, hours);
  const after = others.find(({ id }) => id === punch.afterId) ?? unendedBy(type, others);
  if (after) return gapAround(type, timeOf(after), day);
  const [first, last] = [others[0], others.at(-1)];
  const end = last.type === 'clock_out' ? timeOf(last) : hours.limitsOf(timeOf(first)).longAt;
  return { from: timeOf(first), to: end };
}

/** A time typed in the minute of the punch that ends a span would land just after that punch. */
const beforeLastMinute = ({ from, to }) => ({ from, to: to - (to % MINUTE) - 1 });

function refuseSplitInBreak(time, { others, hours, date }) {
  const last = splitAt(others, time).earlier.at(-1);
  if (last?.type !== 'break_start' || timeOf(last) === time) return;
  const since = formatTime(last.deviceTime, hours.calendar, date);
  refuseInput(t`That is inside the break from ${since}. Split before or after it.`);
}

/** ClockTimeField's terms for a punch of `type`. `day` is `{others, date, hours}`. */
export function termsOfPunch(type, punch, day) {
  const { calendar } = day.hours;
  const within = punch.within && beforeLastMinute(punch.within);
  return {
    calendar,
    within,
    usual: within ?? usualFor(type, punch, day),
    meaning(time) {
      refuseFuture(toInstant(time), Date.now());
      if (within) refuseSplitInBreak(time, day);
      return meaningOf(type, time, { ...day, calendar });
    },
  };
}

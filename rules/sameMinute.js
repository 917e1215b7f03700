import { toInstant } from './dates.js';
import { MINUTE } from './limits.js';
import { effectOf, STATE_AFTER } from './statusFlow.js';

const timeOf = ({ deviceTime }) => Date.parse(deviceTime);

const mayFollow = (before, { type }) =>
  effectOf(type, before && { state: STATE_AFTER[before.type], start: 0, overdueAt: Infinity }, 0);

/**
 * Times are typed to the minute, while taps have seconds. Gives the time for a typed punch that
 * shares its minute with one of the `counted` ones: just after it, unless it belongs before it.
 */
export function timeInItsMinute(punch, counted, { isNew }) {
  const typed = timeOf(punch);
  if (typed % MINUTE !== 0) return punch.deviceTime;
  // Instants in UTC sort as text, which spares parsing a long log for each change.
  const end = toInstant(typed + MINUTE);
  const upToItsEnd = counted
    .filter(({ deviceTime }) => deviceTime < end)
    .sort((a, b) => (a.deviceTime > b.deviceTime) - (a.deviceTime < b.deviceTime));
  const start = toInstant(typed);
  // The replay orders equal times by itself, unless the types are equal too.
  const first = upToItsEnd.findIndex(
    ({ deviceTime, type }) => deviceTime > start || (deviceTime === start && type === punch.type),
  );
  if (first < 0) return punch.deviceTime;

  const [before, next, last] = [upToItsEnd[first - 1], upToItsEnd[first], upToItsEnd.at(-1)];
  const replacesNext = isNew && next.type === punch.type;
  const belongsBefore = mayFollow(before, punch) && mayFollow(punch, next) && !replacesNext;
  return belongsBefore || !mayFollow(last, punch) ? punch.deviceTime : toInstant(timeOf(last) + 1);
}

import { daysBetween, FIRST_DATE, LAST_DATE, utcDateOf } from './dates.js';
import { DAY } from './limits.js';

const dayNumberOf = (date) => Date.parse(date) / DAY;
const dateOfDay = (day) => utcDateOf(day * DAY);

// Midway between two plans, a day is the earlier one running late. Inside two, it is the later one's.
function nearestPlan(plans, day) {
  const gapTo = ({ start, end }) => Math.max(0, start - day, day - end);
  const rankOf = ({ start }) => (start > day ? Infinity : day - start);
  return plans.reduce((best, plan) =>
    (gapTo(plan) - gapTo(best) || rankOf(plan) - rankOf(best)) < 0 ? plan : best,
  );
}

/**
 * Shares the calendar out among one site's items of one work type: a tagged day goes to the item
 * whose planned dates are nearest. Gives `[{itemId, from, to}]` in date order, with no gaps.
 */
export function dateClaimsOf(items) {
  const plans = items.map(({ id, startDate, endDate }) => ({
    id,
    start: dayNumberOf(startDate),
    end: dayNumberOf(endDate),
  }));
  const starts = plans.map(({ start }) => start).sort((a, b) => a - b);
  const turningDays = plans.flatMap(({ start, end }) => {
    const nextStart = starts.find((day) => day > end) ?? end;
    return [start, end + 1, Math.floor((end + nextStart) / 2) + 1];
  });

  const claims = [];
  for (const day of [dayNumberOf(FIRST_DATE), ...turningDays].sort((a, b) => a - b)) {
    const { id } = nearestPlan(plans, day);
    const last = claims.at(-1);
    if (last?.itemId === id) continue;
    if (last) last.to = dateOfDay(day - 1);
    claims.push({ itemId: id, from: dateOfDay(day), to: LAST_DATE });
  }
  return claims;
}

/** Days that the tagged work has run past the planned end. */
export const overrunDaysOf = ({ actual, endDate }) =>
  actual ? Math.max(0, daysBetween(endDate, actual.lastDate)) : 0;

/**
 * 'Overrun', 'Ahead' or 'On time'; null before any tagged day. Work is ahead when it was done
 * before its planned end or, while it goes on, when it began before its planned start.
 */
export function progressOf(item) {
  const { actual, status, startDate, endDate } = item;
  if (!actual) return null;
  if (overrunDaysOf(item) > 0) return 'Overrun';
  const isAhead = status === 'done' ? actual.lastDate < endDate : actual.firstDate < startDate;
  return isAhead ? 'Ahead' : 'On time';
}

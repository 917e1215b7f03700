import moment from 'moment';

import { addDays } from './dates.js';

// `closings` is `{closingDay, earlierClosings}`, as a team has them. A `closingDay` of 0 is the end
// of the month. `earlierClosings` is `[{to, closingDay}]`, oldest first: the closing days that drew
// the periods up to each `to`, which were paid and so keep their dates.

export const CALENDAR_MONTHS = { closingDay: 0 };

function closingDateIn(month, closingDay) {
  return month
    .clone()
    .date(closingDay || month.daysInMonth())
    .format('YYYY-MM-DD');
}

const closingDayOn = (date, { closingDay, earlierClosings = [] }) =>
  earlierClosings.find(({ to }) => date <= to)?.closingDay ?? closingDay;

/** The closing period `{from, to}` that holds `date`. */
export function periodOf(date, closings) {
  const closingDay = closingDayOn(date, closings);
  const month = moment.utc(date).startOf('month');
  if (date > closingDateIn(month, closingDay)) month.add(1, 'month');
  const previous = closingDateIn(month.clone().subtract(1, 'month'), closingDay);
  const kept = closings.earlierClosings?.findLast(({ to }) => to < date)?.to;
  return {
    from: addDays(kept > previous ? kept : previous, 1),
    to: closingDateIn(month, closingDay),
  };
}

export const periodBefore = (period, closings) => periodOf(addDays(period.from, -1), closings);

export const periodAfter = (period, closings) => periodOf(addDays(period.to, 1), closings);

/** The closings with a new closing day. Periods that end by `keptUntil` (a period's end, or null) stay. */
export function changeClosingDay(closings, closingDay, keptUntil) {
  if (!keptUntil) return { closingDay, earlierClosings: [] };
  const earlierClosings = [
    ...(closings.earlierClosings ?? []).filter(({ to }) => to < keptUntil),
    { to: keptUntil, closingDay: closingDayOn(keptUntil, closings) },
  ];
  while (earlierClosings.at(-1)?.closingDay === closingDay) earlierClosings.pop();
  return { closingDay, earlierClosings };
}

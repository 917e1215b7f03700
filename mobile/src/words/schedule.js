import { overrunDaysOf, progressOf, SCHEDULE_STATUSES } from '@team-attendance/rules';

import { formatCount, formatDates } from './format';

export const plannedWords = ({ startDate, endDate }) =>
  formatDates({ from: startDate, to: endDate });

/** "Worked Mar 3 – Mar 9: Overrun by 2 days", or null before any tagged day. */
export function actualWords(item) {
  if (!item.actual) return null;
  const overrun = overrunDaysOf(item);
  const extent = overrun > 0 ? ` by ${formatCount(overrun, 'day')}` : '';
  const span = formatDates({ from: item.actual.firstDate, to: item.actual.lastDate });
  return `Worked ${span}: ${progressOf(item)}${extent}`;
}

/** Everything that an item's bars show, for a screen reader. */
export const itemWords = (item) =>
  [item.workType, plannedWords(item), SCHEDULE_STATUSES[item.status].title, actualWords(item)]
    .filter(Boolean)
    .join(', ');

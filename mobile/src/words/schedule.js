import { plural, t } from '@lingui/core/macro';
import { overrunDaysOf, progressOf } from '@team-attendance/rules';

import { formatDates } from './format';

/** The statuses of an item, and the two colours of its actual bar. */
export const chartWords = () => ({
  planned: t`Planned`,
  in_progress: t`In progress`,
  done: t({ message: 'Done', context: 'schedule item' }),
  delayed: t`Delayed`,
  actual: t`Actual`,
  overrun: t`Overrun`,
});

export const plannedWords = ({ startDate, endDate }) =>
  formatDates({ from: startDate, to: endDate });

/** "Worked Mar 3 – Mar 9: Overrun by 2 days", or null before any tagged day. */
export function actualWords(item) {
  if (!item.actual) return null;
  const span = formatDates({ from: item.actual.firstDate, to: item.actual.lastDate });
  const progress = progressOf(item);
  if (progress === 'ahead') return t`Worked ${span}: Ahead`;
  if (progress === 'on_time') return t`Worked ${span}: On time`;
  const days = overrunDaysOf(item);
  return plural(days, {
    one: `Worked ${span}: Overrun by # day`,
    other: `Worked ${span}: Overrun by # days`,
  });
}

/** Everything that an item's bars show, for a screen reader. */
export const itemWords = (item) =>
  [item.workType, plannedWords(item), chartWords()[item.status], actualWords(item)]
    .filter(Boolean)
    .join(', ');

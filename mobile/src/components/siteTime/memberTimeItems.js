import { plural, t } from '@lingui/core/macro';

import { formatDate, formatDuration } from '../../words/format';

const EXTRAS = {
  breakMin: (duration) => t`${duration} break`,
  earlyMin: (duration) => t`${duration} early`,
  overtimeMin: (duration) => t`${duration} overtime`,
};

const extrasOf = (totals) =>
  Object.entries(EXTRAS)
    .filter(([name]) => totals[name] > 0)
    .map(([name, describe]) => describe(formatDuration(totals[name])));

const scaleOf = (rows) => Math.max(1, ...rows.map(({ workedMin }) => workedMin));

/** Overtime is the bar's pale end. */
const barsOf = ({ workedMin, overtimeMin }) => [workedMin - overtimeMin, overtimeMin];

function dayItems(days, memberId) {
  if (!days) return [{ id: 'days', isAwaited: true }];
  const scale = scaleOf(days);
  return days.map((day) => ({
    ...{ id: day.date, depth: 1, title: formatDate(day.date), memberId, date: day.date },
    ...{ bars: barsOf(day), parts: extrasOf(day), scale },
  }));
}

/** The view by person as one flat list: `members` by name, and the `days` of the `open` one. */
export function memberTimeItems(members, nameOf, open, days) {
  const scale = scaleOf(members);
  return members
    .map((member) => ({ ...member, title: nameOf(member.memberId, t`A new member`) }))
    .sort((a, b) => a.title.localeCompare(b.title))
    .flatMap(({ memberId, title, ...totals }) => {
      const expanded = memberId === open.memberId;
      const count = totals.days;
      const parts = [plural(count, { one: '# day', other: '# days' }), ...extrasOf(totals)];
      return [
        { id: memberId, depth: 0, title, memberId, bars: barsOf(totals), parts, scale, expanded },
        ...(expanded ? dayItems(days, memberId) : []),
      ];
    });
}

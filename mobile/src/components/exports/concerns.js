import { plural, t } from '@lingui/core/macro';

import { titleOfFlag } from '../../words/flagKinds';
import { formatDateTime, formatDuration } from '../../words/format';

/** Days outside someone's hours have one cause, which is mended once. */
function oneRowEach(days) {
  const rows = new Map();
  for (const { memberId, minutes } of days) {
    const row = rows.get(memberId) ?? { id: 'hours', memberId, dayCount: 0, minutes: 0 };
    rows.set(memberId, { ...row, dayCount: row.dayCount + 1, minutes: row.minutes + minutes });
  }
  return [...rows.values()];
}

/** A check narrowed to `memberIds`, where none means everyone. */
export function checkOf(check, memberIds) {
  const chosen = (list = []) =>
    list.filter(({ memberId }) => memberIds.length === 0 || memberIds.includes(memberId));
  const days = chosen(check.days);
  const unusual = (wanted) => chosen(check.unusual).filter(({ kind }) => kind === wanted);
  const flagsBut = (listedApart) =>
    days
      .map((day) => ({ ...day, flags: day.flags.filter((flag) => !listedApart.includes(flag)) }))
      .filter(({ flags }) => flags.length > 0);
  return {
    requests: [
      ...days.filter(({ flags }) => flags.includes('fix_requested')),
      ...chosen(check.otherRequests),
    ],
    open: days.filter(({ open }) => open),
    uncounted: chosen(check.uncounted),
    flagged: flagsBut(['fix_requested']),
    long: unusual('long'),
    outsideHours: oneRowEach(unusual('outside_hours')),
    noSite: chosen(check.noSite),
    silent: [...chosen(check.silent), ...chosen(check.wentSilent)],
    newSites: check.newSites ?? [],
  };
}

/** What the check looks for, in the order in which it lists them. */
const CONCERNS = {
  requests: {
    counted: (count) => plural(count, { one: '# waiting request', other: '# waiting requests' }),
    icon: 'chatbubble-outline',
    describe: () => titleOfFlag('fix_requested'),
  },
  open: {
    counted: (count) => plural(count, { one: '# open shift', other: '# open shifts' }),
    icon: 'time-outline',
    describe: () => t({ message: 'Open shift', comment: 'A shift that is still running' }),
  },
  silent: {
    counted: (count) =>
      plural(count, { one: '# phone not heard from', other: '# phones not heard from' }),
    icon: 'cloud-offline-outline',
    describe({ lastSeenAt }, calendar) {
      const when = lastSeenAt && formatDateTime(lastSeenAt, calendar);
      return when ? t`Not heard from since ${when}` : t`Never heard from`;
    },
  },
  flagged: {
    counted: (count) => plural(count, { one: '# flagged day', other: '# flagged days' }),
    icon: 'flag-outline',
    describe: ({ flags }) => flags.map((flag) => titleOfFlag(flag)).join(', '),
  },
  uncounted: {
    counted: (count) =>
      plural(count, { one: '# shift with no clock-out', other: '# shifts with no clock-out' }),
    icon: 'flag-outline',
    describe: () => t`Unpaid after its last punch`,
  },
  long: {
    counted: (count) =>
      plural(count, { one: '# unusually long day', other: '# unusually long days' }),
    icon: 'hourglass-outline',
    describe({ minutes, usualMin }) {
      const [duration, usual] = [formatDuration(minutes), formatDuration(usualMin)];
      return t`A shift of ${duration}, where theirs are up to ${usual}`;
    },
  },
  outsideHours: {
    counted: (count) =>
      plural(count, { one: '# person outside their hours', other: '# people outside their hours' }),
    icon: 'moon-outline',
    describe({ dayCount, minutes }) {
      const duration = formatDuration(minutes);
      return plural(dayCount, {
        one: `${duration} early or overtime on # day. Are their hours set right?`,
        other: `${duration} early or overtime on # days. Are their hours set right?`,
      });
    },
  },
  noSite: {
    counted: (count) =>
      plural(count, { one: '# day with "No site" time', other: '# days with "No site" time' }),
    icon: 'location-outline',
    describe({ minutes }) {
      const duration = formatDuration(minutes);
      return t`${duration} with no site`;
    },
  },
  newSites: {
    counted: (count) => plural(count, { one: '# new site', other: '# new sites' }),
    icon: 'location-outline',
    describe: () => t`New site: keep, rename or merge it`,
  },
};

/** "1 open shift, 2 flagged days", or '' if the narrowed `check` is clear. */
export const summaryOf = (check) =>
  Object.entries(CONCERNS)
    .filter(([kind]) => check[kind].length > 0)
    .map(([kind, { counted }]) => counted(check[kind].length))
    .join(', ');

/** One `{key, kind, memberId, date, name, icon, reasons}` for each day, silent member, and new site. */
export function concernsIn(check, calendar) {
  const byKey = new Map();
  for (const [kind, { icon, describe }] of Object.entries(CONCERNS)) {
    for (const found of check[kind]) {
      const { id, memberId, date, name } = found;
      const key = [id, memberId, date].join();
      if (!byKey.has(key)) byKey.set(key, { key, kind, memberId, date, name, icon, reasons: [] });
      byKey.get(key).reasons.push(describe(found, calendar));
    }
  }
  return [...byKey.values()];
}

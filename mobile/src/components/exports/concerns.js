import { flagKindOf } from '@team-attendance/rules';

import { formatCount, formatDateTime, formatDuration } from '../../words/format';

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
    nouns: ['waiting request'],
    icon: 'chatbubble-outline',
    describe: () => flagKindOf('fix_requested').title,
  },
  open: { nouns: ['open shift'], icon: 'time-outline', describe: () => 'Open shift' },
  silent: {
    nouns: ['phone not heard from', 'phones not heard from'],
    icon: 'cloud-offline-outline',
    describe: ({ lastSeenAt }, calendar) =>
      lastSeenAt
        ? `Not heard from since ${formatDateTime(lastSeenAt, calendar)}`
        : 'Never heard from',
  },
  flagged: {
    nouns: ['flagged day'],
    icon: 'flag-outline',
    describe: ({ flags }) => flags.map((flag) => flagKindOf(flag).title).join(', '),
  },
  uncounted: {
    nouns: ['shift with no clock-out', 'shifts with no clock-out'],
    icon: 'flag-outline',
    describe: () => 'Unpaid after its last punch',
  },
  long: {
    nouns: ['unusually long day'],
    icon: 'hourglass-outline',
    describe: ({ minutes, usualMin }) =>
      `A shift of ${formatDuration(minutes)}, where theirs are up to ${formatDuration(usualMin)}`,
  },
  outsideHours: {
    nouns: ['person outside their hours', 'people outside their hours'],
    icon: 'moon-outline',
    describe: ({ dayCount, minutes }) =>
      `${formatDuration(minutes)} early or overtime on ${formatCount(dayCount, 'day')}. Are their hours set right?`,
  },
  noSite: {
    nouns: ['day with "No site" time', 'days with "No site" time'],
    icon: 'location-outline',
    describe: ({ minutes }) => `${formatDuration(minutes)} with no site`,
  },
  newSites: {
    nouns: ['new site'],
    icon: 'location-outline',
    describe: () => 'New site: keep, rename or merge it',
  },
};

/** "1 open shift, 2 flagged days", or '' if the narrowed `check` is clear. */
export const summaryOf = (check) =>
  Object.entries(CONCERNS)
    .filter(([kind]) => check[kind].length > 0)
    .map(([kind, { nouns }]) => formatCount(check[kind].length, ...nouns))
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

import { flagKindOf } from '@team-attendance/rules';

import { formatCount, formatDateTime, formatDuration } from '../../words/format';

/** A check narrowed to `memberIds`, where none means everyone. */
export function checkOf(check, memberIds) {
  const chosen = (list = []) =>
    list.filter(({ memberId }) => memberIds.length === 0 || memberIds.includes(memberId));
  const days = chosen(check.days);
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

/** One `{key, memberId, date, name, icon, reasons}` for each day, silent member, and new site. */
export function concernsIn(check, calendar) {
  const byKey = new Map();
  for (const [kind, { icon, describe }] of Object.entries(CONCERNS)) {
    for (const found of check[kind]) {
      const { id, memberId, date, name } = found;
      const key = [id, memberId, date].join();
      if (!byKey.has(key)) byKey.set(key, { key, memberId, date, name, icon, reasons: [] });
      byKey.get(key).reasons.push(describe(found, calendar));
    }
  }
  return [...byKey.values()];
}

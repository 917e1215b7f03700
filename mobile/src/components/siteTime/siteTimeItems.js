import { plural, t } from '@lingui/core/macro';

import { formatDate, formatDuration } from '../../words/format';

const totalOf = ({ onSiteMin, travelMin }) => onSiteMin + travelMin;
const longestFirst = (rows) => [...rows].sort((a, b) => totalOf(b) - totalOf(a));
const scaleOf = (rows) => Math.max(1, ...rows.map(totalOf));

export const sumOf = (rows, key) => rows.reduce((sum, row) => sum + row[key], 0);

/** Travel is the bar's pale end. */
function lookOf({ onSiteMin, travelMin, personDays }) {
  const bars = [onSiteMin, travelMin];
  const [onSite, travel] = bars.map((minutes) => formatDuration(minutes));
  const parts = [
    t`${onSite} on site`,
    travelMin > 0 && t`${travel} travel`,
    personDays !== undefined && plural(personDays, { one: '# person-day', other: '# person-days' }),
  ];
  return { bars, parts: parts.filter(Boolean) };
}

function dayItems(days, place) {
  if (!days) return [{ id: 'days', isAwaited: true }];
  const shares = days.flatMap(({ date, sites }) =>
    sites.filter(({ siteId }) => siteId === place.siteId).map((share) => ({ ...share, date })),
  );
  const scale = scaleOf(shares);
  return shares.map(({ date, ...minutes }) => ({
    ...place,
    ...{ id: date, depth: 2, title: formatDate(date), date, ...lookOf(minutes), scale },
  }));
}

function memberItems({ siteId, members }, nameOf, open, days) {
  const scale = scaleOf(members);
  return longestFirst(members).flatMap(({ memberId, displayName, ...minutes }) => {
    const expanded = memberId === open.memberId;
    const place = { siteId, memberId };
    const title = nameOf(memberId, displayName);
    return [
      { ...place, id: memberId, depth: 1, title, ...lookOf(minutes), scale, expanded },
      ...(expanded ? dayItems(days, place) : []),
    ];
  });
}

/**
 * The view by site as one flat list: the sites; for the `open` one (`{siteId, memberId}`) an item that
 * `isExport`, and its members; and that member's `days` there, or an item that `isAwaited` until then.
 */
export function siteTimeItems(sites, nameOf, open, days) {
  const scale = scaleOf(sites);
  return longestFirst(sites).flatMap((site) => {
    const { siteId } = site;
    const expanded = siteId === open.siteId;
    return [
      { siteId, id: String(siteId), depth: 0, ...lookOf(site), scale, expanded },
      ...(expanded && siteId ? [{ siteId, id: 'export', isExport: true }] : []),
      ...(expanded ? memberItems(site, nameOf, open, days) : []),
    ];
  });
}

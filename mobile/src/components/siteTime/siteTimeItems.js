import { formatDate } from '../../words/format';

const totalOf = ({ onSiteMin, travelMin }) => onSiteMin + travelMin;
const longestFirst = (rows) => [...rows].sort((a, b) => totalOf(b) - totalOf(a));
const scaleOf = (rows) => Math.max(1, ...rows.map(totalOf));

export const sumOf = (sites, key) => sites.reduce((sum, site) => sum + site[key], 0);

function dayItems(days, place) {
  if (!days) return [{ id: 'days', isAwaited: true }];
  const shares = days.flatMap(({ date, sites }) =>
    sites.filter(({ siteId }) => siteId === place.siteId).map((share) => ({ ...share, date })),
  );
  const scale = scaleOf(shares);
  return shares.map(({ date, ...minutes }) => ({
    ...place,
    ...{ id: date, depth: 2, title: formatDate(date), date, minutes, scale },
  }));
}

function memberItems({ siteId, members }, open, days) {
  const scale = scaleOf(members);
  return longestFirst(members).flatMap(({ memberId, displayName, ...minutes }) => {
    const expanded = memberId === open.memberId;
    const place = { siteId, memberId };
    return [
      { ...place, id: memberId, depth: 1, title: displayName, minutes, scale, expanded },
      ...(expanded ? dayItems(days, place) : []),
    ];
  });
}

/**
 * "Time by site" as one flat list: the sites, the members of the `open` one (`{siteId, memberId}`),
 * and that member's `days` there, or an item that `isAwaited` until they have come.
 */
export function siteTimeItems(sites, open, days) {
  const scale = scaleOf(sites);
  return longestFirst(sites).flatMap((site) => {
    const { siteId } = site;
    const expanded = siteId === open.siteId;
    return [
      { siteId, id: String(siteId), depth: 0, minutes: site, scale, expanded },
      ...(expanded ? memberItems(site, open, days) : []),
    ];
  });
}

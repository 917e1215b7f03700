import { foldForSearch, isOnTheClock, searchFor } from '@team-attendance/rules';

const memberItem = (row) => ({ id: row.memberId, row });

/** The board's rows in order of name, each with its site and the text that a search looks in. */
export function searchableRows(members, siteOf) {
  return members
    .map((row) => {
      const site = row.status === 'not_started' ? null : siteOf(row.siteId);
      const searchText = foldForSearch([row.displayName, row.email, site?.name].join(' '));
      return { ...row, site, searchText };
    })
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
}

function groupedBySite(rows) {
  const groups = new Map();
  for (const row of rows.filter(isOnTheClock)) {
    if (!groups.has(row.siteId)) groups.set(row.siteId, { site: row.site, rows: [] });
    groups.get(row.siteId).rows.push(row);
  }
  const fullestFirst = [...groups.values()].sort(
    (a, b) => !a.site.id - !b.site.id || b.rows.length - a.rows.length,
  );
  return [...fullestFirst, { site: null, rows: rows.filter((row) => !isOnTheClock(row)) }]
    .filter((group) => group.rows.length > 0)
    .flatMap((group) => [
      { id: `group ${group.site?.id}`, site: group.site, count: group.rows.length },
      ...group.rows.map(memberItem),
    ]);
}

/** The list's items: `{row}` for a member, or `{site, count}` to head a group. */
export function boardItems(rows, search, isBySite) {
  const matches = searchFor(search);
  const found = rows.filter((row) => matches(row.searchText));
  return isBySite ? groupedBySite(found) : found.map(memberItem);
}

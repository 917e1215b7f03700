import { foldForSearch, isOnTheClock, searchFor } from '@team-attendance/rules';

const rankOf = (row) => (isOnTheClock(row) ? 0 : 1);

const linesOf = (rows, columns) =>
  Array.from({ length: Math.ceil(rows.length / columns) }, (_, at) => {
    const line = rows.slice(at * columns, (at + 1) * columns);
    return { id: line[0].memberId, line };
  });

/** Those on the clock and then the others, by name, each with its site and the text to search in. */
export function searchableRows(members, siteOf) {
  return members
    .map((row) => {
      const site = row.status === 'not_started' ? null : siteOf(row.siteId);
      const searchText = foldForSearch([row.displayName, row.email, site?.name].join(' '));
      return { ...row, site, searchText };
    })
    .sort((a, b) => rankOf(a) - rankOf(b) || (a.searchText < b.searchText ? -1 : 1));
}

function groupedBySite(rows, columns) {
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
      ...linesOf(group.rows, columns),
    ]);
}

/** The list's items: a `{line}` of up to `columns` rows, or `{site, count}` to head a group. */
export function boardItems(rows, { search, isBySite, columns }) {
  const matches = searchFor(search);
  const found = rows.filter((row) => matches(row.searchText));
  return isBySite ? groupedBySite(found, columns) : linesOf(found, columns);
}

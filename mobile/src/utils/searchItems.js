import { foldForSearch, searchFor } from '@team-attendance/rules';

/** The items with every word of `query` somewhere in `wordsOf(item)`, an array that may hold nulls. */
export function searchItems(items, query, wordsOf) {
  if (!query) return items;
  const matches = searchFor(query);
  return items.filter((item) => matches(foldForSearch(wordsOf(item).join(' '))));
}

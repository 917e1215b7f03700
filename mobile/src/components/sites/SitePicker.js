import { NO_SITE_NAME, searchFor } from '@team-attendance/rules';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, SearchField, Sheet } from '../ui';
import SiteChoice from './SiteChoice';

// One screenful: drawing more than that is what makes a long list slow to open.
const FIRST_ROWS = 9;

const NO_MATCH = { title: 'No site matches', text: 'Try a part of its name or address.' };
const NO_SITES = { title: 'No sites yet', text: 'An admin adds them. Punches work without one.' };

/**
 * Chooses among `sites` (see useSitePicker) and marks `currentId`. `allowNone` adds "No site", which
 * is picked as null. With `onTravel`, the other sites also offer "Travel there". The caller closes it.
 * While `shielded`, its rows take no touch.
 */
export default function SitePicker({
  title = 'Choose a site',
  detail,
  sites,
  currentId,
  allowNone,
  shielded,
  onPick,
  onTravel,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const choices = useMemo(() => {
    if (!isSearching) return allowNone && sites.length > 0 ? [...sites, null] : sites;
    const matches = searchFor(query);
    const found = sites.filter((site) => matches(site.searchText));
    return allowNone && matches(NO_SITE_NAME.toLowerCase()) ? [...found, null] : found;
  }, [sites, query, isSearching, allowNone]);

  const list = {
    data: choices,
    keyExtractor: (site) => site?.id ?? 'none',
    initialNumToRender: FIRST_ROWS,
    maxToRenderPerBatch: FIRST_ROWS,
    windowSize: 3,
    style: shielded && styles.shielded,
    renderItem: ({ item: site }) => (
      <SiteChoice
        site={site}
        isCurrent={(site?.id ?? null) === currentId}
        onPick={onPick}
        onTravel={onTravel}
      />
    ),
    ListEmptyComponent: (
      <EmptyState icon="location-outline" {...(isSearching ? NO_MATCH : NO_SITES)} />
    ),
  };

  return (
    <Sheet
      tall
      icon="location-outline"
      title={title}
      detail={detail}
      header={<SearchField label="Search sites" value={query} onChange={setQuery} />}
      list={list}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  shielded: { pointerEvents: 'none' },
});

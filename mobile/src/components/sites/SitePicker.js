import {
  fields,
  foldForSearch,
  NO_SITE_NAME,
  problemWith,
  searchFor,
} from '@team-attendance/rules';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { newId } from '../../platform/ids';
import { wordProblemWith } from '../../words/refusals';
import { EmptyState, SearchField, Sheet } from '../ui';
import SiteChoice from './SiteChoice';

// One screenful: drawing more than that is what makes a long list slow to open.
const FIRST_ROWS = 9;

const NO_MATCH = { title: 'No site matches', text: 'Try a part of its name or address.' };
const NO_SITES = { title: 'No sites yet', text: 'An admin adds them. Punches work without one.' };
const NAME_ONE = { title: 'No sites yet', text: 'Type the name or address of this one above.' };

/** The site that `query` would name, unless one of the `found` has that name. */
function newSiteFor(query, found) {
  if (problemWith(fields.siteName, query)) return [];
  const name = fields.siteName(query);
  const key = foldForSearch(name);
  const hasName = ({ nameKey, formerKeys }) => nameKey === key || formerKeys?.includes(key);
  const isTaken = key === foldForSearch(NO_SITE_NAME) || found.some(hasName);
  return isTaken ? [] : [{ id: 'new', name, isNew: true }];
}

function choiceOf(site) {
  if (site?.isNew) return { siteId: newId(), siteName: site.name };
  return { siteId: site?.id ?? null, ...(site?.isTyped && { siteName: site.name }) };
}

/**
 * Chooses among `sites` (see useSitePicker) and marks `currentId`, or as checkboxes the `chosenIds`.
 * `onChoose` gets `{siteId}`. `allowNone` adds "No site" (or `noneLabel`), whose id is null. `allowNew` offers a typed name that
 * is not listed, as `{siteId, siteName}` with a fresh id. With `onTravelTo`, the other sites also
 * offer "Travel there". The caller closes it. While `shielded`, its rows take no touch.
 */
export default function SitePicker({
  title = 'Choose a site',
  detail,
  sites,
  currentId,
  chosenIds,
  allowNone,
  noneLabel = NO_SITE_NAME,
  allowNew,
  shielded,
  onChoose,
  onTravelTo,
  footer,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const choices = useMemo(() => {
    if (!isSearching) return allowNone && sites.length > 0 ? [...sites, null] : sites;
    const matches = searchFor(query);
    const found = sites.filter((site) => matches(site.searchText));
    const none = allowNone && matches(foldForSearch(noneLabel)) ? [null] : [];
    return [...found, ...none, ...(allowNew ? newSiteFor(query, found) : [])];
  }, [sites, query, isSearching, allowNone, noneLabel, allowNew]);

  function whyEmpty() {
    if (!isSearching) return allowNew ? NAME_ONE : NO_SITES;
    return {
      ...NO_MATCH,
      text: (allowNew && wordProblemWith(fields.siteName, query)) || NO_MATCH.text,
    };
  }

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
        noneLabel={noneLabel}
        isCheckbox={Boolean(chosenIds)}
        isCurrent={chosenIds?.includes(site.id) ?? (site?.id ?? null) === currentId}
        onPick={(picked) => onChoose(choiceOf(picked))}
        onTravel={onTravelTo && ((picked) => onTravelTo(choiceOf(picked)))}
      />
    ),
    ListEmptyComponent: <EmptyState icon="location-outline" {...whyEmpty()} />,
  };

  return (
    <Sheet
      tall
      icon="location-outline"
      title={title}
      detail={detail}
      header={
        <SearchField
          label="Search sites"
          placeholder={allowNew ? 'Search, or type a new site' : 'Search sites'}
          value={query}
          onChange={setQuery}
        />
      }
      list={list}
      footer={footer}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  shielded: { pointerEvents: 'none' },
});

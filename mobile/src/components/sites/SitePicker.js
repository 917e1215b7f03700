import { t } from '@lingui/core/macro';
import { fields, foldForSearch, problemWith, searchFor } from '@team-attendance/rules';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { newId } from '../../platform/ids';
import { wordProblemWith } from '../../words/refusals';
import { EmptyState, SearchField, Sheet } from '../ui';
import SiteChoice from './SiteChoice';

// One screenful: drawing more than that is what makes a long list slow to open.
const FIRST_ROWS = 9;

/** The site that `query` would name, unless one of the `found` has that name. */
function newSiteFor(query, found) {
  if (problemWith(fields.siteName, query)) return [];
  const name = fields.siteName(query);
  const key = foldForSearch(name);
  const hasName = ({ nameKey, formerKeys }) => nameKey === key || formerKeys?.includes(key);
  const isTaken = key === foldForSearch(t`No site`) || found.some(hasName);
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
  title = t`Choose a site`,
  detail,
  sites,
  currentId,
  chosenIds,
  allowNone,
  noneLabel = t`No site`,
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
    if (isSearching) {
      const problem = allowNew && wordProblemWith(fields.siteName, query);
      return { title: t`No site matches`, text: problem || t`Try a part of its name or address.` };
    }
    const text = allowNew
      ? t`Type the name or address of this one above.`
      : t`An admin adds them. Punches work without one.`;
    return { title: t`No sites yet`, text };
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
          label={t`Search sites`}
          placeholder={allowNew ? t`Search, or type a new site` : t`Search sites`}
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

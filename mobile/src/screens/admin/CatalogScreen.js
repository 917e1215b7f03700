import { plural, t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import CatalogSheet from '../../components/catalog/CatalogSheet';
import {
  AddButton,
  Banner,
  Chips,
  EmptyState,
  ListRow,
  ListScreen,
  Pill,
  SearchField,
  toast,
} from '../../components/ui';
import { newId } from '../../platform/ids';
import { searchItems } from '../../utils/searchItems';

const collator = new Intl.Collator(undefined, { numeric: true });
const isUnchecked = (item) => Boolean(item.provisional) && !item.archived;
const inListOrder = (a, b) => isUnchecked(b) - isUnchecked(a) || collator.compare(a.name, b.name);

// The id is made when the form opens, so that a retry after a lost reply adds nothing twice.
const blankDraft = () => ({ item: { id: newId() }, isNew: true });

/**
 * Sites and Vehicles. `kind` is `{words, icon, fields, Fields, colorOf?}`:
 * `fields` is the shared table of what can be set, and `Fields` draws them.
 * `catalog` is what useCatalog gives, and `describe(item)` a row's `{title, detail}`.
 * `onChanged(item, changes)` hears of a saved edit.
 */
export default function CatalogScreen({ kind, catalog, describe, startAdding, onChanged }) {
  const { words } = kind;
  const { query, create, change } = catalog;
  const [search, setSearch] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const [draft, setDraft] = useState(() => (startAdding ? blankDraft() : null));
  const all = useMemo(() => [...(query.data ?? [])].sort(inListOrder), [query.data]);
  const uncheckedCount = all.filter(isUnchecked).length;
  const archivedCount = all.filter((item) => item.archived).length;
  const activeCount = all.length - archivedCount;
  const showsArchived = wantsArchived && archivedCount > 0;
  const shelf = all.filter((item) => item.archived === showsArchived);

  async function add(values) {
    await create(draft.item.id, values);
    setSearch('');
    setWantsArchived(false);
    const { name } = values;
    toast(t`${name} added`);
  }

  async function edit(changes) {
    await change(draft.item.id, changes);
    onChanged?.({ ...draft.item, ...changes }, changes);
    if (changes.archived === undefined) toast(t`Saved`);
    else toast(changes.archived ? t`Archived` : t`Restored`);
  }

  const header = all.length > 0 && (
    <>
      {uncheckedCount > 0 && (
        <Banner
          tone="amber"
          title={plural(uncheckedCount, {
            one: '# new site to check',
            other: '# new sites to check',
          })}
          text={t`Named by the crew at a punch. Keep, rename or merge each one.`}
        />
      )}
      <SearchField label={words.search} value={search} onChange={setSearch} />
      {archivedCount > 0 && (
        <Chips
          label={t`Show`}
          hideLabel
          options={[
            { value: false, title: t`Active (${activeCount})` },
            { value: true, title: t`Archived (${archivedCount})` },
          ]}
          value={showsArchived}
          onChange={setWantsArchived}
        />
      )}
    </>
  );

  const renderItem = (item) => (
    <ListRow
      icon={kind.icon}
      tone={item.archived ? 'grey' : 'navy'}
      color={item.archived ? undefined : kind.colorOf?.(item)}
      {...describe(item)}
      trailing={isUnchecked(item) && <Pill tone="amber" text={t`New`} />}
      onPress={() => setDraft({ item, isNew: false })}
    />
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={searchItems(shelf, search, (item) => Object.values(describe(item)))}
      renderItem={renderItem}
      empty={
        search ? (
          <EmptyState icon="search" title={words.noMatch} text={t`Try fewer letters.`} />
        ) : (
          <EmptyState icon={kind.icon} title={words.none} text={words.purpose} />
        )
      }
      floating={<AddButton title={words.add} onPress={() => setDraft(blankDraft())} />}
    >
      {draft && (
        <CatalogSheet
          kind={kind}
          detail={draft.item.provisional && describe(draft.item).detail}
          isNew={draft.isNew}
          item={(!draft.isNew && all.find(({ id }) => id === draft.item.id)) || draft.item}
          onCreate={add}
          onChange={edit}
          onClose={() => setDraft(null)}
        />
      )}
    </ListScreen>
  );
}

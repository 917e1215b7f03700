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
import { formatCount } from '../../words/format';

const collator = new Intl.Collator(undefined, { numeric: true });
const isUnchecked = (item) => Boolean(item.provisional) && !item.archived;
const inListOrder = (a, b) => isUnchecked(b) - isUnchecked(a) || collator.compare(a.name, b.name);

// The id is made when the form opens, so that a retry after a lost reply adds nothing twice.
const blankDraft = () => ({ item: { id: newId() }, isNew: true });

/**
 * Sites and Vehicles. `kind` is `{plural, noun, icon, purpose, fields, Fields, colorOf?}`:
 * `fields` is the shared table of what can be set, and `Fields` draws them.
 * `catalog` is what useCatalog gives, and `describe(item)` a row's `{title, detail}`.
 * `onChanged(item, changes)` hears of a saved edit.
 */
export default function CatalogScreen({ kind, catalog, describe, startAdding, onChanged }) {
  const { query, create, change } = catalog;
  const [search, setSearch] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const [draft, setDraft] = useState(() => (startAdding ? blankDraft() : null));
  const all = useMemo(() => [...(query.data ?? [])].sort(inListOrder), [query.data]);
  const uncheckedCount = all.filter(isUnchecked).length;
  const archivedCount = all.filter((item) => item.archived).length;
  const showsArchived = wantsArchived && archivedCount > 0;
  const shelf = all.filter((item) => item.archived === showsArchived);

  async function add(values) {
    await create(draft.item.id, values);
    setSearch('');
    setWantsArchived(false);
    toast(`${values.name} added`);
  }

  async function edit(changes) {
    await change(draft.item.id, changes);
    onChanged?.({ ...draft.item, ...changes }, changes);
    if (changes.archived === undefined) toast('Saved');
    else toast(changes.archived ? 'Archived' : 'Restored');
  }

  const header = all.length > 0 && (
    <>
      {uncheckedCount > 0 && (
        <Banner
          tone="amber"
          title={`${formatCount(uncheckedCount, 'new site')} to check`}
          text="Named by the crew at a punch. Keep, rename or merge each one."
        />
      )}
      <SearchField label={`Search ${kind.plural}`} value={search} onChange={setSearch} />
      {archivedCount > 0 && (
        <Chips
          label="Show"
          hideLabel
          options={[
            { value: false, title: `Active (${all.length - archivedCount})` },
            { value: true, title: `Archived (${archivedCount})` },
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
      trailing={isUnchecked(item) && <Pill tone="amber" text="New" />}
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
          <EmptyState icon="search" title={`No ${kind.noun} matches`} text="Try fewer letters." />
        ) : (
          <EmptyState icon={kind.icon} title={`No ${kind.plural} yet`} text={kind.purpose} />
        )
      }
      floating={<AddButton title={`Add ${kind.noun}`} onPress={() => setDraft(blankDraft())} />}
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

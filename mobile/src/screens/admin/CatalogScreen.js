import { useState } from 'react';

import CatalogSheet from '../../components/catalog/CatalogSheet';
import {
  AddButton,
  Chips,
  EmptyState,
  ListRow,
  ListScreen,
  SearchField,
  toast,
} from '../../components/ui';
import { newId } from '../../platform/ids';
import { useCatalog } from '../../store/online/useCatalog';
import { searchItems } from '../../utils/searchItems';

const byName = (a, b) => a.name.localeCompare(b.name, undefined, { numeric: true });

// The id is made when the form opens, so that a retry after a lost reply adds nothing twice.
const blankDraft = () => ({ item: { id: newId() }, isNew: true });

/**
 * Sites and Vehicles. `kind` is `{plural, noun, icon, purpose, rules, Fields, detailOf, colorOf?}`:
 * `rules` maps each of the form's values to its shared field, and `Fields` draws them.
 */
export default function CatalogScreen({ kind, startAdding }) {
  const { query, create, change } = useCatalog(kind.plural);
  const [search, setSearch] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const [draft, setDraft] = useState(() => (startAdding ? blankDraft() : null));
  const all = query.data ?? [];
  const archivedCount = all.filter((item) => item.archived).length;
  const showsArchived = wantsArchived && archivedCount > 0;
  const shelf = all.filter((item) => item.archived === showsArchived).sort(byName);

  async function add(values) {
    await create(draft.item.id, values);
    setSearch('');
    setWantsArchived(false);
    toast(`${values.name} added`);
  }

  async function edit(changes) {
    await change(draft.item.id, changes);
    if (changes.archived === undefined) toast('Saved');
    else toast(changes.archived ? 'Archived' : 'Restored');
  }

  const header = all.length > 0 && (
    <>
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
      title={item.name}
      detail={kind.detailOf(item)}
      onPress={() => setDraft({ item, isNew: false })}
    />
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={searchItems(shelf, search, (item) => [item.name, kind.detailOf(item)])}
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
          {...draft}
          onCreate={add}
          onChange={edit}
          onClose={() => setDraft(null)}
        />
      )}
    </ListScreen>
  );
}

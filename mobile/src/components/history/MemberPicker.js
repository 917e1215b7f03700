import { useState } from 'react';

import { searchItems } from '../../utils/searchItems';
import { EmptyState, ListRow, Pill, QueryState, SearchField, Sheet } from '../ui';

const activeFirst = (a, b) => b.active - a.active || a.displayName.localeCompare(b.displayName);

/** Chooses among the members of a `query`, deactivated ones too. */
export default function MemberPicker({ query, onPick, onClose }) {
  const [search, setSearch] = useState('');
  const members = [...(query.data ?? [])].sort(activeFirst);
  const list = {
    data: searchItems(members, search, ({ displayName, email }) => [displayName, email]),
    renderItem: ({ item: { id, displayName, email, active } }) => (
      <ListRow
        avatar={displayName}
        title={displayName}
        detail={email}
        trailing={!active && <Pill tone="grey" text="Deactivated" />}
        onPress={() => onPick(id)}
      />
    ),
    ListHeaderComponent: <QueryState query={query} />,
    ListEmptyComponent: query.data && (
      <EmptyState icon="search" title="Nobody matches" text="Try part of a name or e-mail." />
    ),
  };
  return (
    <Sheet
      tall
      icon="people-outline"
      title="Whose history?"
      header={<SearchField label="Search members" value={search} onChange={setSearch} />}
      list={list}
      onClose={onClose}
    />
  );
}

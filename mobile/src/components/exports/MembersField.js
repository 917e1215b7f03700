import { useState } from 'react';

import { formatCount } from '../../utils/format';
import { searchItems } from '../../utils/searchItems';
import { Button, ListRow, QueryState, SearchField, SelectField, Sheet } from '../ui';

const byName = (a, b) => a.displayName.localeCompare(b.displayName);
const detailOf = ({ email, active }) => (active ? email : `${email} · Deactivated`);

function summaryOf(ids, members) {
  if (ids.length === 0) return 'Everyone';
  const only = ids.length === 1 && members.find(({ id }) => id === ids[0]);
  return only ? only.displayName : formatCount(ids.length, 'member');
}

/** Chooses `value`, the ids of some of the members in `query`. With none it means everyone. */
export default function MembersField({ query, value, onChange }) {
  const [search, setSearch] = useState(null);
  const members = [...(query.data ?? [])].sort(byName);
  const close = () => setSearch(null);

  const renderItem = ({ item }) => {
    const chosen = value.includes(item.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={chosen}
        avatar={item.displayName}
        title={item.displayName}
        detail={detailOf(item)}
        selected={chosen}
        onPress={() =>
          onChange(chosen ? value.filter((id) => id !== item.id) : [...value, item.id])
        }
      />
    );
  };

  function chooseEveryone() {
    onChange([]);
    close();
  }

  return (
    <>
      <SelectField
        label="Members"
        icon="people-outline"
        text={summaryOf(value, members)}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Sheet
          tall
          title="Members"
          detail={summaryOf(value, members)}
          icon="people-outline"
          header={<SearchField label="Search members" value={search} onChange={setSearch} />}
          list={{
            data: searchItems(members, search, (one) => [one.displayName, one.email]),
            keyExtractor: ({ id }) => id,
            renderItem,
            ListHeaderComponent: <QueryState query={query} />,
          }}
          footer={
            <>
              <Button grow variant="secondary" title="Everyone" onPress={chooseEveryone} />
              <Button grow title="Done" onPress={close} />
            </>
          }
          onClose={close}
        />
      )}
    </>
  );
}

import { useState } from 'react';

import { addressOf, describeRole } from '../../words/roles';
import { EmptyState, ListRow, Pill, QueryState, SearchField, Sheet } from '../ui';
import { findMembers, NOBODY_MATCHES } from './findMembers';

/**
 * Chooses among the members of a `query`, deactivated ones too. Given `chosenIds`, each row is a
 * checkbox. Other props go to Sheet.
 */
export default function MemberPicker({ query, chosenIds, onPick, ...sheet }) {
  const [search, setSearch] = useState('');

  function renderItem({ item: member }) {
    const isChosen = chosenIds?.includes(member.id);
    return (
      <ListRow
        {...(chosenIds && { role: 'checkbox', 'aria-checked': isChosen })}
        avatar={member.displayName}
        title={member.displayName}
        detail={addressOf(member)}
        trailing={!member.active && <Pill {...describeRole(member)} />}
        selected={isChosen}
        onPress={() => onPick(member.id)}
      />
    );
  }

  return (
    <Sheet
      tall
      icon="people-outline"
      header={<SearchField label="Search members" value={search} onChange={setSearch} />}
      list={{
        data: findMembers(query.data ?? [], search),
        renderItem,
        ListHeaderComponent: <QueryState query={query} />,
        ListEmptyComponent: query.data && <EmptyState {...NOBODY_MATCHES} />,
      }}
      {...sheet}
    />
  );
}

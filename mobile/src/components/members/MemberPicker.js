import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { EmptyState, QueryState, SearchField, Sheet } from '../ui';
import { findMembers, nobodyMatches } from './findMembers';
import MemberRow from './MemberRow';

/**
 * Chooses among the members of a `query`, deactivated ones too. Given `chosenIds`, each row is a
 * checkbox. Other props go to Sheet.
 */
export default function MemberPicker({ query, chosenIds, onPick, ...sheet }) {
  const [search, setSearch] = useState('');

  function renderItem({ item: member }) {
    const isChosen = chosenIds?.includes(member.id);
    return (
      <MemberRow
        {...(chosenIds && { role: 'checkbox', 'aria-checked': isChosen })}
        member={member}
        selected={isChosen}
        onPress={() => onPick(member.id)}
      />
    );
  }

  return (
    <Sheet
      tall
      icon="people-outline"
      header={<SearchField label={t`Search members`} value={search} onChange={setSearch} />}
      list={{
        data: findMembers(query.data ?? [], search),
        renderItem,
        ListHeaderComponent: <QueryState query={query} />,
        ListEmptyComponent: query.data && <EmptyState {...nobodyMatches()} />,
      }}
      {...sheet}
    />
  );
}

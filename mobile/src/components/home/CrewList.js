import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { searchItems } from '../../utils/searchItems';
import { Button, EmptyState, ListRow, SearchField, Sheet, Text } from '../ui';

const SEARCHED_FROM = 9;

const nobodyYet = () => ({
  title: t`Nobody else yet`,
  text: t`An admin adds people under Members, with or without a phone.`,
});
const noMatch = () => ({ title: t`Nobody matches`, text: t`Try a part of their name.` });

function Person({ displayName, detail, isChecked, onPress }) {
  const isChoice = isChecked !== undefined;
  return (
    <ListRow
      flat
      {...(isChoice && { role: 'checkbox', 'aria-checked': isChecked, selected: isChecked })}
      avatar={displayName}
      title={displayName}
      detail={detail}
      onPress={onPress}
    />
  );
}

/**
 * A sheet of people in `groups`, each `{title, people, action?}`. A person is `{memberId, displayName,
 * detail, onPress}`, and a checkbox if they have `isChecked`.
 */
export default function CrewList({ groups, footer, onClose, children }) {
  const [query, setQuery] = useState('');
  const isLong = groups.flatMap(({ people }) => people).length >= SEARCHED_FROM;
  const data = groups.flatMap(({ people, title, action }) => {
    const found = searchItems(people, query.trim(), ({ displayName }) => [displayName]);
    if (found.length === 0) return [];
    return [...(title ? [{ title }] : []), ...(action && !query ? [{ action }] : []), ...found];
  });

  function renderItem({ item }) {
    if (item.action) return <Button variant="secondary" {...item.action} />;
    if (!item.title) return <Person {...item} />;
    return (
      <Text variant="label" role="heading" style={styles.title}>
        {item.title}
      </Text>
    );
  }

  return (
    <Sheet
      // Or a tick, which can bring a row or a footer, would slide the next person from under the thumb.
      tall
      icon="people-outline"
      title={t`Who is with you?`}
      header={isLong && <SearchField label={t`Search people`} value={query} onChange={setQuery} />}
      list={{
        data,
        renderItem,
        keyExtractor: ({ memberId, title, action }) => memberId ?? title ?? action.title,
        ListEmptyComponent: (
          <EmptyState icon="people-outline" {...(query ? noMatch() : nobodyYet())} />
        ),
      }}
      footer={footer}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});

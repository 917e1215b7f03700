import { timeZoneNames } from '@team-attendance/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { searchItems } from '../../utils/searchItems';
import { EmptyState, ListRow, SearchField, SelectField, Sheet } from '../ui';

const spaced = (zone) => zone.replaceAll('_', ' ');

export default function TimeZoneField({ control, deviceZone }) {
  const { field } = useController({ control, name: 'timeZone' });
  // Null while the sheet is closed.
  const [search, setSearch] = useState(null);

  function choose(zone) {
    field.onChange(zone);
    setSearch(null);
  }

  const listOf = (query) => ({
    data: searchItems(
      [...new Set([field.value, deviceZone, ...timeZoneNames()])],
      query,
      (zone) => [zone, spaced(zone)],
    ),
    keyExtractor: (zone) => zone,
    renderItem: ({ item: zone }) => (
      <ListRow
        title={spaced(zone)}
        detail={zone === deviceZone && 'This device'}
        selected={zone === field.value}
        onPress={() => choose(zone)}
      />
    ),
    ListEmptyComponent: (
      <EmptyState icon="search" title="No zone matches" text="Try the nearest large city." />
    ),
  });

  return (
    <>
      <SelectField
        label="Time zone"
        icon="globe-outline"
        text={spaced(field.value)}
        hint="New hours or a new zone apply from today. Past days keep theirs."
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Sheet
          tall
          title="Time zone"
          header={<SearchField label="Search cities" value={search} onChange={setSearch} />}
          list={listOf(search)}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}

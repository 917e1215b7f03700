import { t } from '@lingui/core/macro';
import { canonicalTimeZone, timeZoneNames } from '@team-attendance/rules';
import { useController } from 'react-hook-form';

import { searchItems } from '../../utils/searchItems';
import { EmptyState, ListRow, QueryState, SearchField, SelectField, Sheet } from '../ui';

const spaced = (zone) => zone.replaceAll('_', ' ');

/** `[zone, detail]` for the zones whose names match, and then for those of the towns that do. */
function zonesFor(search, { chosen, deviceZone, towns = [] }) {
  const names = [...new Set([chosen, deviceZone, ...timeZoneNames()])];
  const zones = new Map(
    searchItems(names, search, (zone) => [zone, spaced(zone)]).map((zone) => [
      zone,
      zone === deviceZone && t`This device`,
    ]),
  );
  for (const { name, country, timeZone } of towns) {
    const zone = canonicalTimeZone(timeZone);
    if (zone && !zones.has(zone)) zones.set(zone, `${name}, ${country}`);
  }
  return [...zones];
}

/** `search` is null while the sheet is closed, and `towns` is the query for the towns that it names. */
export default function TimeZoneField({ control, deviceZone, search, onSearch, towns }) {
  const { field } = useController({ control, name: 'timeZone' });

  function choose(zone) {
    field.onChange(zone);
    onSearch(null);
  }

  const listOf = () => ({
    data: zonesFor(search, { chosen: field.value, deviceZone, towns: towns.data }),
    keyExtractor: ([zone]) => zone,
    renderItem: ({ item: [zone, detail] }) => (
      <ListRow
        title={spaced(zone)}
        detail={detail}
        selected={zone === field.value}
        onPress={() => choose(zone)}
      />
    ),
    ListEmptyComponent: (
      <QueryState query={towns}>
        {() => (
          <EmptyState
            icon="search"
            title={t`No zone matches`}
            text={t`Try the nearest large city.`}
          />
        )}
      </QueryState>
    ),
  });

  return (
    <>
      <SelectField
        label={t`Time zone`}
        icon="globe-outline"
        text={spaced(field.value)}
        hint={t`A new zone applies to the shifts that begin after it is saved.`}
        onPress={() => onSearch('')}
      />
      {search !== null && (
        <Sheet
          tall
          title={t`Time zone`}
          header={<SearchField label={t`Search cities`} value={search} onChange={onSearch} />}
          list={listOf()}
          onClose={() => onSearch(null)}
        />
      )}
    </>
  );
}

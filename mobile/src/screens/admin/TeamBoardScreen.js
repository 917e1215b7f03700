import { useCallback, useMemo, useState } from 'react';

import BoardGroup from '../../components/board/BoardGroup';
import BoardHero from '../../components/board/BoardHero';
import { boardItems, searchableRows } from '../../components/board/boardItems';
import BoardRow from '../../components/board/BoardRow';
import { Chips, EmptyState, ListRow, ListScreen, Pill, SearchField } from '../../components/ui';
import { useMinute } from '../../store/offline/useMinute';
import { useNames } from '../../store/offline/useNames';
import { useTeamStatus } from '../../store/online/useBoard';
import { useSession } from '../../store/session/SessionContext';
import { formatCount } from '../../words/format';

const GROUPINGS = [
  { value: false, title: 'By name', icon: 'people-outline' },
  { value: true, title: 'By site', icon: 'location-outline' },
];

export default function TeamBoardScreen({ navigation }) {
  const { calendar } = useSession();
  const { siteOf } = useNames();
  const now = useMinute();
  const query = useTeamStatus();
  const [search, setSearch] = useState('');
  const [isBySite, setIsBySite] = useState(false);
  const { members, reviewCount } = query.data ?? {};
  const rows = useMemo(() => searchableRows(members ?? [], siteOf), [members, siteOf]);
  const items = useMemo(() => boardItems(rows, search, isBySite), [rows, search, isBySite]);

  const openDay = useCallback(
    ({ memberId, date, overdueSince }) =>
      navigation.navigate('Day', {
        memberId,
        date: overdueSince ? calendar.dateOf(Date.parse(overdueSince)) : date,
      }),
    [navigation, calendar],
  );

  const header = members && (
    <>
      <BoardHero
        members={members}
        today={calendar.dateOf(now)}
        now={now}
        updatedAt={query.dataUpdatedAt}
        isFailing={query.isError}
      />
      {reviewCount > 0 && (
        <ListRow
          icon="flag"
          tone="red"
          title="Needs review"
          trailing={<Pill tone="red" text={formatCount(reviewCount, 'day')} />}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      {members.length === 1 ? (
        <ListRow
          icon="person-add"
          title="Invite your crew"
          detail="They show up here as soon as they join."
          onPress={() => navigation.navigate('Invites')}
        />
      ) : (
        <>
          <SearchField label="Search people or sites" value={search} onChange={setSearch} />
          <Chips
            label="Group"
            hideLabel
            grow
            options={GROUPINGS}
            value={isBySite}
            onChange={setIsBySite}
          />
        </>
      )}
    </>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={items}
      renderItem={({ row, site, count }) =>
        row ? (
          <BoardRow row={row} hidesSite={isBySite} calendar={calendar} now={now} onOpen={openDay} />
        ) : (
          <BoardGroup site={site} count={count} />
        )
      }
      empty={<EmptyState icon="search" title="Nobody matches" text="Try part of a name or site." />}
    />
  );
}

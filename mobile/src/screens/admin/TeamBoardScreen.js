import { plural, t } from '@lingui/core/macro';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import BoardGroup from '../../components/board/BoardGroup';
import BoardHero from '../../components/board/BoardHero';
import { boardItems, searchableRows } from '../../components/board/boardItems';
import BoardLine from '../../components/board/BoardLine';
import BoardRow from '../../components/board/BoardRow';
import { Chips, EmptyState, ListRow, ListScreen, Pill, SearchField } from '../../components/ui';
import { sizes, spacing } from '../../constants/theme';
import { useMinute } from '../../store/offline/useMinute';
import { useNames } from '../../store/offline/useNames';
import { useTeamStatus } from '../../store/online/useBoard';
import { useSession } from '../../store/session/SessionContext';

const groupings = () => [
  { value: false, title: t`By name`, icon: 'people-outline' },
  { value: true, title: t`By site`, icon: 'location-outline' },
];
const COLUMN_WIDTH = sizes.content / 2;
const MAX_COLUMNS = 4;

/** A laptop's window takes four people side by side, and so a team of twelve without scrolling. */
function useColumns() {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.min(MAX_COLUMNS, Math.floor(width / fontScale / COLUMN_WIDTH)));
}

export default function TeamBoardScreen({ navigation }) {
  const { calendar } = useSession();
  const { siteOf } = useNames();
  const now = useMinute();
  const columns = useColumns();
  const query = useTeamStatus();
  const [search, setSearch] = useState('');
  const [isBySite, setIsBySite] = useState(false);
  const { members, reviewCount } = query.data ?? {};
  const rows = useMemo(() => searchableRows(members ?? [], siteOf), [members, siteOf]);
  const items = useMemo(
    () => boardItems(rows, { search, isBySite, columns }),
    [rows, search, isBySite, columns],
  );

  const openDay = useCallback(
    ({ memberId, date, overdueSince }) =>
      navigation.navigate('Day', {
        memberId,
        date: overdueSince ? calendar.dateOf(Date.parse(overdueSince)) : date,
      }),
    [navigation, calendar],
  );

  const hero = members && (
    <BoardHero
      members={members}
      today={calendar.dateOf(now)}
      now={now}
      updatedAt={query.dataUpdatedAt}
      isFailing={query.isError}
    />
  );

  const controls = members && (
    <View style={styles.controls}>
      {reviewCount > 0 && (
        <ListRow
          icon="flag"
          tone="red"
          title={t`Needs review`}
          trailing={
            <Pill tone="red" text={plural(reviewCount, { one: '# day', other: '# days' })} />
          }
          onPress={() => navigation.navigate('Review')}
        />
      )}
      {members.length === 1 ? (
        <ListRow
          icon="person-add"
          title={t`Invite your crew`}
          detail={t`They show up here as soon as they join.`}
          onPress={() => navigation.navigate('Invites')}
        />
      ) : (
        <>
          <SearchField label={t`Search people or sites`} value={search} onChange={setSearch} />
          <Chips
            label={t`Group`}
            hideLabel
            grow
            options={groupings()}
            value={isBySite}
            onChange={setIsBySite}
          />
        </>
      )}
    </View>
  );

  const renderRow = (row) => (
    <BoardRow
      key={row.memberId}
      {...{ row, calendar, now }}
      hidesSite={isBySite}
      isCompact={columns > 1}
      onOpen={openDay}
    />
  );

  return (
    <ListScreen
      query={query}
      maxWidth={Math.max(sizes.content, (columns + 0.5) * COLUMN_WIDTH)}
      header={
        <View style={[styles.header, columns > 1 && styles.beside]}>
          <View style={columns > 1 && styles.half}>{hero}</View>
          <View style={columns > 1 && styles.half}>{controls}</View>
        </View>
      }
      items={items}
      renderItem={({ line, site, count }) =>
        line ? (
          <BoardLine columns={columns}>{line.map(renderRow)}</BoardLine>
        ) : (
          <BoardGroup site={site} count={count} />
        )
      }
      empty={
        <EmptyState icon="search" title={t`Nobody matches`} text={t`Try part of a name or site.`} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  beside: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
  controls: { gap: spacing.md },
});

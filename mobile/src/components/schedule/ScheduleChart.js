import { t } from '@lingui/core/macro';
import { addDays, colorOfSite, openingDateOf } from '@team-attendance/rules';
import { useMemo } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../constants/theme';
import SiteDot from '../sites/SiteDot';
import { Row, Text } from '../ui';
import ChartDates from './ChartDates';
import ChartLane from './ChartLane';
import ChartLegend from './ChartLegend';
import ChartRowName from './ChartRowName';
import { useChartViewport } from './useChartViewport';

const isWeekend = (date) => [0, 6].includes(new Date(date).getUTCDay());

const rowsOf = (groups, showsSites) =>
  groups.flatMap(({ site, items }) => [
    ...(showsSites ? [{ site }] : []),
    ...items.map((item) => ({ item })),
  ]);

/**
 * Work types down and the dates of `window` across. The names and the dates stay in view while the
 * bars scroll. `groups` is from `chartGroupsOf`. Given `selectedIds`, each row is a checkbox.
 */
export default function ScheduleChart({ groups, showsSites, window, today, selectedIds, onPress }) {
  const allRows = useMemo(() => rowsOf(groups, showsSites), [groups, showsSites]);
  const openingDate = () =>
    openingDateOf(
      groups.flatMap(({ items }) => items),
      window,
      today,
    );
  const viewport = useChartViewport({ window, openingDate, rowCount: allRows.length });
  const { size, width } = viewport;

  const rows = viewport.rows.map((at) => ({
    ...allRows[at],
    place: { top: at * size.row, height: size.row },
  }));
  const days = viewport.columns.map((at) => ({
    date: addDays(window.from, at),
    place: { left: at * size.day, width: size.day },
  }));
  const propsOf = ({ item, place }) => ({
    item,
    selected: selectedIds?.includes(item.id),
    onPress: () => onPress(item),
    style: [styles.across, place],
  });

  const renderName = (row) =>
    row.site ? (
      <Row key={row.site.id} gap={spacing.sm} style={[styles.across, styles.site, row.place]}>
        <SiteDot color={colorOfSite(row.site)} />
        <Text variant="strong" role="heading" aria-level={2} keepEnd style={styles.fill}>
          {row.site.name}
        </Text>
      </Row>
    ) : (
      <ChartRowName key={row.item.id} {...propsOf(row)} width={size.names} />
    );

  return (
    <View style={styles.chart}>
      <ChartDates viewport={viewport} days={days} today={today} />
      <ScrollView {...viewport.down}>
        <View style={{ height: allRows.length * size.row }}>
          <Animated.ScrollView
            horizontal
            role="group"
            aria-label={t`Schedule bars`}
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            style={{ marginLeft: size.names }}
            {...viewport.across}
          >
            <View aria-hidden style={{ width }}>
              {days.map(({ date, place }) => (
                <View
                  key={date}
                  style={[
                    styles.day,
                    place,
                    isWeekend(date) && styles.weekend,
                    date === today && styles.today,
                  ]}
                />
              ))}
              {rows
                .filter((row) => row.item)
                .map((row) => (
                  <ChartLane key={row.item.id} {...propsOf(row)} window={window} day={size.day} />
                ))}
            </View>
          </Animated.ScrollView>
          {rows.map(renderName)}
        </View>
        <ChartLegend />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, backgroundColor: colors.card },
  fill: { flex: 1 },
  across: { position: 'absolute', left: 0, borderBottomWidth: 1, borderColor: colors.border },
  site: {
    right: 0,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.tint,
    pointerEvents: 'none',
  },
  day: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  weekend: { backgroundColor: tones.grey.tint },
  today: { backgroundColor: tones.navy.border },
});

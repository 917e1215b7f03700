import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { describeBreak, describeFix, describeLeadsPosition, describeSpan } from '../../words/days';
import { formatDuration } from '../../words/format';
import { Icon, IconTile, NameAndTotal, Row, Text, Touchable } from '../ui';

const MARK = 36;

function factOfFix(type, fix) {
  const lines = [describeFix(type, fix), fix.byName && describeLeadsPosition(fix.byName)];
  return ['locate-outline', lines.filter(Boolean).join('\n')];
}

function factsOf(segment, clock, vehicle) {
  const { breaks, byName, workType, clockInFix, clockOutFix } = segment;
  return [
    ...breaks.map((pause) => ['cafe-outline', describeBreak(pause, clock)]),
    byName && ['people-outline', t`Punched by ${byName}`],
    vehicle && ['car-outline', vehicle],
    workType && ['hammer-outline', workType],
    clockInFix && factOfFix('clock_in', clockInFix),
    clockOutFix && factOfFix('clock_out', clockOutFix),
  ].filter(Boolean);
}

/** One stretch of the timeline. `clock` is `{calendar, date, isRunning}`; `joinsNext` draws the rail on. */
export default function SegmentItem({ segment, site, vehicle, clock, joinsNext, onPress }) {
  const isTravel = segment.kind === 'travel';
  const siteName = site.name;
  const travelTitle = site.id
    ? t({ message: `Travel to ${siteName}`, comment: 'A noun: a trip on the timeline.' })
    : t`Travel`;
  const Box = onPress ? Touchable : View;
  return (
    <View role="listitem">
      <Box onPress={onPress} style={styles.item}>
        <View style={styles.rail}>
          <IconTile icon={isTravel ? 'navigate' : 'location'} color={site.color} size={MARK} />
          {joinsNext && <View style={[styles.line, { backgroundColor: site.color }]} />}
        </View>
        <View style={[styles.words, joinsNext && styles.aboveNext]}>
          <Row gap={spacing.sm} style={styles.top}>
            <NameAndTotal
              name={isTravel ? travelTitle : site.name}
              total={formatDuration(segment.workedMin)}
            />
            {onPress && <Icon name="chevron-forward" size={18} color={colors.hint} />}
          </Row>
          <Text color={colors.detail}>{describeSpan(segment, clock)}</Text>
          {factsOf(segment, clock, vehicle).map(([icon, text], place) => (
            <Row key={place} gap={6}>
              <Icon name={icon} size={15} color={colors.detail} />
              <Text variant="detail" style={styles.grows}>
                {text}
              </Text>
            </Row>
          ))}
        </View>
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: sizes.target, flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 3, marginVertical: spacing.xs, borderRadius: radii.round, opacity: 0.3 },
  words: { flex: 1, gap: 2 },
  aboveNext: { paddingBottom: spacing.page },
  top: { alignItems: 'flex-start' },
  grows: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatDate, formatDuration } from '../../words/format';
import FlagPills from '../days/FlagPills';
import SiteDot from '../sites/SiteDot';
import { Card, Icon, Row, Text } from '../ui';

const TOTALS = {
  Worked: 'workedMin',
  Break: 'breakMin',
  Early: 'earlyMin',
  Overtime: 'overtimeMin',
};

function minutesAt({ sites }, siteId) {
  const site = sites.find((each) => each.siteId === siteId);
  return site ? site.onSiteMin + site.travelMin : 0;
}

function linesOf(before, after, siteOf) {
  const siteIds = new Set([...before.sites, ...after.sites].map(({ siteId }) => siteId));
  return [
    ...Object.entries(TOTALS).map(([name, id]) => ({ id, name, was: before[id], is: after[id] })),
    ...[...siteIds].map((id) => ({
      ...siteOf(id),
      was: minutesAt(before, id),
      is: minutesAt(after, id),
    })),
  ];
}

function renderLine({ id, name, color, was, is }) {
  const [old, fresh] = [was, is].map(formatDuration);
  const label = was === is ? `${name}: ${fresh}` : `${name}: from ${old} to ${fresh}`;
  return (
    <Row key={id} accessible role="group" aria-label={label} wrap gap={spacing.xs}>
      <Row gap={spacing.sm} style={styles.name}>
        {color && <SiteDot color={color} />}
        <Text style={styles.name}>{name}</Text>
      </Row>
      <Row gap={spacing.sm} style={styles.minutes}>
        {was !== is && (
          <>
            <Text color={colors.detail}>{old}</Text>
            <Icon name="arrow-forward" size={14} />
          </>
        )}
        <Text
          variant={was === is ? 'body' : 'strong'}
          color={was === is ? colors.detail : colors.primary}
        >
          {fresh}
        </Text>
      </Row>
    </Row>
  );
}

/** A day's totals `before` and `after` a correction. */
export default function TotalsPreview({ before, after, siteOf }) {
  return (
    <Card title="After saving" detail={formatDate(after.date)}>
      <View style={styles.lines}>
        {linesOf(before, after, siteOf).map(renderLine)}
        <FlagPills flags={after.flags} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  name: { flexShrink: 1 },
  minutes: { marginLeft: 'auto' },
});

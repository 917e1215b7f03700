import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatDate, formatDuration } from '../../words/format';
import FlagPills from '../days/FlagPills';
import { distinctSites } from '../sites/distinctSites';
import SiteDot from '../sites/SiteDot';
import { Card, Icon, Row, Text } from '../ui';

const totalNames = () => ({
  workedMin: t`Worked`,
  breakMin: t`Break`,
  paidBreakMin: t`Paid break`,
  travelMin: t`Travel`,
  earlyMin: t`Early`,
  overtimeMin: t`Overtime`,
});

const SHOWN_IF_MOVED = ['paidBreakMin', 'travelMin'];

function minutesAt({ sites }, siteId) {
  const site = sites.find((each) => each.siteId === siteId);
  return site ? site.onSiteMin + site.travelMin : 0;
}

function linesOf(before, after, siteOf) {
  const siteIds = new Set([...before.sites, ...after.sites].map(({ siteId }) => siteId));
  return [
    ...Object.entries(totalNames())
      .map(([id, name]) => ({ id, name, was: before[id], is: after[id] }))
      .filter(({ id, was, is }) => !SHOWN_IF_MOVED.includes(id) || was !== is),
    ...[...siteIds].map((id) => ({
      ...siteOf(id),
      was: minutesAt(before, id),
      is: minutesAt(after, id),
    })),
  ];
}

function renderLine({ id, name, color, was, is }) {
  const [old, fresh] = [was, is].map(formatDuration);
  const label = was === is ? `${name}: ${fresh}` : t`${name}: from ${old} to ${fresh}`;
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

/** A day's totals `before` and `after` a change. With `keeps`, only those totals and what moves. */
export function TotalsLines({ before, after, siteOf, keeps }) {
  const lines = linesOf(before, after, distinctSites(siteOf, [...before.sites, ...after.sites]));
  const shown = lines.filter(({ id, was, is }) => !keeps || was !== is || keeps.includes(id));
  return <View style={styles.lines}>{shown.map(renderLine)}</View>;
}

export default function TotalsPreview({ before, after, siteOf, isRequest }) {
  return (
    <Card title={isRequest ? t`Once approved` : t`After saving`} detail={formatDate(after.date)}>
      <TotalsLines {...{ before, after, siteOf }} />
      <FlagPills flags={after.flags} />
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  name: { flexShrink: 1 },
  minutes: { marginLeft: 'auto' },
});

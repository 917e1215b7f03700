import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { spacing, surfaces } from '../../constants/theme';
import { describeBreak, describeDaySpan } from '../../words/days';
import { formatDuration } from '../../words/format';
import { Card, NameAndTotal, Row, Text } from '../ui';

/** A day as each side recorded it: `versions` are `[{title, day, choice}]`, and `choice` is any button. */
export default function VersionsCard({ versions, clock, siteOf, detail }) {
  const renderVersion = ({ title, day, choice }, place) => {
    const breaks = day.segments.flatMap((segment) => segment.breaks);
    const lines = [
      describeDaySpan(day, clock.calendar, clock.isRunning),
      ...day.sites.map(({ siteId }) => siteOf(siteId).name),
      ...(breaks.length > 0 ? breaks.map((pause) => describeBreak(pause, clock)) : [t`No break`]),
    ];
    return (
      <View key={place} role="group" aria-label={title} style={styles.version}>
        <Row>
          <NameAndTotal name={title} total={formatDuration(day.workedMin)} />
        </Row>
        <Text variant="detail">{lines.join('\n')}</Text>
        {choice && <View style={styles.choice}>{choice}</View>}
      </View>
    );
  };
  return (
    <Card title={t`Which is right?`} detail={detail} style={styles.card}>
      {versions.map(renderVersion)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  version: { ...surfaces.row, gap: spacing.xs },
  choice: { marginTop: spacing.sm },
});

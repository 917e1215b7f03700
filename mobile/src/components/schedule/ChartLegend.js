import { CHART_LEGEND } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { chartWords } from '../../words/schedule';
import { Row, Text } from '../ui';

export default function ChartLegend() {
  return (
    <Row wrap gap={spacing.xs} style={styles.legend}>
      {Object.entries(CHART_LEGEND).map(([name, { color, isThin }]) => (
        <Row key={name} gap={spacing.xs} style={styles.key}>
          <View style={[styles.swatch, isThin && styles.thin, { backgroundColor: color }]} />
          <Text variant="caption" color={colors.detail}>
            {chartWords()[name]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { padding: spacing.md },
  key: { minWidth: '32%' },
  swatch: { width: 16, height: 12, borderRadius: 3 },
  thin: { height: 4, borderRadius: 0 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCount } from '../../words/format';
import SiteDot from '../sites/SiteDot';
import { Row, Text } from '../ui';

/** Heads the members at a `site`, or with none those who are off the clock. */
export default function BoardGroup({ site, count }) {
  return (
    <Row gap={spacing.sm} style={styles.group}>
      {site && <SiteDot color={site.color} />}
      <Text variant="heading" role="heading" aria-level={2} style={styles.name}>
        {site?.name ?? 'Off the clock'}
      </Text>
      <Text variant="detail">{formatCount(count, 'person', 'people')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});

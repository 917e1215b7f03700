import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { countPeople } from '../../words/pay';
import SiteDot from '../sites/SiteDot';
import { Row, Text } from '../ui';

/** Heads the members at a `site`, or with none those who are off the clock. */
export default function BoardGroup({ site, count }) {
  return (
    <Row gap={spacing.sm} style={styles.group}>
      {site && <SiteDot color={site.color} />}
      <Text variant="heading" role="heading" aria-level={2} style={styles.name}>
        {site?.name ?? t`Off the clock`}
      </Text>
      <Text variant="detail">{countPeople(count)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});

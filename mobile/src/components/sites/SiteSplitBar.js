import { colorOfSite, NO_SITE_NAME } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { formatDuration } from '../../utils/format';
import { Row, Text } from '../ui';

function shareOf({ siteId, onSiteMin, travelMin }, sites) {
  const site = sites.find(({ id }) => id === siteId);
  const parts = `${formatDuration(onSiteMin)} on site, ${formatDuration(travelMin)} travel`;
  return {
    key: siteId ?? 'none',
    name: site?.name ?? NO_SITE_NAME,
    fill: { backgroundColor: colorOfSite(site) },
    total: formatDuration(onSiteMin + travelMin),
    parts: travelMin > 0 && parts,
    onSiteMin,
    travelMin,
  };
}

/** `minutes`, a day's or a period's `[{siteId, onSiteMin, travelMin}]`, as a bar and its legend. */
export default function SiteSplitBar({ minutes, sites }) {
  if (minutes.length === 0) return null;
  const shares = minutes.map((each) => shareOf(each, sites));
  return (
    <View style={styles.split}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ key, fill, onSiteMin, travelMin }) => (
          <View key={key} style={[styles.share, { flexGrow: onSiteMin + travelMin }]}>
            <View style={[fill, styles.travel, { flexGrow: travelMin }]} />
            <View style={[fill, { flexGrow: onSiteMin }]} />
          </View>
        ))}
      </View>
      {shares.map(({ key, name, fill, total, parts }) => (
        <Row
          key={key}
          accessible
          role="group"
          aria-label={[`${name}: ${total}`, parts].filter(Boolean).join(', ')}
          gap={spacing.sm}
        >
          <View style={[styles.dot, fill]} />
          <View style={styles.words}>
            <Text numberOfLines={2}>{name}</Text>
            {parts && <Text variant="detail">{parts}</Text>}
          </View>
          <Text variant="strong">{total}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: spacing.md },
  bar: {
    height: spacing.md,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  share: { flexDirection: 'row', flexBasis: 2 },
  travel: { opacity: 0.45 },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.round },
  words: { flex: 1 },
});

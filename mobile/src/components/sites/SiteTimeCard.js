import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { formatDuration } from '../../words/format';
import { Card, NameAndTotal, Row, Text } from '../ui';
import { distinctSites } from './distinctSites';
import SiteDot from './SiteDot';

function shareOf({ siteId, onSiteMin, travelMin }, siteOf) {
  const { name, color } = siteOf(siteId);
  const [onSite, travel] = [formatDuration(onSiteMin), formatDuration(travelMin)];
  const parts = t`${onSite} on site, ${travel} travel`;
  return {
    key: siteId ?? 'none',
    name,
    color,
    fill: { backgroundColor: color },
    total: formatDuration(onSiteMin + travelMin),
    parts: travelMin > 0 && parts,
    onSiteMin,
    travelMin,
  };
}

/** `minutes`, a day's or a period's `[{siteId, onSiteMin, travelMin}]`, as a bar and its legend. */
export default function SiteTimeCard({ title = t`Time per site`, minutes, siteOf, children }) {
  if (minutes.length === 0) return null;
  const distinctSiteOf = distinctSites(siteOf, minutes);
  const shares = minutes.map((each) => shareOf(each, distinctSiteOf));
  return (
    <Card role="group" aria-label={title} title={title} style={styles.split}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ key, fill, onSiteMin, travelMin }) => (
          <View key={key} style={[styles.share, { flexGrow: onSiteMin + travelMin }]}>
            <View style={[fill, styles.travel, { flexGrow: travelMin }]} />
            <View style={[fill, { flexGrow: onSiteMin }]} />
          </View>
        ))}
      </View>
      {shares.map(({ key, name, color, total, parts }) => (
        <Row
          key={key}
          accessible
          role="group"
          aria-label={[`${name}: ${total}`, parts].filter(Boolean).join(', ')}
          gap={spacing.sm}
        >
          <SiteDot color={color} />
          <View style={styles.words}>
            <Row>
              <NameAndTotal variant="body" name={name} total={total} />
            </Row>
            {parts && <Text variant="detail">{parts}</Text>}
          </View>
        </Row>
      ))}
      {children}
    </Card>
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
  words: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, surfaces, tones } from '../../constants/theme';
import { formatCount, formatDuration } from '../../words/format';
import { Icon, NameAndTotal, Row, Text, Touchable } from '../ui';

/**
 * On-site and travel `minutes` as a bar, where `scale` minutes fill the row. `depth` is 0 for a site,
 * 1 for its members and 2 for their days. With no `expanded` it leads to another screen.
 */
export default function TimeBarRow({
  title,
  hint,
  minutes,
  color,
  scale,
  depth,
  expanded,
  onPress,
}) {
  const { onSiteMin, travelMin, personDays } = minutes;
  const total = formatDuration(onSiteMin + travelMin);
  const parts = [
    `${formatDuration(onSiteMin)} on site`,
    travelMin > 0 && `${formatDuration(travelMin)} travel`,
    personDays !== undefined && formatCount(personDays, 'person-day'),
  ].filter(Boolean);
  const barOf = (part) => ({ width: `${(100 * part) / scale}%`, backgroundColor: color });
  const openIcon = expanded ? 'chevron-up' : 'chevron-down';
  return (
    <Touchable
      label={[`${title}: ${total}`, ...parts].join(', ')}
      aria-expanded={expanded}
      onPress={onPress}
      style={[styles.row, depth > 0 && styles.nested, { marginLeft: depth * spacing.lg }]}
    >
      <Row gap={spacing.sm}>
        <NameAndTotal
          name={title}
          total={total}
          totalVariant={depth === 0 ? 'heading' : 'strong'}
        />
        <Icon
          name={expanded === undefined ? 'chevron-forward' : openIcon}
          size={18}
          color={colors.hint}
        />
      </Row>
      <View style={[styles.track, depth > 0 && styles.thin]}>
        <View style={barOf(onSiteMin)} />
        <View style={[barOf(travelMin), styles.travel]} />
      </View>
      <Text variant="detail">{parts.join(' · ')}</Text>
      {Boolean(hint) && (
        <Text variant="detail" color={colors.amber}>
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    gap: spacing.sm,
    ...surfaces.row,
    paddingVertical: spacing.lg,
  },
  nested: { gap: 6, paddingVertical: spacing.md, borderRadius: radii.control },
  track: {
    height: spacing.md,
    flexDirection: 'row',
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: tones.grey.tint,
  },
  thin: { height: 6 },
  travel: { opacity: 0.45 },
});

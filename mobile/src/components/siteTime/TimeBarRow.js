import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, surfaces, tones } from '../../constants/theme';
import { formatDuration } from '../../words/format';
import { Icon, NameAndTotal, Row, Text, Touchable } from '../ui';

/**
 * A total of minutes as `bars`, a solid and a pale one, where `scale` minutes fill the row; `parts` are
 * the words beneath. `depth` indents it. With no `expanded` it leads to another screen.
 */
export default function TimeBarRow({
  title,
  hint,
  bars: [solid, pale],
  parts,
  color = colors.primary,
  scale,
  depth,
  expanded,
  onPress,
}) {
  const total = formatDuration(solid + pale);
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
        <View style={barOf(solid)} />
        <View style={[barOf(pale), styles.pale]} />
      </View>
      {parts.length > 0 && <Text variant="detail">{parts.join(' · ')}</Text>}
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
  pale: { opacity: 0.45 },
});

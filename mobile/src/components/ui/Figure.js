import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';

/** A number over its label, read out as one. Figures share a Row equally; a `tone` puts one on a tile. */
export default function Figure({ label, value, icon, tone, onDark, style }) {
  const tile = tone && !onDark && [styles.tile, { backgroundColor: tones[tone].tint }];
  const mark = tones[tone ?? 'navy'];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.figure, tile, style]}
    >
      {icon && <Icon name={icon} color={onDark ? mark.bright : mark.text} />}
      <Text variant="figure" color={onDark ? colors.onDark : colors.text} centered>
        {value}
      </Text>
      <Text variant="caption" color={onDark ? colors.onDarkDetail : colors.detail} centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  tile: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md, borderRadius: radii.control },
});

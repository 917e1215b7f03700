import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';

/** A status in words. `tone` is a key of `tones`. */
export default function Pill({ text, tone = 'navy', icon, dot, onDark, style }) {
  const { text: ink, tint, bright } = tones[tone];
  const mark = onDark ? bright : ink;
  return (
    <View style={[styles.pill, { backgroundColor: onDark ? colors.glass : tint }, style]}>
      {dot && <View style={[styles.dot, { backgroundColor: mark }]} />}
      {icon && <Icon name={icon} size={14} color={mark} />}
      <Text variant="caption" color={onDark ? colors.onDark : ink} keepEnd style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.round,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  text: { flexShrink: 1 },
});

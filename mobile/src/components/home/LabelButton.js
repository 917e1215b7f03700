import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Icon, Text, Touchable } from '../ui';

/** An optional label of a segment, which opens its picker. */
export default function LabelButton({ icon, label, value, grow, onPress }) {
  const shown = value ?? t`None`;
  return (
    <Touchable
      label={`${label}: ${shown}`}
      onPress={() => onPress()}
      style={[styles.button, grow && styles.grows]}
    >
      <Icon name={icon} color={value ? colors.primary : colors.detail} />
      <View style={styles.grows}>
        <Text variant="label">{label}</Text>
        <Text variant="strong" color={value ? colors.text : colors.detail} numberOfLines={1}>
          {shown}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  grows: { flex: 1 },
});

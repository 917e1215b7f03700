import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useRoom } from './useRoom';

const VARIANTS = {
  primary: { ink: colors.onDark, fill: colors.primary },
  success: { ink: colors.onDark, fill: colors.green },
  danger: { ink: colors.onDark, fill: colors.red },
  secondary: { ink: colors.primary, fill: tones.navy.tint, border: tones.navy.border },
  caution: { ink: colors.red, fill: tones.red.tint, border: tones.red.border },
  quiet: { ink: colors.primary, fill: colors.clear },
  onDark: { ink: colors.onDark, fill: colors.glass },
};

/** `label` replaces `title` for screen readers. `grow` shares a row equally with its neighbours. */
export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  large,
  grow,
  busy = false,
  disabled,
  onPress,
  style,
}) {
  const { ink } = VARIANTS[variant];
  const hidesIcon = useRoom().isCramped && grow;
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, faces[variant], large && styles.large, grow && styles.grow, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && !hidesIcon && <Icon name={icon} color={ink} size={large ? 24 : 20} />}
      <Text variant={large ? 'heading' : 'strong'} color={ink} centered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const faces = StyleSheet.create(
  Object.fromEntries(
    Object.entries(VARIANTS).map(([name, { fill, border = colors.clear }]) => [
      name,
      { backgroundColor: fill, borderColor: border },
    ]),
  ),
);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  large: { minHeight: sizes.largeTarget },
  grow: { flex: 1 },
  title: { flexShrink: 1 },
});

import { StyleSheet, unstable_createElement as createElement } from 'react-native';

/**
 * The browser's own button, which public/index.html lays out like a View and dims while pressed.
 * Pressable is drawn again for each hover, focus and press, and a punch would wait behind all three.
 */
export default function Touchable({
  role = 'button',
  label,
  style,
  disabled,
  onPress,
  accessibilityHint,
  accessibilityState,
  ...props
}) {
  return createElement('button', {
    role,
    'aria-label': label,
    'aria-disabled': disabled,
    onClick: onPress,
    style: [style, disabled && styles.disabled],
    ...props,
  });
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});

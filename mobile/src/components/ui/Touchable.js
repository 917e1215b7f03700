import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped: a button unless given another role, dimmed while pressed or disabled. */
export default function Touchable({ label, style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

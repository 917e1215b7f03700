import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped: a button unless given another role, dimmed while pressed or disabled. */
export default function Touchable({ role = 'button', label, style, disabled, onPress, ...props }) {
  // In a browser, Space presses only a button by itself: not a tab, a switch or a choice.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

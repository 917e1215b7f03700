import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import Icon from './Icon';

/** The box that TextField and SearchField share. */
export default function Input({ label, icon, trailing, invalid, style, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, style, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} color={colors.detail} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.hint}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.page,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingRight: spacing.md,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...typography.input,
  },
  multiline: {
    minHeight: sizes.target * 2.5,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});

import { Text as NativeText } from 'react-native';

import { colors, typography } from '../../constants/theme';

const QUIET_VARIANTS = ['detail', 'label'];

/** `variant` is a key of `typography`. */
export default function Text({ variant = 'body', color, centered, style, ...props }) {
  const ink = color ?? (QUIET_VARIANTS.includes(variant) ? colors.detail : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: ink }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

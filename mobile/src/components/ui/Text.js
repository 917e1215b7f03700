import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, typography } from '../../constants/theme';
import LineWithEnd from '../../platform/LineWithEnd';

const QUIET_VARIANTS = ['detail', 'label'];
// As on the phones themselves, text that is large already grows less.
const MAX_SCALES = { display: 1.3, title: 1.4, figure: 1.5, heading: 1.6, label: 1.6 };

/** `variant` is a key of `typography`. `keepEnd` makes it one line whose end stays in view. */
export default memo(function Text({ variant = 'body', color, centered, keepEnd, style, ...props }) {
  const ink = color ?? (QUIET_VARIANTS.includes(variant) ? colors.detail : colors.text);
  const Line = keepEnd ? LineWithEnd : NativeText;
  return (
    <Line
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? 2}
      style={[
        variants[variant],
        { color: ink },
        centered ? styles.centered : styles.leading,
        style,
      ]}
      {...props}
    />
  );
});

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Left to itself, an Arabic or Hebrew name would move to the far side of its row.
  leading: { textAlign: 'left' },
});

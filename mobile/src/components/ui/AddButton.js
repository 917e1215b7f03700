import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import Button from './Button';

/** Goes in a screen's `floating` slot. */
export default function AddButton({ icon = 'add', ...props }) {
  return <Button icon={icon} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.largeTarget - spacing.xs,
    paddingHorizontal: spacing.page,
    borderRadius: radii.round,
    borderColor: colors.primary,
    ...shadows.raised,
  },
});

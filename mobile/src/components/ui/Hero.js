import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors, gradients, radii, shadows, spacing } from '../../constants/theme';
import { useRoom } from './useRoom';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export default function Hero({ style, ...props }) {
  const { inset } = useRoom();
  return (
    <LinearGradient
      colors={gradients.hero}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.hero, { padding: inset }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
    ...shadows.raised,
  },
});

import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';

export default function SiteDot({ color }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: spacing.md - 2, height: spacing.md - 2, borderRadius: radii.round },
});

import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Children side by side. `spread` pushes them to the two ends. */
export default function Row({ gap = spacing.md, spread, wrap, style, ...props }) {
  return (
    <View
      style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

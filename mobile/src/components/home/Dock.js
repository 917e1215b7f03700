import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useRoom } from '../ui';

/** Its room comes from what scrolls above. It scrolls itself only where very large text leaves too little. */
export function DockPart({ shielded, children }) {
  const { gutter } = useRoom();
  return (
    <ScrollView
      style={[styles.part, shielded && styles.shielded]}
      contentContainerStyle={[styles.column, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

/** The foot of Home: some DockParts `above` the buttons, which never scroll or shrink, and take no touches while `shielded`. */
export default function Dock({ above, shielded, children }) {
  const { gutter } = useRoom();
  return (
    <View style={styles.dock}>
      {above}
      <View style={[styles.column, { paddingHorizontal: gutter }]}>
        {children}
        {shielded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    // The tab bar's Home button rises into this.
    paddingBottom: spacing.xl,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  part: { flexGrow: 0, flexShrink: 1, minHeight: sizes.target },
  shielded: { pointerEvents: 'none' },
});

import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Text from './Text';
import { useRoom } from './useRoom';

/** A whole name with its `total` beside it, or beneath it when large text leaves no room. */
export default function NameAndTotal({ name, total, variant = 'strong', totalVariant = 'strong' }) {
  const { isCramped } = useRoom();
  return (
    <View style={[styles.both, !isCramped && styles.beside]}>
      <Text variant={variant} style={!isCramped && styles.name}>
        {name}
      </Text>
      <Text variant={totalVariant}>{total}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1 },
  beside: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  // In a browser, a long word would otherwise keep its width and push the total out.
  name: { flex: 1, minWidth: 0 },
});

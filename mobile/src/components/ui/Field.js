import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import Text from './Text';

/** The label above a control, and its error or hint below. The control carries its own name. */
export default function Field({ label, hint, error, grow, children }) {
  return (
    <View style={[styles.field, grow && styles.grow]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="detail" color={colors.red} role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="detail">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  grow: { flex: 1, alignSelf: 'flex-start' },
});

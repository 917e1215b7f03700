import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** `children` side by side in `columns` equal places, as tall as each other. */
export default function BoardLine({ columns, children }) {
  return (
    <View style={styles.line}>
      {Array.from({ length: columns }, (_, at) => (
        <View key={children[at]?.key ?? at} style={styles.place}>
          {children[at]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  place: { flex: 1 },
});

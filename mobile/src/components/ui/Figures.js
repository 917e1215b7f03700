import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import Text from './Text';
import { useRoom } from './useRoom';

const ON_LIGHT = { value: colors.text, label: colors.detail, rule: colors.border };
const ON_DARK = { value: colors.onDark, label: colors.onDarkDetail, rule: colors.glass };

/** `figures`, an object of labels and values, as ruled columns. Large text gets a line for each. */
export default function Figures({ figures, onDark, style }) {
  const { isCramped } = useRoom();
  const ink = onDark ? ON_DARK : ON_LIGHT;
  const entries = Object.entries(figures);
  // Columns are nearly equal, but a long value borrows from its neighbours before it wraps.
  const column = [styles.column, { minWidth: `${80 / entries.length}%`, borderColor: ink.rule }];
  return (
    <View style={[isCramped ? styles.lines : styles.columns, style]}>
      {entries.map(([label, value], place) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isCramped ? styles.line : [column, place > 0 && styles.ruled]}
        >
          <Text variant="figure" color={ink.value} centered>
            {value}
          </Text>
          <Text variant="caption" color={ink.label} centered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  ruled: { borderLeftWidth: 1 },
  lines: { paddingHorizontal: spacing.md },
  line: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
});

import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { itemWords, plannedWords } from '../../words/schedule';
import { Icon, Text, Touchable } from '../ui';

// About what one line of the column holds.
const LINE_LETTERS = 14;

/** Android can shorten the middle of one line only, so a long name is broken here. */
function linesOf(name) {
  const at = name.length > LINE_LETTERS ? name.lastIndexOf(' ', LINE_LETTERS) : -1;
  return at > 0 ? [name.slice(0, at), name.slice(at + 1)] : [name];
}

/** The fixed left end of an item's row: a button, or a checkbox once `selected` is true or false. */
export default function ChartRowName({ item, width, selected, onPress, style }) {
  const isChoice = selected !== undefined;
  return (
    <Touchable
      role={isChoice ? 'checkbox' : 'button'}
      aria-checked={selected}
      label={itemWords(item)}
      onPress={onPress}
      style={[style, styles.name, { width }, selected && styles.selected]}
    >
      <View style={[styles.mark, { backgroundColor: item.color ?? colors.clear }]} />
      {isChoice && <Icon name={selected ? 'checkbox' : 'square-outline'} />}
      <View style={styles.words}>
        {linesOf(item.workType).map((line, place) => (
          <Text key={place} variant="caption" keepEnd>
            {line}
          </Text>
        ))}
        <Text variant="caption" color={colors.detail} numberOfLines={1} style={styles.dates}>
          {plannedWords(item)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.card,
    borderRightWidth: 1,
  },
  selected: { backgroundColor: colors.tint },
  mark: { position: 'absolute', left: 0, top: 0, bottom: 0, width: spacing.xs },
  words: { flex: 1 },
  dates: { fontWeight: '500' },
});

import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { itemWords, plannedWords } from '../../words/schedule';
import { Icon, Text, Touchable } from '../ui';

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
        <Text variant="caption" numberOfLines={2}>
          {item.workType}
        </Text>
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
  words: { flex: 1, gap: 2 },
  dates: { fontWeight: '500' },
});

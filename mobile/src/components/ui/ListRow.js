import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import Avatar from './Avatar';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

// Below this width, a chevron beside a pill leaves too little room for words.
const NARROW = 360;

/**
 * Leads with an `icon` (in a `tone`, or on a solid `color`), the `avatar` of a name, or any
 * `leading` element. `children` go under the detail. Its name is its words, title first.
 * Give `selected` (true or false) for a row of a picker, and `flat` for one inside a card.
 */
export default function ListRow({
  title,
  detail,
  icon,
  tone,
  color,
  avatar,
  leading,
  trailing,
  selected,
  flat,
  onPress,
  style,
  children,
  ...props
}) {
  const isNarrow = useWindowDimensions().width < NARROW;
  const look = [styles.row, !flat && styles.card, selected && styles.selected, style];
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} color={color} />}
      {Boolean(avatar) && <Avatar name={avatar} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
        {children}
      </View>
      {trailing}
      {selected && <Icon name="checkmark-circle" size={24} />}
      {onPress && selected === undefined && !(trailing && isNarrow) && (
        <Icon name="chevron-forward" size={18} color={colors.hint} />
      )}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable
      onPress={() => onPress()}
      accessibilityState={{ selected }}
      aria-current={selected}
      style={look}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary },
  words: { flex: 1, gap: 2 },
});

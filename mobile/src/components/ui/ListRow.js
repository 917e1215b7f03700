import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, surfaces } from '../../constants/theme';
import Avatar from './Avatar';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';
import { useRoom } from './useRoom';

/**
 * Leads with an `icon` (in a `tone`, or on a solid `color`), the `avatar` of a name, or any
 * `leading` element. `children` go under the detail. Its name is its words, title first.
 * Give `selected` (true or false) for a row of a picker, with `isTickable` if several can be, and
 * `flat` for one inside a card.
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
  role,
  isTickable = role === 'checkbox',
  flat,
  onPress,
  style,
  children,
  ...props
}) {
  const { isNarrow, isCramped } = useRoom();
  // Where there is little room, it goes to the words.
  const isTight = isCramped || (isNarrow && Boolean(trailing));
  const look = [styles.row, !flat && surfaces.row, selected && styles.selected, style];
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} color={color} />}
      {Boolean(avatar) && !isTight && <Avatar name={avatar} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
        {children}
        {isCramped && trailing && <View style={styles.beneath}>{trailing}</View>}
      </View>
      {!isCramped && trailing}
      {selected && <Icon name="checkmark-circle" size={24} />}
      {isTickable && !selected && <Icon name="ellipse-outline" size={24} color={colors.hint} />}
      {onPress && selected === undefined && !isTight && (
        <Icon name="chevron-forward" size={18} color={colors.hint} />
      )}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable
      onPress={() => onPress()}
      role={role}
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
  selected: { borderColor: colors.primary },
  beneath: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
});

import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is 'outlined', 'plain' or 'onDark'. */
export default function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  onPress,
  ...props
}) {
  const ink = color ?? (variant === 'onDark' ? colors.onDark : colors.navy);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      {...props}
      style={[styles.button, styles[variant], props.style]}
    >
      <Icon name={icon} size={22} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  onDark: { backgroundColor: colors.glass, borderRadius: radii.round },
});

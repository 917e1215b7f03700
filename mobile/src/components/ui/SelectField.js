import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Looks like a field, shows the present choice as `text`, and opens a picker. */
export default function SelectField({ label, text, icon, hint, error, grow, onPress }) {
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Touchable label={`${label}: ${text}`} onPress={() => onPress()} style={styles.box}>
        {icon && <Icon name={icon} color={colors.detail} />}
        <Text variant="strong" style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" size={16} color={colors.detail} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.target + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.page,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
});

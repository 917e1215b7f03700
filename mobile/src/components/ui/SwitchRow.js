import { StyleSheet, Switch, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** The whole row is the switch, since the drawn one is too small for a glove. */
export default function SwitchRow({ title, detail, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
      </View>
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ false: colors.borderStrong, true: colors.green }}
          thumbColor={colors.card}
          activeThumbColor={colors.card}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  words: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
});

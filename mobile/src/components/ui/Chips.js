import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const CHOSEN = { ink: colors.onDark, fill: colors.navy, border: colors.navy };
const OPEN = { ink: colors.detail, fill: colors.card, border: colors.border };
const CHOSEN_ON_DARK = { ink: colors.primary, fill: colors.card, border: colors.card };
const OPEN_ON_DARK = { ink: colors.onDark, fill: colors.glass, border: colors.glass };

/**
 * A choice among `options`, each `{value, title, icon?}`.
 * `label` names the group, and is shown above it unless `hideLabel` is set. `inPairs` puts two on a line.
 */
export default function Chips({
  label,
  hideLabel,
  options,
  value,
  onChange,
  grow,
  inPairs,
  onDark,
}) {
  const [chosenLook, openLook] = onDark ? [CHOSEN_ON_DARK, OPEN_ON_DARK] : [CHOSEN, OPEN];
  return (
    <View style={styles.group}>
      {!hideLabel && Boolean(label) && <Text variant="label">{label}</Text>}
      <Row wrap gap={spacing.sm} role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const chosen = value === option.value;
          const { ink, fill, border } = chosen ? chosenLook : openLook;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.title}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                { backgroundColor: fill, borderColor: border },
                grow && styles.grow,
                inPairs && styles.paired,
              ]}
            >
              {option.icon && <Icon name={option.icon} size={18} color={ink} />}
              <Text color={ink} style={styles.title}>
                {option.title}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 1,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  grow: { flexGrow: 1 },
  paired: { flexGrow: 1, minWidth: '45%' },
  title: { flexShrink: 1, fontWeight: '700' },
});

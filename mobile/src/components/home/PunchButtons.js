import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { TAP_WORDS } from '../../words/punches';
import { Button, Row } from '../ui';

// In order of rank: the first that applies is the main button. One with a `sheet` asks first.
const BUTTONS = [
  { action: 'clock_in', icon: 'log-in-outline' },
  { action: 'break_end', icon: 'play' },
  { action: 'arrive', icon: 'flag' },
  { action: 'arrive', icon: 'location-outline', sheet: 'arrive', title: 'Somewhere else' },
  { action: 'clock_out', icon: 'log-out-outline', main: 'danger', other: 'caution' },
  { action: 'clock_in_with_travel', icon: 'navigate-outline' },
  { action: 'break_start', icon: 'cafe-outline' },
  { action: 'site_switch', icon: 'swap-horizontal', sheet: 'switch' },
];

/** The buttons of the allowed `taps`. `onOpen` gets the name of the sheet that a button needs. */
export default function PunchButtons({ taps, disabled, onTap, onOpen }) {
  const [main, ...others] = BUTTONS.filter(({ action }) => taps.includes(action));
  if (!main) return null;
  const propsOf = ({ action, icon, sheet, title = TAP_WORDS[action] }) => ({
    title,
    icon,
    disabled,
    onPress: () => (sheet ? onOpen(sheet) : onTap(action)),
  });

  return (
    <View style={styles.buttons}>
      <Button large variant={main.main} {...propsOf(main)} />
      {others.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {others.map((other) => (
            <Button
              key={other.action}
              variant={other.other ?? 'secondary'}
              style={styles.other}
              {...propsOf(other)}
            />
          ))}
        </Row>
      )}
      {taps.includes('clock_out') && (
        <Button
          variant="quiet"
          title="I forgot to clock out"
          disabled={disabled}
          onPress={() => onOpen('forgot')}
          style={styles.forgot}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  other: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  forgot: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});

import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { withCount } from '../../words/crew';
import { TAP_ICONS, tapWords } from '../../words/punches';
import { Button, Row, useRoom } from '../ui';

// In order of rank: the first that applies is the main button. One with a `sheet` asks first.
const allButtons = () => [
  { action: 'clock_in' },
  { action: 'break_end' },
  { action: 'arrive' },
  { action: 'arrive', icon: 'location-outline', sheet: 'arrive', title: t`Somewhere else` },
  { action: 'clock_out', main: 'danger', other: 'caution' },
  { action: 'clock_in_with_travel' },
  { action: 'break_start' },
  { action: 'site_switch', sheet: 'switch' },
];

/** The buttons of the allowed `taps`, which go for a crew of `count` if that is set. `onOpen` gets the name of the sheet that a button needs. */
export default function PunchButtons({ taps, count, disabled, onTap, onOpen }) {
  const { isNarrow } = useRoom();
  const [main, ...others] = allButtons().filter(({ action }) => taps.includes(action));
  if (!main) return null;
  const propsOf = ({ action, icon = TAP_ICONS[action], sheet, title = tapWords()[action] }) => ({
    title: withCount(title, count),
    icon,
    onPress: () => (sheet ? onOpen(sheet) : onTap(action)),
  });

  return (
    <View aria-disabled={disabled} style={[styles.buttons, disabled && styles.disabled]}>
      <Button large variant={main.main} {...propsOf(main)} />
      {others.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {others.map((other, place) => (
            <Button
              // By place: replacing the button just pressed costs a browser a layout, and the focus.
              key={place}
              variant={other.other ?? 'secondary'}
              style={styles.other}
              {...propsOf(other)}
              {...((isNarrow || count) && { icon: null })}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  disabled: { opacity: 0.5 },
  other: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Shown through `toast`, over the header, where no screen or sheet has a field. Taps pass through it. */
export default function Toast({ text, tone }) {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View style={[styles.place, { top: insets.top + spacing.xs }]}>
      <Row role="status" gap={spacing.sm} style={styles.toast}>
        <Icon
          name={tone === 'green' ? 'checkmark-circle' : 'alert-circle'}
          color={tones[tone].bright}
        />
        <Text color={colors.onDark} style={styles.text}>
          {text}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    insetInline: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.night,
    borderRadius: radii.control,
    ...shadows.raised,
  },
  text: { flexShrink: 1 },
});

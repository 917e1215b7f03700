import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../constants/theme';
import { STATUS_TONES, STATUS_WORDS } from '../../words/punches';
import { Row, Text } from '../ui';

/** The member's `status` on the hero. `times` says when the shift began or ended. */
export default function StatusStrip({ status, times }) {
  return (
    <Row wrap gap={spacing.sm} style={styles.strip}>
      <View style={[styles.dot, { backgroundColor: tones[STATUS_TONES[status]].bright }]} />
      <Text
        role="status"
        aria-live="polite"
        variant="heading"
        color={colors.onDark}
        style={styles.status}
      >
        {STATUS_WORDS[status]}
      </Text>
      {Boolean(times) && <Text color={colors.onDarkDetail}>{times}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.shade,
    borderRadius: radii.control,
  },
  dot: { width: 10, height: 10, borderRadius: radii.round },
  status: { flexGrow: 1 },
});

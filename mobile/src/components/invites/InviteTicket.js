import { t } from '@lingui/core/macro';
import { groupCode } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { Hero, Text } from '../ui';
import QrCode from './QrCode';

const QR_SIZE = 168;

/** What a foreman holds up for the crew to type or scan. */
export default function InviteTicket({ code, link, qrLabel, validUntil }) {
  return (
    <Hero style={styles.ticket}>
      <Text
        variant="display"
        color={colors.onDark}
        selectable
        maxFontSizeMultiplier={1.2}
        centered
        style={styles.code}
      >
        {groupCode(code)}
      </Text>
      <View accessible role="img" aria-label={qrLabel} style={styles.qr}>
        <QrCode text={link} size={QR_SIZE} />
      </View>
      <Text color={colors.onDarkDetail} centered>
        {t`Valid until ${validUntil}`}
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', gap: spacing.md },
  code: { letterSpacing: 2 },
  qr: { padding: spacing.lg, backgroundColor: colors.card, borderRadius: radii.control },
});

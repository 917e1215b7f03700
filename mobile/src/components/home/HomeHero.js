import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../constants/theme';
import { STATUS_TONES, statusWords } from '../../words/punches';
import { Hero, MenuButton, Row, Text, useRoom } from '../ui';

function Status({ status }) {
  return (
    <Row gap={spacing.sm} style={styles.shrinks}>
      <View style={[styles.dot, { backgroundColor: tones[STATUS_TONES[status]].bright }]} />
      <Text
        role="status"
        aria-live="polite"
        variant="heading"
        color={colors.onDark}
        style={styles.shrinks}
      >
        {statusWords()[status]}
      </Text>
    </Row>
  );
}

const Detail = (props) => (
  <Text variant="detail" color={colors.onDarkDetail} numberOfLines={1} {...props} />
);

/**
 * Who is signed in, their `status` and since `when`, over their `figures` and a `note`. `badge` goes in the top
 * corner. On a short screen the status takes the place of the team's name, to leave room beneath.
 */
export default function HomeHero({ teamName, name, status, when, figures, note, badge }) {
  const { isShort, isCramped } = useRoom();
  const hasPanel = !isShort || isCramped;
  return (
    <Hero style={isShort ? styles.compact : styles.roomy}>
      <Row gap={isShort ? spacing.sm : spacing.md}>
        <MenuButton variant="onDark" />
        {hasPanel ? (
          <View style={styles.fill}>
            {!isShort && <Detail>{teamName}</Detail>}
            <Text variant="heading" role="heading" color={colors.onDark} numberOfLines={1}>
              {name}
            </Text>
          </View>
        ) : (
          <View style={styles.fill}>
            <Row wrap spread gap={spacing.xs}>
              <Status status={status} />
              <View style={styles.slimBadge}>{badge}</View>
            </Row>
            <Row gap={spacing.sm}>
              <Detail role="heading" style={styles.name}>
                {name}
              </Detail>
              {status !== 'not_started' && <Detail style={styles.when}>{when}</Detail>}
            </Row>
          </View>
        )}
        {hasPanel && badge}
      </Row>
      {hasPanel ? (
        <View style={styles.panel}>
          <Row wrap spread gap={spacing.xs} style={styles.strip}>
            <Status status={status} />
            <Text color={colors.onDarkDetail}>{when}</Text>
          </Row>
          {figures}
        </View>
      ) : (
        figures
      )}
      {Boolean(note) && (
        <Text variant="detail" color={colors.onDarkDetail} centered>
          {note}
        </Text>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.sm, padding: spacing.md, marginVertical: -spacing.sm },
  roomy: { gap: spacing.md, padding: spacing.lg },
  fill: { flex: 1 },
  shrinks: { flexShrink: 1 },
  // Its target reaches over the line beneath, which so has the whole width for the name and the time.
  slimBadge: { marginVertical: -spacing.md, zIndex: 1 },
  name: { flexShrink: 1, fontWeight: '700' },
  when: { flexShrink: 0, maxWidth: '75%' },
  dot: { width: 10, height: 10, borderRadius: radii.round },
  panel: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.shade,
    borderRadius: radii.control,
  },
  strip: { paddingHorizontal: spacing.lg },
});

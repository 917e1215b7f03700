import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { formatDate } from '../../words/format';
import { STATUS_TONES, STATUS_WORDS } from '../../words/punches';
import { Avatar, Hero, MenuButton, Pill, Row, Text, useRoom } from '../ui';

/** `times` says when the shift began or ended. `badge` goes in the top corner. */
export default function HomeHero({ teamName, name, today, status, times, badge }) {
  // On a short screen the greeting would push the main button out of view.
  const isRoomy = !useRoom().isShort;
  return (
    <Hero style={!isRoomy && styles.compact}>
      <Row spread gap={spacing.sm}>
        <MenuButton variant="onDark" />
        {isRoomy ? (
          <Pill onDark icon="business" text={teamName} style={styles.team} />
        ) : (
          <Text
            variant="strong"
            role="heading"
            color={colors.onDark}
            numberOfLines={1}
            style={styles.fill}
          >
            {name}
          </Text>
        )}
        {badge}
      </Row>
      {isRoomy && (
        <Row>
          <Avatar name={name} size={sizes.target} />
          <View style={styles.fill}>
            <Text variant="detail" color={colors.onDarkDetail}>
              {formatDate(today, 'dddd, MMMM D')}
            </Text>
            <Text variant="title" role="heading" color={colors.onDark} numberOfLines={1}>
              {name}
            </Text>
          </View>
        </Row>
      )}
      <Row wrap gap={spacing.sm} style={styles.strip}>
        <View style={[styles.dot, { backgroundColor: tones[STATUS_TONES[status]].bright }]} />
        <View role="status" aria-live="polite" style={styles.status}>
          <Text variant="heading" color={colors.onDark}>
            {STATUS_WORDS[status]}
          </Text>
        </View>
        {Boolean(times) && <Text color={colors.onDarkDetail}>{times}</Text>}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.sm, padding: spacing.md },
  team: { flexShrink: 1, alignSelf: 'center' },
  fill: { flex: 1 },
  strip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.shade,
    borderRadius: radii.control,
  },
  dot: { width: 10, height: 10, borderRadius: radii.round },
  status: { flexGrow: 1 },
});

import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { formatDate } from '../../words/format';
import { Avatar, Hero, MenuButton, Pill, Row, Text, useRoom } from '../ui';

/** `badge` goes in the top corner, and `children` under the greeting. */
export default function HomeHero({ teamName, name, today, badge, children }) {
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
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.sm, padding: spacing.md },
  team: { flexShrink: 1, alignSelf: 'center' },
  fill: { flex: 1 },
});

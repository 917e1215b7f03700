import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import IconButton from './IconButton';
import MenuButton from './MenuButton';
import Row from './Row';
import { ScreenContext } from './ScreenContext';
import Text from './Text';

export default function ScreenHeader({ title, eyebrow, actions }) {
  const navigation = useNavigation();
  const screen = useContext(ScreenContext);
  return (
    <Row style={styles.header}>
      {screen.isTab ? (
        <MenuButton />
      ) : (
        <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
      )}
      <View style={styles.words}>
        <Text variant="label" color={colors.primary} numberOfLines={1}>
          {eyebrow ?? screen.teamName}
        </Text>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title ?? screen.title}
        </Text>
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  words: { flex: 1, gap: 2 },
});

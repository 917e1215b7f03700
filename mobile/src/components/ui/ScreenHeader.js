import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import IconButton from './IconButton';
import MenuButton from './MenuButton';
import Row from './Row';
import { ScreenContext } from './ScreenContext';
import Text from './Text';
import { useRoom } from './useRoom';

export default function ScreenHeader({ title, eyebrow, actions }) {
  const navigation = useNavigation();
  const screen = useContext(ScreenContext);
  const { gutter } = useRoom();
  return (
    <Row style={[styles.header, { paddingHorizontal: gutter }]}>
      {screen.isTab ? (
        <MenuButton />
      ) : (
        <IconButton icon="arrow-back" label={t`Back`} onPress={navigation.goBack} />
      )}
      <View style={styles.words}>
        <Text variant="label" color={colors.primary} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {eyebrow ?? screen.teamName}
        </Text>
        <Text variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title ?? screen.title}
        </Text>
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  words: { flex: 1, gap: 2 },
});

import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import Button from './Button';
import Card from './Card';
import Text from './Text';

/** Shown through `confirm`. With `cancelTitle: null` it only tells. */
export default function Dialog({
  title,
  text,
  confirmTitle,
  cancelTitle = t`Cancel`,
  danger,
  answer,
}) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      answer(false);
      return true;
    });
    return () => listener.remove();
  }, [answer]);

  return (
    <ScrollView
      style={styles.scrim}
      contentContainerStyle={[
        styles.centre,
        { paddingTop: top + spacing.sm, paddingBottom: bottom + spacing.sm },
      ]}
    >
      <Card role="alertdialog" aria-modal aria-label={title} title={title} style={styles.dialog}>
        {Boolean(text) && <Text color={colors.detail}>{text}</Text>}
        <View style={styles.buttons}>
          <Button
            title={confirmTitle}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          {cancelTitle && (
            <Button title={cancelTitle} variant="secondary" onPress={() => answer(false)} />
          )}
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 400 },
  buttons: { gap: spacing.sm },
});

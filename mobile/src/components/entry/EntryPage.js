import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, gradients, radii, shadows, spacing } from '../../constants/theme';
import { Icon, Text, useRoom } from '../ui/basics';

const LOGO_SIZE = 68;

/** The page of the screens that come before a team. */
export default function EntryPage({ icon, title, detail, onFocus, children }) {
  const { isShort, gutter } = useRoom();
  return (
    <LinearGradient colors={gradients.entry} style={styles.fill}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill} onFocus={onFocus}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { padding: gutter }]}
          >
            <View style={styles.brand}>
              {!isShort && (
                <View style={styles.logo}>
                  <Icon name={icon} size={36} />
                </View>
              )}
              <Text variant="title" role="heading" color={colors.onDark} centered>
                {title}
              </Text>
              <Text color={colors.onDarkDetail} centered style={styles.detail}>
                {detail}
              </Text>
            </View>
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  detail: { alignSelf: 'stretch' },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.round,
    ...shadows.raised,
  },
});

import { t } from '@lingui/core/macro';
import { createContext, useEffect, useId, useState, useSyncExternalStore } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useWarningOnExit } from '../../platform/useWarningOnExit';
import { confirmDiscard, isUnderSheet, readFeedback, watchFeedback } from './feedback';
import FeedbackLayer from './FeedbackLayer';
import Heading from './Heading';
import IconButton from './IconButton';
import Row from './Row';
import { SteadyList } from './Steady';
import { useCloseOnLeaving } from './useCloseOnLeaving';

const RISE = { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' };

/**
 * Gives `holdStill(isHeld)`, which stops the sheet's body from scrolling while something in it is
 * dragged. iOS's scroll view yields only to a responder above it, never to one inside.
 */
export const SheetHoldContext = createContext(() => {});

/**
 * A bottom sheet, open for as long as it is mounted. The body is `children`, which scroll, or a
 * virtualised `list` (FlatList's props). `header` stays above the body and `footer` below it, as a
 * row. `tall` keeps its height while a search shortens the list; `dirty` asks before closing.
 * To open a sheet over another, render it among the first one's children: iOS shows no siblings.
 */
export default function Sheet({
  title,
  detail,
  icon,
  header,
  list,
  footer,
  tall,
  dirty,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const id = useId();
  const isCovered = useSyncExternalStore(watchFeedback, () => isUnderSheet(id));
  const [isHeld, holdStill] = useState(false);
  const [drop] = useState(() => new Animated.Value(spacing.xxl));
  useEffect(() => {
    const rise = Animated.timing(drop, RISE);
    rise.start();
    return () => rise.stop();
  }, [drop]);

  async function close() {
    const { question } = readFeedback();
    if (question) question.answer(false);
    else if (!dirty || (await confirmDiscard())) onClose();
  }

  useCloseOnLeaving(!isCovered && close);
  useWarningOnExit(dirty);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={close}
    >
      <FeedbackLayer id={id} onClose={close}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={close}
            style={[!tall && styles.fill, { minHeight: insets.top + sizes.target }]}
          />
          <Animated.View
            style={[
              styles.sheet,
              tall && styles.fill,
              { paddingBottom: insets.bottom, transform: [{ translateY: drop }] },
            ]}
          >
            <View style={styles.top}>
              <Heading
                title={title}
                detail={detail}
                icon={icon}
                trailing={<IconButton icon="close" label={t`Close`} onPress={close} />}
              />
              {header}
            </View>
            {list ? (
              <>
                <SteadyList
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.body, styles.list]}
                  {...list}
                />
                {children}
              </>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
                scrollEnabled={!isHeld}
              >
                <SheetHoldContext value={holdStill}>{children}</SheetHoldContext>
              </ScrollView>
            )}
            {footer && <Row style={styles.footer}>{footer}</Row>}
          </Animated.View>
        </KeyboardAvoidingView>
      </FeedbackLayer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  top: { gap: spacing.md, padding: spacing.page, paddingBottom: spacing.md },
  body: { gap: spacing.lg, padding: spacing.page, paddingTop: spacing.xs },
  list: { gap: spacing.sm },
  footer: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

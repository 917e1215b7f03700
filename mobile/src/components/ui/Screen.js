import { useContext, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../constants/theme';
import { explainFailure } from '../../platform/failures';
import { toast } from './feedback';
import Row from './Row';
import { ScreenContext } from './ScreenContext';
import ScreenHeader from './ScreenHeader';
import { SteadyList } from './Steady';
import { useRoom } from './useRoom';

/**
 * The page of every signed-in screen. Its title comes from the navigation table unless given, and
 * `bare` leaves the header out. The body scrolls; it is `children` spaced as cards, a virtualised
 * `list` (see ListScreen), or with `scroll={false}` a plain box that fills the page.
 * `actions` sit in the header, `floating` over the bottom corner and `footer` under the body, with
 * a `notice` above it that so stays in view however long the body is. `pinned` stays in view too, with
 * no footer. `maxWidth` lets a body grow wider than a column of cards.
 */
export default function Screen({
  title,
  eyebrow,
  actions,
  bare,
  scroll = true,
  list,
  floating,
  footer,
  notice,
  pinned,
  maxWidth = sizes.content,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { isTab } = useContext(ScreenContext);
  const { gutter } = useRoom();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } catch (error) {
      toast(explainFailure(error), 'red');
    }
    setRefreshing(false);
  }

  const scrolling = {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />,
    contentContainerStyle: [
      styles.content,
      { padding: gutter, maxWidth },
      list && styles.list,
      floating && styles.underFloating,
    ],
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[!bare && styles.white, { height: insets.top }]} />
      {!bare && <ScreenHeader title={title} eyebrow={eyebrow} actions={actions} />}
      <View style={[styles.body, pinned && styles.overPinned]}>
        {list && <SteadyList {...scrolling} {...list} />}
        {scroll && !list ? <ScrollView {...scrolling}>{children}</ScrollView> : children}
        {floating && <View style={styles.floating}>{floating}</View>}
      </View>
      {pinned}
      {footer && (
        <View style={styles.footer}>
          <View style={[styles.inFooter, { paddingHorizontal: gutter, maxWidth }]}>
            {notice}
            <Row>{footer}</Row>
          </View>
        </View>
      )}
      {!isTab && <View style={[footer && styles.white, { height: insets.bottom }]} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  white: { backgroundColor: colors.card },
  body: { flex: 1 },
  // Enough to reach the menu, however much is pinned.
  overPinned: { minHeight: sizes.target + spacing.xl },
  content: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xxl + spacing.sm,
  },
  list: { gap: spacing.md },
  underFloating: { paddingBottom: sizes.largeTarget + spacing.xxl + spacing.sm },
  floating: { position: 'absolute', right: spacing.page, bottom: spacing.xl },
  inFooter: { width: '100%', alignSelf: 'center', gap: spacing.md },
  footer: {
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

import { useEffect, useEffectEvent, useLayoutEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import Dialog from './Dialog';
import { addLayer, expireToast, isUnderSheet, readFeedback, watchFeedback } from './feedback';
import Toast from './Toast';

/**
 * Draws `confirm` and `toast` over its children. The app has one and so has each sheet, because
 * nothing outside a Modal can cover it, and iOS cannot show two sibling Modals.
 */
export default function FeedbackLayer({ id = 'app', onClose, children }) {
  const feedback = useSyncExternalStore(watchFeedback, readFeedback);
  const isTop = feedback.layers.at(-1) === id;
  const question = isTop ? feedback.question : null;
  const toast = isTop ? feedback.toast : null;
  const isCovered = question !== null || isUnderSheet(id);

  const close = useEffectEvent(() => onClose());
  useLayoutEffect(() => addLayer(id, () => close()), [id]);
  useEffect(() => (toast ? expireToast() : undefined), [toast]);

  return (
    <View style={styles.fill}>
      <View style={styles.fill} collapsable={false} aria-hidden={isCovered} inert={isCovered}>
        {children}
      </View>
      {question && <Dialog {...question} />}
      {toast && <Toast {...toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

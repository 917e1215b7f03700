import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmptyState from './EmptyState';
import { reloadAction } from './reloadAction';

const PATIENCE_MS = 10_000;

/** Shows `children` during a wait that has no end of its own, as for code or storage, and then a way out. */
export default function Starting({ children }) {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) return children;
  return (
    <View style={styles.page}>
      <EmptyState
        icon="hourglass-outline"
        title={t`Still loading`}
        text={t`You can wait, or reload. No punch is lost either way.`}
        action={reloadAction()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
});

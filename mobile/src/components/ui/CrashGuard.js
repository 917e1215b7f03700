import { t } from '@lingui/core/macro';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { reportError } from '../../platform/crashReports';
import Button from './Button';
import EmptyState from './EmptyState';
import { reloadAction } from './reloadAction';

// React remembers a failed import, so only a reload can fetch the screen again.
const isUnfetched = (error) => error?.name === 'AsyncRequireError';

/** Keeps a crash from blanking the app. `onLeave` offers a way out of a screen that keeps failing. */
export default function CrashGuard({ onLeave, children }) {
  const renderFallback = ({ error, resetErrorBoundary }) => (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon="construct-outline"
        title={t`Something went wrong`}
        text={t`Your punches are safe on this device.`}
        action={
          isUnfetched(error) ? reloadAction() : { title: t`Try again`, onPress: resetErrorBoundary }
        }
      />
      {!isUnfetched(error) && <Button variant="quiet" {...reloadAction()} />}
      {onLeave && <Button variant="quiet" title={t`Back`} onPress={onLeave} />}
    </View>
  );
  return (
    <ErrorBoundary
      fallbackRender={renderFallback}
      onError={(error) => reportError(error, 'screen')}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});

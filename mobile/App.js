import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard, FeedbackLayer } from './src/components/ui/basics';
import Root from './src/navigation/Root';
import { loadLanguage, useLanguage } from './src/platform/language';
import { SessionProvider } from './src/store/session/SessionContext';

export default function App() {
  const { wording } = useLanguage();
  // The phone's language and clock can change while the app is away.
  useEffect(() => {
    loadLanguage();
    const listener = AppState.addEventListener('change', loadLanguage);
    return () => listener.remove();
  }, []);
  if (!wording) return null;

  return (
    <CrashGuard>
      <SessionProvider>
        <SafeAreaProvider>
          <FeedbackLayer>
            <Root />
          </FeedbackLayer>
        </SafeAreaProvider>
      </SessionProvider>
    </CrashGuard>
  );
}

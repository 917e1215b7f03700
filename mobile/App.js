import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard, FeedbackLayer } from './src/components/ui/basics';
import Root from './src/navigation/Root';
import { SessionProvider } from './src/store/session/SessionContext';

export default function App() {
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

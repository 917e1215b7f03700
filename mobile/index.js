// It installs the loader that fetches a language's catalog.
import 'expo';

import App from './App';
import { runInBackground } from './src/platform/background';
import { reportError } from './src/platform/crashReports';
// These two run now. A browser makes its offer to install only once, and the navigator rewrites a
// tapped notification's address.
import './src/platform/homeScreen';
import './src/platform/notifications';
import { showApp } from './src/platform/showApp';
import { startReminders } from './src/store/offline/startReminders';
import { device, syncDevice } from './src/store/session/device';
import { startWidget } from './src/widget/startWidget';

// Storage is read while React starts. If that fails, the session tries again and shows why.
device.openEngine().catch(() => {});
startWidget(device);
startReminders(device);
runInBackground(syncDevice).catch((error) => reportError(error, 'background'));
showApp(App);

import { registerRootComponent } from 'expo';

import App from './App';
import { runInBackground } from './src/platform/background';
import { syncDevice } from './src/store/device';

runInBackground(syncDevice);
registerRootComponent(App);

import vm from 'node:vm';

import config from '../../../mobile/app.config.js';
import { exportApp } from '../project.js';

// As a store's build with Firebase, and with no server of its own.
const manifest = JSON.stringify({ ...config, extra: { firebase: { android: true, ios: true } } });

export const exportRelease = (platform) => exportApp(platform, '--no-bytecode');

/** What `createPhone` installs. */
export const buildOf = (platform, bundle) => ({
  platform,
  manifest,
  script: new vm.Script(bundle, { filename: `${platform}.bundle` }),
});

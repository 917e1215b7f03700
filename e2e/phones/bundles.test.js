import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportApp } from './project.js';

const ANDROID_WIDGET = 'RNWidgetBackgroundTask';
const IOS_WIDGET = 'ExpoWidgets';
const CRASHLYTICS = 'NativeRNFBTurboCrashlytics';

const partsOf = (bundle) =>
  [ANDROID_WIDGET, IOS_WIDGET, CRASHLYTICS].filter((part) => bundle.includes(part));

test('the Android bundle compiles for Hermes, with its own widget only', async () => {
  // Linux has Hermes' compiler for x64 only.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const bundle = await exportApp('android', ...(hasCompiler ? [] : ['--no-bytecode']));
  assert.deepEqual(partsOf(bundle), [ANDROID_WIDGET, CRASHLYTICS]);
});

test('the iOS bundle has its own widget only', async () => {
  assert.deepEqual(partsOf(await exportApp('ios', '--no-bytecode')), [IOS_WIDGET, CRASHLYTICS]);
});

test('the web bundle has neither widget nor Crashlytics', async () => {
  const bundle = await exportApp('web');
  assert.deepEqual(partsOf(bundle), []);
  assert.ok(!bundle.includes('PunchWidget'));
});

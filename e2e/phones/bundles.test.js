import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import vm from 'node:vm';

import { buildIosRuntime, runIosWidget } from '../../mobile/test/widget/iosRuntime.js';
import { MOBILE, newFolder, runExpo } from './project.js';

/** Resolves with the text of all the platform's scripts. */
async function exportApp(platform, ...options) {
  const folder = newFolder();
  await runExpo('cli', ['export', '--platform', platform, '--output-dir', folder, ...options], {
    cwd: MOBILE,
  });
  const scripts = path.join(folder, '_expo/static/js', platform);
  return fs
    .readdirSync(scripts)
    .map((name) => fs.readFileSync(path.join(scripts, name), 'utf8'))
    .join('\n');
}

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

test('the iOS bundle has its own widget only, which runs alone as exported', async () => {
  const bundle = await exportApp('ios', '--no-bytecode');
  assert.deepEqual(partsOf(bundle), [IOS_WIDGET, CRASHLYTICS]);

  const [literal] = /(["'`])function\(props\)\{if\(!props\.board\)(\\.|(?!\1)[^\\])*\1/.exec(
    bundle,
  );
  const widget = runIosWidget(buildIosRuntime(MOBILE), vm.runInNewContext(literal));
  const button = { action: 'clock_in', label: 'Clock in', opens: true, next: 'working' };
  const faces = {
    not_started: { title: 'Not started', buttons: [button] },
    working: { title: 'Working', buttons: [] },
  };
  const own = { memberId: 'mia', standing: null, offsets: [{ from: 0, aheadMs: 0 }], faces };
  const props = { board: JSON.stringify({ look: {}, words: {}, limits: {}, own }), taps: '[]' };
  const changes = widget.press(props, widget.draw(props).targets['Clock in']);
  assert.equal(widget.draw({ ...props, ...changes }).texts[0], 'Working');
});

test('the web bundle has neither widget nor Crashlytics', async () => {
  const bundle = await exportApp('web');
  assert.deepEqual(partsOf(bundle), []);
  assert.ok(!bundle.includes('PunchWidget'));
});

import { setImmediate as nextTurn } from 'node:timers/promises';

import { createSharedDefaults } from '../../../mobile/test/widget/iosRuntime.js';
import { installExpoModules } from './expoModules.js';
import { createFabric } from './fabric.js';
import { createRuntime } from './runtime.js';
import { createScreen } from './screen.js';
import { installTurboModules } from './turboModules.js';

/** All that outlasts the app's process. Tests read it and change it. */
const newHardware = () => ({
  locale: 'en-US',
  uses24HourClock: true,
  hasSignal: true,
  /** A promise that every request waits for. */
  slowLine: null,
  position: null,
  /** `{coords, timestamp}` of the last fix that any app took. */
  cachedFix: null,
  fixesGiven: 0,
  cameraSees: null,
  /** Runs while the camera is open. */
  behindCamera: () => {},
  /** The camera's result, until an app has taken it. */
  pendingPhoto: null,
  gallery: [],
  rows: new Map(),
  secrets: new Map(),
  files: new Map(),
  scheduled: new Map(),
  /** The notifications on show, by identifier. */
  shown: new Map(),
  printed: [],
  shared: [],
  widget: null,
  sharedDefaults: createSharedDefaults(),
  backgroundTask: null,
});

// Enough for the app to answer an event, and for no call to the server.
const TURNS_BEFORE_SUSPENSION = 3;

/** A phone with a `build` (`{platform, script, manifest}`) installed, and not yet launched. */
export function createPhone({ platform, script, manifest }, server) {
  const hardware = newHardware();
  const complaints = [];
  const complain = (text) => void complaints.push(text);
  const screen = createScreen(() => app.fabric, complaints);
  let app;

  function start(appState, link) {
    app?.runtime.kill();
    const runtime = createRuntime({ now: server.now, complain });
    const started = { runtime, fabric: createFabric(runtime, complain), isTaskDone: false };
    const endTask = () => (started.isTaskDone = true);
    const parts = {
      runtime,
      platform,
      hardware,
      manifest,
      appState,
      link,
      complain,
      endTask,
      now: server.now,
    };
    installTurboModules({ ...parts, serverUrl: server.url });
    app = Object.assign(started, { expo: installExpoModules(parts) });
    runtime.load(script);
  }

  /** Starts a process with no screen for one task, and kills it the moment that the task ends. */
  async function runClosed(begin) {
    start('background');
    app.runtime.soon(begin);
    await screen.waitFor('the end of the task', () => app.isTaskDone);
    app.runtime.kill();
  }

  const registry = () => app.runtime.context.RN$AppRegistry;
  const enter = (state) => app.runtime.emit('appStateDidChange', { app_state: state });

  return {
    ...screen,
    platform,
    hardware,
    complaints,
    launch(link) {
      start('active', link);
      app.runtime.run(() => registry().runApplication('main', { rootTag: 1, fabric: true }));
    },
    kill: () => app.runtime.kill(),
    /** Leaves the app. Its timers stand still, and iOS suspends it unless it has asked for time. */
    async pocket() {
      app.runtime.pauseTimers();
      enter('background');
      for (let turn = 0; turn < TURNS_BEFORE_SUSPENSION; turn++) await nextTurn();
      app.expo.BackgroundTime?.suspendWhenIdle();
    },
    isSuspended: () => app.runtime.isSuspended(),
    /** Opens a link in the app that is running. */
    openLink: (url) => app.runtime.emit('url', { url }),
    /** Shows the notifications whose time has come. */
    ring() {
      for (const [id, request] of hardware.scheduled) {
        if (request.trigger.timestamp > server.now()) continue;
        hardware.scheduled.delete(id);
        hardware.shown.set(id, request.content);
      }
    },
    takeOut() {
      app.runtime.resume();
      enter('active');
    },
    setSignal(hasSignal) {
      hardware.hasSignal = hasSignal;
      const state = { isConnected: hasSignal, isInternetReachable: hasSignal };
      app.runtime.soon(() => app.expo.ExpoNetwork.emit('onNetworkStateChanged', state));
    },
    runHeadlessTask: (name, data) => runClosed(() => registry().startHeadlessTask(1, name, data)),
    takeBackgroundTurn: () =>
      runClosed(() => {
        const tasks = app.expo.ExpoTaskManager;
        const executionInfo = { eventId: 'turn', taskName: hardware.backgroundTask };
        tasks.emit(tasks.EVENT_NAME, { executionInfo });
      }),
  };
}

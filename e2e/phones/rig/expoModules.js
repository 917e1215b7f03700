import { randomFillSync, randomUUID } from 'node:crypto';

import { EventEmitter, fileClasses, SharedObject } from './expoClasses.js';
import { inert, inertEach } from './inert.js';

const ALLOWED = { granted: true, status: 'granted' };
const BACKGROUND_WORK_AVAILABLE = 2;

function expoModule(members) {
  const events = new EventEmitter();
  const [addListener, emit] = [events.addListener.bind(events), events.emit.bind(events)];
  return inert({ addListener, emit, ...members });
}

function fileModules({ runtime, hardware }) {
  const { files } = hardware;

  function saveInCache(bytes) {
    const uri = `file:///cache/${randomUUID()}`;
    files.set(uri, bytes);
    return runtime.answer({ uri });
  }

  async function picked(pictures) {
    const assets = await Promise.all(pictures.map(saveInCache));
    if (assets.length === 0) return { canceled: true, assets: null };
    return { canceled: false, assets: assets.map(({ uri }) => ({ uri, mimeType: 'image/jpeg' })) };
  }

  function takePendingPhoto() {
    const result = hardware.pendingPhoto;
    hardware.pendingPhoto = null;
    return result;
  }

  const imageOf = (uri) =>
    inert({ width: 800, height: 600, saveAsync: () => saveInCache(files.get(uri)) });

  return {
    FileSystem: expoModule({
      ...fileClasses(files, runtime),
      cacheDirectory: 'file:///cache/',
      documentDirectory: 'file:///documents/',
    }),
    ExponentImagePicker: expoModule({
      requestCameraPermissionsAsync: () => runtime.answer(ALLOWED),
      async launchCameraAsync() {
        hardware.pendingPhoto = await picked([hardware.cameraSees]);
        hardware.behindCamera();
        await runtime.answer();
        return takePendingPhoto();
      },
      getPendingResultAsync: () => runtime.answer(takePendingPhoto()),
      launchImageLibraryAsync: ({ selectionLimit }) =>
        picked(hardware.gallery.slice(0, selectionLimit)),
    }),
    ExpoImageManipulator: expoModule({
      manipulate: (uri) => inert({ renderAsync: () => runtime.answer(imageOf(uri)) }),
    }),
    ExpoPrint: expoModule({
      printToFileAsync(page) {
        hardware.printed.push(page);
        return saveInCache(Buffer.from('%PDF'));
      },
    }),
    ExpoSharing: expoModule({
      // The app that it is shared with gets an address, and reads the file later.
      shareAsync: async (uri, { mimeType }) => hardware.shared.push({ uri, mimeType }),
    }),
  };
}

function locationModule({ runtime, platform, hardware, now }) {
  const location = expoModule({
    getForegroundPermissionsAsync: () => runtime.answer(ALLOWED),
    hasServicesEnabledAsync: () => runtime.answer(true),
    async watchPositionImplAsync(watchId) {
      await runtime.answer();
      const cached = platform === 'ios' && hardware.cachedFix;
      hardware.cachedFix = { coords: hardware.position, timestamp: now() };
      for (const fix of [cached, hardware.cachedFix].filter(Boolean)) {
        location.emit('Expo.locationChanged', { watchId, location: fix });
        await runtime.answer();
      }
      hardware.fixesGiven += 1;
    },
  });
  return location;
}

const notificationModules = ({ runtime, hardware: { scheduled, shown } }) => ({
  ExpoNotificationPermissionsModule: expoModule({
    getPermissionsAsync: () => runtime.answer(ALLOWED),
    requestPermissionsAsync: () => runtime.answer(ALLOWED),
  }),
  ExpoNotificationScheduler: expoModule({
    scheduleNotificationAsync: async (id, content, trigger) =>
      scheduled.set(id, { content, trigger }),
    cancelScheduledNotificationAsync: async (id) => scheduled.delete(id),
  }),
  ExpoNotificationPresenter: expoModule({
    dismissNotificationAsync: async (id) => shown.delete(id),
  }),
});

/** Our own module, with the system's side of it: a left app is suspended once it has no task. */
function backgroundTimeModule({ runtime }) {
  const tasks = new Set();
  let [lastId, isLeft] = [0, false];

  function suspendIfIdle() {
    if (!isLeft || tasks.size > 0) return;
    isLeft = false;
    runtime.suspend();
  }

  return expoModule({
    beginAsync() {
      tasks.add(++lastId);
      return runtime.answer(lastId);
    },
    async endAsync(id) {
      tasks.delete(id);
      suspendIfIdle();
    },
    suspendWhenIdle() {
      isLeft = true;
      suspendIfIdle();
    },
  });
}

const SILENT = [
  'ExpoApplication',
  'ExpoAsset',
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoClipboard',
  'ExpoLinearGradient',
  'ExpoNetwork',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationChannelManager',
  'ExpoNotificationsEmitter',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
  'ExpoTopicSubscriptionModule',
  'NotificationsServerRegistrationModule',
];

/** The native halves of Expo's packages. One that is not here is not linked. */
export function installExpoModules(parts) {
  const { runtime, platform, hardware, manifest, link, endTask } = parts;
  const modules = {
    ...inertEach(SILENT, expoModule),
    ExponentConstants: { manifest, executionEnvironment: 'bare' },
    ExpoCrypto: { getRandomValues: randomFillSync },
    ExpoCryptoAES: { EncryptionKey: SharedObject, SealedData: SharedObject },
    ExpoFetchModule: expoModule({ NativeRequest: SharedObject, NativeResponse: SharedObject }),
    ExpoFontLoader: expoModule({ getLoadedFonts: () => ['ionicons'] }),
    ExpoLinking: expoModule({ getLinkingURL: () => link ?? null }),
    ExpoLocalization: expoModule({
      getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: hardware.uses24HourClock }],
      getLocales: () => [{ languageTag: hardware.locale }],
    }),
    ExpoLocation: locationModule(parts),
    ExpoSecureStore: {
      getValueWithKeyAsync: (key) => runtime.answer(hardware.secrets.get(key) ?? null),
      setValueWithKeyAsync: (text, key) => runtime.answer(hardware.secrets.set(key, text)),
    },
    ExpoBackgroundTask: expoModule({
      getStatusAsync: () => runtime.answer(BACKGROUND_WORK_AVAILABLE),
      registerTaskAsync: async (name) => (hardware.backgroundTask = name),
    }),
    ExpoTaskManager: expoModule({
      EVENT_NAME: 'TaskManager.executeTask',
      notifyTaskFinishedAsync: endTask,
    }),
    ...fileModules(parts),
    ...notificationModules(parts),
    ...(platform === 'ios' && {
      ExpoUI: expoModule(),
      ExpoWidgets: expoModule({ Widget: hardware.sharedDefaults.Widget }),
      BackgroundTime: backgroundTimeModule(parts),
    }),
  };
  runtime.context.expo = {
    modules,
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject,
    SharedRef: SharedObject,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
  return modules;
}

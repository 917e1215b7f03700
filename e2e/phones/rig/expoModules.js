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
      launchCameraAsync: async () => ({
        assets: [{ ...(await saveInCache(hardware.cameraSees)), mimeType: 'image/jpeg' }],
      }),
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
      shareAsync: async (uri) => hardware.shared.push({ uri, bytes: files.get(uri) }),
    }),
  };
}

function locationModule({ runtime, hardware }) {
  const location = expoModule({
    getForegroundPermissionsAsync: () => runtime.answer(ALLOWED),
    hasServicesEnabledAsync: () => runtime.answer(true),
    async watchPositionImplAsync(watchId) {
      await runtime.answer();
      location.emit('Expo.locationChanged', { watchId, location: { coords: hardware.position } });
      hardware.fixesGiven += 1;
    },
  });
  return location;
}

const notificationModules = ({ runtime, hardware: { scheduled } }) => ({
  ExpoNotificationPermissionsModule: expoModule({
    getPermissionsAsync: () => runtime.answer(ALLOWED),
    requestPermissionsAsync: () => runtime.answer(ALLOWED),
  }),
  ExpoNotificationScheduler: expoModule({
    scheduleNotificationAsync: async (id, content, trigger) => scheduled.set(id, trigger),
    cancelScheduledNotificationAsync: async (id) => scheduled.delete(id),
  }),
});

function widgetModule({ runtime, hardware }) {
  class Widget extends SharedObject {
    constructor(name, layout) {
      super();
      hardware.widget = { timeline: [], ...hardware.widget, layout };
    }

    getTimeline = () => runtime.answer(structuredClone(hardware.widget.timeline));
    updateTimeline = (entries) => (hardware.widget.timeline = structuredClone(entries));
  }
  return expoModule({ Widget });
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
  'ExpoNotificationPresenter',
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
    ExpoLocalization: expoModule({ getCalendars: () => [{ timeZone: 'UTC' }] }),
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
    ...(platform === 'ios' && { ExpoUI: expoModule(), ExpoWidgets: widgetModule(parts) }),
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

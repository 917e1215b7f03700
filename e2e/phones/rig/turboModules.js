import { WINDOW } from './fabric.js';
import { asHostObject, inert, inertEach } from './inert.js';
import { networkModules } from './network.js';

const withConstants = (constants, members) =>
  inert({ getConstants: () => asHostObject(constants), ...members });

const WIDGET_INFO = { widgetName: 'PunchWidget', widgetId: 1, width: 320, height: 150 };

const SILENT = [
  'ImageLoader',
  'NativeReactNativeFeatureFlagsCxx',
  'RNSModule',
  'RNSVGRenderableModule',
  'RNSVGSvgViewModule',
];

function storageModule({ runtime, hardware: { rows } }) {
  const later = (done, work) => runtime.soon(() => done(null, work()));
  return {
    getAllKeys: (done) => later(done, () => [...rows.keys()]),
    multiGet: (keys, done) => later(done, () => keys.map((key) => [key, rows.get(key) ?? null])),
    multiSet: (pairs, done) => later(done, () => pairs.forEach((pair) => rows.set(...pair))),
    multiRemove: (keys, done) => later(done, () => keys.forEach((key) => rows.delete(key))),
  };
}

/** Installs what its library's C++ would, under `globalName`. */
const installing = ({ context }, globalName, proxy) =>
  inert({ installTurboModule: () => Boolean((context[globalName] = proxy)) });

function animationModules(runtime) {
  const animated = inert({
    startAnimatingNode: (id, node, config, done) => runtime.soon(() => done({ finished: true })),
  });
  const worklets = new Proxy({}, { get: () => () => asHostObject({}) });
  return {
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    WorkletsModule: installing(runtime, '__workletsModuleProxy', worklets),
    ReanimatedModule: installing(runtime, '__reanimatedModuleProxy', inert()),
    RNGestureHandlerModule: inert({ install: () => true }),
  };
}

// The app catches most of its errors and reports them here. Having no signal is no fault.
const firebaseModules = (complain) => ({
  NativeRNFBTurboApp: withConstants({
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
    FIREBASE_RAW_JSON: '{}',
  }),
  NativeRNFBTurboCrashlytics: {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    setUserId: async () => {},
    async recordErrorPromise({ message, frames }) {
      if (/ offline$/.test(message)) return;
      complain([`Reported: ${message}`, ...frames.map(({ src }) => src)].join('\n'));
    },
  },
});

const ONLY_ON = {
  android: ({ runtime, hardware, endTask }) => ({
    DeviceInfo: withConstants({
      Dimensions: { windowPhysicalPixels: { ...WINDOW, scale: 1 } },
    }),
    AndroidWidget: {
      getWidgetInfo: () => runtime.answer([WIDGET_INFO]),
      drawWidgetById: ({ light }) => (hardware.widget = { info: WIDGET_INFO, picture: light }),
    },
    HeadlessJsTaskSupport: { notifyTaskFinished: endTask },
    ...inertEach(['AccessibilityInfo', 'DeviceEventManager', 'IntentAndroid', 'SoundManager']),
  }),
  ios: () => ({
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ...inertEach(['AccessibilityManager', 'KeyboardObserver', 'LinkingManager']),
  }),
};

/** The native modules of React Native and of its libraries. One that is not here is not linked. */
export function installTurboModules(parts) {
  const { runtime, platform, appState, complain } = parts;
  const { context } = runtime;
  context.nativeModuleProxy = {
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 35,
      osVersion: '27.0',
    }),
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    AppState: withConstants({ initialAppState: appState }),
    I18nManager: withConstants({ isRTL: false }),
    StatusBarManager: withConstants({ HEIGHT: 24 }),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: null }),
    Appearance: inert({ getColorScheme: () => 'light' }),
    ExceptionsManager: inert({ reportException: ({ message }) => complain(`Logged: ${message}`) }),
    NativeMicrotasksCxx: { queueMicrotask: (work) => queueMicrotask(() => runtime.run(work)) },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (work) => context.setTimeout(work, 0, { timeRemaining: () => 50 }),
      cancelIdleCallback: context.clearTimeout,
    },
    NativeDOMCxx: inert({
      getBoundingClientRect: () => [0, 0, WINDOW.width, WINDOW.height],
      measure: (view, done) => done(0, 0, WINDOW.width, WINDOW.height, 0, 0),
    }),
    RNCAsyncStorage: storageModule(parts),
    ...inertEach(SILENT),
    ...animationModules(runtime),
    ...networkModules(parts),
    ...firebaseModules(complain),
    ...ONLY_ON[platform](parts),
  };
}

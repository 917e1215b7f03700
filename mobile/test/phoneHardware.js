import { Buffer } from 'node:buffer';

import { File } from 'expo-file-system';

// Stand-ins for the camera, location, notifications and maps, shaped after each library's
// source. Tests steer them through `phone`, which starts afresh for each test.
// Files are expo-file-system's own mock, in which a picture is the JSON of its `{width, height}`.

export const phone = {};

const fixAt = ({ ageMs = 0, ...coords }) => ({ coords, timestamp: Date.now() - ageMs });

export const resetPhone = () =>
  Object.assign(phone, {
    allowed: { camera: true, location: true, notifications: true },
    /** The addresses that the camera or the gallery gives next. None means backing out. */
    picked: [],
    isLocationOn: true,
    /** Gives the `coords` of a watch's first fix. Later ones come from `reportFix`. */
    fix: () => Promise.reject(new Error('Current location is unavailable')),
    /** The watches that are running, each `{options, onPosition}`. */
    watches: new Set(),
    reportFix: (coords) => phone.watches.forEach(({ onPosition }) => onPosition(fixAt(coords))),
    /** Runs while the system's question is on screen, which it is once. */
    duringLocationQuestion: async () => {},
    locationRequests: 0,
    notifications: [],
    /** Notifications that wait for their time, by identifier, each its content plus `at`. */
    scheduled: {},
    /** What the picker found for an app that Android had closed meanwhile. */
    pickedWhileClosed: [],
  });

const permission = (name) => async () => ({ granted: phone.allowed[name] });

function demand(name) {
  if (!phone.allowed[name]) throw new Error(`Missing ${name} permission`);
}

const assetOf = (uri) => {
  const mimeType = uri.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return { uri, mimeType, width: 0, height: 0 };
};

const resultOf = (uris) =>
  uris.length > 0
    ? { canceled: false, assets: uris.map(assetOf) }
    : { canceled: true, assets: null };

const pick = async () => resultOf(phone.picked);

export const imagePicker = {
  requestCameraPermissionsAsync: permission('camera'),
  launchCameraAsync: async () => demand('camera') ?? pick(),
  launchImageLibraryAsync: pick,
  getPendingResultAsync: async () =>
    phone.pickedWhileClosed.length > 0 ? resultOf(phone.pickedWhileClosed.splice(0)) : null,
};

function manipulate(source) {
  let size = JSON.parse(new File(source).textSync());
  const { pngBytes = 0 } = size ?? {};
  async function saveAsync({ format, base64 }) {
    const uri = `${source}.${format}`;
    new File(uri).write(JSON.stringify({ ...size, format }));
    return { uri, ...size, ...(base64 && { base64: Buffer.alloc(pngBytes).toString('base64') }) };
  }
  return {
    resize({ width, height }) {
      const ratio = size.width / size.height;
      size = { width: width ?? height * ratio, height: height ?? width / ratio };
      return this;
    },
    async renderAsync() {
      if (!size?.width) throw new Error('Could not load the image');
      return { ...size, saveAsync, release() {} };
    },
    release() {},
  };
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};

export const location = {
  Accuracy: { High: 4 },
  async getForegroundPermissionsAsync() {
    const isAnswered = phone.locationRequests > 0;
    return { granted: isAnswered && phone.allowed.location, canAskAgain: !isAnswered };
  },
  async requestForegroundPermissionsAsync() {
    phone.locationRequests += 1;
    await phone.duringLocationQuestion();
    return permission('location')();
  },
  hasServicesEnabledAsync: async () => phone.isLocationOn,
  async watchPositionAsync(options, onPosition, onFailure) {
    demand('location');
    const { watches } = phone;
    const watch = { options, onPosition };
    watches.add(watch);
    phone.fix().then((coords) => onPosition(fixAt(coords)), onFailure);
    return { remove: () => watches.delete(watch) };
  },
};

let handler;
let lastResponse = null;
const tapListeners = new Set();

/** Taps a notification that was shown. With no app listening, that launches it. */
export function tapNotification(content) {
  lastResponse = { notification: { request: { content } } };
  tapListeners.forEach((listener) => listener(lastResponse));
}

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (next) => (handler = next),
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: permission('notifications'),
  requestPermissionsAsync: permission('notifications'),
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (trigger?.date) return void (phone.scheduled[identifier] = { ...content, at: trigger.date });
    const isShown = (await handler?.handleNotification())?.shouldShowBanner;
    if (isShown && phone.allowed.notifications) phone.notifications.push(content);
    return undefined;
  },
  cancelScheduledNotificationAsync: async (identifier) => void delete phone.scheduled[identifier],
  dismissNotificationAsync: async () => {},
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

// Each is drawn as a plain element of that name, so that tests can read its props.
export const maps = {
  __esModule: true,
  default: 'MapView',
  Marker: 'MapMarker',
  Circle: 'MapCircle',
  PROVIDER_GOOGLE: 'google',
};

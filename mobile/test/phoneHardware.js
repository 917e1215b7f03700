// Stand-ins for the camera, files, location, notifications and maps, shaped after each library's
// source. Tests steer them through `phone`, which starts afresh for each test.

export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    allowed: { camera: true, location: true, notifications: true },
    /** By address: `{width, height}` for a picture, anything else for another kind of file. */
    files: new Map(),
    folders: new Set(),
    /** The addresses that the camera or the gallery gives next. None means backing out. */
    picked: [],
    fix: () => Promise.reject(new Error('Current location is unavailable')),
    locationRequests: 0,
    notifications: [],
  });

const permission = (name) => async () => ({ granted: phone.allowed[name] });

function demand(name) {
  if (!phone.allowed[name]) throw new Error(`Missing ${name} permission`);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

class Directory extends Entry {
  create({ idempotent } = {}) {
    if (phone.folders.has(this.uri) && !idempotent) throw new Error('It already exists');
    phone.folders.add(this.uri);
  }
}

class File extends Entry {
  get exists() {
    return phone.files.has(this.uri);
  }
  content() {
    if (!this.exists) throw new Error('No such file');
    return phone.files.get(this.uri);
  }
  async bytes() {
    return Uint8Array.from(JSON.stringify(this.content()), (letter) => letter.charCodeAt(0));
  }
  async base64() {
    return btoa(JSON.stringify(this.content()));
  }
  async move({ uri }) {
    if (!phone.folders.has(uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
    phone.files.set(uri, this.content());
    this.delete();
    this.uri = uri;
  }
  delete() {
    this.content();
    phone.files.delete(this.uri);
  }
}

export const fileSystem = {
  Directory,
  File,
  Paths: { document: new Directory('file:///documents'), cache: new Directory('file:///cache') },
};

const pick = async () =>
  phone.picked.length > 0
    ? { canceled: false, assets: phone.picked.map((uri) => ({ uri, width: 0, height: 0 })) }
    : { canceled: true, assets: null };

export const imagePicker = {
  requestCameraPermissionsAsync: permission('camera'),
  launchCameraAsync: async () => demand('camera') ?? pick(),
  launchImageLibraryAsync: pick,
};

function manipulate(source) {
  let size = phone.files.get(source);
  async function saveAsync({ format }) {
    const uri = `${source}.${format}`;
    phone.files.set(uri, { ...size, format });
    return { uri, ...size };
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

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

export const location = {
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync() {
    phone.locationRequests += 1;
    return permission('location')();
  },
  getCurrentPositionAsync: async () => demand('location') ?? { coords: await phone.fix() },
};

let handler;

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: (next) => (handler = next),
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: permission('notifications'),
  requestPermissionsAsync: permission('notifications'),
  async scheduleNotificationAsync({ content }) {
    const isShown = (await handler?.handleNotification())?.shouldShowBanner;
    if (isShown && phone.allowed.notifications) phone.notifications.push(content);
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

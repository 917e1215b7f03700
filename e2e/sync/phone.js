import { createClient } from '../../mobile/src/api/createClient.js';
import { createDeviceCalls } from '../../mobile/src/api/deviceCalls.js';
import { createDevice } from '../../mobile/src/account/createDevice.js';
import { ownLogOf } from '../../mobile/src/sync/ownLog.js';
import { createAdapter } from './network.js';

function createStorage({ phone, scheduler, isAlive }) {
  const { disk } = phone;
  // A call that was under way when the app was killed may or may not have reached the disk.
  const call =
    (isWrite, work) =>
    (...args) =>
      new Promise((resolve, reject) => {
        if (!isAlive()) return;
        phone.callsToDisk.push(() => {
          const failure = isWrite && phone.writeFails(args[0]);
          const result = (!failure || failure === 'lingers') && work(...args);
          if (!isAlive()) return;
          if (failure) reject(new Error('Disk full'));
          else resolve(result);
        });
        scheduler.park(() => phone.callsToDisk.shift()?.());
      });
  const keys = (prefix) => [...disk.keys()].filter((key) => key.startsWith(prefix));
  const set = call(true, (key, text) => void disk.set(key, text));
  return {
    get: call(false, (key) => disk.get(key) ?? null),
    keys: call(false, keys),
    list: call(false, (prefix) => keys(prefix).map((key) => [key, disk.get(key)])),
    set(key, text) {
      if (isAlive() && key.startsWith('outbox/')) phone.attempts.push(JSON.parse(text));
      return set(key, text);
    },
    remove: call(true, (doomed) => doomed.forEach((key) => disk.delete(key))),
    update: call(true, (key, change) => {
      const text = change(disk.get(key) ?? null);
      if (text !== null) disk.set(key, text);
      return text;
    }),
  };
}

const createPhotoFiles = (waiting) => ({
  save: async (id, bytes) => waiting.set(id, bytes),
  read: async (id) => waiting.get(id) ?? null,
  remove: async (id) => waiting.delete(id),
  markSent: async (id) => waiting.delete(id),
  forgetSent: async () => {},
});

/**
 * The app's real device, client and outbox on a pretend disk and network. Set `fateOf`,
 * `writeFails` and `clockError` to make trouble. `tamper` can replace the device's parts.
 * Where `writeFails` gives 'lingers', the write fails as an iPhone's does: it takes effect anyway.
 */
export function createPhone({ app, scheduler, chance, newId, tamper = (parts) => parts }) {
  let life = 0;
  const phone = {
    disk: new Map(),
    photos: new Map(),
    callsToDisk: [],
    requests: [],
    /** Each outbox entry that the app has tried to store. */
    attempts: [],
    fateOf: () => 'ok',
    writeFails: () => false,
    clockError: 0,
    now: () => scheduler.now() + phone.clockError,
    get engine() {
      return phone.device.getState().engine;
    },
    get entries() {
      return phone.engine.getState().entries;
    },
    get ownLog() {
      return ownLogOf(phone.engine.getState());
    },
    /** Kills the app wherever it is, and launches it. */
    launch,
  };

  async function launch() {
    const thisLife = ++life;
    const isAlive = () => life === thisLife;
    const unfinished = phone.callsToDisk.splice(0);
    unfinished.slice(0, chance.below(unfinished.length + 1)).forEach((write) => write());

    const storage = createStorage({ phone, scheduler, isAlive });
    const tokenStore = {
      read: async () => JSON.parse(await storage.get('tokens')),
      write: (tokens) => storage.set('tokens', JSON.stringify(tokens)),
    };
    function fateOf(request) {
      phone.requests.push(request);
      return phone.fateOf(request);
    }
    const adapter = createAdapter({ app, scheduler, fateOf, isAlive });
    const clock = {
      now: phone.now,
      random: chance.next,
      setTimeout: (work, ms) => scheduler.setTimeout(() => isAlive() && work(), ms),
      clearTimeout: scheduler.clearTimeout,
    };
    const calls = createDeviceCalls(createClient({ tokenStore, adapter }));
    const photoFiles = createPhotoFiles(phone.photos);
    const onSyncFailure = () => {};
    phone.device = createDevice(
      tamper({ storage, calls, clock, newId, photoFiles, onSyncFailure }),
    );
    await phone.device.load();
    await phone.engine?.sync();
  }

  return phone;
}

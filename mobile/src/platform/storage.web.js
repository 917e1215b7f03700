import { browserDatabase } from './browserDatabase';

// IndexedDB, because localStorage reaches the disk only seconds after a write and has no
// transactions between tabs.
const STORE = 'entries';
const withDatabase = browserDatabase('team-attendance', (db) => db.createObjectStore(STORE));
const otherTabs = new BroadcastChannel('team-attendance');

const startingWith = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

async function write(keys, work) {
  const [result] = await withDatabase((db) => {
    const { store, done } = db.transaction(STORE, 'readwrite', { durability: 'strict' });
    return Promise.all([work(store), done]);
  });
  otherTabs.postMessage(keys);
  return result;
}

export const storage = {
  get: async (key) => (await withDatabase((db) => db.get(STORE, key))) ?? null,
  set: (key, text) => write([key], (store) => store.put(text, key)),
  keys: (prefix) => withDatabase((db) => db.getAllKeys(STORE, startingWith(prefix))),
  async list(prefix) {
    const range = startingWith(prefix);
    const [keys, texts] = await withDatabase((db) => {
      const { store } = db.transaction(STORE);
      return Promise.all([store.getAllKeys(range), store.getAll(range)]);
    });
    return keys.map((key, index) => [key, texts[index]]);
  },
  remove: (keys) => write(keys, (store) => Promise.all(keys.map((key) => store.delete(key)))),
  update: (key, change) =>
    write([key], async (store) => {
      const text = change((await store.get(key)) ?? null);
      if (text !== null) await store.put(text, key);
      return text;
    }),
  /** `listener(keys)` hears what another tab has written. */
  onOutsideChange(listener) {
    const onMessage = ({ data }) => listener(data);
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

const updates = new Mutex();

const keys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Text by key. A write resolves once it is on disk. */
export const storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  keys,
  /** `[[key, text]]` */
  list: async (prefix) => {
    const found = await keys(prefix);
    // AsyncStorage warns about, or refuses, an empty list of keys.
    return found.length > 0 ? AsyncStorage.multiGet(found) : [];
  },
  remove: async (doomed) => {
    if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
  },
  /** Stores `change(text)` as one step and resolves with it. A null result stores nothing. */
  update: (key, change) =>
    updates.runExclusive(async () => {
      const text = change(await AsyncStorage.getItem(key));
      if (text !== null) await AsyncStorage.setItem(key, text);
      return text;
    }),
  // On a phone the app and its widget share one runtime, so nothing else writes.
  onOutsideChange: () => () => {},
};

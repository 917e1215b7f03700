import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

// Android stores a row of over 2 MB but can never read it again, and a busy driver's log gets there.
// So a text that fills its row goes on in `key#1`, `key#2`..., all written in one transaction.
const ROW_LENGTH = Platform.OS === 'android' ? 500_000 : Infinity;
const rowKey = (key, index) => (index === 0 ? key : `${key}#${index}`);
const keyOfRow = (row) => row.split('#')[0];

async function get(key, index = 0) {
  const text = await AsyncStorage.getItem(rowKey(key, index));
  return text?.length >= ROW_LENGTH ? text + ((await get(key, index + 1)) ?? '') : text;
}

function rowsOf(text) {
  if (text.length < ROW_LENGTH) return [text];
  // Half an emoji would not survive being stored.
  const end = text.codePointAt(ROW_LENGTH - 1) > 0xffff ? ROW_LENGTH + 1 : ROW_LENGTH;
  return [text.slice(0, end), ...rowsOf(text.slice(end))];
}

const set = (key, text) =>
  text.length < ROW_LENGTH
    ? AsyncStorage.setItem(key, text)
    : AsyncStorage.multiSet(rowsOf(text).map((row, index) => [rowKey(key, index), row]));

const keys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter(
    (row) => row.startsWith(prefix) && row === keyOfRow(row),
  );

const updates = new Mutex();

/** Text by key. A write resolves once it is on disk. */
export const storage = {
  get: (key) => get(key),
  set,
  keys,
  /** `[[key, text]]`, for short texts. */
  list: async (prefix) => {
    const found = await keys(prefix);
    // AsyncStorage warns about, or refuses, an empty list of keys.
    return found.length > 0 ? AsyncStorage.multiGet(found) : [];
  },
  remove: async (doomedKeys) => {
    const doomed = new Set(doomedKeys);
    const rows = (await AsyncStorage.getAllKeys()).filter((row) => doomed.has(keyOfRow(row)));
    if (rows.length > 0) await AsyncStorage.multiRemove(rows);
  },
  /** Stores `change(text)` as one step and resolves with it. A null result stores nothing. */
  update: (key, change) =>
    updates.runExclusive(async () => {
      const text = change(await get(key));
      if (text !== null) await set(key, text);
      return text;
    }),
  // On a phone the app and its widget share one runtime, so nothing else writes.
  onOutsideChange: () => () => {},
};

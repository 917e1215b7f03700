import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../src/platform/storage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const storedRows = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, row]) => row ?? '');

afterEach(() => AsyncStorage.clear());

test.each([
  ['wide characters', '現'.repeat(1_200_000)],
  ['emoji', `x${'🚚'.repeat(600_000)}`],
  ['whole rows', 'x'.repeat(1_000_000)],
])('a long text of %s is kept in rows that Android can read', async (_, text) => {
  await storage.set('saved/mia/log', text);
  for (const row of await storedRows()) {
    expect(Buffer.byteLength(row)).toBeLessThan(MAX_ROW_BYTES);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
  expect((await storage.get('saved/mia/log')) === text).toBe(true);
});

test('a long text has one key, can shrink, and leaves nothing behind', async () => {
  await storage.set('saved/mia/log', 'x'.repeat(1_200_000));
  expect(await storage.keys('saved/')).toEqual(['saved/mia/log']);
  await storage.update('saved/mia/log', (text) => `${text.length}`);
  expect(await storage.get('saved/mia/log')).toBe('1200000');
  await storage.remove(['saved/mia/log']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

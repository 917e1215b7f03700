import { Platform } from 'react-native';

import { allowLocation, locate } from '../src/platform/location';
import { phone } from './phoneHardware';

const at = (accuracy) => ({ latitude: 35, longitude: 139 + accuracy / 1e5, accuracy });
const settled = () => new Promise((resolve) => setTimeout(resolve));

/** Starts locating where no fix comes by itself. */
async function startLocating() {
  phone.fix = () => new Promise(() => {});
  const search = new AbortController();
  const better = [];
  const onFix = ({ accuracyM }) => better.push(accuracyM);
  const found = locate({ onStart() {}, onFix, signal: search.signal });
  await settled();
  return { found, better, stop: () => search.abort() };
}

test('indoors, the best of the rough fixes is kept, and the receiver is then stopped', async () => {
  const { found, better, stop } = await startLocating();
  [900, 65, 140].map(at).forEach(phone.reportFix);
  expect(better).toEqual([900, 65]);
  stop();
  expect(await found).toMatchObject({ accuracyM: 65 });
  expect(phone.watches.size).toBe(0);
});

test('a good fix ends the wait', async () => {
  const { found } = await startLocating();
  [65, 20].map(at).forEach(phone.reportFix);
  expect(await found).toMatchObject({ accuracyM: 20 });
  expect(phone.watches.size).toBe(0);
});

test('an invalid fix is ignored, and so is an old one on iOS, which hands over its cache', async () => {
  const { found, stop } = await startLocating();
  [at(-1), { ...at(40), ageMs: 16_000 }, at(65)].forEach(phone.reportFix);
  stop();
  expect(await found).toMatchObject({ accuracyM: Platform.OS === 'ios' ? 65 : 40 });
});

test("Android's settings dialog is never shown", async () => {
  await startLocating();
  expect([...phone.watches]).toMatchObject([{ options: { mayShowUserSettingsDialog: false } }]);
});

test('with location switched off, nothing waits', async () => {
  phone.isLocationOn = false;
  expect(await (await startLocating()).found).toBeNull();
});

test('the question comes before the start, and is asked once', async () => {
  const order = [];
  phone.duringLocationQuestion = async () => order.push('question');
  const onStart = () => order.push('start');
  await locate({ onStart, onFix() {}, signal: new AbortController().signal });
  expect(await allowLocation()).toBe(true);
  expect(order).toEqual(['question', 'start']);
});

// Twelve ways in which attendance apps are known to lose or spoil a punch.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#rules';

import { startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();

/** Taps, and stops with the punch's request on its way to the server. */
async function tapUntilSending({ phone, scheduler }, action) {
  phone.engine.tap({ action });
  while (!phone.requests.some(({ url }) => url === '/punches')) await scheduler.runSteps(1);
}

test('1. a punch made during a sync is kept', async () => {
  const story = await signedInPhone(server);
  await tapUntilSending(story, 'clock_in');
  story.scheduler.advance(1000);
  await story.finish(story.phone.engine.tap({ action: 'break_start' }));
  assert.deepEqual(await story.typesOnServer(), ['clock_in', 'break_start']);
});

test('2. a punch survives the app closing mid-request', async () => {
  const story = await signedInPhone(server);
  story.signal('lost_request');
  await tapUntilSending(story, 'clock_in');
  story.signal('ok');
  await story.finish(story.phone.launch());
  assert.deepEqual(await story.typesOnServer(), ['clock_in']);
});

test('3. a punch survives a 503', async () => {
  const { tap, signal, wait, phone, typesOnServer } = await signedInPhone(server);
  signal('unavailable');
  await tap('clock_in');
  assert.equal(phone.engine.getState().waitReason.code, 'server_error');
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual(await typesOnServer(), ['clock_in']);
});

test('4. an offline punch changes the status, which reopening offline remembers', async () => {
  const { tap, signal, status, phone, finish } = await signedInPhone(server);
  await tap('clock_in');
  signal('lost_request');
  await tap('break_start');
  assert.equal(status(), 'on_break');
  await finish(phone.launch());
  assert.equal(status(), 'on_break');
});

test('5. the outbox goes by itself once the signal is back', async () => {
  const { tap, signal, wait, phone, typesOnServer } = await signedInPhone(server);
  signal('lost_request');
  await tap('clock_in');
  for (let hours = 0; hours < 12; hours++) await wait(HOUR);
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual([await typesOnServer(), phone.entries], [['clock_in'], []]);
});

test('5. and it goes with the first reply, without waiting for its next try', async () => {
  const { tap, signal, finish, phone, typesOnServer } = await signedInPhone(server);
  signal('lost_request');
  await tap('clock_in');
  signal('ok');
  await finish(phone.engine.pull());
  assert.deepEqual(await typesOnServer(), ['clock_in']);
});

test("6. one user's queued punch is neither shown to nor sent as the next", async () => {
  const { tap, signal, status, phone, finish, signIn, people, typesOnServer } =
    await signedInPhone(server);
  signal('lost_request');
  await tap('clock_in');
  await finish(phone.device.signOut());
  signal('ok');
  await finish(signIn(phone, people[1]));
  assert.deepEqual([status(), phone.entries], ['not_started', []]);
  assert.deepEqual([await typesOnServer(people[0]), await typesOnServer(people[1])], [[], []]);
  await finish(phone.device.signOut());
  await finish(signIn(phone, people[0]));
  assert.deepEqual(
    [await typesOnServer(people[0]), await typesOnServer(people[1])],
    [['clock_in'], []],
  );
});

async function clockInOnTwoPhones() {
  const story = await signedInPhone(server);
  const second = await story.addPhone();
  await story.finish(story.signIn(second, story.person));
  const tapBoth = [story.phone, second].map(({ engine }) => engine.tap({ action: 'clock_in' }));
  await story.finish(Promise.all(tapBoth));
  return story;
}

test('7. a rejected punch is kept, on the server and on the phone', async () => {
  const { phone, person, punchesOnServer } = await clockInOnTwoPhones();
  for (const punches of [await punchesOnServer(person), phone.ownLog.replay.punches]) {
    assert.deepEqual(punches.map((punch) => punch.rejectReason).sort(), [null, 'sequence']);
  }
});

test('8. a queued punch keeps its location', async () => {
  const { tap, signal, phone, finish, person, punchesOnServer } = await signedInPhone(server, {
    locationEnabled: true,
  });
  signal('lost_request');
  await tap('clock_in', {}, async () => ({ lat: -33.86, lng: 151.21, accuracyM: 12 }));
  signal('ok');
  await finish(phone.launch());
  const [{ lat, lng, accuracyM }] = await punchesOnServer(person);
  assert.deepEqual([lat, lng, accuracyM], [-33.86, 151.21, 12]);
});

test('9. a retried clock-in stays one clock-in', async () => {
  const { tap, signal, wait, status, typesOnServer } = await signedInPhone(server);
  signal('lost_reply');
  await tap('clock_in');
  await wait(MINUTE);
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual([await typesOnServer(), status()], [['clock_in'], 'working']);
});

test('10. two punches at once make one whole day', async () => {
  const { tap, wait, person, daysOnServer } = await clockInOnTwoPhones();
  await wait(8 * HOUR);
  await tap('clock_out');
  assert.deepEqual(
    (await daysOnServer(person)).map((day) => day.workedMin),
    [480],
  );
});

test('11. a whole working week punched with no signal is accepted', async () => {
  const { tap, signal, wait, person, daysOnServer } = await signedInPhone(server);
  signal('lost_request');
  for (let day = 0; day < 7; day++) {
    await tap('clock_in');
    await wait(8 * HOUR);
    await tap('clock_out');
    await wait(16 * HOUR);
  }
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual(
    (await daysOnServer(person)).map((day) => day.workedMin),
    Array(7).fill(480),
  );
});

test('12. a night shift is one day', async () => {
  const { tap, wait, person, daysOnServer } = await signedInPhone(server);
  await wait(15 * HOUR);
  await tap('clock_in');
  await wait(8 * HOUR);
  await tap('clock_out');
  const days = await daysOnServer(person);
  assert.deepEqual(
    days.map(({ date, workedMin, status }) => [date, workedMin, status]),
    [['2026-03-06', 480, 'done']],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCrew, at, punch, shiftOn, verdictsOf } from './support/log.js';
import { ok, startServer } from './support/server.js';

const server = await startServer();

const inBrief = ({ workedMin, flags }) => [workedMin, ...flags];

test('a clock-out dated after it arrived is flagged, though the clock is right again', async () => {
  const { send, days } = await addCrew(server);
  server.clock.set(at('12:05'));
  await send(...shiftOn(10, '08:00', '20:00'));
  assert.deepEqual((await days()).map(inBrief), [[720, 'clock_skew']]);
});

test('a phone can say that its clock went back, or that it sends a lost punch again', async () => {
  const { send, days } = await addCrew(server);
  await send(...shiftOn(9, '08:00', '17:00', { clockWentBack: true }));
  await send(...shiftOn(10, '08:00', '17:00', { restored: true }));
  assert.deepEqual((await days()).map(inBrief), [
    [540, 'clock_skew'],
    [540, 'restored'],
  ]);
});

/** A crew whose member worked on the 12th by their phone, and on the 10th by the server. */
async function workTwoDaysAhead() {
  const crew = await addCrew(server);
  for (const each of shiftOn(12)) {
    server.clock.set(each.deviceTime.replace('03-12', '03-10'));
    const batch = { sentAt: each.deviceTime, punches: [each] };
    assert.deepEqual(verdictsOf((await ok(crew.member.post('/punches', batch))).results), [
      'future',
    ]);
  }
  async function pullAt(instant) {
    server.clock.set(instant);
    await ok(crew.member.get('/sync'));
    return inBrief((await crew.days())[0]);
  }
  return { ...crew, pullAt };
}

const UNCOUNTED = [0, 'rejected_punch', 'clock_skew'];

test("punches refused under a slow server's clock count once it is put right", async () => {
  const { pullAt, entries } = await workTwoDaysAhead();
  assert.deepEqual(await pullAt(at('18:00', 10)), UNCOUNTED);
  assert.deepEqual(await pullAt(at('18:30', 12)), [540, 'clock_skew']);
  const { op, byName, before, after } = (await entries('2026-03-12')).at(-1);
  assert.deepEqual([op, byName, before.workedMin, after.workedMin], ['clock_mended', null, 0, 540]);
});

test('the next punch counts them too', async () => {
  const { send, days } = await workTwoDaysAhead();
  server.clock.set(at('08:00', 13));
  await send(punch('clock_in', at('08:00', 13)));
  assert.deepEqual((await days()).map(inBrief), [[540, 'clock_skew'], [0]]);
});

test("they stay refused if their time comes by itself, since the phone's clock was the wrong one", async () => {
  const { pullAt } = await workTwoDaysAhead();
  await pullAt(at('07:00', 12));
  assert.deepEqual(await pullAt(at('18:30', 12)), UNCOUNTED);
});

test("they never displace a counted punch or overrule an admin's acceptance", async () => {
  const added = await workTwoDaysAhead();
  server.clock.set(at('18:00', 12));
  await ok(added.correct(...shiftOn(12, '09:00', '16:00').map((each) => ({ op: 'add', ...each }))));
  assert.deepEqual(await added.pullAt(at('18:30', 12)), [420, ...UNCOUNTED.slice(1)]);

  const accepted = await workTwoDaysAhead();
  await accepted.accept('2026-03-12');
  assert.deepEqual(await accepted.pullAt(at('18:30', 12)), [0]);
});

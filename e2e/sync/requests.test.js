import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, isWaiting, MINUTE, toInstant } from '#rules';

import { ok, startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();
const date = '2026-03-06';

/** A clock-in that is still pending, and a request to move it an hour back. */
async function askOffline() {
  const world = await signedInPhone(server);
  const { phone, finish, owner } = world;
  world.signal('lost_request');
  const [punch] = (await world.tap('clock_in')).punches;
  const deviceTime = toInstant(Date.parse(punch.deviceTime) - HOUR);
  const changes = [{ op: 'edit', punchId: punch.id, deviceTime }];
  return {
    ...world,
    deviceTime,
    id: await finish(phone.engine.askForFix({ date, reason: 'Forgot', changes })),
    statesOnServer: async () => (await ok(owner.get('/requests'))).requests.map((r) => r.state),
    statesOnPhone: () => phone.ownLog.requests.map((r) => [r.state, Boolean(r.pending)]),
  };
}

test('a request shows at once, follows its pending punch, and brings its answer back', async () => {
  const { phone, finish, owner, wait, id, ...world } = await askOffline();
  await finish(phone.launch());
  assert.deepEqual(world.statesOnPhone(), [['waiting', true]]);
  assert.deepEqual(world.daysOnPhone(phone)[0].flags, ['fix_requested']);

  phone.fateOf = ({ url }) => (url === '/punches' ? 'lost_request' : 'ok');
  await wait(MINUTE);
  assert.deepEqual([await world.statesOnServer(), phone.entries.length], [[], 2]);
  world.signal('ok');
  await wait(MINUTE);
  assert.deepEqual(world.statesOnPhone(), [['waiting', false]]);

  await ok(owner.post(`/requests/${id}/approve`));
  await finish(phone.engine.sync());
  world.signal('lost_request');
  await finish(phone.launch());
  assert.deepEqual(world.statesOnPhone(), [['approved', false]]);
  assert.equal(phone.ownLog.replay.punches[0].deviceTime, world.deviceTime);
});

test('a request withdrawn before it was sent never waits for an admin', async () => {
  const { phone, finish, wait, id, ...world } = await askOffline();
  await finish(phone.engine.withdrawRequest(id));
  assert.deepEqual(world.statesOnPhone(), [['withdrawn', true]]);
  assert.deepEqual(world.daysOnPhone(phone)[0].flags, []);
  phone.fateOf = ({ url }) => (url === '/punches' ? 'lost_request' : 'ok');
  await wait(MINUTE);
  world.signal('ok');
  await wait(MINUTE);
  assert.deepEqual([await world.statesOnServer(), phone.entries], [['withdrawn'], []]);
});

test('a withdrawal that comes after the approval says so', async () => {
  const { phone, finish, owner, wait, id, ...world } = await askOffline();
  world.signal('ok');
  await wait(MINUTE);
  await ok(owner.post(`/requests/${id}/approve`));
  await finish(phone.engine.withdrawRequest(id));
  await finish(phone.engine.sync());
  assert.match(phone.entries[0].problem.message, /already been approved/);
  assert.deepEqual(world.statesOnPhone(), [['approved', false]]);
});

test('a request with no reason is refused on the phone, and nothing is queued', async () => {
  const { phone, finish } = await signedInPhone(server);
  await assert.rejects(finish(phone.engine.askForFix({ date, reason: ' ' })), {
    code: 'invalid_input',
  });
  assert.deepEqual(phone.entries, []);
});

const shiftUntil = (end) =>
  Object.entries({ clock_in: '08:00', clock_out: end }).map(([type, time]) => ({
    op: 'add',
    type,
    deviceTime: `2026-03-05T${time}:00.000Z`,
  }));

async function askingForShifts() {
  const world = await signedInPhone(server);
  const { phone, finish, owner } = world;
  const endsOf = (requests) =>
    requests.filter(isWaiting).map(({ changes }) => changes.at(-1).deviceTime.slice(11, 16));
  const listed = async () => (await ok(owner.get('/requests'))).requests;
  return {
    ...world,
    askUntil: (end) =>
      finish(
        phone.engine.askForFix({ date: '2026-03-05', reason: 'Forgot', changes: shiftUntil(end) }),
      ),
    endsOnPhone: () => endsOf(phone.ownLog.requests),
    endsOnServer: async () => endsOf(await listed()),
    async approveAndCount() {
      await ok(owner.post(`/requests/${(await listed()).find(isWaiting).id}/approve`));
      return (await world.daysOnServer(world.person))[0].workedMin;
    },
  };
}

for (const fate of ['lost_request', 'lost_reply']) {
  test(`two mends of a day are one request on phone and server, through a ${fate}`, async () => {
    const { askUntil, wait, ...world } = await askingForShifts();
    world.signal(fate);
    await askUntil('12:00');
    await wait(MINUTE);
    await askUntil('17:00');
    assert.deepEqual(world.endsOnPhone(), ['17:00']);
    world.signal('ok');
    await wait(2 * MINUTE);
    assert.deepEqual([world.endsOnPhone(), await world.endsOnServer()], [['17:00'], ['17:00']]);
    assert.deepEqual([await world.approveAndCount(), world.phone.entries], [540, []]);
  });
}

test('a mend made with no signal still fits when its request is approved meanwhile', async () => {
  const { askUntil, wait, ...world } = await askingForShifts();
  await askUntil('12:00');
  await wait(MINUTE);
  world.signal('lost_request');
  await askUntil('17:00');
  assert.equal(await world.approveAndCount(), 240);
  world.signal('ok');
  await wait(2 * MINUTE);
  assert.equal(await world.approveAndCount(), 540);
});

test("the second release's unsent requests about one day open whole, and arrive as one", async () => {
  const { phone, person, finish, wait, ...world } = await askingForShifts();
  const at = (time) => `2026-03-05T${time}:00.000Z`;
  const punches = Object.entries({
    clock_in: '10:00',
    break_start: '12:00',
    clock_out: '16:30',
  }).map(([type, time]) => ({ id: randomUUID(), type, deviceTime: at(time) }));
  const asking = (reason, change, id = randomUUID()) => ({
    ...{ id, kind: 'request', date: '2026-03-05' },
    ...{ reason, changes: [change] },
  });
  const startAt = (time) => ({ op: 'edit', punchId: punches[0].id, deviceTime: at(time) });
  const retyped = randomUUID();
  [
    { id: randomUUID(), kind: 'punches', punches },
    asking('Started earlier', startAt('08:00'), retyped),
    asking('Break', { op: 'add', type: 'break_end', deviceTime: at('12:30') }),
    asking('Started earlier', startAt('07:30')),
    { id: randomUUID(), kind: 'request_withdrawal', requestId: retyped, punchIds: [punches[0].id] },
  ].forEach((entry, order) => {
    const head = { format: 1, order, createdAt: phone.now(), memberId: person.memberId };
    phone.disk.set(`outbox/${person.userId}/${entry.id}`, JSON.stringify({ ...head, ...entry }));
  });
  world.signal('lost_request');
  await finish(phone.launch());
  assert.deepEqual(
    phone.ownLog.requests.filter(isWaiting).map(({ reason, changes }) => [reason, changes.length]),
    [['Started earlier · Break', 2]],
  );
  world.signal('ok');
  await wait(2 * MINUTE);
  assert.deepEqual([await world.approveAndCount(), phone.entries], [510, []]);
});

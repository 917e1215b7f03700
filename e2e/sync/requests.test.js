import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE, toInstant } from '#rules';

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

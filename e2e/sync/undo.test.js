import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#rules';

import { undoableTapOf } from '../../mobile/src/taps/latestTap.js';
import { startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer({ postgres: false });

async function start() {
  const world = await signedInPhone(server);
  return {
    ...world,
    undo: () => world.finish(world.phone.engine.undo()),
    verdicts: async () =>
      (await world.punchesOnServer(world.person)).map(({ rejectReason }) => rejectReason),
  };
}

for (const fate of ['ok', 'lost_request', 'lost_reply']) {
  test(`Undo takes back both punches of a tap, through a kill, on ${fate}`, async () => {
    const { tap, undo, signal, wait, status, finish, phone, verdicts, ...world } = await start();
    signal(fate);
    await tap('clock_in_with_travel');
    await finish(phone.launch());
    await wait(MINUTE);
    assert.equal(await undo(), true);
    await finish(phone.launch());
    assert.equal(status(), 'not_started');
    await wait(5 * HOUR);
    signal('ok');
    await wait(MINUTE);
    assert.deepEqual([await verdicts(), phone.entries], [['voided', 'voided'], []]);
    assert.deepEqual(await world.daysOnServer(world.person), []);
  });
}

test('only the latest tap can be undone, once, and for 2 minutes', async () => {
  const { tap, undo, wait, status } = await start();
  await tap('clock_in');
  await tap('break_start');
  assert.deepEqual([await undo(), await undo(), status()], [true, false, 'working']);
  await tap('clock_out');
  await wait(2 * MINUTE + 1);
  assert.deepEqual([await undo(), status()], [false, 'done']);
});

test('a tap with an earlier time can be undone, and the tap after an Undo counts', async () => {
  const { tap, undo, signal, wait, phone, verdicts, ...world } = await start();
  signal('lost_request');
  await tap('clock_in', { at: phone.now() - HOUR });
  await undo();
  await tap('clock_in');
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual(await verdicts(), ['voided', null]);
  assert.deepEqual((await world.daysOnServer(world.person))[0].flags, []);
});

test('an Undo that a restore lost is sent again', async () => {
  const { tap, undo, backUp, finish, phone, verdicts } = await start();
  await tap('clock_in');
  const restore = await backUp();
  await undo();
  await restore();
  await finish(phone.engine.sync());
  assert.deepEqual([await verdicts(), phone.entries], [['voided'], []]);
});

test('a waiting Undo follows its tap back to a server that has lost it', async () => {
  const { tap, undo, backUp, signal, wait, finish, phone, verdicts, status } = await start();
  const restore = await backUp();
  await tap('clock_in');
  signal('lost_request');
  await undo();
  await restore();
  signal('ok');
  await wait(MINUTE);
  await finish(phone.engine.sync());
  assert.deepEqual([await verdicts(), phone.entries, status()], [['voided'], [], 'not_started']);
});

test('no Undo is offered while the server is an older one', async () => {
  const { tap, phone } = await start();
  await tap('clock_in');
  const state = phone.engine.getState();
  const profile = { ...state.profile, rulesVersion: state.profile.rulesVersion - 1 };
  assert.equal(undoableTapOf(state, phone.now()).punches.length, 1);
  assert.equal(undoableTapOf({ ...state, profile }, phone.now()), null);
});

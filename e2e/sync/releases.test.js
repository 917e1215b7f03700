import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { nextShiftLabels } from '../../mobile/src/taps/labels.js';
import { startServer } from '../../server/test/support/server.js';
import { createWorld } from './world.js';

const server = await startServer();

// The files are written by scripts/keep-phone.js.
for (const [seed, version] of ['0.1.0', '0.2.0'].entries()) {
  test(`what a ${version} phone stored opens whole, and takes a tap with no signal`, async () => {
    const kept = JSON.parse(readFileSync(new URL(`releases/${version}.json`, import.meta.url)));
    const { addPhone, scheduler, daysOnPhone } = await createWorld(server, { seed });
    const phone = await addPhone();
    server.clock.set(kept.now);
    phone.fateOf = () => 'lost_request';
    for (const [key, text] of Object.entries(kept.disk)) phone.disk.set(key, text);
    const { id: userId } = JSON.parse(kept.disk['signed-in-user']);
    phone.disk.set('tokens', JSON.stringify({ userId, token: 'token', refreshToken: 'refresh' }));
    await scheduler.finish(phone.launch());

    const state = phone.engine.getState();
    const days = daysOnPhone(phone).map(({ date, workedMin, sites }) => ({
      date,
      workedMin,
      sites,
    }));
    assert.deepEqual(days, kept.days);
    assert.deepEqual(
      phone.entries.map(({ kind }) => kind),
      kept.kinds,
    );
    assert.deepEqual(
      phone.ownLog.dayExtras.map(({ note }) => note),
      kept.days.map(({ date }) => `Rain on ${date}`),
    );
    assert.equal(nextShiftLabels(state, phone.now()).siteId, state.prefs.choice.siteId);
    await scheduler.finish(scheduler.advance(1000));
    await scheduler.finish(phone.engine.tap({ action: 'clock_in' }));
    assert.equal(phone.ownLog.standing.state, 'working');
  });
}

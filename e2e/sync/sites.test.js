import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, MAX_NAMED_SITES, MINUTE } from '#rules';

import { nameSites } from '../../server/test/support/log.js';
import { ok, startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer({ postgres: false });

test('on a round with a clock-in at each site, the next one is the suggested site', async () => {
  const { tap, wait, finish, phone, owner } = await signedInPhone(server);
  const round = [];
  for (const name of 'ABC') round.push((await ok(owner.post('/sites', { name }))).id);
  const { id: vehicleId } = await ok(owner.post('/vehicles', { name: 'Van' }));
  await finish(phone.engine.sync());
  async function visit(labels) {
    const [clockIn] = (await tap('clock_in', labels)).punches;
    await wait(50 * MINUTE);
    await tap('clock_out');
    await wait(10 * MINUTE);
    return [clockIn.siteId, clockIn.vehicleId, clockIn.workType];
  }

  for (const siteId of round) await visit({ siteId });
  await wait(DAY - 3 * 60 * MINUTE);
  assert.deepEqual(
    [await visit({ vehicleId, workType: 'Windows' }), await visit(), await visit()],
    round.map((siteId, stop) => [siteId, vehicleId, stop === 0 ? 'Windows' : null]),
  );
});

test('a typed site that the server cannot add is set aside under its name, and the punch counts', async () => {
  const { tap, phone, person, typesOnServer } = await signedInPhone(server);
  await nameSites(server, person, MAX_NAMED_SITES);
  await tap('clock_in', { siteId: randomUUID(), siteName: '14 Elm Road' });
  assert.deepEqual(await typesOnServer(), ['clock_in']);
  const [{ siteName, problem }] = phone.engine.getState().entries;
  assert.equal(siteName, '14 Elm Road');
  assert.match(problem.message, /Ask an admin/);
});

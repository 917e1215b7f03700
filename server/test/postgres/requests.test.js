import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createStorage } from '../support/database.js';
import { addCrew, TODAY } from '../support/log.js';
import { atOnce, startServer, tally } from '../support/server.js';

const server = await startServer({ storage: await createStorage({ postgres: true }) });

test('of two members who send one request id at once, one is told that it is taken', async () => {
  const { member, admin } = await addCrew(server);
  for (let trial = 0; trial < 15; trial++) {
    const body = { id: randomUUID(), date: TODAY, reason: 'Forgot' };
    const replies = await atOnce(2, (turn) => [member, admin][turn].post('/requests', body));
    assert.deepEqual(tally(replies), { 200: 1, 409: 1 });
  }
});

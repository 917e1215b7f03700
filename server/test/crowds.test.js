import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';

import { readConfig } from '../config.js';
import { createTurns } from '../services/common/turns.js';
import { atOnce, ok, refused, startServer } from './support/server.js';

const MEGABYTE = 1024 * 1024;

test('NEW_TEAMS=off refuses a new team, and still lets people join one', async () => {
  assert.deepEqual(
    [{}, { NEW_TEAMS: 'Off' }].map((env) => readConfig(env).newTeams),
    [true, false],
  );
  assert.throws(() => readConfig({ NEW_TEAMS: 'of' }), /NEW_TEAMS must be on or off/);

  const open = await startServer();
  const { code } = await ok((await open.addTeam()).owner.post('/invites'));
  const closed = await startServer({ storage: { ...open.storage, remove() {} }, newTeams: false });
  const person = await closed.addPerson();
  assert.deepEqual(await ok(person.get('/about')), { product: 'team-attendance', newTeams: false });
  const team = { name: 'Mine', displayName: 'Sam', timeZone: 'UTC' };
  await refused(person.post('/orgs', team), 403, 'new_teams_off');
  await ok(person.post('/invites/join', { code, displayName: 'Sam' }));
  await closed.db.destroy();
});

test('work waits only for work that shares a key, and a full line refuses', async () => {
  const inTurn = createTurns();
  const order = [];
  let release;
  const held = inTurn(['a', 'b'], () => new Promise((resolve) => (release = resolve)));
  const waiting = atOnce(999, () => inTurn(['b'], () => order.push('b')));
  await inTurn(['c'], () => order.push('c'));
  await assert.rejects(inTurn(['b'], assert.fail), { code: 'busy' });
  assert.deepEqual(order, ['c']);
  release();
  await Promise.all([held, waiting]);
  await assert.rejects(
    inTurn(['b'], () => Promise.reject(new Error('Failed'))),
    /Failed/,
  );
  assert.equal(await inTurn(['a', 'b'], () => order.length), 1000);
});

test("a team's crowd of calls lets another team's call past", async () => {
  const { addTeam } = await startServer();
  const [crowded, other] = [await addTeam(), await addTeam()];
  let answered = 0;
  const crowd = atOnce(200, () => ok(crowded.member.get('/me')).then(() => answered++));
  await ok(other.member.get('/me'));
  assert.ok(answered < 100, `${answered} went first`);
  await crowd;
});

test('a call with no sign-in may send 64 kB', async () => {
  const { signedOut } = await startServer();
  const body = { email: 'a@example.com', password: 'x', padding: 'x'.repeat(64 * 1024) };
  await refused(signedOut.post('/auth/login', body), 413, 'too_large');
});

test('an account’s large bodies take only its own share of the room', async () => {
  const { app, addTeam } = await startServer();
  const { member, admin } = await addTeam();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const large = { punches: [], padding: 'x'.repeat(MEGABYTE / 2) };

  async function startSending() {
    const headers = {
      authorization: `Bearer ${await member.currentToken()}`,
      'content-type': 'application/json',
      'content-length': MEGABYTE,
    };
    const upload = request(`${url}/punches`, { method: 'POST', headers }).on('error', () => {});
    upload.write('{');
    const [, response] = await once(app.server, 'request');
    return () => (upload.destroy(), once(response, 'close'));
  }

  const hangUps = [await startSending(), await startSending()];
  await ok(member.post('/punches', { punches: [] }));
  assert.equal((await refused(member.post('/punches', large), 503, 'busy')).retryAfter, 5);
  for (let sent = 0; sent < 5; sent++) await ok(admin.post('/punches', large));
  await Promise.all(hangUps.map((hangUp) => hangUp()));
  await ok(member.post('/punches', large));
});

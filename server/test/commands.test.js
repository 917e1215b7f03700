import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import { sql } from 'kysely';

import { withDatabase } from '../db/withDatabase.js';
import { connect, openDatabase, SQLITE_FILE } from '../db/connect.js';
import { runCommand, startProcess, temporaryStorage } from './support/processes.js';
import { atOnce, ok, PASSWORD, refused, tally } from './support/server.js';

const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));

async function failure(pendingRun) {
  const { code, output } = await pendingRun;
  assert.equal(code, 1, output);
  assert.doesNotMatch(output, /\n\s+at /);
  return output;
}

test('--help, --version and mistakes answer without touching any data', async () => {
  const storage = await temporaryStorage({ postgres: false });
  const run = (...args) => runCommand(storage, args);
  assert.deepEqual(await run('--version'), { code: 0, output: `${version}\n` });
  assert.match((await run('--help')).output, /backup.*copy-to-postgres.*reset-password.*DATA_DIR/s);
  assert.match(await failure(run('bakcup')), /--help/);
  assert.match(await failure(run('reset-password', 'a@example.com')), /no database/);
  assert.match(await failure(run('backup', `${storage.dataDir}-copy`)), /no database/);
  assert.match(await failure(run('copy-to-postgres')), /DATABASE_URL/);
  assert.match(await failure(runCommand(storage, [], { PORT: 'web' })), /PORT/);
  assert.deepEqual(await readdir(storage.dataDir), []);
});

test('a port that is taken is named', async () => {
  const storage = await temporaryStorage();
  const { port } = new URL((await startProcess(storage)).url);
  assert.match(await failure(runCommand(storage, [], { PORT: port })), new RegExp(`use.*${port}`));
});

test('a shutdown finishes the request under way, and sign-ins outlive it', async () => {
  const storage = await temporaryStorage();
  const server = await startProcess(storage);
  const upload = request(`${server.url}/auth/signup`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(upload, 'continue');
  const stopped = server.stop();
  upload.end(JSON.stringify({ email: 'slow@example.com', password: PASSWORD }));
  const { token } = await json((await once(upload, 'response'))[0]);
  assert.equal((await stopped).code, 0);

  const { user } = await ok((await startProcess(storage)).as(token).get('/me'));
  assert.equal(user.email, 'slow@example.com');
});

test('reset-password lets in someone who is locked out, while the server runs', async () => {
  const storage = await temporaryStorage();
  const server = await startProcess(storage);
  const person = await server.signUp('ana@example.com');
  const signIn = (password) => server.as().post('/auth/login', { email: person.email, password });
  assert.deepEqual(tally(await atOnce(11, () => signIn('forgotten'))), { 401: 10, 429: 1 });

  const reset = (email) => runCommand(storage, ['reset-password', email]);
  assert.match(await failure(reset('bob@example.com')), /No account/);
  const { code, output } = await reset('Ana@Example.com');
  assert.equal(code, 0);
  await refused(person.get('/me'), 401, 'unauthorized');
  await refused(signIn(PASSWORD), 401, 'wrong_credentials');
  await ok(signIn(/New password: (\S+)/.exec(output)[1]));
});

test('behind a trusted proxy, limits follow the address that the proxy saw', async () => {
  const server = await startProcess(await temporaryStorage(), { TRUST_PROXY: 'true' });
  const { email } = await server.signUp();
  const signIn = (password, forwarded) =>
    server
      .as()
      .post('/auth/login', { email, password }, { headers: { 'x-forwarded-for': forwarded } });
  const guesses = await atOnce(11, (index) => signIn('wrong', `198.51.100.${index}, 192.0.2.1`));
  assert.deepEqual(tally(guesses), { 401: 10, 429: 1 });
  await ok(signIn(PASSWORD, '192.0.2.2'));
});

test('a database from a newer release is refused untouched', async () => {
  const storage = await temporaryStorage();
  await withDatabase(openDatabase(storage), (db) =>
    db
      .insertInto('kysely_migration')
      .values({ name: '999-to-come', timestamp: '2999-01-01T00:00:00.000Z' })
      .execute(),
  );
  const contents = () =>
    storage.databaseUrl
      ? withDatabase(connect(storage), (db) =>
          db.introspection.getTables({ withInternalKyselyTables: true }),
        )
      : readFile(join(storage.dataDir, SQLITE_FILE));
  const before = await contents();
  assert.match(await failure(runCommand(storage, [])), /newer release/);
  assert.deepEqual(await contents(), before);
});

test('the log names a failure, and no token, password, invite code or coordinate', async () => {
  const storage = await temporaryStorage();
  const server = await startProcess(storage);
  const owner = await server.addOwner();
  const { code } = await ok(owner.post('/invites'));
  await server.as().get(`/join/${code}`);
  await server.as().post('/auth/login', { email: owner.email, password: 'mistyped secret' });
  // PostgreSQL's report of a failed check quotes the whole row.
  await withDatabase(connect(storage), (db) =>
    sql`alter table sites add column broken integer default 0 check (broken = 1)`.execute(db),
  );
  const site = { name: 'Yard', lat: 35.681236, lng: 139.767125 };
  const reply = await refused(owner.post(`/sites?code=${code}`, site), 500, 'server_error');
  assert.doesNotMatch(reply.message, /broken/);

  const { output } = await server.stop();
  assert.match(output, /POST \/sites.*broken/);
  const secrets = [owner.token, owner.refreshToken, PASSWORD, 'mistyped', code, site.lat, site.lng];
  for (const secret of secrets) assert.ok(!output.includes(secret), secret);
});

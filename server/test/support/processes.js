import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';

import { createStorage } from './database.js';
import { ok, PASSWORD } from './server.js';

const BIN = fileURLToPath(new URL('../../../bin/team-attendance.js', import.meta.url));

/** Empty storage that is removed when the calling test or file ends. */
export async function temporaryStorage(options) {
  const storage = await createStorage(options);
  after(() => storage.remove());
  return storage;
}

function launch({ dataDir, databaseUrl = '' }, args, env) {
  const child = spawn(process.execPath, [BIN, ...args], {
    env: { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  after(() => child.kill('SIGKILL'));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended };
}

/** Runs the bin to its end: `{code, output}`. */
export const runCommand = (storage, args, env) => launch(storage, args, env).ended;

/** The bin, serving. `as(token)` gives `get` and `post` like those of `startServer`, over HTTP. */
export async function startProcess(storage, env) {
  const { child, ended } = launch(storage, [], env);
  const [greeting] = await Promise.race([
    once(child.stdout, 'data'),
    ended.then(({ output }) => Promise.reject(new Error(output))),
  ]);
  const url = /http:\S+/.exec(greeting)[0];

  function as(token) {
    async function send(method, path, body, { headers } = {}) {
      const isBytes = Buffer.isBuffer(body);
      const reply = await fetch(url + path, {
        method,
        body: isBytes ? body : JSON.stringify(body),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': isBytes ? 'image/jpeg' : 'application/json' }),
          ...headers,
        },
      });
      const isJson = reply.headers.get('content-type')?.includes('json');
      const content = isJson ? await reply.json() : Buffer.from(await reply.arrayBuffer());
      return { status: reply.status, body: content };
    }
    return {
      get: (path) => send('GET', path),
      post: (path, body = {}, options) => send('POST', path, body, options),
    };
  }

  async function signUp(email = `${randomUUID()}@example.com`) {
    const tokens = await ok(as().post('/auth/signup', { email, password: PASSWORD }));
    return { email, ...tokens, ...as(tokens.token) };
  }

  async function addOwner(settings) {
    const owner = await signUp();
    const team = { name: 'Test Crew', displayName: 'Olive', timeZone: 'UTC', ...settings };
    return { ...owner, memberId: (await ok(owner.post('/orgs', team))).member.id };
  }

  /** Resolves with `{code, output}`. */
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }

  return { url, as, signUp, addOwner, stop };
}

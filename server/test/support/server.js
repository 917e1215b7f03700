import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';

import bcrypt from 'bcryptjs';

import { buildApp } from '../../app.js';
import { openDatabase } from '../../db/connect.js';
import { createAccount } from '../../services/accounts/accounts.js';
import { issueTokens } from '../../services/accounts/tokens.js';
import { createStorage } from './database.js';

export const PASSWORD = 'correct horse';
const QUICK_HASH = bcrypt.hashSync(PASSWORD, 4);

/** A clock that stands still until `set(instant)` or `advance(ms)`. */
function createClock(start) {
  let now = Date.parse(start);
  return Object.assign(() => now, {
    set: (instant) => (now = Date.parse(instant)),
    advance: (ms) => (now += ms),
  });
}

/** The body of a reply that must have succeeded. */
export async function ok(pendingReply) {
  const { status, body } = await pendingReply;
  assert.ok(status >= 200 && status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** The body of a reply that must be this refusal. */
export async function refused(pendingReply, expectedStatus, expectedError) {
  const { status, body } = await pendingReply;
  assert.deepEqual([status, body?.error], [expectedStatus, expectedError], JSON.stringify(body));
  return body;
}

/**
 * `get(url, options)` and `post(url, body, options)` resolve with `{status, headers, body}`; the
 * body is parsed if it is JSON and a Buffer otherwise. `options` are those of Fastify's `inject`.
 */
function createCaller(app, currentToken) {
  async function send(method, url, payload, options = {}) {
    const token = await currentToken();
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options.headers };
    const reply = await app.inject({ method, url, payload, ...options, headers });
    const isJson = reply.headers['content-type']?.includes('json');
    const body = isJson ? reply.json() : reply.rawPayload;
    return { status: reply.statusCode, headers: reply.headers, body };
  }
  return {
    get: (url, options) => send('GET', url, undefined, options),
    post: (url, body = {}, options) => send('POST', url, body, options),
  };
}

/** The real app on a real database (empty, or in `storage`), removed when the calling test or file ends. */
export async function startServer({
  now = '2026-03-10T12:00:00Z',
  onRoute,
  postgres,
  storage,
  ...options
} = {}) {
  storage ??= await createStorage({ postgres });
  const db = await openDatabase(storage);
  const clock = createClock(now);
  const app = buildApp({ db, clock, dataDir: storage.dataDir, ...options });
  if (onRoute) app.addHook('onRoute', onRoute);
  after(async () => {
    await app.close();
    await db.destroy();
    await storage.remove();
  });
  await app.ready();

  /** Someone with an account and no team, who stays signed in however the clock is moved. */
  async function addPerson(email = `${randomUUID()}@example.com`) {
    const account = await createAccount({ db, clock }, { email, passwordHash: QUICK_HASH });
    const { userId } = account;
    let issued = { at: clock(), tokens: account };
    async function currentToken() {
      if (issued.at !== clock()) {
        issued = { at: clock(), tokens: issueTokens(db, clock(), { userId }) };
      }
      return (await issued.tokens).token;
    }
    return { email, userId, currentToken, ...createCaller(app, currentToken) };
  }

  /** `{org, owner, admin, member, addMember}` in UTC unless `settings` differ. Each person has `memberId`. */
  async function addTeam(settings = {}) {
    const owner = await addPerson();
    const team = { name: 'Test Crew', displayName: 'Olive', timeZone: 'UTC', ...settings };
    const created = await ok(owner.post('/orgs', team));
    owner.memberId = created.member.id;

    async function addMember(displayName, role = 'member') {
      const person = await addPerson();
      const { code } = await ok(owner.post('/invites'));
      const { member } = await ok(person.post('/invites/join', { code, displayName }));
      if (role !== 'member') await ok(owner.post(`/members/${member.id}`, { role }));
      return { ...person, memberId: member.id };
    }

    const admin = await addMember('Adam', 'admin');
    return { org: created.org, owner, admin, member: await addMember('Mia'), addMember };
  }

  const withToken = (token) => createCaller(app, () => token);
  return { app, db, clock, storage, addPerson, addTeam, withToken, signedOut: withToken(null) };
}

/** Starts `count` calls together, and resolves with their results. */
export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How many replies had each status, such as `{200: 1, 409: 2}`. */
export function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import * as rules from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { createSharedCommit } from '../db/sharedCommit.js';
import { addCrew, at, punch, verdictsOf } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

const { HOUR, MAX_BATCH, MAX_PUNCHES_PER_DATE, toInstant } = rules;
const server = await startServer();
const START = Date.parse('2026-01-02T00:00:00Z');

async function sendAll({ send }, punches) {
  const results = [];
  for (let start = 0; start < punches.length; start += MAX_BATCH) {
    results.push(...(await send(...punches.slice(start, start + MAX_BATCH))));
  }
  return results;
}

async function assertEqualsReplay({ member, days, review }) {
  const stored = await days();
  const { org } = await ok(member.get('/sync'));
  const hours = rules.createHours(rules.createCalendar(org.hoursHistory), []);
  const { punches } = await ok(member.get('/punches?from=2026-01-01&to=2026-12-31'));
  const replayed = rules.daysOf(rules.replayLog(punches, hours), hours, server.clock());
  assert.deepEqual(
    stored.map(({ memberId, note, photos, ...day }) => day),
    replayed,
  );
  assert.equal((await review()).count, replayed.filter(({ flags }) => flags.length > 0).length);
}

test('one punch that changes every later verdict is followed to the end of the log', async () => {
  const crew = await addCrew(server);
  // Every other one is refused, since a shift is overdue only after 16 hours.
  const log = Array.from({ length: 150 }, (_, n) =>
    punch('clock_in', toInstant(START + n * 10 * HOUR)),
  );
  await sendAll(crew, log.slice(1));
  assert.equal((await crew.boardRow()).overdueSince, log.at(-1).deviceTime);
  await crew.send(log[0]);
  assert.equal((await crew.boardRow()).overdueSince, log.at(-2).deviceTime);
  await assertEqualsReplay(crew);
});

test('a change of hours that is counted in many steps equals one replay', async () => {
  const crew = await addCrew(server);
  const typeOf = (n) => (n % 19 === 18 ? 'clock_out' : ['clock_in', 'site_switch'][n % 2]);
  const log = Array.from({ length: 1400 }, (_, n) => punch(typeOf(n), toInstant(START + n * HOUR)));
  await sendAll(crew, log);
  await assertEqualsReplay(crew);
  for (const longestShiftHours of [4, 30]) {
    await ok(crew.owner.post('/settings', { longestShiftHours, hoursFrom: '2026-01-01' }));
    await assertEqualsReplay(crew);
  }
});

test("a punch dated 1970 is kept, and leaves today's shift alone", async () => {
  const { send, days, boardRow } = await addCrew(server);
  const results = await send(
    punch('clock_in', at('19:00')),
    punch('clock_in', '1970-01-01T00:00:05Z'),
  );
  assert.deepEqual(verdictsOf(results), [null, null]);
  assert.equal((await boardRow()).status, 'working');
  assert.deepEqual((await days('1970-01-01', '1970-01-02'))[0].flags, [
    ...['missing_clock_out', 'late_arrival'],
  ]);
});

test('a date takes a thousand punches and no more, and can still be mended', async () => {
  const crew = await addCrew(server);
  const log = Array.from({ length: MAX_PUNCHES_PER_DATE + 1 }, (_, n) =>
    punch(n % 2 ? 'clock_out' : 'clock_in', toInstant(Date.parse(at('08:00', 9)) + n * 1000)),
  );
  const results = await sendAll(crew, [...log, punch('clock_in', at('08:00'))]);
  assert.deepEqual(verdictsOf(results.slice(-3)), [null, 'invalid', null]);
  assert.match(results.at(-2).message, /1000 punches at most/);
  await refused(crew.correct({ op: 'add', ...log.at(-1) }), 409, 'conflict');
  await ok(crew.correct({ op: 'edit', punchId: log[0].id, deviceTime: at('07:00', 9) }));
});

test('a read of over 10,000 punches is refused, while fewer dates and new punches still work', async () => {
  const { member, send, days } = await addCrew(server);
  const timeOf = (n) => START + (30 + Math.floor(n / MAX_PUNCHES_PER_DATE)) * rules.DAY + n * 1000;
  const punches = Array.from({ length: rules.MAX_PUNCHES_PER_READ }, (_, n) =>
    punch(n % 2 ? 'clock_out' : 'clock_in', toInstant(timeOf(n))),
  );
  await sendAll({ send }, punches);
  assert.equal((await days()).length, 10);
  assert.deepEqual(verdictsOf(await send(punch('clock_in', at('19:00')))), [null]);
  const year = 'from=2026-01-01&to=2026-12-31';
  for (const path of ['/sync', `/days?${year}`, `/punches?${year}`]) {
    await refused(member.get(path), 413, 'too_large');
  }
  assert.equal((await days('2026-03-01', '2026-03-31')).length, 1);
});

test("a team's slow jobs let another team's job past", async () => {
  const commit = createSharedCommit(server.db);
  const order = [];
  const run = (key, group, ms) =>
    commit({ key, group }, () => sleep(ms)).then(() => order.push(key));
  await Promise.all([run('a', 'slow', 30), run('b', 'slow', 30), run('c', 'quick', 0)]);
  assert.deepEqual(order, ['a', 'c', 'b']);
});

test('a prepared query throws on a misspelt key', async () => {
  const select = preparedQuery((db, { orgId }) =>
    db.selectFrom('members').select('id').where('orgId', '=', orgId),
  );
  await assert.rejects(select(server.db, { orgID: 'x' }), /no value for orgId/);
});

test('a prepared query is refused once its transaction has ended', async () => {
  const select = preparedQuery((db) => db.selectFrom('members').select('id'));
  const ended = await server.db.transaction().execute(async (trx) => trx);
  await assert.rejects(select(ended, {}), /already committed/);
});

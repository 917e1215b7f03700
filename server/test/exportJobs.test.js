import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { addDays, DAY, MINUTE } from '#rules';

import { buildApp } from '../app.js';
import { writeReport } from '../reports/writeReport.js';
import { readScope } from '../reports/scope.js';
import { createTeamQueue } from '../services/exports/queue.js';
import { endOf, exportFile, MARCH, sendPunches } from './support/reports.js';
import { ok, refused, startServer } from './support/server.js';

const REQUEST = { type: 'attendance', format: 'csv', ...MARCH };

async function setUp(options) {
  const server = await startServer({ now: '2026-03-10T12:00:00Z', ...options });
  const folder = join(server.storage.dataDir, 'exports');
  return { server, folder, ...(await server.addTeam()) };
}

test('a job says how many rows it wrote, and its file has a name and a type', async () => {
  const { server, admin, member } = await setUp();
  await sendPunches(server, member, [
    ['clock_in', '2026-03-10T08:00Z'],
    ['site_switch', '2026-03-10T09:00Z'],
  ]);
  const formats = ['csv', 'xlsx', 'pdf'];
  const made = await Promise.all(formats.map((format) => exportFile(admin, 'attendance', format)));
  for (const { job } of made) assert.deepEqual([job.rowCount, job.createdBy], [2, admin.memberId]);
  const [{ headers }] = made;
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.match(headers['content-disposition'], /filename="attendance_2026-03-01_2026-03-31.csv"/);
});

test('a bad request makes no job', async () => {
  const { server, admin } = await setUp();
  const bad = [
    { type: 'payroll' },
    { format: 'doc' },
    { periodStart: '2026-04-01' },
    { periodEnd: '2027-03-02' },
    { periodEnd: '2026-03-32' },
  ];
  const post = (changes) => admin.post('/exports', { ...REQUEST, ...changes });
  for (const changes of bad) await refused(post(changes), 400, 'invalid_input');
  const other = await server.addTeam();
  await refused(post({ memberIds: [other.member.memberId] }), 404, 'not_found');
  await refused(post({ siteIds: [randomUUID()] }), 404, 'not_found');
  assert.deepEqual(await server.db.selectFrom('exports').selectAll().execute(), []);
});

test('a job whose process died ends as failed', async () => {
  const { server, admin } = await setUp();
  const { job } = await exportFile(admin, 'attendance', 'csv');
  await server.db.updateTable('exports').set({ state: 'running' }).execute();
  assert.equal((await ok(admin.get(`/exports/${job.id}`))).state, 'running');
  await refused(admin.get(job.filePath), 409, 'conflict');
  server.clock.advance(MINUTE);
  assert.equal((await ok(admin.get(`/exports/${job.id}`))).state, 'failed');
  await refused(admin.get(job.filePath), 409, 'conflict');
});

test('a request that is sent again gives the first job, and its id is no other team’s', async () => {
  const { server, admin } = await setUp();
  const request = { ...REQUEST, id: randomUUID() };
  const { job } = await exportFile(admin, 'attendance', 'csv', request);
  server.clock.advance(MINUTE);
  assert.deepEqual(await ok(admin.post('/exports', request)), job);
  await refused((await server.addTeam()).admin.post('/exports', request), 409, 'id_taken');
  assert.equal((await server.db.selectFrom('exports').selectAll().execute()).length, 1);
});

test('however many exports one team asks for, another team’s does not wait', async () => {
  const queue = createTeamQueue();
  const started = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const ask = (team) => queue.run(team, () => () => started.push(team) && held);
  const outcomes = Promise.allSettled([...Array(50).fill('busy'), 'other'].map(ask));
  await nextTurn();
  assert.deepEqual(started, ['busy', 'other']);
  release();
  const refusals = (await outcomes).filter(({ reason }) => reason?.code === 'too_many_tries');
  assert.deepEqual([started.length, refusals.length], [11, 40]);
});

test('exports stop while the disk still has room for punches', async () => {
  const { server, admin, member } = await setUp({ gateways: { freeBytesIn: () => 100e6 } });
  await refused(admin.post('/exports', REQUEST), 507, 'disk_full');
  const [{ rejectReason }] = await sendPunches(server, member, [['clock_in', '2026-03-10T08:00Z']]);
  assert.equal(rejectReason, null);
});

test('a page too large to print is refused, and leaves no file', async () => {
  const { server, folder, owner, admin, member } = await setUp();
  const sites = [];
  for (let number = 0; number < 900; number++) {
    sites.push(await ok(admin.post('/sites', { name: `Site ${number}` })));
  }
  const start = Date.parse('2026-03-09T00:00Z');
  const round = sites.map(({ id }, at) => [
    at === 0 ? 'clock_in' : 'site_switch',
    new Date(start + at * MINUTE).toISOString(),
    { siteId: id },
  ]);
  for (const person of [owner, admin, member]) {
    await sendPunches(server, person, round.slice(0, 450));
    await sendPunches(server, person, round.slice(450));
  }
  const year = { periodStart: addDays(MARCH.periodEnd, -365), type: 'site_sheet', format: 'pdf' };
  const job = await endOf(admin, await ok(admin.post('/exports', { ...REQUEST, ...year })));
  assert.deepEqual([job.state, job.failure.error], ['failed', 'too_large']);
  assert.deepEqual(await readdir(folder), []);
});

test('a job with nowhere to write fails', async () => {
  const { admin, folder } = await setUp();
  await writeFile(folder, '');
  assert.equal((await ok(admin.post('/exports', REQUEST))).state, 'failed');
});

test('a failure in the writing thread is reported, in each format', async () => {
  const { server, org, folder } = await setUp();
  await mkdir(folder);
  const scope = { ...(await readScope(server.db, org.id, MARCH)), now: server.clock() };
  for (const format of ['csv', 'xlsx', 'pdf']) {
    const writing = writeReport(
      server.db,
      { ...scope, ...REQUEST, format },
      { path: folder, onRows() {} },
    );
    await assert.rejects(writing, /EISDIR/);
  }
});

test('files are cleared away after a week', async () => {
  const { server, admin, folder } = await setUp();
  const old = await exportFile(admin, 'attendance', 'csv');
  server.clock.advance(7 * DAY - MINUTE);
  const recent = await exportFile(admin, 'attendance', 'csv');
  await ok(admin.get(old.job.filePath));
  server.clock.advance(MINUTE);
  await refused(admin.get(old.job.filePath), 404, 'not_found');

  const restarted = buildApp({ db: server.db, clock: server.clock, ...server.storage });
  await restarted.ready();
  await restarted.close();
  assert.deepEqual(await readdir(folder), [recent.job.id]);
});

test('the checks name the period’s open shifts and flagged days', async () => {
  const { server, owner, admin, member } = await setUp();
  await sendPunches(server, member, [['clock_in', '2026-03-09T08:00Z']]);
  await sendPunches(server, admin, [['clock_in', '2026-03-10T08:00Z']]);
  await sendPunches(server, owner, [
    ['clock_in', '2026-03-10T08:00Z'],
    ['clock_out', '2026-03-10T09:00Z'],
  ]);
  const check = async (from, to) =>
    (await ok(admin.get(`/exports/checks?from=${from}&to=${to}`))).days;
  const open = { memberId: admin.memberId, date: '2026-03-10', open: true, flags: [] };
  const flagged = {
    ...{ memberId: member.memberId, date: '2026-03-09' },
    ...{ open: false, flags: ['missing_clock_out'] },
  };
  assert.deepEqual(await check('2026-03-01', '2026-03-31'), [open, flagged]);
  assert.deepEqual(await check('2026-03-01', '2026-03-09'), [flagged]);
  assert.deepEqual(await check('2026-03-10', '2026-03-31'), [open]);
});

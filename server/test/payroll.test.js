import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#rules';

import { addCrew, at, punch, shiftOn } from './support/log.js';
import { exportFile, exportLines, exportPage, exportWorkbook } from './support/reports.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();

const FIRST_WEEK = { periodStart: '2026-03-01', periodEnd: '2026-03-07' };
const SINCE_THEN = { periodStart: '2026-03-08', periodEnd: '2026-03-10' };

/** Mia worked at site A on March 2. `changes()` gives `[date, worked, early, overtime]` of each. */
async function setUp(settings) {
  const crew = await addCrew(server, settings);
  const shift = shiftOn(2, '08:00', '17:00', { siteId: crew.A });
  await crew.send(...shift);
  const check = ({ periodStart, periodEnd } = FIRST_WEEK) =>
    ok(crew.admin.get(`/exports/checks?from=${periodStart}&to=${periodEnd}`));
  return {
    ...crew,
    shift,
    check,
    pay: async (rest) =>
      (await exportFile(crew.admin, 'attendance', 'csv', { ...FIRST_WEEK, ...rest })).job,
    changes: async () =>
      (await check()).changes.map(({ date, sinceExport: { exportedAt, ...minutes } }) => [
        date,
        ...Object.values(minutes),
      ]),
  };
}

test('hours that arrive for an exported date are listed, with their cause, until accepted', async () => {
  const crew = await setUp();
  assert.equal((await crew.pay()).recorded, true);
  assert.deepEqual(await crew.changes(), []);

  server.clock.advance(90 * MINUTE);
  await crew.send(...shiftOn(3, '14:00', '17:30'));
  const sinceExport = { exportedAt: at('20:00'), workedMin: 210, earlyMin: 0, overtimeMin: 30 };
  const listed = (await crew.review()).days.find(({ date }) => date === '2026-03-03');
  assert.deepEqual(listed.sinceExport, sinceExport);
  assert.equal(
    listed.causes.find(({ flag }) => flag === 'changed_after_export').cause.op,
    'punches',
  );
  assert.deepEqual(
    (await crew.days()).map((day) => day.sinceExport),
    [null, sinceExport],
  );

  await crew.accept('2026-03-03');
  assert.deepEqual(await crew.changes(), []);
  await crew.send(...shiftOn(3, '09:00', '10:00'));
  assert.deepEqual(await crew.changes(), [['2026-03-03', 60, 0, 0]]);
});

test('a shift that is voided, moved, relabelled or put back shows just that', async () => {
  const crew = await setUp();
  const [clockIn, clockOut] = crew.shift;
  const moveTo = (day) =>
    crew.correct(
      { op: 'edit', punchId: clockIn.id, deviceTime: at('08:00', day) },
      { op: 'edit', punchId: clockOut.id, deviceTime: at('17:00', day) },
    );
  await crew.pay();
  await ok(moveTo(4));
  assert.deepEqual(await crew.changes(), [
    ['2026-03-02', -540, 0, 0],
    ['2026-03-04', 540, 0, 0],
  ]);
  await ok(moveTo(2));
  assert.deepEqual(await crew.changes(), []);
  await ok(crew.correct({ op: 'edit', punchId: clockIn.id, siteId: crew.B }));
  assert.deepEqual(await crew.changes(), [['2026-03-02', 0, 0, 0]]);
  await ok(crew.correct(...crew.shift.map(({ id }) => ({ op: 'void', punchId: id }))));
  assert.deepEqual(await crew.changes(), [['2026-03-02', -540, 0, 0]]);
});

test('a second file keeps the first figures, unless it replaces the earlier one', async () => {
  const crew = await setUp();
  await crew.pay();
  await crew.send(...shiftOn(3));
  await crew.pay();
  assert.deepEqual(await crew.changes(), [['2026-03-03', 540, 0, 0]]);
  await crew.pay({ settle: true, memberIds: [crew.admin.memberId] });
  assert.equal((await crew.changes()).length, 1);
  await crew.pay({ settle: true });
  assert.deepEqual(await crew.changes(), []);
  assert.deepEqual((await crew.check()).exported.map(({ wholeTeam }) => wholeTeam).sort(), [
    false,
    true,
    true,
    true,
  ]);
});

test('only attendance of all sites, up to today, is recorded, and only for its members', async () => {
  const crew = await setUp();
  const others = [{ siteIds: [crew.A] }, { periodEnd: '2026-03-11' }, { type: 'site_sheet' }];
  for (const rest of others) {
    assert.equal((await crew.pay(rest)).recorded, false);
    const request = { type: 'attendance', format: 'csv', ...FIRST_WEEK, ...rest, settle: true };
    await refused(crew.admin.post('/exports', request), 400, 'invalid_input');
  }
  await crew.pay({ memberIds: [crew.admin.memberId] });
  await crew.send(...shiftOn(3));
  assert.deepEqual(await crew.changes(), []);
});

test('a shift that was open in the file is listed as it runs on', async () => {
  const crew = await setUp();
  await crew.send(punch('clock_in', at('18:00')));
  await crew.pay(SINCE_THEN);
  assert.deepEqual(await crew.changes(), []);
  server.clock.advance(HOUR);
  assert.deepEqual(await crew.changes(), [['2026-03-10', 60, 0, 60]]);
  await crew.send(punch('clock_out', at('20:00')));
  assert.deepEqual(await crew.changes(), []);
});

test('a late clock-in that never gets its clock-out ends as missing, and not as a change', async () => {
  const crew = await setUp();
  await crew.pay(SINCE_THEN);
  await crew.send(punch('clock_in', at('19:00')));
  assert.deepEqual(await crew.changes(), [['2026-03-10', 60, 0, 60]]);
  server.clock.advance(20 * HOUR);
  assert.deepEqual(await crew.changes(), []);
  const [{ flags }] = (await crew.review()).days;
  assert.deepEqual(flags, ['missing_clock_out']);
});

test('someone who joins later was paid nothing by the whole team’s file', async () => {
  const crew = await setUp();
  await crew.pay();
  server.clock.advance(MINUTE);
  const { memberId } = await crew.addMember('Noor');
  const changes = shiftOn(5).map(({ type, deviceTime }) => ({ op: 'add', type, deviceTime }));
  await ok(crew.admin.post('/corrections', { memberId, reason: 'Began early', changes }));
  assert.deepEqual(await crew.changes(), [['2026-03-05', 540, 0, 0]]);
});

test('the next file lists earlier changes apart from its totals, and the CSV leaves them out', async () => {
  const crew = await setUp();
  await crew.pay();
  await crew.send(...shiftOn(3, '14:00', '17:30'), ...shiftOn(9, '08:00', '09:40'));
  await ok(crew.member.post('/days/2026-03-09/note', { note: '=Rain' }));

  const [rows, totals, earlier] = (await exportWorkbook(crew.admin, 'attendance', SINCE_THEN))
    .worksheets;
  assert.equal(rows.getCell('M2').value, '=Rain');
  assert.deepEqual(
    [totals.getCell('H1').value, totals.getCell('H3').value],
    ['worked (hours)', 1.67],
  );
  assert.equal(earlier.name, 'Changes to earlier periods');
  assert.deepEqual(earlier.getRow(2).values.slice(4), [
    ...['+3h 30m, overtime +30m', 'Punches arrived after the export'],
    ...[210, 0, 30, 3.5, 0, 0.5],
  ]);
  const page = await exportPage(crew.admin, 'attendance', SINCE_THEN);
  assert.match(page, /Totals<.*>1\.67<.*Changes to earlier periods<.*>2026-03-03<.*>3\.50</s);
  assert.deepEqual((await exportLines(crew.admin, 'attendance', SINCE_THEN)).slice(1), [
    '2026-03-09,Mia,No site,,2026-03-09 08:00,2026-03-09 09:40,0,100,0,0,,',
  ]);
});

test('the check names silent phones, unpaid shifts, requests, new sites and time with no site', async () => {
  const crew = await setUp();
  const { memberId, owner, admin } = crew;
  const elm = { siteId: randomUUID(), siteName: '14 Elm Road' };
  await crew.send(...shiftOn(3, '08:00', '09:00'), ...shiftOn(4, '08:00', '09:00', elm));
  await crew.send(punch('clock_in', at('08:00', 5), { siteId: crew.A }));
  for (const { date } of (await crew.review()).days) await crew.accept(date);
  await ok(crew.member.post('/requests', { date: '2026-03-02', reason: 'I left later' }));
  server.clock.set(at('09:00', 12));
  for (const person of [owner, admin]) await ok(person.get('/sync?since=0'));

  const check = await crew.check();
  assert.deepEqual(check.days, [
    { memberId, date: '2026-03-02', open: false, flags: ['fix_requested'] },
  ]);
  assert.deepEqual(check.uncounted, [{ memberId, date: '2026-03-05' }]);
  assert.deepEqual(check.noSite, [{ memberId, date: '2026-03-03', minutes: 60 }]);
  assert.deepEqual(
    check.newSites.map(({ name }) => name),
    [elm.siteName],
  );
  assert.deepEqual(check.silent, []);
  for (const periodEnd of ['2026-03-11', '2026-03-31']) {
    const { silent } = await crew.check({ ...FIRST_WEEK, periodEnd });
    assert.deepEqual(silent, [{ memberId, lastSeenAt: at('20:00') }]);
  }
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { shiftOn } from './support/log.js';
import { addPaidCrew } from './support/pay.js';
import { exportFile, exportLines, exportPage, exportWorkbook } from './support/reports.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();

const HEADER =
  'payroll id,member,regular hours,overtime hours,total hours,of which early,of which adjustments';

const of = ({ id }) => ({ payRunId: id, periodStart: undefined, periodEnd: undefined });

test('the CSV has a row a person, whose regular and overtime hours add up as printed', async () => {
  const { work, pay, admin, memberId } = await addPaidCrew(server);
  await ok(admin.post(`/members/${memberId}`, { payrollId: '007', displayName: '=Mia' }));
  const shift = await work(2, '07:40', '17:20');
  const first = await pay();
  assert.deepEqual(await exportLines(admin, 'pay_run', of(first)), [
    HEADER,
    "007,'=Mia,9.34,0.33,9.67,0.33,0.00",
  ]);
  await shift.endAt('16:00');
  assert.deepEqual(await exportLines(admin, 'pay_run', of(await pay())), [
    HEADER,
    "007,'=Mia,-1.00,-0.33,-1.33,0.00,-1.33",
  ]);
});

test('the files read the same after names, hours and the zone have changed', async () => {
  const { work, pay, admin, owner, member, memberId } = await addPaidCrew(server);
  const shift = await work(2);
  const run = await pay();
  const read = async () => [
    await exportLines(admin, 'pay_run', of(run)),
    await exportPage(admin, 'pay_run', of(run)),
  ];
  const then = await read();
  assert.match(then[1], /Pay run 1, 2026-03-02 to 2026-03-10.*Test Crew · made 2026-03-10 20:00/);
  assert.match(then[1], /Mia.*8\.00.*Total.*Lines.*2026-03-02.*480/s);

  await shift.endAt('18:00');
  await ok(member.post(`/members/${memberId}`, { displayName: 'Olive' }));
  await ok(admin.post(`/members/${memberId}`, { payrollId: 'X1' }));
  await ok(owner.post('/settings', { name: 'New Crew', timeZone: 'Asia/Tokyo' }));
  server.clock.set('2027-03-10T09:00:00Z');
  assert.deepEqual(await read(), then);
});

test('Excel totals the printed rows, tells namesakes apart and adds the lines', async () => {
  const { work, pay, admin, addMember } = await addPaidCrew(server);
  await work(2, '08:00', '08:20');
  for (const name of ['Mia', 'Noor']) {
    server.clock.advance(60_000);
    await ok((await addMember(name)).post('/punches', { punches: shiftOn(3, '08:00', '08:20') }));
  }
  const run = await pay();
  const [people, lines] = (await exportWorkbook(admin, 'pay_run', of(run))).worksheets;
  assert.deepEqual(people.getColumn(2).values.slice(2, 5), [
    'Mia (joined 2026-03-10 20:00)',
    'Mia (joined 2026-03-10 20:01)',
    'Noor',
  ]);
  assert.deepEqual(people.getColumn(5).values.slice(2), [0.33, 0.33, 0.33, 0.99]);
  assert.deepEqual(lines.getColumn(4).values.slice(1), ['worked (minutes)', 20, 20, 20]);

  const { job, headers } = await exportFile(admin, 'pay_run', 'csv', of(run));
  assert.deepEqual([job.payRunId, job.rowCount], [run.id, 3]);
  assert.match(headers['content-disposition'], /pay-run_2026-03-02_2026-03-10\.csv/);
});

test("only a run of one's own team has a file", async () => {
  const { work, pay, admin } = await addPaidCrew(server);
  await work(2);
  const request = { type: 'pay_run', format: 'csv', payRunId: (await pay()).id };
  await refused((await server.addTeam()).admin.post('/exports', request), 404, 'not_found');
  await refused(admin.post('/exports', { ...request, payRunId: randomUUID() }), 404, 'not_found');
  for (const type of ['pay_run', 'attendance']) {
    await refused(admin.post('/exports', { type, format: 'csv' }), 400, 'invalid_input');
  }
});

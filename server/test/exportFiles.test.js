import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SCHEDULE_STATUSES } from '#rules';

import {
  exportLines,
  exportPage,
  exportWorkbook,
  fillOf,
  minutesIn,
  rowsIn,
  sendPunches,
} from './support/reports.js';
import { ok, startServer } from './support/server.js';

const server = await startServer({ now: '2026-03-31T20:00:00Z' });

const HEADER =
  'date,member,site,vehicle,in,out,break,worked,early,overtime,punch location,distance';
const AWKWARD = ['=1+1', '@crew', '<b>', '第2工区, "Süd"', '현장', 'Участок', '-5', '_x0041_'];

const at = (day, time, offset = 'Z') => `2026-03-${String(day).padStart(2, '0')}T${time}${offset}`;
const addSite = ({ admin }, name, rest) => ok(admin.post('/sites', { name, ...rest }));
const work = (person, day, rest) =>
  sendPunches(server, person, [
    ['clock_in', at(day, '07:30'), rest],
    ['break_start', at(day, '12:00')],
    ['break_end', at(day, '13:00')],
    ['clock_out', at(day, '18:00')],
  ]);

test('attendance has a row per segment, on the team’s clock', async () => {
  const team = await server.addTeam({ timeZone: 'Australia/Sydney', locationEnabled: true });
  const quay = await addSite(team, 'Quay', { lat: -33.8688, lng: 151.2093 });
  const depot = await addSite(team, 'Depot');
  const van = await ok(team.admin.post('/vehicles', { name: 'Van 1' }));
  const sydney = (day, time) => at(day, time, '+11:00');
  const near = { lat: -33.867, lng: 151.2093 };
  await sendPunches(server, team.member, [
    ['clock_in', sydney(2, '07:30'), { siteId: quay.id, vehicleId: van.id, ...near }],
    ['travel_start', sydney(2, '11:00'), { siteId: depot.id, vehicleId: van.id }],
    ['arrive', sydney(2, '11:20')],
    ['break_start', sydney(2, '12:00')],
    ['break_end', sydney(2, '13:00')],
    ['clock_out', sydney(2, '18:00'), near],
    ['clock_in', sydney(3, '22:00'), { siteId: quay.id, ...near }],
    ['clock_out', sydney(4, '02:00'), { lat: quay.lat, lng: quay.lng }],
    ['clock_in', sydney(5, '08:00')],
  ]);
  assert.deepEqual(await exportLines(team.admin, 'attendance'), [
    HEADER,
    '2026-03-02,Mia,Quay,Van 1,2026-03-02 07:30,2026-03-02 11:00,0,210,30,0," -33.86700, 151.20930",200',
    '2026-03-02,Mia,Travel to Depot,Van 1,2026-03-02 11:00,2026-03-02 11:20,0,20,0,0,,',
    '2026-03-02,Mia,Depot,,2026-03-02 11:20,2026-03-02 18:00,60,340,0,60," -33.86700, 151.20930",',
    '2026-03-03,Mia,Quay,,2026-03-03 22:00,2026-03-04 02:00,0,240,0,240," -33.86700, 151.20930; -33.86880, 151.20930","200; 0"',
    '2026-03-05,Mia,No site,,2026-03-05 08:00,,0,0,0,0,,',
  ]);
});

test('every column sums to the days that the app shows, with leavers and archived sites', async () => {
  const team = await server.addTeam();
  const { admin, member } = team;
  const site = await addSite(team, 'Old yard');
  await work(member, 2, { siteId: site.id });
  await sendPunches(server, member, [
    ['travel_start', at(31, '06:10:59'), { siteId: site.id }],
    ['arrive', at(31, '06:41:01')],
    ['site_switch', at(31, '09:07:30')],
  ]);
  await ok(admin.post(`/sites/${site.id}`, { archived: true }));
  await ok(admin.post(`/members/${member.memberId}`, { active: false }));

  const query = `from=2026-03-01&to=2026-03-31&memberId=${member.memberId}`;
  const { days } = await ok(admin.get(`/days?${query}`));
  const shown = (name) => days.reduce((sum, day) => sum + day[name], 0);
  const sumOf = (lines, column) =>
    lines.slice(1).reduce((sum, line) => sum + Number(line.split(',').at(column)), 0);
  const rows = await exportLines(admin, 'attendance');
  assert.deepEqual(
    [6, 7, 8, 9].map((column) => sumOf(rows, column)),
    ['breakMin', 'workedMin', 'earlyMin', 'overtimeMin'].map(shown),
  );
  const sheet = await exportLines(admin, 'site_sheet');
  assert.equal(sumOf(sheet, -3) + sumOf(sheet, -2), 1400);
  assert.deepEqual([shown('workedMin'), shown('travelMin')], [1400, sumOf(sheet, -2)]);
});

test('in Excel, dates and durations are real values, and 22 days total 209 hours', async () => {
  const { admin, member } = await server.addTeam();
  for (let day = 1; day <= 22; day++) await work(member, day);
  await work(admin, 1);
  const workbook = await exportWorkbook(admin, 'attendance');
  const [rows, totals] = workbook.worksheets;
  assert.equal(rows.getRow(1).values.slice(1).join(), `${HEADER},note`);
  assert.deepEqual(rows.getCell('A3').value, new Date('2026-03-01'));
  assert.deepEqual(rows.getCell('E3').value, new Date(at(1, '07:30')));
  assert.equal(minutesIn(rows.getCell('H3')), 570);
  assert.deepEqual(totals.getRow(3).values.slice(1, 3), ['Mia', 22]);
  assert.deepEqual(
    [minutesIn(totals.getCell('D3')), totals.getCell('D3').numFmt],
    [209 * 60, '[h]:mm'],
  );
  assert.equal(minutesIn(totals.getCell('D4')), 23 * 570);
  assert.match(await exportPage(admin, 'attendance'), /<h2>Totals<.*>Mia<.*>209:00</s);
});

test('a total of decimal hours is the sum of the printed rows', async () => {
  const team = await server.addTeam();
  const { id: siteId } = await addSite(team, 'Quay');
  for (const person of [team.admin, team.member, await team.addMember('Noor')]) {
    await sendPunches(server, person, [
      ['clock_in', at(2, '09:00'), { siteId }],
      ['clock_out', at(2, '09:20')],
    ]);
  }
  for (const type of ['attendance', 'site_sheet']) {
    const cells = rowsIn((await exportWorkbook(team.admin, type)).worksheets.at(-1)).flat();
    const hours = cells.filter(({ numFmt, value }) => numFmt === '0.00' && value > 0);
    assert.deepEqual(
      hours.map(({ value }) => value),
      [0.33, 0.33, 0.33, 0.99],
    );
    assert.match(await exportPage(team.admin, type), /(>0\.33<.*){3}>0\.99</s);
  }
});

test('awkward names stay text in every format', async () => {
  const team = await server.addTeam({ name: '<i>Crew' });
  for (const [index, name] of AWKWARD.entries()) {
    await work(team.member, index + 1, { siteId: (await addSite(team, name)).id });
  }
  const lines = (await exportLines(team.admin, 'attendance')).slice(1);
  assert.deepEqual(
    lines.map((line) => /Mia,(.*),,2026/.exec(line)[1]),
    ["'=1+1", "'@crew", '<b>', '"第2工区, ""Süd"""', '현장', 'Участок', "'-5", '_x0041_'],
  );
  const [sheet] = (await exportWorkbook(team.admin, 'attendance')).worksheets;
  assert.deepEqual(sheet.getColumn(3).values.slice(2), AWKWARD);
  for (const type of ['attendance', 'site_sheet']) {
    const page = await exportPage(team.admin, type);
    assert.doesNotMatch(page, /<[bi]>/);
    assert.match(page, />&lt;b&gt;</);
    assert.match(page, />第2工区, &quot;Süd&quot;</);
  }
});

test('namesakes are told apart, and members and sites can be chosen', async () => {
  const team = await server.addTeam();
  const { admin, member } = team;
  const twin = await team.addMember('Mia');
  const site = await addSite(team, 'Quay');
  await work(member, 2, { siteId: site.id });
  await work(twin, 2);
  const namesIn = async (rest) =>
    (await exportLines(admin, 'attendance', rest)).slice(1).map((line) => line.split(',')[1]);
  const [first, second] = [member, twin].map(({ email }) => `Mia (${email})`);
  assert.deepEqual((await namesIn()).sort(), [first, second].sort());
  assert.deepEqual(await namesIn({ memberIds: [twin.memberId] }), [second]);
  assert.deepEqual(await namesIn({ siteIds: [site.id] }), [first]);
});

test('sites of one name are told apart in a file, with or without an address', async () => {
  const team = await server.addTeam();
  const places = [['Yard'], ['Yard'], ['Mill', '1 Quay'], ['Mill', '2 Quay']];
  for (const [index, [name, address]] of places.entries()) {
    await work(team.member, index + 1, { siteId: (await addSite(team, name, { address })).id });
  }
  assert.deepEqual(
    (await exportLines(team.admin, 'site_sheet')).slice(1).map((line) => line.split(',')[0]),
    ['Mill (1 Quay)', 'Mill (2 Quay)', 'Yard (1)', 'Yard (2)'],
  );
});

test('one site’s rows carry only the early time and overtime worked there, and no note', async () => {
  const team = await server.addTeam();
  const [quay, depot] = [await addSite(team, 'Quay'), await addSite(team, 'Depot')];
  await sendPunches(server, team.member, [
    ['clock_in', at(2, '07:00'), { siteId: depot.id }],
    ['site_switch', at(2, '07:20'), { siteId: quay.id }],
    ['site_switch', at(2, '18:30'), { siteId: depot.id }],
    ['clock_out', at(2, '19:00')],
  ]);
  await ok(team.member.post('/days/2026-03-02/note', { note: 'Depot was locked' }));
  const minutesAt = async ({ id }) =>
    (await exportLines(team.admin, 'attendance', { siteIds: [id] }))
      .slice(1)
      .map((line) => line.split(',').slice(7, 10).join());
  assert.deepEqual(await minutesAt(quay), ['670,40,90']);
  assert.deepEqual(await minutesAt(depot), ['20,20,0', '30,0,30']);
  const [sheet] = (await exportWorkbook(team.admin, 'attendance', { siteIds: [quay.id] }))
    .worksheets;
  assert.equal(sheet.getRow(1).values.slice(1).join(), HEADER);
});

test('the schedule keeps the chart’s bars and colours', async () => {
  const team = await server.addTeam({ scheduleEnabled: true });
  const { admin, member } = team;
  const { id: siteId } = await addSite(team, 'Quay');
  const plan = (workType, startDate, endDate) =>
    ok(admin.post('/schedule-items', { siteId, workType, startDate, endDate, status: 'delayed' }));
  await plan('Roof', '2026-02-25', '2026-03-02');
  await plan('Later', '2026-04-01', '2026-04-02');
  for (const day of [2, 3]) await work(member, day, { siteId, workType: 'Roof' });

  assert.deepEqual(await exportLines(admin, 'schedule'), [
    'site,work type,status,start,end,actual start,actual end,progress,days over',
    'Quay,Roof,Delayed,2026-02-25,2026-03-02,2026-03-02,2026-03-03,Overrun,1',
  ]);
  const [sheet] = (await exportWorkbook(admin, 'schedule')).worksheets;
  const barIn = (row) => [...'JKLM'].map((name) => fillOf(sheet.getCell(name + row)));
  const { color } = SCHEDULE_STATUSES.delayed;
  assert.deepEqual(barIn(2), [color, color, null, null]);
  assert.deepEqual(barIn(3), [null, '#15803D', '#DC2626', null]);
  const page = await exportPage(admin, 'schedule');
  const bars = [...page.matchAll(/class="day bar" style="background-color:(#\w+)/g)];
  assert.deepEqual(
    bars.map(([, fill]) => fill),
    [color, color, '#15803D', '#DC2626'],
  );
});

test('a printed schedule has an item only in its own months, and a month fits a page', async () => {
  const team = await server.addTeam({ scheduleEnabled: true });
  const { admin } = team;
  const { id: siteId } = await addSite(team, 'Quay');
  for (const [workType, date] of Object.entries({ Roof: '2026-03-02', Paint: '2026-04-20' })) {
    await ok(admin.post('/schedule-items', { siteId, workType, startDate: date, endDate: date }));
  }
  const page = await exportPage(admin, 'schedule', { periodEnd: '2026-04-30' });
  const lanesIn = (table) => table.match(/Roof|Paint/g);
  assert.deepEqual(page.split('<table').slice(1).map(lanesIn), [['Roof'], ['Paint']]);

  // 149 characters fill a page at full size, and 11 points still read at two thirds of it.
  const [{ columns }] = (await exportWorkbook(admin, 'schedule')).worksheets;
  assert.ok(columns.reduce((sum, { width }) => sum + width, 0) <= 149 * 1.5);
});

test('totals and other short tables are not broken across pages', async () => {
  const team = await server.addTeam();
  await work(team.member, 2, { siteId: (await addSite(team, 'Quay')).id });
  const page = await exportPage(team.admin, 'attendance');
  assert.match(page, /\.whole \{ break-inside: avoid \}.*<\/h2><table class="whole">/s);
  assert.match(await exportPage(team.admin, 'site_sheet'), /<table class="days whole">/);
});

test('an empty period gives headers only', async () => {
  const { admin } = await server.addTeam();
  for (const type of ['attendance', 'site_sheet', 'schedule']) {
    assert.equal((await exportLines(admin, type)).length, 1);
    assert.equal((await exportWorkbook(admin, type)).worksheets[0].rowCount, 1);
    const page = await exportPage(admin, type);
    assert.match(page, /<th.*No records/s);
    assert.doesNotMatch(page, /<td/);
  }
});

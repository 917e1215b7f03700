import assert from 'node:assert/strict';
import { test } from 'node:test';

import { colorOfSite } from '#rules';

import { at, nameSites } from './support/log.js';
import {
  endOf,
  exportLines,
  exportPage,
  exportWorkbook,
  fillOf,
  MARCH,
  minutesIn,
  rowsIn,
  sendPunches,
} from './support/reports.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer({ now: '2026-03-31T20:00:00Z' });

const FIRST_DAYS = { periodEnd: '2026-03-03' };

const addSite = ({ admin }, name, rest) => ok(admin.post('/sites', { name, ...rest }));
const work = (person, day, rest) =>
  sendPunches(server, person, [
    ['clock_in', at('08:00', day), rest],
    ['clock_out', at('17:30', day)],
  ]);

function printedAs(cell) {
  if (cell.numFmt === '0.00') return cell.value.toFixed(2);
  if (!cell.numFmt) return cell.value;
  const minutes = minutesIn(cell);
  const mark = cell.numFmt.includes('*') ? '*' : '';
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}${mark}`;
}

/** The words of each sheet to sign, in each format that has them. */
const SHEETS_IN = {
  PDF: async ({ admin }, rest) =>
    (await exportPage(admin, 'site_sheet', rest))
      .split('<section class="sheet">')
      .slice(1)
      .map((html) => html.replace(/(<[^>]*>|\s)+/g, ' ')),
  Excel: async ({ admin }, rest) =>
    (await exportWorkbook(admin, 'site_sheet', rest)).worksheets.map((sheet) =>
      rowsIn(sheet).flat().map(printedAs).join(' '),
    ),
};

test('the site sheet has members by dates, travel apart, in each site’s colour', async () => {
  const team = await server.addTeam();
  const { admin, member } = team;
  const [quay, depot] = [await addSite(team, 'Quay'), await addSite(team, 'Depot')];
  for (const person of [admin, member]) await work(person, 1, { siteId: quay.id });
  await sendPunches(server, member, [
    ['clock_in', at('08:00', 3), { siteId: quay.id }],
    ['site_switch', at('09:00', 3)],
    ['travel_start', at('09:45', 3), { siteId: depot.id }],
    ['clock_out', at('10:05', 3)],
  ]);
  assert.deepEqual(await exportLines(admin, 'site_sheet', FIRST_DAYS), [
    'site,member,2026-03-01,2026-03-02,2026-03-03,on site,travel,person-days',
    'Depot,Mia,,,,0,20,0',
    'Quay,Adam,570,,,570,0,1',
    'Quay,Mia,570,,60,630,0,2',
    'No site,Mia,,,45,45,0,1',
  ]);
  const sheet = (await exportWorkbook(admin, 'site_sheet', FIRST_DAYS)).getWorksheet('Quay');
  const rows = rowsIn(sheet);
  assert.equal(fillOf(rows[2][0]), colorOfSite(quay));
  assert.equal(rows.at(-2).map(printedAs).join(' '), 'Total 19:00 1:00 20:00 0:00 3 20.00 0.00');
  const page = await exportPage(admin, 'site_sheet', { periodEnd: '2026-04-15' });
  assert.match(page, /print-color-adjust: exact/);
  assert.match(
    page,
    new RegExp(`background-color:${colorOfSite(quay)}.*Quay.*2026-03-01 to 2026-03-16`),
  );
});

for (const [format, sheetsOf] of Object.entries(SHEETS_IN)) {
  test(`in ${format}, each client’s sheet stands alone, with the firm, its address and lines to sign`, async () => {
    const team = await server.addTeam({ name: 'Brightway' });
    const quay = await addSite(team, 'Quay', { address: '1 Dock Road' });
    const depot = await addSite(team, 'Depot');
    for (const day of [2, 20]) await work(team.member, day, { siteId: quay.id });
    await work(team.admin, 3, { siteId: depot.id });

    const [first, second] = await sheetsOf(team);
    assert.match(
      first,
      /2026-03-01 to 2026-03-31 Brightway.*Depot.*Adam 9:30 .*Name Date Signature/s,
    );
    assert.doesNotMatch(first, /Quay|Mia|\*/);
    assert.match(
      second,
      /Quay 1 Dock Road .*Total 9:30 .*Whole period.*Total 9:30 19:00 0:00 2 19.00/s,
    );
    assert.deepEqual(await sheetsOf(team, { siteIds: [quay.id] }), [second]);
  });

  test(`in ${format}, a client’s two sites have one sheet and one total, and an open shift is marked`, async () => {
    const team = await server.addTeam();
    const [quay, annex, other] = [
      await addSite(team, 'Quay'),
      await addSite(team, 'Annex'),
      await addSite(team, 'Other'),
    ];
    await work(team.member, 2, { siteId: annex.id });
    await work(team.member, 3, { siteId: other.id });
    await sendPunches(server, team.member, [
      ['clock_in', at('16:00', 31), { siteId: annex.id }],
      ['site_switch', at('17:00', 31), { siteId: quay.id }],
    ]);
    const [sheet, ...more] = await sheetsOf(team, { siteIds: [quay.id, annex.id] });
    assert.deepEqual(more, []);
    assert.doesNotMatch(sheet, /Other/);
    assert.match(sheet, /Mia 1:00 10:30 .*Mia 3:00\* 3:00 /s);
    assert.match(
      sheet,
      /Annex 10:30 .* Quay 3:00 .* Total 13:30 0:00 3 13.50 0.00 \* Not clocked out/,
    );
    assert.equal(sheet.match(/Signature/g).length, 1);
    assert.equal(
      (await exportLines(team.admin, 'site_sheet', { siteIds: [quay.id, annex.id] })).length,
      3,
    );
  });
}

test('in Excel a month fits the page’s width at a size that can be read, under tabs that Excel takes', async () => {
  const team = await server.addTeam();
  const long = 'Harbour Dental Surgery and Car Park';
  for (const [index, name] of ['History', "'A/B: [1]?'", `${long} 1`, `${long} 2`].entries()) {
    const { id: siteId } = await addSite(team, name);
    for (const day of [1, 20]) await work(team.member, day + index, { siteId });
  }
  const { worksheets } = await exportWorkbook(team.admin, 'site_sheet');
  assert.deepEqual(
    worksheets.map(({ name }) => name),
    ['A B 1', 'Harbour Dental Surgery and Car', 'Harbour Dental Surgery and (2)', 'History (2)'],
  );
  // At 11 points, A4 landscape holds about 150 characters.
  const characters = worksheets[0].columns.reduce((sum, { width }) => sum + width, 0);
  assert.ok((11 * 150) / characters > 9, `${characters} characters wide`);
});

test('the check of a client’s sheet names only the days, phones and new sites that bear on it', async () => {
  const team = await server.addTeam();
  const { admin, member } = team;
  const [quay, depot] = [await addSite(team, 'Quay'), await addSite(team, 'Depot')];
  await work(member, 2, { siteId: quay.id });
  await work(member, 3, { siteName: 'Elm Road' });
  await work(member, 4);
  await sendPunches(server, member, [['clock_in', at('08:00', 5), { siteId: quay.id }]]);
  await sendPunches(server, admin, [['clock_in', at('08:00', 31), { siteId: depot.id }]]);
  await team.addMember('Noor');
  const check = (query) => admin.get(`/exports/checks?from=2026-03-01&to=2026-03-31${query}`);
  const namedBy = async (query) =>
    [
      ...new Set(
        Object.values(await ok(check(query)))
          .flat()
          .map((one) => one.date ?? one.name ?? one.memberId),
      ),
    ].sort();

  assert.ok((await namedBy('')).includes('Elm Road'));
  assert.deepEqual(await namedBy(`&siteIds=${quay.id}`), ['2026-03-02', '2026-03-05']);
  assert.deepEqual(await namedBy(`&siteIds=${quay.id},${depot.id}`), [
    '2026-03-02',
    '2026-03-05',
    '2026-03-31',
  ]);
  const foreign = await addSite(await server.addTeam(), 'Quay');
  await refused(check(`&siteIds=${foreign.id}`), 404, 'not_found');
});

test('Excel refuses more sites than it can give tabs to, and CSV takes them', async () => {
  const { admin, member } = await server.addTeam();
  await nameSites(server, member, 1001);
  const { sites } = await ok(admin.get('/sites'));
  for (let day = 1; sites.length > 0; day++) {
    const after = (minutes) =>
      new Date(Date.parse(at('08:00', day)) + minutes * 60_000).toISOString();
    const visits = sites
      .splice(0, 50)
      .map(({ id }, stop) => [stop ? 'site_switch' : 'clock_in', after(stop), { siteId: id }]);
    await sendPunches(server, member, [...visits, ['clock_out', after(60)]]);
  }
  const asked = await ok(admin.post('/exports', { type: 'site_sheet', format: 'xlsx', ...MARCH }));
  assert.equal((await endOf(admin, asked)).failure.error, 'too_large');
  assert.equal((await exportLines(admin, 'site_sheet')).length, 1002);
});

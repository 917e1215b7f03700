import { randomUUID } from 'node:crypto';

import ExcelJS from 'exceljs';

import { scan } from './support/axe.js';
import { catchPrinting, choose, download, printedText } from './support/exports.js';
import {
  button,
  expect,
  loseReplies,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';

const HEADER =
  'date,member,site,vehicle,in,out,break,worked,early,overtime,punch location,distance';
const ALL_CLEAR = 'No day is flagged or still open.';

/** Opens Export on March 10, in a team that closes on the 25th. Mia and Noor worked on March 2. */
async function openExport({ page, server, setTime }, addMore) {
  await setTime('2026-03-10T12:00:00Z');
  const team = await server.addTeam({ closingDay: 25 });
  const site = await team.addSite('第2工区 <b>');
  const [mia, noor] = [await team.addMember('Mia'), await team.addMember('Noor')];
  await setTime('2026-03-02T19:00:00Z');
  for (const person of [mia, noor]) {
    await person.punch(
      ['clock_in', '2026-03-02T07:30Z', { siteId: site.id }],
      ['clock_out', '2026-03-02T18:00Z'],
    );
  }
  await setTime('2026-03-10T12:00:00Z');
  for (const person of [mia, noor]) await person.get('/sync?since=0');
  await addMore?.({ team, mia, noor });
  await signIn(page, team.owner);
  await openScreen(page, 'Export');
  return { team, site, mia };
}

test('the present period is exported as CSV, for everyone or for some', async ({
  page,
  server,
  setTime,
}) => {
  await openExport({ page, server, setTime });
  await expect(shown(page, 'Feb 26 – Mar 25, 2026')).toBeVisible();
  await expect(page.getByText(/marks nothing as paid/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Schedule' })).toHaveCount(0);
  const lineOf = (name) =>
    `2026-03-02,${name},第2工区 <b>,,2026-03-02 07:30,2026-03-02 18:00,0,630,30,60,,\r\n`;
  const { name, bytes } = await download(page);
  expect(name).toBe('attendance_2026-02-26_2026-03-25.csv');
  expect(bytes.toString()).toBe(`\ufeff${HEADER}\r\n${lineOf('Mia')}${lineOf('Noor')}`);
  await expect(shown(page, 'Exported 2 rows')).toBeVisible();

  await button(page, 'Members: Everyone').click();
  await page.getByRole('checkbox', { name: 'Noor' }).click();
  await button(page, 'Done').click();
  expect((await download(page)).bytes.toString()).toBe(`\ufeff${HEADER}\r\n${lineOf('Noor')}`);
});

test('an empty period gives headers only, and "No records"', async ({ page, server, setTime }) => {
  await openExport({ page, server, setTime });
  await choose(page, 'Previous');
  await expect(shown(page, 'Jan 26 – Feb 25, 2026')).toBeVisible();
  expect((await download(page)).bytes.toString()).toBe(`\ufeff${HEADER}\r\n`);
  await expect(shown(page, 'No records')).toBeVisible();
});

test('the site sheet downloads as Excel, and prints as PDF', async ({ page, server, setTime }) => {
  await catchPrinting(page);
  await openExport({ page, server, setTime });
  await choose(page, 'Site attendance sheet');
  await choose(page, 'Excel');
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load((await download(page)).bytes)).worksheets;
  expect(sheet.getColumn(1).values.join(' ')).toMatch(/第2工区 <b>.*Mia Noor Total +Name/);

  await choose(page, 'PDF');
  await button(page, 'Create file').click();
  await expect.poll(() => printedText(page)).toMatch(/第2工区 <b>.*Total.*21:00/s);
});

test('open shifts and flagged days are named first, and lead to their day', async ({
  page,
  server,
  setTime,
}) => {
  await openExport({ page, server, setTime }, async ({ mia, noor }) => {
    await mia.punch(['clock_in', '2026-03-10T08:00Z']);
    await noor.punch(['clock_in', '2026-03-09T08:00Z']);
  });
  await choose(page, 'Site attendance sheet');
  await expect(
    page.getByText(/^1 open shift, 1 flagged day, 1 shift with no clock-out/),
  ).toBeVisible();
  await expect(button(page, /^Mia.*Tue, Mar 10 · Open shift/)).toBeVisible();
  await button(page, /^Noor.*Mon, Mar 9 · Missing clock-out/).click();
  await expect(button(page, /^Correct/)).toBeVisible();
});

test('with no signal it says so, and the format is remembered', async ({
  page,
  context,
  server,
  setTime,
}) => {
  await openExport({ page, server, setTime });
  await choose(page, 'Excel');
  await context.setOffline(true);
  await button(page, 'Create file').click();
  await expect(page.getByRole('alert')).toContainText('This needs a signal');
  await context.setOffline(false);
  await page.reload();
  expect((await download(page)).name).toMatch(/\.xlsx$/);
});

test('a shift that opens after the all-clear is named as the file is made', async ({
  page,
  server,
  setTime,
}) => {
  const { site, mia } = await openExport({ page, server, setTime });
  await choose(page, 'Site attendance sheet');
  await choose(page, 'CSV');
  await expect(shown(page, ALL_CLEAR)).toBeVisible();
  await mia.punch(['clock_in', '2026-03-10T08:00Z', { siteId: site.id }]);
  await download(page);
  await expect(shown(page, 'Still to check: 1 open shift.')).toBeVisible();
  await expect(shown(page, ALL_CLEAR)).toBeHidden();
});

test('one client’s sheet starts from Time by site, and a new site is named on the way', async ({
  page,
  server,
  setTime,
}) => {
  await catchPrinting(page);
  await openExport({ page, server, setTime }, async ({ mia }) => {
    const elm = { siteId: randomUUID(), siteName: '14 Elm Road' };
    await mia.punch(['clock_in', '2026-03-10T08:00Z', elm], ['clock_out', '2026-03-10T09:30Z']);
  });
  await button(page, 'Sites: All sites').click();
  await page.getByRole('checkbox', { name: /^14 Elm Road/ }).click();
  await button(page, 'Done').click();
  await expect(button(page, /^14 Elm Road.*New site/)).toBeVisible();
  const { name, bytes } = await download(page);
  expect(name).toBe('attendance_2026-02-26_2026-03-25_14-Elm-Road.csv');
  expect(bytes.toString()).not.toContain('Noor');

  await openScreen(page, 'Time by site');
  await button(page, /^14 Elm Road/).click();
  await button(page, 'Export this site').click();
  await button(page, 'Create file').click();
  await expect.poll(() => printedText(page)).toMatch(/14 Elm Road.*Mia.*1:30.*Signature/s);
  expect(await printedText(page)).not.toMatch(/第2工区|Noor/);
});

test('a Wi-Fi login page does not pass as the file', async ({ page, server, setTime }) => {
  await openExport({ page, server, setTime });
  const body = '<h1>Log in to this Wi-Fi</h1>';
  await page.route('**/exports/*/file', (route) =>
    route.fulfill({ contentType: 'text/html', body }),
  );
  for (const format of ['PDF', 'CSV']) {
    await choose(page, format);
    await button(page, 'Create file').click();
    await expect(page.getByRole('alert')).toContainText(/do not have it yet.*may need a login/);
  }
  await page.unrouteAll();
  expect((await download(page)).bytes.toString()).toContain(HEADER);
});

test('after a lost reply it does not deny the file, and a second try has the present hours', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await openExport({ page, server, setTime });
  await choose(page, 'Last week');
  const restore = await loseReplies(page, '/exports');
  await button(page, 'Create file').click();
  await expect(page.getByRole('alert')).toContainText('The file may have been made');
  await restore();
  await mia.punch(['clock_in', '2026-03-08T13:00Z'], ['clock_out', '2026-03-08T16:30Z']);
  const { bytes } = await download(page);
  expect(bytes.toString()).toContain('2026-03-08 16:30');
});

test('on a laptop, "Create file" is as wide as the form', async ({ page, server, setTime }) => {
  await page.setViewportSize({ width: 1366, height: 768 });
  await openExport({ page, server, setTime });
  expect((await button(page, 'Create file').boundingBox()).width).toBeLessThan(1366 / 2);
  await scan(page, 'Export on a laptop');
});

import { readFile } from 'node:fs/promises';

import ExcelJS from 'exceljs';

import { button, expect, openScreen, shown, signIn, test } from './support/fixtures.js';

const HEADER =
  'date,member,site,vehicle,in,out,break,worked,early,overtime,punch location,distance';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function download(page) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Create file').click(),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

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
  await addMore?.({ mia, noor });
  await signIn(page, team.owner);
  await openScreen(page, 'Export');
}

test('the present period is exported as CSV, for everyone or for some', async ({
  page,
  server,
  setTime,
}) => {
  await openExport({ page, server, setTime });
  await expect(shown(page, 'Feb 26 – Mar 25, 2026')).toBeVisible();
  await expect(shown(page, 'No open shifts or flagged days in this period.')).toBeVisible();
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
  await page.addInitScript(() => {
    window.print = () => (window.top.printedText = document.body.innerText);
  });
  await openExport({ page, server, setTime });
  await choose(page, 'Site attendance sheet');
  await choose(page, 'Excel');
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load((await download(page)).bytes)).worksheets;
  expect(sheet.getColumn(2).values.slice(1)).toEqual(['member', 'Mia', 'Noor', 'Total']);

  await choose(page, 'PDF');
  await button(page, 'Create file').click();
  await expect
    .poll(() => page.evaluate(() => window.printedText))
    .toMatch(/第2工区 <b>.*Total.*21:00/s);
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
  await expect(shown(page, '1 open shift and 1 flagged day')).toBeVisible();
  await expect(button(page, /^Mia.*Tue, Mar 10 · Open shift/)).toBeVisible();
  await button(page, /^Noor.*Mon, Mar 9 · Missing clock-out/).click();
  await expect(button(page, /^Correct/)).toBeVisible();
});

test('with no signal it says so, and keeps the choices', async ({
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
  expect((await download(page)).name).toMatch(/\.xlsx$/);
});

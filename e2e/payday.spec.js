import ExcelJS from 'exceljs';

import { datesIn, MINUTE } from '#rules';

import { scan } from './support/axe.js';
import { choose, download } from './support/exports.js';
import { button, expect, openScreen, shown, signIn, test } from './support/fixtures.js';
import { at, expectPending, pickSite, punch } from './support/punching.js';

const CREW = ['Ana', 'Ben', 'Cy', 'Dan', 'Eve', 'Flo', 'Gus'];
const SHIFT_MINUTES = 510;
const ALL_CLEAR = 'Nothing to check, and every phone has been heard from.';

/** The minutes in a workbook's own rows, and those that it lists as changes to earlier periods. */
async function minutesIn({ bytes }) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(bytes);
  const durations = workbook.getWorksheet('Attendance').getColumn('H').values.slice(2);
  // exceljs reads a duration as that long after Excel's day zero.
  const minutes = durations.map((time) => Math.round((time - Date.UTC(1899, 11, 30)) / MINUTE));
  const changes = workbook.getWorksheet('Changes to earlier periods');
  return {
    own: minutes.reduce((sum, each) => sum + each, 0),
    earlier: changes?.lastRow.getCell('F').value ?? 0,
  };
}

test('with a phone silent over payday, every minute is in one file or listed as a change', async ({
  page,
  server,
  setTime,
  newPhone,
}) => {
  test.slow();
  await setTime(at('08:00', '2027-02-26'));
  const team = await server.addTeam({ closingDay: 25 });
  const { id: siteId } = await team.addSite('Harbour');
  const crew = [team.owner];
  for (const name of CREW) crew.push(await team.addMember(name));
  const ivy = await team.addMember('Ivy');
  let shiftCount = 0;

  async function work(people, from, to = from) {
    for (const date of datesIn({ from, to })) {
      await setTime(at('16:35', date));
      for (const person of people) {
        await person.punch(
          ['clock_in', at('08:00', date), { siteId }],
          ['clock_out', at('16:30', date)],
        );
        shiftCount += 1;
      }
    }
  }
  async function openExportAt(instant) {
    await setTime(instant);
    await page.reload();
    await openScreen(page, 'Export');
  }

  await work([...crew, ivy], '2027-02-26');
  await work([...crew, ivy], '2027-03-15', '2027-03-23');
  const phone = await newPhone();
  await signIn(phone, ivy);
  await pickSite(phone, /^Site:/, 'Harbour');
  await phone.context().setOffline(true);
  for (const date of ['2027-03-24', '2027-03-25']) {
    await setTime(at('08:00', date));
    await punch(phone, 'Clock in', 'Working');
    await setTime(at('16:30', date));
    await punch(phone, 'Clock out', 'Done');
    shiftCount += 1;
    await work(crew, date);
  }
  await expectPending(phone, 4);

  await setTime(at('09:00', '2027-03-26'));
  await signIn(page, team.owner);
  await openScreen(page, 'Export');
  await expect(shown(page, 'The period that just ended has not been exported.')).toBeVisible();
  await expect(shown(page, 'Feb 26 – Mar 25, 2027')).toBeVisible();
  await expect(button(page, /^Ivy.*Not heard from since Tue, Mar 23/)).toBeVisible();
  await expect(shown(page, '1 thing to check first, under the form.')).toBeInViewport();
  await choose(page, 'Excel');
  const march = await minutesIn(await download(page));
  await expect(shown(page, 'Still to check: 1 phone not heard from.')).toBeVisible();
  await scan(page, 'Export, with a silent phone');

  await setTime(at('10:30', '2027-03-26'));
  await phone.context().setOffline(false);
  await expectPending(phone, 0);
  await openScreen(page, 'Team');
  await button(page, /^Needs review/).click();
  await expect(button(page, /^Ivy.*Changed after export: \+8h 30m/)).toHaveCount(2);
  await openScreen(page, 'Export');
  await choose(page, 'Previous');
  await expect(shown(page, '2 days have changed since: +17h 00m.')).toBeVisible();
  await scan(page, 'Export, of dates exported before');

  await work([...crew, ivy], '2027-03-29', '2027-03-31');
  await work([...crew, ivy], '2027-04-25');
  await openExportAt(at('09:00', '2027-04-26'));
  await expect(shown(page, 'Mar 26 – Apr 25, 2027')).toBeVisible();
  await expect(shown(page, '2 changes after export')).toBeVisible();
  await choose(page, 'Excel');
  const april = await minutesIn(await download(page));
  expect([march.earlier, april.earlier]).toEqual([0, 2 * SHIFT_MINUTES]);
  expect(march.own + april.own + april.earlier).toBe(shiftCount * SHIFT_MINUTES);

  for (const date of ['Mar 24', 'Mar 25']) {
    await button(page, new RegExp(`^Ivy.*${date}.*Changed after export`)).click();
    await button(page, 'Accept').click();
    await button(page.getByRole('alertdialog'), /^Accept/).click();
    await expect(page.getByRole('group', { name: 'Flags' })).toBeHidden();
    await button(page, 'Back').click();
  }
  await expect(shown(page, ALL_CLEAR)).toBeVisible();
});

import {
  draftRow,
  enterTime,
  expectFigures,
  openDayOf,
  punchesOn,
  saveCorrection,
} from './support/days.js';
import { button, expect, signIn, test } from './support/fixtures.js';

/** Opens the clock-out of Mia's shift in Berlin, on the morning of `date`. */
async function openNightClockOut({ page, server, setTime }, date, [start, end]) {
  await setTime(`${date}T10:00:00Z`);
  const { owner, addMember } = await server.addTeam({ timeZone: 'Europe/Berlin' });
  const mia = await addMember('Mia');
  await mia.punch(['clock_in', start], ['clock_out', end]);
  await signIn(page, owner);
  await openDayOf(page, 'Mia');
  await button(page, 'Correct punches').click();
  await draftRow(page, /Clock-out/).click();
  return mia;
}

test('an hour that daylight saving repeats is asked about', async ({ page, server, setTime }) => {
  const shift = ['2026-10-25T00:00:00+02:00', '2026-10-25T06:00:00+01:00'];
  const mia = await openNightClockOut({ page, server, setTime }, '2026-10-25', shift);
  await enterTime(page, '02:30');
  await expect(page.getByRole('alert')).toContainText('came twice');
  await page.getByRole('radio', { name: 'After the clocks went back' }).click();
  await button(page, 'Done').click();
  await expectFigures(page, 'Worked: from 7h 00m to 3h 30m');
  await saveCorrection(page, 'Left early');
  expect((await punchesOn(mia, '2026-10-25'))[1].deviceTime).toBe('2026-10-25T01:30:00.000Z');
});

test('an hour that daylight saving skips is refused', async ({ page, server, setTime }) => {
  const shift = ['2026-03-29T00:00:00+01:00', '2026-03-29T06:00:00+02:00'];
  await openNightClockOut({ page, server, setTime }, '2026-03-29', shift);
  await enterTime(page, '02:30');
  await expect(page.getByRole('alert')).toContainText('skipped this time');
  await enterTime(page, '03:30');
  await expectFigures(page, 'Worked: from 5h 00m to 2h 30m');
});

// Each forgotten tap is mended from Home with no signal, and the hours are read on both sides.
import { scan } from './support/axe.js';
import { expectFigures, sheet } from './support/days.js';
import { saveSheet, sayEarlier, setUpOffline } from './support/earlier.js';
import { button, expect, field, openScreen, shown, signIn, test } from './support/fixtures.js';
import { at, DATE, expectStatus, pickSite, setUpCrew } from './support/punching.js';

test.use({ serviceWorkers: 'allow' });

const ASK = 'Ask for this fix';

test('a clock-in that was never tapped counts at once', async ({ page, server, setTime }) => {
  const { play, reconnect } = await setUpOffline({ page, server, setTime });
  await setTime(at('10:00'));
  await button(page, 'Forgot to tap?').click();
  await scan(page, 'What was earlier?');
  await button(page, 'I started earlier').click();
  await field(page, 'Time').fill('7:30');
  await expectFigures(page, 'Worked: from 0m to 2h 30m');
  await scan(page, 'When did you start?');
  await saveSheet(page);
  await expect(shown(page, 'In at 07:30')).toBeVisible();

  await play(['16:00', 'Clock out', 'Done']);
  await expectFigures(page, 'Today: 8h 30m', 'Depot: 8h 30m');
  expect(await reconnect()).toMatchObject([{ workedMin: 510, flags: ['time_entered'] }]);
});

test("at 07:57, 8:00 is still to come, and is not taken for yesterday's", async ({
  page,
  server,
  setTime,
}) => {
  await setUpOffline({ page, server, setTime });
  await setTime(at('07:57', '2027-03-11'));
  await sayEarlier(page, 'I started earlier', '8:00');
  await expect(page.getByRole('alert')).toHaveText('That time is still to come.');
  await button(page, 'Save').click();
  await expect(button(page, /^Date/)).toContainText('Thu, Mar 11');
  await field(page, 'Time').fill('7:00');
  await saveSheet(page);
  await expect(shown(page, 'In at 07:00')).toBeVisible();
});

test('a break that was never tapped is asked for after the clock-out', async ({
  page,
  server,
  setTime,
}) => {
  const { play, reconnect, approve } = await setUpOffline({ page, server, setTime });
  await play(['08:00', 'Clock in', 'Working'], ['16:00', 'Clock out', 'Done']);
  await sayEarlier(page, 'I took a break', '12:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the break in minutes, such as 30.');
  await field(page, 'Break, in minutes').fill('45');
  await saveSheet(page, ASK);
  await reconnect();
  expect(await approve()).toMatchObject([{ workedMin: 435, breakMin: 45, flags: [] }]);
});

test('a clock-in tapped late is moved once an admin agrees', async ({ page, server, setTime }) => {
  const { play, reconnect, approve } = await setUpOffline({ page, server, setTime });
  await play(['10:00', 'Clock in', 'Working'], ['16:00', 'Clock out', 'Done']);
  await sayEarlier(page, 'I started earlier', '7:45');
  await saveSheet(page, ASK);
  // Asked again, it replaces the first request.
  await sayEarlier(page, 'I started earlier', '7:30');
  await expectFigures(page, 'Worked: from 6h 00m to 8h 30m');
  await saveSheet(page, ASK);
  await expect(button(page, /Fix waits to be sent/)).toHaveCount(1);
  await expectFigures(page, 'Today: 6h 00m');

  expect(await reconnect()).toMatchObject([{ workedMin: 360, flags: ['fix_requested'] }]);
  expect(await approve()).toMatchObject([{ workedMin: 510, flags: [] }]);
  await expectFigures(page, 'Today: 8h 30m');
  await expect(shown(page, 'Your fix for Wed, Mar 10 was approved')).toBeVisible();
  await expect(shown(page, 'Worth a look')).toBeHidden();
});

test('a running break is asked about after 2 hours', async ({ page, server, setTime }) => {
  const { play, reconnect } = await setUpOffline({ page, server, setTime });
  await play(['08:00', 'Clock in', 'Working'], ['12:00', 'Start break', 'On break']);
  await setTime(at('15:00'));
  await expect(shown(page, 'Still on a break after 3h 00m?')).toBeVisible();
  await scan(page, 'Home with a long break');
  await button(page, 'It ended earlier').click();
  await field(page, 'Time').fill('12:30');
  await expect(shown(page, 'Break of 30m')).toBeVisible();
  await saveSheet(page);
  await expectStatus(page, 'Working');

  await play(['17:00', 'Clock out', 'Done']);
  await expectFigures(page, 'Today: 8h 30m', 'Break: 30m');
  expect(await reconnect()).toMatchObject([{ workedMin: 510, flags: ['time_entered'] }]);
});

for (const [time, tap, status] of [
  ['15:00', 'End break', 'Working'],
  ['17:00', 'Clock out', 'Done'],
]) {
  test(`a long break is asked about after "${tap}"`, async ({ page, server, setTime }) => {
    const { play, reconnect, approve } = await setUpOffline({ page, server, setTime });
    await play(['08:00', 'Clock in', 'Working'], ['12:00', 'Start break', 'On break']);
    await play([time, tap, status]);
    await expect(page.getByText(/^Was your break \dh 00m long\?$/)).toBeVisible();
    await button(page, 'It ended earlier').click();
    await field(page, 'Time').fill('12:30');
    await saveSheet(page, ASK);
    await expect(button(page, 'It ended earlier')).toBeHidden();
    if (status !== 'Done') await play(['17:00', 'Clock out', 'Done']);

    await reconnect();
    expect(await approve()).toMatchObject([{ workedMin: 510, breakMin: 30, flags: [] }]);
    await expectFigures(page, 'Today: 8h 30m');
  });
}

test('a missed arrival counts at once while still traveling', async ({ page, server, setTime }) => {
  const { play, reconnect } = await setUpOffline({ page, server, setTime });
  await play(['08:00', 'Clock in with travel', 'Traveling']);
  await setTime(at('13:00'));
  await sayEarlier(page, 'I arrived earlier', '8:40');
  await expect(shown(page, 'Trip of 40m')).toBeVisible();
  await saveSheet(page);

  await play(['17:00', 'Clock out', 'Done']);
  await expectFigures(page, 'Depot: 9h 00m, 8h 20m on site, 40m travel');
  expect(await reconnect()).toMatchObject([{ workedMin: 540, travelMin: 40 }]);
});

test('a missed arrival is asked for after the clock-out', async ({ page, server, setTime }) => {
  const { play, reconnect, approve } = await setUpOffline({ page, server, setTime });
  await play(['08:00', 'Clock in with travel', 'Traveling'], ['17:00', 'Clock out', 'Done']);
  await expect(button(page, /Long trip/)).toBeVisible();
  await sayEarlier(page, 'I arrived earlier', '8:40');
  await saveSheet(page, ASK);

  await reconnect();
  expect(await approve()).toMatchObject([{ workedMin: 540, travelMin: 40, flags: [] }]);
  await expectFigures(page, 'Depot: 9h 00m, 8h 20m on site, 40m travel');
});

async function saySwitched(page, site, time) {
  await button(page, 'Forgot to tap?').click();
  await button(page, 'I switched site earlier').click();
  await button(sheet(page, 'Where did you go?'), new RegExp(`^${site}`)).click();
  await field(page, 'Time').fill(time);
}

test('a missed switch counts at once if nothing follows it', async ({ page, server, setTime }) => {
  const { sites, play, reconnect } = await setUpOffline({ page, server, setTime });
  await play(['08:00', 'Clock in', 'Working']);
  await setTime(at('14:00'));
  await saySwitched(page, 'Harbour', '11:00');
  await expectFigures(page, 'Depot: from 6h 00m to 3h 00m', 'Harbour: from 0m to 3h 00m');
  await saveSheet(page);

  await play(['17:00', 'Clock out', 'Done']);
  await expectFigures(page, 'Depot: 3h 00m', 'Harbour: 6h 00m');
  expect((await reconnect())[0].segments).toMatchObject([
    { siteId: sites[0].id, workedMin: 180 },
    { siteId: sites[1].id, workedMin: 360 },
  ]);
});

test('a switch tapped late is moved, and not doubled', async ({ page, server, setTime }) => {
  const { sites, play, reconnect, approve } = await setUpOffline({ page, server, setTime });
  await play(['08:00', 'Clock in', 'Working'], ['12:00', 'Start break', 'On break']);
  await play(['12:30', 'End break', 'Working']);
  await setTime(at('14:00'));
  await pickSite(page, 'Switch site', 'Harbour');
  await play(['17:00', 'Clock out', 'Done']);
  await saySwitched(page, 'Harbour', '11:00');
  await saveSheet(page, ASK);

  await reconnect();
  expect((await approve())[0].segments).toMatchObject([
    { siteId: sites[0].id, workedMin: 180 },
    { siteId: sites[1].id, workedMin: 330 },
  ]);
  await expectFigures(page, 'Depot: 3h 00m', 'Harbour: 5h 30m');
});

test('a missed day is asked for from Home', async ({ page, server, setTime }) => {
  const { reconnect, approve } = await setUpOffline({ page, server, setTime });
  await button(page, 'Forgot to tap?').click();
  await button(page, /^Something else/).click();
  await button(page, 'Previous date').click();
  await button(page, 'Add a shift').click();
  await field(page, 'Start').fill('8:00');
  await field(page, 'End').fill('16:30');
  await field(page, 'Break, in minutes').fill('30');
  await saveSheet(page, 'Done');
  await expectFigures(page, 'Worked: from 0m to 8h 00m');
  await field(page, 'Reason').fill('My phone was flat');
  await button(page, 'Send request').click();
  await expect(button(page, /Mar 9: Fix waits to be sent/)).toBeVisible();

  await reconnect();
  expect(await approve()).toMatchObject([{ date: '2027-03-09', workedMin: 480, flags: [] }]);
  await openScreen(page, 'Today');
  await button(page, 'Previous day').click();
  await expectFigures(page, 'Worked: 8h 00m');
});

test('a clock-in made 12 hours fast is explained and mended', async ({ page, server, setTime }) => {
  const { play, reconnect, approve } = await setUpOffline({ page, server, setTime });
  await page.context().clock.setSystemTime(at('20:00'));
  await button(page, 'Clock in').click();
  await expectStatus(page, 'Working');
  await play(['12:00', 'Start break', 'On break'], ['12:30', 'End break', 'Working']);
  await play(['17:00', 'Clock out', 'Done']);
  await expectFigures(page, 'Today: 0m');
  await expect(page.getByText(/^Clock-in at 20:00 .* add no hours\.$/)).toBeInViewport();

  await button(page, 'Mend the times').click();
  await field(page, 'Time').fill('8:00');
  await expectFigures(page, 'Worked: from 0m to 8h 30m');
  await saveSheet(page, ASK);
  await expect(button(page, 'Mend the times')).toBeHidden();

  await reconnect();
  expect(await approve()).toMatchObject([{ date: DATE, workedMin: 510, flags: [] }]);
  await expectFigures(page, 'Today: 8h 30m');
  await expect(button(page, 'Mend the times')).toBeHidden();
});

test('a tap held behind a wrong clock is offered its own time', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await setTime(at('17:30'));
  await mia.punch(['clock_in', at('08:00')], ['clock_out', at('20:00'), { tappedAt: at('17:00') }]);
  await signIn(page, mia);
  await button(page, 'Mend the times').click();
  await expect(field(page, 'Time')).toHaveValue('17:00');
  await expectFigures(page, 'Worked: from 12h 00m to 9h 00m');
});

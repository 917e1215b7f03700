import { scan } from './support/axe.js';
import { expectFigures } from './support/days.js';
import { saveSheet, setUpOffline } from './support/earlier.js';
import {
  answer,
  button,
  expect,
  field,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { at, DATE, expectStatus } from './support/punching.js';

test.use({ serviceWorkers: 'allow' });

const NEXT_DAY = '2027-03-11';

for (const [hours, start, found, end, workedMin, question, startAnew] of [
  [13, '18:00', '07:00', '22:00', 240, 'Are you still working?', 'New shift'],
  [24, '08:00', '08:00', '17:00', 540, 'Your last shift has no clock-out', 'Clock in'],
]) {
  const openShift = async (fixtures) => {
    const crew = await setUpOffline(fixtures);
    await crew.play([start, 'Clock in', 'Working']);
    await fixtures.setTime(at(found, NEXT_DAY));
    await expect(shown(fixtures.page, question)).toBeVisible();
    return crew;
  };

  async function expectBothDays(page, { play, reconnect }) {
    await expect(shown(page, `In at ${found}`)).toBeVisible();
    await play(['12:00', 'Clock out', 'Done', NEXT_DAY]);
    const todayMin = (12 - parseInt(found)) * 60;
    await expectFigures(page, `Today: ${todayMin / 60}h 00m`);
    await expect(shown(page, 'Worth a look')).toBeHidden();
    await openScreen(page, 'Today');
    await button(page, 'Previous day').click();
    await expectFigures(page, `Worked: ${workedMin / 60}h 00m`);
    expect(await reconnect()).toMatchObject([
      { date: DATE, workedMin, flags: ['time_entered'] },
      { date: NEXT_DAY, workedMin: todayMin, flags: [] },
    ]);
  }

  test(`after ${hours} hours, a new shift asks when the last shift ended`, async ({
    page,
    server,
    setTime,
  }) => {
    const crew = await openShift({ page, server, setTime });
    await scan(page, question);
    await button(page, startAnew).click();
    // The clock-in keeps the moment of its tap, however long the answer takes.
    await expect(field(page, 'Time')).toBeVisible();
    await setTime(at(found.replace(':00', ':20'), NEXT_DAY));
    await field(page, 'Time').fill(end);
    await expect(shown(page, `Shift of ${workedMin / 60}h 00m`)).toBeVisible();
    await saveSheet(page);
    await expectBothDays(page, crew);
  });

  test(`after ${hours} hours, a clock-out put off is offered until it is entered`, async ({
    page,
    server,
    setTime,
  }) => {
    const crew = await openShift({ page, server, setTime });
    await button(page, startAnew).click();
    await saveSheet(page, 'Close');
    await setTime(at('10:00', NEXT_DAY));
    await page.reload();
    await button(page, /Enter the clock-out/).click();
    await field(page, 'Time').fill(end);
    await saveSheet(page);
    await expectBothDays(page, crew);
  });
}

test('after 12 hours, Clock out still ends the shift in one tap', async ({
  page,
  server,
  setTime,
}) => {
  const { play, reconnect } = await setUpOffline({ page, server, setTime });
  await play(['08:00', 'Clock in', 'Working'], ['20:10', 'Clock out', 'Done']);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await reconnect()).toMatchObject([{ workedMin: 730, flags: ['long_shift'] }]);
});

test('a clock-in that waits for a clock-out reads the same on Home and on its day', async ({
  page,
  server,
  setTime,
}) => {
  const { play } = await setUpOffline({ page, server, setTime });
  await play(['18:00', 'Clock in', 'Working']);
  await setTime(at('07:00', NEXT_DAY));
  await button(page, 'New shift').click();
  await saveSheet(page, 'Close');
  const reason = shown(page, 'Not counted: the shift before it had no clock-out.');
  await expect(reason).toBeInViewport();
  await openScreen(page, 'Today');
  await expect(reason).toBeVisible();
});

test("a night shift's clock-out is entered on its own day, and lands on the next morning", async ({
  page,
  server,
  setTime,
}) => {
  const { play, reconnect } = await setUpOffline({ page, server, setTime });
  await play(['22:00', 'Clock in', 'Working']);
  await setTime(at('22:00', NEXT_DAY));
  await expectStatus(page, 'Not started');
  await button(page, 'Clock in').click();
  await field(page, 'Time').fill('1');
  await button(page, 'Close').click();
  await answer(page, 'Discard');

  await openScreen(page, 'Today');
  await button(page, 'Previous day').click();
  await button(page, 'Enter the clock-out').click();
  await field(page, 'Time').fill('06:00');
  await expect(shown(page, 'Shift of 8h 00m')).toBeVisible();
  await saveSheet(page);
  await expectFigures(page, 'Worked: 8h 00m');
  expect(await reconnect()).toMatchObject([
    { date: DATE, clockOutAt: at('06:00', NEXT_DAY), workedMin: 480 },
    { date: NEXT_DAY, status: 'working' },
  ]);
});

test('left unmended, whatever the punches reveal is in Needs review', async ({
  page,
  newPhone,
  server,
  setTime,
}) => {
  const { team, play, reconnect } = await setUpOffline({ page, server, setTime });
  const on = (day, ...taps) => play(...taps.map((tap) => [...tap, `2027-03-${day}`]));
  const clockIn = (time) => [time, 'Clock in', 'Working'];
  const clockOut = (time) => [time, 'Clock out', 'Done'];

  await on(10, clockIn('08:00'), ['12:00', 'Start break', 'On break'], clockOut('17:00'));
  await on(11, ['08:00', 'Clock in with travel', 'Traveling'], clockOut('17:00'));
  await on(12, clockIn('18:00'));
  await on(13, clockOut('07:01'));
  await on(14, clockIn('08:00'));
  await setTime(at('08:00', '2027-03-15'));
  await expectStatus(page, 'Not started');
  await button(page, 'Clock in').click();
  await saveSheet(page, 'Close');
  await on(15, clockOut('17:00'));
  await on(16, clockIn('18:00'));
  await setTime(at('07:00', '2027-03-17'));
  await expect(shown(page, 'Are you still working?')).toBeVisible();
  await button(page, 'New shift').click();
  await saveSheet(page, 'Close');
  await reconnect();

  const office = await newPhone();
  await signIn(office, team.owner);
  await openScreen(office, 'Needs review');
  for (const [day, flag] of [
    [10, 'Long break'],
    [11, 'Long trip'],
    [12, 'Long shift'],
    [14, 'Missing clock-out'],
    [16, 'Rejected punch'],
  ]) {
    await expect(button(office, new RegExp(`Mar ${day}, 2027`))).toContainText(flag);
  }
});

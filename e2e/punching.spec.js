import { expectFigures } from './support/days.js';
import { button, expect, field, shown, signIn, test } from './support/fixtures.js';
import {
  at,
  daysOf,
  expectPending,
  expectStatus,
  punch,
  punchesOf,
  setUpCrew,
  typesOf,
} from './support/punching.js';

const NEXT_DAY = '2027-03-11';

/**
 * Two touches on one spot of the glass, the second once `next` has appeared. The page's clock
 * stands still between them, so that they are a double tap however slow the machine.
 */
async function doubleTap(page, name, next) {
  const control = button(page, name);
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const touch = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await touch();
  await expect(button(page, next)).toBeVisible();
  await touch();
  await page.clock.resume();
}

test('a double tap makes one punch, even on the button that has just appeared', async ({
  page,
  server,
  setTime,
}) => {
  const siteNames = Array.from({ length: 12 }, (_, index) => `Yard ${index + 10}`);
  const { mia } = await setUpCrew({ server, setTime }, { siteNames });
  await signIn(page, mia);
  await expect(button(page, 'Clock in')).toBeInViewport({ ratio: 1 });

  await doubleTap(page, 'Clock in', 'Clock out');
  await doubleTap(page, 'Start break', 'End break');
  await doubleTap(page, 'End break', 'Start break');
  await doubleTap(page, 'Switch site', /^Yard 14/);
  // This row lies over "Clock out".
  await doubleTap(page, /^Yard 14/, 'Clock out');
  await doubleTap(page, 'Clock out', 'Clock in');

  await button(page, 'Clock in').click({ trial: true });
  await expectPending(page, 0);
  expect(await typesOf(mia)).toEqual([
    ...['clock_in', 'break_start', 'break_end'],
    ...['site_switch', 'clock_out'],
  ]);
});

test('a failed save says so and changes nothing', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime }, { travelEnabled: true });
  await signIn(page, mia);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = function failingPut(text, key) {
      if (key.startsWith('outbox/')) throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, text, key);
    };
  });

  await button(page, 'Clock in with travel').click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expectStatus(page, 'Not started');
  await expectPending(page, 0);

  await page.evaluate(() => void window.freeSpace());
  await punch(page, 'Clock in', 'Working');
  await expect(page.getByRole('alert')).toBeHidden();
  await expectPending(page, 0);
  expect(await typesOf(mia)).toEqual(['clock_in']);
});

test('a mistaken clock-out is mended by clocking in again, with the same labels', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia, sites } = await setUpCrew(
    { server, setTime },
    { siteNames: ['Depot', 'Yard'] },
  );
  const van = await team.addVehicle('Blue van');
  const labels = { siteId: sites[1].id, vehicleId: van.id, workType: 'Paving' };
  await mia.punch(
    ['clock_in', at('07:00'), { siteId: sites[0].id }],
    ['site_switch', at('08:00'), labels],
  );
  await signIn(page, mia);
  await setTime(at('10:00'));
  await punch(page, 'Clock out', 'Done');
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 0);
  await setTime(at('12:00'));
  await expectFigures(page, 'Today: 5h 00m');
  await expectFigures(page, 'Yard: 4h 00m');
  expect(await daysOf(mia)).toMatchObject([
    { workedMin: 300, flags: [], segments: [{}, labels, labels] },
  ]);

  await punch(page, 'Clock out', 'Done');
  await setTime(at('07:00', NEXT_DAY));
  await expect(button(page, 'Site: Depot')).toBeVisible();
  await expect(button(page, 'Vehicle: None')).toBeVisible();
  await expect(button(page, /^Work type/)).toBeHidden();
});

test('a forgotten clock-out asks for the time', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime }, { timeZone: 'Asia/Tokyo' });
  await mia.punch(['clock_in', at('00:00')]);
  await setTime(at('22:00'));
  await signIn(page, mia);
  await expectStatus(page, 'Not started');

  await button(page, 'I finished earlier').click();
  for (const [typed, problem] of [
    ['', 'Enter a time such as 08:00 or 17:30.'],
    ['8:30 am', 'That is before your last punch of this shift.'],
    ['5:30', 'Did you mean 17:30?'],
  ]) {
    await field(page, 'Time').fill(typed);
    await button(page, 'Save').click();
    await expect(shown(page, problem)).toBeVisible();
  }
  await field(page, 'Time').fill('５:３０ pm');
  await expect(shown(page, 'Shift of 8h 30m')).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, 'I finished earlier')).toBeHidden();
  await expectPending(page, 0);
  await expect(shown(page, 'Worth a look')).toBeHidden();
  expect(await daysOf(mia)).toMatchObject([
    { clockOutAt: at('08:30'), workedMin: 510, flags: ['time_entered'] },
  ]);
});

test('"Still working" writes nothing, survives a restart, and lets a 24-hour shift end', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await mia.punch(['clock_in', at('08:00')]);
  await setTime(at('02:00', NEXT_DAY));
  await signIn(page, mia);

  await punch(page, 'Still working', 'Working');
  await expect(button(page, 'Clock in')).toBeHidden();
  await punch(page, 'Undo', 'Not started');
  await punch(page, 'Still working', 'Working');
  await page.reload();
  await punch(page, 'Start break', 'On break');
  await expectPending(page, 0);
  await setTime(at('02:30', NEXT_DAY));
  await page.reload();
  await punch(page, 'End break', 'Working');
  await expectPending(page, 0);

  await setTime(at('08:00', NEXT_DAY));
  await expect(shown(page, 'Are you still working?')).toBeVisible();
  await expectStatus(page, 'Working');
  await punch(page, 'Clock out', 'Done');
  await expectPending(page, 0);
  expect(await typesOf(mia)).toEqual(['clock_in', 'break_start', 'break_end', 'clock_out']);
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 1410, flags: ['long_shift'] }]);
});

test('with a longest shift of 25 hours, a guard at hour 18 is working', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  const hours = { stdStart: null, stdEnd: null, longestShiftHours: 25 };
  await team.owner.post(`/members/${mia.memberId}`, { hours });
  await mia.punch(['clock_in', at('08:00')]);
  await setTime(at('02:00', NEXT_DAY));
  await signIn(page, mia);

  await expectStatus(page, 'Working');
  await expectFigures(page, 'Wed, Mar 10: 18h 00m');
  await expect(button(page, 'Still working')).toBeHidden();
  await setTime(at('08:00', NEXT_DAY));
  await punch(page, 'Clock out', 'Done');
  await expect(shown(page, 'Wed, Mar 10 by site')).toBeVisible();
  await expect(shown(page, 'Today')).toHaveCount(1);
  await expectPending(page, 0);
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 1440, overtimeMin: 0, flags: [] }]);
});

test('a clock that has jumped back is warned about', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime });
  await mia.punch(['clock_in', at('08:00')]);
  await signIn(page, mia);
  await page.context().clock.setSystemTime(at('06:00'));
  await punch(page, 'Start break', 'On break');
  await expect(shown(page, "Check this phone's clock")).toBeVisible();
  await expectPending(page, 0);
  expect((await punchesOf(mia))[1]).toMatchObject({
    deviceTime: '2027-03-10T08:00:00.001Z',
    syncState: 'synced',
  });
});

test('a deactivated member finishes the shift, and can start no other', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime }, { travelEnabled: true });
  await mia.punch(['clock_in', at('06:00')]);
  await team.owner.post(`/members/${mia.memberId}`, { active: false });
  await signIn(page, mia);
  await expect(shown(page, 'You are no longer active in this team')).toBeVisible();

  await punch(page, 'Clock out', 'Done');
  await expect(button(page, /^Clock in/)).toHaveCount(0);
  await expectPending(page, 0);
  const { days } = await team.owner.get(
    `/days?from=2027-03-10&to=2027-03-10&memberId=${mia.memberId}`,
  );
  expect(days).toMatchObject([{ status: 'done', workedMin: 120 }]);
});

test('a punch is sent even if the browser paints nothing after it', async ({ page, server }) => {
  await signIn(page, (await server.addTeam()).owner);
  await page.evaluate(() => (window.requestAnimationFrame = () => {}));
  const reply = page.waitForResponse('**/punches', { timeout: 10_000 });
  await button(page, 'Clock in').dispatchEvent('click');
  expect((await (await reply).json()).results).toMatchObject([{ syncState: 'synced' }]);
});

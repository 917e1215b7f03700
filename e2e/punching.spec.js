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

test('a mistaken clock-out is mended by clocking in again', async ({ page, server, setTime }) => {
  const { mia, sites } = await setUpCrew({ server, setTime }, { siteNames: ['Depot'] });
  await mia.punch(['clock_in', at('08:00'), { siteId: sites[0].id }]);
  await signIn(page, mia);
  await setTime(at('10:00'));
  await punch(page, 'Clock out', 'Done');
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 0);
  await setTime(at('12:00'));
  await expectFigures(page, 'Today: 4h 00m');
  await expectFigures(page, 'Depot: 4h 00m');
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 240, flags: [] }]);
});

test('a forgotten clock-out asks for the time', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime }, { timeZone: 'Asia/Tokyo' });
  await mia.punch(['clock_in', at('00:00')]);
  await setTime(at('22:00'));
  await signIn(page, mia);
  await expectStatus(page, 'Not started');

  await button(page, 'I forgot to clock out').click();
  for (const [typed, problem] of [
    ['', 'Enter a time such as 08:00 or 17:30.'],
    ['8:30', 'That is before your last punch of this shift.'],
  ]) {
    await field(page, 'Time').fill(typed);
    await button(page, 'Save').click();
    await expect(shown(page, problem)).toBeVisible();
  }
  await field(page, 'Time').fill('５:３０ pm');
  await button(page, 'Save').click();

  await expect(button(page, /A punch has a time other than when it was tapped/)).toBeVisible();
  await expect(button(page, 'I forgot to clock out')).toBeHidden();
  await expectPending(page, 0);
  expect(await daysOf(mia)).toMatchObject([
    { clockOutAt: at('08:30'), workedMin: 510, flags: ['time_entered'] },
  ]);
});

test('next morning, Clock in is still one tap', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime });
  await mia.punch(['clock_in', at('08:00')]);
  await setTime(at('07:55', NEXT_DAY));
  await signIn(page, mia);
  await expect(button(page, 'Still working')).toBeVisible();
  await expect(button(page, 'Clock in')).toBeInViewport({ ratio: 1 });

  await punch(page, 'Clock in', 'Working');
  await expect(button(page, /^Wed, Mar 10.*never closed/)).toBeVisible();
  await expectPending(page, 0);
  expect(await daysOf(mia)).toMatchObject([
    { workedMin: 0, flags: ['missing_clock_out'] },
    { date: NEXT_DAY, status: 'working' },
  ]);
});

test('"Still working" writes nothing, and lets a 24-hour shift end', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await mia.punch(['clock_in', at('08:00')]);
  await setTime(at('08:00', NEXT_DAY));
  await signIn(page, mia);

  await punch(page, 'Still working', 'Working');
  await expect(button(page, 'Clock in')).toBeHidden();
  await punch(page, 'Undo', 'Not started');
  await punch(page, 'Still working', 'Working');
  await punch(page, 'Clock out', 'Done');
  await expectPending(page, 0);
  expect(await typesOf(mia)).toEqual(['clock_in', 'clock_out']);
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 1440, flags: ['long_shift'] }]);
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
  await expect(shown(page, 'You have been deactivated')).toBeVisible();

  await punch(page, 'Clock out', 'Done');
  await expect(button(page, /^Clock in/)).toHaveCount(0);
  await expectPending(page, 0);
  const { days } = await team.owner.get(
    `/days?from=2027-03-10&to=2027-03-10&memberId=${mia.memberId}`,
  );
  expect(days).toMatchObject([{ status: 'done', workedMin: 120 }]);
});

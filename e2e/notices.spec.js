import { scan } from './support/axe.js';
import { expectFigures } from './support/days.js';
import { saveSheet, sayEarlier } from './support/earlier.js';
import { button, expect, field, openScreen, shown, signIn, test } from './support/fixtures.js';
import { at, daysOf, expectPending, punch, setUpCrew } from './support/punching.js';

const LONG_NAME = 'Riverside Business Park Development, Phase 2';

/** In the window, and with nothing drawn over its corners. */
async function expectInView(locator) {
  await expect(locator).toBeInViewport({ ratio: 1 });
  const isOnTop = (element) => {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const inset = Math.min(12, (bottom - top) / 2);
    return [left + inset, (left + right) / 2, right - inset].every((x) =>
      [top + 1, bottom - 1].every((y) => element.contains(document.elementFromPoint(x, y))),
    );
  };
  await expect.poll(() => locator.evaluate(isOnTop)).toBe(true);
}

for (const [width, height] of [
  [390, 844],
  [375, 812],
  [360, 800],
  [320, 568],
]) {
  test(`notices and the main button are in view at ${width}×${height}`, async ({
    page,
    server,
    setTime,
  }) => {
    await page.setViewportSize({ width, height });
    const { team, mia, sites } = await setUpCrew(
      { server, setTime },
      { siteNames: [LONG_NAME], locationEnabled: true, scheduleEnabled: true, travelEnabled: true },
    );
    await team.addVehicle('Blue van');
    await mia.punch(
      ['clock_in', at('08:00', '2027-03-09'), { siteId: sites[0].id }],
      ['clock_out', at('16:00', '2027-03-09')],
    );
    await signIn(page, mia);
    await page.context().setOffline(true);
    // Read before each tap, since a tap scrolls its button into view.
    async function expectBoth(notice, main) {
      await expectInView(shown(page, notice));
      await expectInView(button(page, main));
    }

    await expectInView(button(page, 'Clock in'));
    await punch(page, 'Clock in', 'Working');
    await expectBoth('Punch saved without a location', 'Clock out');
    await expect(page.getByText(/^Riverside Business Park.*, Phase 2$/).first()).toBeInViewport();
    await scan(page, 'Home with a notice');
    await button(page, 'Dismiss').click();
    await expectBoth('Saved on this phone', 'Clock out');

    await punch(page, 'Start break', 'On break');
    await setTime(at('11:00'));
    await page.mouse.wheel(0, -height);
    await expectBoth('Still on a break after 3h 00m?', 'End break');
    await expectInView(button(page, 'It ended earlier'));

    await setTime(at('21:00'));
    await expectBoth('Are you still working?', 'Clock in');
  });
}

test('a toast covers no field, however far the form is scrolled', async ({
  page,
  server,
  setTime,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await openScreen(page, 'Account');
  const name = page.getByRole('textbox').first();
  await name.fill('Mia Berg');
  await button(page, 'Save name').click();
  const toast = await page.getByRole('status').filter({ hasText: /saved/i }).boundingBox();
  await name.evaluate((input) => input.scrollIntoView({ block: 'start' }));
  expect((await name.boundingBox()).y).toBeGreaterThanOrEqual(toast.y + toast.height);
});

test('the reminder is offered after the first mend, and comes an hour past the end', async ({
  page,
  server,
  setTime,
}) => {
  await page.addInitScript(() => {
    window.notified = [];
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title) {
        window.notified.push(title);
      }
    };
  });
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await expect(button(page, 'Remind me')).toBeHidden();
  await sayEarlier(page, 'I started earlier', '7:30');
  await saveSheet(page);
  await button(page, 'Remind me').click();
  await expect(button(page, 'Remind me')).toBeHidden();
  await expectPending(page, 0);

  await page.clock.fastForward('09:55:00');
  expect(await page.evaluate(() => window.notified)).toEqual([]);
  await page.clock.fastForward('00:10:00');
  await expect.poll(() => page.evaluate(() => window.notified)).toEqual(['Still at work?']);
  await openScreen(page, 'Account');
  await expect(page.getByRole('switch', { name: /^Remind me/ })).toBeChecked();
});

test("a member's Home leaves out flags that only an admin can act on", async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  const on = (day) => (time) => at(time, `2027-03-0${day}`);
  const [late, entered, long] = [1, 8, 9].map(on);
  await mia.punch(['clock_in', late('08:00')], ['clock_out', late('16:00')]);
  await mia.punch(
    ['clock_in', entered('18:00'), { tappedAt: entered('19:00') }],
    ['clock_out', entered('20:00')],
    ['clock_in', long('06:00')],
    ['clock_out', long('20:00')],
  );
  await signIn(page, mia);
  await expect(button(page, /^\w+, Mar \d+: /)).toHaveText([/Mar 9: Long shift/]);
  await expect(button(page, /^(Vehicle|Work type)/)).toHaveCount(0);
});

test('Home offers the site that a clock-in was clearly at, and never changes it unasked', async ({
  page,
  context,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime }, { locationEnabled: true });
  const depot = await team.addSite('Depot', { lat: 53.52, lng: 9.99 });
  const harbour = await team.addSite('Harbour', { lat: 53.543, lng: 9.99 });
  const [start, move, end] = ['08:00', '12:00', '17:00'].map((time) => at(time, '2027-03-09'));
  await mia.punch(
    ['clock_in', start, { siteId: depot.id }],
    ['site_switch', move, { siteId: harbour.id }],
    ['clock_out', end],
  );
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.5431, longitude: 9.99, accuracy: 12 });
  await signIn(page, mia);
  await context.setOffline(true);

  await expect(button(page, 'Site: Depot')).toBeVisible();
  await punch(page, 'Clock in', 'Working');
  await expect(shown(page, 'You seem to be at Harbour. Change?')).toBeVisible();
  await setTime(at('09:00'));
  await expectFigures(page, 'Depot: 1h 00m');
  await button(page, 'Change').click();
  await expectFigures(page, 'Harbour: 1h 00m');
  await expect(button(page, 'Change')).toBeHidden();

  await button(page, 'Switch site').click();
  await field(page, 'Search sites').fill('14 Elm Road');
  await button(page, /^Use "14 Elm Road"/).click();
  await expectFigures(page, 'Here: 0m');
  await setTime(at('10:00'));
  await expectFigures(page, '14 Elm Road: 1h 00m');

  await context.setOffline(false);
  await expectPending(page, 0);
  const { sites } = await team.owner.get('/sites');
  const elm = sites.find(({ name }) => name === '14 Elm Road');
  expect((await daysOf(mia))[1].segments).toMatchObject([
    { siteId: harbour.id, workedMin: 60 },
    { siteId: elm.id, workedMin: 60 },
  ]);
});

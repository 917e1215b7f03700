import { expectFigures } from './support/days.js';
import { saveSheet, sayEarlier } from './support/earlier.js';
import { button, expect, field, openScreen, shown, signIn, test } from './support/fixtures.js';
import { at, daysOf, expectPending, punch, setUpCrew } from './support/punching.js';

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

test('Home gives the latest answer about a day, with a link to it', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  const date = '2027-03-09';
  const changes = [
    { op: 'add', type: 'clock_in', deviceTime: at('08:00', date) },
    { op: 'add', type: 'clock_out', deviceTime: at('16:00', date) },
  ];
  for (const answer of ['decline', 'approve']) {
    const { id } = await mia.post('/requests', {
      memberId: mia.memberId,
      date,
      reason: 'Flat phone',
      changes,
    });
    await team.owner.post(`/requests/${id}/${answer}`, { reason: 'Which site?' });
  }
  await signIn(page, mia);
  await expect(shown(page, 'Your fix for Tue, Mar 9 was approved')).toBeVisible();
  await button(page, 'See the day').click();
  await expectFigures(page, 'Worked: 8h 00m');
  await openScreen(page, 'Home');
  await button(page, 'Dismiss').click();
  await expect(page.getByText(/^Your fix for/)).toBeHidden();
});

test('Home does not ask for a clock-out that a waiting request holds', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  const date = '2027-03-09';
  await mia.punch(['clock_in', at('08:00', date)]);
  const changes = [{ op: 'add', type: 'clock_out', deviceTime: at('16:00', date) }];
  await mia.post('/requests', { memberId: mia.memberId, date, reason: 'Forgot', changes });
  await signIn(page, mia);
  await expect(button(page, /^\w+, Mar \d+: /)).toHaveText([/Fix waits for an admin/]);
  await expect(button(page, 'I finished earlier')).toBeHidden();
  await punch(page, 'Clock in', 'Working');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a clock-in from a phone two days ahead says at once why it does not count', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await page.context().clock.setSystemTime(at('08:00', '2027-03-12'));
  await button(page, 'Clock in').click();
  const reason = shown(page, "Not counted: the phone's clock was over a day ahead.");
  await expect(reason).toBeInViewport();
  await openScreen(page, 'Today');
  await expect(reason).toBeVisible();

  await openScreen(page, 'Home');
  await setTime(at('08:05'));
  await punch(page, 'Clock in', 'Working');
  await expect(reason).toBeHidden();
});

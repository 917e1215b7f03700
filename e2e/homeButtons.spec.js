// On a small phone every punch button is in view, and stays in its place, whatever else Home says.
import { randomUUID } from 'node:crypto';

import { scan } from './support/axe.js';
import { expectFigures } from './support/days.js';
import { saveSheet, sayEarlier, setUpOffline } from './support/earlier.js';
import { button, expect, field, openScreen, shown, signIn, test } from './support/fixtures.js';
import { enlargeText, expectInView, holdAsPhone, SMALL_PHONE } from './support/phone.js';
import { at, expectPending, expectStatus, punch, setUpCrew } from './support/punching.js';

const LONG_NAME = 'Riverside Business Park Development, Phase 2';
const YESTERDAY = '2027-03-09';

const TO_START = ['Clock in', 'Clock in with travel'];
const AT_WORK = ['Clock out', 'Start break', 'Switch site'];
const ON_BREAK = ['End break', 'Clock out'];

/** Where the buttons are, with text of the usual size and of twice that. Each must be in view. */
async function placesOf(page, names) {
  const places = [];
  for (const scale of [2, 1 / 2]) {
    await enlargeText(page, scale);
    for (const name of [...names, 'Forgot to tap?']) {
      await expectInView(button(page, name));
      places.push(await button(page, name).boundingBox());
    }
  }
  return places;
}

async function declineRequest({ team, mia }) {
  const asked = { id: randomUUID(), memberId: mia.memberId, date: YESTERDAY, reason: 'Too short' };
  await mia.post('/requests', {
    ...asked,
    changes: [{ op: 'add', type: 'clock_in', deviceTime: at('05:00', YESTERDAY) }],
  });
  await team.owner.post(`/requests/${asked.id}/decline`, { reason: 'Not on site. '.repeat(20) });
}

const clockIn = ['clock_in', at('08:00'), { lat: 53.5431, lng: 9.99, accuracyM: 12 }];

for (const [status, buttons, punches, ownNotices = []] of [
  ['Not started', TO_START, []],
  ['Working', AT_WORK, [clockIn], [/^You seem to be at Riverside/]],
  [
    'On break',
    ON_BREAK,
    [
      ['clock_in', at('08:00')],
      ['break_start', at('09:00')],
    ],
    [/^Still on a break after/],
  ],
  ['Traveling', ['Arrive at site', 'Somewhere else', 'Clock out'], [['travel_start', at('11:00')]]],
  [
    'Done',
    TO_START,
    [clockIn, ['break_start', at('08:30')], ['clock_out', at('11:30')]],
    [/^Was your break/],
  ],
]) {
  test(`${status}: no notice hides or moves a button`, async ({ page, server, setTime }) => {
    const switches = { locationEnabled: true, scheduleEnabled: true, travelEnabled: true };
    const crew = await setUpCrew({ server, setTime }, switches);
    await crew.team.addSite(LONG_NAME, { lat: 53.543, lng: 9.99 });
    await crew.team.addVehicle('Blue van');
    await declineRequest(crew);
    await setTime(at('12:00'));
    await crew.mia.punch(...punches, ['clock_in', at('12:00', '2027-03-12')]);
    await holdAsPhone(page, SMALL_PHONE);
    await signIn(page, crew.mia);
    await expectStatus(page, status);

    await expectInView(page.getByText(/^Your team records your location/));
    const places = await placesOf(page, buttons);
    await button(page, 'Allow').click();
    for (const notice of [
      /^Clock-in at 12:00/,
      ...ownNotices,
      /was declined$/,
      /^Want a reminder/,
    ]) {
      await expectInView(page.getByText(notice).last());
      expect(await placesOf(page, buttons), String(notice)).toEqual(places);
      await button(page, 'Dismiss').click();
    }
    await expect(button(page, 'Dismiss')).toBeHidden();
    expect(await placesOf(page, buttons)).toEqual(places);
  });
}

test('nor does what follows a tap, or a shift that runs long', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime }, { locationEnabled: true });
  await holdAsPhone(page, SMALL_PHONE);
  await signIn(page, mia);
  const placesToStart = await placesOf(page, ['Clock in']);
  await page.context().setOffline(true);
  await punch(page, 'Clock in', 'Working');
  await expectInView(shown(page, 'Punch saved without a location'));
  const places = await placesOf(page, AT_WORK);
  await scan(page, 'Home with a notice');
  await button(page, 'Dismiss').click();
  await expectPending(page, 1);
  await expect(shown(page, 'Saved on this phone')).toBeHidden();

  async function expectBeside(notice) {
    await expectInView(shown(page, notice));
    expect(await placesOf(page, AT_WORK), notice).toEqual(places);
  }
  const answerPunches = (status, code) =>
    page.route('**/punches', (route) =>
      route.fulfill({ status, json: { error: code, message: 'No.' } }),
    );
  await answerPunches(500, 'server_error');
  await page.context().setOffline(false);
  await expectBeside('Saved on this phone');
  await page.unroute('**/punches');
  await page.reload();
  await expectPending(page, 0);

  await setTime(at('20:10'));
  await expectBeside('Are you still working?');
  await expectInView(button(page, 'I finished earlier'));
  await expectInView(button(page, 'New shift'));
  await setTime(at('08:00', '2027-03-11'));
  await expectInView(shown(page, 'Your last shift has no clock-out'));
  expect(await placesOf(page, ['Clock in'])).toEqual(placesToStart);
  await punch(page, 'Still working', 'Working');
  await expectBeside('Continuing your shift');

  await answerPunches(400, 'invalid_input');
  await button(page, 'Start break').click();
  await expectBeside('1 entry could not be sent');
});

test('nor does a failed save, or a clock that was ahead', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime });
  await holdAsPhone(page, SMALL_PHONE);
  await signIn(page, mia);
  await page.context().setOffline(true);
  await setTime(at('14:00'));
  await punch(page, 'Clock in', 'Working');
  const places = await placesOf(page, AT_WORK);

  await setTime(at('09:00'));
  await expectInView(shown(page, "Check this phone's clock"));
  expect(await placesOf(page, AT_WORK)).toEqual(places);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Start break').click();
  await expectInView(page.getByText(/^Not saved/));
  expect(await placesOf(page, AT_WORK)).toEqual(places);
});

test.describe('on a narrow phone with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('the name, the time and the status are whole', async ({ page, server, setTime }) => {
    const { team } = await setUpCrew({ server, setTime });
    await holdAsPhone(page, { width: 320, height: 640 });
    await signIn(page, await team.addMember('Mia Rivera'));
    await page.context().setOffline(true);
    await setTime(at('10:05'));
    await punch(page, 'Clock in', 'Working');
    for (const text of ['Mia Rivera', 'In at 10:05 AM']) {
      const cut = await shown(page, text).evaluate((line) => line.scrollWidth - line.clientWidth);
      expect(cut, text).toBe(0);
    }
    await enlargeText(page, 1.6);
    const [status, badge] = await Promise.all(
      ['Working', '1 pending'].map((text) => shown(page, text).boundingBox()),
    );
    expect(badge.y).toBeGreaterThanOrEqual(status.y + status.height);
  });
});

test.describe('with no signal', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the latest tap can be undone for two minutes, and leaves no minute behind', async ({
    page,
    server,
    setTime,
  }) => {
    await holdAsPhone(page, SMALL_PHONE);
    const { play, reconnect } = await setUpOffline({ page, server, setTime });
    await play(['08:00', 'Clock in with travel', 'Traveling'], ['08:01', 'Undo', 'Not started']);
    await expect(button(page, 'Undo')).toBeHidden();
    await play(['09:00', 'Clock in', 'Working'], ['12:00', 'Clock out', 'Done']);
    await play(['12:01', 'Undo', 'Working'], ['13:00', 'Start break', 'On break']);
    await expectInView(button(page, 'Undo'));
    const places = await placesOf(page, ON_BREAK);
    await setTime(at('13:03'));
    await expect(button(page, 'Undo')).toBeHidden();
    expect(await placesOf(page, ON_BREAK)).toEqual(places);

    await play(['13:30', 'End break', 'Working'], ['17:00', 'Clock out', 'Done']);
    expect(await reconnect()).toMatchObject([{ workedMin: 450, travelMin: 0, flags: [] }]);
  });

  test('a day over two sites needs no scrolling, and reaches the board', async ({
    page,
    newPhone,
    server,
    setTime,
  }) => {
    await holdAsPhone(page, SMALL_PHONE);
    const { team, sites, reconnect } = await setUpOffline({ page, server, setTime });
    // Looked for first, since a click would scroll its button into view.
    async function tapAt(time, name) {
      await setTime(at(time));
      await expectInView(button(page, name));
      await button(page, name).click();
    }

    await expectInView(button(page, 'Site: Depot'));
    await tapAt('08:00', 'Clock in');
    await expectStatus(page, 'Working');
    await tapAt('10:00', 'Start break');
    await expectStatus(page, 'On break');
    await tapAt('10:15', 'End break');
    await expectStatus(page, 'Working');
    await tapAt('11:00', 'Switch site');
    await button(page.getByRole('dialog'), /^Harbour/).click();
    await expectPending(page, 4);
    await setTime(at('14:00'));
    await sayEarlier(page, 'I took a break', '12:30');
    await field(page, 'Break, in minutes').fill('30');
    await expectFigures(page, 'Worked: from 5h 45m to 5h 15m');
    await saveSheet(page);
    await tapAt('16:30', 'Clock out');
    await expectStatus(page, 'Done');
    await expectFigures(page, 'Today: 7h 45m', 'Break: 45m');

    expect((await reconnect())[0].segments).toMatchObject([
      { siteId: sites[0].id, workedMin: 165 },
      { siteId: sites[1].id, workedMin: 300 },
    ]);
    const office = await newPhone();
    await signIn(office, team.owner);
    await openScreen(office, 'Team');
    await expect(button(office, /Mia/)).toContainText(/Done.*7h 45m|7h 45m.*Done/);
  });
});

import { scan } from './support/axe.js';
import {
  draftRow,
  enterTime,
  expectFigures,
  figure,
  itemsOf,
  openDayOf,
  sheet,
} from './support/days.js';
import {
  answer,
  button,
  expect,
  field,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { at, DATE, daysOf, expectPending, setUpCrew } from './support/punching.js';
import { request, reviewOn, sendMessage, sendRequest } from './support/requests.js';

const YESTERDAY = '2027-03-09';

// A member's phone asks for an answer twice a minute.
test.slow();

test('a late clock-in and an unended break, both still pending, are mended with no signal', async ({
  page,
  newPhone,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await page.context().setOffline(true);
  for (const [time, tap, next] of [
    ['10:00', 'Clock in', 'Start break'],
    ['12:00', 'Start break', 'End break'],
    ['16:30', 'Clock out', 'Clock in'],
  ]) {
    await setTime(at(time));
    await button(page, tap).click();
    await expect(button(page, next)).toBeEnabled();
  }

  await openScreen(page, 'Today');
  await expect(figure(page, 'Flags')).toContainText(
    'Break start at 12:00 – Clock-out at 16:30, 4h 30m. A break lasted over 2 hours. None of it is paid.',
  );
  await button(page, "Add the break's end").click();
  await field(page, 'Time').fill('12:30');
  await expect(shown(page, 'Break of 30m')).toBeVisible();
  await button(page, 'Done').click();
  await draftRow(page, /Clock-in/).click();
  await enterTime(page, '7:30');
  await expectFigures(page, 'Worked: from 2h 00m to 8h 30m');
  await scan(page, 'Asking for a fix');
  await sendRequest(page, 'Forgot both');
  await expect(request(page, 'Forgot both')).toContainText('Pending');
  await expectFigures(page, 'Worked: 2h 00m');

  await page.context().setOffline(false);
  await expect(request(page, 'Forgot both')).toContainText('Waiting', { timeout: 45_000 });
  await scan(page, 'A day with a request');
  const office = await reviewOn(newPhone, team.owner);
  await expectFigures(office, 'Worked: from 2h 00m to 8h 30m');
  await scan(office, 'Needs review with a request');
  await loseNextReply(office, `/requests/${(await mia.get('/requests')).requests[0].id}/approve`);
  await button(office, 'Approve').click();
  await expect(shown(office, 'Request approved')).toBeVisible();
  await expect(shown(office, 'Nothing to review')).toBeVisible();

  await expect(figure(page, 'Worked: 8h 30m')).toBeVisible({ timeout: 45_000 });
  await expect(request(page, 'Forgot both')).toContainText('Approved by Olive');
  await expect(itemsOf(page, 'History of changes')).toHaveText([
    /Request approved.*Olive/,
    /Corrected as asked/,
    /Fix asked for.*Mia/,
  ]);
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 510, flags: [] }]);
});

test('a missed day is asked for with no signal, declined with a reason, and asked for again', async ({
  page,
  newPhone,
  server,
  setTime,
}) => {
  const { team, mia, sites } = await setUpCrew({ server, setTime }, { siteNames: ['Harbour'] });
  const office = await reviewOn(newPhone, team.owner);
  await expect(shown(office, 'Nothing to review')).toBeVisible();
  await signIn(page, mia);
  await openScreen(page, 'Today');
  await button(page, 'Previous day').click();

  async function askUntil(end, reason) {
    await page.context().setOffline(true);
    await button(page, 'Add a shift').click();
    await field(page, 'Start').fill('8');
    await field(page, 'End').fill(end);
    await page.getByRole('radio', { name: 'Harbour' }).click();
    await field(sheet(page, 'Add a shift'), 'Reason').fill(reason);
    await button(sheet(page, 'Add a shift'), 'Send request').click();
    await expect(request(page, reason)).toContainText('Pending');
    await page.context().setOffline(false);
    await expect(request(office, reason)).toBeVisible({ timeout: 45_000 });
  }

  await askUntil('18:00', 'Phone was flat');
  await button(office, 'Decline').click();
  await field(office, 'Reason').fill('You left at four');
  await scan(office, 'Declining');
  await button(sheet(office, 'Decline this request?'), 'Decline').click();
  await expect(request(page, 'Phone was flat')).toContainText(
    /Declined by Olive.*You left at four.*hours unchanged/s,
    {
      timeout: 45_000,
    },
  );

  await askUntil('16:00', 'Until four, then');
  await button(office, 'Approve').click();
  await expect(figure(page, 'Harbour: 8h 00m')).toBeVisible({ timeout: 45_000 });
  expect(await daysOf(mia)).toMatchObject([
    { date: YESTERDAY, sites: [{ siteId: sites[0].id, onSiteMin: 480 }], flags: [] },
  ]);
});

test('a plain message is withdrawn before it has left the phone', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await openScreen(page, 'Today');
  await page.context().setOffline(true);
  await sendMessage(page, 'Wrong day');
  await button(page, 'Withdraw').click();
  await answer(page, 'Withdraw');
  await expect(request(page, 'Wrong day')).toBeHidden();
  await page.context().setOffline(false);
  await openScreen(page, 'Home');
  await expectPending(page, 0);
  expect((await team.owner.get('/review')).count).toBe(0);
});

test("an admin adds a member's missed day in 8 taps from Home", async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia, sites } = await setUpCrew(
    { server, setTime },
    { siteNames: ['Mill', 'Quay'] },
  );
  await signIn(page, team.owner);
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });
  await openDayOf(page, 'Mia', 1);
  await button(page, 'Add a shift').click();
  await expect(field(page, 'Start')).toBeFocused();
  await page.keyboard.type('22');
  for (const [name, typed] of [
    ['End', '6:30'],
    ['Break, in minutes', '30'],
  ]) {
    await field(page, name).click();
    await page.keyboard.type(typed);
  }
  await page.getByRole('radio', { name: 'Quay' }).click();
  await expect(shown(page, 'Shift of 8h 30m, until Wed, Mar 10')).toBeVisible();
  await expectFigures(page, 'Worked: from 0m to 8h 00m');
  await scan(page, 'Add a shift');
  await button(page, 'Save the shift').click();

  await expectFigures(page, 'Worked: 8h 00m', 'Break: 30m');
  expect(await page.evaluate(() => window.taps)).toBe(8);
  expect(await daysOf(mia)).toMatchObject([
    { date: YESTERDAY, sites: [{ siteId: sites[1].id, onSiteMin: 480 }] },
  ]);
});

test('a missed arrival and a missed switch are mended with no signal', async ({
  page,
  server,
  setTime,
}) => {
  const settings = { siteNames: ['Harbour', 'Mill'], travelEnabled: true };
  const { team, mia, sites } = await setUpCrew({ server, setTime }, settings);
  await setTime(at('18:00'));
  const toHarbour = [at('07:00'), { siteId: sites[0].id }];
  await mia.punch(
    ['clock_in', ...toHarbour],
    ['travel_start', ...toHarbour],
    ['clock_out', at('17:00')],
  );
  await signIn(page, mia);
  await openScreen(page, 'Today');
  await expect(figure(page, 'Flags')).toContainText('Long trip');
  await page.context().setOffline(true);

  await button(page, 'Add the arrival').click();
  await enterTime(page, '8');
  await button(page, 'Add a punch').click();
  await page.getByRole('radio', { name: 'Site switch' }).click();
  await button(page, /^Site: /).click();
  await button(sheet(page, 'Choose a site'), /^Mill/).click();
  await enterTime(page, '1');
  await expect(page.getByRole('alert')).toHaveText('Did you mean 13:00?');
  await page.getByRole('radio', { name: /^13:00/ }).click();
  await button(page, 'Done').click();
  await sendRequest(page, 'Forgot to tap');

  await page.context().setOffline(false);
  await expect(request(page, 'Forgot to tap')).toContainText('Waiting', { timeout: 45_000 });
  const [{ id }] = (await team.owner.get('/requests')).requests;
  await team.owner.post(`/requests/${id}/approve`);
  await expect(figure(page, 'Mill: 4h 00m')).toBeVisible({ timeout: 45_000 });
  expect(await daysOf(mia)).toMatchObject([
    { date: DATE, workedMin: 600, travelMin: 60, flags: [] },
  ]);
});

import { scan } from './support/axe.js';
import { button, expect, field, openScreen, shown, signIn, test } from './support/fixtures.js';
import { at, daysOf, expectPending, punch, setUpCrew } from './support/punching.js';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;

/** Works a shift on each of these days of March, and sends it that evening. */
async function work(person, server, days, [from, to], labels) {
  for (const date of days.map(march)) {
    server.setTime(at('23:00', date));
    await person.punch(['clock_in', at(from, date), labels], ['clock_out', at(to, date)]);
  }
}

test('a new team says that it pays by the fortnight, with overtime by the week', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await work(team.owner, server, [1, 2, 3, 4, 5, 6, 9], ['07:00', '15:00']);
  await setTime(at('08:00'));
  await signIn(page, team.owner);
  await button(page, /^How often do you pay/).click();
  await choose(page, 'Every two weeks');
  await button(page, /^First day of a pay period/).click();
  await button(page, /^Tuesday, March 2,/).click();
  await choose(page, 'Over so many hours a week');
  await field(page, 'Hours a week').fill('37,5');
  await field(page, /^Longest paid break/).fill('15');
  await button(page, /^Apply from/).click();
  await button(page, /^Thursday, March 4,/).click();
  await scan(page, 'Team settings, by the week');
  await button(page, 'Save settings').click();
  await expect(shown(page, 'This pay period: Mar 2 – Mar 15, 2027')).toBeVisible();
  expect(await mia.get('/settings')).toMatchObject({
    ...{ payPeriod: 'fortnightly', periodAnchor: march(2) },
    ...{ weeklyOvertimeHours: 37.5, paidBreakMinutes: 15 },
  });

  await team.owner.post('/pay-runs', { from: march(2), through: march(8) });
  const [, clockOut] = (await team.owner.get(`/punches?from=${march(2)}&to=${march(2)}`)).punches;
  const changes = [{ op: 'edit', punchId: clockOut.id, deviceTime: at('16:00', march(2)) }];
  await team.owner.post('/corrections', { memberId: clockOut.memberId, reason: 'Late', changes });
  await page.reload();
  await openScreen(page, 'History');
  await expect(
    page.getByRole('group', { name: 'Mar 2 – Mar 8: 41h 00m, Overtime 3h 30m' }),
  ).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Paid up to Mon, Mar 8' })).toBeVisible();
  await expect(button(page, 'Tue, Mar 2 +1h 00m')).toBeVisible();
  await expect(button(page, 'Sat, Mar 6 Overtime +1h 00m')).toBeVisible();
  await scan(page, 'History by the week');
  await choose(page, 'Month');
  await expect(page.getByText(/^TueWedThuFriSatSunMon$/)).toBeVisible();
});

test('a cleaner who taps out and in at 17:00 is asked about the morning', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime }, { stdStart: null, stdEnd: null });
  await work(mia, server, [3, 4, 5, 8, 9], ['06:00', '09:30']);
  await setTime(at('06:00'));
  await signIn(page, mia);
  await punch(page, 'Clock in', 'Working');
  await setTime(at('17:00'));
  await page.reload();
  await expect(shown(page, 'Are you still working?')).toBeVisible();
  await punch(page, 'Clock out', 'Done');
  await setTime(at('17:01'));
  await punch(page, 'Clock in', 'Working');
  await expect(shown(page, 'Was that shift 11h 00m long?')).toBeVisible();

  await button(page, 'I finished earlier').click();
  await field(page, /^Time/).fill('9:00');
  await button(page, 'Ask for this fix').click();
  await expect(shown(page, 'Was that shift 11h 00m long?')).toBeHidden();
  await expect
    .poll(async () => (await mia.get('/requests')).requests)
    .toMatchObject([{ changes: [{ op: 'edit', deviceTime: at('09:00') }] }]);
});

test('a member names the right site after clocking out, and an admin moves a wrong pin', async ({
  page,
  server,
  setTime,
  newPhone,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime }, { locationEnabled: true });
  const bank = await team.addSite('Bank', { lat: 52, lng: 13 });
  const school = await team.addSite('School', { lat: 52.0225, lng: 13 });
  const depot = await team.addSite('Depot', { lat: 53, lng: 13 });
  await work(team.owner, server, [5, 8, 9], ['08:00', '12:00'], {
    siteId: depot.id,
    lat: 53.02,
    lng: 13,
  });
  await work(mia, server, [9], ['08:00', '12:00'], { siteId: bank.id, lat: school.lat, lng: 13 });
  await setTime(at('08:00'));
  await signIn(page, mia);
  await expect(button(page, /Far from the site/)).toBeVisible();
  await button(page, /Far from the site/).click();
  await button(page.getByRole('dialog'), /^School/).click();
  await expect(button(page, /Far from the site/)).toBeHidden();
  await expectPending(page, 0);
  expect(await daysOf(mia)).toMatchObject([{ flags: [], sites: [{ siteId: school.id }] }]);

  const office = await newPhone();
  await signIn(office, team.owner);
  await openScreen(office, 'Needs review');
  await expect(shown(office, 'Is the pin of Depot wrong?')).toBeVisible();
  await button(office, 'Move the pin').click();
  await button(office.getByRole('alertdialog'), 'Move the pin').click();
  await expect(shown(office, 'Is the pin of Depot wrong?')).toBeHidden();
  expect((await team.owner.get('/review')).count).toBe(0);
});

import { expectFigures, figure, itemsOf, sheet } from './support/days.js';
import { button, expect, field, openScreen, shown, signIn, test } from './support/fixtures.js';

// The server runs in this process. With the team in Tokyo and the phone in Los Angeles, no two agree.
const THREE_ZONES = { server: 'Europe/London', team: 'Asia/Tokyo', phone: 'America/Los_Angeles' };
const at = (time, date = '2026-03-10') => `${date}T${time}:00+09:00`;
const starting = (name) => new RegExp(`^${name}`);

let machineZone;
test.use({ timezoneId: THREE_ZONES.phone });
test.beforeAll(() => {
  machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = THREE_ZONES.server;
});
test.afterAll(() => {
  process.env.TZ = machineZone;
});

async function addTeam(server, settings) {
  const team = await server.addTeam({ timeZone: THREE_ZONES.team, ...settings });
  return { ...team, siteA: await team.addSite('Site A'), siteB: await team.addSite('Site B') };
}

/** Taps one of Home's buttons at `time`, picks `site` if given, and waits for the `next` button. */
const puncherOn = (page, setTime) => async (time, name, next, site) => {
  await setTime(at(time));
  await button(page, name).click();
  if (site) await button(page.getByRole('dialog'), starting(site)).click();
  await expect(button(page, next)).toBeEnabled();
};

async function chooseSite(page, name) {
  await button(page, /^Site: /).click();
  await button(page.getByRole('dialog'), starting(name)).click();
}

test('Acceptance check 3: day totals', async ({ page, server, setTime }) => {
  await setTime(at('07:00'));
  const team = await addTeam(server, { stdStart: '08:00', stdEnd: '17:00' });
  const mia = await team.addMember('Mia');
  await signIn(page, mia);
  const punch = puncherOn(page, setTime);
  await punch('07:30', 'Clock in', 'Start break');
  await punch('12:00', 'Start break', 'End break');
  await punch('13:00', 'End break', 'Start break');
  await punch('18:00', 'Clock out', 'Clock in');

  for (const tab of ['Today', 'History']) {
    await openScreen(page, tab);
    await expectFigures(page, 'Worked: 9h 30m', 'Break: 1h 00m', 'Early: 30m', 'Overtime: 1h 00m');
  }
  await expect
    .poll(async () => (await mia.get('/days?from=2026-03-10&to=2026-03-10')).days)
    .toMatchObject([{ workedMin: 570, breakMin: 60, earlyMin: 30, overtimeMin: 60 }]);
});

test('Acceptance check 4: site switching', async ({ page, server, setTime }) => {
  await setTime(at('07:50'));
  const team = await addTeam(server);
  await signIn(page, await team.addMember('Mia'));
  const punch = puncherOn(page, setTime);
  await chooseSite(page, 'Site A');
  await punch('08:00', 'Clock in', 'Switch site');
  await punch('11:00', 'Switch site', 'Clock out', 'Site B');

  await openScreen(page, 'Today');
  await expect(shown(page, 'Tue, Mar 10')).toBeVisible();
  await expect(itemsOf(page, 'Timeline')).toHaveText([
    /Site A.*3h 00m.*08:00 – 11:00/,
    /Site B.*11:00 – now/,
  ]);
});

test('Acceptance check 7: closing period', async ({ page, server, setTime }) => {
  await setTime(at('08:00'));
  const team = await addTeam(server, { closingDay: 25 });
  const mia = await team.addMember('Mia');
  // In London and Los Angeles both of these shifts start on 25 February.
  await mia.punch(
    ['clock_in', at('20:00', '2026-02-25')],
    ['clock_out', at('23:00', '2026-02-25')],
    ['clock_in', at('06:00', '2026-02-26')],
    ['clock_out', at('08:00', '2026-02-26')],
  );
  await signIn(page, mia);
  await openScreen(page, 'History');
  await expect(shown(page, 'Feb 26 – Mar 25')).toBeVisible();
  await expect(shown(page, 'Pay period · 2026')).toBeVisible();
  await expectFigures(page, 'Worked: 2h 00m');
  await expect(button(page, 'Next period')).toBeDisabled();

  await page.getByRole('radio', { name: 'Month' }).click();
  const dates = button(page, /^\w{3}, \w{3} \d+: /);
  await expect(dates).toHaveCount(28);
  await expect(dates.first()).toHaveAccessibleName(/^Thu, Feb 26: 2h 00m/);
  await expect(dates.last()).toHaveAccessibleName('Wed, Mar 25: no punches');

  await button(page, 'Previous period').click();
  await expect(shown(page, 'Jan 26 – Feb 25')).toBeVisible();
  await button(page, /^Wed, Feb 25: 3h 00m/).click();
  await expect(itemsOf(page, 'Timeline')).toHaveText([/20:00 – 23:00/]);
});

for (const [closingDay, today, period, years] of [
  [28, '2028-03-01', 'Feb 29 – Mar 28', '2028'],
  [25, '2026-12-31', 'Dec 26 – Jan 25', '2026–27'],
]) {
  test(`with closing day ${closingDay}, ${today} lies in ${period}`, async ({
    page,
    server,
    setTime,
  }) => {
    await setTime(at('00:10', today));
    await signIn(page, (await addTeam(server, { closingDay })).owner);
    await openScreen(page, 'History');
    await expect(shown(page, period)).toBeVisible();
    await expect(shown(page, `Pay period · ${years}`)).toBeVisible();
  });
}

test('Home, Day detail, history and Time by site show the same minutes', async ({
  page,
  server,
  setTime,
}) => {
  await setTime(at('19:00'));
  const { owner, siteA, siteB } = await addTeam(server, { travelEnabled: true });
  const second = (time) => `2026-03-10T${time}+09:00`;
  await owner.punch(
    ['clock_in', second('07:41:59'), { siteId: siteA.id }],
    ['travel_start', second('10:15:01'), { siteId: siteB.id }],
    ['arrive', second('10:52:58')],
    ['break_start', second('12:03:30')],
    ['break_end', second('12:47:29')],
    ['site_switch', second('15:20:45'), { siteId: siteA.id }],
    ['clock_out', second('17:33:02')],
  );
  const perSite = ['Site A: 4h 47m', 'Site B: 4h 21m, 3h 44m on site, 37m travel'];
  await signIn(page, owner);
  await expectFigures(page, 'Today: 9h 08m', ...perSite);

  await openScreen(page, 'Today');
  await expectFigures(page, 'Worked: 9h 08m', ...perSite);
  await expect(itemsOf(page, 'Timeline')).toHaveText([
    /Site A/,
    /Travel to Site B/,
    /Site B/,
    /Site A/,
  ]);
  await expect(figure(page, 'Time per site').getByRole('group')).toHaveCount(2);

  await openScreen(page, 'History');
  await expectFigures(page, 'Worked: 9h 08m', ...perSite);

  await openScreen(page, 'Time by site');
  await expectFigures(page, 'Worked: 9h 08m', 'On site: 8h 31m', 'Travel: 37m', 'Person-days: 1');
  await expect(button(page, starting(perSite[0]))).toBeVisible();
  await button(page, `${perSite[1]}, 1 person-day`).click();
  await button(page, /^Olive: 4h 21m/).click();
  await button(page, /^Tue, Mar 10: 4h 21m/).click();
  await expect(itemsOf(page, 'Timeline')).toHaveCount(4);
});

test('totals past 24 and 100 hours read right, in periods older than the phone keeps', async ({
  page,
  newPhone,
  server,
  setTime,
}) => {
  await setTime(at('12:00'));
  const { owner, addMember, siteA } = await addTeam(server);
  const mia = await addMember('Mia');
  const shiftsIn = (month, count) =>
    Array.from({ length: count }, (_, index) => `${month}-${10 + index}`).flatMap((date) => [
      ['clock_in', at('08:00', date), { siteId: siteA.id }],
      ['clock_out', at('17:05', date)],
    ]);
  await mia.punch(...shiftsIn('2025-12', 12), ...shiftsIn('2026-02', 3));

  await signIn(page, mia);
  await openScreen(page, 'History');
  await button(page, 'Previous period').click();
  await expectFigures(page, 'Worked: 27h 15m', 'Site A: 27h 15m');
  await button(page, 'Previous period').click();
  await button(page, 'Previous period').click();
  await expectFigures(page, 'Worked: 109h 00m', 'Overtime: 1h 00m');
  await button(page, /^Wed, Dec 10: 9h 05m/).click();
  await expect(itemsOf(page, 'Punches')).toHaveCount(2);

  const admin = await newPhone();
  await signIn(admin, owner);
  await openScreen(admin, 'History');
  await button(admin, "Another member's history").click();
  await button(admin, /^Mia/).click();
  await button(admin, 'Previous period').click();
  await button(admin, 'Previous period').click();
  await button(admin, 'Previous period').click();
  await expectFigures(admin, 'Worked: 109h 00m');
});

test('"No site" time is listed, and can be assigned from there', async ({
  page,
  server,
  setTime,
}) => {
  await setTime(at('19:00'));
  const { owner, addMember } = await addTeam(server);
  await (await addMember('Mia')).punch(['clock_in', at('08:00')], ['clock_out', at('12:00')]);
  await signIn(page, owner);
  await openScreen(page, 'Time by site');
  for (const name of ['No site', 'Mia', 'Tue, Mar 10'])
    await button(page, starting(`${name}: 4h 00m`)).click();
  await button(page.getByRole('list', { name: 'Timeline' }), /^No site/).click();
  await button(page, 'Assign to a site').click();
  await button(page, 'Site: No site').click();
  await button(sheet(page, 'Choose a site'), /^Site B/).click();
  await button(page, 'Done').click();
  await field(page, 'Reason').fill('Asked Mia');
  await button(page, 'Save 1 change').click();
  await expect(itemsOf(page, 'Timeline')).toHaveText([/Site B/]);
  await button(page, 'Back').click();
  await expect(button(page, /^Site B: 4h 00m/)).toBeVisible();
  await expect(button(page, /^No site/)).toBeHidden();
});

test("with no signal a member reads their days and relabels today's segment", async ({
  page,
  server,
  setTime,
}) => {
  await setTime(at('12:00'));
  const { addMember, addVehicle, siteA, siteB } = await addTeam(server);
  const van = await addVehicle('Blue van');
  const mia = await addMember('Mia');
  await mia.punch(
    ['clock_in', at('08:00', '2026-03-09'), { siteId: siteA.id }],
    ['clock_out', at('16:00', '2026-03-09')],
    ['clock_in', at('08:00'), { siteId: siteA.id }],
    ['clock_out', at('11:00')],
  );
  await signIn(page, mia);
  await openScreen(page, 'History');
  await expectFigures(page, 'Worked: 11h 00m');
  await openScreen(page, 'Today');
  await expectFigures(page, 'Worked: 3h 00m');
  await page.context().setOffline(true);

  const timeline = page.getByRole('list', { name: 'Timeline' });
  await button(timeline, /^Site A/).click();
  await button(sheet(page, 'Site A'), /^Site/).click();
  await button(sheet(page, 'Choose a site'), /^Site B/).click();
  await button(page, /^Vehicle/).click();
  await button(page, /^Blue van/).click();
  await button(page, /^Work type/).click();
  await field(page, 'Work type').fill('Roofing');
  await button(page, 'Save').click();
  await button(sheet(page, 'Site B'), 'Close').click();
  await expect(itemsOf(page, 'Timeline')).toHaveText([/Site B.*08:00 – 11:00.*Blue van.*Roofing/]);
  await expect(itemsOf(page, 'Punches').first()).toContainText('Pending');

  await button(page, 'Previous day').click();
  await expectFigures(page, 'Worked: 8h 00m');
  await openScreen(page, 'History');
  await expectFigures(page, 'Site A: 8h 00m', 'Site B: 3h 00m');

  await page.context().setOffline(false);
  await openScreen(page, 'Today');
  await expect(itemsOf(page, 'History of changes')).toHaveCount(3);
  const { days } = await mia.get('/days?from=2026-03-10&to=2026-03-10');
  expect(days[0].segments).toMatchObject([
    { siteId: siteB.id, vehicleId: van.id, workType: 'Roofing', workedMin: 180 },
  ]);
});

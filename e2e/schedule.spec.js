import { scan } from './support/axe.js';
import { sheet } from './support/days.js';
import {
  answer,
  button,
  expect,
  field,
  loseNextReply,
  loseReplies,
  openScreen,
  shown,
  signIn,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';

const march = (day) => `2026-03-${String(day).padStart(2, '0')}`;
const row = (page, workType) => button(page, new RegExp(`^${workType},`));

async function setUp({ server, setTime }) {
  await setTime('2026-03-10T12:00:00Z');
  const team = await server.addTeam({ scheduleEnabled: true });
  const [harbour, depot] = [await team.addSite('Harbour'), await team.addSite('Depot')];
  const plan = (workType, start, end, site = harbour) =>
    team.owner.post('/schedule-items', {
      ...{ siteId: site.id, workType, startDate: march(start), endDate: march(end) },
    });
  await plan('Framing', 2, 6);
  await plan('Roofing', 9, 13);
  await plan('Painting', 16, 20);
  const [admin, member] = [await team.addMember('Adam', 'admin'), await team.addMember('Mia')];
  return { ...team, admin, member, harbour, depot, plan };
}

async function openSchedule(page, person) {
  await signIn(page, person);
  await openScreen(page, 'Schedule');
}

async function startShift(page, workTypes, days) {
  await button(page, 'Select').click();
  for (const name of workTypes) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Shift by N days').click();
  await field(page, 'Days').fill(days);
  await button(page, 'Shift').click();
}

async function pickDate(page, label, date) {
  await button(page, new RegExp(`^${label}:`)).click();
  await button(sheet(page, label), new RegExp(` ${date}`)).click();
}

test('Acceptance check 10: schedule shift and permissions', async ({
  page,
  newPhone,
  server,
  setTime,
}) => {
  const { admin, member } = await setUp({ server, setTime });
  await openSchedule(page, admin);
  await startShift(page, ['Framing', 'Painting'], '3');
  const phone = await newPhone();
  await expect(shown(page, '2 items shifted')).toBeVisible();
  await openSchedule(phone, member);

  for (const each of [page, phone]) {
    await expect(button(each, 'Framing, Mar 5 – Mar 9, Planned')).toBeVisible();
    await expect(button(each, 'Roofing, Mar 9 – Mar 13, Planned')).toBeVisible();
    await expect(button(each, 'Painting, Mar 19 – Mar 23, Planned')).toBeVisible();
  }
  await row(phone, 'Framing').click();
  await expect(shown(phone, 'Mar 5 – Mar 9, 2026')).toBeVisible();
  await expect(phone.getByText(/^(Add item|Select|Shift.*|Save|Duplicate|Delete)$/)).toHaveCount(0);
});

test('a shift is checked, and counts once when its replies are lost', async ({
  page,
  server,
  setTime,
}) => {
  await openSchedule(page, (await setUp({ server, setTime })).admin);
  const restore = await loseReplies(page, '/schedule-items/shift');
  await startShift(page, ['Roofing'], '400');
  await expect(shown(page, 'Enter whole days from −365 to 365.')).toBeVisible();
  await field(page, 'Days').fill('-2');
  await button(page, 'Shift').click();
  await expect(page.getByText(/may have been saved/)).toBeVisible();
  await restore();
  await button(page, 'Shift').click();
  await expect(button(page, 'Roofing, Mar 7 – Mar 11, Planned')).toBeVisible();
});

test('sideways the chart has rows, and an item that is deleted leaves the selection', async ({
  page,
  server,
  setTime,
}) => {
  const { admin, owner } = await setUp({ server, setTime });
  await openSchedule(page, admin);
  await page.setViewportSize({ width: 640, height: 320 });
  await expect(row(page, 'Roofing')).toBeInViewport({ ratio: 1 });
  await button(page, 'Select').click();
  for (const name of ['Framing', 'Roofing']) await page.getByRole('checkbox', { name }).click();
  const [framing] = (await owner.get('/schedule-items')).items;
  await owner.post(`/schedule-items/${framing.id}/remove`);
  await expect(shown(page, '1 selected')).toBeVisible({ timeout: 15_000 });
  await button(page, 'Shift by N days').click();
  await field(page, 'Days').fill('1');
  await button(page, 'Shift').click();
  await expect(button(page, 'Roofing, Mar 10 – Mar 14, Planned')).toBeVisible();
});

test('an admin adds, edits, duplicates and deletes an item', async ({ page, server, setTime }) => {
  await openSchedule(page, (await setUp({ server, setTime })).admin);
  await button(page, 'Add item').click();
  await field(page, 'Work type').fill(' Tiling ');
  await pickDate(page, 'End', 'March 9, 2026');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end date must be on or after the start date.')).toBeVisible();
  await pickDate(page, 'End', 'March 12, 2026');
  await loseNextReply(page, '/schedule-items');
  await button(page, 'Save').click();

  await button(page, 'Tiling, Mar 10 – Mar 12, Planned').click();
  await page.getByRole('radio', { name: 'Delayed' }).click();
  await button(page, 'Save').click();

  await button(page, 'Tiling, Mar 10 – Mar 12, Delayed').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Copy to: Harbour').click();
  await button(page, /^Depot/).click();
  await button(page, 'Make copy').click();
  await expect(button(page, 'Site: Depot')).toBeVisible();

  await button(page, 'Tiling (copy), Mar 10 – Mar 12, Planned').click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(shown(page, 'Nothing planned here')).toBeVisible();
});

test('names stay in place as the bars scroll, and an overrun is red', async ({
  page,
  server,
  setTime,
}) => {
  const { member, harbour } = await setUp({ server, setTime });
  for (const day of [5, 9]) {
    await member.punch(
      ['clock_in', `${march(day)}T08:00Z`, { siteId: harbour.id, workType: 'framing' }],
      ['clock_out', `${march(day)}T17:00Z`],
    );
  }
  await openSchedule(page, member);
  await expect(row(page, 'Framing')).toHaveAccessibleName(/Mar 5 – Mar 9: Overrun by 3 days$/);

  const bars = page.getByRole('group', { name: 'Schedule bars' });
  const [green, red] = ['21, 128, 61', '220, 38, 38'].map((rgb) =>
    bars.locator(`[style*="${rgb}"]`),
  );
  const leftOf = async (locator) => (await locator.boundingBox()).x;
  const nameLeft = await leftOf(row(page, 'Framing'));
  await bars.evaluate((element) => (element.scrollLeft -= 150));
  await expect(green).toBeInViewport();
  await expect.poll(async () => (await leftOf(red)) - (await leftOf(green))).toBe(2 * 26);
  await expect
    .poll(async () => (await leftOf(shown(page, '7').locator('..'))) - (await leftOf(red)))
    .toBe(0);
  expect(await leftOf(row(page, 'Framing'))).toBe(nameLeft);
});

test('the cross-site view groups sites by month, and the switch hides it all', async ({
  page,
  server,
  setTime,
}) => {
  const { owner, member, depot, plan } = await setUp({ server, setTime });
  await plan('Fencing', 30, 31, depot);
  await openSchedule(page, member);
  await page.getByRole('radio', { name: 'All sites' }).click();
  await expect(page.getByRole('heading', { name: /Depot|Harbour/ })).toHaveText([
    'Depot',
    'Harbour',
  ]);
  await expect(button(page, /, Planned$/)).toHaveCount(4);
  await button(page, 'Next month').click();
  await expect(shown(page, 'Nothing planned this month')).toBeVisible();

  await owner.post('/settings', { scheduleEnabled: false });
  await page.reload();
  await button(page, 'Menu').click();
  await expect(button(page, 'Account')).toBeVisible();
  await expect(button(page, 'Schedule')).toHaveCount(0);
});

test("the chart opens on a site with a schedule when the member's own has none", async ({
  page,
  server,
}) => {
  const team = await server.addTeam({ scheduleEnabled: true });
  const [own, planned] = [await team.addSite('Depot'), await team.addSite('School')];
  const dates = { startDate: '2027-03-10', endDate: '2027-03-12' };
  await team.owner.post('/schedule-items', { siteId: planned.id, workType: 'Roofing', ...dates });
  await team.owner.punch(['clock_in', '2027-03-10T08:00:00Z', { siteId: own.id }]);
  await signIn(page, team.owner);
  await openScreen(page, 'Schedule');
  await expect(button(page, /^Roofing/)).toBeVisible();
});

test('an open schedule shows what an admin changes, and a renamed item keeps its actual bar', async ({
  page,
  server,
  setTime,
}) => {
  const { owner, member, harbour } = await setUp({ server, setTime });
  await openSchedule(page, member);
  await expect(button(page, 'Framing, Mar 2 – Mar 6, Planned')).toBeVisible();
  await member.punch(
    ['clock_in', `${march(9)}T08:00Z`, { siteId: harbour.id, workType: 'Framing' }],
    ['clock_out', `${march(9)}T17:00Z`],
  );
  await expect(row(page, 'Framing')).toHaveAccessibleName(/Overrun by 3 days$/);
  const [framing] = (await owner.get('/schedule-items')).items;
  await owner.post(`/schedule-items/${framing.id}`, { workType: 'Timber frame' });
  await expect(row(page, 'Timber frame')).toHaveAccessibleName(/Overrun by 3 days$/);
});

test.describe('with the app saved', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a member who first opens the schedule with no signal sees it, with their new tag', async ({
    page,
    context,
    server,
    setTime,
  }) => {
    const { member, harbour } = await setUp({ server, setTime });
    await member.punch(['clock_in', `${march(10)}T08:00Z`, { siteId: harbour.id }]);
    const fetched = page.waitForResponse('**/schedule-items');
    await signIn(page, member);
    await (await fetched).finished();
    await waitForOfflineCopy(page);
    await context.setOffline(true);
    await button(page, /^Work type/).click();
    await page.getByRole('dialog').getByText('Roofing').click();
    await openScreen(page, 'Schedule');
    await expect(row(page, 'Roofing')).toHaveAccessibleName(/Planned, Worked Mar 10: On time$/);
  });
});

test("an archived site's schedule can still be read", async ({ page, server, setTime }) => {
  const { owner, member, harbour } = await setUp({ server, setTime });
  await owner.post(`/sites/${harbour.id}`, { archived: true });
  await openSchedule(page, member);
  await page.getByRole('radio', { name: 'All sites' }).click();
  await expect(row(page, 'Roofing')).toBeVisible();
  await page.getByRole('radio', { name: 'One site' }).click();
  await button(page, /^Site: /).click();
  await button(page, /^Harbour.*Archived/).click();
  await expect(row(page, 'Roofing')).toBeVisible();
});

test('long names keep their ends on the chart of a small phone', async ({
  page,
  server,
  setTime,
}) => {
  const { member, addSite, plan } = await setUp({ server, setTime });
  for (const n of [1, 2]) {
    const site = await addSite(`Allotment Road Community Centre Refurbishment Phase ${n}`);
    await plan(`Interior painting and decorating of the hall, Coat ${n}`, 9, 13, site);
  }
  await page.setViewportSize({ width: 320, height: 844 });
  await openSchedule(page, member);
  await page.getByRole('radio', { name: 'All sites' }).click();
  for (const end of [/Phase 1$/, /Phase 2$/, /Coat 1$/, /Coat 2$/]) {
    await expect(page.getByText(end).filter({ visible: true })).toBeInViewport({ ratio: 1 });
  }
  await scan(page, 'All sites');
});

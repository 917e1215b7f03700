import { scan } from './support/axe.js';
import {
  button,
  expect,
  field,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { at, DATE } from './support/punching.js';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function addCrew(server) {
  const { addMember } = await server.addTeam();
  return { admin: await addMember('Adam', 'admin'), member: await addMember('Mia') };
}

async function save(page) {
  await button(page, 'Save settings').click();
  await expect(shown(page, 'Settings saved')).toBeVisible();
  await expect(shown(page, 'Settings saved')).toBeHidden();
}

async function openSettings(page, server) {
  const team = await server.addTeam();
  await signIn(page, team.owner);
  await openScreen(page, 'Team settings');
  return team;
}

test('typed standard hours show their length, and a 21-hour day is asked about', async ({
  page,
  server,
}) => {
  const { owner } = await openSettings(page, server);
  const savedEnd = async () => (await owner.get('/settings')).stdEnd;
  await field(page, 'End time').fill('4:00');
  await button(page, 'Save settings').click();
  await expect(page.getByRole('alert')).toContainText('Did you mean 08:00 – 16:00');
  expect(await savedEnd()).toBe('17:00');
  await choose(page, '08:00 – 16:00: a day of 8h 00m');
  await save(page);
  expect(await savedEnd()).toBe('16:00');

  await field(page, 'End time').fill('5:00');
  await choose(page, '08:00 – 05:00 next day: a day of 21h 00m');
  await save(page);
  expect(await savedEnd()).toBe('05:00');

  await field(page, 'End time').fill('16時30分');
  await field(page, 'Longest normal shift, in hours').fill('14');
  await button(page, 'Save settings').click();
  await expect(field(page, 'End time')).toHaveValue('16:30');
  expect(await owner.get('/settings')).toMatchObject({ stdEnd: '16:30', longestShiftHours: 14 });
});

test('zone search finds the cities that no zone is named after', async ({ page, server }) => {
  await openSettings(page, server);
  await button(page, /^Time zone/).click();
  for (const [city, zone] of [
    ['Delhi', /^Asia\/Kolkata/],
    ['houston', /^America\/Chicago/],
    ['München', /^Europe\/Berlin/],
    ['Munich', /^Europe\/Berlin/],
  ]) {
    await field(page, 'Search cities').fill(city);
    await expect(button(page, zone)).toBeVisible();
  }
});

test('open settings follow a change made elsewhere, and keep what was typed', async ({
  page,
  server,
}) => {
  const { owner } = await openSettings(page, server);
  await field(page, 'Team name').fill('Night Crew');
  await owner.post('/settings', { stdEnd: '16:00' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(field(page, 'End time')).toHaveValue('16:00', { timeout: 40_000 });
  await button(page, 'Save settings').click();
  await expect(shown(page, 'Settings saved')).toBeVisible();
  expect(await owner.get('/settings')).toMatchObject({ name: 'Night Crew', stdEnd: '16:00' });
});

test('saved settings still show when the signal goes right after saving', async ({
  page,
  server,
}) => {
  await openSettings(page, server);
  await page.route('**/sync*', (route) => route.abort());
  await field(page, 'End time').fill('15:00');
  await button(page, 'Save settings').click();
  await expect(shown(page, 'Settings saved')).toBeVisible();
  await page.reload();
  await openScreen(page, 'Team settings');
  await expect(field(page, 'End time')).toHaveValue('15:00');
});

test('settings whose reply is lost are found to have been saved', async ({ page, server }) => {
  await openSettings(page, server);
  await loseNextReply(page, '/settings');
  await field(page, 'End time').fill('15:00');
  await button(page, 'Save settings').click();
  await expect(shown(page, 'Settings saved')).toBeVisible();
});

test('an evening cleaner is given no standard hours, from an earlier date', async ({
  page,
  server,
  setTime,
}) => {
  await setTime(at('23:00'));
  const { admin, member } = await addCrew(server);
  await member.punch(['clock_in', at('18:00')], ['clock_out', at('22:00')]);
  const overtime = async () =>
    (await member.get(`/days?from=${DATE}&to=${DATE}`)).days[0].overtimeMin;
  expect(await overtime()).toBe(240);

  await setTime(at('12:00', '2027-03-11'));
  await signIn(page, admin);
  await openScreen(page, 'Members');
  await button(page, /^Mia/).click();
  await button(page, /^Hours/).click();
  await choose(page, 'Their own');
  await scan(page, 'Own hours');
  await choose(page, 'None');
  await button(page, /^Apply from/).click();
  await button(page, /^Monday, March 8,/).click();
  await button(page, 'Save hours').click();
  await expect(button(page, 'Hours: No standard hours')).toBeVisible();
  expect(await overtime()).toBe(0);
});

test('a note on a day with no punch is listed and marked for an admin', async ({
  page,
  server,
}) => {
  const { admin, member } = await addCrew(server);
  await member.post('/days/2027-03-09/note', { note: 'Rained off' });
  await signIn(page, admin);
  await openScreen(page, 'History');
  await button(page, "Another member's history").click();
  await button(page, /^Mia/).click();
  await button(page, /^Tue, Mar 9: 0m, No shift, Note/).click();
  await expect(shown(page, 'Rained off')).toBeVisible();
});

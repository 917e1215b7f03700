import { devices } from '@playwright/test';

import { DAY, HOUR } from '#rules';

import { scan } from './support/axe.js';
import {
  answer,
  button,
  enterCredentials,
  expect,
  expectHome,
  field,
  shown,
  signIn,
  test,
} from './support/fixtures.js';

const NEWCOMER = { email: 'sam@example.com', password: 'a long password' };
const MAX_FIRST_SCRIPT_BYTES = 300_000;

async function addInvite(server, name = 'Night Crew') {
  const team = await server.addTeam({ name });
  const { code } = await team.owner.post('/invites');
  return { ...team, code, link: `/join/${code}` };
}

test('a link names its team, and leads to Home in five taps', async ({ page, server }) => {
  const { link, owner } = await addInvite(server);
  await page.goto(link);
  await expect(shown(page, 'You are invited to join Night Crew.')).toBeVisible();
  await expect(button(page, 'Open in the app')).toBeHidden();
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });

  async function typeInto(name, text) {
    await field(page, name).tap();
    await page.keyboard.type(text);
  }
  await typeInto('E-mail', NEWCOMER.email);
  await typeInto('Password', NEWCOMER.password);
  await button(page, 'Sign up').tap();
  await typeInto('Your name', 'Sam');
  await expect(shown(page, 'You are invited to join Night Crew.')).toBeVisible();
  await button(page, 'Join team').tap();
  await expectHome(page);
  expect(await page.evaluate(() => window.taps)).toBe(5);
  expect((await owner.get('/invites')).invites[0].useCount).toBe(1);
});

test('a link’s first visit fetches little script before its form is used', async ({
  page,
  server,
}) => {
  const scripts = [];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request));
  await page.goto((await addInvite(server)).link, { waitUntil: 'networkidle' });
  await expect(field(page, 'E-mail')).toBeVisible();
  const sizes = await Promise.all(scripts.map((request) => request.sizes()));
  const bytes = sizes.reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(MAX_FIRST_SCRIPT_BYTES);
});

test('a dead link says so before anyone signs up', async ({ page, server, setTime }) => {
  const { link } = await addInvite(server);
  await setTime(server.now() + 7 * DAY);
  await page.goto(link);
  await expect(shown(page, 'Code expired')).toBeVisible();
  await page.goto('/join/ZZZZ2222');
  await expect(shown(page, 'Code not found')).toBeVisible();
});

test('a phone’s browser offers the app, with the code and the server', async ({
  server,
  newPhone,
}) => {
  const { link, code } = await addInvite(server);
  const page = await newPhone({
    userAgent: devices['Pixel 7'].userAgent,
    viewport: { width: 320, height: 640 },
  });
  await page.goto(link);
  await expect(shown(page, 'You are invited to join Night Crew.')).toBeVisible();
  await scan(page, 'Sign up by link');
  await page.evaluate(() => (window.open = (url) => (window.opened = url)));
  await button(page, 'Open in the app').click();
  expect(await page.evaluate(() => window.opened)).toBe(
    `teamattendance://join/${code}?server=${encodeURIComponent(server.url)}`,
  );
});

test('sign-up refuses an address that cannot exist, and links to the privacy page', async ({
  page,
  server,
}) => {
  await page.goto((await addInvite(server)).link);
  for (const email of ['x@example..com', 'x,y@example.com']) {
    await enterCredentials(page, { ...NEWCOMER, email }, 'Sign up');
    await expect(page.getByRole('alert')).toContainText('such as name@example.com');
  }
  const opened = page.context().waitForEvent('page');
  await button(page, 'Privacy').click();
  const privacy = await opened;
  await expect(privacy.getByRole('heading')).toHaveText([
    'Privacy',
    'What is stored',
    'Who sees it',
    'How to delete your account',
  ]);
  await scan(privacy, 'Privacy');
});

test('a namesake is asked whether they have been here before', async ({ page, server }) => {
  const { link, owner, addMember } = await addInvite(server);
  await addMember('José');
  await page.goto(link);
  await enterCredentials(page, NEWCOMER, 'Sign up');
  await field(page, 'Your name').fill('jose');
  await button(page, 'Join team').click();
  await answer(page, 'Yes, that is me');
  await expect(page.getByRole('alert')).toContainText('ask an admin for a sign-in code');
  expect((await owner.get('/members')).members).toHaveLength(2);

  await button(page, 'Join team').click();
  await answer(page, 'No, I am new here');
  await expectHome(page);
});

test('an owner’s own link is said to work', async ({ page, server }) => {
  const { link, owner } = await addInvite(server);
  await signIn(page, owner);
  await page.goto(link);
  await expect(shown(page, 'This link works: it lets anyone join Night Crew')).toBeVisible();
  await expectHome(page);
});

test('another team’s link offers to leave and join, also with the same name', async ({
  page,
  server,
}) => {
  const [{ link, org }, old] = [await addInvite(server), await addInvite(server)];
  const mia = await old.addMember('Mia');
  await signIn(page, mia);
  await page.goto(link);
  await expect(shown(page, 'You are invited to join Night Crew.')).toBeVisible();
  await button(page, 'Join team').click();
  await answer(page, 'Cancel');
  expect((await mia.get('/me')).member).toMatchObject({ orgId: old.org.id, active: true });

  await button(page, 'Join team').click();
  await answer(page, 'Leave and join');
  await expect(shown(page, 'You joined Night Crew')).toBeVisible();
  await expectHome(page);
  expect((await mia.get('/me')).member).toMatchObject({ orgId: org.id, active: true });
});

test('punches in a team made by mistake do not trap its owner', async ({ page, server }) => {
  const { link } = await addInvite(server);
  const { owner } = await server.addTeam({ name: 'Oops', displayName: 'Sam' });
  const ago = (hours) => new Date(server.now() - hours * HOUR).toISOString();
  await owner.punch(['clock_in', ago(2)], ['clock_out', ago(1)]);
  await signIn(page, owner);
  await page.goto(link);
  await button(page, 'Join team').click();
  await answer(page, 'Leave and join');
  await expect(shown(page, 'You joined Night Crew')).toBeVisible();
});

test.describe('on a server that is closed to new teams', () => {
  test.use({ newTeams: false });

  test('a newcomer is only offered to join', async ({ page, server }) => {
    await page.goto('/');
    await enterCredentials(page, await server.addPerson(), 'Sign in');
    await expect(button(page, 'Join team')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Create a team' })).toBeHidden();
  });
});

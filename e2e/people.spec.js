import { DAY, groupCode, HOUR } from '#rules';

import { scan } from './support/axe.js';
import {
  answer,
  button,
  enterCredentials,
  expect,
  expectHome,
  field,
  loseReplies,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { holdAsPhone, SMALL_PHONE } from './support/phone.js';

const PAT = { email: 'pat@example.com', password: 'correct horse' };
const dialogOf = (page) => page.getByRole('alertdialog');

async function addTeamWithPat(server) {
  const team = await server.addTeam();
  const pat = await team.owner.post('/members', { displayName: 'Pat Lee' });
  const ago = (ms) => new Date(server.now() - ms).toISOString();
  await team.owner.post('/corrections', {
    ...{ memberId: pat.id, reason: 'No phone' },
    changes: [
      { op: 'add', type: 'clock_in', deviceTime: ago(DAY + HOUR) },
      { op: 'add', type: 'clock_out', deviceTime: ago(DAY - 6 * HOUR) },
    ],
  });
  return { ...team, pat };
}

test('pasted names are added once each, and are on the board with no phone to wait for', async ({
  page,
  server,
}) => {
  const { owner } = await server.addTeam();
  await holdAsPhone(page, SMALL_PHONE);
  await signIn(page, owner);
  await openScreen(page, 'Members');
  await button(page, 'Add a person').click();
  await field(page, 'Name').fill('Pat Lee\nolive ');
  await button(page, 'Add 2 people').click();
  await expect(page.getByRole('alert')).toContainText('Olive is already in the team');

  await field(page, 'Name').fill('1. Pat Lee\r\n\n 2) José Núñez\n- 王伟\n');
  await scan(page, 'Add a person');
  const restore = await loseReplies(page, '/members');
  await button(page, 'Add 3 people').click();
  await expect(page.getByRole('alert')).toContainText('may have been saved');
  await restore();
  await button(page, 'Add 3 people').click();
  await expect(button(page, 'José Núñez No account')).toBeVisible();
  const { members } = await owner.get('/members');
  expect(members.map(({ displayName }) => displayName).sort()).toEqual([
    'José Núñez',
    'Olive',
    'Pat Lee',
    '王伟',
  ]);

  await openScreen(page, 'Team');
  await expect(button(page, /^Pat Lee/)).toBeVisible();
  await expect(button(page, /^Pat Lee/)).not.toContainText(/heard/i);
});

test('a person is invited by their own link, and lands on Home with their hours', async ({
  page,
  server,
  newPhone,
}) => {
  const { owner } = await addTeamWithPat(server);
  await signIn(page, owner);
  await openScreen(page, 'Members');
  await button(page, /^Pat Lee/).click();
  await button(page, 'Invite to the app').click();
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  const [{ code }] = (await owner.get('/invites')).invites;
  await expect(shown(page, groupCode(code))).toBeVisible();

  const phone = await newPhone();
  await phone.goto(`${server.url}/join/${code}`);
  await expect(phone.getByText('You are invited to join Test Crew as Pat Lee')).toBeVisible();
  await enterCredentials(phone, PAT, 'Sign up');
  await button(phone, 'Join as Pat Lee').click();
  await expectHome(phone);
  await openScreen(phone, 'History');
  await expect(button(phone, /Mar 9.*7h 00m|Tue.*7h/).first()).toBeVisible();

  await expect(shown(page, 'This code was for one person, and has been used.')).toBeVisible();
  await button(page.getByRole('dialog').last(), 'Close').click();
  await button(page, 'Close').click();
  await openScreen(page, 'Invites');
  await expect(button(page, /For Pat Lee 1 joined Used/)).toBeVisible();
});

test('the team’s code under a person’s name leads to their own code, which can be typed', async ({
  page,
  server,
}) => {
  const { owner, pat } = await addTeamWithPat(server);
  await page.goto(`/join/${(await owner.post('/invites')).code}`);
  await enterCredentials(page, PAT, 'Sign up');
  await field(page, 'Your name').fill('pat lee');
  await button(page, 'Join team').click();
  await answer(page, 'Yes, that is me');
  await expect(page.getByRole('alert')).toContainText('Ask an admin for your own invite');
  expect((await owner.get('/members')).members).toHaveLength(2);

  await field(page, 'Invite code').fill((await owner.post('/invites', { memberId: pat.id })).code);
  await button(page, 'Join as Pat Lee').click();
  await expectHome(page);
  expect((await owner.get('/members')).members.map(({ email }) => email)).toContain(PAT.email);
});

test('the last owner hears what stands in the way before any question', async ({
  page,
  server,
}) => {
  const { owner, addMember } = await server.addTeam();
  const mia = await addMember('Mia');
  await mia.punch(['clock_in', new Date(server.now() - HOUR).toISOString()]);
  await owner.post(`/members/${mia.memberId}`, { active: false });
  await signIn(page, owner);
  await openScreen(page, 'Account');
  for (const way of ['Leave team', 'Delete account']) {
    await button(page, way).click();
    await expect(dialogOf(page)).toContainText('Test Crew needs an owner');
    await answer(page, 'OK');
  }
  await expect(button(page, 'Delete for good')).toBeHidden();
});

test('deleting the only account says whose hours go with it', async ({ page, server }) => {
  const { owner } = await addTeamWithPat(server);
  await signIn(page, owner);
  await openScreen(page, 'Account');
  await button(page, 'Delete account').click();
  await expect(page.getByRole('alert')).toContainText('with the hours of 1 other person');
  await field(page, 'Password').fill(owner.password);
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('an owner who is alone can leave, and reopen the team', async ({ page, server }) => {
  const { owner } = await server.addTeam();
  await signIn(page, owner);
  await openScreen(page, 'Account');
  await button(page, 'Leave team').click();
  await expect(dialogOf(page)).toContainText('You can reopen it');
  await answer(page, 'Leave team');
  await button(page, 'Reopen Test Crew').click();
  await openScreen(page, 'Home');
  await expect(button(page, 'Clock in')).toBeVisible();
});

test('a promotion shows the owner who gave the sign-in code that was used', async ({
  page,
  server,
  request,
}) => {
  const { owner, addMember } = await server.addTeam();
  const [adam, mia] = [await addMember('Adam', 'admin'), await addMember('Mia')];
  await signIn(page, owner);
  await openScreen(page, 'Members');
  await button(page, /^Mia /).click();
  const { code } = await adam.post(`/members/${mia.memberId}/sign-in-code`);
  await request.post('/auth/recover', { data: { code, password: 'what Adam chose' } });
  await page.getByRole('radio', { name: 'Admin' }).click();
  await button(page, 'Save').click();
  await expect(dialogOf(page)).toContainText(/Adam gave a sign-in code on .* It was used on/);
  await answer(page, 'Cancel');
  await expect(page.getByRole('dialog')).toContainText('Adam gave a sign-in code');
  expect((await owner.get('/members')).members.at(-1).role).toBe('member');
});

test('a password of spaces signs in, and a long address stays on the page', async ({ page }) => {
  const email = `${'a.very.long.address.'.repeat(3)}x@example.com`;
  await holdAsPhone(page, SMALL_PHONE);
  await page.goto('/');
  await button(page, 'Sign up').click();
  await enterCredentials(page, { email, password: ' '.repeat(8) }, 'Sign up');
  const { x, width } = await shown(page, `Signed in as ${email}`).boundingBox();
  expect([x >= 0, x + width <= SMALL_PHONE.width]).toEqual([true, true]);
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await enterCredentials(page, { email, password: ' '.repeat(8) }, 'Sign in');
  await expect(shown(page, 'Find your team')).toBeVisible();
});

test('a former member whose shift was never closed is not told to clock out', async ({
  page,
  server,
}) => {
  const { owner, addMember } = await server.addTeam();
  const mia = await addMember('Mia');
  await mia.punch(['clock_in', new Date(server.now() - 3 * DAY).toISOString()]);
  await owner.post(`/members/${mia.memberId}`, { active: false });
  await signIn(page, mia);
  await openScreen(page, 'Account');
  await expect(shown(page, 'Not active')).toBeVisible();
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete for good')).toBeVisible();
});

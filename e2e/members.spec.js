import { DAY, groupCode, HOUR } from '#rules';

import {
  answer,
  button,
  enterCredentials,
  expect,
  expectHome,
  field,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  signOut,
  test,
} from './support/fixtures.js';

const storedText = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('team-attendance'));
    return (await done(database.transaction('entries').objectStore('entries').getAll())).join();
  });

test('an owner renames and promotes one of two namesakes', async ({ page, server }) => {
  const team = await server.addTeam();
  const first = await team.addMember('José');
  const second = await team.addMember('José');
  await signIn(page, team.owner);
  await openScreen(page, 'Members');
  await field(page, 'Search members').fill('jose');
  await expect(button(page, /^Olive/)).toBeHidden();
  await button(page, new RegExp(second.email)).click();
  await field(page, 'Name').fill('José Luis');
  await page.getByRole('radio', { name: 'Admin' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^José Luis .* Admin/)).toBeVisible();
  expect((await first.get('/me')).member).toMatchObject({ displayName: 'José', role: 'member' });
});

test('making an owner asks first, and the open form follows a change made elsewhere', async ({
  page,
  server,
}) => {
  const team = await server.addTeam();
  const mia = await team.addMember('Mia');
  await signIn(page, team.owner);
  await openScreen(page, 'Members');
  await button(page, /^Mia/).click();
  await page.getByRole('radio', { name: 'Owner' }).click();
  await mia.post(`/members/${mia.memberId}`, { displayName: 'Mia Chen' });
  await expect(field(page, 'Name')).toHaveValue('Mia Chen');

  await button(page, 'Save').click();
  await expect(page.getByRole('alertdialog', { name: 'Make Mia Chen an owner?' })).toBeVisible();
  await answer(page, 'Cancel');
  expect((await mia.get('/me')).member.role).toBe('member');
  await loseNextReply(page, `/members/${mia.memberId}`);
  await button(page, 'Save').click();
  await answer(page, 'Make owner');
  await expect(button(page, /^Mia Chen .* Owner/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a demoted admin’s open app drops the admin screens and what they held', async ({
  page,
  server,
}) => {
  const team = await server.addTeam();
  const adam = await team.addMember('Adam', 'admin');
  const [{ code }] = (await team.owner.get('/invites')).invites;
  await signIn(page, adam);
  await openScreen(page, 'Members');
  await expect(shown(page, team.owner.email)).toBeVisible();
  await openScreen(page, 'Invites');
  await expect(shown(page, groupCode(code))).toBeVisible();
  await expect.poll(() => storedText(page)).toContain(code);

  await team.owner.post(`/members/${adam.memberId}`, { role: 'member' });
  await expect(page.getByRole('tab', { name: 'Invites' })).toBeHidden();
  await expect(page.locator('body')).not.toContainText(groupCode(code));
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`${code}|${team.owner.email}`));
});

test('the last owner is told why they cannot step down', async ({ page, server }) => {
  await signIn(page, (await server.addTeam()).owner);
  await openScreen(page, 'Members');
  await button(page, /^Olive/).click();
  await page.getByRole('radio', { name: 'Member' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/owner/i);
});

test('an admin deactivates a member, revokes live codes, and reactivates them', async ({
  page,
  server,
  newPhone,
}) => {
  const team = await server.addTeam();
  const mia = await team.addMember('Mia');
  await signIn(page, await team.addMember('Adam', 'admin'));
  await openScreen(page, 'Members');
  await button(page, /^Mia/).click();
  await expect(page.getByRole('radiogroup', { name: 'Role' })).toBeHidden();
  await button(page, 'Deactivate').click();
  await answer(page, 'Deactivate');
  await answer(page, 'Revoke');
  await expect
    .poll(async () => (await team.owner.get('/invites')).invites.map(({ state }) => state))
    .toEqual(['revoked', 'revoked']);
  await button(page, /^Olive/).click();
  await expect(field(page, 'Name')).toBeHidden();
  await field(page, 'Payroll ID (optional)').fill('007');
  await button(page, 'Save').click();
  await expect.poll(async () => (await team.owner.get('/me')).member.payrollId).toBe('007');

  const hers = await newPhone();
  await signIn(hers, mia);
  await expect(hers.getByRole('tab')).toHaveCount(3);
  await expect(button(hers, 'Clock in')).toBeHidden();

  await button(page, /^Mia .* Not active/).click();
  await button(page, 'Reactivate').click();
  await expect(button(page, `Mia ${mia.email}`)).toBeVisible();
  await hers.reload();
  await expect(button(hers, 'Clock in')).toBeVisible();
});

test('a deactivated member can join another team, but not come back by code', async ({
  page,
  server,
}) => {
  const team = await server.addTeam();
  const mia = await team.addMember('Mia');
  await team.owner.post(`/members/${mia.memberId}`, { active: false });
  const other = await server.addTeam({ name: 'Night Crew' });
  await signIn(page, mia);
  await openScreen(page, 'Join another team');
  await field(page, 'Invite code').fill((await team.owner.post('/invites')).code);
  await button(page, 'Join team').click();
  await expect(page.getByRole('alert')).toContainText('no longer active in this team');
  await field(page, 'Invite code').fill((await other.owner.post('/invites')).code);
  await button(page, 'Join team').click();
  await expect(shown(page, 'You joined Night Crew')).toBeVisible();
  await expectHome(page);
});

test('a deactivated member finishes their shift before joining another team', async ({
  page,
  server,
}) => {
  const team = await server.addTeam();
  const mia = await team.addMember('Mia');
  await mia.punch(['clock_in', new Date(server.now() - HOUR).toISOString()]);
  await team.owner.post(`/members/${mia.memberId}`, { active: false });
  await signIn(page, mia);
  await openScreen(page, 'Join another team');
  await expect(shown(page, 'Finish here first')).toBeVisible();
  await openScreen(page, 'Home');
  await button(page, 'Clock out').click();
  await openScreen(page, 'Join another team');
  await expect(field(page, 'Invite code')).toBeVisible();
});

test('a new password ends other sign-ins, which say why', async ({ page, server, newPhone }) => {
  const mia = await (await server.addTeam()).addMember('Mia');
  const oldPhone = await newPhone();
  await signIn(oldPhone, mia);
  await signIn(page, mia);
  await openScreen(page, 'Account');
  await field(page, 'Your name').fill('Mia Chen');
  await button(page, 'Save name').click();
  await expect(shown(page, 'Mia Chen')).toBeVisible();

  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill(mia.password);
  await button(page, 'Change password').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await field(page, 'Current password').fill(mia.password);
  await field(page, 'New password').fill('a better password');
  await loseNextReply(page, '/me/password');
  await button(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await page.reload();
  await openScreen(page, 'Home');
  await expectHome(page);

  await expect(shown(oldPhone, 'Your sign-in has expired')).toBeVisible();
  await enterCredentials(oldPhone, mia, 'Sign in');
  await expect(oldPhone.getByRole('alert')).toContainText(/password/i);
  await enterCredentials(oldPhone, { ...mia, password: 'a better password' }, 'Sign in');
  await expectHome(oldPhone);
});

test('a sign-in outlasts its 15-minute token', async ({ page, server, setTime }) => {
  await signIn(page, (await server.addTeam()).owner);
  await setTime(server.now() + DAY);
  await openScreen(page, 'Members');
  await expect(button(page, /^Olive/)).toBeVisible();
});

test('signing out leaves nothing in view for the next person', async ({
  page,
  context,
  server,
}) => {
  const team = await server.addTeam({ name: 'Secret Crew' });
  await team.addMember('Secret Sam');
  await team.addSite('Secret Yard');
  const next = (await server.addTeam({ name: 'Next Crew', displayName: 'Nina' })).owner;
  await signIn(page, team.owner);
  await openScreen(page, 'Members');
  await expect(button(page, /^Secret Sam/)).toBeVisible();
  await openScreen(page, 'Sites');
  await expect(button(page, /^Secret Yard/)).toBeVisible();
  await signOut(page);
  await expect(field(page, 'E-mail')).toHaveValue('');

  await enterCredentials(page, next, 'Sign in');
  await expectHome(page);
  // With the lists out of reach, anything shown could only come from the phone.
  await context.route(/\/(members|sites)$/, (route) => route.abort());
  for (const title of ['Members', 'Sites']) {
    await openScreen(page, title);
    await expect(shown(page, 'No signal')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/Secret|Olive/);
  }
});

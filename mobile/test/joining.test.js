import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { device } from '../src/store/session/device';
import { openScreen, press, refusal, renderApp, type } from './renderApp';

const INVITE = {
  id: 'invite',
  code: 'ABCD2345',
  state: 'active',
  expiresAt: new Date(Date.now() + 3.5 * 86_400_000).toISOString(),
  useCount: 0,
  joined: [],
};

/** Signs up on a server where the account has no team until it joins or creates one. */
async function signUp() {
  const server = await renderApp({ signedIn: false });
  const { member, org } = server;
  const admit = () => Object.assign(server, { member }) && { member, org };
  server.member = null;
  server.routes['POST /orgs'] = admit;
  server.routes['POST /invites/join'] = ({ body }) => {
    if (body.code !== INVITE.code) throw refusal(404, 'not_found', 'Code not found');
    return admit();
  };
  await press('Sign up');
  await type('E-mail', 'mia@example.com');
  await type('Password', 'correct horse');
  await press('Sign up');
  await type('Your name', 'Mia');
  return server;
}

test('a refused sign-in stays on the form and keeps what was typed', async () => {
  const refuse = () => Promise.reject(refusal(401, 'wrong_credentials', 'Wrong password'));
  await renderApp({ signedIn: false, routes: { 'POST /auth/login': refuse } });
  await type('E-mail', 'mia@example.com');
  await type('Password', 'nope');
  await press('Sign in');
  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('mia@example.com');
});

test('a wrong code stays to be mended, and a pasted link joins', async () => {
  await signUp();
  await type('Invite code', 'zzzz-2222');
  await press('Join team');
  expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ZZZZ2222');
  expect(screen.getByLabelText('Invite code').props.maxLength).toBeUndefined();
  await type('Invite code', 'ZZZZ2222https://crew.example/join/ABCD2345');
  await press('Join team');
  expect(await screen.findByText('You joined Test Crew')).toBeOnTheScreen();
});

test("a link in the app's own scheme fills the code in", async () => {
  await signUp();
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  act(() => onLink({ url: 'teamattendance://join/abcd2345' }));
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});

test("a new team takes the phone's time zone", async () => {
  const server = await signUp();
  await press('Create a team', 'radio');
  await type('Team name', 'Test Crew');
  await press('Create team');
  await screen.findByRole('tab', { name: 'Home' });
  expect(server.posted('/orgs')).toEqual([
    { name: 'Test Crew', displayName: 'Mia', timeZone: 'Europe/Berlin' },
  ]);
});

test('an invite goes to the share sheet with its code and link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp({ role: 'admin', routes: { 'GET /invites': { invites: [INVITE] } } });
  await openScreen('Invites');
  expect(await screen.findByRole('button', { name: 'ABCD 2345' })).toHaveTextContent(
    /Not used yet3 days left/,
  );
  await press('ABCD 2345');
  await press('Share');
  expect(share.mock.lastCall[0].message).toMatch(
    /Test Crew.*\nCode: ABCD 2345\nValid until .*\nhttps:\/\/crew.example\/join\/ABCD2345$/,
  );
});

test('signing out warns about a punch that has not been sent', async () => {
  const server = await renderApp();
  server.offline = true;
  await act(() => device.getState().engine.tap({ action: 'clock_in' }));
  await press('Menu');
  await press('Sign out');
  expect(
    await screen.findByText(/Not yet sent: 1 pending\..*You will need a connection/),
  ).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

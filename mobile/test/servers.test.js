import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { addDays, utcDateOf } from '@team-attendance/rules';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import App from '../App';
import { device, syncDevice } from '../src/store/session/device';
import { appLinkOf } from '../src/words/links';
import { startOtherSite, startServer } from './realServers';
import { press, type } from './renderApp';

// The build's own default is https://crew.example.
const MIA = { email: 'mia@example.com', password: 'correct horse' };
const FIELD = 'Invite or server address';

async function addTeam(server, name, email) {
  const tokens = await server.call('/auth/signup', { body: { ...MIA, email } });
  const post = (route, body = {}) => server.call(route, { ...tokens, body });
  const { member } = await post('/orgs', { name, displayName: 'Olive', timeZone: 'UTC' });
  return { tokens, member, code: (await post('/invites')).code };
}

async function punchesOn(server, credentials = MIA) {
  const tokens = await server.call('/auth/login', { body: credentials });
  const today = utcDateOf(Date.now());
  const { punches } = await server.call(
    `/punches?from=${addDays(today, -1)}&to=${addDays(today, 1)}`,
    tokens,
  );
  return punches.map(({ type }) => type);
}

const openLink = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));

async function enterCredentials(action) {
  await type('E-mail', MIA.email);
  await type('Password', MIA.password);
  await press(action);
}

async function typeServer(typed) {
  if (!screen.queryByLabelText(FIELD)) await press(/^Server: /);
  await type(FIELD, typed);
  await press('Continue');
}

const expectText = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

/** What the first release left on a phone that was signed in, with a clock-in still to send. */
async function storeAsFirstRelease({ tokens, member }) {
  const [id, createdAt] = [randomUUID(), Date.now() - 3_600_000];
  const punches = [{ id, type: 'clock_in', deviceTime: new Date(createdAt).toISOString() }];
  const entry = {
    format: 1,
    order: createdAt,
    createdAt,
    id,
    memberId: member.id,
    kind: 'punches',
    punches,
  };
  await SecureStore.setItemAsync('tokens', JSON.stringify(tokens));
  await AsyncStorage.setItem(
    'signed-in-user',
    JSON.stringify({ id: tokens.userId, email: MIA.email }),
  );
  await AsyncStorage.setItem(`outbox/${tokens.userId}/${id}`, JSON.stringify(entry));
}

test('one app goes from an upgrade to a second server and back, and nothing crosses over', async () => {
  const crew = await startServer('https://crew.example');
  await storeAsFirstRelease(await addTeam(crew, 'Day Crew', MIA.email));
  // The hardest case: this one knows her account and her tokens, and would take her punches.
  const copy = await startServer('https://copy.example', { copyOf: crew });
  const night = await startServer('https://night.example');
  const { code } = await addTeam(night, 'Night Crew', 'olive@example.com');

  // A background turn comes before the upgraded app is ever opened.
  await syncDevice();
  expect(await punchesOn(crew)).toEqual(['clock_in']);
  render(<App />);
  crew.isOutOfReach = true;
  await press('Clock out');
  await expectText('1 pending');
  const pendingId = device.getState().engine.getState().entries[0].punches[0].id;

  const invite = appLinkOf({ kind: 'join', code, address: night.address });
  await openLink(invite);
  await expectText(/for another server, night.example.*1 pending/);
  await press('Stay signed in');
  await expect(device.changeServer(jest.fn())).rejects.toMatchObject({ code: 'signed_in' });
  await openLink(invite);
  await press('Sign out anyway');
  await expectText('Use night.example?');
  expect(night.received).toEqual([]);
  await press('Use this server');
  await expectText('You are invited to join Night Crew.');
  await enterCredentials('Sign up');
  await type('Your name', 'Mia');
  await press('Join team');
  await expectText('You joined Night Crew');
  await press('Clock in');
  await waitFor(async () => expect(await punchesOn(night)).toEqual(['clock_in']));

  await act(() => device.signOut());
  await typeServer(' Copy.Example/ ');
  await press('Use this server');
  await enterCredentials('Sign in');
  await expectText('All sent');
  await act(syncDevice);
  expect(await punchesOn(copy)).toEqual([]);

  await act(() => device.signOut());
  crew.isOutOfReach = false;
  await typeServer('crew.example');
  await enterCredentials('Sign in');
  await waitFor(async () => expect(await punchesOn(crew)).toEqual(['clock_in', 'clock_out']));

  const tokensOf = ({ received }) => new Set(received.map(({ token }) => token).filter(Boolean));
  const allTokens = [crew, copy, night].flatMap((server) => [...tokensOf(server)]);
  expect(new Set(allTokens).size).toBe(allTokens.length);
  expect(JSON.stringify([copy.received, night.received])).not.toContain(pendingId);
  expect(JSON.stringify([copy.received, crew.received])).not.toContain(code);

  // A later build with another default leaves the phone where it is.
  let relaunched;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    require('expo-constants').default.expoConfig.extra.serverUrl = night.address;
    relaunched = require('../src/platform/serverAddress');
  });
  expect(await relaunched.readServer()).toEqual({ address: crew.address, scope: '' });
});

test('a pasted invite brings its server and its code, after a question', async () => {
  const early = await startServer('https://early.example');
  const { code } = await addTeam(early, 'Early Crew', 'olive@example.com');
  const message = `Hi, join us: https://early.example/join/${code}. See you!`;
  render(<App />);
  await typeServer(message);
  await press('Cancel');
  expect(early.received).toEqual([]);

  await typeServer(message);
  await press('Use this server');
  await expectText('You are invited to join Early Crew.');
  await expectText('Server: early.example');
});

test('an address that is not one of our servers is refused with its cause', async () => {
  await startOtherSite('https://shop.example', '<html>Welcome</html>');
  await startOtherSite('https://api.example', '{"status": "ok"}');
  const { address } = device.getState().server;
  render(<App />);

  for (const [typed, cause] of [
    ['shop.example', /shop.example answered, but not as a Team Attendance server/],
    ['api.example', /api.example answered, but not as/],
    [
      'typo.example',
      Platform.OS === 'ios'
        ? /No answer from typo.example.*Local Network/
        : /No answer from typo.example.*certificate/,
    ],
    ['http://plain.example', /only reaches https/],
    ['http://192.168.1.5:3000', Platform.OS === 'android' ? /only reaches https/ : /No answer/],
  ]) {
    await typeServer(typed);
    await screen.findByText('Use this server');
    const releaseBuild = jest.replaceProperty(globalThis, '__DEV__', false);
    await press('Use this server');
    await expectText(cause);
    releaseBuild.restore();
  }
  for (const typed of ['WT8B 7CTW', 'mia@example.com', 'https://crew.example@evil.example']) {
    await typeServer(typed);
    await expectText(/Paste the whole invite with its link/);
  }
  expect(device.getState().server.address).toBe(address);
});

import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { device, syncDevice } from '../src/store/session/device';
import { startFakeServer } from './fakeServer';
import { phone, tapNotification } from './phoneHardware';
import { openScreen, press, refusal, renderApp } from './renderApp';

const ALERT = {
  type: 'clock_in',
  memberName: 'Mia',
  siteName: 'Site A',
  onTheWay: false,
  deviceTime: '2026-03-05T07:30:00.000Z',
  text: "The server's own words",
};
const TEXT = 'Mia clocked in at Site A, 07:30 Mar 5';
const NOTIFICATION = { title: 'Team Attendance', body: TEXT, data: { opens: 'Team' } };

/** An admin for whom one alert waits. */
function alertedAdmin(notifyTeamPunches = true, alerts = [ALERT]) {
  const waiting = [...alerts];
  const tokens = new Set();
  const routes = {
    'GET /team/status': () => new Promise(() => {}),
    'GET /alerts': { alerts: [] },
    'POST /alerts/devices': ({ body }) => tokens.add(body.token) && {},
    'POST /alerts/collect': ({ body }) => {
      if (!tokens.has(body.token)) throw refusal(404, 'not_found', 'That device was not found.');
      return { count: waiting.length, newest: waiting.splice(0) };
    },
  };
  return { role: 'admin', member: { id: randomUUID(), notifyTeamPunches }, routes };
}

test('switching alerts on registers the phone and raises a notification', async () => {
  const server = await renderApp(alertedAdmin(false));
  server.routes['POST /members/:id'] = ({ body }) => Object.assign(server.member, body);
  await openScreen('Notifications');
  expect(server.posted('/alerts/collect')).toEqual([]);
  await press(/alerts/, 'switch');
  await waitFor(() => expect(phone.notifications).toEqual([NOTIFICATION]));
  expect(screen.queryByText(TEXT)).toBeNull();
});

test('with notifications blocked, the alert shows in the app, which says why', async () => {
  phone.allowed.notifications = false;
  await renderApp(alertedAdmin());
  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  await openScreen('Notifications');
  expect(await screen.findByText(/Alerts show only inside the app/)).toBeOnTheScreen();
});

test('background work raises an alert once, when there is a signal', async () => {
  const server = startFakeServer(alertedAdmin());
  await device.signIn({ email: 'mia@example.com', password: 'correct horse' });
  server.offline = true;
  await syncDevice();
  expect(phone.notifications).toEqual([]);
  server.offline = false;
  await syncDevice();
  await syncDevice();
  expect(phone.notifications).toEqual([NOTIFICATION]);
});

const openBoard = () => screen.findByRole('tab', { name: 'Team', selected: true });

test('several alerts at once each name who and where, and a tap opens the board', async () => {
  const byLena = (...names) => ({
    byName: 'Lena',
    members: names.map((memberName) => ({ memberName })),
  });
  const alerts = [
    { ...ALERT, ...byLena('Mia', 'Sam'), onTheWay: true },
    { ...ALERT, ...byLena('Mia'), type: 'clock_out', siteName: null },
    { ...ALERT, memberName: null, text: 'As the first release stored it' },
  ];
  const texts = [
    'Lena clocked in 2 people on the way to Site A, 07:30 Mar 5',
    'Lena clocked out Mia, 07:30 Mar 5',
    'As the first release stored it',
  ];
  await renderApp(alertedAdmin(true, alerts));
  await waitFor(() => expect(phone.notifications).toMatchObject([{ body: texts.join('\n') }]));
  await openScreen('Notifications');
  await act(async () => tapNotification(phone.notifications[0]));
  expect(await openBoard()).toBeOnTheScreen();
});

test('a tap that launches the app opens the board too', async () => {
  tapNotification(NOTIFICATION);
  await renderApp(alertedAdmin(false));
  expect(await openBoard()).toBeOnTheScreen();
});

import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { device, syncDevice } from '../src/store/session/device';
import { startFakeServer } from './fakeServer';
import { phone } from './phoneHardware';
import { openScreen, press, refusal, renderApp } from './renderApp';

const TEXT = 'Mia clocked in at Site A, 07:30';
const NOTIFICATION = { title: 'Team Attendance', body: TEXT };

/** An admin for whom one alert waits. */
function alertedAdmin(notifyTeamPunches = true) {
  const waiting = [{ text: TEXT }];
  const tokens = new Set();
  const routes = {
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

import { HOUR, MINUTE } from '@team-attendance/rules';
import { act, screen, waitFor } from '@testing-library/react-native';

import { startReminders } from '../src/store/offline/startReminders';
import { device } from '../src/store/session/device';
import { phone } from './phoneHardware';
import { plantSpanish, setPhone } from './phoneSettings';
import { openScreen, press, renderApp } from './renderApp';

startReminders(device);

const titles = () => Object.values(phone.scheduled).map(({ title }) => title);
const expectReminders = (...wanted) => waitFor(() => expect(titles().sort()).toEqual(wanted));

async function switchReminder() {
  await openScreen('Account');
  await press(/^Remind me/, 'switch');
}

/** As Android's widget taps: on the engine, with no screen involved. */
function widgetTaps() {
  let madeAt = Date.now() - 10 * MINUTE;
  return async (action) => {
    madeAt += MINUTE;
    await act(() => device.getState().engine.tap({ action, source: 'widget', madeAt }));
    return madeAt;
  };
}

test("each reminder is set by a widget's punch, and cancelled by the one that it asks for", async () => {
  const server = await renderApp();
  const tap = widgetTaps();
  await switchReminder();
  server.offline = true;

  await tap('clock_in');
  await expectReminders('Still at work?');
  const breakAt = await tap('break_start');
  await expectReminders('Still at work?', 'Still on a break?');
  expect(phone.scheduled['long-break'].at).toBe(breakAt + 2 * HOUR);
  await tap('break_end');
  await expectReminders('Still at work?');
  await tap('clock_out');
  await expectReminders();
});

test('a reminder that is set takes up a new language, and keeps its time', async () => {
  await plantSpanish({ 'Still at work?': ['¿Sigues ahí?'] });
  await renderApp();
  await switchReminder();
  await widgetTaps()('clock_in');
  await expectReminders('Still at work?');
  const { at } = phone.scheduled['still-at-work'];
  await act(() => setPhone('es-MX', { uses24hourClock: false }));
  await expectReminders('¿Sigues ahí?');
  expect(phone.scheduled['still-at-work'].at).toBe(at);
});

test('a lead who is off the clock is reminded of their crew’s shift', async () => {
  const server = await renderApp({ member: { leadsCrew: true }, crew: ['omar'] });
  const tap = widgetTaps();
  await switchReminder();
  server.offline = true;
  await act(() => device.getState().engine.chooseCrew(['omar'], { withMe: false }));
  await tap('clock_in');
  await expectReminders('Still at work?');
  await tap('clock_out');
  await expectReminders();
});

test('switching off or signing out cancels the reminder', async () => {
  await renderApp();
  await widgetTaps()('clock_in');
  expect(titles()).toEqual([]);
  await switchReminder();
  await expectReminders('Still at work?');
  await press(/^Remind me/, 'switch');
  await expectReminders();
  await press(/^Remind me/, 'switch');
  await expectReminders('Still at work?');
  await act(() => device.signOut());
  await expectReminders();
});

test('with notifications refused, the switch stays off and says why', async () => {
  await renderApp();
  phone.allowed.notifications = false;
  await switchReminder();
  await screen.findByText(/^Notifications are off for this app/);
  expect(screen.getByRole('switch', { name: /^Remind me/ })).not.toBeChecked();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createCalendar } from '@team-attendance/rules';

import { device } from '../../src/store/session/device';
import { startFakeServer } from '../fakeServer';

const HOURS = { since: null, timeZone: 'Europe/Berlin', stdStart: '08:00', stdEnd: '17:00' };
const calendar = createCalendar([HOURS]);

let now;

/** Sets the phone's clock to a time in the team's zone. */
export function setClock(time, date = '2027-03-10') {
  [now] = calendar.instantsAt(date, time);
}

export function moveClock(ms) {
  now += ms;
}

/** Lets every promise that waits for no timer finish. */
export async function idle() {
  for (let turn = 0; turn < 5; turn++) await new Promise((resolve) => setTimeout(resolve));
}

export const engine = () => device.getState().engine;

/** Resolves with the fake server, which takes `options`. */
export async function signIn(name = 'mia', { member, org, ...options } = {}) {
  const userId = `user-${name}`;
  const server = startFakeServer({
    member: { id: name, userId, ...member },
    org: { hoursHistory: [HOURS], travelEnabled: true, ...org },
    sites: [
      { id: 'depot', name: 'Depot' },
      { id: 'yard', name: 'Yard' },
    ],
    vehicles: [{ id: 'van', name: 'Van' }],
    routes: { 'POST /auth/login': { userId, token: name, refreshToken: name } },
    ...options,
  });
  await device.signIn({ email: `${name}@example.com`, password: 'correct horse' });
  await idle();
  return server;
}

/** What the server holds, as "08:00 clock_in widget". */
export const punchesOn = (server) =>
  server.punches
    .map(({ deviceTime, type, source }) =>
      [calendar.timeOf(Date.parse(deviceTime)), type, source].join(' '),
    )
    .sort();

beforeEach(async () => {
  setClock('08:00');
  Date.now = () => now;
  await device.load();
});

afterEach(async () => {
  await device.signOut();
  await idle();
  await AsyncStorage.clear();
});

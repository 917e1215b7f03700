// Has a release's own server write a small team's data, and notes what it then answers.
// Usage: node scripts/keep-release.js CHECKOUT_OF_THE_RELEASE server/test/releases/VERSION
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { drawPhoto } from '../server/test/support/photos.js';

const [checkout, folder] = process.argv.slice(2).map((place) => path.resolve(place));
const { buildApp } = await import(path.join(checkout, 'server/app.js'));
const { openDatabase } = await import(path.join(checkout, 'server/db/connect.js'));

const PASSWORD = 'correct horse';
const RANGE = 'from=2026-03-01&to=2026-03-31';
const at = (day, time) => `2026-03-${String(day).padStart(2, '0')}T${time}:00+01:00`;

let now = at(1, '09:00');
const dataDir = path.join(folder, 'data');
const db = await openDatabase({ dataDir });
const app = buildApp({ db, dataDir, clock: () => Date.parse(now) });

async function inject(url, payload, headers) {
  const reply = await app.inject({ method: payload ? 'POST' : 'GET', url, payload, headers });
  if (reply.statusCode >= 300) throw new Error(`${url}: ${reply.body}`);
  return reply.headers['content-type'].includes('json') ? reply.json() : reply.body;
}

async function signUp(email) {
  let tokens = await inject('/auth/signup', { email, password: PASSWORD });
  return async (url, payload, headers) => {
    tokens = await inject('/auth/refresh', { refreshToken: tokens.refreshToken });
    return inject(url, payload, { ...headers, authorization: `Bearer ${tokens.token}` });
  };
}

const owner = await signUp('owner@example.com');
await owner('/orgs', {
  ...{ name: 'Test Crew', displayName: 'Olive', timeZone: 'Europe/Berlin', closingDay: 25 },
  ...{ scheduleEnabled: true, locationEnabled: true, travelEnabled: true },
});
const { code } = await owner('/invites', {});
const yard = (await owner('/sites', { name: 'Yard', lat: 52.5, lng: 13.4 })).id;
const mill = (await owner('/sites', { name: 'Mühle', address: 'Potsdam' })).id;
const van = (await owner('/vehicles', { name: 'Van', plate: 'B-1' })).id;
const plan = { siteId: yard, workType: 'Tiling', startDate: '2026-03-02', endDate: '2026-03-06' };
await owner('/schedule-items', plan);

async function join(displayName) {
  const call = await signUp(`${displayName.toLowerCase()}@example.com`);
  const { member } = await call('/invites/join', { code, displayName });
  async function tap(day, time, type, rest) {
    now = at(day, time);
    const punch = { id: randomUUID(), type, deviceTime: now, ...rest };
    await call('/punches', { sentAt: now, punches: [punch] });
    return punch.id;
  }
  return { id: member.id, call, tap };
}
const [mia, noor] = [await join('Mia'), await join('Noor')];
const correct = (...changes) =>
  owner('/corrections', { memberId: mia.id, reason: 'As the foreman saw it', changes });

const fix = { lat: 52.5018, lng: 13.4, accuracyM: 9 };
await mia.tap(2, '07:30', 'clock_in', { siteId: yard, vehicleId: van, workType: 'Tiling', ...fix });
await mia.tap(2, '12:00', 'break_start');
await mia.tap(2, '13:00', 'break_end');
await mia.tap(2, '14:00', 'travel_start', { siteId: mill });
const arrival = await mia.tap(2, '14:25', 'arrive', { siteId: mill });
await mia.tap(2, '18:00', 'clock_out');
await mia.call(`/punches/${arrival}/details`, { workType: 'Painting' });
await mia.call('/days/2026-03-02/note', { note: 'Tür klemmt.\n鍵は事務所' });
const photoId = randomUUID();
const photo = await drawPhoto();
await mia.call(`/photos?id=${photoId}&date=2026-03-02`, photo, { 'content-type': 'image/jpeg' });

const lateIn = await mia.tap(3, '10:00', 'clock_in', { siteId: yard });
const stray = await mia.tap(3, '11:00', 'site_switch', { siteId: mill });
now = at(3, '20:00');
await correct(
  { op: 'edit', punchId: lateIn, deviceTime: at(3, '08:00') },
  { op: 'void', punchId: stray },
  { op: 'add', type: 'clock_out', deviceTime: at(3, '17:15') },
);

await mia.tap(4, '08:00', 'clock_in', { siteId: mill });
await mia.tap(4, '08:05', 'clock_in');
await mia.tap(4, '19:00', 'clock_out', { deviceTime: at(4, '17:00'), tappedAt: at(4, '19:00') });
await mia.tap(5, '08:00', 'clock_in');
await mia.tap(5, '08:01', 'break_end');
await mia.tap(5, '16:00', 'clock_out');
await owner('/review/accept', { memberId: mia.id, date: '2026-03-05' });

await mia.tap(6, '08:00', 'clock_in', { siteId: yard });
await mia.tap(6, '12:00', 'break_start');
await noor.tap(6, '12:00', 'clock_in', { siteId: mill });
await noor.tap(6, '13:00', 'break_start');
await noor.tap(6, '17:00', 'clock_out');

now = at(9, '06:00');
await owner('/settings', { stdStart: '07:00', stdEnd: '15:30' });
await mia.tap(9, '06:45', 'clock_in', { siteId: yard });
await mia.tap(9, '16:00', 'clock_out');
await owner(`/members/${noor.id}`, { hours: { stdStart: '12:00', stdEnd: '20:00' } });
const shed = (await owner('/sites', { name: 'Shed' })).id;
await noor.tap(9, '11:30', 'clock_in', { siteId: shed });
const noorsEnd = await noor.tap(9, '20:15', 'clock_out');
await owner(`/sites/${shed}/merge`, { intoId: yard });
await mia.tap(10, '07:10', 'clock_in', { siteId: mill, vehicleId: van });

// The first nine days are paid. Then Mia gains 30 minutes, which are settled, and Noor 60, which are not.
now = at(10, '08:00');
const paid = { periodStart: '2026-03-01', periodEnd: '2026-03-09' };
await owner('/exports', { type: 'attendance', format: 'csv', ...paid });
now = at(10, '09:00');
await correct({ op: 'edit', punchId: lateIn, deviceTime: at(3, '07:30') });
await owner('/review/accept', { memberId: mia.id, date: '2026-03-03' });
await owner('/corrections', {
  ...{ memberId: noor.id, reason: 'Stayed to lock up' },
  changes: [{ op: 'edit', punchId: noorsEnd, deviceTime: at(9, '21:15') }],
});

// Three requests wait, two of them about one day.
const ask = (date, reason, ...changes) => noor.call('/requests', { date, reason, changes });
const shiftUntil = (end) => [
  { op: 'add', id: randomUUID(), type: 'clock_in', deviceTime: at(7, '08:00'), siteId: mill },
  { op: 'add', id: randomUUID(), type: 'clock_out', deviceTime: at(7, end) },
];
await ask('2026-03-07', 'Forgot my phone', ...shiftUntil('12:00'));
now = at(10, '09:05');
await ask('2026-03-07', 'It was the whole day', ...shiftUntil('17:00'));
now = at(10, '09:10');
await ask('2026-03-08', 'I worked 8 to 5');
now = at(10, '11:00');

const answers = {};
for (const url of [
  ...['/settings', '/members', '/sites', '/vehicles', '/schedule-items', '/requests'],
  `/team/site-time?${RANGE}`,
  ...[mia, noor].map(({ id }) => `/punches?${RANGE}&memberId=${id}`),
  ...[mia, noor].map(({ id }) => `/days?${RANGE}&memberId=${id}`),
  ...[2, 3, 5].map((day) => `/days/2026-03-0${day}/history?memberId=${mia.id}`),
]) {
  answers[url] = await owner(url);
}
// Rows of chosen sites are no payroll, so this export settles and records nothing.
const period = { periodStart: '2026-03-01', periodEnd: '2026-03-31', siteIds: [yard, mill] };
const job = await owner('/exports', { type: 'attendance', format: 'csv', ...period });
const kept = {
  now,
  signIn: { email: 'owner@example.com', password: PASSWORD },
  photoId,
  answers,
  board: (await owner('/team/status')).members,
  csv: { ...period, text: await owner(job.filePath) },
};
await writeFile(path.join(folder, 'answers.json'), `${JSON.stringify(kept, null, 1)}\n`);
await app.close();
await db.destroy();

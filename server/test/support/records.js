import { randomUUID } from 'node:crypto';

import { addDays, toInstant, utcDateOf } from '#rules';

import { drawPhoto } from './photos.js';
import { ok } from './server.js';

// For servers on the real clock.

export const today = () => utcDateOf(Date.now());

const IMAGE = await drawPhoto();

export const newPunch = (type, ms = Date.now(), details) => ({
  id: randomUUID(),
  type,
  deviceTime: toInstant(ms),
  ...details,
});

export const sendPunches = (caller, memberId, punches) =>
  caller.post('/punches', { memberId, sentAt: toInstant(Date.now()), punches });

export const sendPhoto = (caller, date) =>
  caller.post(`/photos?id=${randomUUID()}&date=${date}`, IMAGE);

const recentRange = () => `from=${addDays(today(), -360)}&to=${addDays(today(), 1)}`;

export const storedPunches = async (caller) =>
  (await ok(caller.get(`/punches?${recentRange()}`))).punches;

/**
 * Fills a team with some of everything, and enough punches to be copied in several parts.
 * `readBack(server)` gives all that its owner can see, for comparing one server with another.
 */
export async function addRecords(server) {
  const owner = await server.addOwner({ locationEnabled: true, scheduleEnabled: true });
  const { code } = await ok(owner.post('/invites'));
  await ok((await server.signUp()).post('/invites/join', { code, displayName: '李 明' }));
  const position = { lat: 35.681236, lng: 139.767125 };
  const { id: siteId } = await ok(owner.post('/sites', { name: 'Yard', ...position }));
  await ok(owner.post('/vehicles', { name: 'Van' }));

  const dates = Array.from({ length: 300 }, (_, index) => addDays(today(), index - 301));
  for (const [type, time] of Object.entries({ clock_in: '07:30', clock_out: '18:00' })) {
    const punches = dates.map((date) =>
      newPunch(type, Date.parse(`${date}T${time}Z`), { siteId, ...position }),
    );
    await ok(sendPunches(owner, owner.memberId, punches));
  }
  await ok(owner.post(`/days/${dates[0]}/note`, { note: 'Poured the slab 🏗' }));
  const item = { siteId, workType: 'Slab', startDate: dates[0], endDate: dates[9] };
  await ok(owner.post('/schedule-items', item));
  const photo = await ok(sendPhoto(owner, dates[0]));
  const run = await ok(owner.post('/pay-runs', { from: dates[100], through: dates[200] }));
  const late = [
    ['clock_in', '20:00'],
    ['clock_out', '21:00'],
  ].map(([type, time]) => newPunch(type, Date.parse(`${dates[50]}T${time}Z`)));
  await ok(sendPunches(owner, owner.memberId, late));

  const paths = [
    ...['/pay-runs', `/pay-runs/${run.id}`, `/pay-runs/next?through=${dates[210]}`],
    ...['/me', '/invites', '/sites', '/vehicles', '/schedule-items', `/photos/${photo.id}`],
    ...[`/punches?${recentRange()}`, `/days?${recentRange()}`],
  ];
  const readBack = ({ as }) => Promise.all(paths.map((path) => ok(as(owner.token).get(path))));
  return { owner, readBack };
}

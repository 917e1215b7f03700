import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY } from '#rules';

import { addCrew, at, TODAY } from './support/log.js';
import { drawPhoto } from './support/photos.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();
const JPEG = await drawPhoto();

async function addWriter() {
  const crew = await addCrew(server);
  const { member, admin, memberId } = crew;
  return {
    ...crew,
    write: (note, writtenAt) => member.post(`/days/${TODAY}/note`, { note, writtenAt }),
    upload: (date = TODAY) => member.post(`/photos?id=${randomUUID()}&date=${date}`, JPEG),
    asAdmin: (path) => ok(admin.get(`${path}memberId=${memberId}`)),
  };
}

test('the note written last stands, whichever arrives last, and its phone is told', async () => {
  const { write, member } = await addWriter();
  await ok(write('Newer', at('15:00')));
  const { version } = await ok(member.get('/sync'));
  assert.equal((await ok(write('Older', at('09:00')))).note, 'Newer');
  assert.equal((await ok(member.get(`/sync?since=${version}`))).dayExtras[0].note, 'Newer');
  await refused(write('Later', 'noon'), 400, 'invalid_input');
});

test("a note that loses is kept in the day's history", async () => {
  const { write, asAdmin } = await addWriter();
  await ok(write('Newer', at('15:00')));
  for (const note of ['Older', 'Newer', '']) await ok(write(note, at('09:00')));
  const { entries } = await asAdmin(`/days/${TODAY}/history?`);
  assert.deepEqual(
    entries.map(({ op, facts }) => [op, facts]),
    [['note_outdated', { note: 'Older' }]],
  );
});

test('a phone whose clock runs ahead keeps no later note out', async () => {
  const { write } = await addWriter();
  await ok(write('From a fast clock', at('20:00', 12)));
  server.clock.set(at('20:01'));
  assert.equal((await ok(write('Later', at('20:01')))).note, 'Later');
});

test("a changed note and a removed photo show in the day's history, once", async () => {
  const { write, upload, member, asAdmin } = await addWriter();
  for (const note of ['Gate broken', 'Gate broken', '']) await ok(write(note));
  const { id } = await ok(upload());
  for (let tries = 0; tries < 2; tries++) await ok(member.post(`/photos/${id}/remove`));
  const { entries } = await asAdmin(`/days/${TODAY}/history?`);
  assert.deepEqual(
    entries.map(({ op, byName, facts }) => [op, byName, facts]),
    [
      ['note', 'Mia', { from: 'Gate broken', to: null }],
      ['photo_removed', 'Mia', {}],
    ],
  );
});

test('a date with only a note or a photo is a day, for admins too', async () => {
  const { write, upload, asAdmin } = await addWriter();
  await ok(write('Rained off'));
  await ok(upload('2026-03-09'));
  const { days } = await asAdmin(`/days?from=2026-03-01&to=${TODAY}&`);
  assert.deepEqual(
    days.map(({ date, note, photos, workedMin }) => [date, note, photos.length, workedMin]),
    [
      ['2026-03-09', null, 1, 0],
      [TODAY, 'Rained off', 0, 0],
    ],
  );
});

test('thirty days after deactivation, notes and photos can be read but not changed', async () => {
  const { owner, member, memberId, write, upload } = await addWriter();
  await ok(owner.post(`/members/${memberId}`, { active: false }));
  const { id } = await ok(upload());
  server.clock.advance(31 * DAY);
  for (const call of [write(''), upload(), member.post(`/photos/${id}/remove`)]) {
    await refused(call, 409, 'membership_closed');
  }
  assert.deepEqual(await ok(member.get(`/photos/${id}`)), JPEG);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import sharp from 'sharp';

import { addDays, DAY, MAX_PHOTO_BYTES } from '#rules';

import { drawPhoto, picture } from './support/photos.js';
import { ok, refused, startServer, tally } from './support/server.js';

const DATE = '2026-03-10';
const JPEG = await drawPhoto();
const GPS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };

async function setUp(options) {
  const server = await startServer(options);
  const team = await server.addTeam();
  const send = (bytes = JPEG, query = {}, caller = team.member) =>
    caller.post('/photos', bytes, {
      query: { id: randomUUID(), date: DATE, ...query },
      headers: { 'content-type': 'image/jpeg' },
    });
  async function photoIds() {
    const { dayExtras } = await ok(team.member.get('/sync'));
    return dayExtras.flatMap(({ photos }) => photos.map(({ id }) => id));
  }
  const files = () => readdir(join(server.storage.dataDir, 'photos')).catch(() => []);
  const storedAs = async (bytes) => ok(team.member.get(`/photos/${(await ok(send(bytes))).id}`));
  return { ...team, server, send, photoIds, files, storedAs };
}

test('a small photo with no tags comes back as it was sent, JPEG or PNG', async () => {
  const { admin, send } = await setUp();
  const samples = { 'image/jpeg': JPEG, 'image/png': await picture().png().toBuffer() };
  for (const [type, bytes] of Object.entries(samples)) {
    const photo = await ok(send(bytes, { takenAt: '2026-03-10T09:00:00+01:00' }));
    assert.deepEqual(photo, { id: photo.id, date: DATE, takenAt: '2026-03-10T08:00:00.000Z' });
    const { headers, body } = await admin.get(`/photos/${photo.id}`);
    assert.deepEqual([headers['content-type'], body], [type, bytes]);
  }
});

test('GPS tags are stripped, and a turned photo stays upright', async () => {
  const { storedAs } = await setUp();
  for (const format of ['jpeg', 'png']) {
    const tagged = picture(60, 40).withMetadata({ orientation: 6 }).withExifMerge(GPS);
    const bytes = await tagged.toFormat(format).toBuffer();
    assert.ok((await sharp(bytes).metadata()).exif);
    const { exif, width, height } = await sharp(await storedAs(bytes)).metadata();
    assert.deepEqual([exif, width, height], [undefined, 40, 60]);
  }
});

test('a transparent PNG that is redrawn keeps its transparency', async () => {
  const { storedAs } = await setUp();
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const clear = sharp({ create: { width: 2000, height: 100, channels: 4, background } });
  const stored = sharp(await storedAs(await clear.png().toBuffer()));
  assert.equal((await stored.metadata()).width, 1600);
  assert.equal((await stored.stats()).channels[3].max, 0);
});

test('a large photo is brought down to 1,600 px', async () => {
  const { storedAs } = await setUp();
  const { width, height } = await sharp(await storedAs(await drawPhoto(2000, 4000))).metadata();
  assert.deepEqual([width, height], [800, 1600]);
});

test('what is no whole JPEG or PNG is refused, and leaves nothing behind', async () => {
  const { send, files, photoIds } = await setUp();
  const large = await drawPhoto(800, 600);
  const others = [
    Buffer.alloc(0),
    Buffer.from('Shopping list'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    await picture().gif().toBuffer(),
    large.subarray(0, large.length / 2),
  ];
  for (const bytes of others) await refused(send(bytes), 400, 'not_an_image');
  await refused(send(Buffer.alloc(MAX_PHOTO_BYTES + 1)), 413, 'too_large');
  await refused(send(JPEG, { date: '2026-02-30' }), 400, 'invalid_input');
  await refused(send(JPEG, { takenAt: 'noon' }), 400, 'invalid_input');
  assert.deepEqual([await files(), await photoIds()], [[], []]);
});

test('of eight photos sent at once five are kept, and removing one makes room', async () => {
  const { member, send, files, photoIds } = await setUp();
  const replies = await Promise.all(Array.from({ length: 8 }, () => send()));
  assert.equal(replies.filter(({ status }) => status === 200).length, 5);
  assert.equal((await refused(send(), 409, 'photo_limit')).message, 'Up to 5 photos');
  assert.equal((await files()).length, 5);

  const [first] = await photoIds();
  await ok(send(JPEG, { id: first }));
  await ok(send(JPEG, { date: '2026-03-09' }));
  await ok(member.post(`/photos/${first}/remove`));
  await refused(member.get(`/photos/${first}`), 404, 'not_found');
  await ok(send());
  assert.deepEqual([(await files()).length, (await photoIds()).length], [6, 6]);
});

test('an id counts once, and keeps its first picture and its member', async () => {
  const { member, admin, send, files, photoIds } = await setUp();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => ok(send(JPEG, { id }))));
  await ok(send(await drawPhoto(10, 10), { id }));
  await refused(send(JPEG, { id }, admin), 409, 'id_taken');
  assert.deepEqual([await photoIds(), (await files()).length], [[id], 1]);
  assert.deepEqual(await ok(member.get(`/photos/${id}`)), JPEG);
});

test('a removed photo stays removed, even if the removal arrives first', async () => {
  const { member, send, files, photoIds } = await setUp();
  const [early, late] = [randomUUID(), randomUUID()];
  await ok(send(JPEG, { id: early }));
  for (const id of [early, early, late]) {
    assert.deepEqual(await ok(member.post(`/photos/${id}/remove`)), { id });
    assert.equal((await ok(send(JPEG, { id }))).id, id);
  }
  assert.deepEqual([await files(), await photoIds()], [[], []]);
});

test("a member cannot see a teammate's photo", async () => {
  const { send, addMember } = await setUp();
  const { id } = await ok(send());
  await refused((await addMember('Noah')).get(`/photos/${id}`), 403, 'forbidden');
});

test("a deactivated member's outbox still delivers its photo, and their phone hears of it", async () => {
  const { owner, member, send } = await setUp();
  await ok(owner.post(`/members/${member.memberId}`, { active: false }));
  const { version } = await ok(member.get('/sync'));
  const photo = await ok(send());
  const { dayExtras } = await ok(member.get(`/sync?since=${version}`));
  assert.deepEqual(dayExtras, [{ date: DATE, note: null, photos: [photo] }]);
});

test('a photo that cannot be written is not confirmed', async () => {
  const write = () => Promise.reject(new Error('No space left'));
  const { send, photoIds } = await setUp({ gateways: { photoStore: { write } } });
  await refused(send(), 500, 'server_error');
  assert.deepEqual(await photoIds(), []);
});

test('discarding a team deletes its photos and no others', async () => {
  const { server, send, files } = await setUp();
  await ok(send());
  const kept = await files();
  const person = await server.addPerson();
  await ok(person.post('/orgs', { name: 'Oops', displayName: 'Noor', timeZone: 'UTC' }));
  await ok(send(JPEG, {}, person));
  await ok(person.post(`/photos/${randomUUID()}/remove`));
  await ok(person.post('/orgs/discard'));
  assert.deepEqual(await files(), kept);
});

test('a photo with too many pixels is refused for its size, and not as no photo', async () => {
  const { send } = await setUp();
  const huge = [await drawPhoto(10_000, 6500), await picture(4000, 4000).png().toBuffer()];
  for (const bytes of huge) {
    assert.match((await refused(send(bytes), 413, 'too_large')).message, /megapixels or less/);
  }
});

test('a photo is taken for tomorrow, and for no later date', async () => {
  const { send } = await setUp();
  await ok(send(JPEG, { date: '2026-03-11' }));
  await refused(send(JPEG, { date: '2026-03-12' }), 400, 'invalid_input');
});

test('a member sends 100 photos a day, and the rest on the next', async () => {
  const { server, admin, send } = await setUp();
  for (let day = 1; day <= 100; day++) await ok(send(JPEG, { date: addDays(DATE, -day) }));
  await refused(send(), 429, 'too_many_tries');
  await ok(send(JPEG, {}, admin));
  server.clock.advance(DAY);
  await ok(send());
});

test('uploads held at once are bounded for each member, and their room comes back', async () => {
  const { admin, send } = await setUp();
  const largest = Buffer.concat([JPEG], MAX_PHOTO_BYTES);
  const [others, ...own] = await Promise.all([
    send(JPEG, {}, admin),
    ...[1, 2, 3].map(() => send(largest)),
  ]);
  assert.deepEqual([others.status, tally(own)], [200, { 200: 2, 503: 1 }]);
  await ok(send(largest));
});

test('with the disk nearly full a photo waits, and a punch is still taken', async () => {
  const { member, send, files } = await setUp({ gateways: { freeBytesIn: () => 100e6 } });
  await refused(send(), 507, 'disk_full');
  const punches = [{ id: randomUUID(), type: 'clock_in', deviceTime: `${DATE}T08:00:00Z` }];
  assert.equal((await ok(member.post('/punches', { punches }))).results[0].syncState, 'synced');
  assert.deepEqual(await files(), []);
});

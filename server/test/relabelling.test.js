import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, MAX_NAMED_SITES } from '#rules';

import { addCrew, at, nameSites, punch, shiftOn, TODAY } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();

test('only what an admin changed is held', async () => {
  const { send, correct, relabel, A, B } = await addCrew(server);
  const start = punch('clock_in', at('10:00'));
  await send(start);
  await ok(correct({ op: 'edit', punchId: start.id, deviceTime: at('07:30') }));
  assert.equal((await ok(relabel(start, { siteId: A }))).siteId, A);

  await ok(correct({ op: 'edit', punchId: start.id, siteId: B }));
  await refused(relabel(start, { siteId: A }), 409, 'corrected');
  const after = await ok(relabel(start, { siteId: B, workType: 'Tiling' }));
  assert.deepEqual([after.workType, after.heldLabels], ['Tiling', ['siteId']]);
});

test("a trip's new site is its clock-in's too", async () => {
  const { send, relabel, punches, A, B } = await addCrew(server);
  const taps = ['clock_in', 'travel_start'].map((type) => punch(type, at('19:00'), { siteId: A }));
  await send(...taps);
  await ok(relabel(taps[1], { siteId: B }));
  assert.deepEqual(
    (await punches()).map(({ siteId }) => siteId),
    [B, B],
  );
});

test('a relabelling over 48 hours late counts and is flagged, each time', async () => {
  const { send, correct, relabel, accept, days, A, B } = await addCrew(server);
  const [start, end] = shiftOn(10);
  await send(start, end);
  await ok(correct({ op: 'edit', punchId: start.id, deviceTime: at('07:00') }));
  async function after(details) {
    await ok(relabel(start, details));
    const [{ sites, flags }] = await days();
    return [sites[0].siteId, ...flags];
  }
  server.clock.set(at('07:00', 12));
  assert.deepEqual(await after({ workType: 'Tiling' }), [null]);
  server.clock.set(at('07:01', 12));
  assert.deepEqual(await after({ siteId: A }), [A, 'late_arrival']);
  await accept();
  assert.deepEqual(await after({ siteId: A }), [A]);
  assert.deepEqual(await after({ siteId: B }), [B, 'late_arrival']);
});

test('thirty days after deactivation a punch is still taken, and a relabelling is not', async () => {
  const { admin, memberId, send, relabel, A, B } = await addCrew(server);
  const [start, end] = shiftOn(10);
  await send(start);
  await ok(admin.post(`/members/${memberId}`, { active: false }));
  server.clock.advance(30 * DAY - 1);
  await ok(relabel(start, { siteId: A }));
  server.clock.advance(1);
  await refused(relabel(start, { siteId: B }), 409, 'membership_closed');
  assert.equal((await send(end))[0].syncState, 'synced');
});

test('a punch or a relabelling can name a site that the server does not know', async () => {
  const { admin, send, relabel, A } = await addCrew(server);
  const siteId = randomUUID();
  const [start, end] = shiftOn(10, '08:00', '17:00', { siteId, siteName: '14 Elm Road' });
  assert.equal((await send(start, end))[0].punch.siteId, siteId);
  const { sites } = await ok(admin.get('/sites'));
  assert.equal(sites.find(({ id }) => id === siteId).provisional, true);

  assert.equal((await ok(relabel(start, { siteId: randomUUID(), siteName: 'a' }))).siteId, A);
  await refused(relabel(start, { siteId: randomUUID() }), 404, 'not_found');
});

test('a fix that cannot tell where someone was gives no distance', async () => {
  const { send, A } = await addCrew(server, { locationEnabled: true });
  async function distanceOf(day, lat, accuracyM) {
    const fix = { siteId: A, lat, lng: 13, accuracyM };
    return (await send(...shiftOn(day, '08:00', '17:00', fix)))[0].punch.distanceM;
  }
  assert.equal(await distanceOf(7, 52.018, 3000), null);
  assert.equal(await distanceOf(8, 52.018, 500), 2002);
  assert.equal(await distanceOf(9, 52.001, 200), 111);
});

test('a name with no id reaches its site, and a name past the limit leaves the site as it was', async () => {
  const { A, B, member, send, relabel, correct, days } = await addCrew(server);
  const siteOfDay = async () => (await days(TODAY, TODAY))[0].sites[0].siteId;
  const [clockIn, clockOut] = shiftOn(10, '08:00', '17:00', { siteName: 'a' });
  await send(clockIn, clockOut);
  assert.equal(await siteOfDay(), A);
  await ok(relabel(clockIn, { siteName: 'b' }));
  assert.equal(await siteOfDay(), B);

  await nameSites(server, member, MAX_NAMED_SITES);
  await ok(correct({ op: 'edit', punchId: clockIn.id, siteName: 'A' }));
  await refused(relabel(clockIn, { siteName: 'One too many' }), 409, 'conflict');
  await refused(
    correct({ op: 'edit', punchId: clockIn.id, siteName: 'One more' }),
    409,
    'conflict',
  );
  assert.equal(await siteOfDay(), A);
});

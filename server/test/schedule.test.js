import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_ITEMS_PER_SITE } from '#rules';

import { addPlanningTeam, march } from './support/schedule.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer({ now: '2026-03-31T20:00:00Z' });
const setUp = () => addPlanningTeam(server);

test('an item is added, changed and removed, and a retry counts once', async () => {
  const { admin, add, items, siteId, otherSiteId } = await setUp();
  const id = randomUUID();
  await add('Framin', 2, 6, { id });
  const item = await add('  Framing ', 2, 6, { id });
  assert.deepEqual(await items(), [item]);
  assert.deepEqual(item, {
    ...{ id, siteId, workType: 'Framing', startDate: march(2), endDate: march(6) },
    ...{ status: 'planned', color: null, sortOrder: 0, actual: null },
  });
  assert.deepEqual(await items(`?siteId=${otherSiteId}`), []);

  const changes = { status: 'delayed', color: '#0f766e', endDate: march(2) };
  assert.deepEqual(await ok(admin.post(`/schedule-items/${id}`, changes)), { ...item, ...changes });

  await ok(admin.post(`/schedule-items/${id}/remove`));
  await ok(admin.post(`/schedule-items/${id}/remove`));
  assert.deepEqual(await items(), []);
});

test('bad input is refused and changes nothing', async () => {
  const { admin, add, items } = await setUp();
  const item = await add('Framing', 2, 6);
  const path = `/schedule-items/${item.id}`;
  const { message } = await refused(admin.post(path, { endDate: march(1) }), 400, 'invalid_input');
  assert.equal(message, 'The end date must be on or after the start date.');
  const bad = [
    { startDate: march(7) },
    { startDate: '2026-02-30' },
    { workType: ' ' },
    { status: 'constructor' },
    { color: 'red;x' },
    { sortOrder: 2 ** 40 },
  ];
  for (const changes of bad) await refused(admin.post(path, changes), 400, 'invalid_input');

  const other = await setUp();
  await refused(admin.post(path, { siteId: other.siteId }), 404, 'not_found');
  await refused(admin.post(`${path}/duplicate`, { siteId: other.siteId }), 404, 'not_found');
  await refused(admin.get(`/schedule-items?siteId=${other.siteId}`), 404, 'not_found');
  const taken = other.itemOf('Mine', 1, 1, { id: item.id });
  await refused(other.admin.post('/schedule-items', taken), 409, 'id_taken');
  assert.deepEqual(await items(), [item]);
});

test('a shift moves all of the chosen items or none', async () => {
  const { admin, add, dates } = await setUp();
  const [a, b] = [await add('A', 2, 4), await add('B', 27, 30), await add('C', 9, 9)];
  const shift = (ids, days) => admin.post('/schedule-items/shift', { ids, days });
  const before = await dates();
  await refused(shift([a.id, randomUUID()], 3), 404, 'not_found');
  for (const days of [366, -366, 1.5]) await refused(shift([a.id], days), 400, 'invalid_input');
  assert.deepEqual(await dates(), before);

  assert.equal((await ok(shift([a.id, b.id, a.id], 3))).items.length, 2);
  assert.deepEqual(await dates(), [[march(5), march(7)], [march(30), '2026-04-02'], before[2]]);
});

test('a retried shift counts once, and shifts made together all count', async () => {
  const { admin, add, dates } = await setUp();
  const ids = [(await add('A', 2, 4)).id];
  const shift = (days, changeId) =>
    ok(admin.post('/schedule-items/shift', { ids, days, changeId }));
  const changeId = randomUUID();
  for (const days of [3, 3, 2]) await shift(days, changeId);
  assert.deepEqual(await dates(), [[march(4), march(6)]]);
  await Promise.all([shift(1), shift(1), shift(1)]);
  assert.deepEqual(await dates(), [[march(7), march(9)]]);
});

test('a copy starts as planned, and goes to the same site or a chosen one', async () => {
  const { admin, add, items, otherSiteId } = await setUp();
  const item = await add('Roof', 2, 4, { status: 'done', color: '#123456' });
  const duplicate = (body) => ok(admin.post(`/schedule-items/${item.id}/duplicate`, body));
  const here = await duplicate();
  const copy = { ...item, workType: 'Roof (copy)', status: 'planned' };
  assert.deepEqual(here, { ...copy, id: here.id, sortOrder: 1 });
  const there = { id: randomUUID(), siteId: otherSiteId };
  await duplicate(there);
  assert.deepEqual(await duplicate(there), { ...copy, ...there });
  assert.equal((await items()).length, 3);
});

test('phones hear of work types, but not while the schedule is off', async () => {
  const { owner, member, add, items, siteId } = await setUp();
  let catalog = null;
  async function pull() {
    const reply = await ok(member.get('/sync'));
    const isNews = catalog !== reply.catalogVersion;
    catalog = reply.catalogVersion;
    return isNews ? reply.workTypes : undefined;
  }
  assert.deepEqual(await pull(), {});
  for (const name of ['Paint', 'Roof', 'PAINT']) await add(name, 2, 4);
  assert.deepEqual(await pull(), { [siteId]: ['Paint', 'Roof'] });
  assert.equal(await pull(), undefined);

  await ok(owner.post('/settings', { scheduleEnabled: false }));
  assert.deepEqual(await pull(), {});
  await ok(owner.post('/settings', { scheduleEnabled: true }));
  assert.deepEqual(await pull(), { [siteId]: ['Paint', 'Roof'] });
  assert.equal((await items()).length, 3);
});

test('members are offered a copy under its own work type', async () => {
  const { admin, member, add, siteId, otherSiteId } = await setUp();
  const { id } = await add('Roof', 2, 4);
  for (const to of [siteId, otherSiteId]) {
    await ok(admin.post(`/schedule-items/${id}/duplicate`, { siteId: to }));
  }
  const { workTypes } = await ok(member.get('/sync'));
  assert.deepEqual(workTypes, { [siteId]: ['Roof'], [otherSiteId]: ['Roof'] });
});

test("a full site's schedule takes no more, by any way in", async () => {
  const { admin, org, add, itemOf, siteId, otherSiteId } = await setUp();
  const rowOf = (_, sortOrder) => ({
    ...itemOf('Paint', 2, 4),
    ...{ id: randomUUID(), orgId: org.id, status: 'planned', sortOrder },
  });
  const rows = Array.from({ length: MAX_ITEMS_PER_SITE }, rowOf);
  await server.db.insertInto('scheduleItems').values(rows).execute();
  const other = await add('Roof', 2, 4, { siteId: otherSiteId });
  for (const [path, body] of [
    ['/schedule-items', itemOf('Roof', 2, 4)],
    [`/schedule-items/${other.id}`, { siteId }],
    [`/schedule-items/${other.id}/duplicate`, { siteId }],
    [`/sites/${otherSiteId}/merge`, { intoId: siteId }],
  ]) {
    await refused(admin.post(path, body), 409, 'conflict');
  }
  await ok(admin.post(`/schedule-items/${rows[0].id}`, { status: 'done' }));
});

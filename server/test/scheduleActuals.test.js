import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sendPunches } from './support/reports.js';
import { addPlanningTeam, march } from './support/schedule.js';
import { ok, startServer } from './support/server.js';

const server = await startServer({ now: '2026-03-31T20:00:00Z' });
const setUp = () => addPlanningTeam(server);

test('the actual span is the days tagged at that site, however the tag is spelled', async () => {
  const { add, work, actuals, otherSiteId } = await setUp();
  await add('Façade', 4, 6);
  await add('Roof', 4, 6);
  await work(2, 'Façade', { siteId: otherSiteId });
  await work(3, 'FACADE');
  await work(5, null);
  await work(9, 'ｆａｃａｄｅ');
  await work(12, 'Cleaning');
  assert.deepEqual(await actuals(), [[march(3), march(9)], null]);
});

test('items that share a work type each get the days nearest to them', async () => {
  const { admin, add, work, actuals } = await setUp();
  await add('Paint', 2, 4);
  const second = await add('paint', 20, 22);
  for (const day of [3, 11, 13, 25]) await work(day, 'Paint');
  assert.deepEqual(await actuals(), [
    [march(3), march(11)],
    [march(13), march(25)],
  ]);
  await ok(admin.post('/schedule-items/shift', { ids: [second.id], days: 8 }));
  assert.deepEqual(await actuals(), [
    [march(3), march(13)],
    [march(25), march(25)],
  ]);
});

test('the actual span follows the log: late tags, rejections, voids and night shifts', async () => {
  const { admin, member, add, work, actuals, siteId } = await setUp();
  await add('Paint', 2, 4);
  const tag = { siteId, workType: 'Paint' };
  await sendPunches(server, member, [['site_switch', `${march(1)}T09:00Z`, tag]]);
  const [clockIn, clockOut] = await work(2, null);
  assert.deepEqual(await actuals(), [null]);

  await ok(member.post(`/punches/${clockIn.id}/details`, { workType: 'Paint' }));
  await sendPunches(server, member, [
    ['travel_start', `${march(6)}T23:00Z`, { siteId }],
    ['arrive', `${march(7)}T01:00Z`, { workType: 'Paint' }],
    ['clock_out', `${march(7)}T05:00Z`],
  ]);
  assert.deepEqual(await actuals(), [[march(2), march(6)]]);

  const changes = [clockIn, clockOut].map(({ id }) => ({ op: 'void', punchId: id }));
  await ok(admin.post('/corrections', { memberId: member.memberId, reason: 'Off', changes }));
  assert.deepEqual(await actuals(), [[march(6), march(6)]]);
});

test('a tagged arrival with no site, in a shift that is still open, leaves the schedule readable', async () => {
  const { member, add, actuals, siteId } = await setUp();
  await add('Paint', 30, 31);
  await sendPunches(server, member, [
    ['clock_in', `${march(31)}T08:00Z`],
    ['travel_start', `${march(31)}T08:00Z`],
    ['arrive', `${march(31)}T08:30Z`, { workType: 'Paint' }],
  ]);
  assert.deepEqual(await actuals(), [null]);
  await sendPunches(server, member, [
    ['travel_start', `${march(31)}T10:00Z`, { siteId }],
    ['arrive', `${march(31)}T10:30Z`, { workType: 'Paint' }],
  ]);
  assert.deepEqual(await actuals(), [[march(31), march(31)]]);
});

test('a renamed item keeps its actual bar, under each name that it has had', async () => {
  const { admin, add, work, actuals } = await setUp();
  const { id } = await add('Framng', 2, 6);
  const rename = (workType) => ok(admin.post(`/schedule-items/${id}`, { workType }));
  await work(2, 'Framng');
  assert.deepEqual((await rename('Framing')).actual, { firstDate: march(2), lastDate: march(2) });
  await work(4, 'Framing');
  await rename('Framing, east wing');
  await add('Framing', 20, 24);
  await work(21, 'Framing');
  assert.deepEqual(await actuals(), [
    [march(2), march(4)],
    [march(21), march(21)],
  ]);
});

test("a copy that is shifted and renamed takes none of its original's days", async () => {
  const { admin, add, work, actuals } = await setUp();
  const { id } = await add('Roofing', 2, 4);
  for (const day of [2, 3]) await work(day, 'Roofing');
  const copy = await ok(admin.post(`/schedule-items/${id}/duplicate`));
  await ok(admin.post('/schedule-items/shift', { ids: [copy.id], days: 1 }));
  await ok(admin.post(`/schedule-items/${copy.id}`, { workType: 'Gutters' }));
  await ok(admin.post(`/schedule-items/${id}`, { workType: 'Roof tiles' }));
  await work(5, 'Roofing');
  assert.deepEqual(await actuals(), [[march(2), march(5)], null]);
});

test("a tag that arrives after a rename counts, for a site's only copy too", async () => {
  const { admin, add, work, actuals, otherSiteId } = await setUp();
  const { id } = await add('Roofing', 2, 4);
  const copy = await ok(admin.post(`/schedule-items/${id}/duplicate`, { siteId: otherSiteId }));
  for (const each of [id, copy.id]) {
    await ok(admin.post(`/schedule-items/${each}`, { workType: 'Roof tiles' }));
  }
  await work(3, 'Roofing');
  await work(4, 'Roofing', { siteId: otherSiteId });
  assert.deepEqual((await actuals()).sort(), [
    [march(3), march(3)],
    [march(4), march(4)],
  ]);
});

test('work that is weeks from an item belongs to none', async () => {
  const { add, work, actuals } = await setUp();
  await add('Paint', 2, 3, { status: 'done' });
  await add('Cleaning', 28, 30);
  for (const day of [2, 3, 30]) await work(day, 'Paint');
  await work(4, 'Cleaning');
  assert.deepEqual(await actuals(), [[march(2), march(3)], null]);
});

for (const name of ['Roof', 'R'.repeat(100)]) {
  test(`a copy gets the actual bar of its work type (${name.length} letters), until it is given another`, async () => {
    const { admin, add, work, actuals, otherSiteId } = await setUp();
    const { id } = await add(name, 2, 4);
    const copyOf = (body) => ok(admin.post(`/schedule-items/${id}/duplicate`, body));
    const [here, there] = [await copyOf(), await copyOf({ siteId: otherSiteId })];
    const reused = await copyOf();
    await ok(admin.post('/schedule-items/shift', { ids: [here.id], days: 18 }));
    await ok(admin.post(`/schedule-items/${reused.id}`, { workType: 'Gutters' }));
    await ok(admin.post('/schedule-items/shift', { ids: [reused.id], days: 2 }));
    for (const day of [3, 5, 21]) await work(day, name);
    await work(9, name, { siteId: otherSiteId });
    const { items } = await ok(admin.get('/schedule-items'));
    const spans = await actuals();
    const spanOf = (item) => spans[items.findIndex((each) => each.id === item.id)];
    assert.deepEqual([{ id }, here, there, reused].map(spanOf), [
      [march(3), march(5)],
      [march(21), march(21)],
      [march(9), march(9)],
      null,
    ]);
  });
}

import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';

import { addDays, DAY, toInstant } from '#rules';

import { addCrew, at, punch, TODAY } from './support/log.js';
import { ok, startServer } from './support/server.js';

const server = await startServer();

test("a flooded log's requests are listed unpreviewed, beside others' that are, and can be declined", async () => {
  const { admin, member, memberId, addMember, send } = await addCrew(server);
  const log = Array.from({ length: 2100 }, (_, index) => {
    const time = Date.parse(at('01:00')) - Math.floor(index / 700) * DAY + (index % 700) * 1000;
    return punch(index % 2 ? 'clock_out' : 'clock_in', toInstant(time));
  });
  for (let start = 0; start < log.length; start += 350)
    await send(...log.slice(start, start + 350));
  const changes = [{ op: 'edit', punchId: log[0].id, workType: 'Tiling' }];
  await ok((await addMember('Noor')).post('/requests', { date: TODAY, reason: 'Honest' }));
  for (const back of [0, 1, 2]) {
    await ok(member.post('/requests', { date: addDays(TODAY, -back), reason: 'Flood', changes }));
  }

  const { requests } = await ok(admin.get('/requests?state=waiting'));
  assert.deepEqual(requests.map(({ reason, preview }) => `${reason} ${Boolean(preview)}`).sort(), [
    ...Array(3).fill('Flood false'),
    'Honest true',
  ]);
  const ofDay = await ok(admin.get(`/requests?memberId=${memberId}&date=${TODAY}`));
  assert.equal(ofDay.requests[0].preview.conflict, null);
  for (const { id } of requests) await ok(admin.post(`/requests/${id}/decline`, { reason: 'No' }));
});

test('previews stop once the caller has gone', async () => {
  const listing = new EventEmitter();
  function onRoute(route) {
    if (route.url !== '/requests' || route.method !== 'GET') return;
    const { handler } = route;
    route.handler = async (request) => {
      listing.emit('begun');
      listing.emit('ended', await handler(request));
    };
  }
  const watched = await startServer({ onRoute });
  const { admin, member } = await addCrew(watched);
  for (let back = 0; back < 50; back++) {
    await ok(member.post('/requests', { date: addDays(TODAY, -back), reason: 'Many' }));
  }
  const address = await watched.app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { authorization: `Bearer ${await admin.currentToken()}` };
  const call = get(`${address}/requests`, { headers }).on('error', () => {});
  listing.once('begun', () => call.destroy());
  const [{ requests }] = await once(listing, 'ended');
  assert.ok(requests.filter(({ preview }) => preview).length < 10);
});

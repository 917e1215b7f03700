import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RULES_VERSION } from '#rules';

import { addCrew, at, punch, TODAY } from './support/log.js';
import { ok, startServer } from './support/server.js';

const server = await startServer();

const pull = (person, last) =>
  ok(
    person.get(last ? `/sync?since=${last.version}&catalogSince=${last.catalogVersion}` : '/sync'),
  );
const idsOf = (items) => items.map(({ id }) => id);

test('someone with no team pulls nothing', async () => {
  assert.deepEqual(await pull(await server.addPerson()), {
    member: null,
    org: null,
    rulesVersion: RULES_VERSION,
  });
});

test('a first pull brings the periods of the last 62 days', async () => {
  const { member, memberId, send, A, B } = await addCrew(server, { closingDay: 25 });
  const log = ['12-25', '12-26'].map((day) => punch('clock_in', `2025-${day}T08:00:00Z`));
  await send(...log);
  const reply = await pull(member);
  assert.deepEqual(
    [reply.member.id, reply.fromDate, reply.count, idsOf(reply.punches), idsOf(reply.sites)],
    [memberId, '2025-12-26', 1, [log[1].id], [A, B]],
  );
  for (const settings of [{ payPeriod: 'weekly' }, { closingDay: 6, weeklyOvertimeHours: 40 }]) {
    assert.equal((await pull((await addCrew(server, settings)).member)).fromDate, '2026-01-05');
  }
});

test('a later pull brings only what has changed, though the clock stands still or goes back', async () => {
  const { admin, member, send, correct } = await addCrew(server);
  const [early, out] = [punch('clock_in', at('08:00')), punch('clock_out', at('17:00'))];
  await send(punch('clock_in', at('08:00', 9)), punch('clock_out', at('17:00', 9)), out);
  let last = await pull(member);
  const next = async () => (last = await pull(member, last));

  await send(out);
  await next();
  assert.deepEqual(
    [last.punches, last.count, last.sites, last.dayExtras],
    [[], 3, undefined, undefined],
  );

  await send(early);
  assert.deepEqual(idsOf((await next()).punches), [early.id, out.id]);
  server.clock.set(at('19:00'));
  await ok(correct({ op: 'edit', punchId: out.id, deviceTime: at('16:00') }));
  assert.deepEqual(idsOf((await next()).punches), [out.id]);

  await ok(member.post(`/days/${TODAY}/note`, { note: 'Rain' }));
  assert.deepEqual((await next()).dayExtras, [{ date: TODAY, note: 'Rain', photos: [] }]);
  await ok(admin.post('/vehicles', { name: 'Van' }));
  assert.equal((await next()).catalogChanges.vehicles.length, 1);
});

test('a deactivated member sees only the sites that their own punches name', async () => {
  const { admin, member, memberId, send, B } = await addCrew(server);
  await send(punch('clock_in', at('08:00'), { siteId: B }));
  await ok(admin.post('/vehicles', { name: 'Van' }));
  await ok(admin.post(`/members/${memberId}`, { active: false }));
  const reply = await pull(member);
  assert.deepEqual([reply.member.active, idsOf(reply.sites), reply.vehicles], [false, [B], []]);
});

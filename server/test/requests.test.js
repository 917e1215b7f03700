import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addDays, DAY } from '#rules';

import { addCrew, at, punch, TODAY } from './support/log.js';
import { atOnce, ok, refused, startServer, tally } from './support/server.js';

const server = await startServer();

/** Mia began at 07:30 but clocked in at 10:00, and left at 17:00. */
async function addLateStart() {
  const crew = await addCrew(server);
  const log = [punch('clock_in', at('10:00'), { siteId: crew.A }), punch('clock_out', at('17:00'))];
  await crew.send(...log);
  const earlier = { op: 'edit', punchId: log[0].id, deviceTime: at('07:30') };
  const ask = (body) =>
    crew.member.post('/requests', { date: TODAY, reason: 'Forgot', changes: [earlier], ...body });
  const answer = ({ id }, verb, body) => crew.admin.post(`/requests/${id}/${verb}`, body);
  const figures = async () => (await crew.days()).map(({ workedMin, flags }) => [workedMin, flags]);
  const entries = async () => (await ok(crew.member.get(`/days/${TODAY}/history`))).entries;
  return { ...crew, log, earlier, ask, answer, figures, entries };
}

test('nothing moves until an admin approves, and the history names both', async () => {
  const { admin, member, ask, answer, figures, entries, review } = await addLateStart();
  const request = await ok(ask());
  assert.equal(request.state, 'waiting');
  assert.deepEqual(await figures(), [[420, ['fix_requested']]]);
  assert.deepEqual((await review()).days[0].flags, ['fix_requested']);

  const [{ preview }] = (await ok(admin.get('/requests?state=waiting'))).requests;
  assert.deepEqual(
    preview.days.map(({ date, before, after }) => [date, before.workedMin, after.workedMin]),
    [[TODAY, 420, 570]],
  );

  const approved = await ok(answer(request, 'approve', { seenVersion: preview.version }));
  assert.deepEqual([approved.state, approved.answeredByName], ['approved', 'Adam']);
  assert.deepEqual(await figures(), [[570, []]]);
  assert.deepEqual((await ok(member.get('/sync'))).requests, [approved]);
  assert.deepEqual(
    (await entries()).map(({ op, byName, reason }) => [op, byName, reason]),
    [
      ['request_asked', 'Mia', 'Forgot'],
      ['correction', 'Adam', 'Forgot'],
      ['request_approved', 'Adam', null],
    ],
  );
});

test('a request is stored once and applied once, however often each is sent', async () => {
  const { member, ask, answer, punches, A } = await addLateStart();
  const changes = [{ op: 'add', type: 'site_switch', deviceTime: at('12:00'), siteId: A }];
  const request = { id: randomUUID(), changes };
  assert.deepEqual(tally(await atOnce(4, () => ask(request))), { 200: 4 });
  assert.deepEqual(tally(await atOnce(4, () => answer(request, 'approve'))), { 200: 4 });
  assert.equal((await ok(ask(request))).state, 'approved');
  assert.equal((await ok(member.get('/requests'))).requests.length, 1);
  assert.equal((await punches()).length, 3);
  await refused(answer(request, 'decline', { reason: 'No' }), 409, 'conflict');
});

test('only an answer or a withdrawal clears the flag', async () => {
  const { admin, member, memberId, ask, answer, figures } = await addLateStart();
  const first = await ok(ask());
  await ok(admin.post('/review/accept', { memberId, date: TODAY }));
  assert.deepEqual(await figures(), [[420, ['fix_requested']]]);
  await refused(answer(first, 'decline', { reason: ' ' }), 400, 'invalid_input');
  const declined = await ok(answer(first, 'decline', { reason: 'The gate was shut' }));
  assert.deepEqual([declined.state, declined.declineReason], ['declined', 'The gate was shut']);
  assert.deepEqual(await figures(), [[420, []]]);

  const second = await ok(ask({ changes: undefined }));
  assert.equal((await ok(member.post(`/requests/${second.id}/withdraw`))).state, 'withdrawn');
  assert.deepEqual(await figures(), [[420, []]]);
  await refused(answer(second, 'approve'), 409, 'conflict');
});

test('a missed day is flagged with no punches, and can be at a site that is not listed', async () => {
  const { admin, ask, answer, days, review } = await addLateStart();
  const labels = { siteId: randomUUID(), siteName: '14 Elm Road', workType: 'Tiling' };
  const changes = [
    { op: 'add', type: 'clock_in', deviceTime: at('08:00', 9), ...labels },
    { op: 'add', type: 'clock_out', deviceTime: at('16:00', 9) },
  ];
  const request = await ok(ask({ date: '2026-03-09', changes }));
  assert.equal((await review()).days[0].date, '2026-03-09');
  await ok(answer(request, 'approve'));
  const [{ workedMin, segments }] = await days();
  const site = (await ok(admin.get('/sites'))).sites.find(({ id }) => id === segments[0].siteId);
  assert.deepEqual([workedMin, site.name, segments[0].workType], [480, '14 Elm Road', 'Tiling']);
  assert.equal((await review()).count, 0);
});

test('one that no longer fits, or whose day has changed unseen, stays waiting', async () => {
  const { admin, ask, answer, correct, log, figures } = await addLateStart();
  const request = await ok(ask());
  const previewNow = async () => (await ok(admin.get('/requests'))).requests[0].preview;
  const { version } = await previewNow();
  await ok(correct({ op: 'edit', punchId: log[1].id, deviceTime: at('18:00') }));
  await refused(answer(request, 'approve', { seenVersion: version }), 409, 'conflict');

  await ok(correct(...log.map(({ id }) => ({ op: 'void', punchId: id }))));
  assert.match((await previewNow()).conflict, /voided/);
  await refused(answer(request, 'approve'), 409, 'conflict');
  assert.deepEqual(await figures(), [[0, ['fix_requested']]]);
});

test("a request names only its member's punches, and others cannot read it", async () => {
  const { addMember, memberId, ask, earlier } = await addLateStart();
  const other = await addLateStart();
  const { id } = await ok(other.ask());
  for (const [body, status, error] of [
    [{ changes: [earlier, other.earlier] }, 404, 'not_found'],
    [{ changes: [{ ...earlier, siteId: other.A }] }, 404, 'not_found'],
    [{ changes: [{ ...earlier, deviceTime: at('23:00') }] }, 400, 'future_time'],
    [{ changes: [], date: '2027-01-01' }, 400, 'future_time'],
    [{ changes: Array(21).fill(earlier) }, 400, 'invalid_input'],
    [{ reason: ' ' }, 400, 'invalid_input'],
    [{ id }, 409, 'id_taken'],
  ]) {
    await refused(ask(body), status, error);
  }
  await ok(ask());
  const colleague = await addMember('Noor');
  assert.deepEqual(await ok(colleague.get('/requests')), { requests: [] });
  await refused(colleague.get(`/requests?memberId=${memberId}`), 403, 'forbidden');
});

test('a member has at most 100 waiting, and makes at most 20 about one day', async () => {
  const { member, ask } = await addLateStart();
  const date = '2026-03-09';
  for (let count = 0; count < 20; count++) {
    await ok(member.post(`/requests/${(await ok(ask({ date }))).id}/withdraw`));
  }
  await refused(ask({ date }), 400, 'request_limit');

  for (let back = 1; back <= 100; back++) await ok(ask({ date: addDays(date, -back) }));
  await refused(ask(), 400, 'request_limit');
});

test('an admin cannot approve their own request, though an owner can', async () => {
  const { admin, owner } = await addLateStart();
  const askAs = (person) => ok(person.post('/requests', { date: TODAY, reason: 'Mine' }));
  const [admins, owners] = [await askAs(admin), await askAs(owner)];
  await refused(admin.post(`/requests/${admins.id}/approve`), 403, 'forbidden');
  for (const { id } of [admins, owners]) await ok(owner.post(`/requests/${id}/approve`));
});

test('someone who has left can ask for 30 days', async () => {
  const { owner, memberId, ask } = await addLateStart();
  await ok(owner.post(`/members/${memberId}`, { active: false }));
  await ok(ask());
  server.clock.advance(30 * DAY);
  await refused(ask(), 409, 'membership_closed');
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_CREW } from '#rules';

import { addCrew, at, punch, TODAY, verdictsOf } from './support/log.js';
import { atOnce, ok, refused, startServer } from './support/server.js';

const server = await startServer();

async function setUp(settings) {
  const team = await addCrew(server, settings);
  const { owner, admin, memberId } = team;
  const lead = await team.addMember('Lee');
  const change = (person, body) => ok(owner.post(`/members/${person.memberId}`, body));
  await change(lead, { leadsCrew: true });
  const addPerson = async (displayName) => (await ok(admin.post('/members', { displayName }))).id;
  const sendAs = async (person, ...punches) =>
    (await ok(person.post('/punches', { memberId: person.memberId, punches }))).results;
  const forMia = (type, time, rest) => punch(type, at(time), { forMemberId: memberId, ...rest });
  return { ...team, lead, change, addPerson, sendAs, forMia };
}

const codesOf = (results) => results.map(({ code }) => code);

test("a lead's punches go into the member's log under the lead's name, and only the lead is heard from", async () => {
  const { admin, lead, sendAs, forMia, days, punches, boardRow } = await setUp();
  const shift = [forMia('clock_in', '08:00'), forMia('clock_out', '16:00')];
  for (const round of ['first', 'again']) {
    assert.deepEqual(verdictsOf(await sendAs(lead, ...shift)), [null, null], round);
  }
  assert.deepEqual(
    (await punches()).map(({ byMemberId, byName }) => [byMemberId, byName]),
    Array(2).fill([lead.memberId, 'Lee']),
  );
  assert.deepEqual(
    (await days()).map(({ workedMin, flags }) => [workedMin, flags]),
    [[480, []]],
  );
  const { byName, lastSeenAt } = await boardRow();
  assert.deepEqual([byName, lastSeenAt], ['Lee', null]);
  const leadsRow = (await ok(admin.get('/team/status'))).members.find(
    (row) => row.displayName === 'Lee',
  );
  assert.deepEqual([leadsRow.status, leadsRow.lastSeenAt], ['not_started', at('20:00')]);
});

test("only leads and admins punch for others, and only in their team; the batch's other punches count", async () => {
  const { admin, lead, addMember, sendAs, forMia, punches } = await setUp();
  const [plain, other] = [await addMember('Pat'), await server.addTeam()];
  const own = () => punch('clock_in', at('08:00'));
  assert.deepEqual(codesOf(await sendAs(plain, forMia('clock_in', '08:00'), own())), [
    'forbidden',
    undefined,
  ]);
  assert.deepEqual(codesOf(await sendAs(other.owner, forMia('clock_in', '08:00'))), ['not_found']);
  const astray = [other.member.memberId, randomUUID(), 'Mia', 7].map((forMemberId) => ({
    ...own(),
    forMemberId,
  }));
  assert.deepEqual(codesOf(await sendAs(lead, ...astray)), [
    'not_found',
    'not_found',
    'invalid_input',
    'invalid_input',
  ]);
  assert.deepEqual(await punches(), []);
  assert.deepEqual((await ok(lead.get('/sync'))).punches, []);

  const [forSelf] = await sendAs(lead, { ...own(), forMemberId: lead.memberId });
  assert.equal(forSelf.punch.byMemberId, null);
  assert.deepEqual(verdictsOf(await sendAs(admin, forMia('clock_in', '08:00'))), [null]);
});

test('admins say who leads a crew, which takes an account', async () => {
  const { admin, member, lead, memberId, addPerson } = await setUp();
  const lets = (person, id) => person.post(`/members/${id}`, { leadsCrew: true });
  await refused(lets(member, memberId), 403, 'forbidden');
  await refused(lets(lead, memberId), 403, 'forbidden');
  await refused(lets(admin, await addPerson('Noor')), 409, 'conflict');
  assert.equal((await ok(lets(admin, admin.memberId))).leadsCrew, true);
});

for (const [ending, grant, end] of [
  ['is switched off', {}, { leadsCrew: false }],
  ['is deactivated', {}, { active: false }],
  ['stops being an admin', { role: 'admin', leadsCrew: false }, { role: 'member' }],
]) {
  test(`once a lead ${ending}, earlier taps count with a flag and later ones are only kept`, async () => {
    const { lead, change, sendAs, forMia, days } = await setUp();
    await change(lead, grant);
    server.clock.set(at('21:00'));
    await change(lead, end);
    server.clock.set(at('23:00'));
    await change(lead, { displayName: 'Lee B' });
    const results = await sendAs(
      lead,
      forMia('clock_in', '08:00'),
      forMia('break_start', '12:00', { tappedAt: at('22:00') }),
      forMia('clock_out', '22:00'),
    );
    assert.deepEqual(verdictsOf(results), [null, 'not_leading', 'not_leading']);
    assert.deepEqual(results[0].punch.receiptFlags, ['late_arrival']);
    assert.ok((await days())[0].flags.includes('rejected_punch'));
    await refused(lead.get('/crew'), 403, 'forbidden');
  });
}

test('a lead sees statuses and the punches that they made, and nothing else', async () => {
  const { lead, memberId, A, send, sendAs, forMia, correct } = await setUp();
  const [clockIn, own] = [
    forMia('clock_in', '12:00', { siteId: A }),
    punch('break_start', at('13:00')),
  ];
  await sendAs(lead, clockIn);
  await send(own);
  await ok(correct({ op: 'edit', punchId: clockIn.id, deviceTime: at('12:30') }));

  const { members } = await ok(lead.get('/crew'));
  assert.deepEqual(
    members.find((row) => row.memberId === memberId),
    { memberId, displayName: 'Mia', status: 'on_break', siteId: A, since: at('13:00') },
  );
  const { punches, seen } = await ok(lead.get('/crew/punches'));
  assert.deepEqual(
    punches.map(({ id, editReason }) => [id, editReason]),
    [[clockIn.id, null]],
  );
  assert.equal((await ok(lead.get(`/crew/punches?seen=${seen}`))).punches, undefined);

  const range = `from=${TODAY}&to=${TODAY}&memberId=${memberId}`;
  for (const path of [
    '/days',
    '/punches',
    `/days/${TODAY}/history`,
    '/requests',
    '/team/status',
    '/members',
  ]) {
    await refused(lead.get(`${path}?${range}`), 403, 'forbidden');
  }
  assert.deepEqual(codesOf(await sendAs(lead, { ...own, forMemberId: memberId })), ['id_taken']);
  for (const action of ['undo', 'details']) {
    await refused(lead.post(`/punches/${own.id}/${action}`), 404, 'not_found');
  }
});

test('a lead relabels and undoes what they tapped, and the member may relabel it too', async () => {
  const { member, lead, A, B, sendAs, forMia, relabel, entries, boardRow } = await setUp();
  const clockIn = forMia('clock_in', '19:59');
  await sendAs(lead, clockIn);
  assert.equal((await ok(lead.post(`/punches/${clockIn.id}/details`, { siteId: A }))).siteId, A);
  assert.equal((await ok(relabel(clockIn, { siteId: B }))).siteId, B);
  await refused(member.post(`/punches/${clockIn.id}/undo`), 404, 'not_found');
  await ok(lead.post(`/punches/${clockIn.id}/undo`));
  assert.equal((await boardRow()).status, 'not_started');
  assert.deepEqual(
    (await entries()).map(({ op, byName }) => `${op} ${byName}`),
    ['details Lee', 'details Mia', 'undo Lee'],
  );
});

test("a lead asks for a fix of their own punches only, apart from the member's request", async () => {
  const { admin, member, lead, memberId, send, sendAs, forMia, days } = await setUp();
  const [clockIn, clockOut] = [forMia('clock_in', '08:00'), punch('clock_out', at('16:00'))];
  await sendAs(lead, clockIn);
  await send(clockOut);
  const own = await ok(member.post('/requests', { date: TODAY, reason: 'Private' }));
  const ask = ({ id }, rest) => {
    const changes = [{ op: 'edit', punchId: id, deviceTime: at('09:00') }];
    return lead.post('/requests', { memberId, date: TODAY, reason: 'Came late', changes, ...rest });
  };
  await refused(ask(clockOut), 404, 'not_found');
  await refused(ask(clockIn, { date: '2026-03-09' }), 403, 'forbidden');
  await refused(ask(clockIn, { id: own.id }), 409, 'id_taken');
  await refused(lead.post(`/requests/${own.id}/withdraw`), 403, 'forbidden');

  const asked = await ok(ask(clockIn));
  assert.deepEqual([asked.reason, asked.byName], ['Came late', 'Lee']);
  await refused(member.post(`/requests/${asked.id}/withdraw`), 403, 'forbidden');
  await ok(admin.post(`/requests/${asked.id}/approve`));
  assert.equal((await days())[0].workedMin, 420);
  const inBrief = ({ requests }) =>
    requests.map(({ id, state, gainedMin }) => [id, state, gainedMin]);
  assert.deepEqual(inBrief(await ok(lead.get('/crew/punches'))), [[asked.id, 'approved', null]]);
  assert.deepEqual(inBrief(await ok(member.get('/sync'))), [[own.id, 'waiting', null]]);
});

test('admins get one alert for the van, which names one new site and shrinks with an undo', async () => {
  const { admin, lead, memberId, addPerson, sendAs } = await setUp();
  await ok(admin.post(`/members/${admin.memberId}`, { notifyTeamPunches: true }));
  const site = { siteId: randomUUID(), siteName: 'Quay' };
  const van = [lead.memberId, memberId, await addPerson('Noor')].map((forMemberId) =>
    punch('clock_in', at('19:59'), { forMemberId, ...site }),
  );
  const results = await sendAs(lead, ...van);
  assert.deepEqual(
    results.map((result) => result.punch.siteId),
    Array(3).fill(site.siteId),
  );
  const texts = async () => (await ok(admin.get('/alerts'))).alerts.map(({ text }) => text);
  assert.deepEqual(await texts(), ['Lee clocked in 3 people at Quay, 19:59']);
  for (const { id } of van.slice(0, 2)) await ok(lead.post(`/punches/${id}/undo`));
  assert.deepEqual(await texts(), ['Lee clocked in Noor at Quay, 19:59']);
});

test("a position is the lead's on the day, the map and in an export", async () => {
  const { admin, lead, send, sendAs, forMia, days } = await setUp({ locationEnabled: true });
  await sendAs(lead, forMia('clock_in', '08:00', { lat: 52, lng: 13 }));
  await send(punch('clock_out', at('16:00'), { lat: 53, lng: 13 }));
  const [{ clockInFix, clockOutFix }] = (await days())[0].segments;
  assert.deepEqual([clockInFix.byName, clockOutFix.byName], ['Lee', undefined]);
  const { punches } = await ok(admin.get(`/team/punches?date=${TODAY}`));
  assert.deepEqual(
    punches.map(({ byName }) => byName),
    ['Lee', null],
  );
  const period = { periodStart: TODAY, periodEnd: TODAY };
  const job = await ok(admin.post('/exports', { type: 'attendance', format: 'csv', ...period }));
  const csv = String(await ok(admin.get(job.filePath)));
  assert.ok(csv.includes(`"52.00000, 13.00000 (Lee's phone); 53.00000, 13.00000"`), csv);
});

test('a tap for too many is refused for all of them', async () => {
  const { lead, addPerson, sendAs } = await setUp();
  const ids = await atOnce(MAX_CREW + 1, (index) => addPerson(`Person ${index}`));
  const tap = ids.map((forMemberId) => punch('clock_in', at('08:00'), { forMemberId }));
  assert.deepEqual(
    codesOf(await sendAs(lead, ...tap)),
    ids.map(() => 'crew_too_large'),
  );
  assert.deepEqual(verdictsOf(await sendAs(lead, ...tap.slice(1))), Array(MAX_CREW).fill(null));
});

test("a member's phone gives a restored server a lead's punch under the lead's name, and no other", async () => {
  const { lead, addMember, send } = await setUp();
  const makers = [lead, await addMember('Pat')].map(({ memberId }) => memberId);
  const results = await send(
    ...makers.map((byMemberId) => punch('clock_in', at('08:00'), { byMemberId, restored: true })),
    punch('clock_out', at('09:00'), { byMemberId: lead.memberId }),
  );
  assert.deepEqual(
    results.map((result) => result.punch.byName),
    ['Lee', null, null],
  );
});

for (const first of ['lead', 'member']) {
  test(`two versions of a night shift, the ${first}'s arriving first, and one is kept`, async () => {
    const { admin, lead, memberId, send, sendAs, days, punches, entries } = await setUp();
    const night = (from, to, rest) => [
      punch('clock_in', at(from, 9), rest),
      punch('clock_out', at(to), rest),
    ];
    const sends = [
      ...night('22:00', '05:00', { forMemberId: memberId }).map((each) => () => sendAs(lead, each)),
      ...night('22:02', '07:00').map((each) => () => send(each)),
    ];
    for (const sendOne of first === 'lead' ? sends : sends.reverse()) await sendOne();
    const outcome = async () => (await days()).map(({ workedMin, flags }) => [workedMin, flags]);
    assert.deepEqual(await outcome(), [[420, ['two_versions']]]);
    assert.deepEqual(verdictsOf(await punches()), [null, 'duplicate', null, 'other_version']);

    const keep = (rest) =>
      admin.post('/corrections/keep', { memberId, date: '2026-03-09', maker: 'member', ...rest });
    await refused(keep({ seenVersion: 0 }), 409, 'conflict');
    await ok(keep());
    assert.deepEqual(await outcome(), [[538, []]]);
    const { op, facts } = (await entries('2026-03-09')).at(-1);
    assert.deepEqual([op, facts.kept.maker], ['correction', 'member']);
    await refused(keep(), 409, 'conflict');
  });
}

test('a poll of the board brings nothing until a member, a name or the minute changes', async () => {
  const { admin, member, change, send } = await setUp();
  let seen = '';
  async function isNews() {
    const reply = await ok(admin.get(`/team/status?seen=${seen}`));
    seen = reply.seen;
    return 'members' in reply;
  }
  for (const step of [
    () => send(punch('clock_in', at('19:00'))),
    () => change(member, { displayName: 'Mia B' }),
    () => change(member, { active: false }),
    () => server.clock.set(at('20:01')),
  ]) {
    await step();
    assert.deepEqual([await isNews(), await isNews()], [true, false], String(step));
  }
});

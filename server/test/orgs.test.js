import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DEFAULT_SETTINGS } from '#rules';

import { atOnce, ok, refused, startServer } from './support/server.js';

const { addPerson, addTeam, clock } = await startServer({ now: '2026-03-10T12:00:00Z' });

const TEAM = { name: 'Test Crew', displayName: 'Olive', timeZone: 'asia/tokyo' };

test('creating a team, however often it is tapped, makes one with the default settings', async () => {
  const person = await addPerson();
  const [first, ...repeats] = await atOnce(4, () => ok(person.post('/orgs', TEAM)));
  for (const repeat of repeats) assert.deepEqual(repeat, first);
  assert.deepEqual(first.org, { ...first.org, ...DEFAULT_SETTINGS, timeZone: 'Asia/Tokyo' });
  assert.equal(first.member.role, 'owner');
  await refused(person.post('/orgs', { ...TEAM, name: 'Other' }), 409, 'already_in_team');
});

test('bad settings are refused and change nothing', async () => {
  const { org, owner } = await addTeam();
  const mistakes = [
    { closingDay: 29 },
    { closingDay: '25' },
    { stdStart: '25:00' },
    { stdStart: '17:00' },
    { timeZone: 'Mars/Olympus' },
    { timeZone: 'constructor' },
    { travelEnabled: 'false' },
    { name: ' ' },
    { name: null },
  ];
  for (const mistake of mistakes) {
    const reply = owner.post('/settings', { scheduleEnabled: true, ...mistake });
    await refused(reply, 400, 'invalid_input');
  }
  assert.deepEqual(await ok(owner.get('/settings')), org);
});

test('changed hours apply from today, and past days keep theirs', async () => {
  const { owner, member } = await addTeam();
  await ok(owner.post('/settings', { stdStart: '7.30', closingDay: 25 }));
  await ok(owner.post('/settings', { stdEnd: '16:00' }));
  const org = await ok(member.get('/settings'));
  assert.deepEqual([org.stdStart, org.stdEnd, org.closingDay], ['07:30', '16:00', 25]);
  assert.deepEqual(
    org.hoursHistory,
    [
      { since: null, timeZone: 'UTC', stdStart: '08:00', stdEnd: '17:00' },
      { since: '2026-03-10T00:00:00.000Z', timeZone: 'UTC', stdStart: '07:30', stdEnd: '16:00' },
    ].map((entry) => ({
      ...entry,
      longestShiftHours: 12,
      weeklyOvertimeHours: null,
      paidBreakMinutes: 0,
    })),
  );
});

test('settings changed at once are all kept', async () => {
  const { owner } = await addTeam();
  const switches = ['scheduleEnabled', 'locationEnabled', 'travelEnabled'];
  await Promise.all(switches.map((name) => ok(owner.post('/settings', { [name]: true }))));
  const org = await ok(owner.get('/settings'));
  assert.ok(switches.every((name) => org[name]));
});

test('someone who created a team by mistake can discard it and join another', async () => {
  const person = await addPerson();
  await ok(person.post('/orgs', TEAM));
  await ok(person.post('/sites', { name: 'Yard' }));
  const { code: oldCode } = await ok(person.post('/invites'));
  assert.equal((await ok(person.get('/me'))).canDiscardTeam, true);
  await ok(person.post('/orgs/discard'));
  assert.equal((await ok(person.get('/me'))).member, null);

  const { owner } = await addTeam();
  const { code } = await ok(owner.post('/invites'));
  await refused(person.post('/invites/join', { code: oldCode, displayName: 'O' }), 410, 'expired');
  await ok(person.post('/invites/join', { code, displayName: 'O' }));
  assert.equal((await ok(owner.get('/me'))).canDiscardTeam, false);
});

test('a team is never discarded from under someone who is joining it', async () => {
  await atOnce(10, async () => {
    const [owner, joiner] = await atOnce(2, () => addPerson());
    await ok(owner.post('/orgs', TEAM));
    const { code } = await ok(owner.post('/invites'));
    const replies = await Promise.all([
      joiner.post('/invites/join', { code, displayName: 'Noor' }),
      owner.post('/orgs/discard'),
    ]);
    assert.match(replies.map(({ status }) => status).join(), /^(200,409|410,204)$/);
  });
});

test('a site keeps what a change leaves out, and stays listed when archived', async () => {
  const { org, admin, member } = await addTeam();
  const sent = { name: "O'Brien <b>", address: '1-2 丸の内', lat: 35.681236, lng: 139.767125 };
  const site = await ok(admin.post('/sites', sent));
  assert.deepEqual(site, {
    ...sent,
    id: site.id,
    orgId: org.id,
    archived: false,
    provisional: false,
    colorIndex: 0,
  });
  await ok(admin.post(`/sites/${site.id.toUpperCase()}`, { archived: true }));
  assert.deepEqual((await ok(member.get('/sites'))).sites, [{ ...site, archived: true }]);

  for (const mistake of [{ lat: null }, { lat: 91 }, { name: '' }, { name: 'x'.repeat(101) }]) {
    await refused(admin.post(`/sites/${site.id}`, mistake), 400, 'invalid_input');
  }
  assert.equal((await ok(admin.post(`/sites/${site.id}`, { lat: null, lng: null }))).lat, null);
});

test('sites made at once get a colour each', async () => {
  const { admin } = await addTeam();
  const sites = await atOnce(5, (index) => ok(admin.post('/sites', { name: `Site ${index}` })));
  assert.deepEqual(sites.map(({ colorIndex }) => colorIndex).sort(), [0, 1, 2, 3, 4]);
});

for (const list of ['sites', 'vehicles']) {
  test(`a retry adds one of the ${list}, and another team cannot take over its id`, async () => {
    const [{ admin }, { owner: stranger }] = await atOnce(2, () => addTeam());
    const item = { id: randomUUID(), name: 'First' };
    const [created] = await atOnce(3, () => ok(admin.post(`/${list}`, item)));
    await refused(stranger.post(`/${list}`, { ...item, name: 'Mine' }), 409, 'id_taken');
    assert.deepEqual((await ok(admin.get(`/${list}`)))[list], [created]);
    assert.deepEqual((await ok(stranger.get(`/${list}`)))[list], []);
  });

  test(`a change to ${list} raises the catalog version, even if the clock goes back`, async () => {
    const { org, admin } = await addTeam();
    const version = async () => (await ok(admin.get('/settings'))).catalogVersion;
    const { id } = await ok(admin.post(`/${list}`, { name: 'First' }));
    const afterCreating = await version();
    clock.advance(-1000);
    await ok(admin.post(`/${list}/${id}`, { name: 'Renamed' }));
    assert.ok(org.catalogVersion < afterCreating && afterCreating < (await version()));
  });
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { DAY } from '#rules';

import { changeableMembership } from '../services/common/whoseData.js';
import { drawPhoto } from './support/photos.js';
import { atOnce, ok, PASSWORD, refused, startServer, tally } from './support/server.js';

const server = await startServer();
const { addPerson, addTeam, clock, db, signedOut } = server;
const DATE = '2026-03-09';

const erase = (person, password = PASSWORD) => person.post('/me/delete', { password });
const joinBy = (person, code) => person.post('/invites/join', { code, displayName: 'Sam' });
const newCode = async (admin) => (await ok(admin.post('/invites'))).code;
const daysOf = (reader, { memberId }) =>
  ok(reader.get(`/days?from=${DATE}&to=${DATE}&memberId=${memberId}`));

function workADay(person) {
  const punches = Object.entries({ clock_in: '08:00', clock_out: '16:00' }).map(([type, time]) => ({
    id: randomUUID(),
    type,
    deviceTime: `${DATE}T${time}:00Z`,
  }));
  return ok(person.post('/punches', { punches }));
}

async function addLoneOwner() {
  const owner = await addPerson();
  const team = { name: 'Mistake', displayName: 'Sam', timeZone: 'UTC' };
  const { org, member } = await ok(owner.post('/orgs', team));
  await workADay(owner);
  return { ...owner, memberId: member.id, orgId: org.id };
}

test('a member leaves, keeps their hours, and can join another team', async () => {
  const [{ owner, member }, other] = [await addTeam(), await addTeam()];
  await workADay(member);
  assert.equal((await member.post('/me/leave')).status, 204);
  assert.equal((await ok(member.get('/me'))).member.active, false);
  assert.equal((await daysOf(owner, member)).days[0].workedMin, 480);
  assert.equal((await daysOf(member, member)).days[0].workedMin, 480);
  await ok(joinBy(member, await newCode(other.owner)));
});

test('the last owner stays while anyone else is active', async () => {
  const { owner, admin } = await addTeam();
  await refused(owner.post('/me/leave'), 409, 'last_owner');
  await refused(erase(owner), 409, 'last_owner');
  await ok(owner.post(`/members/${admin.memberId}`, { role: 'owner' }));
  const replies = await Promise.all([owner, admin].map((person) => person.post('/me/leave')));
  assert.deepEqual(tally(replies), { 204: 1, 409: 1 });
});

test('an owner alone with punches can leave, and the team’s codes end', async () => {
  const owner = await addLoneOwner();
  const code = await newCode(owner);
  await ok(owner.post('/me/leave'));
  await refused(joinBy(await addPerson(), code), 410, 'expired');
  await ok(joinBy(owner, await newCode((await addTeam()).owner)));
});

test('deleting erases the account, and the team keeps the hours under the name', async () => {
  const { owner, admin } = await addTeam();
  await workADay(admin);
  await ok(admin.post('/alerts/devices', { token: randomUUID() }));
  await ok(owner.post(`/members/${admin.memberId}/sign-in-code`));
  await refused(erase(admin, 'not the one'), 400, 'wrong_password');
  assert.equal((await erase(admin)).status, 204);

  await refused(admin.get('/me'), 401, 'unauthorized');
  const credentials = { email: admin.email, password: PASSWORD };
  await refused(signedOut.post('/auth/login', credentials), 401, 'wrong_credentials');
  for (const table of ['users', 'refreshTokens', 'alertDevices']) {
    const rows = await db.selectFrom(table).selectAll().execute();
    const own = rows.filter(
      (row) =>
        row.email === admin.email || row.userId === admin.userId || row.memberId === admin.memberId,
    );
    assert.deepEqual(own, [], table);
  }
  const kept = (await ok(owner.get('/members'))).members.find(({ id }) => id === admin.memberId);
  assert.deepEqual([kept.displayName, kept.email, kept.active], ['Adam', null, false]);
  assert.equal((await daysOf(owner, admin)).days[0].workedMin, 480);
  await refused(owner.post(`/members/${admin.memberId}`, { active: true }), 409, 'conflict');
  assert.notEqual((await ok(signedOut.post('/auth/signup', credentials))).userId, admin.userId);
});

test('a team with nobody else in it goes whole, also one that was left earlier', async () => {
  const person = await addLoneOwner();
  const photos = () => readdirSync(join(server.storage.dataDir, 'photos'));
  const headers = { 'content-type': 'image/jpeg' };
  await ok(person.post(`/photos?id=${randomUUID()}&date=${DATE}`, await drawPhoto(), { headers }));
  assert.equal(photos().length, 1);
  await ok(person.post('/me/leave'));
  const { org, owner } = await addTeam();
  await ok(joinBy(person, await newCode(owner)));

  await ok(erase(person));
  const rows = (table, column, value) =>
    db.selectFrom(table).selectAll().where(column, '=', value).execute();
  assert.deepEqual(await rows('orgs', 'id', person.orgId), []);
  assert.deepEqual(await rows('punches', 'memberId', person.memberId), []);
  assert.deepEqual(photos(), []);
  assert.equal((await rows('members', 'orgId', org.id)).length, 4);
});

test('the last owner stays while the team holds the hours of people who are not active', async () => {
  const { org, owner, admin, member } = await addTeam();
  await workADay(member);
  await ok(erase(admin));
  await ok(owner.post(`/members/${member.memberId}`, { active: false }));
  const { obstacles } = await ok(owner.get('/me'));
  assert.deepEqual(await refused(owner.post('/me/leave'), 409, 'last_owner'), obstacles.leave);
  assert.deepEqual(await refused(erase(owner), 409, 'last_owner'), obstacles.delete);

  await ok(erase(member));
  await refused(owner.post('/me/leave'), 409, 'last_owner');
  await ok(erase(owner));
  assert.deepEqual(await db.selectFrom('orgs').select('id').where('id', '=', org.id).execute(), []);
});

test('the hours of people with no account go with the last account only on its word', async () => {
  const owner = await addLoneOwner();
  const { id: memberId } = await ok(owner.post('/members', { displayName: 'Pat' }));
  const changes = [{ op: 'add', type: 'clock_in', deviceTime: `${DATE}T08:00:00Z` }];
  await ok(owner.post('/corrections', { memberId, reason: 'No phone', changes }));
  await refused(owner.post('/me/leave'), 409, 'last_owner');
  await refused(erase(owner), 409, 'last_owner');
  const { erasedWithAccount } = await ok(owner.get('/me'));
  assert.deepEqual(erasedWithAccount, [{ teamName: 'Mistake', people: 1 }]);
  await ok(owner.post('/me/delete', { password: PASSWORD, eraseTeams: true }));
  assert.deepEqual(
    await db.selectFrom('members').select('id').where('id', '=', memberId).execute(),
    [],
  );
});

test('the owner who left a team last can reopen it, and nobody else can', async () => {
  const { org, owner, admin, member } = await addTeam();
  await workADay(member);
  await ok(owner.post(`/members/${admin.memberId}`, { role: 'owner', active: false }));
  await ok(member.post('/me/leave'));
  await refused(admin.post('/orgs/reopen'), 404, 'not_found');
  // As the second release let an owner go.
  const left = { active: 0, deactivatedAt: clock() + 1 };
  await db.updateTable('members').set(left).where('id', '=', owner.memberId).execute();
  await ok(joinBy(owner, await newCode((await addTeam()).owner)));

  await refused(erase(owner), 409, 'last_owner');
  await refused(owner.post('/orgs/reopen'), 409, 'already_in_team');
  await ok(owner.post('/me/leave'));
  for (const other of [admin, member]) await refused(other.post('/orgs/reopen'), 404, 'not_found');
  assert.equal((await ok(owner.get('/me'))).teamToReopen.orgId, org.id);
  await ok(owner.post('/orgs/reopen'));
  assert.equal((await daysOf(owner, member)).days[0].workedMin, 480);
});

test('a phone can learn which of the accounts that it knows were deleted', async () => {
  const [gone, kept] = [await addPerson(), await addPerson()];
  await ok(erase(gone));
  const userIds = [gone.userId, kept.userId, randomUUID()];
  assert.deepEqual(await ok(signedOut.post('/auth/deleted', { userIds })), {
    userIds: [gone.userId],
  });
});

test('an account that joins a team while it is deleted is not left active in it', async () => {
  const { owner } = await addTeam();
  const code = await newCode(owner);
  await atOnce(5, async () => {
    const person = await addPerson();
    await Promise.all([ok(erase(person)), joinBy(person, code)]);
  });
  const { members } = await ok(owner.get('/members'));
  assert.equal(members.filter(({ active }) => active).length, 3);
});

test('thirty days after leaving, only punches are still taken', async () => {
  const { member } = await addTeam();
  await ok(member.post('/me/leave'));
  const change = () => changeableMembership(server, member, member.memberId);
  clock.advance(30 * DAY - 1);
  assert.equal((await change()).id, member.memberId);
  clock.advance(1);
  await assert.rejects(change, { code: 'membership_closed' });
  const { results } = await workADay(member);
  assert.deepEqual(
    results.map(({ syncState }) => syncState),
    ['synced', 'synced'],
  );
});

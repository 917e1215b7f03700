import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, toInstant } from '#rules';

import { atOnce, ok, refused, startServer, tally } from './support/server.js';

const { addTeam, clock } = await startServer();

const change = (actor, target, changes) => actor.post(`/members/${target.memberId}`, changes);

test('everyone sets their own name and alerts, and nobody else’s alerts', async () => {
  const { owner, admin, member } = await addTeam();
  assert.equal((await ok(change(member, member, { displayName: ' Zoë ' }))).displayName, 'Zoë');
  assert.ok((await ok(change(admin, admin, { notifyTeamPunches: true }))).notifyTeamPunches);
  await refused(change(member, member, { displayName: '  ' }), 400, 'invalid_input');
  await refused(change(owner, admin, { notifyTeamPunches: false }), 403, 'forbidden');
});

test('a member can neither raise their role nor read a colleague by changing nothing', async () => {
  const { admin, member } = await addTeam();
  await refused(change(member, member, { displayName: 'Boss', role: 'owner' }), 403, 'forbidden');
  await refused(change(member, admin, {}), 403, 'forbidden');
  assert.equal((await ok(member.get('/me'))).member.displayName, 'Mia');
});

test('admins manage plain members only, and no roles', async () => {
  const { owner, admin, member, addMember } = await addTeam();
  await refused(change(admin, member, { role: 'admin' }), 403, 'forbidden');
  await refused(change(admin, owner, { active: false }), 403, 'forbidden');
  await refused(change(admin, await addMember('Al', 'admin'), { active: false }), 403, 'forbidden');
  const changed = await ok(change(admin, member, { displayName: 'Mia K', active: false }));
  assert.deepEqual([changed.displayName, changed.active], ['Mia K', false]);
});

test('a new role or deactivation applies to tokens already issued', async () => {
  const { owner, admin } = await addTeam();
  await ok(admin.get('/members'));
  await ok(change(owner, admin, { role: 'member' }));
  await refused(admin.get('/members'), 403, 'forbidden');
  await ok(change(owner, admin, { active: false }));
  await refused(admin.get('/sites'), 403, 'forbidden');
  await ok(change(owner, admin, { active: true }));
  await ok(admin.get('/sites'));
});

test('a repeated deactivation keeps its first time, and reactivation clears it', async () => {
  const { admin, member } = await addTeam();
  const firstTime = toInstant(clock());
  await ok(change(admin, member, { active: false }));
  clock.advance(HOUR);
  assert.equal((await ok(change(admin, member, { active: false }))).deactivatedAt, firstTime);
  assert.equal((await ok(member.get('/me'))).member.deactivatedAt, firstTime);
  assert.equal((await ok(change(admin, member, { active: true }))).deactivatedAt, null);
});

test('someone who has moved to another team cannot be reactivated', async () => {
  const { admin, member } = await addTeam();
  await ok(change(admin, member, { active: false }));
  await ok(member.post('/orgs', { name: 'Mine', displayName: 'Mia', timeZone: 'UTC' }));
  await refused(change(admin, member, { active: true }), 409, 'already_in_team');
});

test('the last active owner can be neither demoted nor deactivated', async () => {
  const { owner, admin } = await addTeam();
  await ok(change(owner, admin, { role: 'owner', active: false }));
  await refused(change(owner, owner, { role: 'admin' }), 409, 'last_owner');
  await refused(change(owner, owner, { active: false }), 409, 'last_owner');
  await ok(change(owner, admin, { active: true }));
  await ok(change(owner, owner, { role: 'member' }));
});

test('two owners who demote each other, or step down, at once leave one', async () => {
  await atOnce(10, async (trial) => {
    const { owner, admin: second } = await addTeam();
    await ok(change(owner, second, { role: 'owner' }));
    const targets = trial % 2 ? [second, owner] : [owner, second];
    const replies = await atOnce(2, (at) =>
      change([owner, second][at], targets[at], { role: 'admin' }),
    );
    assert.equal(tally(replies)[200], 1);
    const { members } = await ok(owner.get('/members'));
    assert.equal(members.filter(({ role }) => role === 'owner').length, 1);
  });
});

test('the list is one team’s, and tells namesakes apart by e-mail address', async () => {
  const { admin, member, addMember } = await addTeam();
  const namesake = await addMember('Mia');
  const { members } = await ok(admin.get('/members'));
  assert.equal(members.length, 4);
  assert.deepEqual(
    new Set(members.filter(({ displayName }) => displayName === 'Mia').map(({ email }) => email)),
    new Set([member.email, namesake.email]),
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, groupCode, MINUTE, toInstant } from '#rules';

import { drawPhoto } from './support/photos.js';
import { atOnce, ok, PASSWORD, refused, startServer, tally } from './support/server.js';

const { addTeam, clock, db, signedOut, withToken } = await startServer();
const NEW_PASSWORD = 'brand new words';

const give = (giver, { memberId }) => giver.post(`/members/${memberId}/sign-in-code`);
const codeFor = async (giver, person) => (await ok(give(giver, person))).code;
const recover = (code, more, remoteAddress) =>
  signedOut.post('/auth/recover', { code, password: NEW_PASSWORD, ...more }, { remoteAddress });
const signIn = (email, password) => signedOut.post('/auth/login', { email, password });

test('a code sets a new password once, and ends the other sign-ins', async () => {
  const { admin, member } = await addTeam();
  const { code, expiresAt } = await ok(give(admin, member));
  assert.match(code, /^[A-HJKMNP-Z2-9]{12}$/);
  assert.equal(expiresAt, toInstant(clock() + DAY));
  assert.ok(
    !JSON.stringify(await db.selectFrom('signInCodes').selectAll().execute()).includes(code),
  );
  const given = { issuedBy: admin.memberId, issuerName: 'Adam', issuedAt: toInstant(clock()) };
  assert.deepEqual((await ok(member.get('/me'))).signInCodes, [{ ...given, usedAt: null }]);

  await refused(recover(code, { password: 'short' }), 400, 'invalid_input');
  const tokens = await ok(recover(`Mia, use ${groupCode(code)} today`));
  assert.deepEqual([tokens.email, tokens.userId], [member.email, member.userId]);
  const me = await ok(withToken(tokens.token).get('/me'));
  assert.equal(me.member.id, member.memberId);
  assert.deepEqual(me.signInCodes, [{ ...given, usedAt: toInstant(clock()) }]);
  await refused(member.get('/me'), 401, 'unauthorized');
  await refused(signIn(member.email, PASSWORD), 401, 'wrong_credentials');
  await ok(signIn(member.email, NEW_PASSWORD));
  await refused(recover(code), 410, 'expired');
});

test('of two uses at once, one works', async () => {
  const { admin, member } = await addTeam();
  const code = await codeFor(admin, member);
  const replies = await atOnce(2, () => recover(code, { id: randomUUID() }));
  assert.deepEqual(tally(replies), { 200: 1, 410: 1 });
});

test('a use whose reply was lost can be sent again with its id, for 15 minutes', async () => {
  const { admin, member } = await addTeam();
  const [code, id] = [await codeFor(admin, member), randomUUID()];
  await ok(recover(code, { id }));
  clock.advance(15 * MINUTE - 1);
  assert.equal((await ok(recover(code, { id }))).email, member.email);
  clock.advance(1);
  await refused(recover(code, { id }), 410, 'expired');
});

test('admins give codes to plain members, owners also to admins, and nobody to an owner', async () => {
  const { owner, admin, member, addMember } = await addTeam();
  const [otherOwner, otherAdmin] = [await addMember('Oz', 'owner'), await addMember('Al', 'admin')];
  await ok(give(owner, admin));
  for (const [giver, person] of [
    [admin, otherAdmin],
    [admin, admin],
    [admin, owner],
    [owner, owner],
    [owner, otherOwner],
  ]) {
    await refused(give(giver, person), 403, 'forbidden');
  }
  await ok(owner.post(`/members/${member.memberId}`, { active: false }));
  await refused(give(owner, member), 403, 'forbidden');
});

const change = ({ owner }, { memberId }, changes) =>
  ok(owner.post(`/members/${memberId}`, changes));

for (const [cause, happen] of Object.entries({
  'after 24 hours': () => clock.advance(DAY),
  'with a newer one': ({ owner, member }) => codeFor(owner, member),
  'when its member is promoted': (team) => change(team, team.member, { role: 'owner' }),
  'when its member changes their password': ({ member }) =>
    ok(member.post('/me/password', { currentPassword: PASSWORD, newPassword: 'yet other words' })),
  'when its member leaves': ({ member }) => ok(member.post('/me/leave')),
  'when its giver is demoted': (team) => change(team, team.admin, { role: 'member' }),
  'when its member is deactivated and back': async (team) => {
    for (const active of [false, true]) await change(team, team.member, { active });
  },
})) {
  test(`a code ends ${cause}`, async () => {
    const team = await addTeam();
    const code = await codeFor(team.admin, team.member);
    await happen(team);
    await refused(recover(code), 410, 'expired');
  });
}

test('a code outlives a change of name, to its last moment', async () => {
  const team = await addTeam();
  const code = await codeFor(team.admin, team.member);
  await change(team, team.member, { displayName: 'Mia B', role: 'member', active: true });
  clock.advance(DAY - 1);
  await ok(recover(code));
});

test('an address gets ten unknown codes in 15 minutes', async () => {
  const { admin, member } = await addTeam();
  const code = await codeFor(admin, member);
  const guesses = await atOnce(15, () => recover('ZZZZZZZZZZZZ', {}, '192.0.2.1'));
  assert.deepEqual(tally(guesses), { 404: 10, 429: 5 });
  await refused(recover(code, {}, '192.0.2.1'), 429, 'too_many_tries');
  await ok(recover(code, {}, '192.0.2.2'));
});

test('the team sees who gave each code and when it was used, also once the account is deleted', async () => {
  const { owner, admin, member } = await addTeam();
  const at = toInstant(clock());
  await ok(recover(await codeFor(admin, member)));
  clock.advance(30 * DAY);
  const { token } = await ok(signIn(member.email, NEW_PASSWORD));
  await ok(withToken(token).post('/me/delete', { password: NEW_PASSWORD }));
  const { members } = await ok(owner.get('/members'));
  assert.deepEqual(members.find(({ id }) => id === member.memberId).signInCodes, [
    { issuedBy: admin.memberId, issuerName: 'Adam', issuedAt: at, usedAt: at },
  ]);
});

test('for 30 days a used code destroys nothing, whatever password is set next', async () => {
  const { admin, member } = await addTeam();
  const addPhoto = async (person, id = randomUUID()) =>
    ok(
      person.post(`/photos?id=${id}&date=${toInstant(clock()).slice(0, 10)}`, await drawPhoto(), {
        headers: { 'content-type': 'image/jpeg' },
      }),
    );
  const older = await addPhoto(member);
  clock.advance(MINUTE);
  const holder = withToken((await ok(recover(await codeFor(admin, member)))).token);
  await refused(holder.post(`/photos/${older.id}/remove`), 409, 'recently_recovered');
  await ok(holder.post(`/photos/${(await addPhoto(holder)).id}/remove`));
  await ok(holder.post('/me/password', { currentPassword: NEW_PASSWORD, newPassword: PASSWORD }));

  clock.advance(30 * DAY - 1);
  const later = withToken((await ok(signIn(member.email, PASSWORD))).token);
  const deletion = later.post('/me/delete', { password: PASSWORD });
  const refusal = await refused(deletion, 409, 'recently_recovered');
  assert.equal(refusal.values.until, toInstant(clock() + 1));
  assert.deepEqual((await ok(later.get('/me'))).obstacles.delete, refusal);
});

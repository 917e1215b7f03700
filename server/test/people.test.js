import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MAX_PEOPLE_WITHOUT_ACCOUNT, toInstant } from '#rules';

import { atOnce, ok, refused, startServer, tally } from './support/server.js';

const { addPerson: addAccount, addTeam, clock, db, signedOut } = await startServer();
const DATE = '2026-03-09';
const RANGE = `from=${DATE}&to=${DATE}`;

async function addTeamWithPat() {
  const team = await addTeam();
  const pat = await ok(team.admin.post('/members', { displayName: ' Pat  Núñez ' }));
  const changes = Object.entries({ clock_in: '08:00', clock_out: '16:00' }).map(([type, time]) => ({
    ...{ op: 'add', type },
    deviceTime: `${DATE}T${time}:00Z`,
  }));
  await ok(team.admin.post('/corrections', { memberId: pat.id, reason: 'No phone', changes }));
  const invitePat = () => ok(team.admin.post('/invites', { memberId: pat.id }));
  return { ...team, pat, invitePat };
}

const join = (account, { code }, more) => account.post('/invites/join', { code, ...more });

test('a person with no account is listed, on the board and in reports like anyone', async () => {
  const { admin, pat } = await addTeamWithPat();
  assert.deepEqual(
    [pat.displayName, pat.hasAccount, pat.email, pat.role, pat.active],
    ['Pat Núñez', false, null, 'member', true],
  );
  const { members } = await ok(admin.get('/members'));
  assert.deepEqual(members.map(({ hasAccount }) => hasAccount).sort(), [false, true, true, true]);
  const board = await ok(admin.get('/team/status'));
  assert.ok(board.members.some(({ memberId }) => memberId === pat.id));
  const range = { periodStart: DATE, periodEnd: DATE };
  const job = await ok(admin.post('/exports', { type: 'attendance', format: 'csv', ...range }));
  assert.match(String(await ok(admin.get(job.filePath))), /Pat Núñez,.*,480,/);
  const { silent } = await ok(admin.get(`/exports/checks?${RANGE}`));
  assert.deepEqual([silent.length, silent.some(({ memberId }) => memberId === pat.id)], [3, false]);
});

test('adding is safe to repeat, needs a name, and takes no id of another team', async () => {
  const [{ admin }, other] = [await addTeam(), await addTeam()];
  const person = { id: randomUUID(), displayName: 'Pat' };
  const replies = await atOnce(3, () => ok(admin.post('/members', person)));
  assert.deepEqual(
    replies.map(({ id }) => id),
    [person.id, person.id, person.id],
  );
  assert.equal((await ok(admin.get('/members'))).members.length, 4);
  await refused(other.admin.post('/members', person), 409, 'id_taken');
  await refused(admin.post('/members', { displayName: ' ' }), 400, 'invalid_input');
});

test('a team holds a stated number of them', async () => {
  const { admin, pat } = await addTeamWithPat();
  const row = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', pat.id)
    .executeTakeFirst();
  for (let count = 1; count < MAX_PEOPLE_WITHOUT_ACCOUNT; count += 500) {
    const length = Math.min(500, MAX_PEOPLE_WITHOUT_ACCOUNT - count);
    const rows = Array.from({ length }, () => ({ ...row, id: randomUUID() }));
    await db.insertInto('members').values(rows).execute();
  }
  await refused(admin.post('/members', { displayName: 'One more' }), 409, 'conflict');
});

test('they stay a plain member, get no sign-in code, and can be deactivated and brought back', async () => {
  const { owner, pat } = await addTeamWithPat();
  await refused(owner.post(`/members/${pat.id}`, { role: 'admin' }), 409, 'conflict');
  await refused(owner.post(`/members/${pat.id}/sign-in-code`), 403, 'forbidden');
  for (const active of [false, true]) {
    assert.equal((await ok(owner.post(`/members/${pat.id}`, { active }))).active, active);
  }
});

test('whoever joins with their code becomes them, hours and all', async () => {
  const { admin, pat, invitePat } = await addTeamWithPat();
  const [spare, invite] = [await invitePat(), await invitePat()];
  assert.deepEqual(await ok(signedOut.post('/invites/preview', { code: invite.code })), {
    teamName: 'Test Crew',
    memberName: 'Pat Núñez',
  });
  clock.advance(HOUR);
  const account = await addAccount();
  const { member } = await ok(join(account, invite, { displayName: 'Mia', checkName: true }));
  assert.deepEqual([member.id, member.displayName, member.hasAccount], [pat.id, 'Pat Núñez', true]);
  assert.equal((await ok(account.get(`/days?${RANGE}`))).days[0].workedMin, 480);
  assert.equal((await ok(join(account, invite))).member.id, pat.id);

  const listed = (await ok(admin.get('/invites'))).invites.find(({ id }) => id === invite.id);
  assert.deepEqual(
    [listed.memberName, listed.state, listed.useCount, listed.joined[0].joinedAt],
    ['Pat Núñez', 'used', 1, toInstant(clock())],
  );
  for (const code of [invite, spare]) await refused(join(await addAccount(), code), 410, 'expired');
  await refused(admin.post('/invites', { memberId: pat.id }), 409, 'conflict');
});

test('of several who use their codes at once, one becomes them', async () => {
  const { invitePat } = await addTeamWithPat();
  const invites = [await invitePat(), await invitePat()];
  const accounts = await atOnce(4, () => addAccount());
  const replies = await atOnce(4, (at) => join(accounts[at], invites[at % 2]));
  assert.deepEqual(tally(replies), { 200: 1, 410: 3 });
});

test('their code is not used up by a colleague or by someone in another team', async () => {
  const [{ member, pat, invitePat }, other] = [await addTeamWithPat(), await addTeam()];
  const invite = await invitePat();
  await refused(join(member, invite), 409, 'conflict');
  await refused(join(other.member, invite), 409, 'already_in_team');
  await refused(other.admin.post('/invites', { memberId: pat.id }), 404, 'not_found');
  await ok(other.member.post('/me/leave'));
  assert.equal((await ok(join(other.member, invite))).member.id, pat.id);
});

test('their code ends when they are deactivated', async () => {
  const { admin, pat, invitePat } = await addTeamWithPat();
  const invite = await invitePat();
  await ok(admin.post(`/members/${pat.id}`, { active: false }));
  await refused(join(await addAccount(), invite), 410, 'expired');
  await refused(admin.post('/invites', { memberId: pat.id }), 409, 'conflict');
});

test('their name with the team’s code raises the question, and never takes them over', async () => {
  const { admin, pat } = await addTeamWithPat();
  const [invite, account] = [await ok(admin.post('/invites')), await addAccount()];
  const asked = join(account, invite, { displayName: 'pat nunez', checkName: true });
  assert.equal((await refused(asked, 409, 'name_taken')).values.hasAccount, false);
  const { member } = await ok(join(account, invite, { displayName: 'Pat Núñez' }));
  assert.notEqual(member.id, pat.id);
  assert.deepEqual((await ok(account.get(`/days?${RANGE}`))).days, []);
});

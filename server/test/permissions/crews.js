import { ok } from '../support/server.js';
import { ADMINS, DATE, OK, THIS_MEMBER, THIS_TEAMS_ADMINS } from './callers.js';
import { clockIn } from './requests.js';

// Whom a punch may be for is judged in its own result; crews.test.js has those rows.

async function dayWithTwoVersions({ owner, addMember }) {
  const person = await addMember('Twice');
  const { memberId } = person;
  const earlier = { ...clockIn(), deviceTime: `${DATE}T01:00:00Z`, forMemberId: memberId };
  await ok(owner.post('/punches', { punches: [earlier] }));
  await ok(person.post('/punches', { punches: [clockIn()] }));
  return { body: { memberId, date: DATE, maker: 'member' } };
}

export default [
  ['GET /crew', ADMINS],
  ['GET /crew/punches', [401, OK, OK, OK, OK, OK]],
  [
    'POST /crew/punches',
    THIS_MEMBER,
    ({ member }) => ({ body: { memberId: member.memberId, punches: [clockIn()] } }),
  ],
  [
    'POST /crew/requests',
    THIS_MEMBER,
    ({ member }) => ({ body: { forMemberId: member.memberId, date: DATE, reason: 'Left early' } }),
  ],
  ['POST /corrections/keep', THIS_TEAMS_ADMINS, dayWithTwoVersions],
];

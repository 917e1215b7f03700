import { ok } from '../support/server.js';
import { ADMINS, DATE, OK, THIS_MEMBER, THIS_TEAMS_ADMINS } from './callers.js';
import { membersPunch } from './requests.js';

const message = { date: DATE, reason: 'I was there' };

const membersRequest = async ({ member }) => ({
  params: { id: (await ok(member.post('/requests', message))).id },
  body: { reason: 'You were not' },
});

export default [
  [
    'POST /corrections',
    THIS_TEAMS_ADMINS,
    async (team) => ({
      body: {
        memberId: team.member.memberId,
        reason: 'Not at work',
        changes: [{ op: 'void', punchId: (await membersPunch(team)).id }],
      },
    }),
  ],
  ['GET /review', ADMINS],
  [
    'POST /review/accept',
    THIS_TEAMS_ADMINS,
    ({ member }) => ({ body: { memberId: member.memberId, date: DATE } }),
  ],
  [
    'POST /review/accept-days',
    THIS_TEAMS_ADMINS,
    ({ member }) => ({ body: { days: [{ memberId: member.memberId, date: DATE }] } }),
  ],
  [
    'POST /requests',
    THIS_MEMBER,
    ({ member }) => ({ body: { ...message, memberId: member.memberId } }),
  ],
  ['GET /requests', [401, OK, OK, OK, OK, OK]],
  ['POST /requests/:id/approve', THIS_TEAMS_ADMINS, membersRequest],
  ['POST /requests/:id/decline', THIS_TEAMS_ADMINS, membersRequest],
  ['POST /requests/:id/withdraw', THIS_MEMBER, membersRequest],
];

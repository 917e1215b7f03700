import { ADMINS, DATE, THIS_TEAMS_ADMINS } from './callers.js';
import { membersPunch } from './requests.js';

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
];

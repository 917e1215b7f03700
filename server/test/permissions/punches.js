import { ACCOUNTS, DATE, OK, RANGE, THIS_MEMBER, THIS_MEMBER_AND_ADMINS } from './callers.js';
import { clockIn, membersPunch } from './requests.js';

const membersRange = ({ member }) => ({ query: { ...RANGE, memberId: member.memberId } });

export default [
  ['GET /sync', ACCOUNTS],
  [
    'POST /punches',
    THIS_MEMBER,
    ({ member }) => ({ body: { memberId: member.memberId, punches: [clockIn()] } }),
  ],
  ['GET /punches', THIS_MEMBER_AND_ADMINS, membersRange],
  [
    'POST /punches/:id/details',
    [401, OK, 404, 404, 404, 404],
    async (team) => ({ params: await membersPunch(team), body: { workType: 'Tiling' } }),
  ],
  [
    'POST /punches/:id/undo',
    [401, OK, 404, 404, 404, 404],
    async (team) => ({
      params: await membersPunch(team),
      body: { undoneAt: clockIn().deviceTime },
    }),
  ],
  ['GET /days', THIS_MEMBER_AND_ADMINS, membersRange],
  [
    'GET /days/:date/history',
    THIS_MEMBER_AND_ADMINS,
    (team) => ({ params: { date: DATE }, ...membersRange(team) }),
  ],
];

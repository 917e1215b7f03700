import { ROLES } from '#rules';

import { listMembers } from '../queries/members.js';
import { giveSignInCode, withSignInCodes } from '../services/accounts/signInCodes.js';
import { changeMember, leaveTeam } from '../services/teams/members.js';
import { addPerson } from '../services/teams/people.js';
import { boolean, forAdmins, idParams, integer, nullable, object, text, uuid } from './schemas.js';

const CHANGES = {
  displayName: text,
  payrollId: nullable(text),
  role: { enum: ROLES },
  active: boolean,
  notifyTeamPunches: boolean,
  leadsCrew: boolean,
  hours: nullable(
    object(
      { stdStart: nullable(text), stdEnd: nullable(text) },
      { longestShiftHours: nullable(integer) },
    ),
  ),
  hoursFrom: text,
};

export function memberRoutes(app, context) {
  app.get('/members', { config: { access: 'admin' }, schema: {} }, async ({ caller }) => {
    const { orgId } = caller.membership;
    return { members: await withSignInCodes(context, orgId, await listMembers(context.db, orgId)) };
  });

  app.post(
    '/members',
    forAdmins({ body: object({ displayName: text }, { id: uuid }) }),
    ({ caller, body }) => addPerson(context, caller.membership.orgId, body),
  );

  app.post(
    '/members/:id',
    { schema: { params: idParams, body: object({}, CHANGES) } },
    ({ caller, params, body }) => changeMember(context, caller.membership, params.id, body),
  );

  app.post('/members/:id/sign-in-code', forAdmins({ params: idParams }), ({ caller, params }) =>
    giveSignInCode(context, caller.membership, params.id),
  );

  app.post('/me/leave', { schema: {} }, async ({ caller }, reply) => {
    await leaveTeam(context, caller);
    return reply.code(204).send();
  });
}

import { ROLES } from '#rules';

import { listMembers } from '../queries/members.js';
import { changeMember } from '../services/teams/members.js';
import { boolean, idParams, integer, nullable, object, text } from './schemas.js';

const CHANGES = {
  displayName: text,
  role: { enum: ROLES },
  active: boolean,
  notifyTeamPunches: boolean,
  hours: nullable(
    object(
      { stdStart: nullable(text), stdEnd: nullable(text) },
      { longestShiftHours: nullable(integer) },
    ),
  ),
  hoursFrom: text,
};

export function memberRoutes(app, context) {
  app.get('/members', { config: { access: 'admin' }, schema: {} }, async ({ caller }) => ({
    members: await listMembers(context.db, caller.membership.orgId),
  }));

  app.post(
    '/members/:id',
    { schema: { params: idParams, body: object({}, CHANGES) } },
    ({ caller, params, body }) => changeMember(context, caller.membership, params.id, body),
  );
}

import { ROLES } from '#rules';

import { listMembers } from '../queries/members.js';
import { changeMember } from '../services/teams/members.js';
import { boolean, idParams, object, text } from './schemas.js';

const CHANGES = {
  displayName: text,
  role: { enum: ROLES },
  active: boolean,
  notifyTeamPunches: boolean,
};

export function memberRoutes(app, context) {
  app.get('/members', { config: { access: 'admin' }, schema: {} }, async ({ caller }) => ({
    members: await listMembers(context.db, caller.member.orgId),
  }));

  app.post(
    '/members/:id',
    { schema: { params: idParams, body: object({}, CHANGES) } },
    ({ caller, params, body }) => changeMember(context, caller.member, params.id, body),
  );
}

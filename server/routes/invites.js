import { createInvite, listInvites, revokeInvite } from '../services/teams/invites.js';
import { joinTeam, previewInvite } from '../services/teams/joining.js';
import { addressOf } from './address.js';
import { boolean, idParams, object, text, uuid } from './schemas.js';

export function inviteRoutes(app, context) {
  app.get('/invites', { config: { access: 'admin' }, schema: {} }, async ({ caller }) => ({
    invites: await listInvites(context, caller.membership.orgId),
  }));

  app.post(
    '/invites',
    { config: { access: 'admin' }, schema: { body: object({}, { id: uuid, memberId: uuid }) } },
    ({ caller, body }) => createInvite(context, caller.membership, body),
  );

  app.post(
    '/invites/:id/revoke',
    { config: { access: 'admin' }, schema: { params: idParams } },
    ({ caller, params }) => revokeInvite(context, caller.membership.orgId, params.id),
  );

  app.post(
    '/invites/preview',
    { config: { access: 'public' }, schema: { body: object({ code: text }, { orgId: uuid }) } },
    (request) => previewInvite(context, request.body, addressOf(request)),
  );

  app.post(
    '/invites/join',
    {
      config: { access: 'account' },
      schema: { body: object({ code: text }, { displayName: text, checkName: boolean }) },
    },
    (request) => joinTeam(context, request.caller.userId, request.body, addressOf(request)),
  );
}

import { readOrg } from '../queries/teams.js';
import { changeSettings, createTeam, discardTeam } from '../services/teams/teams.js';
import { boolean, integer, object, text } from './schemas.js';

const SETTINGS = {
  name: text,
  timeZone: text,
  closingDay: integer,
  stdStart: text,
  stdEnd: text,
  scheduleEnabled: boolean,
  locationEnabled: boolean,
  travelEnabled: boolean,
};

export function orgRoutes(app, context) {
  app.post(
    '/orgs',
    {
      config: { access: 'account' },
      schema: { body: object({ name: text, displayName: text, timeZone: text }, SETTINGS) },
    },
    ({ caller, body }) => createTeam(context, caller.userId, body),
  );

  app.post(
    '/orgs/discard',
    { config: { access: 'owner' }, schema: {} },
    async ({ caller }, reply) => {
      await discardTeam(context, caller.member);
      return reply.code(204).send();
    },
  );

  app.get('/settings', { schema: {} }, ({ caller }) => readOrg(context.db, caller.member.orgId));

  app.post(
    '/settings',
    { config: { access: 'owner' }, schema: { body: object({}, SETTINGS) } },
    ({ caller, body }) => changeSettings(context, caller.member.orgId, body),
  );
}

import { fields, periodOf, SETTINGS } from '#rules';

import { readOrg } from '../queries/teams.js';
import { reopenTeam } from '../services/teams/ownership.js';
import { changeSettings } from '../services/teams/settings.js';
import { createTeam, discardTeam } from '../services/teams/teams.js';
import { object, text, typesOf } from './schemas.js';

const SETTING_TYPES = typesOf(SETTINGS);

export function orgRoutes(app, context) {
  app.post(
    '/orgs',
    {
      config: { access: 'account' },
      schema: { body: object({ name: text, displayName: text, timeZone: text }, SETTING_TYPES) },
    },
    ({ caller, body }) => createTeam(context, caller.userId, body),
  );

  app.post(
    '/orgs/discard',
    { config: { access: 'owner' }, schema: {} },
    async ({ caller }, reply) => {
      await discardTeam(context, caller.membership);
      return reply.code(204).send();
    },
  );

  app.post('/orgs/reopen', { config: { access: 'account' }, schema: {} }, ({ caller }) =>
    reopenTeam(context, caller.userId),
  );

  app.get('/settings', { schema: {} }, ({ caller }) =>
    readOrg(context.db, caller.membership.orgId),
  );

  app.get(
    '/periods',
    { schema: { querystring: object({ date: text }) } },
    async ({ caller, query }) =>
      periodOf(fields.date(query.date), await readOrg(context.db, caller.membership.orgId)),
  );

  app.post(
    '/settings',
    {
      config: { access: 'owner' },
      schema: { body: object({}, { ...SETTING_TYPES, hoursFrom: text }) },
    },
    ({ caller, body }) => changeSettings(context, caller.membership, body),
  );
}

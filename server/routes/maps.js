import { listMappedPunches, placesForAddress } from '../services/days/punchMap.js';
import { object, text } from './schemas.js';

const config = { access: 'admin' };

export function mapRoutes(app, context) {
  app.get(
    '/places',
    { config, schema: { querystring: object({ address: text }) } },
    async ({ caller, query }) => ({
      places: await placesForAddress(context, caller.membership.orgId, query.address),
    }),
  );

  app.get(
    '/team/punches',
    { config, schema: { querystring: object({ date: text }) } },
    async ({ caller, query }) => ({
      punches: await listMappedPunches(context, caller.membership.orgId, query.date),
    }),
  );
}

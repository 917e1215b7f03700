import { pullChanges } from '../services/punches/sync.js';
import { object } from './schemas.js';

const version = { type: 'string', pattern: '^\\d{1,15}$' };
const readVersion = (digits) => (digits === undefined ? undefined : Number(digits));

export function syncRoutes(app, context) {
  app.get(
    '/sync',
    {
      config: { access: 'account' },
      schema: {
        querystring: object({}, { since: version, catalog: version, catalogSince: version }),
      },
    },
    ({ caller, query }) =>
      pullChanges(context, caller.userId, {
        since: readVersion(query.since),
        catalog: readVersion(query.catalog),
        catalogSince: readVersion(query.catalogSince),
      }),
  );
}

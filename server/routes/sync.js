import { pullChanges } from '../services/punches/sync.js';
import { object, version } from './schemas.js';

const readVersion = (digits) => (digits === undefined ? undefined : Number(digits));

export function syncRoutes(app, context) {
  app.get(
    '/sync',
    {
      config: { access: 'account' },
      schema: {
        querystring: object({}, { since: version, catalogSince: version }),
      },
    },
    ({ caller, query }) =>
      pullChanges(context, caller.userId, {
        since: readVersion(query.since),
        catalogSince: readVersion(query.catalogSince),
      }),
  );
}

import { readBoard } from '../services/days/board.js';
import { timeBySite } from '../services/days/siteTime.js';
import { forAdmins, object, text } from './schemas.js';

export function teamRoutes(app, context) {
  app.get('/team/status', forAdmins(), ({ caller }) => readBoard(context, caller.membership.orgId));

  app.get(
    '/team/site-time',
    forAdmins({ querystring: object({ from: text, to: text }) }),
    async ({ caller, query }) => ({
      sites: await timeBySite(context, caller.membership.orgId, query),
    }),
  );
}

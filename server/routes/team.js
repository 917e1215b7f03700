import { readBoard } from '../services/days/board.js';
import { timeByMember, timeBySite } from '../services/days/teamTime.js';
import { forAdmins, object, text } from './schemas.js';

const RANGE = { querystring: object({ from: text, to: text }) };
const POLL = { querystring: object({}, { seen: text }) };

export function teamRoutes(app, context) {
  app.get('/team/status', forAdmins(POLL), ({ caller, query }) =>
    readBoard(context, caller.membership.orgId, query),
  );

  app.get('/team/site-time', forAdmins(RANGE), ({ caller, query }) =>
    timeBySite(context, caller.membership.orgId, query),
  );

  app.get('/team/member-time', forAdmins(RANGE), ({ caller, query }) =>
    timeByMember(context, caller.membership.orgId, query),
  );
}

import { FLAGS } from '#rules';

import { readBoard } from '../services/board.js';
import { acceptDay, listForReview } from '../services/review.js';
import { timeBySite } from '../services/siteTime.js';
import { forAdmins, list, object, text, uuid } from './schemas.js';

const MAX_CAUSES = 10_000;

const ACCEPTANCE = object(
  { date: text },
  { memberId: uuid, causes: list(object({ flag: { enum: FLAGS }, punchId: uuid }), MAX_CAUSES) },
);

export function teamRoutes(app, context) {
  app.get('/team/status', forAdmins(), ({ caller }) => readBoard(context, caller.member.orgId));

  app.get(
    '/team/site-time',
    forAdmins({ querystring: object({ from: text, to: text }) }),
    async ({ caller, query }) => ({ sites: await timeBySite(context, caller.member.orgId, query) }),
  );

  app.get('/review', forAdmins(), ({ caller }) => listForReview(context, caller.member.orgId));

  app.post('/review/accept', forAdmins({ body: ACCEPTANCE }), ({ caller, body }) =>
    acceptDay(context, caller, body),
  );
}

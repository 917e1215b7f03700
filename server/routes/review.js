import { acceptDay, acceptDays } from '../services/punches/review.js';
import { listForReview, MAX_LISTED } from '../services/punches/reviewList.js';
import { forAdmins, list, nullable, object, text, uuid } from './schemas.js';

const MAX_CAUSES = 10_000;

// A flag is any text: one that this server does not know matches no cause.
const CAUSE = object({ flag: text }, { punchId: nullable(uuid) });

const ACCEPTANCE = object({ date: text }, { memberId: uuid, causes: list(CAUSE, MAX_CAUSES) });

export function reviewRoutes(app, context) {
  app.get('/review', forAdmins(), ({ caller }) => listForReview(context, caller.membership.orgId));

  app.post('/review/accept', forAdmins({ body: ACCEPTANCE }), ({ caller, body }) =>
    acceptDay(context, caller, body),
  );

  app.post(
    '/review/accept-days',
    forAdmins({ body: object({ days: list(ACCEPTANCE, MAX_LISTED) }) }),
    async ({ caller, body }) => ({ days: await acceptDays(context, caller, body.days) }),
  );
}

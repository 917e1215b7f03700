import { FLAGS } from '#rules';

import { acceptDay, listForReview } from '../services/punches/review.js';
import { forAdmins, list, object, text, uuid } from './schemas.js';

const MAX_CAUSES = 10_000;

const ACCEPTANCE = object(
  { date: text },
  { memberId: uuid, causes: list(object({ flag: { enum: FLAGS }, punchId: uuid }), MAX_CAUSES) },
);

export function reviewRoutes(app, context) {
  app.get('/review', forAdmins(), ({ caller }) => listForReview(context, caller.membership.orgId));

  app.post('/review/accept', forAdmins({ body: ACCEPTANCE }), ({ caller, body }) =>
    acceptDay(context, caller, body),
  );
}

import { listPayRuns, teamPaidThrough } from '../queries/payRuns.js';
import { previewRun } from '../services/pay/preview.js';
import { makeRun, readRun, undoRun } from '../services/pay/runs.js';
import { forAdmins, idParams, list, nullable, object, text, uuid } from './schemas.js';

const MAX_MEMBERS = 10_000;

const NEXT = object(
  { through: text },
  { from: text, memberIds: { anyOf: [text, list(text, MAX_MEMBERS)] } },
);

const RUN = object(
  { through: text },
  { id: uuid, from: text, memberIds: nullable(list(uuid, MAX_MEMBERS)), seen: text },
);

/** A query gives them with commas between, or repeats the name. */
const idsIn = (typed = []) => String(typed).toLowerCase().split(',').filter(Boolean);

export function payRunRoutes(app, context) {
  app.get('/pay-runs/next', forAdmins({ querystring: NEXT }), ({ caller, query }) =>
    previewRun(context, caller.membership.orgId, { ...query, memberIds: idsIn(query.memberIds) }),
  );

  app.post('/pay-runs', forAdmins({ body: RUN }), ({ caller, body }) =>
    makeRun(context, caller.membership, body),
  );

  app.get('/pay-runs', forAdmins(), async ({ caller: { membership } }) => ({
    payRuns: await listPayRuns(context.db, membership.orgId),
    paidThrough: await teamPaidThrough(context.db, membership.orgId),
  }));

  app.get('/pay-runs/:id', forAdmins({ params: idParams }), ({ caller, params }) =>
    readRun(context, caller.membership.orgId, params.id),
  );

  app.post('/pay-runs/:id/undo', forAdmins({ params: idParams }), ({ caller, params }) =>
    undoRun(context, caller.membership, params.id),
  );
}

import { MAX_BATCH, PUNCH_TYPES } from '#rules';

import { listPunches } from '../services/days/days.js';
import { correctPunches } from '../services/punches/corrections.js';
import { createPunchReceiver } from '../services/punches/receive.js';
import { relabelPunch } from '../services/punches/relabel.js';
import { idParams, list, memberRange, nullable, object, text, uuid } from './schemas.js';

const MAX_CHANGES = 100;

// A batch's schema is loose: each punch is judged by itself, and a bad `sentAt` costs none of them.
const BATCH = object(
  { punches: list({}, MAX_BATCH) },
  { memberId: nullable({ ...text, lowerCase: true }), sentAt: {} },
);

const DETAILS = object(
  {},
  { siteId: nullable(uuid), vehicleId: nullable(uuid), workType: nullable(text), changeId: uuid },
);

const CHANGE = object(
  { op: { enum: ['edit', 'add', 'void'] } },
  {
    id: uuid,
    punchId: uuid,
    type: { enum: PUNCH_TYPES },
    deviceTime: text,
    siteId: nullable(uuid),
    vehicleId: nullable(uuid),
  },
);

const CORRECTION = object(
  { reason: text, changes: { ...list(CHANGE, MAX_CHANGES), minItems: 1 } },
  { memberId: uuid },
);

export function punchRoutes(app, context) {
  const receivePunches = createPunchReceiver(context);

  app.post(
    '/punches',
    { config: { access: 'account', allowsNul: true }, schema: { body: BATCH } },
    async ({ caller, body }) => ({ results: await receivePunches(caller, body) }),
  );

  app.get('/punches', { schema: { querystring: memberRange } }, async ({ caller, query }) => ({
    punches: await listPunches(context, caller, query),
  }));

  app.post(
    '/punches/:id/details',
    { config: { access: 'account' }, schema: { params: idParams, body: DETAILS } },
    ({ caller, params, body }) => relabelPunch(context, caller, params.id, body),
  );

  app.post(
    '/corrections',
    { config: { access: 'admin' }, schema: { body: CORRECTION } },
    async ({ caller, body }) => ({ days: await correctPunches(context, caller, body) }),
  );
}

import { MAX_BATCH } from '#rules';

import { listPunches } from '../services/days/days.js';
import { correctPunches } from '../services/punches/corrections.js';
import { createPunchReceiver } from '../services/punches/receive.js';
import { relabelPunch } from '../services/punches/relabel.js';
import { undoPunch } from '../services/punches/undo.js';
import { keepVersion } from '../services/punches/versions.js';
import { CORRECTION } from './changeSchemas.js';
import { idParams, integer, list, memberRange, nullable, object, text, uuid } from './schemas.js';

// A batch's schema is loose: each punch is judged by itself, and a bad `sentAt` costs none of them.
const BATCH = object(
  { punches: list({}, MAX_BATCH) },
  { memberId: nullable({ ...text, lowerCase: true }), sentAt: {} },
);

const DETAILS = object(
  {},
  {
    siteId: nullable(uuid),
    siteName: nullable(text),
    vehicleId: nullable(uuid),
    workType: nullable(text),
    changeId: uuid,
  },
);

const KEEPING = object({ date: text, maker: text }, { memberId: uuid, seenVersion: integer });

const UNDO = object({}, { undoneAt: nullable(text) });

export function punchRoutes(app, context) {
  const receivePunches = createPunchReceiver(context);

  // The app sends a crew's punches to the second path. A server that is too old to know
  // `forMemberId` answers 404 there, where it would otherwise credit them to the lead.
  for (const path of ['/punches', '/crew/punches']) {
    app.post(
      path,
      {
        config: { access: 'account', allowsNul: true, takesOwnTurns: true },
        schema: { body: BATCH },
      },
      async ({ caller, body }) => ({ results: await receivePunches(caller, body) }),
    );
  }

  app.get(
    '/punches',
    { config: { access: 'anyMember' }, schema: { querystring: memberRange } },
    async ({ caller, query }) => ({
      punches: await listPunches(context, caller, query),
    }),
  );

  app.post(
    '/punches/:id/details',
    { config: { access: 'account' }, schema: { params: idParams, body: DETAILS } },
    ({ caller, params, body }) => relabelPunch(context, caller, params.id, body),
  );

  app.post(
    '/punches/:id/undo',
    { config: { access: 'account' }, schema: { params: idParams, body: UNDO } },
    ({ caller, params, body }) => undoPunch(context, caller, params.id, body),
  );

  app.post(
    '/corrections',
    { config: { access: 'admin' }, schema: { body: CORRECTION } },
    async ({ caller, body }) => ({ days: await correctPunches(context, caller, body) }),
  );

  app.post(
    '/corrections/keep',
    { config: { access: 'admin' }, schema: { body: KEEPING } },
    async ({ caller, body }) => ({ days: await keepVersion(context, caller, body) }),
  );
}

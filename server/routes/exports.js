import { EXPORT_FORMATS, EXPORT_TYPES, PAY_RUN } from '#rules';

import { checkBeforePayroll } from '../services/exports/checks.js';
import { createExports } from '../services/exports/exports.js';
import { checkSites } from '../services/exports/siteChecks.js';
import { forAdmins, idParams, list, nullable, object, text, uuid } from './schemas.js';

const SOME_IDS = nullable(list(uuid, 10_000));

const RANGE = { querystring: object({ from: text, to: text }, { siteIds: text }) };

const REQUEST = object(
  {
    type: { enum: [...Object.keys(EXPORT_TYPES), PAY_RUN] },
    format: { enum: Object.keys(EXPORT_FORMATS) },
  },
  {
    id: uuid,
    periodStart: text,
    periodEnd: text,
    payRunId: uuid,
    memberIds: SOME_IDS,
    siteIds: SOME_IDS,
  },
);

export function exportRoutes(app, context) {
  const exports = createExports(context);
  app.addHook('onReady', exports.start);
  app.addHook('preClose', exports.stop);

  app.post('/exports', forAdmins({ body: REQUEST }), ({ caller, body }) =>
    exports.create(caller.membership, body),
  );

  app.get('/exports/checks', forAdmins(RANGE), ({ caller, query }) =>
    query.siteIds
      ? checkSites(context, caller.membership.orgId, {
          ...query,
          siteIds: query.siteIds.toLowerCase().split(','),
        })
      : checkBeforePayroll(context, caller.membership.orgId, query),
  );

  app.get('/exports/:id', forAdmins({ params: idParams }), ({ caller, params }) =>
    exports.read(caller.membership.orgId, params.id),
  );

  app.get('/exports/:id/file', forAdmins({ params: idParams }), async (request, reply) => {
    const file = await exports.openFile(request.caller.membership.orgId, request.params.id);
    return reply
      .type(file.contentType)
      .header('content-length', file.size)
      .header('content-disposition', `attachment; filename="${file.name}"`)
      .send(file.stream);
  });
}

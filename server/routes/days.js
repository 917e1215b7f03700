import { listDaysAsJson } from '../services/days/days.js';
import { listChanges } from '../services/days/history.js';
import { memberRange, object, text, uuid } from './schemas.js';

const params = object({ date: text });

export function dayRoutes(app, context) {
  app.get('/days', { schema: { querystring: memberRange } }, async ({ caller, query }, reply) =>
    reply.type('application/json').send(await listDaysAsJson(context, caller, query)),
  );

  app.get(
    '/days/:date/history',
    { schema: { params, querystring: object({}, { memberId: uuid }) } },
    async (request) => ({
      changes: await listChanges(context, request.caller, request.params.date, request.query),
    }),
  );
}

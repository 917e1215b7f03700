import { listDaysAsJson } from '../services/days/days.js';
import { listChanges } from '../services/days/history.js';
import { writeNote } from '../services/days/notes.js';
import { memberRange, nullable, object, text, uuid } from './schemas.js';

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

  app.post(
    '/days/:date/note',
    {
      config: { access: 'account' },
      schema: {
        params,
        body: object({ note: nullable(text) }, { memberId: uuid, changeId: uuid }),
      },
    },
    (request) => writeNote(context, request.caller, request.params.date, request.body),
  );
}

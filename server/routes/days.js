import { listDaysAsJson } from '../services/days/days.js';
import { readHistory } from '../services/days/history.js';
import { finishRecounts, startUpkeep } from '../services/days/upkeep.js';
import { memberRange, object, text, uuid, version } from './schemas.js';

const TEAM_WIDE = ['admin', 'owner'];

/** Any route for admins may read the whole team's stored days, so each waits until they are current. */
function keepDaysCurrent(app, context) {
  let stopUpkeep;
  app.addHook('onReady', async () => {
    stopUpkeep = await startUpkeep(context);
  });
  app.addHook('onClose', async () => stopUpkeep?.());
  app.addHook('preHandler', (request, reply, done) => {
    if (!TEAM_WIDE.includes(request.routeOptions.config.access)) return done();
    finishRecounts(context, { orgId: request.caller.membership.orgId }).then(() => done(), done);
  });
}

export function dayRoutes(app, context) {
  keepDaysCurrent(app, context);
  const config = { access: 'anyMember' };

  app.get('/days', { config, schema: { querystring: memberRange } }, async (request, reply) =>
    reply
      .type('application/json')
      .send(await listDaysAsJson(context, request.caller, request.query)),
  );

  app.get(
    '/days/:date/history',
    {
      config,
      schema: {
        params: object({ date: text }),
        querystring: object({}, { memberId: uuid, before: version }),
      },
    },
    ({ caller, params, query }) => readHistory(context, caller, params.date, query),
  );
}

import {
  changeItem,
  createItem,
  duplicateItem,
  listItemsOfSite,
  removeItem,
  shiftItems,
} from '../services/schedule/schedule.js';
import { forAdmins, idParams, integer, list, nullable, object, text, uuid } from './schemas.js';

const MAX_SHIFTED = 1000;

const PLAN = { siteId: uuid, workType: text, startDate: text, endDate: text };
const LOOK = { status: text, color: nullable(text), sortOrder: integer };
const SHIFT = object({ ids: list(uuid, MAX_SHIFTED), days: integer }, { changeId: uuid });

export function scheduleRoutes(app, context) {
  app.get(
    '/schedule-items',
    { schema: { querystring: object({}, { siteId: uuid }) } },
    async ({ caller, query }) => ({
      items: await listItemsOfSite(context.db, caller.membership.orgId, query.siteId),
    }),
  );

  app.post(
    '/schedule-items',
    forAdmins({ body: object(PLAN, { id: uuid, ...LOOK }) }),
    ({ caller, body }) => createItem(context, caller.membership.orgId, body),
  );

  app.post('/schedule-items/shift', forAdmins({ body: SHIFT }), async ({ caller, body }) => ({
    items: await shiftItems(context, caller.membership.orgId, body),
  }));

  app.post(
    '/schedule-items/:id',
    forAdmins({ params: idParams, body: object({}, { ...PLAN, ...LOOK }) }),
    ({ caller, params, body }) => changeItem(context, caller.membership.orgId, params.id, body),
  );

  app.post(
    '/schedule-items/:id/duplicate',
    forAdmins({ params: idParams, body: object({}, { id: uuid, siteId: nullable(uuid) }) }),
    ({ caller, params, body }) => duplicateItem(context, caller.membership.orgId, params.id, body),
  );

  app.post('/schedule-items/:id/remove', forAdmins({ params: idParams }), ({ caller, params }) =>
    removeItem(context, caller.membership.orgId, params.id),
  );
}

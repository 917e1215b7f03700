import { MAX_REQUEST_CHANGES } from '#rules';

import {
  approveRequest,
  askForFix,
  declineRequest,
  listRequests,
  withdrawRequest,
} from '../services/punches/requests.js';
import { CHANGE, CHANGES } from './changeSchemas.js';
import { forAdmins, idParams, integer, list, object, text, uuid } from './schemas.js';

const REQUEST = object(
  { date: text, reason: text },
  {
    id: uuid,
    memberId: uuid,
    forMemberId: uuid,
    changes: list(CHANGE, MAX_REQUEST_CHANGES),
    drops: list(uuid, MAX_REQUEST_CHANGES),
  },
);

const APPROVAL = object({}, { seenVersion: integer, changes: CHANGES, reason: text });

const NARROWING = object(
  {},
  { state: { enum: ['waiting', 'approved', 'declined', 'withdrawn'] }, memberId: uuid, date: text },
);

export function requestRoutes(app, context) {
  // The second path is there for the same reason as `/crew/punches`.
  for (const path of ['/requests', '/crew/requests']) {
    app.post(
      path,
      { config: { access: 'account' }, schema: { body: REQUEST } },
      ({ caller, body }) => askForFix(context, caller, body),
    );
  }

  app.get(
    '/requests',
    { config: { access: 'anyMember' }, schema: { querystring: NARROWING } },
    async ({ caller, query, signal }) => ({
      requests: await listRequests(context, caller, query, signal),
    }),
  );

  app.post(
    '/requests/:id/approve',
    forAdmins({ params: idParams, body: APPROVAL }),
    ({ caller, params, body }) => approveRequest(context, caller, params.id, body),
  );

  app.post(
    '/requests/:id/decline',
    forAdmins({ params: idParams, body: object({ reason: text }) }),
    ({ caller, params, body }) => declineRequest(context, caller, params.id, body),
  );

  app.post(
    '/requests/:id/withdraw',
    { config: { access: 'account' }, schema: { params: idParams } },
    ({ caller, params }) => withdrawRequest(context, caller, params.id),
  );
}

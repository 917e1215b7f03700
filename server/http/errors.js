import { Refusal } from '#rules';

import { isOrphan } from '../db/violations.js';
import { asReply } from '../words/index.js';

/** A refusal whose code is not listed is a 400. */
const STATUS_OF_CODE = {
  unauthorized: 401,
  invalid_token: 401,
  wrong_credentials: 401,
  forbidden: 403,
  deactivated: 403,
  new_teams_off: 403,
  not_found: 404,
  already_in_team: 409,
  conflict: 409,
  corrected: 409,
  email_taken: 409,
  id_taken: 409,
  last_owner: 409,
  membership_closed: 409,
  name_taken: 409,
  nothing_owed: 409,
  photo_limit: 409,
  recently_recovered: 409,
  team_in_use: 409,
  expired: 410,
  too_large: 413,
  too_many_tries: 429,
  busy: 503,
  disk_full: 507,
};

function describe(error) {
  if (error instanceof Refusal) return [STATUS_OF_CODE[error.code] ?? 400, error];
  if (isOrphan(error)) return [404, { code: 'not_found', reason: 'call:just_deleted' }];
  const status = error.statusCode;
  if (status === 413) return [status, { code: 'too_large', reason: 'call:too_large' }];
  if (status >= 400 && status < 500) {
    const values = { detail: error.message };
    return [status, { code: 'invalid_input', reason: 'call:invalid', values }];
  }
  return [500, { code: 'server_error', reason: 'server:failed' }];
}

export function sendError(error, request, reply) {
  const [status, refusal] = describe(error);
  const body = { ...asReply(refusal), retryAfter: refusal.retryAfter };
  if (status === 500) {
    // The route's pattern and the stack only: URLs hold invite codes, and a driver's details hold rows.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, code: error.code, stack: error.stack }, 'Request failed');
  }
  // Fastify would hang up, and a client that is still sending would take that for a lost signal.
  if (status === 413) reply.removeHeader('connection');
  if (body.retryAfter) reply.header('retry-after', body.retryAfter);
  reply.code(status).type('application/json').send(body);
}

export function sendNotFound(request, reply) {
  sendError(new Refusal('not_found', 'call:no_route'), request, reply);
}

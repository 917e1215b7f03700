import { Refusal } from '#rules';

import { isOrphan } from '../db/violations.js';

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
  if (error instanceof Refusal) {
    const { code, message, values, retryAfter } = error;
    return { status: STATUS_OF_CODE[code] ?? 400, error: code, message, values, retryAfter };
  }
  if (isOrphan(error)) {
    return { status: 404, error: 'not_found', message: 'That has just been deleted.' };
  }
  const status = error.statusCode;
  if (status === 413) return { status, error: 'too_large', message: 'That is too large to send.' };
  if (status >= 400 && status < 500) {
    return {
      status,
      error: 'invalid_input',
      message: `The request is not valid: ${error.message}`,
    };
  }
  return {
    status: 500,
    error: 'server_error',
    message: 'The server could not do that just now. Try again in a moment.',
  };
}

export function sendError(error, request, reply) {
  const { status, ...body } = describe(error);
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
  sendError(new Refusal('not_found', 'There is nothing at this address.'), request, reply);
}

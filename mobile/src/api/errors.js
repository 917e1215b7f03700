import { Refusal } from '@team-attendance/rules';

/**
 * A failed call. `status` is set only when our server itself refused. `mayBeSaved` marks a write
 * that got no answer, and so may have been carried out.
 */
export class ApiError extends Refusal {
  constructor(
    code,
    reason,
    { values, message, status = null, retryAfter = null, mayBeSaved = false } = {},
  ) {
    super(code, reason, values, message);
    this.name = 'ApiError';
    Object.assign(this, { status, retryAfter, mayBeSaved });
  }
}

export const foreignReply = () => new ApiError('foreign_reply', 'network:foreign_reply');

export const signedOut = () => new ApiError('signed_out', 'account:signed_out');

export const plainHttp = () => new ApiError('plain_http', 'network:plain_http');

const UNANSWERED = {
  offline: 'network:no_answer_to_write',
  server_error: 'server:problem_with_write',
};

/** The failure of a write that left the phone: unless it was refused, nobody knows what became of it. */
export const asFailedWrite = (error) =>
  error.code in UNANSWERED
    ? new ApiError(error.code, UNANSWERED[error.code], { mayBeSaved: true })
    : error;

// Proxies and gateways refuse in JSON too, as in `{"error": "Not Found"}`.
const isOurRefusal = (data) => typeof data?.error === 'string' && /^[a-z_]+$/.test(data.error);

// With these the server says that it did nothing, and why.
const PASSING_TROUBLE = ['busy', 'disk_full'];

export function apiErrorFrom({ code, response }) {
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') {
    return new ApiError('offline', 'network:slow');
  }
  if (!response) return new ApiError('offline', 'network:offline');
  const { status, data } = response;
  if (status >= 500 && !PASSING_TROUBLE.includes(data?.error)) {
    return new ApiError('server_error', 'server:has_problem');
  }
  // A call for a file gets its refusal unparsed too, and a 401 must still renew the sign-in.
  if (response.config?.responseType && /json/.test(response.headers['content-type'])) {
    const reason = status === 403 ? 'call:not_allowed' : 'server:lacks_file';
    return new ApiError('file_refused', reason, { status });
  }
  if (!isOurRefusal(data)) {
    return status === 403 ? new ApiError('foreign_reply', 'call:not_allowed') : foreignReply();
  }
  return new ApiError(data.error, data.reason, {
    message: data.message,
    status,
    values: data.values,
    retryAfter: data.retryAfter,
  });
}

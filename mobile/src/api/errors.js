import { Refusal } from '@team-attendance/rules';

/**
 * A failed call. `status` is set only when our server itself refused. `mayBeSaved` marks a write
 * that got no answer, and so may have been carried out.
 */
export class ApiError extends Refusal {
  constructor(
    code,
    message,
    { values, status = null, retryAfter = null, mayBeSaved = false } = {},
  ) {
    super(code, message, values);
    this.name = 'ApiError';
    Object.assign(this, { status, retryAfter, mayBeSaved });
  }
}

export const foreignReply = () =>
  new ApiError(
    'foreign_reply',
    'Something other than your server answered. This Wi-Fi may need a login.',
  );

export const signedOut = () => new ApiError('signed_out', 'Sign in again to go on.');

export const plainHttp = () =>
  new ApiError(
    'plain_http',
    'The server’s address starts with http, and this app only reaches https. Use the address in a browser, or ask whoever runs the server to turn on https.',
  );

const UNANSWERED = {
  offline: 'No answer came, so this may have been saved. Try again with a signal to find out.',
  server_error: 'The server has a problem, and this may have been saved. Try again to find out.',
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
    return new ApiError('offline', 'The connection is too slow: no answer came in time.');
  }
  if (!response) return new ApiError('offline', 'No connection. This needs a signal.');
  const { status, data } = response;
  if (status >= 500 && !PASSING_TROUBLE.includes(data?.error)) {
    return new ApiError('server_error', 'The server has a problem. Try again in a moment.');
  }
  // A call for a file gets its refusal unparsed too, and a 401 must still renew the sign-in.
  if (response.config?.responseType && /json/.test(response.headers['content-type'])) {
    const message = status === 403 ? 'Not allowed' : 'The server does not have this file.';
    return new ApiError('file_refused', message, { status });
  }
  if (!isOurRefusal(data)) {
    return status === 403 ? new ApiError('foreign_reply', 'Not allowed') : foreignReply();
  }
  return new ApiError(data.error, data.message, {
    status,
    values: data.values,
    retryAfter: data.retryAfter,
  });
}

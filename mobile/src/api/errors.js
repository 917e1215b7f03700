/** A failed call. `message` is ready to show; `status` is set only when our server itself refused. */
export class ApiError extends Error {
  constructor(code, message, { status = null, retryAfter = null } = {}) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, { code, status, retryAfter });
  }
}

export const foreignReply = () =>
  new ApiError(
    'foreign_reply',
    'Something other than your server answered. This Wi-Fi may need a login.',
  );

export const signedOut = () => new ApiError('signed_out', 'Sign in again to go on.');

// Proxies and gateways refuse in JSON too, as in `{"error": "Not Found"}`.
const isOurRefusal = (data) => typeof data?.error === 'string' && /^[a-z_]+$/.test(data.error);

export function apiErrorFrom({ code, response }) {
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') {
    return new ApiError('offline', 'The connection is too slow: no answer came in 15 seconds.');
  }
  if (!response) return new ApiError('offline', 'No connection. This needs a signal.');
  const { status, data } = response;
  if (status >= 500) {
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
  const message = status === 403 && data.error !== 'deactivated' ? 'Not allowed' : data.message;
  return new ApiError(data.error, message, { status, retryAfter: data.retryAfter });
}

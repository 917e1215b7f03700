import { Mutex } from 'async-mutex';
import axios from 'axios';

import { apiErrorFrom, asFailedWrite, foreignReply, signedOut } from './errors.js';

const TIMEOUT_MS = 15_000;

function bodyOf({ status, data, config }) {
  const expectsJson = status !== 204 && !config.responseType;
  if (expectsJson && (typeof data !== 'object' || data === null)) throw foreignReply();
  return data;
}

/**
 * The app's one HTTP client. Calls resolve with the reply's body and reject with an ApiError.
 * `tokenStore` reads and writes `{userId, token, refreshToken}`; it is read for each call, since
 * another browser tab may have changed it. These options join axios's own:
 *
 * - `anonymous` sends no token, and `asUser` refuses to go out under anyone else's sign-in.
 * - `repeatable` marks a write that is harmless twice. With no answer, it is sent again to find out.
 * - `savesNothing` marks a POST that is no write, so that its failure is not "may have been saved".
 */
export function createClient({ tokenStore, isOffline = () => false, ...axiosOptions }) {
  const http = axios.create({ timeout: TIMEOUT_MS, ...axiosOptions });
  const tokenWrites = new Mutex();
  const refreshes = new Map();
  const failureListeners = new Set();
  let onExpired = () => {};

  const send = (config, tokens) =>
    http
      .request({
        ...config,
        headers: { ...config.headers, ...(tokens && { Authorization: `Bearer ${tokens.token}` }) },
      })
      .then(bodyOf, (error) => Promise.reject(apiErrorFrom(error)));

  async function tokensOf(userId) {
    const tokens = await tokenStore.read();
    if (tokens && (!userId || tokens.userId === userId)) return tokens;
    if (userId) onExpired(userId);
    throw signedOut();
  }

  // A sign-out or a new sign-in during the refresh must not be overwritten by its reply.
  const replaceTokens = (old, next) =>
    tokenWrites.runExclusive(async () => {
      const stored = await tokenStore.read();
      if (stored?.refreshToken === old.refreshToken) await tokenStore.write(next);
    });

  async function renew(old) {
    const stored = await tokensOf(old.userId);
    if (stored.token !== old.token) return stored;
    const data = { refreshToken: old.refreshToken };
    // Only our server's own word ends a sign-in: a gateway in front of it can answer 401 too.
    const next = await send({ method: 'post', url: '/auth/refresh', data }).catch((error) =>
      error.code === 'invalid_token' ? null : Promise.reject(error),
    );
    if (next && !next.refreshToken) throw foreignReply();
    await replaceTokens(old, next);
    return tokensOf(old.userId);
  }

  function renewOnce(old) {
    if (!refreshes.has(old.token)) {
      refreshes.set(
        old.token,
        renew(old).finally(() => refreshes.delete(old.token)),
      );
    }
    return refreshes.get(old.token);
  }

  async function request({ anonymous, asUser, ...config }) {
    if (anonymous) return send(config);
    const tokens = await tokensOf(asUser);
    try {
      return await send(config, tokens);
    } catch (error) {
      if (error.status !== 401) throw error;
      return send(config, await renewOnce(tokens));
    }
  }

  async function write({ repeatable, savesNothing, ...config }) {
    const wasOffline = isOffline();
    try {
      return await request(config);
    } catch (error) {
      if (savesNothing || (wasOffline && isOffline())) throw error;
      const failure = asFailedWrite(error);
      if (!repeatable || !failure.mayBeSaved) throw failure;
      return request(config).catch((again) => Promise.reject(again.status ? again : failure));
    }
  }

  function announce(error) {
    failureListeners.forEach((listener) => listener(error));
    throw error;
  }

  return {
    get: (url, config) => request({ ...config, method: 'get', url }).catch(announce),
    post: (url, data = {}, config) =>
      write({ ...config, method: 'post', url, data }).catch(announce),
    /** `listener(error)` hears of every failed call. Returns a function that stops it. */
    onFailure(listener) {
      failureListeners.add(listener);
      return () => failureListeners.delete(listener);
    },
    readTokens: () => tokenStore.read(),
    setTokens: (tokens) => tokenWrites.runExclusive(() => tokenStore.write(tokens)),
    /** `listener(userId)` hears when that user's sign-in turns out to have ended. */
    onExpired: (listener) => (onExpired = listener),
  };
}

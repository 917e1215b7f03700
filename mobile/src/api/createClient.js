import { Mutex } from 'async-mutex';
import axios from 'axios';

import { apiErrorFrom, asFailedWrite, foreignReply, plainHttp, signedOut } from './errors.js';

const TIMEOUT_MS = 15_000;
// These would have met the first try too. A 403 would not, if that try took the caller's own rights.
const REFUSALS_OF_THE_BODY = [400, 404, 409, 410];

function bodyOf({ status, data, config }) {
  const expectsJson = status !== 204 && !config.responseType;
  if (expectsJson && (typeof data !== 'object' || data === null)) throw foreignReply();
  return data;
}

/**
 * The app's one HTTP client. Calls resolve with the reply's body and reject with an ApiError.
 * `readServer()` gives the chosen server, and `tokenStore` reads and writes that server's
 * `{userId, token, refreshToken}`. A call keeps to the server that it began with, so no token or
 * body reaches another. Tokens are read for each call, since another browser tab may have changed
 * them. These options join axios's own:
 *
 * - `server` sends the call to another than the chosen one.
 * - `anonymous` sends no token, and `asUser` refuses to go out under anyone else's sign-in.
 * - `repeatable` marks a write that is harmless twice. With no answer, it is sent again to find out.
 * - `savesNothing` marks a POST that is no write, so that its failure is not "may have been saved".
 */
export function createClient({
  tokenStore,
  readServer = async () => ({}),
  isOffline = () => false,
  isBlockedAsPlainHttp = () => false,
  ...axiosOptions
}) {
  const tokenWrites = new Mutex();
  const refreshes = new Map();
  const failureListeners = new Set();
  let onExpired = () => {};

  const send = ({ address }, config, tokens) =>
    axios
      .request({
        timeout: TIMEOUT_MS,
        ...axiosOptions,
        ...config,
        ...(address && { baseURL: address }),
        headers: { ...config.headers, ...(tokens && { Authorization: `Bearer ${tokens.token}` }) },
      })
      .then(bodyOf, (error) => {
        throw !error.response && isBlockedAsPlainHttp(address) ? plainHttp() : apiErrorFrom(error);
      });

  async function tokensOf(server, userId) {
    const tokens = await tokenStore.read(server);
    if (tokens && (!userId || tokens.userId === userId)) return tokens;
    if (userId) onExpired(userId);
    throw signedOut();
  }

  // A sign-out or a new sign-in during the refresh must not be overwritten by its reply.
  const replaceTokens = (server, old, next) =>
    tokenWrites.runExclusive(async () => {
      const stored = await tokenStore.read(server);
      if (stored?.refreshToken === old.refreshToken) await tokenStore.write(next, server);
    });

  async function renew(server, old) {
    const stored = await tokensOf(server, old.userId);
    if (stored.token !== old.token) return stored;
    const data = { refreshToken: old.refreshToken };
    // Only our server's own word ends a sign-in: a gateway in front of it can answer 401 too.
    const next = await send(server, { method: 'post', url: '/auth/refresh', data }).catch(
      (error) => (error.code === 'invalid_token' ? null : Promise.reject(error)),
    );
    if (next && !next.refreshToken) throw foreignReply();
    await replaceTokens(server, old, next);
    return tokensOf(server, old.userId);
  }

  function renewOnce(server, old) {
    if (!refreshes.has(old.token)) {
      refreshes.set(
        old.token,
        renew(server, old).finally(() => refreshes.delete(old.token)),
      );
    }
    return refreshes.get(old.token);
  }

  async function request(server, { anonymous, asUser, ...config }) {
    if (anonymous) return send(server, config);
    const tokens = await tokensOf(server, asUser);
    try {
      return await send(server, config, tokens);
    } catch (error) {
      if (error.status !== 401) throw error;
      return send(server, config, await renewOnce(server, tokens));
    }
  }

  async function write(server, { repeatable, savesNothing, ...config }) {
    const wasOffline = isOffline();
    try {
      return await request(server, config);
    } catch (error) {
      if (savesNothing || (wasOffline && isOffline())) throw error;
      const failure = asFailedWrite(error);
      if (!repeatable || !failure.mayBeSaved) throw failure;
      return request(server, config).catch((again) => {
        throw REFUSALS_OF_THE_BODY.includes(again.status) ? again : failure;
      });
    }
  }

  async function call(how, { server, ...config }) {
    try {
      return await how(server ?? (await readServer()), config);
    } catch (error) {
      failureListeners.forEach((listener) => listener(error, config));
      throw error;
    }
  }

  return {
    get: (url, config) => call(request, { ...config, method: 'get', url }),
    post: (url, data = {}, config) => call(write, { ...config, method: 'post', url, data }),
    readServer,
    readTokens: async () => tokenStore.read(await readServer()),
    setTokens: (tokens) =>
      tokenWrites.runExclusive(async () => tokenStore.write(tokens, await readServer())),
    /** `listener(userId)` hears when that user's sign-in turns out to have ended. */
    onExpired: (listener) => (onExpired = listener),
    /** `listener(error, config)` hears of every failed call. Returns a function that stops it. */
    onFailure(listener) {
      failureListeners.add(listener);
      return () => failureListeners.delete(listener);
    },
  };
}

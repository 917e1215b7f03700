import { Mutex } from 'async-mutex';
import { fields } from '@team-attendance/rules';

import { createEngine } from './createEngine.js';
import { createObservable } from './observable.js';
import { wipeSavedCopies } from './savedCopy.js';
import { readJson } from './storedJson.js';

// Kept apart from the tokens, so that punching works even when the secure store cannot be read.
const USER_KEY = 'signed-in-user';

/**
 * Who is signed in on this phone, and their engine (see `createEngine`).
 * Its state is `{loaded, user, engine, signInExpired}`.
 */
export function createDevice({ storage, calls, ...engineParts }) {
  const state = createObservable(
    { loaded: false, user: null, engine: null, signInExpired: false },
    (error) => engineParts.onSyncFailure(error, 'listener'),
  );
  const turns = new Mutex();

  async function loadEngine(userId) {
    const engine = createEngine({ ...engineParts, userId, storage, calls: calls.as(userId) });
    await engine.load();
    return engine;
  }

  async function pullOrThrow(engine) {
    const error = await engine.pull();
    if (error) throw error;
  }

  /** Reads the phone's storage: at launch, and again when another tab has written to it. */
  const load = () =>
    turns.runExclusive(async () => {
      const user = readJson(await storage.get(USER_KEY));
      const current = state.get();
      if (current.engine && current.user.id === user?.id) return current.engine.load();
      await current.engine?.stop();
      state.set({ loaded: true, user, engine: user && (await loadEngine(user.id)) });
    });

  async function wipe(leavingUserId) {
    await wipeSavedCopies(storage, leavingUserId);
    await engineParts.photoFiles.forgetSent();
  }

  /** The outbox stays, to be sent when its owner next signs in. */
  async function leave(signInExpired) {
    const { user, engine } = state.get();
    await storage.remove([USER_KEY]);
    await engine?.stop();
    state.set({ user: null, engine: null, signInExpired });
    await wipe(signInExpired ? null : user?.id);
  }

  async function enter(tokens, email) {
    await wipe(null);
    await calls.setTokens(tokens);
    const user = { id: tokens.userId, email: fields.email(email) };
    const engine = await loadEngine(user.id);
    try {
      await pullOrThrow(engine);
      await storage.set(USER_KEY, JSON.stringify(user));
    } catch (error) {
      await engine.stop();
      throw error;
    }
    state.set({ user, engine, signInExpired: false });
    engine.sync();
  }

  const signIn = (credentials) =>
    turns.runExclusive(async () => enter(await calls.signIn(credentials), credentials.email));

  // If an earlier try made the account but lost the reply, the same password signs in to it.
  const signUpOrIn = (credentials) =>
    calls.signUp(credentials).catch((error) => {
      if (error.code !== 'email_taken') throw error;
      return calls.signIn(credentials).catch(() => Promise.reject(error));
    });

  const signUp = (credentials) =>
    turns.runExclusive(async () => enter(await signUpOrIn(credentials), credentials.email));

  const signOut = () =>
    turns.runExclusive(async () => {
      await leave(false);
      const tokens = await calls.readTokens();
      await calls.setTokens(null);
      // With no signal the token lapses on the server by itself.
      if (tokens) calls.endSignIn(tokens.refreshToken).catch(() => {});
    });

  calls.onExpired((userId) =>
    turns
      .runExclusive(async () => {
        // A new password or another tab may have brought fresh tokens since the refusal.
        const hasEnded = (await calls.readTokens())?.userId !== userId;
        if (hasEnded && state.get().user?.id === userId) await leave(true);
      })
      // The next call finds the same and reports it again.
      .catch(() => {}),
  );

  /** Resolves only once the team's settings, sites and vehicles are saved for use offline. */
  const changeTeam = (name) => async (body) => {
    const { user, engine } = state.get();
    const reply = await calls.as(user.id)[name](body);
    await pullOrThrow(engine);
    return reply;
  };

  // In turn, so that a call refused with the old tokens cannot sign out before the new ones are saved.
  const setPassword = (passwords) =>
    turns.runExclusive(async () =>
      calls.setTokens(await calls.as(state.get().user.id).setPassword(passwords)),
    );

  /** The signed-in user's engine, or null. For widgets and background work, which have no screen. */
  async function openEngine() {
    if (!state.get().loaded) await load();
    return state.get().engine;
  }

  return {
    getState: state.get,
    subscribe: state.subscribe,
    load,
    openEngine,
    signIn,
    signUp,
    signOut,
    setPassword,
    createTeam: changeTeam('createTeam'),
    joinTeam: changeTeam('joinTeam'),
    discardTeam: changeTeam('discardTeam'),
  };
}

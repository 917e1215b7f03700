import { Mutex } from 'async-mutex';
import { fields, Refusal } from '@team-attendance/rules';

import * as changes from '../account/accountChanges.js';
import { createEngine } from './createEngine.js';
import { createObservable } from './observable.js';
import { wipeSavedCopies } from './savedCopy.js';
import { readJson } from './storedJson.js';

// Kept apart from the tokens, so that punching works even when the secure store cannot be read.
const USER_KEY = 'signed-in-user';

/**
 * Who is signed in on this phone, and their engine (see `createEngine`).
 * Its state is `{loaded, server, user, engine, signInExpired}`. `storage` is the chosen server's own.
 */
export function createDevice({ storage, calls, ...engineParts }) {
  const state = createObservable(
    { loaded: false, server: null, user: null, engine: null, signInExpired: false },
    (error) => engineParts.onSyncFailure(error, 'listener'),
  );
  const turns = new Mutex();

  async function loadEngine(userId) {
    const engine = createEngine({ ...engineParts, userId, storage, calls: calls.as(userId) });
    await engine.load();
    return engine;
  }

  // The scope tells a widget's taps from those of the same account on a copy of the server.
  const showUser = (user, server = state.get().server) => user && { ...user, scope: server?.scope };

  /** Reads the phone's storage: at launch, and again when another tab has written to it. */
  const load = () =>
    turns.runExclusive(async () => {
      const server = await calls.readServer();
      const user = readJson(await storage.get(USER_KEY));
      const current = state.get();
      if (current.engine && current.user.id === user?.id) return current.engine.load();
      await current.engine?.stop();
      const engine = user && (await loadEngine(user.id));
      state.set({ loaded: true, server, user: showUser(user, server), engine });
    });

  async function wipe(leavingUserId) {
    await wipeSavedCopies(storage, leavingUserId);
    await engineParts.photoFiles.forgetSent();
  }

  /** The outbox stays, to be sent when its owner next signs in. For `keepsLog`, see `wipeSavedCopies`. */
  async function leave({ signInExpired = false, keepsLog = signInExpired } = {}) {
    const { user, engine } = state.get();
    await storage.remove([USER_KEY]);
    await engine?.stop();
    state.set({ user: null, engine: null, signInExpired });
    await wipe(keepsLog ? null : user?.id);
  }

  async function enter({ email, ...tokens }, onEntering) {
    await wipe(null);
    await calls.setTokens(tokens);
    const user = { id: tokens.userId, email: fields.accountEmail(email) };
    const engine = await loadEngine(user.id);
    try {
      await changes.pullOrThrow(engine);
      await storage.set(USER_KEY, JSON.stringify(user));
    } catch (error) {
      await engine.stop();
      throw error;
    }
    onEntering?.();
    state.set({ user: showUser(user), engine, signInExpired: false });
    engine.sync();
  }

  const enterBy = (call) => (credentials) =>
    turns.runExclusive(async () =>
      enter({ ...(await call(credentials)), email: credentials.email }),
    );

  // If an earlier try made the account but lost the reply, the same password signs in to it.
  const signUpOrIn = (credentials) =>
    calls.signUp(credentials).catch((error) => {
      if (error.code !== 'email_taken') throw error;
      return calls.signIn(credentials).catch(() => Promise.reject(error));
    });

  /** Resolves with the account's address. `onEntering()` runs just before the user is signed in. */
  const recover = (proof, onEntering) =>
    turns.runExclusive(async () => {
      const reply = await calls.recover(proof);
      await enter(reply, onEntering);
      return reply.email;
    });

  const signOut = () =>
    turns.runExclusive(async () => {
      // With no team, a log is that of a membership which the server has lost.
      const { profile, log } = state.get().engine?.getState() ?? {};
      await leave({ keepsLog: Boolean(log?.punches.length && !profile.member) });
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
        if (hasEnded && state.get().user?.id === userId) await leave({ signInExpired: true });
      })
      // The next call finds the same and reports it again.
      .catch(() => {}),
  );

  /** `store()` makes another server the chosen one. The outboxes of each stay where they are. */
  const changeServer = (store) =>
    turns.runExclusive(async () => {
      if (state.get().user)
        throw new Refusal('signed_in', 'Sign out before you change the server.');
      await store();
      state.set({ server: await calls.readServer(), signInExpired: false });
    });

  const signedIn = () => ({
    engine: state.get().engine,
    calls: calls.accountOf(state.get().user.id),
  });

  // In turn, so that a call refused with the old tokens cannot sign out before the new ones are saved.
  const setPassword = (passwords) =>
    turns.runExclusive(async () =>
      calls.setTokens(await changes.setPassword(signedIn(), passwords)),
    );

  /** Resolves with the address as it was stored. */
  const setEmail = (credentials) =>
    turns.runExclusive(async () => {
      const { user } = await signedIn().calls.setEmail(credentials);
      await storage.set(USER_KEY, JSON.stringify(user));
      state.set({ user: showUser(user) });
      await state.get().engine.pull();
      return user.email;
    });

  // In turn, so that the end of this sign-in is not taken for an expiry.
  const deleteAccount = (password) =>
    turns.runExclusive(async () => {
      await changes.deleteAccount(signedIn(), password);
      await leave();
      await calls.setTokens(null);
    });

  let opening = null;

  /** The signed-in user's engine, or null. Storage is read once, however many ask at launch. */
  async function openEngine() {
    if (!state.get().loaded) await (opening ??= load().finally(() => (opening = null)));
    return state.get().engine;
  }

  return {
    getState: state.get,
    subscribe: state.subscribe,
    load,
    openEngine,
    changeServer,
    signIn: enterBy(calls.signIn),
    signUp: enterBy(signUpOrIn),
    recover,
    signOut,
    setPassword,
    setEmail,
    deleteAccount,
    createTeam: (team) => changes.createTeam(signedIn(), team),
    joinTeam: (invite) => changes.joinTeam(signedIn(), invite),
    leaveTeam: () => changes.leaveTeam(signedIn()),
    discardTeam: () => changes.discardTeam(signedIn()),
  };
}

import { fields } from '@team-attendance/rules';

import { createObservable } from '../sync/observable.js';
import { wipeSavedCopies } from '../sync/savedCopy.js';
import { readJson } from '../sync/storedJson.js';
import { pullOrThrow } from './accountChanges.js';
import { createEngine } from './createEngine.js';
import { forgetDeletedAccounts } from './deletedAccounts.js';

// Kept apart from the tokens, so that punching works even when the secure store cannot be read.
const USER_KEY = 'signed-in-user';

/**
 * Holds whoever is signed in on this phone, and starts and stops their engine (see `createEngine`).
 * Its state is `{loaded, server, user, engine, signInExpired}`. The caller makes one change at a time.
 */
export function createSeat({ storage, calls, prepare = () => {}, ...engineParts }) {
  const state = createObservable(
    { loaded: false, server: null, user: null, engine: null, signInExpired: false },
    (error) => engineParts.onSyncFailure(error, 'listener'),
  );

  async function loadEngine(userId) {
    const engine = createEngine({ ...engineParts, userId, storage, calls: calls.as(userId) });
    await engine.load();
    return engine;
  }

  // The scope tells a widget's taps from those of the same account on a copy of the server.
  const showUser = (user, server = state.get().server) => user && { ...user, scope: server?.scope };

  /** Reads the phone's storage: at launch, and again when another tab has written to it. */
  async function load() {
    const [server] = await Promise.all([calls.readServer(), prepare()]);
    const user = readJson(await storage.get(USER_KEY));
    const current = state.get();
    if (current.engine && current.user.id === user?.id) return current.engine.load();
    await current.engine?.stop();
    const engine = user && (await loadEngine(user.id));
    state.set({ loaded: true, server, user: showUser(user, server), engine });
  }

  async function wipe(leaver) {
    await wipeSavedCopies(storage, leaver);
    await engineParts.photoFiles.forgetSent();
  }

  /** The outbox stays, to be sent when its owner next signs in. For `keepsLog`, see `wipeSavedCopies`. */
  async function leave({ signInExpired = false, keepsLog = signInExpired, isDeleted } = {}) {
    const { user, engine } = state.get();
    await storage.remove([USER_KEY]);
    await engine?.stop();
    state.set({ user: null, engine: null, signInExpired });
    await wipe({ leavingUserId: keepsLog ? null : user?.id, isDeleted });
  }

  const forgetDeleted = (presentUserId) =>
    forgetDeletedAccounts({ storage, calls, photoFiles: engineParts.photoFiles }, presentUserId);

  /** For a sign-in that the server has ended. That of a deleted account has not just expired. */
  async function expire() {
    const { id } = state.get().user;
    await leave({ signInExpired: true });
    if ((await forgetDeleted()).includes(id)) state.set({ signInExpired: false });
  }

  async function enter({ email, ...tokens }, onEntering) {
    await wipe();
    await forgetDeleted(tokens.userId);
    await calls.setTokens(tokens);
    const user = { id: tokens.userId, email: fields.accountEmail(email) };
    const engine = await loadEngine(user.id);
    try {
      await pullOrThrow(engine);
      await storage.set(USER_KEY, JSON.stringify(user));
    } catch (error) {
      await engine.stop();
      throw error;
    }
    onEntering?.();
    state.set({ user: showUser(user), engine, signInExpired: false });
    engine.sync();
  }

  async function saveUser(user) {
    await storage.set(USER_KEY, JSON.stringify(user));
    state.set({ user: showUser(user) });
  }

  return { state, load, enter, leave, expire, saveUser };
}

import { Mutex } from 'async-mutex';
import { Refusal } from '@team-attendance/rules';

import * as changes from './accountChanges.js';
import { createSeat } from './seat.js';

/**
 * Signing in and out of this phone, and changing the account, one at a time. Its state is the
 * seat's (see `createSeat`). `storage` is the chosen server's own.
 */
export function createDevice(parts) {
  const { calls } = parts;
  const seat = createSeat(parts);
  const { state, enter, leave } = seat;
  const turns = new Mutex();

  const load = () => turns.runExclusive(seat.load);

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
        if (hasEnded && state.get().user?.id === userId) await seat.expire();
      })
      // The next call finds the same and reports it again.
      .catch(() => {}),
  );

  /** `store()` makes another server the chosen one. The outboxes of each stay where they are. */
  const changeServer = (store) =>
    turns.runExclusive(async () => {
      if (state.get().user) throw new Refusal('signed_in', 'account:sign_out_first');
      await store();
      state.set({ server: await calls.readServer(), signInExpired: false });
    });

  const signedIn = () => ({
    engine: state.get().engine,
    calls: calls.accountOf(state.get().user.id),
  });

  // In turn, so that a call refused with the old tokens cannot sign out before the new ones are saved.
  const setPassword = (passwords) =>
    turns.runExclusive(async () => calls.setTokens(await signedIn().calls.setPassword(passwords)));

  /** Resolves with the address as it was stored. */
  const setEmail = (credentials) =>
    turns.runExclusive(async () => {
      const { user } = await signedIn().calls.setEmail(credentials);
      await seat.saveUser(user);
      await state.get().engine.pull();
      return user.email;
    });

  // In turn, so that the end of this sign-in is not taken for an expiry.
  const deleteAccount = (password, options) =>
    turns.runExclusive(async () => {
      await changes.deleteAccount(signedIn(), { password, ...options });
      await leave({ isDeleted: true });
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
    reopenTeam: () => changes.reopenTeam(signedIn()),
    discardTeam: () => changes.discardTeam(signedIn()),
  };
}

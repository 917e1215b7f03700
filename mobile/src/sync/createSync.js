import { Mutex } from 'async-mutex';

import { createClockWatch } from './clockWatch.js';
import { refuseUnsaved } from './notSaved.js';
import { createObservable } from './observable.js';
import { createOutbox } from './outbox.js';
import { leadsCrew, pullCrew } from './pull/crew.js';
import { pull } from './pull/index.js';
import { createQueue } from './queue.js';
import { createRetryLoop } from './retryLoop.js';
import { createSavedCopy, emptySavedCopy } from './savedCopy.js';
import { sendChanges } from './sendChanges.js';
import { sendPunches } from './sendPunches.js';

/**
 * One signed-in user's outbox, saved copy and senders. Its state is `{profile, log, crew, prefs, entries,
 * settling, waitReason}`, where `waitReason` is the error that holds entries back, or null.
 * `parts` is what actions are built from.
 */
export function createSync({ userId, storage, calls, clock, newId, photoFiles, onSyncFailure }) {
  const state = createObservable(
    { ...emptySavedCopy(), entries: [], settling: false, waitReason: null },
    (error) => onSyncFailure(error, 'listener'),
  );
  const writes = new Mutex();
  let stopped = false;
  // Once its user has signed out, a late reply must not write their data back.
  const inTurn = (write) =>
    writes.runExclusive(() => (stopped ? Promise.reject(new Error('Signed out')) : write()));
  const outbox = createOutbox({ userId, storage, state, clock, inTurn });
  const saved = createSavedCopy({ userId, storage, state, inTurn });
  const clockWatch = createClockWatch({ userId, storage, outbox, clock, inTurn });
  const parts = { clockWatch, userId, storage, state, outbox, saved, calls, clock, photoFiles };

  const errors = {};
  function lane(name, work) {
    function onOutcome(error) {
      if (error && error.code !== errors[name]?.code) onSyncFailure(error, name);
      errors[name] = error;
      state.set({ waitReason: errors.punches ?? errors.changes ?? errors.photos ?? null });
    }
    return createRetryLoop({ work, onOutcome, clock });
  }

  /** A lane that sends entries, and then has the phone learn what they changed. */
  const sendingLane = (name, work) =>
    lane(name, async () => {
      const { log, crew } = state.get();
      try {
        await work();
      } finally {
        if (state.get().log.revision !== log.revision) lanes.pull.run();
        if (state.get().crew.revision !== crew.revision) lanes.crew.run();
      }
    });

  // Separate lanes, so that a slow photo or a refused note never delays a punch.
  const lanes = {
    punches: sendingLane('punches', async () => {
      const fixWait = await sendPunches(parts);
      if (fixWait !== null) clock.setTimeout(lanes.punches.run, fixWait + 1);
      if (outbox.waiting('changes').length > 0) lanes.changes.run();
    }),
    changes: sendingLane('changes', () => sendChanges('changes', parts)),
    photos: sendingLane('photos', () => sendChanges('photos', parts)),
    pull: lane('pull', async () => {
      const led = leadsCrew(state.get().profile.member);
      if (await pull(parts)) send();
      clockWatch.noteContact();
      // A weak signal comes back with no word from the phone's network, and this reply shows that it has.
      if (errors.punches?.code === 'offline') lanes.punches.run();
      // So a lead who signs in has their crew before their first tap.
      const error = leadsCrew(state.get().profile.member) !== led && (await lanes.crew.run());
      if (error) throw error;
    }),
    crew: lane('crew', async () => {
      if (await pullCrew(parts)) send();
    }),
  };

  const send = () =>
    Promise.all([
      lanes.punches.run().then(lanes.changes.run),
      lanes.changes.run(),
      lanes.photos.run(),
    ]);

  /** Sends and pulls once. Never rejects: what fails is tried again. */
  async function sync() {
    await Promise.all([send(), lanes.pull.run().then(lanes.crew.run)]);
  }

  /** For an entry that was set aside, once the member has read why. */
  async function discard(entryId) {
    const entry = state.get().entries.find(({ id }) => id === entryId);
    await outbox.drop([entryId]);
    if (entry?.kind === 'photo') await photoFiles.remove(entryId);
  }

  /** Saves the `org` or `member` that a write answered with, so that it shows with no signal. */
  async function confirmProfile(reply) {
    await saved.confirmProfile(reply);
    lanes.pull.run().then(lanes.crew.run);
  }

  // The outbox is read first: another tab confirms an entry in the log before dropping it.
  const load = () =>
    inTurn(async () => {
      const entries = await outbox.read();
      const [copy] = await Promise.all([saved.read(), clockWatch.load()]);
      state.set({ entries, ...copy });
    });

  function stop() {
    stopped = true;
    Object.values(lanes).forEach((each) => each.stop());
    return writes.waitForUnlock();
  }

  const onUnsaved = (error) => refuseUnsaved(error, onSyncFailure);
  const queue = createQueue({ state, outbox, newId, send, onUnsaved });
  const remember = (changes) =>
    saved.update('prefs', (prefs) => ({ ...prefs, ...changes })).catch(onUnsaved);

  return {
    parts: { ...parts, newId, send, queue, remember, onUnsaved },
    getState: state.get,
    subscribe: state.subscribe,
    load,
    sync,
    remember,
    discard,
    confirmProfile,
    /** Resolves with the error, or null. */
    pull: lanes.pull.run,
    stop,
  };
}

import { MAX_BATCH, toInstant } from '@team-attendance/rules';

import { awaitsFix } from './kinds/punches.js';
import { isFaultOfBody, noVerdict } from './verdicts.js';

/** Runs of whole entries of one member, each small enough for one call. */
function batchesOf(entries) {
  const batches = [];
  let size = 0;
  for (const entry of entries) {
    size += entry.punches.length;
    if (size > MAX_BATCH || batches.at(-1)?.[0].memberId !== entry.memberId) {
      batches.push([]);
      size = entry.punches.length;
    }
    batches.at(-1).push(entry);
  }
  return batches;
}

const punchesToSend = ({ punches, clockWentBack }) =>
  clockWentBack ? punches.map((punch) => ({ ...punch, clockWentBack })) : punches;

/**
 * A relabelling that names the site of an entry, if the server stored it with none. It has lost that
 * site, or takes no more typed ones: then it refuses this, and the member sees the name and why.
 */
function siteRescueOf({ id, memberId, owner, siteName: listedName, punches }, stored) {
  const [sent, punch] = [punches.at(-1), stored.at(-1)];
  const siteName = sent.siteName ?? listedName;
  if (!siteName || !sent.siteId || punch.siteId || punch.editedBy) return [];
  const details = { siteId: sent.siteId };
  return [{ id, memberId, owner, siteName, kind: 'details', punchId: sent.id, details }];
}

/** Sends the waiting punches in order. Resolves with how long the next one still waits for its fix. */
export async function sendPunches({ state, outbox, saved, calls, clock, clockWatch }) {
  async function settle(batch, results) {
    const byId = new Map((Array.isArray(results) ? results : []).map((each) => [each?.id, each]));
    const storedOf = ({ punches }) => punches.map(({ id }) => byId.get(id)?.punch);
    const done = batch.filter((entry) => storedOf(entry).every(Boolean));
    if (done.length > 0) {
      // The log first: a kill between the two steps then repeats a send, which is harmless.
      await saved.confirmPunches(
        batch[0].memberId,
        done.flatMap(storedOf),
        done.flatMap(({ punches }) => punches),
      );
      // Each takes its entry's id, and so its place.
      const rescues = done.flatMap((entry) => siteRescueOf(entry, storedOf(entry)));
      for (const rescue of rescues) await outbox.add(rescue);
      const isRescued = (id) => rescues.some((rescue) => rescue.id === id);
      await outbox.drop(done.map(({ id }) => id).filter((id) => !isRescued(id)));
    }
    for (const entry of batch.filter((each) => !done.includes(each))) {
      const verdicts = entry.punches.map(({ id }) => byId.get(id));
      const invalid = verdicts.find((verdict) => verdict?.rejectReason === 'invalid');
      if (!invalid) throw noVerdict();
      // The server has not lost it after all, but holds it under the earlier membership.
      const isHeld = invalid.code === 'id_taken' && entry.punches[0].restored;
      if (isHeld) await outbox.drop([entry.id]);
      else await outbox.setAside(entry.id, { code: 'invalid', message: invalid.message });
    }
  }

  async function send(batch) {
    try {
      const { results } = await calls.sendPunches({
        memberId: batch[0].memberId,
        sentAt: toInstant(clock.now()),
        punches: batch.flatMap(punchesToSend),
      });
      await settle(batch, results);
    } catch (error) {
      if (!isFaultOfBody(error)) throw error;
      if (batch.length === 1) return outbox.setAside(batch[0].id, error);
      // Halving finds the one entry that spoils a batch.
      const half = Math.ceil(batch.length / 2);
      await send(batch.slice(0, half));
      await send(batch.slice(half));
    }
  }

  /** A pull can confirm what a lost reply did not. Sent after a restore, it would undo a void or a correction. */
  async function dropCorrected() {
    const { punches } = state.get().log;
    const isCorrected = ({ id, restored }) =>
      !restored && punches.some((punch) => punch.editedBy && punch.id === id);
    const done = outbox.waiting('punches').filter((entry) => entry.punches.every(isCorrected));
    if (done.length > 0) await outbox.drop(done.map(({ id }) => id));
  }

  await dropCorrected();
  await clockWatch.check();
  const entries = outbox.waiting('punches');
  const held = entries.find((entry) => awaitsFix(entry, clock.now()));
  let forbidden = null;
  for (const batch of batchesOf(held ? entries.slice(0, entries.indexOf(held)) : entries)) {
    // A 403 concerns one membership; the entries of another can still go.
    await send(batch).catch((error) =>
      error.status === 403 ? (forbidden = error) : Promise.reject(error),
    );
  }
  if (forbidden) throw forbidden;
  return held ? Math.max(0, held.fixDueAt - clock.now()) : null;
}

import { MAX_BATCH, Refusal, toInstant } from '@team-attendance/rules';

import { awaitsFix } from './kinds/punches.js';
import { isFaultOfBody, noVerdict } from './verdicts.js';

const isForCrew = ({ kind }) => kind === 'crew_punches';

/** Runs of whole entries of one sender and kind, each small enough for one call if an entry is. */
function batchesOf(entries) {
  const batches = [];
  let size = 0;
  for (const entry of entries) {
    const first = batches.at(-1)?.[0];
    size += entry.punches.length;
    if (size > MAX_BATCH || first?.memberId !== entry.memberId || first.kind !== entry.kind) {
      batches.push([]);
      size = entry.punches.length;
    }
    batches.at(-1).push(entry);
  }
  return batches;
}

const olderServer = () => new Refusal('older_server', 'server:too_old_for_crews');

const punchesToSend = ({ punches, clockWentBack }) =>
  clockWentBack ? punches.map((punch) => ({ ...punch, clockWentBack })) : punches;

/**
 * A relabelling that names the site of an entry, if the server stored it with none. It has lost that
 * site, or takes no more typed ones: then it refuses this, and the member sees the name and why.
 */
function siteRescueOf(entry, stored) {
  const { id, memberId, owner, punches } = entry;
  const { siteId, siteName = entry.siteName } = punches.at(-1);
  const lacksIt = (sent, at) =>
    sent.siteId === siteId && !stored[at].siteId && !stored[at].editedBy;
  const punchIds = siteId && siteName ? punches.filter(lacksIt).map((punch) => punch.id) : [];
  if (punchIds.length === 0) return [];
  const change = isForCrew(entry)
    ? { kind: 'crew_details', punchIds }
    : { kind: 'details', punchId: punchIds.at(-1) };
  return [{ id, memberId, owner, siteName, ...change, details: { siteId } }];
}

/** Sends the waiting punches in order. Resolves with how long the next one still waits for its fix. */
export async function sendPunches({ state, outbox, saved, calls, clock, clockWatch }) {
  /** The others of a crew have their punches, so only those that were refused are set aside. */
  async function refuse(entry, verdicts) {
    const invalid = verdicts.find((verdict) => verdict?.rejectReason === 'invalid');
    if (!invalid) throw noVerdict();
    // The server has not lost it after all, but holds it under the earlier membership.
    if (invalid.code === 'id_taken' && entry.punches[0].restored) return outbox.drop([entry.id]);
    const punches = entry.punches.filter((_, at) => !verdicts[at]?.punch);
    return outbox.setAside(entry.id, { ...invalid, code: 'invalid' }, { punches });
  }

  async function settle(batch, results) {
    const byId = new Map(results.map((each) => [each?.id, each]));
    const verdictsOf = ({ punches }) => punches.map(({ id }) => byId.get(id));
    const storedOf = (entry) => verdictsOf(entry).map((verdict) => verdict?.punch);
    const sent = batch.flatMap(({ punches }) => punches).filter(({ id }) => byId.get(id)?.punch);
    // The log first: a kill between the two steps then repeats a send, which is harmless.
    await saved.confirmPunches(batch[0].memberId, storedOf({ punches: sent }), sent);
    const done = batch.filter((entry) => storedOf(entry).every(Boolean));
    if (done.length > 0) {
      // Each takes its entry's id, and so its place.
      const rescues = done.flatMap((entry) => siteRescueOf(entry, storedOf(entry)));
      for (const rescue of rescues) await outbox.add(rescue);
      const isRescued = (id) => rescues.some((rescue) => rescue.id === id);
      await outbox.drop(done.map(({ id }) => id).filter((id) => !isRescued(id)));
    }
    for (const entry of batch) if (!done.includes(entry)) await refuse(entry, verdictsOf(entry));
  }

  /** A large crew that joins late in the day takes more than one call. */
  async function resultsOf(batch) {
    const call = isForCrew(batch[0]) ? calls.sendCrewPunches : calls.sendPunches;
    const [unsent, all] = [batch.flatMap(punchesToSend), []];
    while (unsent.length > 0) {
      const head = { memberId: batch[0].memberId, sentAt: toInstant(clock.now()) };
      const { results } = await call({ ...head, punches: unsent.splice(0, MAX_BATCH) });
      if (Array.isArray(results)) all.push(...results);
    }
    return all;
  }

  async function send(batch) {
    try {
      await settle(batch, await resultsOf(batch));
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
    const { log, crew } = state.get();
    const corrected = new Set(
      [...log.punches, ...crew.punches].filter(({ editedBy }) => editedBy).map(({ id }) => id),
    );
    const isCorrected = ({ id, restored }) => !restored && corrected.has(id);
    const done = outbox.waiting('punches').filter((entry) => entry.punches.every(isCorrected));
    if (done.length > 0) await outbox.drop(done.map(({ id }) => id));
  }

  await dropCorrected();
  await clockWatch.check();
  const entries = outbox.waiting('punches');
  const held = entries.find((entry) => awaitsFix(entry, clock.now()));
  let obstacle = null;
  for (const batch of batchesOf(held ? entries.slice(0, entries.indexOf(held)) : entries)) {
    // A 403 concerns one membership, and an older server only crews. The other entries can still go.
    await send(batch).catch((error) => {
      if (error.status === 403) obstacle = error;
      else if (error.status === 404 && isForCrew(batch[0])) obstacle = olderServer();
      else throw error;
    });
  }
  if (obstacle) throw obstacle;
  return held ? Math.max(0, held.fixDueAt - clock.now()) : null;
}

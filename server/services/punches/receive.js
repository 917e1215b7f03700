import { DATE_IS_FULL, DAY, judgeReceipt, readInstant, surplusOf } from '#rules';

import { idTaken } from '../../input/refusals.js';
import { datesAround, rewriteLog, saveMemberRow } from '../../punchLog/index.js';
import { findPunches } from '../../queries/punches.js';
import { keepNamesPastLimit, siteIdFor } from '../common/namedSites.js';
import { ownMembership } from '../common/whoseData.js';
import { alertAdmins } from './alerts.js';
import { createLogCommitter } from './commits.js';
import { readSentPunch } from './sentPunch.js';
import { countIfServerWasSlow, noteFuturePunches } from './slowClock.js';

const LONGEST_RUN = 3 * DAY;
const MAX_RUN_PUNCHES = 250;

/** A batch's good items in runs of a few days, each stored by itself, so that none replays much. */
function splitIntoRuns(items) {
  const firstById = new Map();
  for (const item of items) if (item.punch && !firstById.has(item.id)) firstById.set(item.id, item);
  const runs = [[]];
  for (const item of [...firstById.values()].sort((a, b) => a.time - b.time)) {
    const run = runs.at(-1);
    if (item.time - run[0]?.time > LONGEST_RUN || run.length === MAX_RUN_PUNCHES) runs.push([]);
    runs.at(-1).push(item);
  }
  return runs;
}

async function admit(writer, { punch, fix }, sentAt) {
  const { memberRow, org, labels, now } = writer;
  const receipt = judgeReceipt(punch, { now, sentAt, deactivatedAt: memberRow.deactivatedAt });
  return Object.assign({}, punch, org.locationEnabled && fix, receipt, {
    siteId: await siteIdFor(writer, punch),
    vehicleId: (await labels.find('vehicle', punch.vehicleId))?.id ?? null,
  });
}

async function addToLog(writer, items, sentAt) {
  const { memberId, calendar, hours, standing } = writer;
  const punches = [];
  for (const item of items) punches.push(await admit(writer, item, sentAt));
  noteFuturePunches(writer, punches, sentAt);
  function add(stored) {
    const surplus = surplusOf(punches, stored, hours);
    return stored.concat(punches.filter(({ id }) => !surplus.has(id)));
  }
  const times = items.map(({ time }) => time);
  const cause = { op: 'punches', byMemberId: memberId };
  const outcome = await rewriteLog(writer, datesAround(times, calendar, standing), add, cause);
  await keepNamesPastLimit(writer, punches, outcome.written);
  return outcome;
}

/** Stores the items that are new. `known` then holds every stored punch that the run names. */
async function storeRun(writer, items, sentAt) {
  const { trx, org, memberRow, now } = writer;
  await countIfServerWasSlow(writer);
  memberRow.lastSeenAt = now;
  const known = await findPunches(
    trx,
    items.map(({ id }) => id),
  );
  const fresh = items.filter(({ id }) => !known.has(id));
  const { written = [], accepted = [] } =
    fresh.length > 0 && (await addToLog(writer, fresh, sentAt));
  if (written.length === 0) await saveMemberRow(writer);
  for (const punch of written) known.set(punch.id, punch);
  return { org, memberRow, known, accepted };
}

function refusalOf(problem, othersPunch) {
  if (problem) return { code: 'invalid_input', message: problem };
  return othersPunch ? idTaken() : { code: 'date_full', message: DATE_IS_FULL };
}

function resultFor(sent, { problem }, punch, memberId) {
  // As it was sent, in whichever case: the phone finds its entry by it.
  const id = typeof sent?.id === 'string' ? sent.id : null;
  if (punch?.memberId === memberId) {
    return { id, syncState: punch.syncState, rejectReason: punch.rejectReason, punch };
  }
  const { code, message } = refusalOf(problem, punch);
  return { id, syncState: 'rejected', rejectReason: 'invalid', punch: null, code, message };
}

/** Gives `receive(caller, batch)`, which resolves with a result per punch once all are on disk. */
export function createPunchReceiver(context) {
  const { db, clock } = context;
  const commit = createLogCommitter(context);

  return async (caller, batch) => {
    const now = clock();
    const membership = await ownMembership(db, caller, batch.memberId);
    const items = batch.punches.map(readSentPunch);
    const sentAt = Date.parse(readInstant(batch.sentAt)) || now;
    const known = new Map();
    for (const run of splitIntoRuns(items)) {
      const locksTeam = run.some(({ punch }) => punch.siteName);
      const outcome = await commit(membership, { now, locksTeam }, (writer) =>
        storeRun(writer, run, sentAt),
      );
      await alertAdmins(context, [outcome]);
      for (const [id, punch] of outcome.known) known.set(id, punch);
    }
    return items.map((item, at) =>
      resultFor(batch.punches[at], item, known.get(item.id), membership.id),
    );
  };
}

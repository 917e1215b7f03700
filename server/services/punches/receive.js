import { dateIsFull, DAY, judgeReceipt, readInstant, surplusOf } from '#rules';

import { idTaken } from '../../input/refusals.js';
import { datesAround, rewriteLog, saveMemberRow } from '../../punchLog/index.js';
import { findPunches } from '../../queries/punches.js';
import { asReply } from '../../words/index.js';
import { keepNamesPastLimit, siteIdFor } from '../common/namedSites.js';
import { ownMembership } from '../common/whoseData.js';
import { addressItems } from './addressing.js';
import { alertAdmins } from './alerts.js';
import { createLogCommitter } from './commits.js';
import { asSeenBy } from './crew.js';
import { readSentPunch } from './sentPunch.js';
import { countIfServerWasSlow, noteFuturePunches } from './slowClock.js';

const LONGEST_RUN = 3 * DAY;
const MAX_RUN_PUNCHES = 250;

/** A batch's good items by whose log they are for. The sender's is there even with none. */
function splitByLog(items, senderId) {
  const byLog = new Map([[senderId, []]]);
  const ids = new Set();
  for (const item of items) {
    if (item.refusal || ids.has(item.id)) continue;
    ids.add(item.id);
    if (!byLog.has(item.memberId)) byLog.set(item.memberId, []);
    byLog.get(item.memberId).push(item);
  }
  return byLog;
}

/** One log's items in runs of a few days, each stored by itself, so that none replays much. */
function splitIntoRuns(items) {
  const runs = [[]];
  for (const item of items.sort((a, b) => a.time - b.time)) {
    const run = runs.at(-1);
    if (item.time - run[0]?.time > LONGEST_RUN || run.length === MAX_RUN_PUNCHES) runs.push([]);
    runs.at(-1).push(item);
  }
  return runs;
}

// A `sending` is `{senderId, sentAt}`. The writer's member may be someone in the sender's crew.

async function admit(writer, { punch, fix, by, leadUntil }, { senderId, sentAt }) {
  const { memberRow, org, labels, now } = writer;
  const { deactivatedAt } = memberRow;
  const receipt = judgeReceipt(punch, { now, sentAt, deactivatedAt, leadUntil });
  return Object.assign({}, punch, org.locationEnabled && fix, by, receipt, {
    siteId: await siteIdFor(writer, punch, senderId),
    vehicleId: (await labels.find('vehicle', punch.vehicleId))?.id ?? null,
  });
}

async function addToLog(writer, items, sending) {
  const { memberId, calendar, hours, standing } = writer;
  const punches = [];
  for (const item of items) punches.push(await admit(writer, item, sending));
  if (memberId === sending.senderId) noteFuturePunches(writer, punches, sending.sentAt);
  function add(stored) {
    const surplus = surplusOf(punches, stored, hours);
    return stored.concat(punches.filter(({ id }) => !surplus.has(id)));
  }
  const times = items.map(({ time }) => time);
  const cause = { op: 'punches', byMemberId: sending.senderId };
  const outcome = await rewriteLog(writer, datesAround(times, calendar, standing), add, cause);
  await keepNamesPastLimit(writer, punches, outcome.written);
  return outcome;
}

/** Stores the items that are new. `known` then holds every stored punch that the run names. */
async function storeRun(writer, items, sending) {
  const { trx, org, memberId, memberRow, now } = writer;
  // A lead's send says nothing about a member's own phone.
  if (memberId === sending.senderId) {
    await countIfServerWasSlow(writer);
    memberRow.lastSeenAt = now;
  }
  const known = await findPunches(
    trx,
    items.map(({ id }) => id),
  );
  const fresh = items.filter(({ id }) => !known.has(id));
  const { written = [], accepted = [] } =
    fresh.length > 0 && (await addToLog(writer, fresh, sending));
  if (written.length === 0) await saveMemberRow(writer);
  for (const punch of written) known.set(punch.id, punch);
  return { org, memberRow, known, accepted };
}

function resultFor(sent, { memberId, refusal }, punch, senderId) {
  // As it was sent, in whichever case: the phone finds its entry by it.
  const id = typeof sent?.id === 'string' ? sent.id : null;
  if (punch?.memberId === memberId && [memberId, punch.byMemberId].includes(senderId)) {
    const { syncState, rejectReason } = punch;
    return { id, syncState, rejectReason, punch: asSeenBy(senderId, punch) };
  }
  const { error: code, ...why } = asReply(refusal ?? (punch ? idTaken() : dateIsFull('date_full')));
  return { id, syncState: 'rejected', rejectReason: 'invalid', punch: null, code, ...why };
}

/** Gives `receive(caller, batch)`, which resolves with a result per punch once all are on disk. */
export function createPunchReceiver(context) {
  const { db, clock } = context;
  const commit = createLogCommitter(context);

  return async (caller, batch) => {
    const now = clock();
    const { id: senderId, orgId } = await ownMembership(db, caller, batch.memberId);
    const items = batch.punches.map(readSentPunch);
    await addressItems(db, { id: senderId, orgId }, items);
    const sending = { senderId, sentAt: Date.parse(readInstant(batch.sentAt)) || now };

    const outcomes = [];
    async function storeLog([id, itemsOfLog]) {
      for (const run of splitIntoRuns(itemsOfLog)) {
        const locksTeam = run.some(({ punch }) => punch.siteName);
        const store = (writer) => storeRun(writer, run, sending);
        outcomes.push(await commit({ id, orgId }, { now, locksTeam }, store));
      }
    }
    // Side by side, so that a crew's logs share a commit. What was stored is news even if some failed.
    const ends = await Promise.allSettled([...splitByLog(items, senderId)].map(storeLog));
    await alertAdmins(context, outcomes);
    const failure = ends.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;

    const known = new Map(outcomes.flatMap((outcome) => [...outcome.known]));
    return items.map((item, at) =>
      resultFor(batch.punches[at], item, known.get(item.id), senderId),
    );
  };
}

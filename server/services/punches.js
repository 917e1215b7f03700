import { firstDateAffectedBy, judgeReceipt, readInstant, replayLog } from '#rules';

import { createSharedCommit } from '../db/sharedCommit.js';
import { alertAdmins } from './alerts.js';
import { calendarOf } from './calendars.js';
import { openLog } from './openLog.js';
import { readOrg } from './orgs.js';
import { readSentPunch } from './punchInput.js';
import { rewriteLog, saveMember } from './punchLog.js';
import { findPunches, readPunches } from './punchRows.js';
import { readRange } from './ranges.js';
import { ownMembership, visibleMemberId } from './subjects.js';

async function admit({ member, org, labels, now }, { punch, fix }, sentAt) {
  const receipt = judgeReceipt(punch, { now, sentAt, deactivatedAt: member.deactivatedAt });
  return Object.assign({}, punch, org.locationEnabled && fix, receipt, {
    siteId: (await labels.find('site', punch.siteId))?.id ?? null,
    vehicleId: (await labels.find('vehicle', punch.vehicleId))?.id ?? null,
  });
}

/** Stores the items that are new. `known` then holds every stored punch that the batch names. */
async function storeBatch(trx, { memberId, items, sentAt, now }) {
  const log = await openLog(trx, memberId, now);
  const { org, member, calendar, standing } = log;
  member.lastSeenAt = now;
  const known = await findPunches(trx, items.map(({ id }) => id).filter(Boolean));
  const added = new Map();
  for (const item of items) {
    if (!item.punch || known.has(item.id) || added.has(item.id)) continue;
    added.set(item.id, await admit(log, item, sentAt));
  }
  if (added.size === 0) {
    await saveMember(trx, member);
    return { org, member, known, accepted: [] };
  }

  const punches = [...added.values()];
  const earliest = Math.min(...punches.map(({ deviceTime }) => Date.parse(deviceTime)));
  const from = firstDateAffectedBy(earliest, calendar, standing);
  const { written, accepted } = await rewriteLog(log, from, (stored) => stored.concat(punches));
  for (const punch of written) known.set(punch.id, punch);
  return { org, member, known, accepted };
}

function resultFor(sent, { problem }, punch, memberId) {
  // As it was sent, in whichever case: the phone finds its entry by it.
  const id = typeof sent?.id === 'string' ? sent.id : null;
  if (punch?.memberId === memberId) {
    return { id, syncState: punch.syncState, rejectReason: punch.rejectReason, punch };
  }
  const message = problem ?? 'That id is already in use.';
  return { id, syncState: 'rejected', rejectReason: 'invalid', punch: null, message };
}

/** Gives `receive(caller, batch)`, which resolves with a result per punch once all are on disk. */
export function createPunchReceiver(context) {
  const { db, clock } = context;
  const commit = createSharedCommit(db, (outcomes) => alertAdmins(context, outcomes));

  return async (caller, batch) => {
    const now = clock();
    const { id: memberId } = await ownMembership(db, caller, batch.memberId);
    const items = batch.punches.map(readSentPunch);
    const sentAt = Date.parse(readInstant(batch.sentAt)) || now;
    const { known } = await commit(memberId, (trx) =>
      storeBatch(trx, { memberId, items, sentAt, now }),
    );
    return items.map((item, at) =>
      resultFor(batch.punches[at], item, known.get(item.id), memberId),
    );
  };
}

/** The punches of those days' shifts, in the order in which they replay. */
export async function listPunches({ db }, caller, query) {
  const range = readRange(query);
  const memberId = await visibleMemberId(db, caller, query.memberId);
  const calendar = calendarOf(await readOrg(db, caller.member.orgId));
  return replayLog(await readPunches(db, memberId, range), calendar).punches;
}

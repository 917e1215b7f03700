import { firstDateAffectedBy, judgeReceipt, readInstant } from '#rules';

import { createSharedCommit } from '../../db/sharedCommit.js';
import { openWriter, rewriteLog, saveMember } from '../../punchLog/index.js';
import { findPunches } from '../../queries/punches.js';
import { ownMembership } from '../common/whoseData.js';
import { alertAdmins } from './alerts.js';
import { readSentPunch } from './sentPunch.js';

async function admit({ member, org, labels, now }, { punch, fix }, sentAt) {
  const receipt = judgeReceipt(punch, { now, sentAt, deactivatedAt: member.deactivatedAt });
  return Object.assign({}, punch, org.locationEnabled && fix, receipt, {
    siteId: (await labels.find('site', punch.siteId))?.id ?? null,
    vehicleId: (await labels.find('vehicle', punch.vehicleId))?.id ?? null,
  });
}

/** Stores the items that are new. `known` then holds every stored punch that the batch names. */
async function storeBatch(trx, { memberId, items, sentAt, now }) {
  const writer = await openWriter(trx, memberId, now);
  const { org, member, calendar, standing } = writer;
  member.lastSeenAt = now;
  const known = await findPunches(trx, items.map(({ id }) => id).filter(Boolean));
  const added = new Map();
  for (const item of items) {
    if (!item.punch || known.has(item.id) || added.has(item.id)) continue;
    added.set(item.id, await admit(writer, item, sentAt));
  }
  if (added.size === 0) {
    await saveMember(trx, member);
    return { org, member, known, accepted: [] };
  }

  const punches = [...added.values()];
  const earliest = Math.min(...punches.map(({ deviceTime }) => Date.parse(deviceTime)));
  const from = firstDateAffectedBy(earliest, calendar, standing);
  const { written, accepted } = await rewriteLog(writer, from, (stored) => stored.concat(punches));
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

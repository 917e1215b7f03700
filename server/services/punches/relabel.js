import { fields, Refusal, refuseInput, SEGMENT_OPENERS } from '#rules';

import { asSent, readFields } from '../../input/fields.js';
import { notFound } from '../../input/refusals.js';
import { isRecorded, openWriter, recordChanges, rewriteLog } from '../../punchLog/index.js';
import { findPunches } from '../../queries/punches.js';

const READERS = { siteId: asSent, vehicleId: asSent, workType: fields.workType };

async function ownerOf(db, userId, punchId) {
  const row = await db
    .selectFrom('punches')
    .innerJoin('members', 'members.id', 'punches.memberId')
    .select('memberId')
    .where('punches.id', '=', punchId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw notFound('punch');
  return row.memberId;
}

/** A member's change to the site, vehicle or work type of a segment. No time changes. */
export async function relabelPunch({ db, clock }, caller, punchId, body) {
  const details = readFields(body, READERS);
  const memberId = await ownerOf(db, caller.userId, punchId);

  return db.transaction().execute(async (trx) => {
    const writer = await openWriter(trx, memberId, clock());
    const before = (await findPunches(trx, [punchId])).get(punchId);
    if (body.changeId && (await isRecorded(writer, body.changeId))) return before;
    if (!SEGMENT_OPENERS.includes(before.type)) {
      refuseInput('Only a punch that begins a segment has a site, vehicle and work type.');
    }
    if (before.editedBy) {
      throw new Refusal('corrected', 'An admin has corrected this punch. Ask them to change it.');
    }
    await writer.labels.refuseUnknown(details);

    const { written } = await rewriteLog(writer, before.date, (punches) =>
      punches.map((punch) => (punch.id === punchId ? { ...punch, ...details } : punch)),
    );
    const after = written.find(({ id }) => id === punchId);
    if (!after) return before;
    const change = { id: body.changeId, op: 'details', before, after };
    await recordChanges(writer, [change], { byMemberId: memberId });
    return after;
  });
}

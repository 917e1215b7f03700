import { fields, readInstant, refuseInput } from '#rules';

import { openWriter, raiseMemberVersion, recordEvent } from '../../punchLog/index.js';
import { readDaysOn } from '../../queries/days.js';
import { changeableMembership } from '../common/whoseData.js';

const isFirstArrival = (trx, memberId, id) =>
  trx
    .insertInto('noteChanges')
    .values({ memberId, id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

// Never later than now, or a phone whose clock runs ahead would keep out every later note.
function readWrittenAt(typed, now) {
  if (typed === undefined) return now;
  return Math.min(
    now,
    Date.parse(readInstant(typed) ?? refuseInput('time:bad_field', { field: 'writtenAt' })),
  );
}

async function storeIfNewest(writer, date, { note, writtenAt }) {
  const { trx, memberId } = writer;
  const stored = await trx
    .selectFrom('notes')
    .select(['note', 'writtenAt'])
    .where((eb) => eb.and({ memberId, date }))
    .executeTakeFirst();
  const record = (op, facts) => recordEvent(writer, date, { op, byMemberId: memberId }, facts);
  if (stored?.writtenAt > writtenAt) {
    if (note && note !== stored.note) await record('note_outdated', { note });
    return;
  }
  await trx
    .insertInto('notes')
    .values({ memberId, date, note, writtenAt })
    .onConflict((conflict) =>
      conflict.columns(['memberId', 'date']).doUpdateSet({ note, writtenAt }),
    )
    .execute();
  // A day's first note replaces nothing, and so is no change to tell of.
  if (!stored?.note || stored.note === note) return;
  await record('note', { from: stored.note, to: note });
}

/** The note that was written last stands, in whatever order phones deliver them. */
export async function writeNote(context, caller, typedDate, body) {
  const { db, clock } = context;
  const date = fields.date(typedDate);
  const written = {
    note: fields.note(body.note),
    writtenAt: readWrittenAt(body.writtenAt, clock()),
  };
  const membership = await changeableMembership(context, caller, body.memberId);
  return db.transaction().execute(async (trx) => {
    // Also for a note that loses, so that its phone pulls the one that stands.
    await raiseMemberVersion(trx, membership.id, clock());
    if (!body.changeId || (await isFirstArrival(trx, membership.id, body.changeId))) {
      await storeIfNewest(await openWriter(trx, membership.id, clock()), date, written);
    }
    return (await readDaysOn(trx, membership, [date], clock()))[0];
  });
}

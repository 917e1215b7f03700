import { fields } from '#rules';

import { raiseMemberVersion } from '../../punchLog/index.js';
import { readDaysOn } from '../../queries/days.js';
import { ownMembership } from '../common/whoseData.js';

const isFirstArrival = (trx, memberId, id) =>
  trx
    .insertInto('noteChanges')
    .values({ memberId, id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

export async function writeNote({ db, clock }, caller, typedDate, body) {
  const [date, note] = [fields.date(typedDate), fields.note(body.note)];
  const membership = await ownMembership(db, caller, body.memberId);
  return db.transaction().execute(async (trx) => {
    await raiseMemberVersion(trx, membership.id, clock());
    if (!body.changeId || (await isFirstArrival(trx, membership.id, body.changeId))) {
      await trx
        .insertInto('notes')
        .values({ memberId: membership.id, date, note })
        .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet({ note }))
        .execute();
    }
    return (await readDaysOn(trx, membership, [date], clock()))[0];
  });
}

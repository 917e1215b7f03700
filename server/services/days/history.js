import { fields, toInstant } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { visibleMemberId } from '../common/whoseData.js';

// A punch that was moved to another day shows in the history of both.
const selectChanges = preparedQuery((db, { memberId, date }) =>
  db
    .selectFrom('punchChanges as change')
    .innerJoin('punches', 'punches.id', 'change.punchId')
    .innerJoin('members', 'members.id', 'change.byMemberId')
    .select(['change.id', 'punchId', 'op', 'at', 'byMemberId', 'displayName as byName'])
    .select(['reason', 'type as punchType', 'before', 'after'])
    .where('change.memberId', '=', memberId)
    .where((eb) => eb('change.date', '=', date).or('punches.date', '=', date))
    .orderBy('change.version')
    .orderBy('ordinal'),
);

/** Every change to a day's punches, oldest first. */
export async function listChanges({ db }, caller, typedDate, query) {
  const date = fields.date(typedDate);
  const memberId = await visibleMemberId(db, caller, query.memberId);
  return (await selectChanges(db, { memberId, date })).map((row) => ({
    ...row,
    at: toInstant(row.at),
    before: JSON.parse(row.before),
    after: JSON.parse(row.after),
  }));
}

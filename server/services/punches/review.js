import { fields } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { openWriter, recordChanges, rewriteLog } from '../../punchLog/index.js';
import { countForReview, flaggedDays, flagsAt, readDaysOn } from '../../queries/days.js';
import { visibleMemberId } from '../common/whoseData.js';

const MAX_LISTED = 500;

const selectNewest = preparedQuery((db, terms) =>
  flaggedDays(db, terms)
    .innerJoin('members', 'members.id', 'days.memberId')
    .select(['memberId', 'displayName', 'date', 'causes'])
    .orderBy('date', 'desc')
    .orderBy('displayName')
    .orderBy('memberId')
    .limit(MAX_LISTED),
);

/** The newest flagged days, and the `count` of them all. */
export async function listForReview({ db, clock }, orgId) {
  const now = clock();
  const rows = await selectNewest(db, { orgId, now });
  return {
    days: rows.map((row) => ({ ...row, ...flagsAt(row, now) })),
    count: await countForReview(db, { orgId, now }),
  };
}

/** Accepts a day's causes. With `body.causes`, one that arose since the admin looked stays flagged. */
export async function acceptDay({ db, clock }, caller, body) {
  const date = fields.date(body.date);
  const memberId = await visibleMemberId(db, caller, body.memberId);
  const wasSeen = ({ flag, punchId }) =>
    body.causes?.some((seen) => seen.flag === flag && seen.punchId === punchId) ?? true;

  return db.transaction().execute(async (trx) => {
    const writer = await openWriter(trx, memberId, clock());
    const readDay = async () => (await readDaysOn(trx, writer.member, [date], writer.now))[0];
    const causes = (await readDay()).causes.filter(wasSeen);
    const changes = [];

    function accept(before) {
      const flags = causes.filter(({ punchId }) => punchId === before.id).map(({ flag }) => flag);
      if (flags.length === 0) return before;
      const after = { ...before, acceptedFlags: [...before.acceptedFlags, ...flags] };
      changes.push({ op: 'accept', before, after, flags });
      return after;
    }
    await rewriteLog(writer, date, (punches) => punches.map(accept));
    await recordChanges(writer, changes, { byMemberId: caller.membership.id });
    return readDay();
  });
}

import { fields, mayVouchFor } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { notAllowed } from '../../input/refusals.js';
import { openWriter, rewriteLog } from '../../punchLog/index.js';
import { readDaysOn } from '../../queries/days.js';
import { visibleMemberId } from '../common/whoseData.js';

async function readAcceptance({ db }, caller, body) {
  const date = fields.date(body.date);
  const memberId = await visibleMemberId(db, caller, body.memberId);
  if (!mayVouchFor(caller.membership, memberId)) throw notAllowed();
  return { ...body, memberId, date };
}

const accept = ({ db, clock }, by, acceptance) =>
  db.transaction().execute(async (trx) => {
    const { memberId, date } = acceptance;
    const writer = await openWriter(trx, memberId, clock());
    const membership = { id: memberId, orgId: by.orgId };
    const readDay = async () => (await readDaysOn(trx, membership, [date], writer.now))[0];
    const keyOf = ({ flag, punchId }) => `${flag} ${punchId ?? null}`;
    const day = await readDay();
    const seen = new Set((acceptance.causes ?? day.causes).map(keyOf));
    const causes = day.causes.filter((cause) => seen.has(keyOf(cause)));

    function withAcceptedFlags(punch) {
      const flags = causes.filter(({ punchId }) => punchId === punch.id).map(({ flag }) => flag);
      if (flags.length === 0) return punch;
      return { ...punch, acceptedFlags: [...punch.acceptedFlags, ...flags] };
    }
    const edit = (punches) => punches.map(withAcceptedFlags);
    await rewriteLog(writer, { from: date, to: date }, edit, { op: 'accept', byMemberId: by.id });
    return readDay();
  });

/** Accepts a day's causes. With `causes`, what arose since the admin looked stays flagged. */
export const acceptDay = async (context, caller, body) =>
  accept(context, caller.membership, await readAcceptance(context, caller, body));

/** Accepts each as `acceptDay` does, or none if any is refused. Gives the flags that are left. */
export async function acceptDays(context, caller, bodies) {
  const acceptances = [];
  for (const body of bodies) acceptances.push(await readAcceptance(context, caller, body));
  const days = [];
  for (const acceptance of acceptances) {
    await giveWay();
    const { memberId, date, flags, causes } = await accept(context, caller.membership, acceptance);
    days.push({ memberId, date, flags, causes });
  }
  return days;
}

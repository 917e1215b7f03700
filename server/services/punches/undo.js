import { judgeUndo, readInstant, refuseInput, undoTap } from '#rules';

import { datesAround, openWriter, rewriteLog } from '../../punchLog/index.js';
import { findPunches } from '../../queries/punches.js';
import { alertAdmins } from './alerts.js';
import { asSeenBy } from './crew.js';
import { findMadePunch } from './madePunch.js';

const readUndoneAt = (typed) => typed && (readInstant(typed) ?? refuseInput('time:not_an_instant'));

/** Takes back the tap that made a punch, and resolves with the punch. A repeat changes nothing. */
export async function undoPunch(context, caller, punchId, body) {
  const undoneAt = readUndoneAt(body.undoneAt);
  const { memberId, actor, isRightOver } = await findMadePunch(context, caller, punchId);

  const { punch, outcomes } = await context.db.transaction().execute(async (trx) => {
    const writer = await openWriter(trx, memberId, context.clock());
    const { org, memberRow, calendar, now } = writer;
    const before = (await findPunches(trx, [punchId])).get(punchId);
    if (before.rejectReason === 'voided') return { punch: before, outcomes: [] };
    const verdict = judgeUndo(before, { undoneAt, now });
    verdict.isLate ||= isRightOver;
    const { written, accepted } = await rewriteLog(
      writer,
      datesAround([Date.parse(before.deviceTime)], calendar),
      (punches) => undoTap(punches, punchId, verdict),
      { op: 'undo', byMemberId: actor.id },
    );
    const punch = written.find(({ id }) => id === punchId);
    return { punch, outcomes: [{ org, memberRow, accepted }] };
  });
  // A tap that the undone one stood in the way of counts now.
  await alertAdmins(context, outcomes);
  return asSeenBy(actor.id, punch);
}

import { changesOf, idOfChange } from '#rules';

import { notFound } from '../../input/refusals.js';
import { findPunches } from '../../queries/punches.js';
import { changeableMembership } from '../common/whoseData.js';

/**
 * Who asks about a member's date: `{memberId, orgId, byMemberId}`. `byMemberId` is null if the member
 * is the caller, and otherwise the caller, who as a crew lead must have punched for them on that date.
 */
export async function findAsker(context, caller, memberId, date) {
  const led =
    memberId &&
    (await context.db
      .selectFrom('punches')
      .innerJoin('members', 'members.id', 'punches.byMemberId')
      .select('byMemberId')
      .where((eb) => eb.and({ memberId, date, userId: caller.userId }))
      .limit(1)
      .executeTakeFirst());
  const { id, orgId } = await changeableMembership(context, caller, led?.byMemberId ?? memberId);
  return { memberId: led ? memberId : id, orgId, byMemberId: led ? id : null };
}

/** A lead may change only what they punched, or what their own `requests` add. */
export async function refuseOthersPunches(trx, mend, requests) {
  const { byMemberId } = mend;
  if (!byMemberId) return;
  const added = requests
    .flatMap(changesOf)
    .filter(({ op }) => op === 'add')
    .map(idOfChange);
  const named = await findPunches(trx, [...changesOf(mend).map(idOfChange), ...mend.drops]);
  const isTheirs = (punch) => punch.byMemberId === byMemberId || added.includes(punch.id);
  if (![...named.values()].every(isTheirs)) throw notFound('punch');
}

/** What an answer did to a member's hours is not for their lead. */
export const asSeenByAsker = (request) =>
  request.byMemberId ? { ...request, gainedMin: null } : request;

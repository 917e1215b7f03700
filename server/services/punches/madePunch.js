import { endOfCrewRight } from '#rules';

import { notFound } from '../../input/refusals.js';
import { changeableMembership } from '../common/whoseData.js';

/**
 * A punch that the caller tapped, or with `orOwn` any in their log. `memberId` is whose log that is,
 * and `actor` the caller's membership. `isRightOver` if they tapped it as a lead, and are one no longer.
 */
export async function findMadePunch(context, caller, punchId, { orOwn = false } = {}) {
  const row = await context.db
    .selectFrom('punches')
    .innerJoin('members', 'members.orgId', 'punches.orgId')
    .select(['memberId', 'byMemberId', 'members.id as actorId'])
    .select(['role', 'leadsCrew', 'ledCrewUntil', 'deactivatedAt'])
    .where('punches.id', '=', punchId)
    .where('userId', '=', caller.userId)
    .executeTakeFirst();
  if (!row) throw notFound('punch');
  const { memberId, byMemberId, actorId } = row;
  const isOwn = actorId === memberId;
  if (actorId !== (byMemberId ?? memberId) && !(orOwn && isOwn)) throw notFound('punch');
  return {
    memberId,
    actor: await changeableMembership(context, caller, actorId),
    isRightOver: !isOwn && endOfCrewRight(row) !== Infinity,
  };
}

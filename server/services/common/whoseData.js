import { isAdmin } from '#rules';

import { notAllowed } from '../../input/refusals.js';
import { readMember } from '../../queries/members.js';

// Whom a call is about. With no `memberId` it is the caller.

/** The id of the caller, or of a member of their team if the caller is an admin. */
export async function visibleMemberId(db, caller, memberId) {
  const { membership } = caller;
  if (!memberId || memberId === membership.id) return membership.id;
  if (!isAdmin(membership)) throw notAllowed();
  return (await readMember(db, membership.orgId, memberId)).id;
}

/** `{id, orgId}` of one of the caller's own memberships, past or present: an outbox outlives them. */
export async function ownMembership(db, caller, memberId) {
  if (caller.membership && (!memberId || memberId === caller.membership.id))
    return caller.membership;
  const memberships = await db
    .selectFrom('members')
    .select(['id', 'orgId'])
    .where('userId', '=', caller.userId)
    .execute();
  const membership = memberships.find(({ id }) => id === memberId);
  if (!membership) throw notAllowed();
  return membership;
}

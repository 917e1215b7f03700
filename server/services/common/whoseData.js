import { DAY, isAdmin, Refusal } from '#rules';

import { notAllowed } from '../../input/refusals.js';
import { finishRecounts } from '../../punchLog/index.js';
import { readMember } from '../../queries/members.js';

const DAYS_TO_FINISH = 30;

// Whom a call is about. With no `memberId` it is the caller.

/** The id of the caller, or of a member of their team if the caller is an admin. */
export async function visibleMemberId(db, caller, memberId) {
  const { membership } = caller;
  if (!memberId || memberId === membership.id) return membership.id;
  if (!isAdmin(membership)) throw notAllowed();
  return (await readMember(db, membership.orgId, memberId)).id;
}

/** One of the caller's own memberships, past or present: an outbox outlives them. */
export async function ownMembership(db, caller, memberId) {
  const id = memberId || caller.membership?.id;
  if (caller.membership?.active && id === caller.membership.id) return caller.membership;
  const rows = await db
    .selectFrom('members')
    .select(['id', 'orgId', 'role', 'active', 'deactivatedAt'])
    .where('userId', '=', caller.userId)
    .execute();
  const row = rows.find((each) => each.id === id);
  if (!row) throw notAllowed();
  return { ...row, active: row.active === 1 };
}

/**
 * As `ownMembership`, for every write but a punch: those end 30 days after deactivation. A recount
 * that waits is done first, in steps, so that the write's own transaction stays short.
 */
export async function changeableMembership({ db, clock }, caller, memberId) {
  const membership = await ownMembership(db, caller, memberId);
  if (!membership.active && clock() >= membership.deactivatedAt + DAYS_TO_FINISH * DAY) {
    throw new Refusal('membership_closed', 'member:left_long_ago', { days: DAYS_TO_FINISH });
  }
  await finishRecounts({ db, clock }, { memberId: membership.id });
  return membership;
}

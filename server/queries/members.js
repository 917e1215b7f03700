import { toInstant } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { instantOrNull } from '../db/rows.js';
import { notFound } from '../input/refusals.js';

function ownHoursIn(row) {
  const hoursHistory = JSON.parse(row.hoursHistory);
  return { hours: hoursHistory.at(-1)?.hours ?? null, hoursHistory };
}

const toMember = (row) => ({
  id: row.id,
  orgId: row.orgId,
  userId: row.userId,
  displayName: row.displayName,
  payrollId: row.payrollId,
  role: row.role,
  active: row.active === 1,
  notifyTeamPunches: row.notifyTeamPunches === 1,
  leadsCrew: row.leadsCrew === 1,
  hasAccount: row.email !== null,
  email: row.email,
  ...ownHoursIn(row),
  joinedAt: toInstant(row.joinedAt),
  deactivatedAt: instantOrNull(row.deactivatedAt),
});

const selectMembers = (db) =>
  db
    .selectFrom('members')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'members.userId').on('users.deletedAt', 'is', null),
    )
    .selectAll('members')
    .select('email');

/** Orders an account's memberships: the active one, then the most recently deactivated. */
export const currentMembershipFirst = (query) =>
  query.orderBy('active', 'desc').orderBy('deactivatedAt', 'desc');

const selectMemberships = preparedQuery((db, { userId }) =>
  selectMembers(db).where('userId', '=', userId).$call(currentMembershipFirst),
);

export async function findCurrentMember(db, userId) {
  const [row] = await selectMemberships(db, { userId });
  return row ? toMember(row) : null;
}

export async function readMember(db, orgId, memberId) {
  const row = await selectMembers(db)
    .where('orgId', '=', orgId)
    .where('members.id', '=', memberId)
    .executeTakeFirst();
  if (!row) throw notFound('member');
  return toMember(row);
}

/** Deactivated members too, in order of joining. */
export async function listMembers(db, orgId) {
  const rows = await selectMembers(db)
    .where('orgId', '=', orgId)
    .orderBy('joinedAt')
    .orderBy('members.id')
    .execute();
  return rows.map(toMember);
}

import { randomUUID } from 'node:crypto';

import { INVITE_LIFETIME, inviteState, Refusal, toInstant } from '#rules';

import { instantOrNull, lockRow } from '../../db/rows.js';
import { idTaken, notFound } from '../../input/refusals.js';
import { readMember } from '../../queries/members.js';
import { randomCode } from '../common/randomCode.js';

// The count is read from the members themselves, so no retry or race can make it wrong.
export function toInvite(row, now, members = []) {
  const joined = members
    .filter(({ inviteId }) => inviteId === row.id)
    .map(({ id, displayName, joinedAt }) => ({
      memberId: id,
      displayName,
      joinedAt: toInstant(row.usedAt ?? joinedAt),
    }));
  const invite = {
    ...row,
    memberName: members.find(({ id }) => id === row.memberId)?.displayName ?? null,
    revoked: row.revoked === 1,
    createdAt: toInstant(row.createdAt),
    expiresAt: toInstant(row.expiresAt),
    usedAt: instantOrNull(row.usedAt),
  };
  return { ...invite, state: inviteState(invite, now), useCount: joined.length, joined };
}

/** Newest first. */
export async function listInvites({ db, clock }, orgId) {
  const rows = await db
    .selectFrom('invites')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  const members = await db
    .selectFrom('members')
    .select(['id', 'inviteId', 'displayName', 'joinedAt'])
    .where('orgId', '=', orgId)
    .orderBy('joinedAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => toInvite(row, clock(), members));
}

const findInvite = async (context, orgId, id) =>
  (await listInvites(context, orgId)).find((invite) => invite.id === id);

export const findInviteRow = (db, column, value) =>
  db.selectFrom('invites').selectAll().where(column, '=', value).executeTakeFirst();

async function refuseIfNotInvitable(trx, orgId, memberId) {
  const { userId, active, displayName } = await readMember(trx, orgId, memberId);
  if (userId) throw new Refusal('conflict', 'invite:already_joined', { displayName });
  if (!active) throw new Refusal('conflict', 'invite:reactivate_first', { displayName });
}

/** With a `memberId`, the code is for that person alone. */
export async function createInvite(context, { id: createdBy, orgId }, body) {
  const { id = randomUUID(), memberId = null } = body;
  const now = context.clock();
  const row = { id, orgId, memberId, createdBy, createdAt: now, revoked: 0 };
  await context.db.transaction().execute(async (trx) => {
    if (!(await lockRow(trx, 'orgs', orgId))) throw notFound('team');
    // Nothing is inserted if the id is a retry's, or, once in a blue moon, if the code is taken.
    while (!(await findInviteRow(trx, 'id', id))) {
      if (memberId) await refuseIfNotInvitable(trx, orgId, memberId);
      await trx
        .insertInto('invites')
        .values({ ...row, code: randomCode(), expiresAt: now + INVITE_LIFETIME })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });
  const invite = await findInvite(context, orgId, id);
  if (invite?.memberId !== memberId) throw idTaken();
  return invite;
}

export async function revokeInvite(context, orgId, id) {
  await context.db
    .updateTable('invites')
    .set({ revoked: 1 })
    .where((eb) => eb.and({ id, orgId }))
    .execute();
  const invite = await findInvite(context, orgId, id);
  if (!invite) throw notFound('invite');
  return invite;
}

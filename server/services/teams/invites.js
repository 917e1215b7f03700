import { randomUUID } from 'node:crypto';

import {
  cleanCode,
  fields,
  foldForSearch,
  INVITE_LIFETIME,
  inviteState,
  Refusal,
  toInstant,
} from '#rules';

import { lockRow } from '../../db/rows.js';
import { codeExpired, codeNotFound, idTaken, notFound } from '../../input/refusals.js';
import { readMember } from '../../queries/members.js';
import { readOrg } from '../../queries/teams.js';
import { lockUser } from '../accounts/users.js';
import { randomCode } from '../common/randomCode.js';
import { attemptWithin, codeLimits, previewLimits } from '../common/rateLimits.js';
import { addMember, alreadyInTeam } from './members.js';

// The count is read from the members themselves, so no retry or race can make it wrong.
function toInvite(row, now, members = []) {
  const joined = members
    .filter(({ inviteId }) => inviteId === row.id)
    .map(({ id, displayName, joinedAt }) => ({
      memberId: id,
      displayName,
      joinedAt: toInstant(joinedAt),
    }));
  const invite = {
    ...row,
    revoked: row.revoked === 1,
    createdAt: toInstant(row.createdAt),
    expiresAt: toInstant(row.expiresAt),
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

export async function createInvite(context, membership, id = randomUUID()) {
  const now = context.clock();
  // Nothing is inserted if the id is a retry's, or, once in a blue moon, if the code is taken.
  do {
    await context.db
      .insertInto('invites')
      .values({
        id,
        orgId: membership.orgId,
        code: randomCode(),
        createdBy: membership.id,
        createdAt: now,
        expiresAt: now + INVITE_LIFETIME,
        revoked: 0,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } while (!(await findRow(context.db, 'id', id)));
  const invite = await findInvite(context, membership.orgId, id);
  if (!invite) throw idTaken();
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

function findRow(db, column, value) {
  return db.selectFrom('invites').selectAll().where(column, '=', value).executeTakeFirst();
}

/** Signing up again in place of signing in would split one person's hours over two members. */
async function refuseIfNamesake(trx, orgId, displayName) {
  const members = await trx
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('displayName')
    .where('orgId', '=', orgId)
    .where('users.deletedAt', 'is', null)
    .execute();
  const name = foldForSearch(displayName);
  if (members.some((member) => foldForSearch(member.displayName) === name)) {
    throw new Refusal('name_taken', `This team already has a member called ${displayName}.`);
  }
}

async function admit(trx, now, { id: inviteId, orgId }, { userId, displayName, checkName }) {
  await lockUser(trx, userId);
  const teamExists = await lockRow(trx, 'orgs', orgId);
  if (!teamExists) throw codeExpired();
  const invite = toInvite(await lockRow(trx, 'invites', inviteId), now);
  const memberships = await trx
    .selectFrom('members')
    .select(['id', 'orgId', 'inviteId', 'active'])
    .where('userId', '=', userId)
    .execute();
  const earlier = memberships.find((membership) => membership.orgId === orgId);

  // A retry still succeeds when the code ran out between the two tries.
  const isRetry = earlier?.active && earlier.inviteId === inviteId;
  if (invite.state !== 'active' && !isRetry) throw codeExpired();
  if (earlier?.active) return readMember(trx, orgId, earlier.id);
  if (earlier) {
    throw new Refusal(
      'deactivated',
      'You are no longer active in this team. Ask an admin to reactivate you.',
    );
  }
  if (checkName) await refuseIfNamesake(trx, orgId, displayName);
  if (memberships.some(({ active }) => active)) throw alreadyInTeam();
  return addMember(trx, now, { orgId, userId, displayName, role: 'member', inviteId });
}

export async function joinTeam(context, userId, body, address) {
  const displayName = fields.displayName(body.displayName);
  const code = cleanCode(body.code);
  const joined = await attemptWithin(context, codeLimits(userId, address), async (trx, now) => {
    const invite = await findRow(trx, 'code', code);
    if (!invite) return undefined;
    const member = await admit(trx, now, invite, {
      userId,
      displayName,
      checkName: body.checkName,
    });
    return { org: await readOrg(trx, member.orgId), member };
  });
  if (!joined) throw codeNotFound();
  return joined;
}

/** Which team a code is for. Given an `orgId`, also whether it is that one: names are not unique. */
export async function previewInvite(context, body, address) {
  const code = cleanCode(body.code);
  const preview = await attemptWithin(context, previewLimits(address), async (trx, now) => {
    const row = await findRow(trx, 'code', code);
    if (!row) return undefined;
    if (!row.orgId || toInvite(row, now).state !== 'active') throw codeExpired();
    const { name } = await readOrg(trx, row.orgId);
    return { teamName: name, ...(body.orgId && { isSameTeam: body.orgId === row.orgId }) };
  });
  if (!preview) throw codeNotFound();
  return preview;
}

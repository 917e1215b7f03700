import { randomUUID } from 'node:crypto';

import {
  editableMemberFields,
  endOfCrewRight,
  fields,
  isOwner,
  payrollIdField,
  Refusal,
} from '#rules';

import { lockRow, toRow } from '../../db/rows.js';
import { asSent, readFields } from '../../input/fields.js';
import { notAllowed } from '../../input/refusals.js';
import { finishRecounts } from '../../punchLog/index.js';
import { findCurrentMember, readMember } from '../../queries/members.js';
import { endSignInCodesOf } from '../accounts/signInCodes.js';
import { hasFellowOwner, lastOwnerRefusal, obstacleToLeaving } from './ownership.js';
import { setOwnHours } from './settings.js';

const READERS = {
  displayName: fields.displayName,
  payrollId: payrollIdField,
  role: asSent,
  active: asSent,
  notifyTeamPunches: asSent,
  leadsCrew: asSent,
};

/** The caller has locked the team, and any user, whom it has found in no team. */
export async function addMember(trx, now, details) {
  const { id = randomUUID(), orgId, userId, displayName, role, inviteId } = details;
  await trx
    .insertInto('members')
    .values({
      id,
      orgId,
      userId,
      inviteId,
      displayName,
      role,
      active: 1,
      notifyTeamPunches: 0,
      joinedAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return readMember(trx, orgId, id);
}

export const revokeInvites = (trx, column, id) =>
  trx
    .updateTable('invites')
    .set({ revoked: 1 })
    .where(column, '=', id)
    .where('usedAt', 'is', null)
    .execute();

/** Two people under one ID would have their hours paid to one of them. */
async function refuseIfPayrollIdIsTaken(trx, { id, orgId, payrollId, active }) {
  if (!payrollId || !active) return;
  const other = await trx
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ orgId, payrollId, active: 1 }))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (other) {
    throw new Refusal('conflict', 'member:payroll_id_taken', { payrollId });
  }
}

async function refuseIfCannotReturn(trx, { userId, displayName, hasAccount }) {
  if (userId === null) return;
  if (!hasAccount) throw new Refusal('conflict', 'member:account_deleted', { displayName });
  if ((await findCurrentMember(trx, userId)).active) {
    throw new Refusal('already_in_team', 'member:in_other_team', { displayName });
  }
}

/** Deactivates a member at their own wish. The caller has locked the user and the team. */
export async function leaveLocked(trx, now, { id, orgId }) {
  const member = await readMember(trx, orgId, id);
  if (!member.active) return;
  const obstacle = await obstacleToLeaving(trx, member);
  if (obstacle) throw obstacle;
  // Whoever joined now would be in a team with no owner.
  if (!(await hasFellowOwner(trx, member))) await revokeInvites(trx, 'orgId', orgId);
  await trx
    .updateTable('members')
    .set({ active: 0, deactivatedAt: now })
    .where('id', '=', id)
    .execute();
  await endSignInCodesOf(trx, id);
}

export const leaveTeam = ({ db, clock }, { userId, membership }) =>
  db.transaction().execute(async (trx) => {
    await lockRow(trx, 'users', userId);
    await lockRow(trx, 'orgs', membership.orgId);
    await leaveLocked(trx, clock(), membership);
  });

const storeChanges = ({ db, clock }, membership, memberId, body) =>
  db.transaction().execute(async (trx) => {
    const { orgId } = membership;
    await lockRow(trx, 'users', (await readMember(trx, orgId, memberId)).userId);
    await lockRow(trx, 'orgs', orgId);
    // Both are read under the lock: of two owners demoting each other, the second is one no longer.
    const actor = await readMember(trx, orgId, membership.id);
    const target = await readMember(trx, orgId, memberId);

    const editable = actor.active ? editableMemberFields(actor, target) : [];
    const forbidden = (name) => body[name] !== undefined && !editable.includes(name);
    if (editable.length === 0 || [...Object.keys(READERS), 'hours'].some(forbidden))
      throw notAllowed();

    const changes = readFields(body, READERS);
    const changed = { ...target, ...changes };
    if (changed.role !== target.role && !target.hasAccount) {
      throw new Refusal('conflict', 'member:role_needs_account', {
        displayName: target.displayName,
      });
    }
    if (changes.leadsCrew && !target.hasAccount) {
      throw new Refusal('conflict', 'member:lead_needs_account', {
        displayName: target.displayName,
      });
    }
    if (isOwner(target) && !isOwner(changed) && !(await hasFellowOwner(trx, target))) {
      throw await lastOwnerRefusal(trx, target);
    }
    if (changed.active && !target.active) await refuseIfCannotReturn(trx, target);
    await refuseIfPayrollIdIsTaken(trx, changed);
    if (changed.active !== target.active) changes.deactivatedAt = changed.active ? null : clock();
    const rightEnd = endOfCrewRight(await lockRow(trx, 'members', memberId));
    if (rightEnd !== null) changes.ledCrewUntil = Math.min(rightEnd, clock());

    await trx
      .updateTable('members')
      .set(toRow({ ...changes, active: changed.active }))
      .where('id', '=', memberId)
      .execute();
    if (changed.active !== target.active || changed.role !== target.role) {
      await endSignInCodesOf(trx, memberId);
      await revokeInvites(trx, 'memberId', memberId);
    }
    if (body.hours !== undefined) {
      await setOwnHours(trx, target, body, { now: clock(), byMemberId: actor.id });
    }
    return readMember(trx, orgId, memberId);
  });

export async function changeMember(context, membership, memberId, body) {
  const member = await storeChanges(context, membership, memberId, body);
  await finishRecounts(context, { memberId });
  return member;
}

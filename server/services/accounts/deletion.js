import { lockRow } from '../../db/rows.js';
import { leaveLocked } from '../teams/members.js';
import {
  colleaguesOf,
  hasHours,
  isAny,
  lastOwnerRefusal,
  obstacleToLeaving,
} from '../teams/ownership.js';
import { eraseTeam, removeTeamFiles } from '../teams/teams.js';
import { obstacleAfterRecovery } from './recoveryHold.js';
import { endSignInsExcept } from './tokens.js';
import { readUser, withOwnPassword } from './users.js';

const membershipsOf = (db, userId) =>
  db
    .selectFrom('members')
    .innerJoin('orgs', 'orgs.id', 'members.orgId')
    .select(['members.id', 'orgId', 'role', 'orgs.name as teamName'])
    .where('userId', '=', userId)
    .orderBy('orgId')
    .execute();

/** Whether anyone else in the team, active or not, still has an account to read it with. */
const hasOtherAccounts = (db, membership) =>
  isAny(
    colleaguesOf(db, membership)
      .innerJoin('users', 'users.id', 'members.userId')
      .where('users.deletedAt', 'is', null),
  );

const peopleWithHours = (db, membership) =>
  colleaguesOf(db, membership).where('userId', 'is', null).where(hasHours).execute();

/**
 * What deleting an account would do: the `obstacle` that refuses it, or null, and its memberships
 * of teams that are `kept` or `erased`. Each erased one counts the `people` whose hours go with it.
 */
export async function planDeletion(db, userId, now) {
  const plan = { obstacle: await obstacleAfterRecovery(db, userId, now), kept: [], erased: [] };
  for (const membership of await membershipsOf(db, userId)) {
    if (await hasOtherAccounts(db, membership)) {
      plan.obstacle ??= await obstacleToLeaving(db, membership);
      plan.kept.push(membership);
    } else {
      plan.erased.push({ ...membership, people: (await peopleWithHours(db, membership)).length });
    }
  }
  return plan;
}

/** The team keeps the name, the hours and who gave sign-in codes, and nothing that reaches the person. */
async function leaveHoursBehind(trx, now, membership) {
  const { id } = membership;
  await leaveLocked(trx, now, membership);
  await trx.updateTable('members').set({ notifyTeamPunches: 0 }).where('id', '=', id).execute();
  await trx.deleteFrom('alertDevices').where('memberId', '=', id).execute();
  await trx.deleteFrom('alerts').where('recipientId', '=', id).execute();
}

/** Resolves with the files of each team that went whole. */
async function eraseAccount(trx, now, userId, eraseTeams) {
  for (const { orgId } of await membershipsOf(trx, userId)) await lockRow(trx, 'orgs', orgId);
  const { obstacle, kept, erased } = await planDeletion(trx, userId, now);
  if (obstacle) throw obstacle;
  const withPeople = erased.find(({ people }) => people > 0);
  if (withPeople && !eraseTeams) throw await lastOwnerRefusal(trx, withPeople);

  for (const membership of kept) await leaveHoursBehind(trx, now, membership);
  const files = [];
  for (const { orgId } of erased) files.push(await eraseTeam(trx, orgId));
  await endSignInsExcept(trx, userId);
  // Kept memberships refer to the row. Its id stands in for the address, which must be unique.
  await trx
    .updateTable('users')
    .set({ email: userId, passwordHash: '', deletedAt: now })
    .where('id', '=', userId)
    .execute();
  return files;
}

/** A team that holds the hours of people with no account goes too only with `eraseTeams`. */
export async function deleteAccount(context, userId, { password, eraseTeams }, address) {
  const user = await readUser(context.db, userId);
  const files = await withOwnPassword(context, { user, password, address }, (trx, now) =>
    eraseAccount(trx, now, userId, eraseTeams),
  );
  for (const teamFiles of files) await removeTeamFiles(context, teamFiles);
  await context.db.dropErasedAccounts();
}

/** Which of these accounts were deleted, so that a phone can drop what it holds of them. */
export async function findDeleted(db, userIds) {
  if (userIds.length === 0) return [];
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('deletedAt', 'is not', null)
    .execute();
  return rows.map(({ id }) => id);
}

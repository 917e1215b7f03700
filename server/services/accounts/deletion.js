import { lockRow } from '../../db/rows.js';
import { leaveLocked } from '../teams/members.js';
import { eraseTeam, removePhotoFiles } from '../teams/teams.js';
import { endSignInsExcept } from './tokens.js';
import { readUser, withOwnPassword } from './users.js';

/** Whether anyone else in the team, active or not, still has an account to read it with. */
const hasOtherPeople = (trx, { id, orgId }) =>
  trx
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('members.id')
    .where('orgId', '=', orgId)
    .where('members.id', '!=', id)
    .where('users.deletedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();

/** The team keeps the name and the hours, and nothing that reaches the person. */
async function leaveHoursBehind(trx, now, membership) {
  const { id } = membership;
  await leaveLocked(trx, now, membership);
  await trx.updateTable('members').set({ notifyTeamPunches: 0 }).where('id', '=', id).execute();
  await trx.deleteFrom('alertDevices').where('memberId', '=', id).execute();
  await trx.deleteFrom('alerts').where('recipientId', '=', id).execute();
  await trx.deleteFrom('signInCodes').where('memberId', '=', id).execute();
}

/** Resolves with the paths of the photos of the teams that went whole. */
async function eraseAccount(trx, now, userId) {
  const memberships = await trx
    .selectFrom('members')
    .select(['id', 'orgId'])
    .where('userId', '=', userId)
    .orderBy('orgId')
    .execute();
  const photoPaths = [];
  for (const membership of memberships) {
    await lockRow(trx, 'orgs', membership.orgId);
    if (await hasOtherPeople(trx, membership)) await leaveHoursBehind(trx, now, membership);
    else photoPaths.push(await eraseTeam(trx, membership.orgId));
  }
  await endSignInsExcept(trx, userId);
  // Kept memberships refer to the row. Its id stands in for the address, which must be unique.
  await trx
    .updateTable('users')
    .set({ email: userId, passwordHash: '', deletedAt: now })
    .where('id', '=', userId)
    .execute();
  return photoPaths.flat();
}

export async function deleteAccount(context, userId, password, address) {
  const user = await readUser(context.db, userId);
  const photoPaths = await withOwnPassword(context, { user, password, address }, (trx, now) =>
    eraseAccount(trx, now, userId),
  );
  await removePhotoFiles(context, photoPaths);
}

import { Refusal } from '#rules';

import { lockRow } from '../../db/rows.js';
import { notFound } from '../../input/refusals.js';
import { findCurrentMember, readMember } from '../../queries/members.js';
import { readOrg } from '../../queries/teams.js';
import { refuseIfJustRecovered } from '../accounts/recoveryHold.js';
import { lockUser } from '../accounts/users.js';

// A team that holds other people's hours always has an owner who can get in.

export const colleaguesOf = (db, { id, orgId }) =>
  db
    .selectFrom('members')
    .select('members.id')
    .where('members.orgId', '=', orgId)
    .where('members.id', '!=', id);

export const hasHours = (eb) =>
  eb.exists(eb.selectFrom('punches').select('id').whereRef('memberId', '=', 'members.id'));

export const isAny = async (query) => Boolean(await query.limit(1).executeTakeFirst());

const activeOwners = (query) => query.where('active', '=', 1).where('role', '=', 'owner');

export const hasFellowOwner = (db, member) => isAny(activeOwners(colleaguesOf(db, member)));

export async function lastOwnerRefusal(db, { orgId }) {
  const { name } = await readOrg(db, orgId);
  return new Refusal('last_owner', 'team:needs_owner', { teamName: name });
}

/** The refusal that keeps a present or former owner from going, or null. */
export async function obstacleToLeaving(db, member) {
  if (member.role !== 'owner' || (await hasFellowOwner(db, member))) return null;
  const dependants = colleaguesOf(db, member).where((eb) =>
    eb.or([eb('active', '=', 1).and('userId', 'is not', null), hasHours(eb)]),
  );
  return (await isAny(dependants)) ? lastOwnerRefusal(db, member) : null;
}

/** The team `{orgId, memberId, teamName}` that has had no owner since this account left it, if any. */
export function findTeamToReopen(db, userId) {
  const ownersWhoStayedLonger = (eb) =>
    eb
      .selectFrom('members as other')
      .select('other.id')
      .whereRef('other.orgId', '=', 'members.orgId')
      .where('other.role', '=', 'owner')
      .where((inner) =>
        inner('other.active', '=', 1).or(
          'other.deactivatedAt',
          '>',
          inner.ref('members.deactivatedAt'),
        ),
      );
  return db
    .selectFrom('members')
    .innerJoin('orgs', 'orgs.id', 'members.orgId')
    .select(['orgId', 'members.id as memberId', 'orgs.name as teamName'])
    .where((eb) => eb.and({ userId, role: 'owner', active: 0 }))
    .where((eb) => eb.not(eb.exists(ownersWhoStayedLonger(eb))))
    .orderBy('deactivatedAt', 'desc')
    .executeTakeFirst();
}

export const alreadyInTeam = () => new Refusal('already_in_team', 'account:already_in_team');

/** Lets the owner who left last back in, since nobody else could. */
export const reopenTeam = ({ db, clock }, userId) =>
  db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    if ((await findCurrentMember(trx, userId))?.active) throw alreadyInTeam();
    const team = await findTeamToReopen(trx, userId);
    if (!team || !(await lockRow(trx, 'orgs', team.orgId))) throw notFound('team');
    await refuseIfJustRecovered(trx, userId, clock());
    await trx
      .updateTable('members')
      .set({ active: 1, deactivatedAt: null })
      .where('id', '=', team.memberId)
      .execute();
    const { orgId, memberId } = team;
    return { org: await readOrg(trx, orgId), member: await readMember(trx, orgId, memberId) };
  });

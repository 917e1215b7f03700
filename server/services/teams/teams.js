import { randomUUID } from 'node:crypto';

import {
  checkStandardHours,
  DEFAULT_SETTINGS,
  fields,
  isOwner,
  readSettings,
  Refusal,
  termsOf,
} from '#rules';

import { lockRow } from '../../db/rows.js';
import { createExportFiles } from '../../gateways/exportFiles.js';
import { findCurrentMember } from '../../queries/members.js';
import { readOrg } from '../../queries/teams.js';
import { lockUser } from '../accounts/users.js';
import { addMember } from './members.js';
import { alreadyInTeam, colleaguesOf, isAny } from './ownership.js';
import { settingsRow } from './settings.js';

export function createTeam({ db, clock, newTeams = true }, userId, body) {
  const settings = { ...DEFAULT_SETTINGS, ...readSettings(body) };
  const displayName = fields.displayName(body.displayName);
  checkStandardHours(settings);

  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const current = await findCurrentMember(trx, userId);
    if (current?.active) {
      const org = await readOrg(trx, current.orgId);
      const isRepeat = isOwner(current) && org.name === settings.name;
      if (!isRepeat) throw alreadyInTeam();
      return { org, member: current };
    }
    if (!newTeams) {
      throw new Refusal('new_teams_off', 'team:new_ones_off');
    }

    const [orgId, now] = [randomUUID(), clock()];
    const row = settingsRow({ ...settings, hoursHistory: [{ since: null, ...termsOf(settings) }] });
    await trx
      .insertInto('orgs')
      .values({ ...row, id: orgId, catalogVersion: now, createdAt: now })
      .execute();
    const member = await addMember(trx, now, { orgId, userId, displayName, role: 'owner' });
    return { org: await readOrg(trx, orgId), member };
  });
}

export async function canDiscardTeam(db, membership) {
  if (!isOwner(membership) || (await isAny(colleaguesOf(db, membership)))) return false;
  return !(await isAny(
    db.selectFrom('punches').select('id').where('memberId', '=', membership.id),
  ));
}

/** Deletes a locked team, whose rows go with it by the schema's cascades. Gives its files. */
export async function eraseTeam(trx, orgId) {
  const members = trx.selectFrom('members').select('id').where('orgId', '=', orgId);
  // An upload under way holds its member, and its photo must be among those read next.
  await members.forNoKeyUpdate().execute();
  const photos = await trx
    .selectFrom('photos')
    .select('storagePath')
    .where('memberId', 'in', members)
    .where('storagePath', 'is not', null)
    .execute();
  const exports = await trx
    .deleteFrom('exports')
    .where('orgId', '=', orgId)
    .returning('id')
    .execute();
  await trx.deleteFrom('orgs').where('id', '=', orgId).execute();
  return { photos, exports };
}

/** Only after `eraseTeam` has been committed. */
export async function removeTeamFiles({ photoStore, dataDir }, { photos, exports }) {
  for (const { storagePath } of photos) await photoStore.remove(storagePath);
  for (const { id } of exports) await createExportFiles(dataDir).remove(id);
}

/** Undoes a team made by mistake. */
export async function discardTeam(context, membership) {
  const files = await context.db.transaction().execute(async (trx) => {
    await lockRow(trx, 'orgs', membership.orgId);
    await lockRow(trx, 'members', membership.id);
    if (!(await canDiscardTeam(trx, membership))) {
      throw new Refusal('team_in_use', 'team:in_use');
    }
    return eraseTeam(trx, membership.orgId);
  });
  await removeTeamFiles(context, files);
}

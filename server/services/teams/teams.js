import { randomUUID } from 'node:crypto';

import {
  changeHours,
  checkStandardHours,
  DEFAULT_SETTINGS,
  fields,
  isOwner,
  Refusal,
} from '#rules';

import { lockRow, toRow } from '../../db/rows.js';
import { asSent, readFields } from '../../input/fields.js';
import { rebuildFromToday } from '../../punchLog/index.js';
import { findCurrentMember } from '../../queries/members.js';
import { lockOrg, readOrg } from '../../queries/teams.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';
import { addMember, alreadyInTeam } from './members.js';

const READERS = {
  name: fields.teamName,
  timeZone: fields.timeZone,
  closingDay: fields.closingDay,
  stdStart: fields.timeOfDay,
  stdEnd: fields.timeOfDay,
  scheduleEnabled: asSent,
  locationEnabled: asSent,
  travelEnabled: asSent,
};

const settingsRow = (settings, hoursHistory) =>
  toRow({
    name: settings.name,
    closingDay: settings.closingDay,
    scheduleEnabled: settings.scheduleEnabled,
    locationEnabled: settings.locationEnabled,
    travelEnabled: settings.travelEnabled,
    hoursHistory: JSON.stringify(hoursHistory),
  });

export function createTeam({ db, clock }, userId, body) {
  const settings = { ...DEFAULT_SETTINGS, ...readFields(body, READERS) };
  const displayName = fields.displayName(body.displayName);
  checkStandardHours(settings);

  return db.transaction().execute(async (trx) => {
    await lockRow(trx, 'users', userId);
    const current = await findCurrentMember(trx, userId);
    if (current?.active) {
      const org = await readOrg(trx, current.orgId);
      const isRepeat = isOwner(current) && org.name === settings.name;
      if (!isRepeat) throw alreadyInTeam();
      return { org, member: current };
    }

    const [orgId, now] = [randomUUID(), clock()];
    const { timeZone, stdStart, stdEnd } = settings;
    const row = settingsRow(settings, [{ since: null, timeZone, stdStart, stdEnd }]);
    await trx
      .insertInto('orgs')
      .values({ ...row, id: orgId, catalogVersion: now, createdAt: now })
      .execute();
    const member = await addMember(trx, now, { orgId, userId, displayName, role: 'owner' });
    return { org: await readOrg(trx, orgId), member };
  });
}

export const changeSettings = ({ db, clock }, orgId, body) =>
  db.transaction().execute(async (trx) => {
    const before = await lockOrg(trx, orgId);
    const settings = { ...before, ...readFields(body, READERS) };
    checkStandardHours(settings);
    const hoursHistory = changeHours(before.hoursHistory, settings, clock());
    await trx
      .updateTable('orgs')
      .set(settingsRow(settings, hoursHistory))
      .where('id', '=', orgId)
      .execute();
    // The catalog that phones keep has work types only while the schedule is on.
    if (settings.scheduleEnabled !== before.scheduleEnabled) {
      await raiseCatalogVersion(trx, orgId, clock());
    }
    const org = await readOrg(trx, orgId);
    if (hoursHistory !== before.hoursHistory) await rebuildFromToday(trx, org, clock());
    return org;
  });

export async function canDiscardTeam(db, member) {
  if (!isOwner(member)) return false;
  const colleague = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', member.orgId)
    .where('id', '!=', member.id)
    .limit(1)
    .executeTakeFirst();
  if (colleague) return false;
  const punch = await db
    .selectFrom('punches')
    .select('id')
    .where('memberId', '=', member.id)
    .limit(1)
    .executeTakeFirst();
  return !punch;
}

/** Undoes a team made by mistake. Its rows go with it by the schema's cascades, and then its photos. */
export async function discardTeam({ db, photoStore }, member) {
  const photos = await db.transaction().execute(async (trx) => {
    await lockRow(trx, 'orgs', member.orgId);
    await lockRow(trx, 'members', member.id);
    if (!(await canDiscardTeam(trx, member))) {
      throw new Refusal('team_in_use', 'A team with other members or punches cannot be discarded.');
    }
    const rows = await trx
      .selectFrom('photos')
      .select('storagePath')
      .where('memberId', '=', member.id)
      .where('storagePath', 'is not', null)
      .execute();
    await trx.deleteFrom('orgs').where('id', '=', member.orgId).execute();
    return rows;
  });
  for (const { storagePath } of photos) await photoStore.remove(storagePath);
}

import { randomUUID } from 'node:crypto';

import {
  changeHours,
  checkStandardHours,
  DEFAULT_SETTINGS,
  fields,
  isOwner,
  Refusal,
  toInstant,
} from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { lockRow, toRow } from '../db/rows.js';
import { asSent, readFields } from './input.js';
import { addMember, alreadyInTeam, findCurrentMember } from './members.js';
import { rebuildFromToday } from './punchLog.js';
import { notFound } from './refusals.js';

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

/** The present zone and standard hours are the last entry of the history. */
function toOrg(row) {
  if (!row) throw notFound('team');
  const hoursHistory = JSON.parse(row.hoursHistory);
  const { timeZone, stdStart, stdEnd } = hoursHistory.at(-1);
  return {
    id: row.id,
    name: row.name,
    closingDay: row.closingDay,
    timeZone,
    stdStart,
    stdEnd,
    hoursHistory,
    scheduleEnabled: row.scheduleEnabled === 1,
    locationEnabled: row.locationEnabled === 1,
    travelEnabled: row.travelEnabled === 1,
    catalogVersion: row.catalogVersion,
    createdAt: toInstant(row.createdAt),
  };
}

const settingsRow = (settings, hoursHistory) =>
  toRow({
    name: settings.name,
    closingDay: settings.closingDay,
    scheduleEnabled: settings.scheduleEnabled,
    locationEnabled: settings.locationEnabled,
    travelEnabled: settings.travelEnabled,
    hoursHistory: JSON.stringify(hoursHistory),
  });

const selectOrg = preparedQuery((db, { orgId }) =>
  db.selectFrom('orgs').selectAll().where('id', '=', orgId),
);

export const readOrg = async (db, orgId) => toOrg((await selectOrg(db, { orgId }))[0]);

const lockOrg = async (trx, orgId) => toOrg(await lockRow(trx, 'orgs', orgId));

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

/**
 * Locks the team and tells phones that its sites, vehicles or schedule have changed. The version
 * follows the clock, so that it still rises after an older backup is restored.
 */
export async function raiseCatalogVersion(trx, orgId, now) {
  const { catalogVersion } = await lockOrg(trx, orgId);
  await trx
    .updateTable('orgs')
    .set({ catalogVersion: Math.max(catalogVersion + 1, now) })
    .where('id', '=', orgId)
    .execute();
}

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

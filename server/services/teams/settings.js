import {
  addDays,
  changeClosingDay,
  changeHours,
  changeOwnHours,
  checkStandardHours,
  fields,
  firstDateAffectedBy,
  firstDifference,
  periodOf,
  readOwnHours,
  readSettings,
} from '#rules';

import { toRow } from '../../db/rows.js';
import { readFields } from '../../input/fields.js';
import { finishRecounts, requestRecount } from '../../punchLog/index.js';
import { calendarOf } from '../../queries/calendars.js';
import { coveredThrough } from '../../queries/payRuns.js';
import { lockOrg, readOrg } from '../../queries/teams.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';

const readHoursFrom = (body) => readFields(body, { hoursFrom: fields.date });

export const settingsRow = (settings) =>
  toRow({
    name: settings.name,
    closingDay: settings.closingDay,
    scheduleEnabled: settings.scheduleEnabled,
    locationEnabled: settings.locationEnabled,
    travelEnabled: settings.travelEnabled,
    hoursHistory: JSON.stringify(settings.hoursHistory),
    earlierClosings: JSON.stringify(settings.earlierClosings ?? []),
  });

// Locked, in the order of a shared commit, so that no shift begins unseen while the zone changes.
async function lastShiftStartIn(trx, orgId) {
  const rows = await trx
    .selectFrom('members')
    .select('standing')
    .where('orgId', '=', orgId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const startOf = ({ standing }) => JSON.parse(standing)?.start ?? -Infinity;
  return rows.reduce((last, row) => Math.max(last, startOf(row)), -Infinity);
}

async function closingsAfter(trx, before, closingDay) {
  if (closingDay === before.closingDay) return {};
  const covered = await coveredThrough(trx, before.id);
  const lastEnd = covered && addDays(periodOf(addDays(covered, 1), before).from, -1);
  return changeClosingDay(before, closingDay, lastEnd);
}

const storeSettings = ({ db, clock }, { id: byMemberId, orgId }, body) =>
  db.transaction().execute(async (trx) => {
    const now = clock();
    const before = await lockOrg(trx, orgId);
    const changes = { ...readSettings(body), ...readHoursFrom(body) };
    const settings = { ...before, ...changes };
    checkStandardHours(settings);
    const lastShiftStart = await lastShiftStartIn(trx, orgId);
    const hoursHistory = changeHours(before.hoursHistory, changes, now, lastShiftStart);
    const closings = await closingsAfter(trx, before, settings.closingDay);
    await trx
      .updateTable('orgs')
      .set(settingsRow({ ...settings, ...closings, hoursHistory }))
      .where('id', '=', orgId)
      .execute();
    // The catalog that phones keep has work types only while the schedule is on.
    if (settings.scheduleEnabled !== before.scheduleEnabled) {
      await raiseCatalogVersion(trx, orgId, now);
    }
    const org = await readOrg(trx, orgId);
    const changedAt = firstDifference(before.hoursHistory, hoursHistory);
    if (changedAt !== null) {
      const from = firstDateAffectedBy(changedAt, calendarOf(org));
      await requestRecount(trx, { orgId, from }, { op: 'hours', byMemberId });
    }
    return org;
  });

/** Resolves with the team, once its days have been counted again. */
export async function changeSettings(context, membership, body) {
  const org = await storeSettings(context, membership, body);
  await finishRecounts(context, { orgId: org.id });
  return org;
}

/** Gives a member `body.hours` from `body.hoursFrom`. The team's row is locked; `finishRecounts` follows. */
export async function setOwnHours(trx, member, body, { now, byMemberId }) {
  const org = await readOrg(trx, member.orgId);
  const change = { hours: readOwnHours(body.hours), ...readHoursFrom(body) };
  const today = calendarOf(org).dateOf(now);
  const { from, hoursHistory } = changeOwnHours(member.hoursHistory, change, today);
  await trx
    .updateTable('members')
    .set({ hoursHistory: JSON.stringify(hoursHistory) })
    .where('id', '=', member.id)
    .execute();
  await requestRecount(trx, { memberId: member.id, from }, { op: 'hours', byMemberId });
}

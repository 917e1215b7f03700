import {
  changeHours,
  changeOwnHours,
  changePeriods,
  checkStandardHours,
  fields,
  FIRST_DATE,
  firstDateAffectedBy,
  firstDifference,
  isSamePeriodRule,
  readOwnHours,
  readSettings,
} from '#rules';

import { toRow } from '../../db/rows.js';
import { readFields } from '../../input/fields.js';
import { finishRecounts, requestRecount } from '../../punchLog/index.js';
import { calendarOf, hoursOf } from '../../queries/calendars.js';
import { coveredThrough } from '../../queries/payRuns.js';
import { lockOrg, readOrg } from '../../queries/teams.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';

const readHoursFrom = (body) => readFields(body, { hoursFrom: fields.date });

export const settingsRow = (settings) =>
  toRow({
    name: settings.name,
    payPeriod: settings.payPeriod,
    periodAnchor: settings.periodAnchor,
    closingDay: settings.closingDay,
    scheduleEnabled: settings.scheduleEnabled,
    locationEnabled: settings.locationEnabled,
    travelEnabled: settings.travelEnabled,
    hoursHistory: JSON.stringify(settings.hoursHistory),
    earlierClosings: JSON.stringify(settings.earlierClosings ?? []),
    earlierWeeks: JSON.stringify(settings.earlierWeeks ?? []),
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

async function closingsAfter(trx, before, settings) {
  if (isSamePeriodRule(before, settings)) return before;
  return changePeriods(before, settings, await coveredThrough(trx, before.id));
}

/** The first date whose figures can differ between two states of a team, or null if none can. */
function firstDateToRecount(before, after) {
  const firstWeekly = before.hoursHistory.find(({ weeklyOvertimeHours }) => weeklyOvertimeHours);
  const starts = [firstDifference(before.hoursHistory, after.hoursHistory) ?? Infinity];
  if (firstWeekly && !isSamePeriodRule(before, after)) {
    const keptUntil = after.earlierWeeks.at(-1)?.to ?? FIRST_DATE;
    starts.push(Math.max(Date.parse(firstWeekly.since ?? FIRST_DATE), Date.parse(keptUntil)));
  }
  const changedAt = Math.min(...starts);
  if (changedAt === Infinity) return null;
  const date = firstDateAffectedBy(changedAt, calendarOf(after));
  // A week that was counted as one is counted again as one.
  return hoursOf(before, { hoursHistory: [] }).weeklyRuleOn(date)?.from ?? date;
}

const storeSettings = ({ db, clock }, { id: byMemberId, orgId }, body) =>
  db.transaction().execute(async (trx) => {
    const now = clock();
    const before = await lockOrg(trx, orgId);
    const changes = { ...readSettings(body), ...readHoursFrom(body) };
    const settings = { ...before, ...changes };
    checkStandardHours(settings);
    const lastShiftStart = await lastShiftStartIn(trx, orgId);
    const closings = await closingsAfter(trx, before, settings);
    const hoursHistory = changeHours(before.hoursHistory, changes, now, lastShiftStart, closings);
    const { earlierClosings, earlierWeeks } = closings;
    await trx
      .updateTable('orgs')
      .set(settingsRow({ ...settings, earlierClosings, earlierWeeks, hoursHistory }))
      .where('id', '=', orgId)
      .execute();
    // The catalog that phones keep has work types only while the schedule is on.
    if (settings.scheduleEnabled !== before.scheduleEnabled) {
      await raiseCatalogVersion(trx, orgId, now);
    }
    const org = await readOrg(trx, orgId);
    const from = firstDateToRecount(before, org);
    if (from) await requestRecount(trx, { orgId, from }, { op: 'hours', byMemberId });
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

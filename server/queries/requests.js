import { toInstant } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { instantOrNull } from '../db/rows.js';

const MAX_LISTED = 200;

const toRequest = (row) => ({
  id: row.id,
  memberId: row.memberId,
  byMemberId: row.byMemberId,
  byName: row.byName,
  date: row.date,
  reason: row.reason,
  changes: JSON.parse(row.changes),
  state: row.state,
  askedAt: toInstant(row.askedAt),
  answeredAt: instantOrNull(row.answeredAt),
  answeredBy: row.answeredBy,
  answeredByName: row.answeredByName,
  declineReason: row.declineReason,
  gainedMin: row.gainedMin,
  replacedBy: row.replacedBy,
});

const selectRequests = (db) =>
  db
    .selectFrom('requests')
    .leftJoin('members', 'members.id', 'requests.answeredBy')
    .leftJoin('members as leads', 'leads.id', 'requests.byMemberId')
    .selectAll('requests')
    .select(['members.displayName as answeredByName', 'leads.displayName as byName']);

/** Those of the crew lead `byMemberId`, or with null a member's own. The two are never joined. */
export const askedBy = (byMemberId) => (eb) =>
  eb('byMemberId', byMemberId ? '=' : 'is', byMemberId);

/** The request of this id, or null. With no `orgId` it may be any team's. */
export async function findRequest(db, id, { orgId } = {}) {
  const row = await selectRequests(db)
    .where('requests.id', '=', id)
    .$if(Boolean(orgId), (query) => query.where('requests.orgId', '=', orgId))
    .executeTakeFirst();
  return row ? toRequest(row) : null;
}

const selectOwn = preparedQuery((db, { memberId, fromDate }) =>
  selectRequests(db)
    .where('memberId', '=', memberId)
    .where(askedBy(null))
    .where('date', '>=', fromDate)
    .orderBy('askedAt')
    .orderBy('requests.id'),
);

/** A member's own requests about the dates from `fromDate` on, oldest first. */
export const listOwnRequests = async (db, memberId, fromDate) =>
  (await selectOwn(db, { memberId, fromDate })).map(toRequest);

/** What a crew lead has asked about the dates from `fromDate` on: the newest, oldest first. */
export async function listLeadsRequests(db, byMemberId, fromDate) {
  const asked = selectRequests(db).where(askedBy(byMemberId)).where('date', '>=', fromDate);
  const rows = await asked.orderBy('askedAt', 'desc').limit(MAX_LISTED).execute();
  return rows.reverse().map(toRequest);
}

/** One asker's requests about a member's date, oldest first. */
export async function listDayRequests(db, { memberId, date, byMemberId }) {
  const ofDay = selectRequests(db)
    .where((eb) => eb.and({ memberId, date }))
    .where(askedBy(byMemberId));
  return (await ofDay.orderBy('askedAt').orderBy('requests.id').execute()).map(toRequest);
}

/** A team's newest requests, narrowed by any of `memberId`, `date` and `state`. */
export async function listTeamRequests(db, orgId, narrowing) {
  const given = Object.entries(narrowing).filter(([, value]) => value !== undefined);
  const rows = await selectRequests(db)
    .where((eb) => eb.and({ 'requests.orgId': orgId, ...Object.fromEntries(given) }))
    .orderBy('askedAt', 'desc')
    .orderBy('requests.id')
    .limit(MAX_LISTED)
    .execute();
  return rows.map(toRequest);
}

export async function countRequests(db, terms) {
  const { count } = await db
    .selectFrom('requests')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb.and(terms))
    .executeTakeFirst();
  return count;
}

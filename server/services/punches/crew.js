import {
  addDays,
  canContinue,
  checksumOf,
  CREW_DAYS,
  isOnTheClock,
  mayLeadCrew,
  statusAt,
  toInstant,
} from '#rules';

import { notAllowed } from '../../input/refusals.js';
import { calendarOf } from '../../queries/calendars.js';
import { readMember } from '../../queries/members.js';
import { toPunch } from '../../queries/punches.js';
import { listLeadsRequests } from '../../queries/requests.js';
import { readOrg } from '../../queries/teams.js';
import { asSeenByAsker } from './askers.js';

// All that a crew lead learns of other people: their status, and the punches that the lead made.

const MAX_PULLED = 10_000;

const todayIn = async (db, orgId, now) => calendarOf(await readOrg(db, orgId)).dateOf(now);

/** Those whom a lead can punch for: active members, and deactivated ones who are still on the clock. */
export async function listCrew({ db, clock }, { id, orgId }) {
  if (!mayLeadCrew(await readMember(db, orgId, id))) throw notAllowed();
  const now = clock();
  const today = await todayIn(db, orgId, now);
  const rows = await db
    .selectFrom('members')
    .select(['id', 'displayName', 'active', 'standing'])
    .where('orgId', '=', orgId)
    .orderBy('joinedAt')
    .orderBy('id')
    .execute();
  return rows.flatMap(({ id: memberId, displayName, active, standing: text }) => {
    const standing = JSON.parse(text);
    const { status, siteId } = statusAt(standing, now, today);
    if (!active && !isOnTheClock({ status })) return [];
    // An overdue shift reads as not started, but the lead can still close it.
    const hasShift = status !== 'not_started' || canContinue(standing, now);
    const since = hasShift ? toInstant(standing.lastPunchAt) : null;
    return { memberId, displayName, status, siteId, since };
  });
}

/** A punch for its member or its lead. Why an admin changed it is between the admin and its member. */
export const asSeenBy = (viewerId, punch) =>
  punch.memberId === viewerId ? punch : { ...punch, editReason: null };

/** The latest punches that a member made for others, unless they are still as `seen`, and their requests about them. */
export async function pullCrewPunches({ db, clock }, { id, orgId }, query) {
  const fromDate = addDays(await todayIn(db, orgId, clock()), -CREW_DAYS);
  const made = db
    .selectFrom('punches')
    .where('byMemberId', '=', id)
    .where('date', '>=', fromDate)
    .orderBy('deviceTime', 'desc')
    .orderBy('id')
    .limit(MAX_PULLED);
  const seen = checksumOf(await made.select('version').execute());
  const requests = (await listLeadsRequests(db, id, fromDate)).map(asSeenByAsker);
  if (String(seen) === query.seen) return { fromDate, seen, requests };
  const rows = await made.selectAll().execute();
  return {
    fromDate,
    seen,
    requests,
    punches: rows.reverse().map((row) => asSeenBy(id, toPunch(row))),
  };
}

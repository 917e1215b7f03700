import { LAST_DATE, MINUTE, periodBefore, periodOf } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { calendarOf } from '../../queries/calendars.js';
import { listSites, listVehicles } from '../../queries/catalog.js';
import { findCurrentMember } from '../../queries/members.js';
import { readDayExtras } from '../../queries/notesAndPhotos.js';
import { readPunches, toPunch } from '../../queries/punches.js';
import { listWorkTypes } from '../../queries/schedule.js';
import { readOrg } from '../../queries/teams.js';

// Every phone pulls often, and each write waits for the disk.
const SEEN_PRECISION = MINUTE;

const selectCursor = preparedQuery((db, { memberId }) =>
  db.selectFrom('members').select(['version', 'lastSeenAt']).where('id', '=', memberId),
);

const inWindow = (db, { memberId, fromDate }) =>
  db.selectFrom('punches').where('memberId', '=', memberId).where('date', '>=', fromDate);

const selectCount = preparedQuery((db, window) =>
  inWindow(db, window).select((eb) => eb.fn.countAll().as('count')),
);

const selectNewer = preparedQuery((db, window) =>
  inWindow(db, window).selectAll().where('version', '>', window.since).orderBy('deviceTime'),
);

// A pull must still work when the disk is full.
const markSeen = ({ db, logger }, memberId, now) =>
  db
    .updateTable('members')
    .set({ lastSeenAt: now })
    .where('id', '=', memberId)
    .execute()
    .catch((error) => logger.error({ stack: error.stack }, 'Could not note when a phone was seen'));

const readCatalog = async (db, org) => ({
  sites: await listSites(db, org.id),
  vehicles: await listVehicles(db, org.id),
  workTypes: await listWorkTypes(db, org),
});

/** Someone who has left sees only the sites and vehicles that their own punches name. */
async function readOwnCatalog(db, member, fromDate) {
  const punches = await readPunches(db, member.id, { from: fromDate });
  const named = new Set(punches.flatMap(({ siteId, vehicleId }) => [siteId, vehicleId]));
  const own = async (list) => (await list(db, member.orgId)).filter(({ id }) => named.has(id));
  return { sites: await own(listSites), vehicles: await own(listVehicles), workTypes: {} };
}

async function catalogFor(db, { member, org, fromDate }, knownVersion) {
  if (!member.active) return readOwnCatalog(db, member, fromDate);
  return knownVersion === org.catalogVersion ? {} : readCatalog(db, org);
}

async function changesSince(db, { memberId, fromDate }, since = -1) {
  const extras = await readDayExtras(db, memberId, { from: fromDate, to: LAST_DATE });
  return {
    punches: (await selectNewer(db, { memberId, fromDate, since })).map(toPunch),
    dayExtras: [...extras].map(([date, day]) => ({ date, ...day })),
  };
}

/**
 * What a phone keeps for working offline, less what it has: its log as of version `since`, and the
 * catalog as of version `catalog`. Versions are read first, so a change meanwhile is sent again.
 */
export async function pullChanges(context, userId, { since, catalog }) {
  const { db, clock } = context;
  const member = await findCurrentMember(db, userId);
  if (!member) return { member: null, org: null };
  const now = clock();
  const org = await readOrg(db, member.orgId);
  const [{ version, lastSeenAt }] = await selectCursor(db, { memberId: member.id });
  if (Math.abs(now - lastSeenAt) >= SEEN_PRECISION) await markSeen(context, member.id, now);

  const period = periodOf(calendarOf(org).dateOf(now), org);
  const fromDate = periodBefore(period, org).from;
  const window = { memberId: member.id, fromDate };
  return {
    member,
    org,
    version,
    fromDate,
    ...(since === version ? { punches: [] } : await changesSince(db, window, since)),
    count: (await selectCount(db, window))[0].count,
    catalogVersion: org.catalogVersion,
    ...(await catalogFor(db, { member, org, fromDate }, catalog)),
  };
}

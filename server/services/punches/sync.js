import { sql } from 'kysely';

import { addDays, CHECKSUM_MODULUS, LAST_DATE, MINUTE, periodOf, RULES_VERSION } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { preparedQuery } from '../../db/prepared.js';
import { lockLog, saveMemberRow } from '../../punchLog/index.js';
import { calendarOf, hoursOf } from '../../queries/calendars.js';
import { listSites, listVehicles } from '../../queries/catalog.js';
import { listMarks } from '../../queries/days.js';
import { findCurrentMember } from '../../queries/members.js';
import { readDayExtras } from '../../queries/notesAndPhotos.js';
import { readPhoneCatalog } from '../../queries/phoneCatalog.js';
import { readPunches, refuseIfTooManyToRead, toPunch } from '../../queries/punches.js';
import { listOwnRequests } from '../../queries/requests.js';
import { readOrg } from '../../queries/teams.js';
import { createTurns } from '../common/turns.js';
import { readOwnPay } from '../pay/owed.js';
import { tidyNamedSites } from '../teams/newSites.js';
import { countIfServerWasSlow, hasFutureCome } from './slowClock.js';

// Every phone pulls often, and each write waits for the disk.
const SEEN_PRECISION = MINUTE;

const selectCursor = preparedQuery((db, { memberId }) =>
  db
    .selectFrom('members')
    .select(['version', 'lastSeenAt', 'futureUntil'])
    .where('id', '=', memberId),
);

const inWindow = (db, { memberId, fromDate }) =>
  db.selectFrom('punches').where('memberId', '=', memberId).where('date', '>=', fromDate);

// The count shows a phone that it lacks a punch, and the checksum that a restore undid a change.
const selectCount = preparedQuery((db, window) =>
  inWindow(db, window).select((eb) => [
    eb.fn.countAll().as('count'),
    sql`coalesce(sum(version % ${sql.lit(CHECKSUM_MODULUS)} + 1), 0)`.as('checksum'),
  ]),
);

const selectNewer = preparedQuery((db, window) =>
  inWindow(db, window).selectAll().where('version', '>', window.since).orderBy('deviceTime'),
);

const markSeen = (db, memberId, now) =>
  db.transaction().execute(async (trx) => {
    const writer = await lockLog(trx, memberId, now);
    await countIfServerWasSlow(writer);
    writer.memberRow.lastSeenAt = now;
    await saveMemberRow(writer);
    return writer.memberRow.version;
  });

// A pull must still work when the disk is full.
const logFailure = (context, message) => (error) => {
  context.logger.error({ stack: error.stack }, message);
};

/** Resolves with the member's version. */
async function noteContact(context, memberId, now) {
  const { db } = context;
  const [cursor] = await selectCursor(db, { memberId });
  const isStale = Math.abs(now - cursor.lastSeenAt) >= SEEN_PRECISION;
  if (!isStale && !hasFutureCome(cursor, now)) return cursor.version;
  const failed = logFailure(context, 'Could not note when a phone was seen');
  return (await markSeen(db, memberId, now).catch(failed)) ?? cursor.version;
}

/** Someone who has left sees only the sites and vehicles that their own punches name. */
async function readOwnCatalog(db, member, fromDate) {
  const punches = await readPunches(db, member.id, { from: fromDate });
  const named = new Set(punches.flatMap(({ siteId, vehicleId }) => [siteId, vehicleId]));
  const own = async (list) => (await list(db, member.orgId)).filter(({ id }) => named.has(id));
  return { sites: await own(listSites), vehicles: await own(listVehicles), workTypes: {} };
}

// A whole catalog can be megabytes, so a team's phones read it one after another.
const inTurn = createTurns();

const readCatalogFor = (db, { member, org, fromDate }, known) =>
  inTurn([org.id], () =>
    member.active ? readPhoneCatalog(db, org, known) : readOwnCatalog(db, member, fromDate),
  );

// Far more than a phone keeps of ordinary punching, which so never waits for a turn.
const ROWS_PER_SLICE = 1500;

async function readNewer(db, window) {
  const rows = await selectNewer(db, window);
  const punches = [];
  while (rows.length > ROWS_PER_SLICE) {
    await giveWay();
    punches.push(...rows.splice(0, ROWS_PER_SLICE).map(toPunch));
  }
  return punches.concat(rows.map(toPunch));
}

async function changesSince(db, { memberId, fromDate }, terms, since = -1) {
  const extras = await readDayExtras(db, memberId, { from: fromDate, to: LAST_DATE });
  return {
    punches: await readNewer(db, { memberId, fromDate, since }),
    dayExtras: [...extras].map(([date, day]) => ({ date, ...day })),
    marks: await listMarks(db, { memberId, fromDate }),
    requests: await listOwnRequests(db, memberId, fromDate),
    pay: await readOwnPay(db, terms),
  };
}

const DAYS_ON_PHONES = 62;

/** Whole periods, so that History has each in one piece, and whole weeks where overtime needs them. */
function firstDateOnPhones(org, now) {
  const period = periodOf(addDays(calendarOf(org).dateOf(now), -DAYS_ON_PHONES), org);
  return hoursOf(org, { hoursHistory: [] }).withWholeWeeks(period).from;
}

/**
 * What a phone keeps for working offline, less what it has: its log as of version `since`, and the
 * catalog as `readPhoneCatalog` says. Versions are read first, so a change meanwhile is sent again.
 */
export async function pullChanges(context, userId, { since, ...known }) {
  const { db, clock } = context;
  const member = await findCurrentMember(db, userId);
  if (!member) return { member: null, org: null, rulesVersion: RULES_VERSION };
  const now = clock();
  const version = await noteContact(context, member.id, now);
  if (since !== version)
    await tidyNamedSites(context, member).catch(
      logFailure(context, 'Could not tidy the named sites'),
    );
  const org = await readOrg(db, member.orgId);

  const fromDate = firstDateOnPhones(org, now);
  const window = { memberId: member.id, fromDate };
  await refuseIfTooManyToRead(db, member.id, { from: fromDate });
  return {
    member,
    org,
    rulesVersion: RULES_VERSION,
    version,
    fromDate,
    ...(since === version
      ? { punches: [] }
      : await changesSince(db, window, { org, member, now }, since)),
    ...(await selectCount(db, window))[0],
    catalogVersion: org.catalogVersion,
    ...(await readCatalogFor(db, { member, org, fromDate }, known)),
  };
}

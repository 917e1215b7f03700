import { addDays, NAMED_SITES_DAYS } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { calendarOf } from '../../queries/calendars.js';
import { listMembers } from '../../queries/members.js';
import { readTeamDays } from '../../queries/teamDays.js';
import { readOrg } from '../../queries/teams.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';

// Sites that a punch has named, and no admin has yet kept, merged or archived.

// A member can name the site of any day that their phone still holds.
const DAYS_BEFORE_NAMING = 93;
const MEMBERS_PER_SLICE = 50;

const provisional = (db, orgId) =>
  db
    .selectFrom('sites')
    .select(['id', 'archived', 'namedBy', 'namedOn'])
    .where((eb) => eb.and({ orgId, provisional: 1 }))
    .orderBy('ordinal');

/** The `members` with a punch at one of `sites` since `from`, and the date of the first, from the index alone. */
async function findVisits(db, { members, sites, from }) {
  const idsOf = (list) => list.map(({ id }) => id);
  const firstDates = new Map();
  for (let start = 0; start < members.length; start += MEMBERS_PER_SLICE) {
    if (start > 0) await giveWay();
    const rows = await db
      .selectFrom('punches')
      .select((eb) => ['memberId', eb.fn.min('date').as('date')])
      .where('memberId', 'in', idsOf(members.slice(start, start + MEMBERS_PER_SLICE)))
      .where('date', '>=', from)
      .where('siteId', 'in', idsOf(sites))
      .groupBy('memberId')
      .execute();
    for (const { memberId, date } of rows) firstDates.set(memberId, date);
  }
  const [first = from] = [...firstDates.values()].sort();
  return { members: members.filter(({ id }) => firstDates.has(id)), from: first };
}

/** A Map to `{minutes, firstDate}` from the id of each of `sites` at which `members` have time, or are now. */
async function readUse({ db, clock }, { org, members, sites }) {
  const wanted = new Set(sites.map(({ id }) => id));
  const earliest = sites.map(({ namedOn }) => namedOn).sort()[0];
  const [from, now] = [addDays(earliest, -DAYS_BEFORE_NAMING), clock()];
  const visits = await findVisits(db, { members, sites, from });
  const terms = { org, ...visits, to: calendarOf(org).dateOf(now), now, sitesOnly: true };
  const use = new Map();
  if (visits.from > terms.to) return use;
  function add(siteId, date, minutes) {
    if (!wanted.has(siteId)) return;
    const soFar = use.get(siteId) ?? { minutes: 0, firstDate: date };
    const firstDate = date < soFar.firstDate ? date : soFar.firstDate;
    use.set(siteId, { minutes: soFar.minutes + minutes, firstDate });
  }
  for await (const { days } of readTeamDays(db, terms)) {
    for (const { date, sites: times, segments = [] } of days) {
      for (const time of times) add(time.siteId, date, time.onSiteMin + time.travelMin);
      for (const { siteId, end } of segments) if (end === null) add(siteId, date, 0);
    }
  }
  return use;
}

/** For each: who named it, on which date, and all its minutes. */
export async function describeNewSites(context, orgId) {
  const { db } = context;
  const sites = await provisional(db, orgId).execute();
  if (sites.length === 0) return { sites: [] };
  const [org, members] = [await readOrg(db, orgId), await listMembers(db, orgId)];
  const use = await readUse(context, { org, members, sites });
  const names = new Map(members.map(({ id, displayName }) => [id, displayName]));
  return {
    sites: sites.map(({ id, namedBy, namedOn }) => {
      // A name that was typed with no signal arrives days later.
      const { minutes = 0, firstDate = namedOn } = use.get(id) ?? {};
      const date = firstDate < namedOn ? firstDate : namedOn;
      return { id, namedBy, namedByName: names.get(namedBy), namedOn: date, minutes };
    }),
  };
}

/**
 * Archives the sites that a member has lately named and that have no time, such as a slip of the
 * thumb that was put right, so that they leave the pickers. Those with time again come back.
 */
export async function tidyNamedSites(context, { id: memberId, orgId }) {
  const { db, clock } = context;
  const named = provisional(db, orgId).where('namedBy', '=', memberId);
  if (!(await named.limit(1).executeTakeFirst())) return;
  const org = await readOrg(db, orgId);
  const since = addDays(calendarOf(org).dateOf(clock()), -NAMED_SITES_DAYS);
  const sites = await named.where('namedOn', '>', since).execute();
  if (sites.length === 0) return;

  const members = await listMembers(db, orgId);
  const namer = members.filter(({ id }) => id === memberId);
  const own = await readUse(context, { org, members: namer, sites });
  const doubtful = sites.filter(({ id, archived }) => !archived && !own.has(id));
  const others = doubtful.length > 0 && (await readUse(context, { org, members, sites: doubtful }));
  const stale = [
    ...doubtful.filter(({ id }) => !others.has(id)),
    ...sites.filter(({ id, archived }) => archived && own.has(id)),
  ];
  if (stale.length === 0) return;
  await db.transaction().execute(async (trx) => {
    const version = await raiseCatalogVersion(trx, orgId, clock());
    for (const { id, archived } of stale) {
      await trx
        .updateTable('sites')
        .set({ archived: 1 - archived, version })
        .where((eb) => eb.and({ id, provisional: 1 }))
        .execute();
    }
  });
}

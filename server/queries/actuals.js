import { sql } from 'kysely';

import { tagKeyOf, withWork } from '#rules';

import { pauseWhenSlow } from '../db/giveWay.js';

// Every query here seeks in an index of tagged punches, so the number of people who worked a day costs nothing.

const ACCEPTED_TAGS = sql`punches."workType" is not null and punches."rejectReason" is null`;

/** Each way that a work type has been written at a site: a hop through the index for each. */
async function spellingsAt(db, siteId) {
  const first = sql`select min("workType") from punches where "siteId" = ${siteId} and ${ACCEPTED_TAGS}`;
  const { rows } = await sql`
    with recursive spellings (spelling) as (
      select (${first})
      union all
      select (${first} and "workType" > spelling) from spellings where spelling is not null
    )
    select spelling from spellings where spelling is not null`.execute(db);
  return rows.map(({ spelling }) => spelling);
}

/** The dates that have this tag at this site: a hop through the index for each. */
async function workTagged(db, siteId, workType) {
  const first = sql`
    select min(date) from punches
    where "siteId" = ${siteId} and "workType" = ${workType} and ${ACCEPTED_TAGS}`;
  const { rows } = await sql`
    with recursive dates (worked) as (
      select (${first})
      union all
      select (${first} and date > worked) from dates where worked is not null
    )
    select worked from dates where worked is not null`.execute(db);
  return rows.map(({ worked }) => ({ siteId, workType, date: worked }));
}

/** An arrival that names no site is at the destination of the trip that it ends, if that has one. */
async function tagsOfSitelessArrivals(db, orgId) {
  const destination = sql`
    select trip."siteId" from punches as trip
    where trip."memberId" = punches."memberId" and trip.date = punches.date
      and trip.type = 'travel_start' and trip."rejectReason" is null
      and trip."deviceTime" <= punches."deviceTime"
    order by trip."deviceTime" desc limit 1`;
  const { rows } = await sql`
    select (${destination}) as "siteId", "workType", date from punches
    where "orgId" = ${orgId} and "siteId" is null and type = 'arrive' and ${ACCEPTED_TAGS}
  `.execute(db);
  return rows;
}

/** `rows`, which are all of their sites' items in `sortOrder`, each with its `actual` span or null. */
export async function withActuals(db, orgId, rows) {
  const bySite = new Map();
  for (const row of rows) {
    if (!bySite.has(row.siteId)) bySite.set(row.siteId, []);
    bySite.get(row.siteId).push({ ...row, otherNames: JSON.parse(row.otherNames) });
  }
  const arrivals = await tagsOfSitelessArrivals(db, orgId);
  const pause = pauseWhenSlow();
  const byId = new Map();
  for (const [siteId, items] of bySite) {
    const names = items.flatMap(({ workType, otherNames }) => [workType, ...otherNames]);
    const keys = new Set(names.map(tagKeyOf));
    const work = arrivals.filter((arrival) => arrival.siteId === siteId);
    for (const spelling of await spellingsAt(db, siteId)) {
      if (keys.has(tagKeyOf(spelling))) work.push(...(await workTagged(db, siteId, spelling)));
      await pause();
    }
    for (const item of withWork(items, work)) byId.set(item.id, item);
    await pause();
  }
  return rows.map(({ id }) => byId.get(id));
}

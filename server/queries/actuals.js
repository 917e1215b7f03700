import { sql } from 'kysely';

import { dateClaimsOf, tagKeyOf } from '#rules';

import { giveWay } from '../db/giveWay.js';

// Every query here seeks in an index of tagged punches, so years of history cost no more than a week.

const SEEKS_PER_STATEMENT = 500;
const MS_BETWEEN_PAUSES = 10;
const ACCEPTED_TAGS = sql`punches."workType" is not null and punches."rejectReason" is null`;

/** SQLite answers at once, so a long run of queries has to let other requests in by itself. */
function pauseWhenSlow() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < MS_BETWEEN_PAUSES) return;
    await giveWay();
    since = performance.now();
  };
}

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

/** The first and last tagged date of each of `seeks`: `{itemId, siteId, spelling, from, to}`. */
async function seekDates(db, seeks) {
  const values = seeks.map(
    ({ itemId, siteId, spelling, from, to }) =>
      sql`(${sql.join([itemId, siteId, spelling, from, to])})`,
  );
  const edge = (name) => sql`
    select ${sql.raw(name)}(date) from punches
    where "siteId" = site and "workType" = spelling and date between since and until and ${ACCEPTED_TAGS}`;
  const { rows } = await sql`
    with seeks ("itemId", site, spelling, since, until) as (values ${sql.join(values)})
    select "itemId", (${edge('min')}) as "firstDate", (${edge('max')}) as "lastDate" from seeks
  `.execute(db);
  return rows.filter(({ firstDate }) => firstDate);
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

/** `claimsOf(siteId, workType)`: the dates that belong to each item that answers to that tag. */
function claimsAmong(items) {
  const keyOf = (siteId, workType) => siteId + tagKeyOf(workType);
  const groups = new Map();
  for (const item of items) {
    const names = [item.workType, ...JSON.parse(item.otherNames)];
    for (const key of new Set(names.map((name) => keyOf(item.siteId, name)))) {
      if (!groups.has(key)) groups.set(key, { items: [] });
      groups.get(key).items.push(item);
    }
  }
  return (siteId, workType) => {
    const group = groups.get(keyOf(siteId, workType));
    return group ? (group.claims ??= dateClaimsOf(group.items)) : [];
  };
}

/** `items`, which are all of their sites' items in `sortOrder`, each with its `actual` span or null. */
export async function withActuals(db, orgId, items) {
  const claimsOf = claimsAmong(items);
  const seeks = [];
  const pause = pauseWhenSlow();
  for (const siteId of new Set(items.map((item) => item.siteId))) {
    for (const spelling of await spellingsAt(db, siteId)) {
      seeks.push(...claimsOf(siteId, spelling).map((claim) => ({ ...claim, siteId, spelling })));
    }
    await pause();
  }

  const dates = new Map(items.map(({ id }) => [id, []]));
  while (seeks.length > 0) {
    for (const found of await seekDates(db, seeks.splice(0, SEEKS_PER_STATEMENT))) {
      dates.get(found.itemId).push(found.firstDate, found.lastDate);
    }
    await pause();
  }
  for (const { siteId, workType, date } of await tagsOfSitelessArrivals(db, orgId)) {
    const claim = claimsOf(siteId, workType).find(({ from, to }) => from <= date && date <= to);
    if (claim) dates.get(claim.itemId).push(date);
  }

  return items.map(({ otherNames, ...item }) => {
    const tagged = dates.get(item.id).sort();
    const actual = tagged.length > 0 ? { firstDate: tagged[0], lastDate: tagged.at(-1) } : null;
    return { ...item, actual };
  });
}

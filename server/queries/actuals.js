import { sql } from 'kysely';

import { dateClaimsOf, foldForSearch, groupByWorkType } from '#rules';

// Every query here seeks in an index of tagged punches, so years of history cost no more than a week.

const SEEKS_PER_STATEMENT = 500;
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

/** An arrival that names no site is at its travel's destination, which only its day's record knows. */
async function tagsOfSitelessArrivals(db, orgId) {
  const { rows } = await sql`
    select punches.id, punches.date, record from punches
    join days on days."memberId" = punches."memberId" and days.date = punches.date
    where punches."orgId" = ${orgId} and "siteId" is null and type = 'arrive' and ${ACCEPTED_TAGS}
  `.execute(db);
  return rows.flatMap(({ id, date, record }) =>
    JSON.parse(record)
      .segments.filter(({ punchId }) => punchId === id)
      .map(({ siteId, workType }) => ({ siteId, workType, date })),
  );
}

/** `claimsOf(siteId, workType)`: the dates that belong to each item with that work type. */
function claimsAmong(items) {
  const bySite = new Map(items.map(({ siteId }) => [siteId, []]));
  for (const item of items) bySite.get(item.siteId).push(item);
  const claims = new Map();
  for (const [siteId, ofSite] of bySite) {
    for (const [key, group] of groupByWorkType(ofSite))
      claims.set(siteId + key, dateClaimsOf(group));
  }
  return (siteId, workType) => claims.get(siteId + foldForSearch(workType)) ?? [];
}

/** `items`, which are all of their sites' items, each with its `actual` span or null. */
export async function withActuals(db, orgId, items) {
  const claimsOf = claimsAmong(items);
  const seeks = [];
  for (const siteId of new Set(items.map((item) => item.siteId))) {
    for (const spelling of await spellingsAt(db, siteId)) {
      seeks.push(...claimsOf(siteId, spelling).map((claim) => ({ ...claim, siteId, spelling })));
    }
  }

  const dates = new Map(items.map(({ id }) => [id, []]));
  while (seeks.length > 0) {
    for (const found of await seekDates(db, seeks.splice(0, SEEKS_PER_STATEMENT))) {
      dates.get(found.itemId).push(found.firstDate, found.lastDate);
    }
  }
  for (const { siteId, workType, date } of await tagsOfSitelessArrivals(db, orgId)) {
    const claim = claimsOf(siteId, workType).find(({ from, to }) => from <= date && date <= to);
    if (claim) dates.get(claim.itemId).push(date);
  }

  return items.map((item) => {
    const tagged = dates.get(item.id).sort();
    const actual = tagged.length > 0 ? { firstDate: tagged[0], lastDate: tagged.at(-1) } : null;
    return { ...item, actual };
  });
}

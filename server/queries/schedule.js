import { groupByWorkType, scheduleFields, tagOf } from '#rules';

import { withActuals } from './actuals.js';

const { shiftDays, ...ITEM_FIELDS } = scheduleFields;

const selectItems = (db, orgId) =>
  db
    .selectFrom('scheduleItems')
    .select(['id', 'siteId', ...Object.keys(ITEM_FIELDS)])
    .where('orgId', '=', orgId)
    .orderBy('sortOrder')
    .orderBy('id');

/** The items of `siteIds`, or of every site, each with its `actual` span. */
export async function listItems(db, orgId, siteIds) {
  const items = await selectItems(db, orgId)
    .select('otherNames')
    .$if(Boolean(siteIds), (query) => query.where('siteId', 'in', siteIds))
    .execute();
  return withActuals(db, orgId, items);
}

/** `{siteId: [names]}`, which phones offer as tags. With `since`, of the sites changed after that version. */
export async function listWorkTypes(db, org, since = -1) {
  const bySite = {};
  const changed = db
    .selectFrom('sites')
    .select('id')
    .where('orgId', '=', org.id)
    .where('version', '>', since);
  const items = org.scheduleEnabled
    ? await selectItems(db, org.id).where('siteId', 'in', changed).execute()
    : [];
  for (const item of items) (bySite[item.siteId] ??= []).push(item);
  const namesIn = (ofSite) =>
    [...groupByWorkType(ofSite).values()].map(([one]) => tagOf(one.workType));
  return Object.fromEntries(Object.entries(bySite).map(([id, ofSite]) => [id, namesIn(ofSite)]));
}

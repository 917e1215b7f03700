import { randomUUID } from 'node:crypto';

import {
  checkPlannedDates,
  copyNameOf,
  MAX_ITEMS_PER_SITE,
  MAX_SCHEDULE_ITEMS,
  Refusal,
  scheduleFields,
  shiftedDates,
  tagKeyOf,
  tagOf,
} from '#rules';

import { asSent, readFields } from '../../input/fields.js';
import { idTaken, notFound } from '../../input/refusals.js';
import { createLabels } from '../../queries/catalog.js';
import { listItems } from '../../queries/schedule.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';

const { shiftDays, ...ITEM_FIELDS } = scheduleFields;
const READERS = { siteId: asSent, ...ITEM_FIELDS };
const MAX_OTHER_NAMES = 10;

export async function listItemsOfSite(db, orgId, askedId) {
  const { siteId } = await createLabels(db, orgId).refuseUnknown({ siteId: askedId });
  return listItems(db, orgId, siteId && [siteId]);
}

/**
 * Runs `change(trx, touch)` under the team's lock. It gives the rows that it saved, and this their
 * items. Their sites, and those passed to `touch`, have their work types sent to phones again.
 */
async function changeSchedule({ db, clock }, orgId, change) {
  const siteIds = new Set();
  const saved = await db.transaction().execute(async (trx) => {
    const version = await raiseCatalogVersion(trx, orgId, clock());
    const rows = await change(trx, (siteId) => siteIds.add(siteId));
    for (const { siteId } of rows) siteIds.add(siteId);
    if (siteIds.size > 0) {
      await trx
        .updateTable('sites')
        .set({ version })
        .where('id', 'in', [...siteIds])
        .execute();
    }
    return rows;
  });
  if (saved.length === 0) return [];
  const ids = new Set(saved.map(({ id }) => id));
  return (await listItems(db, orgId, [...siteIds])).filter(({ id }) => ids.has(id));
}

const findRow = (trx, id) =>
  trx.selectFrom('scheduleItems').selectAll().where('id', '=', id).executeTakeFirst();

async function readRow(trx, orgId, id) {
  const row = await findRow(trx, id);
  if (row?.orgId !== orgId) throw notFound('scheduleItem');
  return row;
}

async function saveRow(trx, row) {
  checkPlannedDates(row);
  await trx
    .insertInto('scheduleItems')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return row;
}

/** How many items there are, and the `last` sort order among them. */
const measure = (trx, where) =>
  trx
    .selectFrom('scheduleItems')
    .select((eb) => [eb.fn.countAll().as('count'), eb.fn.max('sortOrder').as('last')])
    .where((eb) => eb.and(where))
    .executeTakeFirst();

async function refuseUnlessRoom(trx, where, adding = 1) {
  const [max, reason] = where.siteId
    ? [MAX_ITEMS_PER_SITE, 'schedule:site_full']
    : [MAX_SCHEDULE_ITEMS, 'schedule:team_full'];
  if (adding > 0 && (await measure(trx, where)).count + adding > max) {
    throw new Refusal('conflict', reason, { max });
  }
}

/** A repeated `id` is a retry, perhaps of a mended form: it changes the first one. */
async function addRow(trx, touch, { orgId, id = randomUUID(), ...sent }) {
  const values = await createLabels(trx, orgId).refuseUnknown(sent);
  const { siteId } = values;
  const stored = await findRow(trx, id);
  if (stored && stored.orgId !== orgId) throw idTaken();
  if (stored) touch(stored.siteId);
  else await refuseUnlessRoom(trx, { orgId });
  if (stored?.siteId !== siteId) await refuseUnlessRoom(trx, { orgId, siteId });
  const sortOrder = ((await measure(trx, { orgId, siteId })).last ?? -1) + 1;
  return saveRow(trx, { id, orgId, status: 'planned', sortOrder, ...stored, ...values });
}

async function changeOne(context, orgId, change) {
  const [item] = await changeSchedule(context, orgId, async (...tools) => [await change(...tools)]);
  if (!item) throw notFound('scheduleItem');
  return item;
}

export const createItem = (context, orgId, body) =>
  changeOne(context, orgId, (trx, touch) =>
    addRow(trx, touch, { orgId, id: body.id, ...readFields(body, READERS) }),
  );

async function isCopyBesideOriginal(trx, { id, siteId, orgId, workType, otherNames }) {
  if (tagOf(workType) === workType) return false;
  const keys = [workType, ...JSON.parse(otherNames)].map(tagKeyOf);
  const items = await trx
    .selectFrom('scheduleItems')
    .select(['id', 'workType'])
    .where((eb) => eb.and({ orgId, siteId }))
    .execute();
  return items.some((item) => item.id !== id && keys.includes(tagKeyOf(item.workType)));
}

/** A renamed item still answers to its old names, but a copy leaves its name to the original. */
async function otherNamesAfter(trx, stored, next) {
  if (next.siteId !== stored.siteId) return '[]';
  if (tagKeyOf(next.workType) === tagKeyOf(stored.workType)) return stored.otherNames;
  if (await isCopyBesideOriginal(trx, stored)) return '[]';
  const names = new Set([...JSON.parse(stored.otherNames), stored.workType]);
  if (names.size > MAX_OTHER_NAMES) names.delete([...names].at(-2));
  return JSON.stringify([...names]);
}

export const changeItem = (context, orgId, id, body) =>
  changeOne(context, orgId, async (trx, touch) => {
    const stored = await readRow(trx, orgId, id);
    const changes = await createLabels(trx, orgId).refuseUnknown(readFields(body, READERS));
    const next = { ...stored, ...changes };
    if (next.siteId !== stored.siteId) await refuseUnlessRoom(trx, { orgId, siteId: next.siteId });
    touch(stored.siteId);
    return saveRow(trx, { ...next, otherNames: await otherNamesAfter(trx, stored, next) });
  });

export const duplicateItem = (context, orgId, id, body) =>
  changeOne(context, orgId, async (trx, touch) => {
    if (body.id === id) throw idTaken();
    const { siteId, workType, startDate, endDate, color } = await readRow(trx, orgId, id);
    return addRow(trx, touch, {
      ...{ orgId, id: body.id, siteId: body.siteId ?? siteId, startDate, endDate, color },
      workType: copyNameOf(workType),
      // A long name is cut to make room for the suffix.
      otherNames: JSON.stringify([workType]),
    });
  });

/** All or none. A repeated `changeId` replaces its first attempt, so that a retry moves nothing twice. */
export function shiftItems(context, orgId, { ids, days: typedDays, changeId = null }) {
  const days = shiftDays(typedDays);
  return changeSchedule(context, orgId, async (trx) => {
    const saved = [];
    for (const id of new Set(ids)) {
      const row = await readRow(trx, orgId, id);
      const moved = changeId && row.lastShiftId === changeId ? row.lastShiftDays : 0;
      const changes = { ...shiftedDates(row, days - moved), lastShiftId: changeId };
      await trx
        .updateTable('scheduleItems')
        .set({ ...changes, lastShiftDays: days })
        .where('id', '=', id)
        .execute();
      saved.push(row);
    }
    return saved;
  });
}

/** Removing what is already gone succeeds, as a retry must. */
export async function removeItem(context, orgId, id) {
  await changeSchedule(context, orgId, async (trx, touch) => {
    if (!(await findRow(trx, id))) return [];
    touch((await readRow(trx, orgId, id)).siteId);
    await trx.deleteFrom('scheduleItems').where('id', '=', id).execute();
    return [];
  });
  return { id };
}

/** Puts one site's items after another's, in a transaction that holds the team's lock. */
export async function moveItems(trx, orgId, { fromId, intoId }) {
  const from = { orgId, siteId: fromId };
  const into = { orgId, siteId: intoId };
  await refuseUnlessRoom(trx, into, (await measure(trx, from)).count);
  let sortOrder = (await measure(trx, into)).last ?? -1;
  const items = await trx
    .selectFrom('scheduleItems')
    .select('id')
    .where((eb) => eb.and(from))
    .orderBy('sortOrder')
    .execute();
  for (const { id } of items) {
    await trx
      .updateTable('scheduleItems')
      .set({ siteId: intoId, sortOrder: ++sortOrder })
      .where('id', '=', id)
      .execute();
  }
}

import { randomUUID } from 'node:crypto';

import { checkPlannedDates, copyNameOf, scheduleFields, shiftedDates } from '#rules';

import { asSent, readFields } from '../../input/fields.js';
import { idTaken, notFound } from '../../input/refusals.js';
import { createLabels } from '../../queries/catalog.js';
import { listItems } from '../../queries/schedule.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';

const { shiftDays, ...ITEM_FIELDS } = scheduleFields;
const READERS = { siteId: asSent, ...ITEM_FIELDS };

export async function listItemsOfSite(db, orgId, siteId) {
  await createLabels(db, orgId).refuseUnknown({ siteId });
  return listItems(db, orgId, siteId && [siteId]);
}

/** Runs `change(trx)` under the team's lock. It gives the rows that it saved, and this their items. */
async function changeSchedule({ db, clock }, orgId, change) {
  const saved = await db.transaction().execute(async (trx) => {
    await raiseCatalogVersion(trx, orgId, clock());
    return change(trx);
  });
  if (saved.length === 0) return [];
  const ids = new Set(saved.map(({ id }) => id));
  const items = await listItems(db, orgId, [...new Set(saved.map(({ siteId }) => siteId))]);
  return items.filter(({ id }) => ids.has(id));
}

const findRow = (trx, id) =>
  trx.selectFrom('scheduleItems').selectAll().where('id', '=', id).executeTakeFirst();

async function readRow(trx, orgId, id) {
  const row = await findRow(trx, id);
  if (row?.orgId !== orgId) throw notFound('schedule item');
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

async function nextSortOrder(trx, orgId, siteId) {
  const { last } = await trx
    .selectFrom('scheduleItems')
    .select((eb) => eb.fn.max('sortOrder').as('last'))
    .where((eb) => eb.and({ orgId, siteId }))
    .executeTakeFirst();
  return (last ?? -1) + 1;
}

/** A repeated `id` is a retry, perhaps of a mended form: it changes the first one. */
async function addRow(trx, orgId, id = randomUUID(), values) {
  await createLabels(trx, orgId).refuseUnknown(values);
  const stored = await findRow(trx, id);
  if (stored && stored.orgId !== orgId) throw idTaken();
  const sortOrder = await nextSortOrder(trx, orgId, values.siteId);
  return saveRow(trx, { id, orgId, status: 'planned', sortOrder, ...stored, ...values });
}

async function changeOne(context, orgId, change) {
  const [item] = await changeSchedule(context, orgId, async (trx) => [await change(trx)]);
  if (!item) throw notFound('schedule item');
  return item;
}

export const createItem = (context, orgId, body) =>
  changeOne(context, orgId, (trx) => addRow(trx, orgId, body.id, readFields(body, READERS)));

export const changeItem = (context, orgId, id, body) =>
  changeOne(context, orgId, async (trx) => {
    const stored = await readRow(trx, orgId, id);
    await createLabels(trx, orgId).refuseUnknown(body);
    return saveRow(trx, { ...stored, ...readFields(body, READERS) });
  });

export const duplicateItem = (context, orgId, id, body) =>
  changeOne(context, orgId, async (trx) => {
    if (body.id === id) throw idTaken();
    const { siteId, workType, startDate, endDate, status, color } = await readRow(trx, orgId, id);
    const copy = { startDate, endDate, status, color, workType: copyNameOf(workType) };
    return addRow(trx, orgId, body.id, { ...copy, siteId: body.siteId ?? siteId });
  });

/** All or none. A repeated `changeId` replaces its first attempt, so that a retry moves nothing twice. */
export function shiftItems(context, orgId, { ids, days: typedDays, changeId = null }) {
  const days = shiftDays(typedDays);
  return changeSchedule(context, orgId, async (trx) => {
    const saved = [];
    for (const id of new Set(ids)) {
      const row = await readRow(trx, orgId, id);
      const moved = changeId && row.lastShiftId === changeId ? row.lastShiftDays : 0;
      const dates = shiftedDates(row, days - moved);
      saved.push(
        await saveRow(trx, { ...row, ...dates, lastShiftId: changeId, lastShiftDays: days }),
      );
    }
    return saved;
  });
}

/** Removing what is already gone succeeds, as a retry must. */
export async function removeItem(context, orgId, id) {
  await changeSchedule(context, orgId, async (trx) => {
    await trx
      .deleteFrom('scheduleItems')
      .where((eb) => eb.and({ id, orgId }))
      .execute();
    if (await findRow(trx, id)) throw notFound('schedule item');
    return [];
  });
  return { id };
}

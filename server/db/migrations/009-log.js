import { sql } from 'kysely';

import { createIndex, ownedBy, required } from './columns.js';

const addColumn = (db, table, ...column) =>
  db.schema
    .alterTable(table)
    .addColumn(...column)
    .execute();

const withDefault = (value) => (column) => column.notNull().defaultTo(value);

async function extendDays(db) {
  await addColumn(db, 'days', 'state', 'text', withDefault('finished'));
  await addColumn(db, 'days', 'marks', 'text', withDefault('[]'));
  await db.updateTable('days').set({ state: 'open' }).where('record', '=', '').execute();

  await db.schema.createTable('daysFormat').addColumn('format', 'integer', required).execute();
  await db.insertInto('daysFormat').values({ format: 1 }).execute();
}

async function extendMembers(db) {
  await addColumn(db, 'members', 'futureUntil', 'bigint');
  await addColumn(db, 'members', 'recounts', 'text');
  await createIndex(db, 'members', ['orgId', 'id'])
    .where(sql.ref('recounts'), 'is not', null)
    .execute();

  await addColumn(db, 'members', 'flaggedDays', 'integer', withDefault(0));
  await sql`update members set "flaggedDays" =
    (select count(*) from days where "memberId" = members.id and "reviewFrom" is not null)`.execute(
    db,
  );
}

// Until now any correction held all of a punch's labels. The history tells which it changed.
async function holdCorrectedLabels(db) {
  const changes = await db
    .selectFrom('punchChanges')
    .select(['punchId', 'before', 'after'])
    .where('op', 'in', ['edit', 'add'])
    .execute();
  const held = new Map();
  for (const { punchId, ...texts } of changes) {
    const [before, after] = [JSON.parse(texts.before), JSON.parse(texts.after)];
    for (const label of ['siteId', 'vehicleId', 'workType']) {
      if ((before?.[label] ?? null) === after[label]) continue;
      held.set(punchId, (held.get(punchId) ?? new Set()).add(label));
    }
  }
  for (const [id, labels] of held) {
    const heldLabels = [...labels].join(',');
    await db.updateTable('punches').set({ heldLabels }).where('id', '=', id).execute();
  }
}

async function extendPunches(db) {
  await addColumn(db, 'punches', 'relabelledLateAt', 'bigint');
  await addColumn(db, 'punches', 'heldLabels', 'text');
  // With the site in it, a merge finds its punches without reading every row,
  // and a punch writes no further index.
  await db.schema.dropIndex('punches_memberId_date').execute();
  await createIndex(db, 'punches', ['memberId', 'date', 'siteId']).execute();
  await holdCorrectedLabels(db);
  await db
    .updateTable('punches')
    .set({ distanceM: null })
    .where('accuracyM', '>', 200)
    .whereRef('accuracyM', '>', 'distanceM')
    .execute();
}

async function createDayEvents(db) {
  await db.schema
    .createTable('dayEvents')
    .addColumn('memberId', 'text', ownedBy('members'))
    .addColumn('date', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('op', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('byMemberId', 'text')
    .addColumn('reason', 'text')
    .addColumn('facts', 'text', required)
    .addColumn('before', 'text', required)
    .addColumn('after', 'text', required)
    .addPrimaryKeyConstraint('dayEvents_key', ['memberId', 'date', 'version'])
    .execute();
  await createIndex(db, 'punchChanges', ['memberId', 'date']).execute();
  await createIndex(db, 'punchChanges', ['punchId']).execute();
}

export async function up(db) {
  await extendDays(db);
  await extendMembers(db);
  await extendPunches(db);
  await createDayEvents(db);
}

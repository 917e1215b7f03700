import { sql } from 'kysely';

import { createIndex, ownedBy, primaryKey, required } from './columns.js';

const OLD_FLAG = 'changed_after_export';

const createMemberTable = (db, table) =>
  db.schema.createTable(table).addColumn('memberId', 'text', ownedBy('members'));

async function createRuns(db) {
  await db.schema
    .createTable('payRuns')
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', ownedBy('orgs'))
    .addColumn('number', 'integer', required)
    .addColumn('fromDate', 'text', required)
    .addColumn('through', 'text', required)
    .addColumn('isWholeTeam', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('createdBy', 'text', required)
    .addColumn('undoneAt', 'bigint')
    .addColumn('undoneBy', 'text')
    .addColumn('teamName', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('totals', 'text', required)
    .addColumn('running', 'text', required)
    .addUniqueConstraint('payRuns_number', ['orgId', 'number'])
    .execute();

  // A row for each line would make a large team's run too long for one commit.
  await createMemberTable(db, 'payShares')
    .addColumn('number', 'integer', required)
    .addColumn('payRunId', 'text', ownedBy('payRuns'))
    .addColumn('displayName', 'text', required)
    .addColumn('payrollId', 'text')
    .addColumn('firstDate', 'text')
    .addColumn('lastDate', 'text')
    .addColumn('bookmark', 'text', required)
    .addColumn('lines', 'text', required)
    .addPrimaryKeyConstraint('payShares_key', ['memberId', 'number'])
    .execute();
  await createIndex(db, 'payShares', ['payRunId']).execute();
  await createIndex(db, 'payShares', ['memberId', 'lastDate']).execute();

  await createMemberTable(db, 'payOpenings')
    .addColumn('version', 'bigint', required)
    .addColumn('openDays', 'text', required)
    .addPrimaryKeyConstraint('payOpenings_key', ['memberId'])
    .execute();

  await db.schema.alterTable('members').addColumn('payrollId', 'text').execute();
  await db.schema.alterTable('exports').addColumn('payRunId', 'text').execute();
  await db.schema.alterTable('exports').dropColumn('recorded').execute();
}

async function watchDays(db) {
  await db.schema.alterTable('members').renameColumn('recordedThrough', 'watchedThrough').execute();
  await createMemberTable(db, 'dayChanges')
    .addColumn('version', 'bigint', required)
    .addColumn('date', 'text', required)
    .addColumn('before', 'text')
    .addPrimaryKeyConstraint('dayChanges_key', ['memberId', 'version', 'date'])
    .execute();
  await createIndex(db, 'days', ['memberId', 'date'])
    .where(sql.ref('state'), '=', sql.lit('open'))
    .execute();
}

/** A mark could also come from a file that was made before its member joined, and has no record. */
async function keepRecord(db, { memberId, date }, { exportedAt, exported }) {
  const key = { memberId, month: date.slice(0, 7) };
  const stored = await db
    .selectFrom('recordedMonths')
    .select('records')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const record = [exportedAt, [exported.workedMin, exported.earlyMin, exported.overtimeMin].join()];
  const records = JSON.stringify({ [date]: record, ...JSON.parse(stored?.records ?? '{}') });
  await db
    .insertInto('recordedMonths')
    .values({ ...key, records })
    .onConflict((conflict) => conflict.columns(['memberId', 'month']).doUpdateSet({ records }))
    .execute();
}

async function removeMark(db, { memberId, date, causes }, marks) {
  const thisDay = (eb) => eb.and({ memberId, date });
  const punch = await db.selectFrom('punches').select('id').where(thisDay).executeTakeFirst();
  if (!punch && marks.length === 0) return db.deleteFrom('days').where(thisDay).execute();
  const times = [...JSON.parse(causes), ...marks].map(({ from = 0 }) => from);
  const reviewFrom = times.length > 0 ? Math.min(...times) : null;
  const values = { marks: JSON.stringify(marks), reviewFrom };
  return db.updateTable('days').set(values).where(thisDay).execute();
}

/** Each unsettled change after an export stops being a flag, and waits for the first run. */
async function carryOverChanges(db) {
  const rows = await db
    .selectFrom('days')
    .select(['memberId', 'date', 'causes', 'marks'])
    .where('marks', 'like', `%"${OLD_FLAG}"%`)
    .execute();
  for (const row of rows) {
    const marks = JSON.parse(row.marks);
    const changed = marks.find(({ flag }) => flag === OLD_FLAG);
    const others = marks.filter((mark) => mark !== changed);
    await keepRecord(db, row, changed);
    await removeMark(db, row, others);
    const change = { memberId: row.memberId, date: row.date, version: 0 };
    await db.insertInto('dayChanges').values(change).execute();
  }
  await sql`update members set version = version + 1, "flaggedDays" =
    (select count(*) from days where "memberId" = members.id and "reviewFrom" is not null)
    where id in (select "memberId" from "dayChanges")`.execute(db);
}

export async function up(db) {
  await createRuns(db);
  await watchDays(db);
  await carryOverChanges(db);
}

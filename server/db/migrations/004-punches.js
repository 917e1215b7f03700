import { sql } from 'kysely';

import { createIndex, ownedBy, primaryKey, required } from './columns.js';

const createMemberTable = (db, table) =>
  db.schema.createTable(table).addColumn('memberId', 'text', ownedBy('members'));

const addToMembers = (db, ...column) =>
  db.schema
    .alterTable('members')
    .addColumn(...column)
    .execute();

async function createLog(db) {
  await createMemberTable(db, 'punches')
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('deviceTime', 'bigint', required)
    .addColumn('serverTime', 'bigint', required)
    .addColumn('tappedAt', 'bigint')
    .addColumn('source', 'text')
    .addColumn('siteId', 'text')
    .addColumn('vehicleId', 'text')
    .addColumn('workType', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('distanceM', 'integer')
    .addColumn('distanceSiteId', 'text')
    .addColumn('originalDeviceTime', 'bigint')
    .addColumn('editedBy', 'text')
    .addColumn('editReason', 'text')
    .addColumn('date', 'text', required)
    .addColumn('rejectReason', 'text')
    .addColumn('receiptFlags', 'text')
    .addColumn('acceptedFlags', 'text')
    .addColumn('version', 'bigint', required)
    .execute();
  await createIndex(db, 'punches', ['memberId', 'date']).execute();

  await createMemberTable(db, 'punchChanges')
    .addColumn('id', 'text', required)
    .addColumn('punchId', 'text', required)
    .addColumn('date', 'text')
    .addColumn('version', 'bigint', required)
    .addColumn('ordinal', 'integer', required)
    .addColumn('op', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('byMemberId', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('before', 'text', required)
    .addColumn('after', 'text', required)
    .addPrimaryKeyConstraint('punchChanges_key', ['memberId', 'id'])
    .execute();
}

// Derived from the log, in the transaction that changes it.
async function createDays(db) {
  await createMemberTable(db, 'days')
    .addColumn('date', 'text', required)
    .addColumn('orgId', 'text', required)
    .addColumn('reviewFrom', 'bigint')
    .addColumn('causes', 'text', required)
    .addColumn('sites', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('days_key', ['memberId', 'date'])
    .execute();
  await createIndex(db, 'days', ['orgId', 'date', 'reviewFrom'])
    .where(sql.ref('reviewFrom'), 'is not', null)
    .execute();
}

async function createDayExtras(db) {
  await createMemberTable(db, 'notes')
    .addColumn('date', 'text', required)
    .addColumn('note', 'text')
    .addPrimaryKeyConstraint('notes_key', ['memberId', 'date'])
    .execute();

  // A request that timed out can still arrive, after a newer note that it must not overwrite.
  await createMemberTable(db, 'noteChanges')
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('noteChanges_key', ['memberId', 'id'])
    .execute();

  // A removed photo keeps its row, so that an upload which is sent again stays removed.
  await createMemberTable(db, 'photos')
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', required)
    .addColumn('date', 'text')
    .addColumn('takenAt', 'bigint')
    .addColumn('contentType', 'text')
    .addColumn('storagePath', 'text')
    .addColumn('removedAt', 'bigint')
    .execute();
  await createIndex(db, 'photos', ['memberId', 'date']).execute();
}

export async function up(db) {
  await addToMembers(db, 'version', 'bigint', (column) => column.notNull().defaultTo(0));
  await addToMembers(db, 'standing', 'text');
  await addToMembers(db, 'lastSeenAt', 'bigint');
  await createLog(db);
  await createDays(db);
  await createDayExtras(db);
}

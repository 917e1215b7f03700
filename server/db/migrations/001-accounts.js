import { createIndex, ownedBy, primaryKey, required } from './columns.js';

const createTokenTable = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn('hash', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('signInId', 'text', required)
    .addColumn('expiresAt', 'bigint', required);

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await createTokenTable(db, 'accessTokens').execute();
  await createIndex(db, 'accessTokens', ['userId']).execute();
  await createTokenTable(db, 'refreshTokens').addColumn('parentHash', 'text').execute();
  await createIndex(db, 'refreshTokens', ['userId']).execute();

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await createIndex(db, 'attempts', ['key', 'expiresAt']).execute();
  await createIndex(db, 'attempts', ['expiresAt']).execute();

  await db.schema.createTable('locks').addColumn('id', 'text', primaryKey).execute();
  await db.insertInto('locks').values({ id: 'attempts' }).execute();
}

import { createIndex, ownedBy, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema.alterTable('users').addColumn('deletedAt', 'bigint').execute();

  // `id` is the digest of the code, and `usedWith` that of the id which its use was sent with.
  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('memberId', 'text', ownedBy('members'))
    .addColumn('issuedBy', 'text', ownedBy('members'))
    .addColumn('issuedAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('ended', 'integer', required)
    .addColumn('usedAt', 'bigint')
    .addColumn('usedWith', 'text')
    .execute();
  await createIndex(db, 'signInCodes', ['memberId']).execute();
  await createIndex(db, 'signInCodes', ['issuedBy']).execute();
}

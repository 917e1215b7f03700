/** A transaction, since a lost SQLite file shows only at a commit. */
export const checkDatabase = (db) =>
  db.transaction().execute((trx) => trx.selectFrom('locks').select('id').execute());

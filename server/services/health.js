export const checkDatabase = (db) => db.selectFrom('locks').select('id').execute();

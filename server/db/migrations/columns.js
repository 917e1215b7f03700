// Portable columns: `text` ids and dates, `bigint` epoch milliseconds, `integer` 0/1 flags and
// `double precision` measures.

export const primaryKey = (column) => column.primaryKey().notNull();

export const required = (column) => column.notNull();

/** A reference to the row that this one belongs to, and is deleted with. */
export const ownedBy = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

export const createIndex = (db, table, columns) =>
  db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns);

import { sql } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

function valueFor({ name }, values) {
  if (values[name] === undefined) throw new TypeError(`A prepared query has no value for ${name}`);
  return values[name];
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

// A process may have both databases open. How each writes a parameter tells them apart.
const PARAMETER = sql`${0}`;
const dialects = new WeakMap();

function dialectOf(db) {
  if (!dialects.has(db)) dialects.set(db, PARAMETER.compile(db).sql);
  return dialects.get(db);
}

/**
 * For hot paths, where building a query costs more than running it. `build(db, slots)` runs once
 * per dialect; the result is called as `(dbOrTransaction, values)` and resolves with the rows.
 */
export function preparedQuery(build) {
  const compiledByDialect = {};
  return async (db, values) => {
    const compiled = (compiledByDialect[dialectOf(db)] ??= build(db, slots).compile());
    const { sql: text, query, queryId } = compiled;
    const parameters = compiled.parameters.map((each) =>
      each instanceof Slot ? valueFor(each, values) : each,
    );
    return (await db.executeQuery({ sql: text, query, queryId, parameters })).rows;
  };
}

// SQLite takes 32,766 values in a statement.
const ROWS_PER_STATEMENT = 500;

/** A query over a list, `build(db, items)`, prepared for the usual case of one item. */
export function preparedForList(build) {
  const forOne = preparedQuery((db, item) => build(db, [item]));
  return async (db, items) => {
    if (items.length === 1) return forOne(db, items[0]);
    const rows = [];
    for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
      const query = build(db, items.slice(start, start + ROWS_PER_STATEMENT));
      rows.push(...(await db.executeQuery(query)).rows);
    }
    return rows;
  };
}

/** Inserts a list of rows, of which it takes these `columns`. */
export const preparedInsert = (table, columns) =>
  preparedForList((db, rows) =>
    db
      .insertInto(table)
      .values(rows.map((row) => Object.fromEntries(columns.map((name) => [name, row[name]])))),
  );

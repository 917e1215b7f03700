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

/**
 * For hot paths, where building a query costs more than running it. `build(db, slots)` runs once
 * per database; the result is called as `(dbOrTransaction, values)` and resolves with the rows.
 */
export function preparedQuery(build) {
  const compiledByAdapter = new WeakMap();
  return async (db, values) => {
    const executor = db.getExecutor();
    if (!compiledByAdapter.has(executor.adapter)) {
      compiledByAdapter.set(executor.adapter, build(db, slots).compile());
    }
    const { sql, query, queryId, parameters: blanks } = compiledByAdapter.get(executor.adapter);
    const parameters = blanks.map((each) => (each instanceof Slot ? valueFor(each, values) : each));
    // Straight to the connection: all that the executor would add is plugins, and there are none.
    const run = (connection) => connection.executeQuery({ sql, query, queryId, parameters });
    return (await executor.provideConnection(run)).rows;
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

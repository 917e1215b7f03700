class Slot {
  constructor(name) {
    this.name = name;
  }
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
    const compiled = compiledByAdapter.get(executor.adapter);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? values[value.name] : value,
    );
    return (await executor.executeQuery({ ...compiled, parameters })).rows;
  };
}

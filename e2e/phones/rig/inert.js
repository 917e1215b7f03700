const NOT_METHODS = ['then', 'ViewPrototypes', '$$typeof'];

/** An object from C++ claims to have every key. Worklets tell one by that, and refuse other strangers. */
export const asHostObject = (members) => new Proxy(members, { has: () => true });

/** `members`, plus a method that does nothing under any other name. For native code with no answer to give. */
export const inert = (members = {}) =>
  new Proxy(asHostObject(members), {
    get(target, name) {
      if (name in members || typeof name === 'symbol' || NOT_METHODS.includes(name)) {
        return target[name];
      }
      return /Async$|Promise$/.test(name) ? async () => null : () => undefined;
    },
  });

export const inertEach = (names, create = inert) =>
  Object.fromEntries(names.map((name) => [name, create()]));

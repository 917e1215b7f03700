/** State in the form that React's useSyncExternalStore reads. */
export function createObservable(initial) {
  const listeners = new Set();
  let state = initial;
  return {
    get: () => state,
    set(changes) {
      if (Object.keys(changes).every((name) => state[name] === changes[name])) return;
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

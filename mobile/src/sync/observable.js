/**
 * State in the form that React's useSyncExternalStore reads. What a listener throws goes to
 * `onListenerError`, so that it cannot make a saved tap look failed or stop a sender.
 */
export function createObservable(initial, onListenerError) {
  const listeners = new Set();
  let state = initial;
  return {
    get: () => state,
    set(changes) {
      if (Object.keys(changes).every((name) => state[name] === changes[name])) return;
      state = { ...state, ...changes };
      for (const listener of listeners) {
        try {
          listener();
        } catch (error) {
          onListenerError(error);
        }
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

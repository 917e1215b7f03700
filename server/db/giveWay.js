import { subscribe } from 'node:diagnostics_channel';
import { setImmediate as nextTurn } from 'node:timers/promises';

// Enough for a punch to be read and committed.
const QUIET_TURNS = 3;
const MAX_TURNS = 500;
const MS_BETWEEN_PAUSES = 10;

let connections = 0;
subscribe('net.server.socket', () => connections++);

/**
 * Resolves once the requests that wait have been taken in. Node accepts one connection for each turn
 * of its loop, so one turn would leave a phone behind fifty connections waiting for fifty more.
 */
export async function letOthersIn() {
  for (let turns = 0, quiet = 0; quiet < QUIET_TURNS && turns < MAX_TURNS; turns++) {
    const before = connections;
    await nextTurn();
    quiet = connections === before ? quiet + 1 : 0;
  }
}

let lastSlice = Promise.resolve();

/** Call between two slices of long work. All such work takes turns, so a punch waits for one slice. */
export const giveWay = () => (lastSlice = lastSlice.then(letOthersIn));

/** SQLite answers at once, so a long run of queries has to let other requests in by itself. */
export function pauseWhenSlow() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < MS_BETWEEN_PAUSES) return;
    await giveWay();
    since = performance.now();
  };
}

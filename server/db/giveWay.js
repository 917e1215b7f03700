import { subscribe } from 'node:diagnostics_channel';
import { setImmediate as nextTurn } from 'node:timers/promises';

const MAX_TURNS = 500;

let connections = 0;
subscribe('net.server.socket', () => connections++);

/**
 * Lets other requests in between two slices of long work. Node accepts one connection for each turn
 * of its loop, so after a single turn a phone with fifty connections before it would wait fifty slices.
 */
export async function giveWay() {
  for (let turns = 0, seen; seen !== connections && turns < MAX_TURNS; turns++) {
    seen = connections;
    await nextTurn();
  }
}

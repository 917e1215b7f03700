import { finished } from 'node:stream';

import { serverBusy } from '../input/refusals.js';

/** All that a call with no sign-in may send. Bodies up to this size are never counted or refused. */
export const SMALL_BODY_BYTES = 64 * 1024;

const ROUTE_BYTES = 64 * 1024 * 1024;
// In multiples of the largest body that the route takes.
const ROUTE_SHARE = 16;
const ACCOUNT_SHARE = 2;

/**
 * A hook for one route, which bounds the large bodies that it holds in memory, for each account and
 * in all. It refuses before the body is read. Each route has its own room, so photos cannot crowd out punches.
 */
export function limitLargeBodies() {
  const heldBy = new Map();
  let held = 0;

  function hold(userId, bytes) {
    held += bytes;
    heldBy.set(userId, (heldBy.get(userId) ?? 0) + bytes);
    if (heldBy.get(userId) === 0) heldBy.delete(userId);
  }

  return (request, reply, done) => {
    const { headers, caller } = request;
    const isStreamed = Boolean(headers['transfer-encoding']);
    const stated = Number(headers['content-length'] ?? 0);
    if (!isStreamed && stated <= SMALL_BODY_BYTES) return done();
    const { bodyLimit } = request.routeOptions;
    const bytes = isStreamed ? bodyLimit : Math.min(stated, bodyLimit);
    if (bytes <= SMALL_BODY_BYTES) return done();
    const hasRoom =
      held + bytes <= Math.min(ROUTE_BYTES, ROUTE_SHARE * bodyLimit) &&
      (heldBy.get(caller.userId) ?? 0) + bytes <= ACCOUNT_SHARE * bodyLimit;
    if (!hasRoom) return done(serverBusy());
    hold(caller.userId, bytes);
    finished(reply.raw, () => hold(caller.userId, -bytes));
    return done();
  };
}

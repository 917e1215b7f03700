import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR, MINUTE, Refusal } from '#rules';

import { lockRow } from '../../db/rows.js';

const limit = (max, window, ...subject) => ({
  max,
  window,
  key: hash('sha256', JSON.stringify(subject), 'base64url'),
});

export const codeLimits = (userId, address) => [
  limit(10, 15 * MINUTE, 'code', userId),
  limit(200, HOUR, 'code', address),
];

/** Per account and address together, so a stranger cannot lock the owner out. A new password starts afresh. */
export const passwordLimits = ({ email, passwordHash }, address) => [
  limit(10, 15 * MINUTE, 'password', email, passwordHash, address),
  limit(200, HOUR, 'password', address),
];

export const signUpLimits = (address) => [limit(600, HOUR, 'sign-up', address)];

/** Twenty full days, for a phone that was long out of signal. */
export const photoLimits = (userId) => [limit(100, 24 * HOUR, 'photo', userId)];

export async function refuseIfOverLimit(db, limits, now) {
  let freeAt = now;
  for (const { key, max } of limits) {
    const blocking = await db
      .selectFrom('attempts')
      .select('expiresAt')
      .where('key', '=', key)
      .orderBy('expiresAt', 'desc')
      .limit(1)
      .offset(max - 1)
      .executeTakeFirst();
    freeAt = Math.max(freeAt, blocking?.expiresAt ?? now);
  }
  if (freeAt === now) return;
  const minutes = Math.ceil((freeAt - now) / MINUTE);
  const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
  throw Object.assign(new Refusal('too_many_tries', `Too many tries. Try again in ${wait}.`), {
    retryAfter: Math.ceil((freeAt - now) / 1000),
  });
}

async function countAttempt(trx, limits, now) {
  await trx.deleteFrom('attempts').where('expiresAt', '<=', now).execute();
  await trx
    .insertInto('attempts')
    .values(limits.map(({ key, window }) => ({ key, expiresAt: now + window })))
    .execute();
}

// Attempts wait here and not in the database, so a crowd holds one connection and punches pass between them.
const queues = new WeakMap();
// Node accepts one connection per turn of its loop, so a phone behind a crowd needs many idle turns.
const REST_MS = 2;

function inTurn(db, work) {
  const result = (queues.get(db) ?? Promise.resolve()).then(work);
  const rest = () => sleep(REST_MS);
  queues.set(db, result.then(rest, rest));
  return result;
}

/**
 * Runs `attempt(trx, now)` unless a limit is used up, and counts it against the limits if it
 * resolves with nothing. One attempt runs at a time over all processes, so guessing in parallel
 * gains nothing.
 */
export const attemptWithin = ({ db, clock }, limits, attempt) =>
  inTurn(db, () =>
    db.transaction().execute(async (trx) => {
      await lockRow(trx, 'locks', 'attempts');
      const now = clock();
      await refuseIfOverLimit(trx, limits, now);
      const result = await attempt(trx, now);
      if (!result) await countAttempt(trx, limits, now);
      return result;
    }),
  );

/** Counts one use against the limits, or refuses it. */
export const spendAttempt = (context, limits) => attemptWithin(context, limits, () => undefined);

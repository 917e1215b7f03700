import { hash } from 'node:crypto';

import { HOUR, MINUTE, Refusal } from '#rules';

import { createTurns } from './turns.js';

const limit = (max, window, ...subject) => ({
  max,
  window,
  key: hash('sha256', JSON.stringify(subject), 'base64url'),
});

export const previewLimits = (address) => [limit(200, HOUR, 'code', address)];

export const codeLimits = (userId, address) => [
  limit(10, 15 * MINUTE, 'code', userId),
  ...previewLimits(address),
];

const guessesFrom = (address) => limit(200, HOUR, 'password', address);

/** Per account and address together, so a stranger cannot lock the owner out. A new password starts afresh. */
export const passwordLimits = ({ email, passwordHash }, address) => [
  limit(10, 15 * MINUTE, 'password', email, passwordHash, address),
  guessesFrom(address),
];

export const signInCodeLimits = (address) => [
  limit(10, 15 * MINUTE, 'sign-in code', address),
  guessesFrom(address),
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
  throw Object.assign(new Refusal('too_many_tries', 'call:too_many_tries', { minutes }), {
    retryAfter: Math.ceil((freeAt - now) / 1000),
  });
}

const countAttempt = (trx, limits, now) =>
  trx
    .insertInto('attempts')
    .values(limits.map(({ key, window }) => ({ key, expiresAt: now + window })))
    .execute();

/** Another process that inserts one of these keys waits for this transaction to end. */
async function holdingKeys(trx, keys, work) {
  await trx
    .insertInto('locks')
    .values(keys.map((id) => ({ id })))
    .execute();
  const result = await work();
  await trx.deleteFrom('locks').where('id', 'in', keys).execute();
  return result;
}

// Attempts wait here and not in the database, so a crowd on one address holds one connection.
const inTurn = createTurns();

/**
 * Runs `attempt(trx, now)` unless a limit is used up, and counts it against the limits if it
 * resolves with nothing. Attempts that share a limit run one at a time over all processes, so
 * guessing in parallel gains nothing. Others do not wait for them.
 */
export function attemptWithin({ db, clock }, limits, attempt) {
  // Sorted, so that two processes cannot each hold a key that the other wants.
  const keys = limits.map(({ key }) => key).sort();

  async function tryOnce(trx) {
    const now = clock();
    await refuseIfOverLimit(trx, limits, now);
    const result = await attempt(trx, now);
    if (!result) await countAttempt(trx, limits, now);
    return result;
  }

  return inTurn(keys, async () => {
    const result = await db
      .transaction()
      .execute((trx) => holdingKeys(trx, keys, () => tryOnce(trx)));
    if (!result) await db.deleteFrom('attempts').where('expiresAt', '<=', clock()).execute();
    return result;
  });
}

/** Counts one use against the limits, or refuses it. */
export const spendAttempt = (context, limits) => attemptWithin(context, limits, () => undefined);

import { hash, randomBytes, randomUUID } from 'node:crypto';

import { DAY, MINUTE, Refusal } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { lockRow } from '../../db/rows.js';
import { currentMembershipFirst } from '../../queries/members.js';

const ACCESS_LIFETIME = 15 * MINUTE;
const REFRESH_IDLE_LIFETIME = 180 * DAY;
const TOKEN_TABLES = ['accessTokens', 'refreshTokens'];

const newToken = () => randomBytes(32).toString('base64url');

// Only digests are stored, so a copy of the database signs nobody in.
export const digestOf = (token) => hash('sha256', token, 'base64url');

async function deleteTokens(trx, userId, ...condition) {
  for (const table of TOKEN_TABLES) {
    await trx
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where(...condition)
      .execute();
  }
}

/** A new pair of tokens. All pairs that descend from one entry of a password share a `signInId`. */
export async function issueTokens(trx, now, { userId, signInId = randomUUID(), parentHash }) {
  const [token, refreshToken] = [newToken(), newToken()];
  await deleteTokens(trx, userId, 'expiresAt', '<=', now);
  await trx
    .insertInto('accessTokens')
    .values({ hash: digestOf(token), userId, signInId, expiresAt: now + ACCESS_LIFETIME })
    .execute();
  await trx
    .insertInto('refreshTokens')
    .values({
      hash: digestOf(refreshToken),
      userId,
      signInId,
      parentHash,
      expiresAt: now + REFRESH_IDLE_LIFETIME,
    })
    .execute();
  return { token, refreshToken, userId };
}

export const endSignInsExcept = (trx, userId, keptSignInId = '') =>
  deleteTokens(trx, userId, 'signInId', '!=', keptSignInId);

/** The stored refresh token, read once no other request can be changing its user's tokens. */
async function lockRefreshToken(trx, refreshToken) {
  const query = trx
    .selectFrom('refreshTokens')
    .selectAll()
    .where('hash', '=', digestOf(refreshToken));
  const stored = await query.executeTakeFirst();
  if (!stored) return undefined;
  await lockRow(trx, 'users', stored.userId);
  return query.executeTakeFirst();
}

/** The token lives on until one issued from it is used, so a lost reply signs nobody out. */
export const renewTokens = ({ db, clock }, refreshToken) =>
  db.transaction().execute(async (trx) => {
    const now = clock();
    const used = await lockRefreshToken(trx, refreshToken);
    if (!used || used.expiresAt <= now) throw new Refusal('invalid_token', 'account:sign_in_ended');
    const { userId, signInId, parentHash } = used;
    await trx
      .deleteFrom('refreshTokens')
      .where('userId', '=', userId)
      .where('hash', '!=', used.hash)
      .where((eb) => eb('hash', '=', parentHash).or('parentHash', '=', parentHash))
      .execute();
    await trx
      .updateTable('refreshTokens')
      .set({ expiresAt: now + REFRESH_IDLE_LIFETIME })
      .where('hash', '=', used.hash)
      .execute();
    return issueTokens(trx, now, { userId, signInId, parentHash: used.hash });
  });

export const signOut = ({ db }, refreshToken) =>
  db.transaction().execute(async (trx) => {
    const stored = await lockRefreshToken(trx, refreshToken);
    if (stored) await deleteTokens(trx, stored.userId, 'signInId', '=', stored.signInId);
  });

const selectCaller = preparedQuery((db, { digest, now }) =>
  db
    .selectFrom('accessTokens')
    .leftJoin('members', 'members.userId', 'accessTokens.userId')
    .select(['accessTokens.userId', 'signInId', 'members.id', 'orgId', 'role', 'active'])
    .where('hash', '=', digest)
    .where('expiresAt', '>', now)
    .$call(currentMembershipFirst),
);

/** Who holds this access token: `{userId, signInId, membership: {id, orgId, role, active} | null}`. */
export async function findCaller({ db, clock }, token) {
  const [row] = await selectCaller(db, { digest: digestOf(token), now: clock() });
  if (!row) return null;
  const { userId, signInId, id, orgId, role, active } = row;
  return { userId, signInId, membership: id && { id, orgId, role, active: active === 1 } };
}

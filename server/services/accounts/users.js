import { Refusal } from '#rules';

import { lockRow } from '../../db/rows.js';
import { passwordMatches } from '../../gateways/passwords.js';
import { notSignedIn } from '../../input/refusals.js';
import { attemptWithin, passwordLimits, refuseIfOverLimit } from '../common/rateLimits.js';
import { endSignInsExcept } from './tokens.js';

export const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

/** An account can be deleted while one of its requests is under way. */
function stillThere(user) {
  if (!user || user.deletedAt) throw notSignedIn();
  return user;
}

export const readUser = async (db, userId) => stillThere(await findUser(db, 'id', userId));

export const lockUser = async (trx, userId) => stillThere(await lockRow(trx, 'users', userId));

/** Ends the account's other sign-ins, and any sign-in code but the one `byCodeId`. */
export async function storePassword(
  trx,
  { userId, signInId, byCodeId = '' },
  passwordHash,
  passwordChangeId = null,
) {
  await trx
    .updateTable('users')
    .set({ passwordHash, passwordChangeId })
    .where('id', '=', userId)
    .execute();
  await endSignInsExcept(trx, userId, signInId);
  await trx
    .updateTable('signInCodes')
    .set({ ended: 1 })
    .where('memberId', 'in', trx.selectFrom('members').select('id').where('userId', '=', userId))
    .where('id', '!=', byCodeId)
    .execute();
}

/** Runs `work(trx, now)` if `password` is the user's; otherwise counts a wrong guess and gives nothing. */
export async function withPassword(context, { user, password, address }, work) {
  const limits = passwordLimits(user, address);
  await refuseIfOverLimit(context.db, limits, context.clock());
  const matches = await passwordMatches(password.normalize('NFC'), user.passwordHash);
  return attemptWithin(context, limits, async (trx, now) => {
    if (!matches) return undefined;
    // The password may have been replaced while it was being checked.
    const locked = await lockRow(trx, 'users', user.id);
    return locked?.passwordHash === user.passwordHash ? work(trx, now) : undefined;
  });
}

/** As `withPassword`, for a signed-in user who must show that the account is theirs. */
export async function withOwnPassword(context, proof, work) {
  const done = await withPassword(context, proof, async (trx, now) => ({
    result: await work(trx, now),
  }));
  if (!done) throw new Refusal('wrong_password', 'account:wrong_password');
  return done.result;
}

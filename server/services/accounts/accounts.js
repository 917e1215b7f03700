import { randomUUID } from 'node:crypto';

import { fields, Refusal } from '#rules';

import { lockRow } from '../../db/rows.js';
import { hashPassword, passwordMatches } from '../../gateways/passwords.js';
import { findCurrentMember } from '../../queries/members.js';
import { readOrg } from '../../queries/teams.js';
import {
  attemptWithin,
  passwordLimits,
  refuseIfOverLimit,
  signUpLimits,
  spendAttempt,
} from '../common/rateLimits.js';
import { canDiscardTeam } from '../teams/teams.js';
import { endSignInsExcept, issueTokens } from './tokens.js';

const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

/** Stores an account whose e-mail address is clean and whose password is hashed, and signs it in. */
export const createAccount = ({ db, clock }, { email, passwordHash }) =>
  db.transaction().execute(async (trx) => {
    const now = clock();
    const user = await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, passwordHash, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      throw new Refusal('email_taken', 'That e-mail address already has an account. Sign in.');
    }
    return issueTokens(trx, now, { userId: user.id });
  });

export async function signUp(context, body, address) {
  const email = fields.email(body.email);
  const password = fields.password(body.password);
  await spendAttempt(context, signUpLimits(address));
  return createAccount(context, { email, passwordHash: await hashPassword(password) });
}

/** Runs `work(trx, now)` if `password` is the user's; otherwise counts a wrong guess and gives nothing. */
async function withPassword(context, { user, password, address }, work) {
  const limits = passwordLimits(user, address);
  await refuseIfOverLimit(context.db, limits, context.clock());
  const matches = await passwordMatches(password.normalize('NFC'), user.passwordHash);
  return attemptWithin(context, limits, async (trx, now) => {
    if (!matches) return undefined;
    // The password may have been replaced while it was being checked.
    const { passwordHash } = await lockRow(trx, 'users', user.id);
    return passwordHash === user.passwordHash ? work(trx, now) : undefined;
  });
}

export async function signIn(context, body, address) {
  const email = fields.email(body.email);
  const user = (await findUser(context.db, 'email', email)) ?? { email };
  const tokens = await withPassword(
    context,
    { user, password: body.password, address },
    (trx, now) => issueTokens(trx, now, { userId: user.id }),
  );
  if (!tokens) throw new Refusal('wrong_credentials', 'The e-mail address or password is wrong.');
  return tokens;
}

async function storePassword(trx, { userId, signInId }, passwordHash) {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endSignInsExcept(trx, userId, signInId);
}

/** The caller's own sign-in lives on, so that a lost reply does not sign them out. */
export async function setOwnPassword(context, caller, body, address) {
  const newPassword = fields.password(body.newPassword);
  const user = await findUser(context.db, 'id', caller.userId);
  await refuseIfOverLimit(context.db, passwordLimits(user, address), context.clock());
  const passwordHash = await hashPassword(newPassword);
  const tokens = await withPassword(
    context,
    { user, password: body.currentPassword, address },
    async (trx, now) => {
      await storePassword(trx, caller, passwordHash);
      return issueTokens(trx, now, caller);
    },
  );
  if (!tokens) throw new Refusal('wrong_password', 'The current password is wrong.');
  return tokens;
}

/** For whoever runs the server. Ends every sign-in of the account. */
export async function replacePassword(db, email, password) {
  const user = await findUser(db, 'email', fields.email(email));
  if (!user) throw new Refusal('not_found', `No account has the address ${email}.`);
  const passwordHash = await hashPassword(fields.password(password));
  await db.transaction().execute((trx) => storePassword(trx, { userId: user.id }, passwordHash));
}

export async function describeAccount({ db }, userId) {
  const { id, email } = await findUser(db, 'id', userId);
  const member = await findCurrentMember(db, userId);
  return {
    user: { id, email },
    member,
    org: member && (await readOrg(db, member.orgId)),
    canDiscardTeam: await canDiscardTeam(db, member),
  };
}

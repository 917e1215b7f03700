import { randomUUID } from 'node:crypto';

import { fields, isOwner, Refusal } from '#rules';

import { isDuplicate } from '../../db/violations.js';
import { hashPassword, passwordMatches } from '../../gateways/passwords.js';
import { findCurrentMember } from '../../queries/members.js';
import { readOrg } from '../../queries/teams.js';
import { asReply } from '../../words/index.js';
import {
  passwordLimits,
  refuseIfOverLimit,
  signUpLimits,
  spendAttempt,
} from '../common/rateLimits.js';
import { findTeamToReopen, hasFellowOwner, obstacleToLeaving } from '../teams/ownership.js';
import { canDiscardTeam } from '../teams/teams.js';
import { planDeletion } from './deletion.js';
import { listSignInCodes } from './signInCodes.js';
import { issueTokens } from './tokens.js';
import { findUser, readUser, storePassword, withOwnPassword, withPassword } from './users.js';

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
      throw new Refusal('email_taken', 'account:exists');
    }
    return issueTokens(trx, now, { userId: user.id });
  });

export async function signUp(context, body, address) {
  const email = fields.email(body.email);
  const password = fields.password(body.password);
  await spendAttempt(context, signUpLimits(address));
  return createAccount(context, { email, passwordHash: await hashPassword(password) });
}

export async function signIn(context, body, address) {
  const email = fields.accountEmail(body.email);
  const user = (await findUser(context.db, 'email', email)) ?? { email };
  const tokens = await withPassword(
    context,
    { user, password: body.password, address },
    (trx, now) => issueTokens(trx, now, { userId: user.id }),
  );
  if (!tokens) throw new Refusal('wrong_credentials', 'account:wrong_credentials');
  return tokens;
}

/** After a lost reply the caller is still signed in, and the same `id` and password succeed again. */
export async function setOwnPassword(context, caller, body, address) {
  const newPassword = fields.password(body.newPassword);
  const user = await readUser(context.db, caller.userId);
  await refuseIfOverLimit(context.db, passwordLimits(user, address), context.clock());
  const passwordHash = await hashPassword(newPassword);
  const isRepeat =
    body.id === user.passwordChangeId && (await passwordMatches(newPassword, user.passwordHash));
  return withOwnPassword(
    context,
    { user, password: isRepeat ? newPassword : body.currentPassword, address },
    async (trx, now) => {
      await storePassword(trx, caller, passwordHash, body.id);
      return issueTokens(trx, now, caller);
    },
  );
}

export async function setOwnEmail(context, userId, body, address) {
  const email = fields.email(body.email);
  const user = await readUser(context.db, userId);
  // It tells whether an address is taken, as signing up does.
  await spendAttempt(context, signUpLimits(address));
  await withOwnPassword(context, { user, password: body.password, address }, (trx) =>
    trx.updateTable('users').set({ email }).where('id', '=', userId).execute(),
  ).catch((error) => {
    if (!isDuplicate(error)) throw error;
    throw new Refusal('email_taken', 'account:email_taken');
  });
  return describeAccount(context, userId);
}

/** For whoever runs the server. Ends every sign-in of the account. */
export async function replacePassword(db, email, password) {
  const user = await findUser(db, 'email', fields.accountEmail(email));
  if (!user) throw new Refusal('not_found', `No account has the address ${email}.`);
  const passwordHash = await hashPassword(fields.password(password));
  await db.transaction().execute((trx) => storePassword(trx, { userId: user.id }, passwordHash));
}

const asObstacle = (refusal) => (refusal ? asReply(refusal) : null);

export async function describeAccount(context, userId) {
  const { db } = context;
  const { id, email } = await readUser(db, userId);
  const member = await findCurrentMember(db, userId);
  const deletion = await planDeletion(db, userId, context.clock());
  return {
    user: { id, email },
    member,
    org: member && (await readOrg(db, member.orgId)),
    canDiscardTeam: await canDiscardTeam(db, member),
    signInCodes: await listSignInCodes(context, userId),
    isLastOwner: isOwner(member) && !(await hasFellowOwner(db, member)),
    obstacles: {
      leave: asObstacle(member?.active && (await obstacleToLeaving(db, member))),
      delete: asObstacle(deletion.obstacle),
    },
    erasedWithAccount: deletion.erased.map(({ teamName, people }) => ({ teamName, people })),
    teamToReopen: (await findTeamToReopen(db, userId)) ?? null,
  };
}

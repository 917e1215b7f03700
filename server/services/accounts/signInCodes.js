import {
  cleanCode,
  DAY,
  fields,
  mayGiveSignInCode,
  MINUTE,
  SIGN_IN_CODE_LENGTH,
  toInstant,
} from '#rules';

import { instantOrNull, lockRow } from '../../db/rows.js';
import { hashPassword } from '../../gateways/passwords.js';
import { codeExpired, codeNotFound, notAllowed } from '../../input/refusals.js';
import { readMember } from '../../queries/members.js';
import { randomCode } from '../common/randomCode.js';
import { attemptWithin, signInCodeLimits } from '../common/rateLimits.js';
import { digestOf, issueTokens } from './tokens.js';
import { lockUser, storePassword } from './users.js';

const LIFETIME = DAY;
const RETRY_WINDOW = 15 * MINUTE;

const endCodes = (trx, column, memberId) =>
  trx.updateTable('signInCodes').set({ ended: 1 }).where(column, '=', memberId).execute();

/** For a change of role or active flag. Whoever gave a code knows it, so those end too. */
export async function endSignInCodesOf(trx, memberId) {
  await endCodes(trx, 'memberId', memberId);
  await endCodes(trx, 'issuedBy', memberId);
}

export const giveSignInCode = ({ db, clock }, { id: issuedBy, orgId }, memberId) =>
  db.transaction().execute(async (trx) => {
    // Roles change under this lock.
    await lockRow(trx, 'orgs', orgId);
    const target = await readMember(trx, orgId, memberId);
    if (!mayGiveSignInCode(await readMember(trx, orgId, issuedBy), target)) throw notAllowed();

    const [code, issuedAt] = [randomCode(SIGN_IN_CODE_LENGTH), clock()];
    const expiresAt = issuedAt + LIFETIME;
    await endCodes(trx, 'memberId', memberId);
    await trx
      .insertInto('signInCodes')
      .values({ id: digestOf(code), memberId, issuedBy, issuedAt, expiresAt, ended: 0 })
      .execute();
    return { code, expiresAt: toInstant(expiresAt) };
  });

/** The use that a lost reply hid may be repeated for a short while, by whoever knows its `id`. */
function refuseIfSpent(row, usedWith, now) {
  if (!row || row.ended) throw codeExpired();
  const isRetry = usedWith && row.usedWith === usedWith && now < row.usedAt + RETRY_WINDOW;
  if (!isRetry && (row.usedAt || now >= row.expiresAt)) throw codeExpired();
}

/** Sets a new password by a sign-in code, ends every other sign-in, and signs in. */
export async function recoverAccount(context, body, address) {
  const password = fields.password(body.password);
  const id = digestOf(cleanCode(body.code, SIGN_IN_CODE_LENGTH));
  const usedWith = body.id ? digestOf(body.id) : null;
  const found = await attemptWithin(context, signInCodeLimits(address), (trx) =>
    trx
      .selectFrom('signInCodes')
      .innerJoin('members', 'members.id', 'signInCodes.memberId')
      .selectAll('signInCodes')
      .select('members.userId')
      .where('signInCodes.id', '=', id)
      .executeTakeFirst(),
  );
  if (!found) throw codeNotFound();
  refuseIfSpent(found, usedWith, context.clock());

  const { userId } = found;
  const passwordHash = await hashPassword(password);
  return context.db.transaction().execute(async (trx) => {
    const now = context.clock();
    const { email } = await lockUser(trx, userId);
    const row = await lockRow(trx, 'signInCodes', id);
    refuseIfSpent(row, usedWith, now);
    await trx
      .updateTable('signInCodes')
      .set({ usedAt: row.usedAt ?? now, usedWith })
      .where('id', '=', id)
      .execute();
    await storePassword(trx, { userId, byCodeId: id }, passwordHash);
    return { ...(await issueTokens(trx, now, { userId })), email };
  });
}

/** Who gave sign-in codes, newest first: each that was used, and those that still work. */
async function listCodes({ db, clock }, holders) {
  const rows = await db
    .selectFrom('signInCodes')
    .innerJoin('members as holder', 'holder.id', 'signInCodes.memberId')
    .innerJoin('members as issuer', 'issuer.id', 'signInCodes.issuedBy')
    .select(['memberId', 'issuedBy', 'issuer.displayName', 'issuedAt', 'usedAt'])
    .where((eb) => eb.and(holders))
    .where((eb) =>
      eb('usedAt', 'is not', null).or(eb('ended', '=', 0).and('expiresAt', '>', clock())),
    )
    .orderBy('issuedAt', 'desc')
    .execute();
  return rows.map(({ memberId, issuedBy, displayName, issuedAt, usedAt }) => [
    memberId,
    {
      issuedBy,
      issuerName: displayName,
      issuedAt: toInstant(issuedAt),
      usedAt: instantOrNull(usedAt),
    },
  ]);
}

export const listSignInCodes = async (context, userId) =>
  (await listCodes(context, { 'holder.userId': userId })).map(([, code]) => code);

/** A team's `members`, each with their `signInCodes`. */
export async function withSignInCodes(context, orgId, members) {
  const byId = new Map(members.map((member) => [member.id, { ...member, signInCodes: [] }]));
  for (const [memberId, code] of await listCodes(context, { 'holder.orgId': orgId })) {
    byId.get(memberId)?.signInCodes.push(code);
  }
  return [...byId.values()];
}

import { DAY, Refusal, toInstant } from '#rules';

// Whoever gave a sign-in code could have used it. So for a time the account can destroy nothing,
// and its member, who was signed out by it, can speak up.
const HOLD_DAYS = 30;

/** The refusal for an account whose password came from a sign-in code lately, or null. */
export async function obstacleAfterRecovery(db, userId, now) {
  const { usedAt } = await db
    .selectFrom('signInCodes')
    .innerJoin('members', 'members.id', 'signInCodes.memberId')
    .select((eb) => eb.fn.max('usedAt').as('usedAt'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (usedAt === null || now >= usedAt + HOLD_DAYS * DAY) return null;
  return new Refusal('recently_recovered', 'account:recently_recovered', {
    days: HOLD_DAYS,
    usedAt: toInstant(usedAt),
    until: toInstant(usedAt + HOLD_DAYS * DAY),
  });
}

export async function refuseIfJustRecovered(db, userId, now) {
  const obstacle = await obstacleAfterRecovery(db, userId, now);
  if (obstacle) throw obstacle;
}

import { notFound } from '../../input/refusals.js';
import { changeableMembership } from '../common/whoseData.js';

/** A punch that the caller tapped: `{memberId, maker}`, whose log it is in and as whom they tapped it. */
export async function findMadePunch(context, caller, punchId) {
  const row = await context.db
    .selectFrom('punches')
    .innerJoin('members', (join) =>
      join.on((eb) => eb('members.id', '=', eb.fn.coalesce('byMemberId', 'memberId'))),
    )
    .select(['memberId', 'members.id as makerId'])
    .where('punches.id', '=', punchId)
    .where('userId', '=', caller.userId)
    .executeTakeFirst();
  if (!row) throw notFound('punch');
  return {
    memberId: row.memberId,
    maker: await changeableMembership(context, caller, row.makerId),
  };
}

import { crewIsFull, endOfCrewRight, MAX_CREW, tapTimeOf } from '#rules';

import { notAllowed, notFound } from '../../input/refusals.js';

async function findTeamRows(db, orgId, ids) {
  const rows = await db
    .selectFrom('members')
    .select(['id', 'displayName', 'role', 'leadsCrew', 'ledCrewUntil', 'deactivatedAt'])
    .where('orgId', '=', orgId)
    .where('id', 'in', [...new Set(ids)])
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

const tapKeyOf = ({ punch }) => `${punch.type} ${tapTimeOf(punch)}`;

function peopleByTap(items) {
  const people = new Map();
  for (const item of items) {
    people.set(tapKeyOf(item), (people.get(tapKeyOf(item)) ?? new Set()).add(item.forMemberId));
  }
  return people;
}

const madeBy = (row) => ({ byMemberId: row.id, byName: row.displayName });

/**
 * Says of each item of a batch whose log it is for, as its `memberId`, or gives it a `refusal`. One
 * that a crew lead tapped gets `by`, and one that they send themself gets their `leadUntil`.
 */
export async function addressItems(db, sender, items) {
  const isOther = (id) => id && id !== sender.id;
  const forOthers = items.filter(({ forMemberId }) => isOther(forMemberId));
  const givenBack = items.filter((item) => !item.forMemberId && isOther(item.byMemberId));
  for (const item of items) item.memberId = sender.id;
  if (forOthers.length + givenBack.length === 0) return;

  const rows = await findTeamRows(db, sender.orgId, [
    sender.id,
    ...forOthers.map(({ forMemberId }) => forMemberId),
    ...givenBack.map(({ byMemberId }) => byMemberId),
  ]);
  // A member's phone gives a restored server the lead's punches too. They are flagged `restored`.
  for (const item of givenBack) {
    const row = rows.get(item.byMemberId);
    if (row && endOfCrewRight(row) !== null) item.by = madeBy(row);
  }

  const lead = rows.get(sender.id);
  const leadUntil = endOfCrewRight(lead);
  const people = peopleByTap(forOthers);
  function refusalOf(item) {
    if (leadUntil === null) return notAllowed();
    if (!rows.has(item.forMemberId)) return notFound('member');
    const isTooMany = people.get(tapKeyOf(item)).size > MAX_CREW;
    return isTooMany ? crewIsFull() : undefined;
  }
  for (const item of forOthers) {
    const refusal = refusalOf(item);
    Object.assign(item, { memberId: item.forMemberId, by: madeBy(lead), leadUntil, refusal });
  }
}

import { fields, MAX_PEOPLE_WITHOUT_ACCOUNT, Refusal } from '#rules';

import { lockRow } from '../../db/rows.js';
import { idTaken, notFound } from '../../input/refusals.js';
import { addMember } from './members.js';

async function refuseIfTooMany(trx, orgId) {
  const { count } = await trx
    .selectFrom('members')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('orgId', '=', orgId)
    .where('userId', 'is', null)
    .executeTakeFirst();
  if (count > MAX_PEOPLE_WITHOUT_ACCOUNT) {
    throw new Refusal('conflict', 'team:too_many_without_account', {
      max: MAX_PEOPLE_WITHOUT_ACCOUNT,
    });
  }
}

const asIdTaken = (error) => Promise.reject(error.code === 'not_found' ? idTaken() : error);

/** A member who has no account. An `id` that was sent before gives the same member again. */
export function addPerson({ db, clock }, orgId, { id, displayName }) {
  const person = { id, orgId, displayName: fields.displayName(displayName), role: 'member' };
  return db.transaction().execute(async (trx) => {
    if (!(await lockRow(trx, 'orgs', orgId))) throw notFound('team');
    const member = await addMember(trx, clock(), person).catch(asIdTaken);
    await refuseIfTooMany(trx, orgId);
    return member;
  });
}

import { fields, refuseInput } from '#rules';

import { findPlaces } from '../../gateways/places.js';
import { toPunch } from '../../queries/punches.js';
import { readOrg } from '../../queries/teams.js';

export async function placesForAddress({ db }, orgId, typed) {
  const address = fields.address(typed) ?? refuseInput('address:missing');
  return findPlaces(address, (await readOrg(db, orgId)).timeZone);
}

/** The team's accepted punches of a date that have a position, each with its `displayName`. */
export async function listMappedPunches({ db }, orgId, typedDate) {
  const rows = await db
    .selectFrom('members')
    .innerJoin('punches', 'punches.memberId', 'members.id')
    .selectAll('punches')
    .select('displayName')
    .where('members.orgId', '=', orgId)
    .where('date', '=', fields.date(typedDate))
    .where('lat', 'is not', null)
    .where('rejectReason', 'is', null)
    .orderBy('deviceTime')
    .orderBy('punches.id')
    .execute();
  return rows.map((row) => ({ ...toPunch(row), displayName: row.displayName }));
}

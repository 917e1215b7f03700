import { termsOf, toInstant } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { lockRow } from '../db/rows.js';
import { notFound } from '../input/refusals.js';

/** The present zone and standard hours are the last entry of the history. */
function toOrg(row) {
  if (!row) throw notFound('team');
  const hoursHistory = JSON.parse(row.hoursHistory);
  return {
    id: row.id,
    name: row.name,
    payPeriod: row.payPeriod,
    periodAnchor: row.periodAnchor,
    closingDay: row.closingDay,
    earlierClosings: JSON.parse(row.earlierClosings),
    earlierWeeks: JSON.parse(row.earlierWeeks),
    ...termsOf(hoursHistory.at(-1)),
    hoursHistory,
    upgrades: JSON.parse(row.upgrades),
    scheduleEnabled: row.scheduleEnabled === 1,
    locationEnabled: row.locationEnabled === 1,
    travelEnabled: row.travelEnabled === 1,
    catalogVersion: row.catalogVersion,
    createdAt: toInstant(row.createdAt),
  };
}

const selectOrg = preparedQuery((db, { orgId }) =>
  db.selectFrom('orgs').selectAll().where('id', '=', orgId),
);

export const readOrg = async (db, orgId) => toOrg((await selectOrg(db, { orgId }))[0]);

export const lockOrg = async (trx, orgId) => toOrg(await lockRow(trx, 'orgs', orgId));

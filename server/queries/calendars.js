import { createCalendar, createHours } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { readOrg } from './teams.js';

export const calendarOf = ({ hoursHistory }) => createCalendar(hoursHistory);

/** The hours of a member, or of anything with their `hoursHistory`. */
export const hoursOf = (org, { hoursHistory }) => createHours(calendarOf(org), hoursHistory, org);

const selectOwnHours = preparedQuery((db, { id }) =>
  db.selectFrom('members').select('hoursHistory').where('id', '=', id),
);

export async function readHours(db, { id, orgId }) {
  const [{ hoursHistory }] = await selectOwnHours(db, { id });
  return hoursOf(await readOrg(db, orgId), { hoursHistory: JSON.parse(hoursHistory) });
}

import { createCalendar, createHours } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { readOrg } from './teams.js';

const MAX_CACHED = 1000;

// A calendar is the same for the same history.
const calendars = new Map();

export function calendarOf({ hoursHistory }) {
  const key = JSON.stringify(hoursHistory);
  if (!calendars.has(key)) {
    if (calendars.size >= MAX_CACHED) calendars.clear();
    calendars.set(key, createCalendar(hoursHistory));
  }
  return calendars.get(key);
}

/** The hours of a member, or of anything with their `hoursHistory`. */
export const hoursOf = (org, { hoursHistory }) => createHours(calendarOf(org), hoursHistory);

const selectOwnHours = preparedQuery((db, { id }) =>
  db.selectFrom('members').select('hoursHistory').where('id', '=', id),
);

export async function readHours(db, { id, orgId }) {
  const [{ hoursHistory }] = await selectOwnHours(db, { id });
  return hoursOf(await readOrg(db, orgId), { hoursHistory: JSON.parse(hoursHistory) });
}

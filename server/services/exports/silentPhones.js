import { MINUTE } from '#rules';

import { instantOrNull } from '../../db/rows.js';
import { calendarOf } from '../../queries/calendars.js';

// Someone who leaves from the app was heard from just before, and contacts are noted once a minute.
const HEARD_ON_LEAVING = 2 * MINUTE;

/** 'silent' or 'wentSilent' for a member whose phone may still hold punches of the range, else null. */
function silenceOf({ active, deactivatedAt, lastSeenAt }, { calendar, from, to, today }) {
  const [lastDay] = [to, today, ...(active ? [] : [calendar.dateOf(deactivatedAt)])].sort();
  const heardOn = lastSeenAt === null ? '' : calendar.dateOf(lastSeenAt);
  const wasHeardOnLeaving = heardOn && lastSeenAt >= deactivatedAt - HEARD_ON_LEAVING;
  if (!active && (lastDay < from || wasHeardOnLeaving)) return null;
  if (heardOn < lastDay) return active ? 'silent' : 'wentSilent';
  return lastDay === today || heardOn > lastDay ? null : 'wentSilent';
}

/**
 * `silent` are the active members not heard from since the range's last day began. `wentSilent` were
 * last heard from on that day, or were deactivated while silent. People with no account have no phone.
 */
export async function findSilentPhones(db, { org, from, to, now }) {
  const calendar = calendarOf(org);
  const terms = { calendar, from, to, today: calendar.dateOf(now) };
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'active', 'deactivatedAt', 'lastSeenAt'])
    .where('orgId', '=', org.id)
    .where('users.deletedAt', 'is', null)
    .orderBy('joinedAt')
    .orderBy('members.id')
    .execute();
  const found = { silent: [], wentSilent: [] };
  for (const row of rows) {
    const phone = { memberId: row.id, lastSeenAt: instantOrNull(row.lastSeenAt) };
    found[silenceOf(row, terms)]?.push(phone);
  }
  return found;
}

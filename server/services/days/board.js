import {
  firstDateAffectedBy,
  FLAGS,
  foldForSearch,
  isOnTheClock,
  statusAt,
  toInstant,
  workedMinAt,
} from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { instantOrNull } from '../../db/rows.js';
import { calendarOf } from '../../queries/calendars.js';
import { countForReview, flaggedDays, flagsAt } from '../../queries/days.js';
import { readOrg } from '../../queries/teams.js';

const selectMembers = preparedQuery((db, { orgId }) =>
  db
    .selectFrom('members')
    .select(['id', 'displayName', 'active', 'standing', 'lastSeenAt'])
    .where('orgId', '=', orgId),
);

const selectRecentlyFlagged = preparedQuery((db, terms) =>
  flaggedDays(db, terms).select(['memberId', 'date']).where('date', '>=', terms.from),
);

const selectEmails = (db, memberIds) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'email'])
    .where('members.id', 'in', memberIds)
    .where('users.deletedAt', 'is', null)
    .execute();

async function addEmailsToNamesakes(db, rows) {
  const byName = new Map();
  const namesakes = new Map();
  for (const row of rows) {
    const name = foldForSearch(row.displayName);
    const other = byName.get(name);
    if (other) namesakes.set(other.memberId, other).set(row.memberId, row);
    byName.set(name, row);
  }
  if (namesakes.size === 0) return;
  for (const { id, email } of await selectEmails(db, [...namesakes.keys()])) {
    namesakes.get(id).email = email;
  }
}

/** Those of the day that the member is in, of today, and of a shift that waits for its clock-out. */
function flagsOf({ date, overdueSince }, flagged = [], now, today) {
  if (flagged.length === 0 && !overdueSince) return [];
  const flags = flagged
    .filter((day) => day.date === date || day.date === today)
    .flatMap((day) => flagsAt(day, now).flags);
  if (overdueSince) flags.push('missing_clock_out');
  return FLAGS.filter((flag) => flags.includes(flag));
}

/** Active members, and deactivated ones who are still on the clock. */
export async function readBoard({ db, clock }, orgId) {
  const now = clock();
  const calendar = calendarOf(await readOrg(db, orgId));
  const today = calendar.dateOf(now);
  const flaggedByMember = new Map();
  const from = firstDateAffectedBy(now, calendar);
  for (const day of await selectRecentlyFlagged(db, { orgId, now, from })) {
    flaggedByMember.set(day.memberId, [...(flaggedByMember.get(day.memberId) ?? []), day]);
  }

  const members = [];
  for (const row of await selectMembers(db, { orgId })) {
    const standing = JSON.parse(row.standing);
    const current = statusAt(standing, now, today);
    const { status, date, siteId, clockInAt, overdueSince } = current;
    if (!row.active && !isOnTheClock(current)) continue;
    members.push({
      memberId: row.id,
      displayName: row.displayName,
      active: row.active === 1,
      status,
      date,
      siteId,
      clockInAt,
      clockOutAt: status === 'done' ? toInstant(standing.lastPunchAt) : null,
      workedMin: workedMinAt(standing, status, now),
      overdueSince,
      lastSeenAt: instantOrNull(row.lastSeenAt),
      flags: flagsOf(current, flaggedByMember.get(row.id), now, today),
    });
  }
  await addEmailsToNamesakes(db, members);
  return { members, reviewCount: await countForReview(db, { orgId, now }) };
}

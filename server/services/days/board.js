import { hash } from 'node:crypto';

import { sql } from 'kysely';
import { LruMap } from 'toad-cache';

import {
  CHECKSUM_MODULUS,
  FLAGS,
  foldForSearch,
  isOnTheClock,
  MINUTE,
  statusAt,
  toInstant,
  workedMinAt,
} from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { instantOrNull } from '../../db/rows.js';
import { calendarOf } from '../../queries/calendars.js';
import { countForReview, flaggedDays } from '../../queries/days.js';
import { readOrg } from '../../queries/teams.js';

const selectMembers = preparedQuery((db, { orgId }) =>
  db
    .selectFrom('members')
    .select(['id', 'displayName', 'active', 'standing', 'lastSeenAt', 'userId'])
    .where('orgId', '=', orgId),
);

const sumOf = (column) => sql`sum(${sql.ref(column)} % ${sql.lit(CHECKSUM_MODULUS)})`.as(column);

// Any change to a member's punches or days raises their version. A phone that was heard from lately
// is not news when it is heard from again.
const selectTraces = preparedQuery((db, { orgId, lately }) =>
  db
    .selectFrom('members')
    .select(['version', 'deactivatedAt'].map(sumOf))
    .select((eb) => eb.fn.countAll().filterWhere('lastSeenAt', '>', lately).as('heard'))
    .select(sql`string_agg(${sql.ref('displayName')}, ',')`.as('names'))
    .where('orgId', '=', orgId),
);

const selectFlaggedOn = preparedQuery((db, terms) =>
  flaggedDays(db, terms).select('memberId').where('date', '=', terms.date),
);

const selectEmails = (db, memberIds) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'email'])
    .where('members.id', 'in', memberIds)
    .where('users.deletedAt', 'is', null)
    .execute();

// Few members punch between two polls, and parsing every standing takes a fifth of the call.
const parsed = new LruMap(5000);

function standingIn({ id, standing: text }) {
  const known = parsed.get(id);
  if (known?.text === text) return known.standing;
  const standing = JSON.parse(text);
  parsed.set(id, { text, standing });
  return standing;
}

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

/** Gives each row the flags of the day that its member is in, of today, and of an overdue shift. */
async function addFlags(db, rows, { orgId, now, today }) {
  const byId = new Map(rows.map((row) => [row.memberId, row]));
  for (const date of new Set([today, ...rows.map((row) => row.date)])) {
    for (const { memberId, causes, marks } of await selectFlaggedOn(db, { orgId, now, date })) {
      const row = byId.get(memberId);
      if (!row || (date !== today && date !== row.date)) continue;
      const raised = [...JSON.parse(causes), ...JSON.parse(marks)];
      row.flags.push(...raised.filter(({ from = 0 }) => from <= now).map(({ flag }) => flag));
    }
  }
  for (const row of rows) {
    if (row.flags.length > 1) row.flags = FLAGS.filter((flag) => row.flags.includes(flag));
  }
}

async function readRows(db, { orgId, now, today }) {
  const rows = [];
  for (const member of await selectMembers(db, { orgId })) {
    const standing = standingIn(member);
    const current = statusAt(standing, now, today);
    const { status, date, siteId, clockInAt, overdueSince } = current;
    if (!member.active && !isOnTheClock(current)) continue;
    rows.push({
      memberId: member.id,
      displayName: member.displayName,
      active: member.active === 1,
      hasAccount: member.userId !== null,
      status,
      date,
      siteId,
      clockInAt,
      clockOutAt: status === 'done' ? toInstant(standing.lastPunchAt) : null,
      workedMin: workedMinAt(standing, status, now),
      overdueSince,
      lastSeenAt: instantOrNull(member.lastSeenAt),
      flags: overdueSince ? ['missing_clock_out'] : [],
      byName: (clockInAt && standing.byName) ?? null,
    });
  }
  return rows;
}

/**
 * Active members, and deactivated ones who are still on the clock. `seen` stands for the minute and
 * the members' rows, and a caller who gives the present one gets nothing else.
 */
export async function readBoard({ db, clock }, orgId, query = {}) {
  const now = clock();
  const today = calendarOf(await readOrg(db, orgId)).dateOf(now);
  const minute = Math.floor(now / MINUTE);
  const traces = [minute, today, await selectTraces(db, { orgId, lately: (minute - 2) * MINUTE })];
  const seen = hash('sha1', JSON.stringify(traces), 'base64url');
  if (seen === query.seen) return { seen };

  const members = await readRows(db, { orgId, now, today });
  await addFlags(db, members, { orgId, now, today });
  await addEmailsToNamesakes(db, members);
  return { members, reviewCount: await countForReview(db, { orgId, now }), seen };
}

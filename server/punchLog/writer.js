import { preparedQuery } from '../db/prepared.js';
import { notFound } from '../input/refusals.js';
import { calendarOf, hoursOf } from '../queries/calendars.js';
import { createLabels } from '../queries/catalog.js';
import { readOrg } from '../queries/teams.js';

/**
 * @typedef {object} Writer One member's log, locked until the end of the transaction `trx`.
 * @property {object} memberRow The locked row of `members`. `saveMemberRow` writes it back.
 * @property {?object} standing See `standingOf`.
 * It also has `memberId`, `org`, `now`, `calendar`, the member's `hours`, and the team's `labels`.
 */

const selectLocked = preparedQuery((db, { memberId }) =>
  db.selectFrom('members').selectAll().where('id', '=', memberId).forNoKeyUpdate(),
);

const SAVED = ['version', 'standing', 'lastSeenAt', 'flaggedDays', 'futureUntil'];

const updateMemberRow = preparedQuery((db, row) =>
  db
    .updateTable('members')
    .set(Object.fromEntries(SAVED.map((name) => [name, row[name]])))
    .where('id', '=', row.id),
);

export const saveMemberRow = ({ trx, memberRow }) => updateMemberRow(trx, memberRow);

/** Each change has a version. It follows the clock, so it still rises after a backup is restored. */
export function raiseVersion({ memberRow, now }) {
  memberRow.version = Math.max(memberRow.version + 1, now);
}

// A change of hours locks all of a team's members, so the team is current once any one is locked.
const teamsByTransaction = new WeakMap();

async function readTeamOnce(trx, orgId) {
  if (!teamsByTransaction.has(trx)) teamsByTransaction.set(trx, new Map());
  const teams = teamsByTransaction.get(trx);
  if (!teams.has(orgId)) {
    const org = await readOrg(trx, orgId);
    teams.set(orgId, { org, calendar: calendarOf(org), labels: createLabels(trx, orgId) });
  }
  return teams.get(orgId);
}

/** A writer whose log may still wait for a recount. */
export async function lockLog(trx, memberId, now) {
  const [memberRow] = await selectLocked(trx, { memberId });
  if (!memberRow) throw notFound('member');
  memberRow.hoursHistory = JSON.parse(memberRow.hoursHistory);
  const { org, calendar, labels } = await readTeamOnce(trx, memberRow.orgId);
  const standing = JSON.parse(memberRow.standing);
  const hours = hoursOf(org, memberRow);
  return {
    trx,
    now,
    memberId,
    memberRow,
    standing,
    org,
    calendar,
    hours,
    labels,
  };
}

import { sql } from 'kysely';

import { isAnyPay, payLess, sumOfPay } from '#rules';

import { preparedInsert } from '../db/prepared.js';
import { raiseVersion } from './writer.js';

// So that a pay run need not read all of history, each change to a day up to the member's
// `watchedThrough` leaves a row of `dayChanges`. A punch on a later date costs nothing more.

const insertChanges = preparedInsert('dayChanges', ['memberId', 'version', 'date', 'before']);

/** Null for an open day, which stores no figures. */
const payIn = (row) =>
  row?.state === 'open' ? null : sumOfPay(row ? [JSON.parse(row.record)] : []);

/** Notes which of the `stored` rows of `days` may be paid differently once they are as `wanted`. */
export async function noteDayChanges(writer, stored, wanted) {
  const { trx, memberId, memberRow } = writer;
  const changes = [];
  for (const [date, row] of wanted) {
    if (date > (memberRow.watchedThrough ?? '')) continue;
    const [before, after] = [payIn(stored.get(date)), payIn(row)];
    if (before && after && !isAnyPay(payLess(after, before))) continue;
    changes.push({ memberId, date, before: before && JSON.stringify(before) });
  }
  if (changes.length === 0) return;
  raiseVersion(writer);
  await insertChanges(
    trx,
    changes.map((change) => ({ ...change, version: memberRow.version })),
  );
}

// Locked in the order of a shared commit.
const lockedMembers = (db, orgId) =>
  db.selectFrom('members').select('id').where('orgId', '=', orgId).orderBy('id').forNoKeyUpdate();

/** Once this resolves, every change to a team's days up to `date` is either committed or will be noted. */
export const watchDaysThrough = (db, orgId, date) =>
  db
    .updateTable('members')
    .set({ watchedThrough: date })
    .where('id', 'in', lockedMembers(db, orgId))
    .where((eb) => eb('watchedThrough', 'is', null).or('watchedThrough', '<', date))
    .execute();

/** Tells all of a team's phones to pull. */
export const raiseTeamVersions = (trx, orgId, now) =>
  trx
    .updateTable('members')
    .set({ version: sql`case when version < ${now} then ${now} else version + 1 end` })
    .where('id', 'in', lockedMembers(trx, orgId))
    .execute();

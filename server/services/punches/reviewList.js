import { sql } from 'kysely';

import { sizeOfStakes } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { countForReview, flaggedDays, flagsAt } from '../../queries/days.js';

export const MAX_LISTED = 500;

// The comparison is a literal, so that the index of marked days applies.
const selectNewest = (comparison) =>
  preparedQuery((db, terms) =>
    flaggedDays(db, terms)
      .innerJoin('members', 'members.id', 'days.memberId')
      .select(['memberId', 'displayName', 'date', 'state', 'sites'])
      .where('marks', comparison, sql.lit('[]'))
      .orderBy('date', 'desc')
      .orderBy('displayName')
      .orderBy('memberId')
      .limit(MAX_LISTED),
  );

const [selectMarked, selectUnmarked] = ['!=', '='].map(selectNewest);

const workedMinOf = ({ state, sites }) =>
  state === 'finished'
    ? JSON.parse(sites).reduce((sum, site) => sum + site.onSiteMin + site.travelMin, 0)
    : null;

function toListedDay(row, now) {
  const { memberId, displayName, date } = row;
  return { memberId, displayName, date, workedMin: workedMinOf(row), ...flagsAt(row, now) };
}

const largestFirst = (rows, now) =>
  rows
    .map((row) => toListedDay(row, now))
    .map((day) => ({ day, size: sizeOfStakes(day.stakes) }))
    .sort((a, b) => b.size - a.size)
    .map(({ day }) => day);

/**
 * The newest flagged days, the largest stakes first, and the `count` of them all. Those with a
 * request lead, however old: someone waits for an answer, and newer flags must not hide that.
 */
export async function listForReview({ db, clock }, orgId) {
  const terms = { orgId, now: clock() };
  const marked = await selectMarked(db, terms);
  const others = (await selectUnmarked(db, terms)).slice(0, MAX_LISTED - marked.length);
  const days = [marked, others].flatMap((rows) => largestFirst(rows, terms.now));
  return { days, count: await countForReview(db, terms) };
}

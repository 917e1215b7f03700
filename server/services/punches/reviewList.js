import { sql } from 'kysely';

import { CHANGED_AFTER_EXPORT } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { preparedQuery } from '../../db/prepared.js';
import { countForReview, flaggedDays, flagsAt, readDaysOn } from '../../queries/days.js';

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

async function toListedDay(db, { orgId, now }, row) {
  const { memberId, displayName, date } = row;
  const listed = { memberId, displayName, date, workedMin: workedMinOf(row), ...flagsAt(row, now) };
  if (!listed.flags.includes(CHANGED_AFTER_EXPORT)) return listed;
  await giveWay();
  const [{ sinceExport, sites }] = await readDaysOn(db, { id: memberId, orgId }, [date], now);
  return { ...listed, sinceExport, sites };
}

/**
 * Flagged days, newest first, and the `count` of them all. Those with a request or a change after
 * export lead, however old: someone waits for an answer or for pay, and newer flags must not hide that.
 */
export async function listForReview({ db, clock }, orgId) {
  const terms = { orgId, now: clock() };
  const rows = [...(await selectMarked(db, terms)), ...(await selectUnmarked(db, terms))];
  const days = [];
  for (const row of rows.slice(0, MAX_LISTED)) days.push(await toListedDay(db, terms, row));
  return { days, count: await countForReview(db, terms) };
}

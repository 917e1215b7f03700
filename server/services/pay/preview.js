import { isAnyPay, payLess } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { membersIn } from '../../queries/payRuns.js';
import { draftRun, readRequest } from './draft.js';

const MAX_EXPLAINED_PER_MEMBER = 100;

function changesPay(event) {
  const [before, after] = [JSON.parse(event.before), JSON.parse(event.after)];
  return Boolean(before && after) && isAnyPay(payLess(after, before));
}

/** The latest entry of its day's history that changed the pay of each of a share's adjustments. */
async function causesOf(db, { memberId, lines, bookmark }) {
  const dates = lines.filter(({ isAdjustment }) => isAdjustment).map(({ date }) => date);
  if (dates.length === 0) return [];
  await giveWay();
  const events = await db
    .selectFrom('dayEvents')
    .select(['date', 'version', 'op', 'byMemberId', 'reason', 'before', 'after'])
    .where('memberId', '=', memberId)
    .where('date', 'in', dates.slice(-MAX_EXPLAINED_PER_MEMBER))
    .orderBy('version')
    .execute();
  const isUnpaid = ({ date, version }) => version > bookmark.version || date in bookmark.left;
  const latest = new Map();
  for (const { date, op, byMemberId, reason } of events.filter(isUnpaid).filter(changesPay)) {
    latest.set(date, { memberId, date, op, byMemberId, reason });
  }
  return [...latest.values()];
}

/** What a run would pay now. */
export async function previewRun(context, orgId, query) {
  const draft = await draftRun(context, orgId, await readRequest(context, orgId, query));
  const { from, through, seen, shares, running, latest } = draft;
  const causes = [];
  for (const share of shares) causes.push(...(await causesOf(context.db, share)));
  const paid = shares
    .filter(({ bookmark }) => bookmark.through)
    .map(({ memberId, bookmark }) => ({ memberId, through: bookmark.through }));
  const members = membersIn(shares);
  await giveWay();
  return { from, through, isFirst: !latest.standing, seen, members, running, paid, causes };
}

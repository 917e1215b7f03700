import { createHash } from 'node:crypto';

import { fields, periodOf, refuseInput } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { notFound } from '../../input/refusals.js';
import { finishRecounts } from '../../punchLog/index.js';
import { calendarOf } from '../../queries/calendars.js';
import { readBookmark, readOpening } from '../../queries/paid.js';
import { findLatestRuns, packLines } from '../../queries/payRuns.js';
import { readOrg } from '../../queries/teams.js';
import { openingNow, owedTo } from './owed.js';

const MEMBERS_PER_SLICE = 5;

/** A request's `{through, from, memberIds}`, where no `memberIds` means everybody. */
export async function readRequest({ db, clock }, orgId, typed) {
  const org = await readOrg(db, orgId);
  const through = fields.date(typed.through);
  if (through > calendarOf(org).dateOf(clock())) refuseInput('pay:future');
  const from = typed.from === undefined ? null : fields.date(typed.from);
  return { through, from, memberIds: new Set(typed.memberIds ?? []) };
}

/** The date from which the team is paid by runs. The minutes of an undone first run are owed again. */
function startOf(org, { newest, standing }, { from, through }) {
  if (standing) return standing.fromDate;
  if (from > through) refuseInput('pay:backwards');
  const { from: periodStart } = periodOf(through, org);
  return from ?? (newest?.fromDate < periodStart ? newest.fromDate : periodStart);
}

async function listPayees(db, orgId, memberIds) {
  const rows = await db
    .selectFrom('members')
    .select(['id', 'displayName', 'payrollId', 'hoursHistory', 'version', 'watchedThrough'])
    .where('orgId', '=', orgId)
    .orderBy('id')
    .execute();
  if (rows.filter(({ id }) => memberIds.has(id)).length < memberIds.size) throw notFound('member');
  return rows.map((row) => ({ ...row, hoursHistory: JSON.parse(row.hoursHistory) }));
}

async function shareOf(db, terms, { from, through, opening }) {
  const { id: memberId, displayName, payrollId } = terms.member;
  const { bookmark } = await readBookmark(db, memberId);
  opening ??= await readOpening(db, memberId);
  const owed = await owedTo(db, terms, { from, through, bookmark, opening });
  return { memberId, displayName, payrollId, bookmark, ...owed, packed: packLines(owed.lines) };
}

function digestOf(shares) {
  const hash = createHash('sha256');
  for (const { memberId, lines, packed } of shares) {
    if (lines.length > 0) hash.update(memberId + packed);
  }
  return hash.digest('base64url');
}

/**
 * The run that a request (see `readRequest`) would make after the `latest` ones: a share for each
 * member, and new `openings` if it is the team's first. It holds no lock. Versions are read before
 * days, so whatever changes meanwhile is looked at again by the next run.
 */
export async function draftRun(context, orgId, request, isPayee = () => true) {
  const { db, clock } = context;
  const { through, memberIds } = request;
  await finishRecounts(context, { orgId });
  const latest = await findLatestRuns(db, orgId);
  const members = (await listPayees(db, orgId, memberIds)).filter(isPayee);
  const [org, now] = [await readOrg(db, orgId), clock()];
  const from = startOf(org, latest, request);
  const opens = from !== latest.newest?.fromDate;

  const [shares, openings] = [[], []];
  for (const [at, member] of members.entries()) {
    if (at % MEMBERS_PER_SLICE === 0) await giveWay();
    const terms = { org, member, now };
    const opening = opens ? await openingNow(db, terms, from) : null;
    if (opening) openings.push({ memberId: member.id, ...opening });
    if (memberIds.size > 0 && !memberIds.has(member.id)) continue;
    shares.push(await shareOf(db, terms, { from, through, opening }));
  }
  const running = shares.flatMap(({ memberId, running: dates }) =>
    dates.map((date) => ({ memberId, date })),
  );
  return { org, latest, from, through, shares, openings, running, seen: digestOf(shares) };
}

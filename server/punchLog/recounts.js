import { sql } from 'kysely';

import {
  addDays,
  distanceOfFix,
  FAR_FROM_SITE_M,
  FIRST_DATE,
  isFar,
  LAST_DATE,
  RULES_VERSION,
} from '#rules';

import { giveWay } from '../db/giveWay.js';
import { preparedQuery } from '../db/prepared.js';
import { rewriteExcerpt } from './rewrite.js';
import { lockLog, saveMemberRow } from './writer.js';

// Work on much of a log is too long for one transaction. It is noted in `members.recounts`, a line
// of JSON `{from, cause}` for each job, and done in steps, each of which stores how far it came. So
// a kill loses nothing, any process may take the next step, and punches get in between.

// Raise this when a stored day changes shape. A change of rules raises the format by itself.
const CHANGES_OF_SHAPE = 0;
const DAYS_FORMAT = RULES_VERSION + CHANGES_OF_SHAPE;

const PUNCHES_PER_STEP = 500;
const MS_PER_TRANSACTION = 15;
const MEMBERS_PER_TRANSACTION = 100;

const MEASURE_AGAIN = { column: 'distanceSiteId', alter: () => ({ distanceSiteId: null }) };

/**
 * Jobs that alter the punches whose `column` holds the cause's `siteId`, or those of them that it
 * `picks`, which `narrow` finds sooner. Others only count again.
 */
const SITE_JOBS = {
  merge: { column: 'siteId', alter: ({ intoId }) => ({ siteId: intoId }) },
  remeasure: MEASURE_AGAIN,
  repin: {
    ...MEASURE_AGAIN,
    narrow: (query) => query.where('distanceM', '>', FAR_FROM_SITE_M),
    picks: (punch, { pin }) => isFar(punch) && !isFar(punch, distanceOfFix(punch, pin)),
  },
};

const toLine = (job) => `${JSON.stringify(job)}\n`;

const within =
  ({ orgId, memberId }) =>
  (query) =>
    query
      .$if(Boolean(orgId), (each) => each.where('orgId', '=', orgId))
      .$if(Boolean(memberId), (each) => each.where('id', '=', memberId));

/**
 * Notes that days dated `from` on (by default all) are to be counted again, for a `memberId`, an
 * `orgId` or everyone. Call it in the transaction that makes them stale, and `finishRecounts` after it.
 * The cause `{op: 'merge', siteId, intoId}` also moves a site's punches, and
 * `{op: 'remeasure', siteId}` measures their distances again. `{op: 'repin', siteId, pin}` does so
 * for those that were far from the old pin and are not from this one.
 */
export function requestRecount(trx, { from = FIRST_DATE, ...scope }, cause) {
  // Locked in the order of a shared commit.
  const ids = trx.selectFrom('members').select('id').$call(within(scope)).orderBy('id');
  return trx
    .updateTable('members')
    .set({ recounts: sql`coalesce(recounts, '') || ${toLine({ from, cause })}` })
    .where('id', 'in', ids.forNoKeyUpdate())
    .execute();
}

const updateRecounts = preparedQuery((db, { id, recounts }) =>
  db.updateTable('members').set({ recounts }).where('id', '=', id),
);

/** Puts `job`, if there is one, before the lines of `rest`. */
export function saveRecounts({ trx, memberRow }, job, rest = '') {
  memberRow.recounts = (job ? toLine(job) : '') + rest || null;
  return updateRecounts(trx, memberRow);
}

const datesFrom = (db, { memberId, from }) =>
  db
    .selectFrom('punches')
    .select('date')
    .where('memberId', '=', memberId)
    .where('date', '>=', from)
    .orderBy('date')
    .limit(1);

const selectEndOfStep = preparedQuery((db, terms) => datesFrom(db, terms).offset(PUNCHES_PER_STEP));

async function rangeOfStep({ trx, memberId }, from) {
  const [end] = await selectEndOfStep(trx, { memberId, from });
  return { from, to: end?.date ?? LAST_DATE };
}

// Each kind of step resolves with the date from which the job goes on, or null at its end.

async function countAgain(writer, from, cause) {
  const change = { edit: (punches) => punches, cause, everyDay: true };
  return (await rewriteExcerpt(writer, await rangeOfStep(writer, from), change)).resumeFrom;
}

async function alterSite(writer, from, cause) {
  const { column, alter, narrow = (query) => query, picks = () => true } = SITE_JOBS[cause.op];
  const first = await datesFrom(writer.trx, { memberId: writer.memberId, from })
    .where(column, '=', cause.siteId)
    .$call(narrow)
    .executeTakeFirst();
  if (!first) return null;
  const range = await rangeOfStep(writer, first.date);
  const concerns = (punch) =>
    punch.date <= range.to && punch[column] === cause.siteId && picks(punch, cause);
  const edit = (punches) =>
    punches.map((punch) => (concerns(punch) ? { ...punch, ...alter(cause) } : punch));
  await rewriteExcerpt(writer, range, { edit, cause });
  return range.to === LAST_DATE ? null : addDays(range.to, 1);
}

// The count is kept by differences, so only this would mend it after rows were changed by hand.
async function countFlaggedDays(writer) {
  const { trx, memberId, memberRow } = writer;
  const { count } = await trx
    .selectFrom('days')
    .select((eb) => eb.fn.count('reviewFrom').as('count'))
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  memberRow.flaggedDays = count;
  await saveMemberRow(writer);
}

async function takeStep(writer) {
  const [line, ...rest] = writer.memberRow.recounts.split('\n');
  const { from, cause } = JSON.parse(line);
  if (cause.op === 'rebuild' && from === FIRST_DATE) await countFlaggedDays(writer);
  const resumeFrom = await (SITE_JOBS[cause.op] ? alterSite : countAgain)(writer, from, cause);
  await saveRecounts(writer, resumeFrom && { from: resumeFrom, cause }, rest.join('\n'));
}

/** Does all that waits for this log, in the writer's transaction. */
export async function catchUp(writer) {
  while (writer.memberRow.recounts) await takeStep(writer);
}

const waiting = (db) =>
  db
    .selectFrom('members')
    .select('id')
    .where('recounts', 'is not', null)
    .limit(MEMBERS_PER_TRANSACTION);

const selectWaiting = {
  memberId: preparedQuery((db, { memberId }) => waiting(db).where('id', '=', memberId)),
  orgId: preparedQuery((db, { orgId }) => waiting(db).where('orgId', '=', orgId).orderBy('id')),
  all: preparedQuery((db) => waiting(db).orderBy('orgId').orderBy('id')),
};

async function takeSomeSteps(trx, memberIds, now) {
  const deadline = performance.now() + MS_PER_TRANSACTION;
  for (const memberId of memberIds.sort()) {
    const writer = await lockLog(trx, memberId, now);
    while (writer.memberRow.recounts) {
      await takeStep(writer);
      if (performance.now() > deadline) return;
    }
  }
}

// One transaction of steps at a time, however many requests wait, so that no punch queues behind many.
const turns = new WeakMap();

function inTurn(db, work) {
  const turn = (turns.get(db) ?? Promise.resolve()).then(giveWay).then(work);
  turns.set(
    db,
    turn.catch(() => {}),
  );
  return turn;
}

/** Resolves once no recount waits for a `memberId`, an `orgId` or anyone, or once `signal` aborts. */
export async function finishRecounts({ db, clock }, scope = {}, signal) {
  const select = selectWaiting[(scope.memberId && 'memberId') ?? (scope.orgId && 'orgId') ?? 'all'];
  while (!signal?.aborted) {
    const memberIds = (await select(db, scope)).map(({ id }) => id);
    if (memberIds.length === 0) return;
    await inTurn(db, () =>
      db.transaction().execute((trx) => takeSomeSteps(trx, memberIds, clock())),
    );
  }
}

export const requestRebuild = (trx) => requestRecount(trx, {}, { op: 'rebuild', byMemberId: null });

async function noteUpgrade(trx, upgrade) {
  for (const row of await trx.selectFrom('orgs').select(['id', 'upgrades']).execute()) {
    await trx
      .updateTable('orgs')
      .set({ upgrades: JSON.stringify([...JSON.parse(row.upgrades), upgrade]) })
      .where('id', '=', row.id)
      .execute();
  }
}

/**
 * Requests a rebuild if the stored days are of another format than this release writes. Where the
 * rules are newer, each team notes when they came (see rules/upgrades.js).
 */
export async function upgradeDays({ db, clock }) {
  const stored = await db.selectFrom('daysFormat').selectAll().executeTakeFirstOrThrow();
  if (stored.format === DAYS_FORMAT) return;
  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('daysFormat')
      .set({ format: DAYS_FORMAT, rulesVersion: RULES_VERSION })
      .where('format', '!=', DAYS_FORMAT)
      .executeTakeFirst();
    if (Number(numUpdatedRows) === 0) return;
    const from = stored.rulesVersion;
    if (from < RULES_VERSION) await noteUpgrade(trx, { at: clock(), from });
    await requestRebuild(trx);
  });
}

import { randomUUID } from 'node:crypto';

import { mayUndoPayRun, Refusal, totalsOfPayRun } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { preparedInsert } from '../../db/prepared.js';
import { idTaken, notAllowed } from '../../input/refusals.js';
import { raiseTeamVersions, watchDaysThrough } from '../../punchLog/index.js';
import {
  findLatestRuns,
  findRunRow,
  membersIn,
  readRunRow,
  toPayRun,
  withMembers,
} from '../../queries/payRuns.js';
import { lockOrg } from '../../queries/teams.js';
import { draftRun, readRequest } from './draft.js';

const insertShares = preparedInsert('payShares', [
  ...['memberId', 'number', 'payRunId', 'displayName', 'payrollId'],
  ...['firstDate', 'lastDate', 'bookmark', 'lines'],
]);
const insertOpenings = preparedInsert('payOpenings', ['memberId', 'version', 'openDays']);

const toShareRow = (run, share) => ({
  ...share,
  payRunId: run.id,
  number: run.number,
  firstDate: share.lines[0]?.date ?? null,
  lastDate: share.lines.at(-1)?.date ?? null,
  bookmark: JSON.stringify(share.next),
  lines: share.packed,
});

async function replaceOpenings(trx, orgId, openings) {
  const members = trx.selectFrom('members').select('id').where('orgId', '=', orgId);
  await trx.deleteFrom('payOpenings').where('memberId', 'in', members).execute();
  const rows = openings.map((each) => ({ ...each, openDays: JSON.stringify(each.openDays) }));
  await insertOpenings(trx, rows);
}

const isSame = (a, b) => a.newest?.id === b.newest?.id && a.standing?.id === b.standing?.id;

/** One commit holds all of a run. False if another was made or undone since its `draft` began. */
const storeRun = (db, run, draft) =>
  db.transaction().execute(async (trx) => {
    await lockOrg(trx, run.orgId);
    if (!isSame(draft.latest, await findLatestRuns(trx, run.orgId))) return false;
    if (await findRunRow(trx, run.orgId, run.id)) return false;
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('payRuns')
      .values(run)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirst();
    if (numInsertedOrUpdatedRows === 0n) throw idTaken();
    await insertShares(
      trx,
      draft.shares.map((share) => toShareRow(run, share)),
    );
    if (draft.openings.length > 0) await replaceOpenings(trx, run.orgId, draft.openings);
    await raiseTeamVersions(trx, run.orgId, run.createdAt);
    return true;
  });

function refusalOf(draft, members, seen = draft.seen) {
  if (seen !== draft.seen) {
    return new Refusal('conflict', 'pay:stale');
  }
  return members.length === 0 && new Refusal('nothing_owed', 'pay:nothing_owed');
}

/** Resolves with the run, or with null if another got in first. */
async function tryRun(context, { id: createdBy, orgId }, { id, seen, request }) {
  const { db, clock } = context;
  // Whoever joins after the watch is set waits for the next run.
  const isWatched = ({ watchedThrough }) => watchedThrough >= request.through;
  const draft = await draftRun(context, orgId, request, isWatched);
  const members = membersIn(draft.shares);
  const refusal = refusalOf(draft, members, seen);
  if (refusal) {
    // The same request, sent twice, may be what has just paid it all.
    if (await findRunRow(db, orgId, id)) return null;
    throw refusal;
  }
  const run = {
    ...{ id, orgId, createdBy, createdAt: clock(), undoneAt: null, undoneBy: null },
    number: (draft.latest.newest?.number ?? 0) + 1,
    fromDate: draft.from,
    through: draft.through,
    isWholeTeam: Number(request.memberIds.size === 0),
    teamName: draft.org.name,
    timeZone: draft.org.timeZone,
    totals: JSON.stringify(totalsOfPayRun(members)),
    running: JSON.stringify(draft.running),
  };
  await giveWay();
  if (!(await storeRun(db, run, draft))) return null;
  // Punches that waited for the commit do not also wait for a large team's reply.
  await giveWay();
  return { ...toPayRun(run), members };
}

/** Pays what is owed. Sent again with its `id`, it gives the first run and makes no other. */
export async function makeRun(context, by, { id = randomUUID(), seen, ...typed }) {
  const { db } = context;
  const request = await readRequest(context, by.orgId, typed);
  await watchDaysThrough(db, by.orgId, request.through);
  for (;;) {
    const earlier = await findRunRow(db, by.orgId, id);
    if (earlier) return withMembers(db, earlier);
    const run = await tryRun(context, by, { id, seen, request });
    if (run) return run;
  }
}

export const readRun = async ({ db }, orgId, id) =>
  withMembers(db, await readRunRow(db, orgId, id));

export async function undoRun(context, by, id) {
  const { db, clock } = context;
  await db.transaction().execute(async (trx) => {
    await lockOrg(trx, by.orgId);
    const run = await readRunRow(trx, by.orgId, id);
    if (!mayUndoPayRun(by, run)) throw notAllowed();
    if (run.undoneAt !== null) return;
    if ((await findLatestRuns(trx, by.orgId)).standing.id !== id) {
      throw new Refusal('conflict', 'pay:not_latest');
    }
    const undone = { undoneAt: clock(), undoneBy: by.id };
    await trx.updateTable('payRuns').set(undone).where('id', '=', id).execute();
    await raiseTeamVersions(trx, by.orgId, clock());
  });
  return readRun(context, by.orgId, id);
}

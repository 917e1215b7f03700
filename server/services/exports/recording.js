import { datesIn, figuresOf, isOnTheClock, NO_FIGURES, OPEN_AT_EXPORT } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { compareWithRecorded, openWriter, storeRecords } from '../../punchLog/index.js';
import { listExportMarks } from '../../queries/changesAfterExport.js';
import { listMembers } from '../../queries/members.js';
import { readTeamDays } from '../../queries/teamDays.js';
import { lockOrg, readOrg } from '../../queries/teams.js';
import { jsonLinesIn } from '../../reports/jsonLines.js';

// Recording has three steps. The figures are noted in a file as the report is written. One
// transaction then decides that they count. Last they are stored a few members at a time, so that
// punches never wait long; that step can be run again after a crash.
//
// A noted `entry` is `{id, version, figures, open}`: a member, their version before their days were
// read, their figures by date, and the dates whose shift is still running.

const DAYS_PER_COMMIT = 2500;
const COMPARED_PER_COMMIT = 40;

const rangeOf = ({ periodStart, periodEnd }) => ({ from: periodStart, to: periodEnd });
const membersPerCommit = (range) => Math.ceil(DAYS_PER_COMMIT / datesIn(rangeOf(range)).length);

async function readVersions(db, orgId, memberIds) {
  const rows = await db
    .selectFrom('members')
    .select(['id', 'version'])
    .where((eb) => (memberIds ? eb('id', 'in', memberIds) : eb('orgId', '=', orgId)))
    .execute();
  return new Map(rows.map(({ id, version }) => [id, version]));
}

function entryOf(id, version, days) {
  const entry = { id, version, figures: {}, open: [] };
  for (const day of days) {
    entry.figures[day.date] = figuresOf(day);
    if (isOnTheClock(day)) entry.open.push(day.date);
  }
  return entry;
}

/** Runs `write(onDays)`, and notes in a file the figures of every day that it passes on. */
export async function noteFigures({ db, files }, job, write) {
  const versions = await readVersions(db, job.orgId);
  const batchSize = membersPerCommit(job);
  const entries = [];
  const file = await files.createFigures(job.id);
  const flush = () => file.appendFile(`${JSON.stringify(entries.splice(0))}\n`);
  try {
    await write(async ({ id }, days) => {
      if (entries.push(entryOf(id, versions.get(id), days)) === batchSize) await flush();
    });
    if (entries.length > 0) await flush();
    await file.sync();
  } finally {
    await file.close();
  }
}

/** From this commit on the file counts as given to payroll. */
export const decideToRecord = (db, job, { exportedAt, isWholeTeam, settles, rowCount }) =>
  db.transaction().execute(async (trx) => {
    const { id, orgId, periodStart, periodEnd } = job;
    // A change of closing day holds this lock while it reads what is recorded.
    await lockOrg(trx, orgId);
    await trx.updateTable('exports').set({ recorded: 1, rowCount }).where('id', '=', id).execute();
    const flags = { isWholeTeam: Number(isWholeTeam), settles: Number(settles) };
    await trx
      .insertInto('recordedRanges')
      .values({ id, orgId, periodStart, periodEnd, exportedAt, ...flags })
      .execute();
  });

/** A Map from member id to the dates whose flag may be wrong now that `entries` are stored. */
async function datesToCompare({ db, clock }, { range, org, membersById }, entries) {
  const dates = new Map(entries.map(({ id, open }) => [id, new Set(open)]));
  const memberIds = [...dates.keys()];
  if (range.settles) {
    const marked = await listExportMarks(db, memberIds, rangeOf(range));
    for (const { memberId, date } of marked) dates.get(memberId).add(date);
  }

  const versions = await readVersions(db, org.id, memberIds);
  const changed = entries.filter(({ id, version }) => versions.get(id) !== version);
  const members = changed.map(({ id }) => membersById.get(id));
  const terms = { org, members, ...rangeOf(range), now: clock() };
  for await (const { member, days } of readTeamDays(db, terms)) {
    const then = changed.find(({ id }) => id === member.id).figures;
    const { figures, open } = entryOf(member.id, null, days);
    const differs = (date) => (figures[date] ?? NO_FIGURES) !== (then[date] ?? NO_FIGURES);
    const suspects = [...open, ...Object.keys({ ...then, ...figures }).filter(differs)];
    for (const date of suspects) dates.get(member.id).add(date);
  }
  return dates;
}

async function compareDays({ db, clock }, datesByMember) {
  // In the order in which a shared commit locks members.
  const waiting = [...datesByMember.keys()].sort().flatMap((memberId) => {
    return [...datesByMember.get(memberId)].sort().map((date) => ({ memberId, date }));
  });
  while (waiting.length > 0) {
    const batch = waiting.splice(0, COMPARED_PER_COMMIT);
    await db.transaction().execute(async (trx) => {
      for (const memberId of new Set(batch.map((day) => day.memberId))) {
        const dates = batch.filter((day) => day.memberId === memberId).map(({ date }) => date);
        await compareWithRecorded(await openWriter(trx, memberId, clock()), dates, OPEN_AT_EXPORT);
      }
    });
    await giveWay();
  }
}

/** Stores the noted figures of a job that has decided to, and flags what has changed meanwhile. */
export async function storeFigures(context, job) {
  const { db, files } = context;
  const noted = await files.openFigures(job.id);
  // A backup taken at that moment holds no files. What it had stored by then stands.
  if (!noted) return;
  const range = await db
    .selectFrom('recordedRanges')
    .selectAll()
    .where('id', '=', job.id)
    .executeTakeFirstOrThrow();
  const org = await readOrg(db, job.orgId);
  const membersById = new Map((await listMembers(db, org.id)).map((one) => [one.id, one]));
  const absent = new Set(range.isWholeTeam ? membersById.keys() : []);

  async function store(entries) {
    await db.transaction().execute((trx) => storeRecords(trx, range, entries));
    await giveWay();
    await compareDays(context, await datesToCompare(context, { range, org, membersById }, entries));
  }

  for await (const entries of jsonLinesIn(noted)) {
    for (const { id } of entries) absent.delete(id);
    await store(entries);
  }
  // They joined while the file was being made.
  if (absent.size > 0) await store([...absent].map((id) => entryOf(id, null, [])));
}

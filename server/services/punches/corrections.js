import { randomUUID } from 'node:crypto';

import {
  applyCorrection,
  fields,
  holdChangedLabels,
  mayVouchFor,
  readInstant,
  Refusal,
  refuseInput,
  refuseOverfull,
} from '#rules';

import { readFields } from '../../input/fields.js';
import { idTaken, notFound } from '../../input/refusals.js';
import { datesAround, openWriter, rewriteLog } from '../../punchLog/index.js';
import { readDaysOn } from '../../queries/days.js';
import { findPunches } from '../../queries/punches.js';
import { lockOrg } from '../../queries/teams.js';
import { namedSiteId } from '../common/namedSites.js';
import { visibleMemberId } from '../common/whoseData.js';

const NEEDS = { edit: ['punchId'], void: ['punchId'], add: ['type', 'deviceTime'] };

// All of them are replayed, while other teams' punches wait.
const MAX_SPANNED_PUNCHES = 5000;

const READERS = {
  deviceTime: (typed) => readInstant(typed) ?? refuseInput('time:not_an_instant'),
  siteName: (typed) => typed && fields.siteName(typed),
  workType: fields.workType,
};

export function readChange(change) {
  const missing = NEEDS[change.op].find((name) => change[name] === undefined);
  if (missing) refuseInput('correction:incomplete', { op: change.op, field: missing });
  return { ...change, ...readFields(change, READERS) };
}

/** Opens a member's log for these changes. A site given by name may be made, which locks the team first. */
export async function openWriterFor(trx, { id, orgId }, changes, now) {
  if (changes.some(({ siteName }) => siteName)) await lockOrg(trx, orgId);
  return openWriter(trx, id, now);
}

/** The changes with the ids of the team's own sites, some of which may be made for them. */
export async function resolveLabels(writer, given) {
  const changes = [];
  for (const { siteName, ...change } of given) {
    if (siteName) change.siteId = await namedSiteId(writer, { siteId: change.siteId, siteName });
    changes.push(await writer.labels.refuseUnknown(change));
  }
  return changes;
}

/**
 * Checks what the changes name. Resolves with the `changes` as they are stored, and the `times`, old
 * and new, that they touch.
 */
export async function resolveChanges(writer, given) {
  const { trx, memberId } = writer;
  const idOf = (change) => (change.op === 'add' ? change.id : change.punchId);
  const named = await findPunches(trx, given.map(idOf).filter(Boolean));
  const changes = await resolveLabels(writer, given);
  const instants = [];
  for (const change of changes) {
    const punch = named.get(idOf(change));
    const isTheirs = punch?.memberId === memberId;
    if (punch && !isTheirs && change.op === 'add') throw idTaken();
    const isAddedHere = given.some(({ op, id }) => op === 'add' && id === change.punchId);
    if (change.op !== 'add' && !isTheirs && !isAddedHere) throw notFound('punch');
    instants.push(isTheirs && punch.deviceTime, change.deviceTime);
  }
  return { changes, times: instants.filter(Boolean).map(Date.parse) };
}

/** Whether a member has over `count` punches on these dates. It reads no more than that many. */
export async function holdsMoreThan(db, memberId, { from, to }, count) {
  const onePast = await db
    .selectFrom('punches')
    .select('date')
    .where('memberId', '=', memberId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .limit(1)
    .offset(count)
    .executeTakeFirst();
  return Boolean(onePast);
}

/** The `Refusal` of changes that reach over too many punches to apply at once, or null. */
export const problemWithSpan = async (db, memberId, span) =>
  (await holdsMoreThan(db, memberId, span, MAX_SPANNED_PUNCHES))
    ? new Refusal('conflict', 'correction:too_wide')
    : null;

function refuseStale(punches, dates, seenVersion) {
  if (!punches.some(({ date, version }) => dates.has(date) && version > seenVersion)) return;
  throw new Refusal('conflict', 'correction:stale');
}

/**
 * Applies changes as the admin `by`, all or none, and resolves with the dates that they touched.
 * With `seenVersion` it refuses if a punch of those dates is newer. Other `facts` go into the history.
 */
export async function applyChanges(writer, given, { by, reason, seenVersion, ...facts }) {
  const { memberId, calendar, hours, now } = writer;
  const { changes, times } = await resolveChanges(writer, given);
  const span = datesAround(times, calendar);
  const problem = await problemWithSpan(writer.trx, memberId, span);
  if (problem) throw problem;
  const isOwnEdit = !mayVouchFor(by, memberId);
  // Whoever answers a request may have seen nothing else of its day.
  const vouches = !isOwnEdit && !facts.requestId;
  const dates = new Set();

  function edit(punches) {
    const terms = { hours, now, newId: randomUUID, editedBy: by.id, reason, isOwnEdit, vouches };
    const { replay, changed } = applyCorrection(punches, changes, terms);
    const ids = new Set(changed.map(({ after }) => after.id));
    for (const { id, date } of [...punches, ...replay.punches]) if (ids.has(id)) dates.add(date);
    refuseStale(punches, dates, seenVersion);
    refuseOverfull(punches, replay.punches);
    const stored = new Map(punches.map((punch) => [punch.id, punch]));
    return replay.punches.map((punch) => holdChangedLabels(stored.get(punch.id), punch));
  }
  const cause = { op: 'correction', byMemberId: by.id, reason, ...facts };
  const { written } = await rewriteLog(writer, span, edit, cause);
  return [...new Set([...dates, ...written.map(({ date }) => date)])].sort();
}

/** Applies an admin's changes, and gives the days that they touched. Nobody is alerted: nobody punched. */
export async function correctPunches({ db, clock }, caller, body) {
  const by = caller.membership;
  const terms = { by, reason: fields.reason(body.reason), seenVersion: body.seenVersion };
  const changes = body.changes.map(readChange);
  const membership = { id: await visibleMemberId(db, caller, body.memberId), orgId: by.orgId };

  return db.transaction().execute(async (trx) => {
    const writer = await openWriterFor(trx, membership, changes, clock());
    return readDaysOn(trx, membership, await applyChanges(writer, changes, terms), writer.now);
  });
}

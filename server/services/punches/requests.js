import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  addDays,
  changesOf,
  CLOCK_TOLERANCE,
  fields,
  gainOf,
  idOfChange,
  isAdmin,
  isWaiting,
  mayVouchFor,
  outcomeOfRequest,
  Refusal,
  refuseFuture,
  refuseTooManyChanges,
  withMend,
} from '#rules';

import { idTaken, notAllowed, notFound } from '../../input/refusals.js';
import { markDay, recordEvent } from '../../punchLog/index.js';
import { findPunches, readPunches } from '../../queries/punches.js';
import {
  askedBy,
  countRequests,
  findRequest,
  listDayRequests,
  listTeamRequests,
} from '../../queries/requests.js';
import { changeableMembership, visibleMemberId } from '../common/whoseData.js';
import { asSeenByAsker, findAsker, refuseOthersPunches } from './askers.js';
import {
  applyChanges,
  openWriterFor,
  readChange,
  resolveChanges,
  resolveLabels,
} from './corrections.js';
import { previewFor, withPreviews } from './requestPreviews.js';

const MAX_WAITING = 100;
const MAX_PER_DATE = 20;

// A request changes only under its member's lock, so it is answered once.

async function recordState(writer, { id, date }, cause) {
  const { trx, memberId } = writer;
  const waiting = await countRequests(trx, { memberId, date, state: 'waiting' });
  await markDay(writer, date, 'fix_requested', waiting > 0 ? {} : null);
  await recordEvent(writer, date, cause, { requestId: id });
  return findRequest(trx, id);
}

async function refuseNew({ trx, memberId, calendar, now }, { date, changes }, ofDay) {
  if (date > addDays(calendar.dateOf(now), 1) && changes.every(({ op }) => op === 'add')) {
    throw new Refusal('future_time', 'request:future');
  }
  for (const { deviceTime } of changes) refuseFuture(deviceTime, now + CLOCK_TOLERANCE);
  const waiting = await countRequests(trx, { memberId, state: 'waiting' });
  if (waiting >= MAX_WAITING && !ofDay.some(isWaiting)) {
    throw new Refusal('request_limit', 'request:too_many_waiting', { max: MAX_WAITING });
  }
  if (ofDay.length >= MAX_PER_DATE) {
    throw new Refusal('request_limit', 'request:too_many_on_date', { max: MAX_PER_DATE });
  }
}

/** The `{reason, changes}` to store for a mend: its own, joined to what waits about its day. */
async function joinToWaiting(writer, mend, ofDay) {
  const { trx, memberId } = writer;
  const ids = [...ofDay.filter(isWaiting), mend].flatMap(changesOf).map(idOfChange);
  const named = (await findPunches(trx, [...ids, ...mend.drops])).values();
  const range = { from: mend.date, to: mend.date };
  const punches = [...named, ...(ofDay.length > 0 ? await readPunches(trx, memberId, range) : [])];
  const isKnown = (punch) =>
    !mend.byMemberId || punch.byMemberId === mend.byMemberId || ids.includes(punch.id);
  const own = punches.filter((punch) => punch.memberId === memberId && isKnown(punch));
  const resolved = { ...mend, changes: await resolveLabels(writer, mend.changes) };
  const { reason, changes } = withMend(ofDay, resolved, own);
  refuseTooManyChanges(changes);
  return { reason, changes: JSON.stringify((await resolveChanges(writer, changes)).changes) };
}

/** Stores a request in the place of those that wait about its day. */
async function store(writer, mend, ofDay) {
  const { trx, memberId, org, now } = writer;
  const { id, date, byMemberId } = mend;
  // A day's requests are read in this order, whatever the clock does.
  const askedAt = Math.max(now, ...ofDay.map((old) => Date.parse(old.askedAt) + 1));
  const joined = await joinToWaiting(writer, mend, ofDay);
  await trx
    .updateTable('requests')
    .set({ state: 'withdrawn', replacedBy: id, answeredAt: now })
    .where((eb) => eb.and({ memberId, date, state: 'waiting' }))
    .where(askedBy(byMemberId))
    .execute();
  // Another member's lock does not keep them from sending the same id at this moment.
  const stored = await trx
    .insertInto('requests')
    .values({ id, memberId, byMemberId, orgId: org.id, date, ...joined, state: 'waiting', askedAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw idTaken();
}

/** Stores a member's or their lead's request, once however often it is sent, and also if it no longer fits their day. */
export async function askForFix(context, caller, body) {
  const { id = randomUUID(), drops = [] } = body;
  const [date, reason] = [fields.date(body.date), fields.reason(body.reason)];
  const changes = (body.changes ?? []).map(readChange);
  const { memberId, orgId, byMemberId } = await findAsker(
    context,
    caller,
    body.forMemberId ?? body.memberId,
    date,
  );
  const mend = { id, date, reason, drops, changes, byMemberId };

  return context.db.transaction().execute(async (trx) => {
    const writer = await openWriterFor(trx, { id: memberId, orgId }, changes, context.clock());
    const known = await findRequest(trx, id);
    if (known && (known.memberId !== memberId || known.byMemberId !== byMemberId)) throw idTaken();
    if (known) return asSeenByAsker(known);

    const ofDay = await listDayRequests(trx, { memberId, date, byMemberId });
    await refuseOthersPunches(trx, mend, ofDay);
    await refuseNew(writer, mend, ofDay);
    await store(writer, mend, ofDay);
    const op = ofDay.some(isWaiting) ? 'request_changed' : 'request_asked';
    return recordState(writer, mend, { op, byMemberId: byMemberId ?? memberId, reason });
  });
}

/** One's own, or for admins the team's. Those that wait have a `preview`. */
export async function listRequests(context, caller, query, signal) {
  const { membership } = caller;
  const isWholeTeam = isAdmin(membership) && !query.memberId;
  const memberId = isWholeTeam
    ? undefined
    : await visibleMemberId(context.db, caller, query.memberId);
  const date = query.date && fields.date(query.date);
  const narrowing = { memberId, date, state: query.state };
  const requests = await listTeamRequests(context.db, membership.orgId, narrowing);
  const isOneDay = Boolean(memberId && date);
  return withPreviews(context, membership.orgId, requests, { isOneDay, signal });
}

/** Whether all that a replaced request asked for is still asked for by a later one. */
async function livesOn(trx, request) {
  const asked = changesOf(request);
  const holdsIt = ({ state, askedAt, changes }) =>
    ['waiting', 'approved'].includes(state) &&
    askedAt > request.askedAt &&
    asked.every((change) => changes.some((each) => isDeepStrictEqual(each, change)));
  return asked.length > 0 && (await listDayRequests(trx, request)).some(holdsIt);
}

/**
 * Ends a waiting request with `state`. `apply` makes any `changes`, and resolves with the minutes
 * gained. The same answer again changes nothing.
 */
const answer = ({ db, clock }, { id, memberId }, terms, apply) =>
  db.transaction().execute(async (trx) => {
    const { state, by, declineReason = null, changes = [] } = terms;
    const writer = await openWriterFor(trx, { id: memberId, orgId: by.orgId }, changes, clock());
    const request = await findRequest(trx, id);
    if (request.replacedBy && (state !== 'withdrawn' || (await livesOn(trx, request)))) {
      throw new Refusal('conflict', 'request:replaced');
    }
    if (request.state === state) return request;
    if (!isWaiting(request)) {
      throw new Refusal('conflict', 'request:answered', { state: request.state });
    }
    const gainedMin = (await apply?.(writer, request)) ?? null;
    await trx
      .updateTable('requests')
      .set({ state, declineReason, gainedMin, answeredAt: writer.now, answeredBy: by.id })
      .where('id', '=', id)
      .execute();
    const op = `request_${outcomeOfRequest({ ...request, state, gainedMin })}`;
    return recordState(writer, request, { op, byMemberId: by.id, reason: declineReason });
  });

async function readTeamRequest({ db }, { orgId }, id) {
  const request = await findRequest(db, id, { orgId });
  if (!request) throw notFound('request');
  return request;
}

/** Applies a request's changes, or in their place the admin's own `changes`, with their `reason`. */
export async function approveRequest(context, { membership: by }, id, body) {
  const request = await readTeamRequest(context, by, id);
  if (!mayVouchFor(by, request.memberId)) throw notAllowed();
  const own = body.changes?.map(readChange);
  const changes = own ?? changesOf(request);
  const reason = fields.reason(body.reason ?? request.reason);

  async function apply(writer) {
    if (changes.length === 0) return null;
    const gainedMin = gainOf(await previewFor(writer, { ...request, changes }));
    const { seenVersion } = body;
    const terms = {
      by,
      reason,
      seenVersion,
      requestId: id,
      askedBy: request.byMemberId ?? request.memberId,
    };
    await applyChanges(writer, changes, terms).catch((error) => {
      throw error instanceof Refusal && !own
        ? new Refusal('conflict', error.reason, error.values)
        : error;
    });
    return gainedMin;
  }
  return answer(context, request, { state: 'approved', by, changes }, apply);
}

export async function declineRequest(context, { membership: by }, id, body) {
  const declineReason = fields.reason(body.reason);
  const request = await readTeamRequest(context, by, id);
  return answer(context, request, { state: 'declined', by, declineReason });
}

export async function withdrawRequest(context, caller, id) {
  const request = await findRequest(context.db, id);
  if (!request) throw notFound('request');
  const by = await changeableMembership(context, caller, request.byMemberId ?? request.memberId);
  return answer(context, request, { state: 'withdrawn', by });
}

import { randomUUID } from 'node:crypto';

import {
  addDays,
  CLOCK_TOLERANCE,
  fields,
  isAdmin,
  mayVouchFor,
  Refusal,
  refuseFuture,
} from '#rules';

import { idTaken, notAllowed, notFound } from '../../input/refusals.js';
import { markDay, openWriter, recordEvent } from '../../punchLog/index.js';
import { countRequests, findRequest, listTeamRequests } from '../../queries/requests.js';
import { changeableMembership, visibleMemberId } from '../common/whoseData.js';
import { applyChanges, openWriterFor, readChange, resolveChanges } from './corrections.js';
import { withPreviews } from './requestPreviews.js';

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

async function refuseNew({ trx, memberId, calendar, now }, date, changes) {
  if (date > addDays(calendar.dateOf(now), 1) && changes.every(({ op }) => op === 'add')) {
    throw new Refusal('future_time', 'That day is still to come.');
  }
  for (const { deviceTime } of changes) refuseFuture(deviceTime, now + CLOCK_TOLERANCE);
  if ((await countRequests(trx, { memberId, state: 'waiting' })) >= MAX_WAITING) {
    throw new Refusal('request_limit', `${MAX_WAITING} of your requests are waiting already.`);
  }
  if ((await countRequests(trx, { memberId, date })) >= MAX_PER_DATE) {
    throw new Refusal('request_limit', `A day takes ${MAX_PER_DATE} requests at most.`);
  }
}

/** Stores a member's request, once however often it is sent, and also if it no longer fits their day. */
export async function askForFix(context, caller, body) {
  const { id = randomUUID() } = body;
  const [date, reason] = [fields.date(body.date), fields.reason(body.reason)];
  const given = (body.changes ?? []).map(readChange);
  const membership = await changeableMembership(context, caller, body.memberId);
  const { id: memberId, orgId } = membership;

  return context.db.transaction().execute(async (trx) => {
    const writer = await openWriterFor(trx, membership, given, context.clock());
    const known = await findRequest(trx, id);
    if (known && known.memberId !== memberId) throw idTaken();
    if (known) return known;

    await refuseNew(writer, date, given);
    const changes = JSON.stringify((await resolveChanges(writer, given)).changes);
    await trx
      .insertInto('requests')
      .values({ id, memberId, orgId, date, reason, changes, state: 'waiting', askedAt: writer.now })
      .execute();
    return recordState(writer, { id, date }, { op: 'request_asked', byMemberId: memberId, reason });
  });
}

/** One's own, or for admins the team's. Those that wait have a `preview`. */
export async function listRequests(context, caller, query) {
  const { membership } = caller;
  const isWholeTeam = isAdmin(membership) && !query.memberId;
  const requests = await listTeamRequests(context.db, membership.orgId, {
    memberId: isWholeTeam ? undefined : await visibleMemberId(context.db, caller, query.memberId),
    date: query.date && fields.date(query.date),
    state: query.state,
  });
  return withPreviews(context, membership.orgId, requests);
}

/** Ends a waiting request with `state`, after `apply`. The same answer again changes nothing. */
const answer = ({ db, clock }, { id, memberId }, { state, by, declineReason = null }, apply) =>
  db.transaction().execute(async (trx) => {
    const writer = await openWriter(trx, memberId, clock());
    const request = await findRequest(trx, id);
    if (request.state === state) return request;
    if (request.state !== 'waiting') {
      throw new Refusal('conflict', `That request has already been ${request.state}.`);
    }
    await apply?.(writer, request);
    await trx
      .updateTable('requests')
      .set({ state, declineReason, answeredAt: writer.now, answeredBy: by.id })
      .where('id', '=', id)
      .execute();
    const cause = { op: `request_${state}`, byMemberId: by.id, reason: declineReason };
    return recordState(writer, request, cause);
  });

async function readTeamRequest({ db }, { orgId }, id) {
  const request = await findRequest(db, id, { orgId });
  if (!request) throw notFound('request');
  return request;
}

export async function approveRequest(context, { membership: by }, id, { seenVersion } = {}) {
  const request = await readTeamRequest(context, by, id);
  if (!mayVouchFor(by, request.memberId)) throw notAllowed();

  async function apply(writer, { changes, reason, memberId }) {
    if (changes.length === 0) return;
    const terms = { by, reason, seenVersion, requestId: id, askedBy: memberId };
    await applyChanges(writer, changes, terms).catch((error) => {
      throw error instanceof Refusal ? new Refusal('conflict', error.message) : error;
    });
  }
  return answer(context, request, { state: 'approved', by }, apply);
}

export async function declineRequest(context, { membership: by }, id, body) {
  const declineReason = fields.reason(body.reason);
  const request = await readTeamRequest(context, by, id);
  return answer(context, request, { state: 'declined', by, declineReason });
}

export async function withdrawRequest(context, caller, id) {
  const request = await findRequest(context.db, id);
  if (!request) throw notFound('request');
  const by = await changeableMembership(context, caller, request.memberId);
  return answer(context, request, { state: 'withdrawn', by });
}

import {
  applyCorrection,
  changesForEarlier,
  changesOf,
  daysOf,
  emptyDay,
  firstDateAffectedBy,
  heldOn,
  idOfChange,
  Refusal,
  replayAsAsked,
  replayLog,
  withMend,
} from '@team-attendance/rules';

import { logOf } from '../sync/crewLogs.js';
import { crewOf, crewOfTap, leadingLogOf } from './crew.js';
import { requestsAlongside } from './crewMends.js';
import { planCrewTap } from './crewPlanning.js';
import { labelsWithin } from './labels.js';

// What a mend would make of the shift that Home shows.

const previewId = (type) => `preview/${type}`;

/** The day that holds a mend, `before` and `after` it. `mend` replays the punches from `since` on with it. */
function outcomeOf({ replay, hours, calendar }, { since, punchId, now }, mend) {
  const affected = firstDateAffectedBy(since, calendar);
  const firstDate = hours.weeklyRuleOn(affected)?.from ?? affected;
  const punches = replay.punches.filter(({ date }) => date >= firstDate);
  const mended = mend(punches, hours);
  const dateIn = (log) => log.find(({ id }) => id === punchId)?.date;
  const dayOn = (date, log) =>
    daysOf(log, hours, now).find((day) => day.date === date) ?? emptyDay(date);
  const date = dateIn(mended.punches);
  return {
    before: dayOn(dateIn(punches) ?? date, replayLog(punches, hours)),
    after: dayOn(date, mended),
  };
}

function askedReplayOf(state, now) {
  const { replay, requests, hours } = leadingLogOf(state, now);
  return replayAsAsked(replay.punches, requests, { hours, now });
}

/** The date of the shift that a change puts its punch in, whether or not it fits there. */
function dateOfChange(state, change, now) {
  const id = idOfChange(change);
  const { punches } = askedReplayOf(state, now);
  const moved = { ...punches.find((punch) => punch.id === id), ...change, id };
  const log = [...punches.filter((punch) => punch.id !== id), moved];
  return replayLog(log, leadingLogOf(state, now).hours).punches.find((punch) => punch.id === id)
    .date;
}

/** The guide's `request`, with the same for each who was with the lead. `askForFix` takes it. */
function withCrew(state, request, now) {
  const { replay } = leadingLogOf(state, now);
  const { withMe } = crewOf(state, now);
  const crewRequests = requestsAlongside(state, { replay, changes: request.changes }, now);
  if (!withMe && crewRequests.length === 0) {
    throw new Refusal('not_allowed_now', 'punch:not_yours');
  }
  return { ...request, crewRequests, withMe };
}

/**
 * What the day's request would make of it with these `changes`: `{request: {date, changes}, before,
 * after}`, and whether it `joins` one that waits.
 */
export function previewRequest(state, changes, now) {
  const { replay, requests } = leadingLogOf(state, now);
  const named = changesOf({ changes });
  const date = dateOfChange(state, named[0], now);
  const joins = heldOn(requests, date, replay.punches).changes.length > 0;
  const all = withMend(requests, { date, changes: named }, replay.punches).changes;

  function mend(punches, hours) {
    try {
      return applyCorrection(punches, all, { hours, now }).replay;
    } catch (error) {
      if (!joins || error.code !== 'conflict') throw error;
      throw new Refusal('conflict', 'request:does_not_fit');
    }
  }
  const subject = { since: Date.parse(named[0].deviceTime), punchId: idOfChange(named[0]), now };
  return {
    ...outcomeOf(leadingLogOf(state, now), subject, mend),
    request: withCrew(state, { date, changes }, now),
    joins,
  };
}

/** `changesForEarlier`, which may also build on a punch that is only asked for so far. */
function changesToAskFor(state, tap, now) {
  const changesIn = (replay) =>
    changesForEarlier(replay, tap, (shift) => labelsWithin(shift, tap, state.profile));
  try {
    return changesIn(leadingLogOf(state, now).replay);
  } catch (error) {
    const changes = changesIn(askedReplayOf(state, now));
    if (!changes) throw error;
    return changes;
  }
}

/**
 * What a tap with an earlier time `at` would make of its day: `{before, after}`, with a `request`
 * where it needs an admin's approval, or else the plan's `memberIds`, `leftOut` and `withMe`.
 * Throws a `Refusal` if it does not fit.
 */
export function previewEarlier(state, tap, now) {
  const changes = !tap.shiftId && changesToAskFor(state, tap, now);
  if (changes) return previewRequest(state, changes, now);
  const { punches: planned, ...people } = planCrewTap(state, tap, { now, newId: previewId });
  const { guideId, withMe } = crewOfTap(state, tap, now);
  const added = planned.filter(({ forMemberId = guideId }) => forMemberId === guideId);
  const subject = { since: tap.at, punchId: added[0].id, now };
  const outcome = outcomeOf(logOf(state, guideId), subject, (punches, hours) =>
    replayLog([...punches, ...added], hours),
  );
  return { ...outcome, ...people, withMe };
}

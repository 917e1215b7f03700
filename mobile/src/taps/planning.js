import {
  applyCorrection,
  changesForEarlier,
  daysOf,
  emptyDay,
  firstDateAffectedBy,
  planTap,
  refusalOfTap,
  replayLog,
  standingToClose,
} from '@team-attendance/rules';

import { ownLogOf } from '../sync/ownLog.js';
import { labelsForTap, labelsWithin } from './labels.js';

/** `planTap` on the engine's state. With a `shiftId`, the tap is the clock-out that this shift lacks. */
export function planOwnTap(state, tap, { now, newId }) {
  const refusal = refusalOfTap(tap.action, state.profile);
  if (refusal) throw refusal;
  const { replay, standing } = ownLogOf(state);
  const from = tap.shiftId ? standingToClose(replay, tap.shiftId, tap.at) : standing;
  return planTap(from, { ...tap, ...labelsForTap(state, tap, now) }, { now, newId });
}

const previewId = (type = 'added') => `preview/${type}`;

/** The day that holds a mend, `before` and `after` it. `mend` replays the punches from `since` on with it. */
function outcomeOf(state, { since, punchId, now }, mend) {
  const { replay, hours, calendar } = ownLogOf(state);
  const firstDate = firstDateAffectedBy(since, calendar);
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

/** What a request for these `changes` would make of its day: `{request: {date, changes}, before, after}`. */
export function previewRequest(state, changes, now) {
  const [{ punchId = previewId(), deviceTime }] = changes;
  const outcome = outcomeOf(
    state,
    { since: Date.parse(deviceTime), punchId, now },
    (punches, hours) => applyCorrection(punches, changes, { hours, now, newId: previewId }).replay,
  );
  return { ...outcome, request: { date: outcome.after.date, changes } };
}

/**
 * What a tap with an earlier time `at` would make of its day: `{before, after}`, with a `request`
 * where it needs an admin's approval. Throws a `Refusal` if it does not fit.
 */
export function previewEarlier(state, tap, now) {
  const labelsAfter = (shift) => labelsWithin(shift, tap, state.profile);
  const changes = !tap.shiftId && changesForEarlier(ownLogOf(state).replay, tap, labelsAfter);
  if (changes) return previewRequest(state, changes, now);
  const added = planOwnTap(state, tap, { now, newId: previewId }).punches;
  return outcomeOf(state, { since: tap.at, punchId: added[0].id, now }, (punches, hours) =>
    replayLog([...punches, ...added], hours),
  );
}

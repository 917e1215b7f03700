import {
  CLOCK_TOLERANCE,
  crewIsFull,
  HOUR,
  idOfShift,
  MAX_CREW,
  MINUTE,
  planTap,
  Refusal,
  refusalOfTap,
  standingToClose,
  STATE_AFTER,
  statusAfter,
  TAPS,
} from '@team-attendance/rules';

import { logOf } from '../sync/crewLogs.js';
import { savedCrewOf } from '../sync/savedCopy.js';
import { actionsBetween } from '../sync/standIns.js';
import { companionsAt, crewOf, crewOfTap, isChosenFor, isOnShift, lastShiftOf } from './crew.js';
import { personOf } from './crewView.js';
import { labelsForTap, labelsWithin } from './labels.js';

// A plan is `{punches, memberIds, leftOut}`. Those left out are people (see `personOf`) with a `reason`.

/** After this long with no signal, someone heard to be on the clock may well have gone home since. */
const HEARSAY_LASTS = 6 * HOUR;

const REASONS = { before_last_punch: 'later_punch', shift_too_long: 'too_long' };

export function refuseLargeCrew(state, memberIds) {
  const others = new Set(memberIds.filter((id) => id !== state.profile.member.id));
  if (others.size > MAX_CREW) throw crewIsFull();
}

const isHearsay = (state, memberId) =>
  Boolean(lastShiftOf(state, memberId)?.steps.at(-1).punch.isStandIn);

const isOldHearsay = (state, memberId, now) =>
  isHearsay(state, memberId) && now - savedCrewOf(state).heardAt > HEARSAY_LASTS;

/** `punchesFor(memberId)` gives one person's punches, or throws the `Refusal` that leaves them out. */
function planForEach(state, memberIds, now, punchesFor) {
  refuseLargeCrew(state, memberIds);
  const plan = { punches: [], memberIds: [], leftOut: [] };
  for (const memberId of memberIds) {
    try {
      // Their own phone's clock is ahead, and the lead's punch must not be dated by it.
      const isAhead =
        isHearsay(state, memberId) &&
        logOf(state, memberId).standing.lastPunchAt > now + CLOCK_TOLERANCE;
      if (isAhead) throw new Refusal('before_last_punch', 'crew:later_punch');
      const whose = memberId !== state.profile.member.id && { forMemberId: memberId };
      plan.punches.push(...punchesFor(memberId).map((punch) => ({ ...punch, ...whose })));
      plan.memberIds.push(memberId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const person = personOf(state, memberId, now);
      plan.leftOut.push({ ...person, reason: REASONS[error.code] ?? person.status, error });
    }
  }
  return plan;
}

/** A plan's refusal stands for the whole tap if it is `isDecisive`, or if nobody is left. */
function settled({ leftOut, ...plan }, isDecisive = () => false) {
  const refused = leftOut.find(isDecisive) ?? (plan.memberIds.length === 0 && leftOut[0]);
  if (refused) throw refused.error;
  return { ...plan, leftOut: leftOut.map(({ error: _error, ...person }) => person) };
}

/** The clock-out that the guide's shift lacks, and with it that of each who was there at that time. */
function planClosing(state, tap, { guideId, now, newId }) {
  const shiftIds = new Map([[guideId, tap.shiftId]]);
  for (const { memberId, shift } of companionsAt(state, tap.at + MINUTE - 1)) {
    if (shift.state !== 'done' && memberId !== guideId) shiftIds.set(memberId, idOfShift(shift));
  }
  return planForEach(state, [...shiftIds.keys()], now, (memberId) => {
    const from = standingToClose(logOf(state, memberId).replay, shiftIds.get(memberId), tap.at);
    return planTap(from, tap, { now, newId }).punches;
  });
}

function planForCrew(state, request, { guideId, companionIds, withMe, now, newId }) {
  const tap = { ...request, ...labelsForTap(state, request, now) };
  const { opensShift, startsTravel } = TAPS[tap.action];
  // A new shift takes nobody along from the one before.
  const goes = (memberId) => !opensShift || isChosenFor(state, memberId, { start: now, now });
  const memberIds = withMe ? [guideId, ...companionIds.filter(goes)] : companionIds;

  return planForEach(state, memberIds, now, (memberId) => {
    const { standing } = logOf(state, memberId);
    if (opensShift && isOldHearsay(state, memberId, now))
      return planTap(null, tap, { now, newId }).punches;
    // Whoever has clocked in already still gets into the van.
    const boards = memberId !== guideId && startsTravel && isOnShift(state, memberId, now);
    return planTap(standing, boards ? { ...tap, action: 'travel_start' } : tap, { now, newId })
      .punches;
  });
}

/**
 * The plan of a tap, for the signed-in member and whoever is with them. With a `shiftId`, it is the
 * clock-out that this shift lacks. Throws a `Refusal` if it does not fit the shift that Home shows.
 */
export function planCrewTap(state, tap, { now, newId }) {
  const refusal = refusalOfTap(tap.action, state.profile);
  if (refusal) throw refusal;
  const crew = { ...crewOfTap(state, tap, now), now, newId };
  const plan = (tap.shiftId ? planClosing : planForCrew)(state, tap, crew);
  return settled(plan, ({ memberId }) => memberId === crew.guideId);
}

/** Clocks out only these people, now or `at` an earlier time. */
export function planLeaving(state, { memberIds, at }, { now, newId }) {
  const clockOut = (memberId) =>
    planTap(logOf(state, memberId).standing, { action: 'clock_out', at }, { now, newId }).punches;
  return settled(planForEach(state, memberIds, now, clockOut));
}

/** The taps that take someone from `standing` into the guide's `shift` at `time`, and along with it. */
function tapsToJoin(standing, shift, { time, profile }) {
  const begun = Math.max(time, shift.start);
  const before = shift.steps.filter((step) => step.time <= begun);
  const labelsAfter = (steps) => labelsWithin({ ...shift, steps }, { action: 'arrive' }, profile);
  const labels = labelsAfter(before);
  const state = STATE_AFTER[before.at(-1).punch.type];
  const actions = actionsBetween(standing?.state ?? 'done', state);
  const isElsewhere =
    state === 'working' && actions.length === 0 && standing.siteId !== labels.siteId;
  return [
    ...(isElsewhere ? ['site_switch'] : actions).map((action) => ({ action, ...labels, at: time })),
    ...shift.steps.slice(before.length).map(({ punch, time: at }, index) => ({
      ...{ action: punch.type, at },
      ...labelsAfter(shift.steps.slice(0, before.length + index + 1)),
    })),
  ];
}

/** `planTap` for several taps in a row. */
function planInTurn(first, taps, { now, newId, hours }) {
  let standing = first;
  return taps.flatMap(({ at, ...tap }) => {
    const { punches } = planTap(standing, { ...tap, at: Math.min(at, now) }, { now, newId });
    const time = Date.parse(punches[0].deviceTime);
    const opened = TAPS[tap.action].opensShift && { start: time, ...hours.limitsOf(time) };
    standing = { ...(opened || standing), state: statusAfter(tap.action), lastPunchAt: time };
    return punches;
  });
}

/**
 * Brings these people to the crew's status and site: now, or `at` an earlier time, with all that the
 * crew has done since. Whoever is there already needs no punch.
 */
export function planJoining(state, { memberIds, at }, { now, newId }) {
  const { guideId, companionIds, isUnderWay } = crewOf(state, now);
  if (!isUnderWay) throw new Refusal('not_allowed_now', 'tap:no_open_shift');
  if (at > now) throw new Refusal('future_time', 'tap:future');
  refuseLargeCrew(state, [...companionIds, ...memberIds]);
  const shift = lastShiftOf(state, guideId);
  const present = Math.max(now, shift.steps.at(-1).time);
  // Times are typed to the minute, so the minute of the guide's clock-in means that very moment.
  const entered = at <= shift.start && shift.start < at + MINUTE ? shift.start : (at ?? present);

  function join(memberId) {
    const { standing, hours } = logOf(state, memberId);
    const isOn = isOnShift(state, memberId, now) && !isOldHearsay(state, memberId, now);
    const time = isOn ? Math.max(entered, standing.lastPunchAt) : entered;
    const taps = tapsToJoin(isOn ? standing : null, shift, { time, profile: state.profile });
    const from = isOldHearsay(state, memberId, now) ? null : standing;
    return planInTurn(from, taps, { now, newId, hours });
  }
  return settled(planForEach(state, memberIds, now, join));
}

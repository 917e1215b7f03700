import { SHIFT_LAPSES_AFTER } from './limits.js';
import { isReplayVerdict, mayEcho, verdictOn } from './makers.js';
import { workedUntilLastPunch } from './segments.js';
import { canContinue, effectOf, PUNCH_TYPES, STATE_AFTER } from './statusFlow.js';

const takesPart = ({ rejectReason }) => !rejectReason || isReplayVerdict(rejectReason);

const inReplayOrder = (a, b) =>
  a.time - b.time ||
  PUNCH_TYPES.indexOf(a.punch.type) - PUNCH_TYPES.indexOf(b.punch.type) ||
  (a.punch.id < b.punch.id ? -1 : 1);

// Not a spread: Node gives each copy that gains a field a shape of its own, and reads it slowly.
const judged = (punch, date, rejectReason) =>
  punch.date === date && punch.rejectReason === rejectReason
    ? punch
    : Object.assign({}, punch, { date, rejectReason });

function groupByInstant(punches) {
  const groups = [];
  const steps = punches.map((punch) => ({ punch, time: Date.parse(punch.deviceTime) }));
  for (const step of steps.sort(inReplayOrder)) {
    if (groups.at(-1)?.[0].time === step.time) groups.at(-1).push(step);
    else groups.push([step]);
  }
  return groups;
}

/** What is left of the week's hours when a shift begins after these `earlier` ones, or null with no weekly rule. */
function weekLeftAfter(earlier, date, hours) {
  const rule = hours.weeklyRuleOn(date);
  if (!rule) return null;
  const last = earlier.at(-1);
  if (!last || last.date < rule.from) return rule.limitMin;
  return Math.max(0, last.weekLeftMin - workedUntilLastPunch(last));
}

/**
 * Replays one member's punches, given in any order, under their `hours` (see `createHours`).
 * Returns `punches` in replay order, with their `date` and `rejectReason` (null when accepted) set on a
 * copy where they differ, and its `shifts` (see shapes.js). Overtime is right only where the punches
 * cover `hours.withWholeWeeks`.
 */
export function replayLog(given, hours) {
  const { calendar } = hours;
  const punches = [];
  const shifts = [];

  function accept({ punch, time }) {
    if (effectOf(punch.type, shifts.at(-1), time) === 'opens') {
      const date = calendar.dateOf(time);
      const weekLeftMin = weekLeftAfter(shifts, date, hours);
      shifts.push({
        date,
        start: time,
        ...hours.limitsOf(time),
        weekLeftMin,
        state: null,
        steps: [],
        echoes: [],
      });
    }
    const shift = shifts.at(-1);
    const accepted = judged(punch, shift.date, null);
    shift.state = STATE_AFTER[punch.type];
    shift.steps.push({ punch: accepted, time });
    punches.push(accepted);
  }

  function reject(step) {
    const { punch, time } = step;
    const shift = shifts.at(-1);
    const reason = takesPart(punch) ? verdictOn(step, shift, hours) : punch.rejectReason;
    const isEcho = reason === 'duplicate' || reason === 'other_version';
    const date = isEcho || canContinue(shift, time) ? shift.date : calendar.dateOf(time);
    const rejected = judged(punch, date, reason);
    if (isEcho) shift.echoes.push({ punch: rejected, time });
    punches.push(rejected);
  }

  const isAllowed = ({ punch, time }) =>
    takesPart(punch) && effectOf(punch.type, shifts.at(-1), time) !== null;

  for (const group of groupByInstant(given)) {
    for (let next = group.findIndex(isAllowed); next >= 0; next = group.findIndex(isAllowed)) {
      accept(group.splice(next, 1)[0]);
    }
    group.forEach(reject);
  }
  return { punches, shifts };
}

/**
 * The first date that a change at `time` can affect. The punches whose `date` is on or after
 * any given date are judged alone just as they are in the whole log, so nothing earlier need be read.
 * The member's `standing`, if given, narrows it for a change after their last accepted punch.
 */
export function firstDateAffectedBy(time, calendar, standing) {
  if (!standing || time <= standing.lastPunchAt) return calendar.dateOf(time - SHIFT_LAPSES_AFTER);
  const isNear = canContinue(standing, time) || mayEcho(standing, standing.lastPunchAt, time);
  return isNear ? standing.date : calendar.dateOf(time);
}

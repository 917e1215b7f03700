import { MINUTE, SHIFT_LAPSES_AFTER } from './limits.js';
import { effectOf, STATE_AFTER } from './statusFlow.js';

// Two people may record one shift. The earlier punch counts; this says what is made of the other.

const REPEATS_WITHIN = 10 * MINUTE;

/** Who made a punch: `member`, `admin` for one that a correction added, or a crew lead's member id. */
export const makerOf = ({ byMemberId, source }) =>
  byMemberId ?? (source === 'correction' ? 'admin' : 'member');

const REPLAY_VERDICTS = ['sequence', 'duplicate', 'other_version'];

/** True for a `rejectReason` that each replay works out afresh. Any other stands. */
export const isReplayVerdict = (rejectReason) => REPLAY_VERDICTS.includes(rejectReason);

/** Whether a punch at `time` can be another maker's record of a shift, even of one that has ended. */
export const mayEcho = ({ start, overdueAt }, lastPunchAt, time) =>
  time - start < SHIFT_LAPSES_AFTER && (time < overdueAt || time - lastPunchAt <= REPEATS_WITHIN);

/** Whether `step` has the type of `other`, another maker's, and comes at most 10 minutes after it. */
export const repeats = (step, other) =>
  step.time >= other.time &&
  step.time - other.time <= REPEATS_WITHIN &&
  step.punch.type === other.punch.type &&
  makerOf(step.punch) !== makerOf(other.punch);

/** Whether a punch would fit had its maker not seen some or all that others did since their own last one. */
function fitsAsItsMakerSawIt({ punch, time }, shift) {
  const isOwn = (step) => makerOf(step.punch) === makerOf(punch);
  const [counted, echo] = [shift.steps.findLast(isOwn), shift.echoes.findLast(isOwn)];
  const own = counted && !(echo?.time > counted.time) ? counted : echo;
  const since = shift.steps
    .slice(shift.steps.indexOf(counted) + 1)
    .filter((step) => !own || step.time >= own.time);
  const after = (step) => step && { ...shift, state: STATE_AFTER[step.punch.type] };
  return [own, ...since].some((step) => effectOf(punch.type, after(step), time) !== null);
}

/** The `rejectReason` of a step that cannot follow the member's latest `shift`, if they have one. */
export function verdictOn(step, shift, hours) {
  if (!shift || !mayEcho(shift, shift.steps.at(-1).time, step.time)) return 'sequence';
  if (!hours.mayRaise('two_versions', shift.date)) return 'sequence';
  if (shift.steps.some((counted) => repeats(step, counted))) return 'duplicate';
  return fitsAsItsMakerSawIt(step, shift) ? 'other_version' : 'sequence';
}

// An admin who adds a break to a day with other breaks has seen them; see corrections.js.
const isSettled = (punch) =>
  makerOf(punch) === 'admin' && punch.acceptedFlags?.includes('two_versions');

/** The counted breaks' first punches where several makers each have a break that no other has. */
export function disputedBreaksIn({ steps, echoes }) {
  const starts = steps.filter(({ punch }) => punch.type === 'break_start');
  if (starts.length < 2) return [];
  const echoed = new Set(
    echoes
      .filter(({ punch }) => punch.type === 'break_start')
      .map(({ time }) => starts.findLast((start) => start.time <= time)),
  );
  const lone = starts
    .filter((start) => !echoed.has(start) && !isSettled(start.punch))
    .map(({ punch }) => punch);
  return new Set(lone.map(makerOf)).size > 1 ? lone : [];
}

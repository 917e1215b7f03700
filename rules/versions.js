import { dayOf, partOn, splitByDate } from './days.js';
import { disputedBreaksIn, makerOf } from './makers.js';
import { replayLog } from './replay.js';

const punchesIn = (steps) => steps.map(({ punch }) => punch);

/** The makers whose records of a shift disagree. */
function disputantsIn(shift) {
  const overruled = shift.echoes.filter(({ punch }) => punch.rejectReason === 'other_version');
  const overruling = overruled.flatMap(
    ({ punch, time }) =>
      shift.steps.findLast((step) => step.time <= time && makerOf(step.punch) !== makerOf(punch)) ??
      [],
  );
  return [...punchesIn([...overruling, ...overruled]), ...disputedBreaksIn(shift)].map(makerOf);
}

/** The start and end of each break that a maker with a disputed break of their own lacks. */
function breaksLackedBy(maker, shift) {
  const disputed = disputedBreaksIn(shift);
  if (!disputed.some((punch) => makerOf(punch) === maker)) return [];
  const counted = punchesIn(shift.steps);
  const isLacked = (punch) => disputed.includes(punch) && makerOf(punch) !== maker;
  return counted.filter(
    (punch, at) => isLacked(punch) || (punch.type === 'break_end' && isLacked(counted[at - 1])),
  );
}

/** The replay of all of a maker's punches, and of those of others that stand in the way of none. */
function replayAsSeenBy(maker, shifts, hours) {
  const isOwn = (punch) => makerOf(punch) === maker;
  const lacked = shifts.flatMap((shift) => breaksLackedBy(maker, shift));
  let kept = shifts
    .flatMap(({ steps, echoes }) => [...punchesIn(steps), ...punchesIn(echoes).filter(isOwn)])
    .filter((punch) => !lacked.includes(punch));
  for (;;) {
    const replay = replayLog(kept, hours);
    const at = replay.punches.findIndex(({ rejectReason }) => rejectReason);
    if (at < 0) return replay;
    const [before, refused] = [replay.punches[at - 1], replay.punches[at]];
    const dropped = isOwn(refused) && before && !isOwn(before) ? before : refused;
    kept = replay.punches.filter((punch) => punch !== dropped);
  }
}

/**
 * What each side says of a `date` that two people recorded differently, or none if they agree:
 * `[{maker, byName, day, changes}]`. `changes` are the correction that keeps that version.
 */
export function versionsOf(punches, date, { hours, now }) {
  const { shifts } = partOn(splitByDate(replayLog(punches, hours)), date);
  const recorded = shifts.flatMap(({ steps, echoes }) => punchesIn([...steps, ...echoes]));
  return [...new Set(shifts.flatMap(disputantsIn))].map((maker) => {
    const replay = replayAsSeenBy(maker, shifts, hours);
    const keptIds = new Set(replay.punches.map(({ id }) => id));
    return {
      maker,
      byName: recorded.findLast((punch) => makerOf(punch) === maker).byName ?? null,
      day: dayOf({ date, ...replay }, hours, now),
      changes: recorded
        .filter(({ id }) => !keptIds.has(id))
        .map(({ id }) => ({ op: 'void', punchId: id })),
    };
  });
}

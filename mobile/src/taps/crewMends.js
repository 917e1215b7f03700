import {
  applyCorrection,
  labelsChangedBy,
  mayRelabel,
  Refusal,
  SEGMENT_OPENERS,
} from '@team-attendance/rules';

import { logOf, madeForOthersOf } from '../sync/crewLogs.js';
import { isStanding } from '../sync/standIns.js';
import { companionsAt } from './crew.js';

// What a change to one shift means for the others who shared it.

/** The ids of the punches for others that `details` should follow, once a `punch` of this `replay` has them. */
export function punchesAlongside(state, { replay, punch, details }) {
  const shift = replay.shifts.findLast(({ steps }) =>
    steps.some((step) => step.punch.id === punch.id),
  );
  if (!shift) return [];
  const from = Date.parse(punch.deviceTime);
  const endsIt = ({ punch: { type }, time }) =>
    time > from && [...SEGMENT_OPENERS, 'clock_out'].includes(type);
  const to = shift.steps.find(endsIt)?.time ?? shift.overdueAt;
  const labels = labelsChangedBy(details, punch);
  // A late comer's clock-in lies within the segment too.
  const isAlongside = (other) =>
    Date.parse(other.deviceTime) >= from &&
    Date.parse(other.deviceTime) < Math.max(to, from + 1) &&
    isStanding(other) &&
    labels.every(
      (label) => mayRelabel(other, label) && (other[label] ?? null) === (punch[label] ?? null),
    );
  return [...madeForOthersOf(state).values()]
    .flat()
    .filter(isAlongside)
    .map(({ id }) => id);
}

/** The same change for another member's `punches`, or none if the lead made no such punch for them. */
function mirrored(change, guidePunches, punches) {
  if (change.op === 'add') return [change];
  const { type, deviceTime } = guidePunches.find(({ id }) => id === change.punchId) ?? {};
  const twin = punches.find(
    (each) => !each.isStandIn && each.type === type && each.deviceTime === deviceTime,
  );
  return twin ? [{ ...change, punchId: twin.id }] : [];
}

/** `[{memberId, date, changes}]`: the guide's `changes` for each companion of that time whose shift they fit. */
export function requestsAlongside(state, { replay, changes }, now) {
  const [first] = changes;
  const moved = replay.punches.find(({ id }) => id === first.punchId);
  const time = Date.parse((moved ?? first).deviceTime);
  return companionsAt(state, time).flatMap(({ memberId, shift }) => {
    const {
      replay: { punches },
      hours,
    } = logOf(state, memberId);
    const [lead, ...rest] = changes.map((change) => mirrored(change, replay.punches, punches));
    if (lead.length === 0) return [];
    const theirs = [...lead, ...rest.flat()];
    let added = 0;
    try {
      applyCorrection(punches, theirs, { hours, now, newId: () => `added/${added++}` });
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
    return [{ memberId, date: shift.date, changes: theirs }];
  });
}

import { makerOf } from './makers.js';
import { SEGMENT_OPENERS } from './statusFlow.js';

/** What a punch that begins a segment says about it. */
export const LABELS = ['siteId', 'vehicleId', 'workType'];

/** Whether a member may change one of the `LABELS` of their punch: not one that an admin has changed. */
export const mayRelabel = (punch, label) =>
  SEGMENT_OPENERS.includes(punch.type) && !punch.heldLabels?.includes(label);

const differsIn = (a, b) => (label) => (a?.[label] ?? null) !== (b[label] ?? null);

/** A punch `after` a correction, with the labels that it changed held. `before` is absent if it was added. */
export function holdChangedLabels(before, after) {
  const changed = LABELS.filter(differsIn(before, after));
  if (changed.length === 0) return after;
  return { ...after, heldLabels: [...new Set([...(after.heldLabels ?? []), ...changed])] };
}

/** The labels that `details` would change on a punch. */
export const labelsChangedBy = (details, punch) =>
  LABELS.filter((label) => details[label] !== undefined).filter(differsIn(details, punch));

/**
 * `punches` once a member has given one of them the labels in `details`. A clock-in with travel is
 * two punches for one trip, so the clock-in follows.
 */
export function applyRelabelling(punches, punchId, details) {
  const target = punches.find(({ id }) => id === punchId);
  const isSameTap = (punch) =>
    target?.type === 'travel_start' &&
    punch.type === 'clock_in' &&
    punch.deviceTime === target.deviceTime &&
    makerOf(punch) === makerOf(target);
  return punches.map((punch) => {
    if (punch !== target && !isSameTap(punch)) return punch;
    const labels = labelsChangedBy(details, punch).filter((label) => mayRelabel(punch, label));
    return labels.reduce((each, label) => ({ ...each, [label]: details[label] }), punch);
  });
}

import { flagKindOf } from './flagKinds.js';

function shiftOf(punch, counted, segments) {
  const openers = new Set(segments.map(({ shiftId }) => shiftId));
  const place = counted.indexOf(punch);
  const first = counted.findLastIndex(({ id }, at) => at <= place && openers.has(id));
  const next = counted.findIndex(({ id }, at) => at > place && openers.has(id));
  return { first: counted[first], last: next < 0 ? counted.at(-1) : counted[next - 1] };
}

/**
 * The `punch` that a cause hangs on, if any, and the `first` and `last` of the span or shift
 * that it is about. The day has its `punches`, in replay order.
 */
export function punchesOfCause({ flag, punchId }, { punches, segments }) {
  const punch = punches.find(({ id }) => id === punchId);
  const { about } = flagKindOf(flag);
  if (!about || !punch || punch.rejectReason) return { punch };
  const counted = punches.filter(({ rejectReason }) => !rejectReason);
  if (about === 'shift') return { punch, ...shiftOf(punch, counted, segments) };
  return { punch, first: counted[counted.indexOf(punch) - 1], last: punch };
}

import { toInstant } from './dates.js';
import { LATE_AFTER, MINUTE } from './limits.js';
import { makerOf } from './makers.js';
import { Refusal } from './refusal.js';

export const UNDO_WINDOW = 2 * MINUTE;

/** When a punch was tapped, by its phone's clock. */
export const tapTimeOf = ({ tappedAt, originalDeviceTime, deviceTime }) =>
  Date.parse(tappedAt ?? originalDeviceTime ?? deviceTime);

const isEntered = ({ tappedAt, deviceTime }) => tappedAt > deviceTime;
const isAtOnce = (first, second) => first.deviceTime === second.deviceTime;
const isEnteredBreak = (start, end) =>
  isEntered(start) && start.tappedAt === (end.tappedAt ?? end.deviceTime);

// What one tap can write together; see `planTap`.
const PAIRS = {
  'clock_in travel_start': isAtOnce,
  'break_end site_switch': isAtOnce,
  'break_start break_end': isEnteredBreak,
};

const isPair = (first, second) => PAIRS[`${first.type} ${second.type}`]?.(first, second);

const isSameTap = (a, b) =>
  makerOf(a) === makerOf(b) && !b.editedBy && (isPair(a, b) || isPair(b, a));

/**
 * What the server decides about taking back a stored punch `now`: `{undoneAt, isLate}`, or a `Refusal`.
 * A given `undoneAt` is on the clock that timed the tap, so that clock may be wrong.
 */
export function judgeUndo(punch, { undoneAt, now }) {
  const arrivedAt = Date.parse(punch.serverTime);
  const tappedAt = undoneAt ? tapTimeOf(punch) : Math.min(tapTimeOf(punch), arrivedAt);
  const time = undoneAt ? Date.parse(undoneAt) : now;
  if (punch.editedBy || time - tappedAt > UNDO_WINDOW) {
    throw new Refusal('conflict', 'tap:too_late_to_undo');
  }
  const isLate = now - Math.min(time, arrivedAt + UNDO_WINDOW) > LATE_AFTER;
  return { undoneAt: toInstant(time), isLate };
}

/** `punches` once the tap that made one of them has been taken back. */
export function undoTap(punches, punchId, { undoneAt, isLate = false }) {
  const target = punches.find(({ id }) => id === punchId);
  const isUndone = (punch) =>
    target && punch.rejectReason !== 'voided' && (punch === target || isSameTap(target, punch));
  const undone = {
    rejectReason: 'voided',
    undoneAt,
    receiptFlags: isLate ? ['late_arrival'] : [],
    acceptedFlags: [],
  };
  return punches.map((punch) => (isUndone(punch) ? { ...punch, ...undone } : punch));
}

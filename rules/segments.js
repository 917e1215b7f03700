import { toInstant } from './dates.js';
import { MINUTE } from './limits.js';
import { isOverdue, SEGMENT_OPENERS } from './statusFlow.js';

/** Each time is cut to the minute before subtracting, so parts always add up to their total. */
export const minutesBetween = (start, end) => Math.floor(end / MINUTE) - Math.floor(start / MINUTE);

export const isRunning = (shift, now) => shift.state !== 'done' && !isOverdue(shift, now);

function countedUntil(shift, now) {
  const lastPunch = shift.steps.at(-1).time;
  return isRunning(shift, now) ? Math.max(now, lastPunch) : lastPunch;
}

function openStretch({ punch, time }, previous) {
  const stretch = {
    opener: punch,
    kind: punch.type === 'travel_start' ? 'travel' : 'work',
    siteId: punch.siteId ?? null,
    sitePunchId: punch.id,
    start: time,
    end: null,
    breaks: [],
  };
  if (punch.type !== 'arrive') return stretch;
  // Travel belongs to the site where it ends; an arrival that names none means the destination.
  if (stretch.siteId) Object.assign(previous, { siteId: stretch.siteId, sitePunchId: punch.id });
  return { ...stretch, siteId: previous.siteId };
}

/** A shift's segments before their minutes are counted: enough to tell each one's `kind` and `siteId`. */
export function stretchesOf({ steps }) {
  const stretches = [];
  for (const step of steps) {
    const { type } = step.punch;
    const current = stretches.at(-1);
    const lastBreak = current?.breaks.at(-1);
    if (lastBreak) lastBreak.end ??= step.time;
    if (type === 'break_start') current.breaks.push({ start: step.time, end: null });
    else if (current && type !== 'break_end') current.end = step.time;
    if (SEGMENT_OPENERS.includes(type)) stretches.push(openStretch(step, current));
  }
  const lasting = stretches.filter(({ start, end }) => start !== end);
  return lasting.length > 0 ? lasting : stretches.slice(-1);
}

const spanOf = ({ start, end }) => ({
  start: toInstant(start),
  end: end === null ? null : toInstant(end),
});

/** The one place where worked minutes are counted. What has no `end` is counted up to `until`. */
export function minutesOfStretch(stretch, until) {
  const minutesIn = ({ start, end }) => minutesBetween(start, end ?? until);
  const breakMin = stretch.breaks.reduce((sum, pause) => sum + minutesIn(pause), 0);
  return { workedMin: minutesIn(stretch) - breakMin, breakMin };
}

function segmentOf(stretch, shiftId, until) {
  return {
    punchId: stretch.opener.id,
    sitePunchId: stretch.sitePunchId,
    shiftId,
    kind: stretch.kind,
    siteId: stretch.siteId,
    vehicleId: stretch.opener.vehicleId ?? null,
    workType: stretch.opener.workType ?? null,
    ...spanOf(stretch),
    ...minutesOfStretch(stretch, until),
    breaks: stretch.breaks.map(spanOf),
    earlyMin: 0,
    overtimeMin: 0,
    clockInFix: null,
    clockOutFix: null,
  };
}

function fixOf({ lat, lng, accuracyM = null, distanceM = null }) {
  return typeof lat === 'number' ? { lat, lng, accuracyM, distanceM } : null;
}

/**
 * A shift's segments. The last has no `end` until the clock-out. What belongs to the whole shift
 * stands on its first (early minutes, the clock-in's fix) and its last (overtime, the clock-out's fix).
 */
export function segmentsOf(shift, hours, now) {
  const { start, steps } = shift;
  const end = countedUntil(shift, now);
  const segments = stretchesOf(shift).map((stretch) => segmentOf(stretch, steps[0].punch.id, end));
  const [first, last] = [segments[0], segments.at(-1)];

  const workedMin = segments.reduce((sum, segment) => sum + segment.workedMin, 0);
  const standard = hours.standardHoursFor(start, end) ?? { start, end };
  const early = minutesBetween(start, Math.min(end, standard.start));
  const overtime = minutesBetween(Math.max(start, standard.end), end);
  first.earlyMin = Math.max(0, Math.min(early, workedMin));
  last.overtimeMin = Math.max(0, Math.min(overtime, workedMin - first.earlyMin));

  first.clockInFix = fixOf(steps[0].punch);
  if (shift.state === 'done') last.clockOutFix = fixOf(steps.at(-1).punch);
  return segments;
}

/** The `kind` and `siteId` of the segment that a clock-in begins or a clock-out ends. A rejected punch has none. */
export function segmentOfPunch({ id, type }, { shifts }) {
  const shift = shifts.findLast(({ steps }) => steps.some(({ punch }) => punch.id === id));
  return shift && stretchesOf(shift).at(type === 'clock_in' ? 0 : -1);
}

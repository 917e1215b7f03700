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

const minutesIn = ({ start, end }, until) => minutesBetween(start, end ?? until);

const isPaid = (pause, until, { paidBreakMinutes }) =>
  paidBreakMinutes > 0 && minutesIn(pause, until) <= paidBreakMinutes;

/**
 * The one place where worked minutes are counted, for a stretch of `shift`. What has no `end` is
 * counted up to `until`.
 */
export function minutesOfStretch(stretch, until, shift) {
  let [breakMin, paidBreakMin] = [0, 0];
  for (const pause of stretch.breaks) {
    if (isPaid(pause, until, shift)) paidBreakMin += minutesIn(pause, until);
    else breakMin += minutesIn(pause, until);
  }
  return { workedMin: minutesIn(stretch, until) - breakMin, breakMin, paidBreakMin };
}

export function workedUntilLastPunch(shift) {
  const until = shift.steps.at(-1).time;
  const workedIn = (stretch) => minutesOfStretch(stretch, until, shift).workedMin;
  return stretchesOf(shift).reduce((sum, stretch) => sum + workedIn(stretch), 0);
}

function segmentOf(stretch, shift, until) {
  return {
    punchId: stretch.opener.id,
    sitePunchId: stretch.sitePunchId,
    shiftId: shift.steps[0].punch.id,
    kind: stretch.kind,
    siteId: stretch.siteId,
    vehicleId: stretch.opener.vehicleId ?? null,
    workType: stretch.opener.workType ?? null,
    ...spanOf(stretch),
    ...minutesOfStretch(stretch, until, shift),
    breaks: stretch.breaks.map((pause) =>
      isPaid(pause, until, shift) ? { ...spanOf(pause), isPaid: true } : spanOf(pause),
    ),
    earlyMin: 0,
    overtimeMin: 0,
    clockInFix: null,
    clockOutFix: null,
    ...(stretch.opener.byName && { byName: stretch.opener.byName }),
  };
}

function fixOf({ lat, lng, accuracyM = null, distanceM = null, byName }) {
  return typeof lat === 'number'
    ? { lat, lng, accuracyM, distanceM, ...(byName && { byName }) }
    : null;
}

function markOutsideStandard(segments, { start, end }, hours) {
  const [first, last] = [segments[0], segments.at(-1)];
  const workedMin = segments.reduce((sum, segment) => sum + segment.workedMin, 0);
  const standard = hours.standardHoursFor(start, end) ?? { start, end };
  const early = minutesBetween(start, Math.min(end, standard.start));
  const overtime = minutesBetween(Math.max(start, standard.end), end);
  first.earlyMin = Math.max(0, Math.min(early, workedMin));
  last.overtimeMin = Math.max(0, Math.min(overtime, workedMin - first.earlyMin));
}

function markPastWeeklyLimit(segments, leftMin) {
  for (const segment of segments) {
    segment.overtimeMin = Math.max(0, segment.workedMin - leftMin);
    leftMin = Math.max(0, leftMin - segment.workedMin);
  }
}

/**
 * A shift's segments. The last has no `end` until the clock-out. What belongs to the whole shift
 * stands on its first (early minutes, the clock-in's fix) and its last (overtime, the clock-out's fix).
 * Overtime by the week stands on the segments in which it falls.
 */
export function segmentsOf(shift, hours, now) {
  const { start, steps } = shift;
  const end = countedUntil(shift, now);
  const segments = stretchesOf(shift).map((stretch) => segmentOf(stretch, shift, end));
  if (shift.weekLeftMin === null) markOutsideStandard(segments, { start, end }, hours);
  else markPastWeeklyLimit(segments, shift.weekLeftMin);

  segments[0].clockInFix = fixOf(steps[0].punch);
  if (shift.state === 'done') segments.at(-1).clockOutFix = fixOf(steps.at(-1).punch);
  return segments;
}

/** The `kind` and `siteId` of the segment that a clock-in begins or a clock-out ends. A rejected punch has none. */
export function segmentOfPunch({ id, type }, { shifts }) {
  const shift = shifts.findLast(({ steps }) => steps.some(({ punch }) => punch.id === id));
  return shift && stretchesOf(shift).at(type === 'clock_in' ? 0 : -1);
}

import {
  applyCorrection,
  daysOf,
  emptyDay,
  minutesBetween,
  Refusal,
  replayLog,
  SEGMENT_OPENERS,
} from '@team-attendance/rules';

import { formatDateTime } from '../../words/format';

export const idOfChange = (change) => change.punchId ?? change.id;

function isDone({ op, deviceTime, siteId }, punch) {
  if (op === 'void') return punch.rejectReason === 'voided';
  const hasTime = deviceTime === undefined || deviceTime === punch.deviceTime;
  const hasSite = siteId === undefined || siteId === punch.siteId;
  return hasTime && hasSite && !punch.rejectReason;
}

/** The changes that `punches` do not show yet. An add that has arrived is from then on an edit. */
export const outstandingChanges = (changes, punches) =>
  changes.flatMap((change) => {
    const punch = punches.find(({ id }) => id === idOfChange(change));
    if (!punch || (change.op === 'add' && change.type !== punch.type)) return [change];
    if (isDone(change, punch)) return [];
    const { id, deviceTime, siteId } = change;
    return [change.op === 'add' ? { op: 'edit', punchId: id, deviceTime, siteId } : change];
  });

/** The day's punches and the added ones, each as `{saved, change, punch}`, in their new order. */
function draftRows(saved, changes, corrected) {
  const added = changes.filter(({ op, id }) => op === 'add' && !saved.some((p) => p.id === id));
  return [...saved, ...added]
    .map((base) => {
      const change = changes.find((each) => idOfChange(each) === base.id);
      const { op, ...entered } = change ?? {};
      const punch = corrected?.find(({ id }) => id === base.id) ?? {
        ...base,
        ...entered,
        ...(op && { rejectReason: op === 'void' ? 'voided' : null }),
      };
      return { saved: op === 'add' ? null : base, change, punch };
    })
    .sort((a, b) => a.punch.deviceTime.localeCompare(b.punch.deviceTime));
}

const summaryOf = ({ workedMin, breakMin, earlyMin, overtimeMin, sites }) =>
  JSON.stringify([workedMin, breakMin, earlyMin, overtimeMin, sites]);

/** `{before, after}` for `date`, and then for any other day whose totals would move. */
function comparedDays(date, daysBefore, daysAfter) {
  const dates = new Set([date, ...[...daysBefore, ...daysAfter].map((day) => day.date)]);
  const dayIn = (days, wanted) => days.find((day) => day.date === wanted) ?? emptyDay(wanted);
  return [...dates]
    .map((each) => ({ before: dayIn(daysBefore, each), after: dayIn(daysAfter, each) }))
    .filter(({ before, after }) => before.date === date || summaryOf(before) !== summaryOf(after));
}

/** What saving `changes` would do: `{rows, days}`, or `{rows, conflict}` with the server's words. */
export function previewCorrection(punches, changes, { date, hours, now }) {
  const before = replayLog(punches, hours);
  const saved = before.punches.filter((punch) => punch.date === date);
  try {
    const left = outstandingChanges(changes, punches);
    const { replay } = applyCorrection(punches, left, { hours, now });
    return {
      rows: draftRows(saved, changes, replay.punches),
      days: comparedDays(date, daysOf(before, hours, now), daysOf(replay, hours, now)),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { rows: draftRows(saved, changes), conflict: error.message };
  }
}

/** The edit that gives a saved punch the time and site entered for it, or null if it has them. */
export function editOf(saved, { deviceTime, siteId }) {
  // Times are typed to the minute, and an untouched one keeps its seconds.
  const hasMoved = minutesBetween(Date.parse(saved.deviceTime), Date.parse(deviceTime)) !== 0;
  const hasNewSite = SEGMENT_OPENERS.includes(saved.type) && siteId !== saved.siteId;
  const rejoins = ['future', 'inactive'].includes(saved.rejectReason);
  if (!hasMoved && !hasNewSite && !rejoins) return null;
  return {
    op: 'edit',
    punchId: saved.id,
    ...(hasMoved && { deviceTime }),
    ...((hasNewSite || rejoins) && { siteId }),
  };
}

const USUAL_NEXT = { break_start: 'break_end', travel_start: 'arrive', clock_out: 'clock_in' };

/** The kind of punch that an admin most likely wants to add after `rows`. */
export function likelyNextType(rows) {
  const last = rows.findLast(({ punch }) => !punch.rejectReason)?.punch;
  return last ? (USUAL_NEXT[last.type] ?? 'clock_out') : 'clock_in';
}

/** How to start adding the clock-out that a day is flagged for, or null if none is missing. */
export function missingClockOut({ causes, segments }, calendar) {
  const cause = causes.find(({ flag }) => flag === 'missing_clock_out');
  if (!cause) return null;
  const { start, breaks } = segments.findLast(({ shiftId }) => shiftId === cause.punchId);
  const lastPunchAt = breaks.at(-1)?.end ?? breaks.at(-1)?.start ?? start;
  return {
    type: 'clock_out',
    date: calendar.dateOf(Date.parse(lastPunchAt)),
    detail: `The shift's last punch was on ${formatDateTime(lastPunchAt, calendar)}.`,
  };
}

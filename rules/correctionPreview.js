import { applyCorrection } from './corrections.js';
import { addDays } from './dates.js';
import { daysOf, emptyDay } from './days.js';
import { Refusal } from './refusal.js';
import { replayLog } from './replay.js';

// A shift lasts 48 hours at most, so a change reaches no further than this either way.
const REACH_DAYS = 3;

/** The ranges of dates whose punches a preview of these changes to `date` needs. None overlap. */
export function rangesToPreview(date, changes, { calendar, withWholeWeeks }) {
  const timed = changes.filter(({ deviceTime }) => deviceTime);
  const dates = [date, ...timed.map(({ deviceTime }) => calendar.dateOf(Date.parse(deviceTime)))];
  const ranges = [];
  for (const each of dates.sort()) {
    const reach = { from: addDays(each, -REACH_DAYS), to: addDays(each, REACH_DAYS) };
    const { from, to } = withWholeWeeks(reach);
    if (ranges.at(-1)?.to >= from) ranges.at(-1).to = to;
    else ranges.push({ from, to });
  }
  return ranges;
}

/** The newest version among punches: what a correction gives as its `seenVersion`. */
export const newestVersionOf = (punches) =>
  punches.reduce((newest, { version = 0 }) => Math.max(newest, version), 0);

const totalsIn = ({ workedMin, breakMin, earlyMin, overtimeMin, sites }) =>
  JSON.stringify([workedMin, breakMin, earlyMin, overtimeMin, sites]);

/** `{before, after}` for `date`, and then for any other day whose totals would move. */
function comparedDays(date, daysBefore, daysAfter) {
  const dates = new Set([date, ...[...daysBefore, ...daysAfter].map((day) => day.date)]);
  const dayIn = (days, wanted) => days.find((day) => day.date === wanted) ?? emptyDay(wanted);
  return [...dates]
    .map((each) => ({ before: dayIn(daysBefore, each), after: dayIn(daysAfter, each) }))
    .filter(({ before, after }) => before.date === date || totalsIn(before) !== totalsIn(after));
}

/** What `applyCorrection` would do to `date`: its result and `days`, or the `conflict`, a `Refusal`. */
export function compareCorrection(punches, changes, { date, ...terms }) {
  const { hours, now } = terms;
  try {
    const correction = applyCorrection(punches, changes, terms);
    const [before, after] = [replayLog(punches, hours), correction.replay].map((replay) =>
      daysOf(replay, hours, now),
    );
    return { ...correction, days: comparedDays(date, before, after) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { conflict: error };
  }
}

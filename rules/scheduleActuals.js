import { daysBetween } from './dates.js';
import { DAY } from './limits.js';
import { tagKeyOf } from './schedule.js';

/** Work that lies further than this from an item's plan, and from the rest of its work, is not its. */
const MAX_PAUSE_DAYS = 14;

const dayNumberOf = (date) => Date.parse(date) / DAY;
const gapTo = (day, from, to) => Math.max(0, from - day, day - to);

/** An item in day numbers: planned from `start` to `end`, and so far worked from `first` to `last`. */
const runOf = ({ startDate, endDate, actual }) => ({
  start: dayNumberOf(startDate),
  end: dayNumberOf(endDate),
  first: actual ? dayNumberOf(actual.firstDate) : Infinity,
  last: actual ? dayNumberOf(actual.lastDate) : -Infinity,
  actual: actual ?? null,
});

const reaches = ({ start, end, first, last }, day) =>
  gapTo(day, Math.min(start, first), Math.max(end, last)) <= MAX_PAUSE_DAYS;

// Midway between two plans, a day is the earlier one running late. Inside two, it is the later one's.
function nearestOf(runs, day) {
  const gapOf = ({ start, end }) => gapTo(day, start, end);
  const rankOf = ({ start }) => (start > day ? Infinity : day - start);
  return runs.reduce((best, run) =>
    (gapOf(run) - gapOf(best) || rankOf(run) - rankOf(best)) < 0 ? run : best,
  );
}

/** Gives `date` to the nearest of the `runs` that reach it. False if none does. */
function credit(runs, date) {
  const day = dayNumberOf(date);
  const near = runs.filter((run) => reaches(run, day));
  if (near.length === 0) return false;
  if (near.some(({ first, last }) => first <= day && day <= last)) return true;
  const run = nearestOf(near, day);
  run.actual = {
    firstDate: day < run.first ? date : run.actual.firstDate,
    lastDate: day > run.last ? date : run.actual.lastDate,
  };
  [run.first, run.last] = [Math.min(run.first, day), Math.max(run.last, day)];
  return true;
}

/**
 * `items`, each with the `actual` span of the run of work around its planned dates, or null. `work`
 * is `[{siteId, workType, date}]`, and adds to any span that an item has already. A day goes to an
 * item of its work type or, where none is near, to one that has it among its `otherNames`.
 */
export function withWork(items, work) {
  const runs = items.map(runOf);
  const tags = new Map();
  const tagAt = (siteId, name) => {
    const key = siteId + tagKeyOf(name);
    return tags.get(key) ?? tags.set(key, { named: [], renamed: [] }).get(key);
  };
  items.forEach(({ siteId, workType, otherNames = [] }, at) => {
    tagAt(siteId, workType).named.push(runs[at]);
    for (const name of otherNames) tagAt(siteId, name).renamed.push(runs[at]);
  });

  const spelled = new Map();
  const isLeft = ({ siteId, workType, date }) => {
    const key = siteId + workType;
    const tag = spelled.get(key) ?? spelled.set(key, tagAt(siteId, workType)).get(key);
    return !credit(tag.named, date) && !credit(tag.renamed, date);
  };
  const inOrder = [...work].sort((a, b) => (a.date > b.date) - (a.date < b.date));
  // Forwards, each run grows at its end; backwards, at its start.
  inOrder.filter(isLeft).reverse().forEach(isLeft);

  return items.map(({ otherNames, ...item }, at) => ({ ...item, actual: runs[at].actual }));
}

/** Days that the tagged work has run past the planned end. */
export const overrunDaysOf = ({ actual, endDate }) =>
  actual ? Math.max(0, daysBetween(endDate, actual.lastDate)) : 0;

/**
 * 'overrun', 'ahead' or 'on_time'; null before any tagged day. Work is ahead when it was done
 * before its planned end or, while it goes on, when it began before its planned start.
 */
export function progressOf(item) {
  const { actual, status, startDate, endDate } = item;
  if (!actual) return null;
  if (overrunDaysOf(item) > 0) return 'overrun';
  const isAhead = status === 'done' ? actual.lastDate < endDate : actual.firstDate < startDate;
  return isAhead ? 'ahead' : 'on_time';
}

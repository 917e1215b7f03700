import { addDays, isDate } from './dates.js';
import { fields, lineField, refuseInput } from './fields.js';
import { MAX_NAME_LENGTH } from './limits.js';
import { cleanNumber, foldForSearch } from './text.js';

/** No status is green or red, which belong to the actual bars. White text passes 4.5:1 on each. */
export const SCHEDULE_STATUSES = {
  planned: { color: '#64748B' },
  in_progress: { color: '#2563EB' },
  done: { color: '#0B2253' },
  delayed: { color: '#B45309' },
};

/** The marks that the app offers for an item's `color`. The API takes any. */
export const MARK_COLORS = {
  teal: '#0F766E',
  purple: '#7E22CE',
  pink: '#DB2777',
};

export const MAX_ITEMS_PER_SITE = 500;
export const MAX_SCHEDULE_ITEMS = 5000;

const MAX_SHIFT_DAYS = 365;
const MAX_SORT_ORDER = 1_000_000_000;
const COPY_SUFFIX = ' (copy)';

function shiftDays(typed) {
  const text = cleanNumber(typed);
  const isValid = /^[+-]?\d+$/.test(text) && Math.abs(Number(text)) <= MAX_SHIFT_DAYS;
  if (!isValid) refuseInput('schedule:bad_shift', { max: MAX_SHIFT_DAYS });
  return Number(text);
}

function color(typed) {
  if (typed === null || /^#[0-9a-f]{6}$/i.test(typed)) return typed;
  return refuseInput('schedule:bad_color');
}

function status(typed) {
  if (Object.hasOwn(SCHEDULE_STATUSES, typed)) return typed;
  return refuseInput('schedule:bad_status', {
    statuses: Object.keys(SCHEDULE_STATUSES).join(', '),
  });
}

export const scheduleFields = {
  workType: lineField('plannedWork'),
  startDate: fields.date,
  endDate: fields.date,
  status,
  color,
  sortOrder: (order) =>
    Math.abs(order) <= MAX_SORT_ORDER ? order : refuseInput('schedule:bad_order'),
  shiftDays,
};

export function checkPlannedDates({ startDate, endDate }) {
  if (endDate < startDate) refuseInput('schedule:backwards');
}

export function shiftedDates(item, days) {
  const [startDate, endDate] = [addDays(item.startDate, days), addDays(item.endDate, days)];
  if (!isDate(startDate) || !isDate(endDate)) {
    refuseInput('schedule:off_calendar', { workType: item.workType });
  }
  return { startDate, endDate };
}

/** A long name is cut, so that the copy can still be edited and used as a tag. */
export const copyNameOf = (workType) =>
  [...workType]
    .slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length)
    .join('')
    .trimEnd() + COPY_SUFFIX;

/** The tag that an item's work type stands for: a copy's is its original's. */
export const tagOf = (workType) => workType.replace(/( \(copy\))+$/i, '');

/** The same for all the ways of writing one tag. */
export const tagKeyOf = (workType) => foldForSearch(tagOf(workType));

/** One site's items by work type, whatever its case, accents or width: a Map in `sortOrder`. */
export function groupByWorkType(items) {
  const groups = new Map();
  const inOrder = (a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1);
  for (const item of [...items].sort(inOrder)) {
    const key = tagKeyOf(item.workType);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

import { addDays, daysBetween } from './dates.js';
import { groupByWorkType, SCHEDULE_STATUSES } from './schedule.js';

// The app's chart and the exported one are both drawn from these.

const ON_PLAN = { color: '#15803D', isThin: true };
const PAST_PLAN = { color: '#DC2626', isThin: true };

export const CHART_LEGEND = { ...SCHEDULE_STATUSES, actual: ON_PLAN, overrun: PAST_PLAN };

const MARGIN_DAYS = 7;
const LEAD_DAYS = 2;
// One mistyped year must not make a chart too wide to draw.
const MAX_REACH_DAYS = 3650;

const earliest = (dates) => dates.reduce((a, b) => (a < b ? a : b));
const latest = (dates) => dates.reduce((a, b) => (a > b ? a : b));

/** The part of `from` to `to` inside `window`, as a list of one bar or none. */
function barIn(window, from, to, { color }) {
  const [first, last] = [latest([from, window.from]), earliest([to, window.to])];
  if (first > last) return [];
  return [{ column: daysBetween(window.from, first), days: daysBetween(first, last) + 1, color }];
}

/** `{planned, actual}`: lists of `{column, days, color}`, where column 0 is the window's first date. */
export function barsOf({ startDate, endDate, status, actual }, window) {
  const planned = barIn(window, startDate, endDate, SCHEDULE_STATUSES[status]);
  if (!actual) return { planned, actual: [] };
  const { firstDate, lastDate } = actual;
  return {
    planned,
    actual: [
      ...barIn(window, firstDate, earliest([lastDate, endDate]), ON_PLAN),
      ...barIn(window, latest([firstDate, addDays(endDate, 1)]), lastDate, PAST_PLAN),
    ],
  };
}

export const showsIn = ({ startDate, endDate, actual }, { from, to }) =>
  (startDate <= to && endDate >= from) ||
  (Boolean(actual) && actual.firstDate <= to && actual.lastDate >= from);

/** A window that holds today and every bar, with a margin. */
export function windowAround(items, today) {
  const dates = items
    .flatMap(({ startDate, endDate, actual }) => [
      startDate,
      endDate,
      ...Object.values(actual ?? {}),
    ])
    .concat(today);
  return {
    from: addDays(latest([earliest(dates), addDays(today, -MAX_REACH_DAYS)]), -MARGIN_DAYS),
    to: addDays(earliest([latest(dates), addDays(today, MAX_REACH_DAYS)]), MARGIN_DAYS),
  };
}

/** The first date on screen: just before today, unless that week has no bar in it to see. */
export function openingDateOf(items, window, today) {
  const week = { from: today, to: addDays(today, 6) };
  const starts = items.map(({ startDate }) => startDate).sort();
  const isBusy = today <= window.to && items.some((item) => showsIn(item, week));
  const date = isBusy ? today : (starts.find((start) => start > today) ?? starts.at(-1));
  return latest([addDays(date, -LEAD_DAYS), window.from]);
}

/** `[{site, items}]` for the `sites` that have any. Items of one work type lie together, by date. */
export function chartGroupsOf(sites, items) {
  const bySite = new Map(sites.map(({ id }) => [id, []]));
  for (const item of items) bySite.get(item.siteId)?.push(item);
  const inRows = (ofSite) =>
    [...groupByWorkType(ofSite).values()].flatMap((group) =>
      group.sort((a, b) => daysBetween(b.startDate, a.startDate)),
    );
  return sites
    .map((site) => ({ site, items: inRows(bySite.get(site.id)) }))
    .filter((group) => group.items.length > 0);
}

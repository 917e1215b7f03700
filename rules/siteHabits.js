import { daysBetween } from './dates.js';
import { distanceBetween, hasPosition } from './distance.js';
import { MINUTE } from './limits.js';
import { stretchesOf } from './segments.js';
import { isOnTheClock } from './statusFlow.js';

// What a member's own recent shifts (see `replayLog`) say about where they work. These only
// suggest: none of them changes a punch.

const LAST = Number.MAX_SAFE_INTEGER;
const VOTES = 3;
const LIKELY_SITES = 3;
const FIX_STAYS_FRESH = 10 * MINUTE;
const AT_SITE_M = 200;
const CLEAR_MARGIN_M = 50;

/** `[{date, starts, visits}]` in date order: the site at which each shift began, and every site in turn. */
function roundsOf(shifts, usableId) {
  const rounds = [];
  for (const shift of shifts) {
    const siteIds = stretchesOf(shift).flatMap(({ siteId }) => usableId(siteId) ?? []);
    if (siteIds.length === 0) continue;
    if (rounds.at(-1)?.date !== shift.date)
      rounds.push({ date: shift.date, starts: [], visits: [] });
    const { starts, visits } = rounds.at(-1);
    starts.push(siteIds[0]);
    for (const siteId of siteIds) if (siteId !== visits.at(-1)) visits.push(siteId);
  }
  return rounds;
}

const timesIn = (list, value) => list.filter((each) => each === value).length;

/** Of the last few, the one that comes most often. Among equals, the latest. */
function commonest(siteIds) {
  const last = siteIds.slice(-VOTES).reverse();
  const votesFor = (siteId) => timesIn(last, siteId);
  return last.reduce((best, each) => (votesFor(each) > votesFor(best) ? each : best), last[0]);
}

/** The weekday's usual start, unless that was only where every day of that week began. */
function startOfWeekday(starts, isOfWeekday) {
  const ofWeekday = starts.filter(isOfWeekday);
  const siteId = commonest(ofWeekday.map((start) => start.siteId));
  if (!siteId) return undefined;
  const last = ofWeekday.findLast((start) => start.siteId === siteId);
  const week = starts.filter(({ date }) => date <= last.date && daysBetween(date, last.date) < 7);
  return week.length >= VOTES && week.every((start) => start.siteId === siteId)
    ? undefined
    : siteId;
}

/** What followed the `nth` time that a site came in `siteIds`, or its last if it came less often. */
function siteAfter(siteIds, siteId, nth) {
  const places = siteIds.flatMap((each, place) => (each === siteId ? [place] : []));
  return siteIds[(places[nth - 1] ?? places.at(-1)) + 1];
}

const routeOf = ({ visits }) => visits.join();
const timesDriven = (round, rounds) => timesIn(rounds.map(routeOf), routeOf(round));

const leavesOutStops = ({ visits }, whole) =>
  visits.length < whole.visits.length &&
  whole.visits.reduce((met, siteId) => met + (siteId === visits[met]), 0) === visits.length;

/** The rounds of `date`'s weekday, but for one that only skipped part of the daily round, once. */
function weekdayRoundsOf(past, date) {
  const weekdays = past.filter((round) => daysBetween(round.date, date) % 7 === 0);
  const lastWeek = past.filter((round) => daysBetween(round.date, date) <= 7);
  const daily = lastWeek.findLast((round) => timesDriven(round, lastWeek) >= VOTES);
  const isSlip = (round) => leavesOutStops(round, daily) && timesDriven(round, weekdays) === 1;
  return daily ? weekdays.filter((round) => !isSlip(round)) : weekdays;
}

/**
 * A member's habits as they bear on `date`. `usableId(siteId)` gives the id under which a site of
 * the log can be chosen now, or null, as for an archived one.
 */
export function siteHabitsOf(shifts, date, usableId) {
  const rounds = roundsOf(shifts, usableId);
  const past = rounds.filter((round) => round.date < date);
  const today = rounds.find((round) => round.date === date) ?? { starts: [], visits: [] };
  const weekdays = weekdayRoundsOf(past, date);

  /** The most recently used first. */
  const recent = [...new Set(rounds.flatMap(({ visits }) => visits).reverse())];

  /** Where the date's next shift usually begins, or null. */
  function usualStart() {
    const last = today.starts.at(-1);
    // A later shift is compared with those that followed the same site.
    const startOf = ({ starts }) =>
      last ? siteAfter(starts, last, timesIn(today.starts, last)) : starts[0];
    const starts = past
      .map((round) => ({ date: round.date, siteId: startOf(round) }))
      .filter(({ siteId }) => siteId);
    const isOfWeekday = (start) => weekdays.some((round) => round.date === start.date);
    const ofLate = commonest(starts.map((start) => start.siteId));
    return startOfWeekday(starts, isOfWeekday) ?? ofLate ?? recent[0] ?? null;
  }

  function nextAmong(earlier, siteId) {
    const nth = timesIn(today.visits, siteId);
    return commonest(earlier.flatMap(({ visits }) => siteAfter(visits, siteId, nth) ?? []));
  }

  /** Up to three sites that usually follow `siteId`, the likeliest first. */
  function likelyNext(siteId) {
    const stillToVisit = weekdays.at(-1)?.visits.filter((each) => !today.visits.includes(each));
    const guesses = [nextAmong(weekdays, siteId), nextAmong(past, siteId), ...(stillToVisit ?? [])];
    return [...new Set(guesses)].filter((each) => each && each !== siteId).slice(0, LIKELY_SITES);
  }

  return { recent, usualStart, likelyNext };
}

/** The ids of the `likely` and the `recent` sites of a member of this status (see `statusAt`). */
export function suggestionsFor(shifts, { status, date, siteId }, usableId) {
  const { recent, usualStart, likelyNext } = siteHabitsOf(shifts, date, usableId);
  const present = usableId(siteId);
  const destination = status === 'traveling' ? [present] : [];
  const next = isOnTheClock({ status }) ? likelyNext(present ?? recent[0]) : [usualStart()];
  return { likely: [...new Set([...destination, ...next])].filter(Boolean), recent };
}

/** `sites` with those of these `ids` first, in that order. */
function ledBy(ids, sites) {
  const places = new Map([...new Set(ids)].map((id, place) => [id, place]));
  const placeOf = ({ id }) => places.get(id) ?? LAST;
  return [...sites].sort((a, b) => placeOf(a) - placeOf(b));
}

/** Sites with a pin change places with each other, the nearest first. The others stay where they are. */
function nearestFirst(sites) {
  const isMeasured = ({ distanceM }) => typeof distanceM === 'number';
  const measured = sites.filter(isMeasured).sort((a, b) => a.distanceM - b.distanceM);
  let next = 0;
  return sites.map((site) => (isMeasured(site) ? measured[next++] : site));
}

/**
 * `sites` in the order of a picker: the `likely` ones (see `suggestionsFor`), then the `recent`, or
 * with a fresh `fix` the nearest, each with its `distanceM`. The fix tells where a member was, so
 * a site at it leads only if they are not `movingOn`. The site of `leftId` comes last.
 */
export function pickerOrderOf(sites, { likely, recent, fix, movingOn, leftId }) {
  let ordered = ledBy([...likely, ...recent], sites);
  if (fix) {
    ordered = nearestFirst(
      ordered.map((site) => ({ ...site, distanceM: distanceBetween(fix, site) })),
    );
    const here = ordered.filter(({ distanceM }) => (distanceM ?? LAST) <= AT_SITE_M);
    ordered = ledBy(movingOn ? likely : here.map(({ id }) => id), ordered);
  }
  return ordered.sort((a, b) => (a.id === leftId) - (b.id === leftId));
}

/** The last clock-in or clock-out, if it has a fix, was just now and the member has not moved on since. */
export function freshFixOf(shifts, now) {
  const last = shifts.at(-1)?.steps.findLast(({ punch }) => !punch.type.startsWith('break_'));
  return hasPosition(last?.punch) && now - last.time < FIX_STAYS_FRESH ? last.punch : null;
}

/** The one active site that a fix `{lat, lng, accuracyM}` is clearly at, or null. */
export function siteAtFix(fix, sites) {
  const accuracyM = fix?.accuracyM ?? 0;
  if (!hasPosition(fix) || accuracyM > AT_SITE_M) return null;
  const [nearest, next] = sites
    .filter((site) => !site.archived && hasPosition(site))
    .map((site) => ({ site, metres: distanceBetween(fix, site) }))
    .sort((a, b) => a.metres - b.metres);
  if (!nearest || nearest.metres > AT_SITE_M) return null;
  const isClear = !next || next.metres - nearest.metres > 2 * accuracyM + CLEAR_MARGIN_M;
  return isClear ? nearest.site : null;
}

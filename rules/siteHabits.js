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

/** Of the last few, the one that comes most often. Among equals, the latest. */
function commonest(siteIds) {
  const last = siteIds.slice(-VOTES).reverse();
  const votesFor = (siteId) => last.filter((each) => each === siteId).length;
  return last.reduce((best, each) => (votesFor(each) > votesFor(best) ? each : best), last[0]);
}

/** The weekday's usual start, unless that was only where every day of that week began. */
function startOfWeekday(starts, isSameWeekday) {
  const ofWeekday = starts.filter(isSameWeekday);
  const siteId = commonest(ofWeekday.map((start) => start.siteId));
  if (!siteId) return undefined;
  const last = ofWeekday.findLast((start) => start.siteId === siteId);
  const week = starts.filter(({ date }) => date <= last.date && daysBetween(date, last.date) < 7);
  return week.length >= VOTES && week.every((start) => start.siteId === siteId)
    ? undefined
    : siteId;
}

/** Where a round went after its `nth` visit to a site, or after its last if it made fewer. */
function siteAfter({ visits }, siteId, nth) {
  const places = visits.flatMap((each, place) => (each === siteId ? [place] : []));
  return visits[(places[nth - 1] ?? places.at(-1)) + 1];
}

/**
 * A member's habits as they bear on `date`. `usableId(siteId)` gives the id under which a site of
 * the log can be chosen now, or null, as for an archived one.
 */
export function siteHabitsOf(shifts, date, usableId) {
  const rounds = roundsOf(shifts, usableId);
  const past = rounds.filter((round) => round.date < date);
  const today = rounds.find((round) => round.date === date) ?? { starts: [], visits: [] };
  const isSameWeekday = (round) => daysBetween(round.date, date) % 7 === 0;

  /** The most recently used first. */
  const recent = [...new Set(rounds.flatMap(({ visits }) => visits).reverse())];

  /** Where the date's next shift usually begins, or null. */
  function usualStart() {
    const nth = today.starts.length;
    // A later shift is compared with those that followed the same site.
    const starts = past
      .filter(({ starts }) => starts.length > nth && starts[nth - 1] === today.starts[nth - 1])
      .map((round) => ({ date: round.date, siteId: round.starts[nth] }));
    const ofLate = commonest(starts.map((start) => start.siteId));
    return startOfWeekday(starts, isSameWeekday) ?? ofLate ?? recent[0] ?? null;
  }

  function nextAmong(earlier, siteId) {
    const nth = today.visits.filter((each) => each === siteId).length;
    return commonest(earlier.flatMap((round) => siteAfter(round, siteId, nth) ?? []));
  }

  /** Up to three sites that usually follow `siteId`, the likeliest first. */
  function likelyNext(siteId) {
    const weekdays = past.filter(isSameWeekday);
    const stillToVisit = weekdays.at(-1)?.visits.filter((each) => !today.visits.includes(each));
    const guesses = [nextAmong(weekdays, siteId), nextAmong(past, siteId), ...(stillToVisit ?? [])];
    return [...new Set(guesses)].filter((each) => each && each !== siteId).slice(0, LIKELY_SITES);
  }

  return { recent, usualStart, likelyNext };
}

/** The sites to offer first to a member of this status (see `statusAt`): the likely ones, then the recent. */
export function suggestedSiteIds(shifts, { status, date, siteId }, usableId) {
  const { recent, usualStart, likelyNext } = siteHabitsOf(shifts, date, usableId);
  const present = usableId(siteId);
  const destination = status === 'traveling' ? [present] : [];
  const likely = isOnTheClock({ status }) ? likelyNext(present ?? recent[0]) : [usualStart()];
  return [...new Set([...destination, ...likely, ...recent])].filter(Boolean);
}

/** `sites` with the `suggested` ids first. With a fresh `fix`, the nearest lead, each with its `distanceM`. */
export function pickerOrderOf(sites, suggested, fix) {
  const places = new Map(suggested.map((id, place) => [id, place]));
  const placeOf = ({ id }) => places.get(id) ?? LAST;
  const byHabit = [...sites].sort((a, b) => placeOf(a) - placeOf(b));
  if (!fix) return byHabit;
  return byHabit
    .map((site) => ({ ...site, distanceM: distanceBetween(fix, site) }))
    .sort((a, b) => (a.distanceM ?? LAST) - (b.distanceM ?? LAST));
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

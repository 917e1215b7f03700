import moment from 'moment-timezone';

import { addDays, FIRST_DATE, toInstant, utcDateOf } from './dates.js';
import { DAY, MINUTE } from './limits.js';

export const timeZoneNames = () => moment.tz.names();

/** The IANA spelling of a zone's name, or null if there is no such zone. */
export const canonicalTimeZone = (name) => moment.tz.zone(name)?.name ?? null;

const wallClockOf = (zone, ms) => ms - zone.utcOffset(ms) * MINUTE;

const readWallClock = (date, time) => Date.parse(`${date}T${time}:00Z`);

function instantOf(zone, date, time) {
  const wallClock = readWallClock(date, time);
  return wallClock + zone.parse(wallClock) * MINUTE;
}

function standardHoursOn(era, date) {
  if (!era.hoursByDate.has(date)) {
    const endDate = era.stdEnd < era.stdStart ? addDays(date, 1) : date;
    era.hoursByDate.set(date, {
      start: instantOf(era.zone, date, era.stdStart),
      end: instantOf(era.zone, endDate, era.stdEnd),
    });
  }
  return era.hoursByDate.get(date);
}

// Clamped so that dates never run backwards when a team changes zone: replays start from a date.
// The first era is clamped too, so that a phone whose clock was reset gives a day that can be opened.
function dateIn(era, ms) {
  const date = utcDateOf(wallClockOf(era.zone, ms));
  return date < era.earliestDate ? era.earliestDate : date;
}

function readEras(hoursHistory) {
  const eras = [];
  for (const { since, timeZone, stdStart, stdEnd } of hoursHistory) {
    const previous = eras.at(-1);
    const start = previous ? Date.parse(since) : -Infinity;
    const earliestDate = previous ? dateIn(previous, start - 1) : FIRST_DATE;
    const zone = moment.tz.zone(timeZone);
    eras.push({ start, earliestDate, zone, stdStart, stdEnd, hoursByDate: new Map() });
  }
  return eras.reverse();
}

/**
 * A team's dates, clock times and standard hours. Instants are epoch milliseconds.
 * `hoursHistory` is `[{since, timeZone, stdStart, stdEnd}]`, oldest first; the first covers all earlier time.
 */
export function createCalendar(hoursHistory) {
  const newestFirst = readEras(hoursHistory);
  const eraAt = (ms) => newestFirst.find((era) => era.start <= ms);
  const dateOf = (ms) => dateIn(eraAt(ms), ms);

  /** `YYYY-MM-DD HH:mm` on the team's clock. */
  const dateTimeOf = (ms) =>
    toInstant(wallClockOf(eraAt(ms).zone, ms))
      .slice(0, 16)
      .replace('T', ' ');

  /** The instants when the team's clock reads `time` on `date`: daylight saving makes it none or two. */
  function instantsAt(date, time) {
    const wallClock = readWallClock(date, time);
    const candidates = newestFirst.flatMap(({ zone }) =>
      [-DAY, DAY].map((shift) => wallClock + zone.utcOffset(wallClock + shift) * MINUTE),
    );
    return [...new Set(candidates)]
      .filter((ms) => dateTimeOf(ms) === `${date} ${time}`)
      .sort((a, b) => a - b);
  }

  /** The standard hours `{start, end}` that a shift is measured against. */
  function standardHoursFor(shiftStart, shiftEnd) {
    const era = eraAt(shiftStart);
    const date = dateIn(era, shiftStart);
    const dayBefore = standardHoursOn(eraAt(shiftStart - DAY), addDays(date, -1));
    if (shiftStart >= dayBefore.start && shiftStart < dayBefore.end) return dayBefore;
    const dayAfter = standardHoursOn(era, addDays(date, 1));
    const insideDayAfter = Math.min(shiftEnd, dayAfter.end) - Math.max(shiftStart, dayAfter.start);
    return insideDayAfter * 2 > shiftEnd - shiftStart ? dayAfter : standardHoursOn(era, date);
  }

  /** The next `count` stretches `{from, aheadMs}` of the team's clock against UTC, for code with no zones. */
  function offsetsFrom(ms, count) {
    const { untils, offsets } = newestFirst[0].zone;
    const first = untils.findIndex((until) => until > ms);
    return offsets.slice(first, first + count).map((offset, index) => ({
      from: index === 0 ? 0 : untils[first + index - 1],
      aheadMs: -offset * MINUTE,
    }));
  }

  return {
    dateOf,
    dateTimeOf,
    timeOf: (ms) => dateTimeOf(ms).slice(11),
    instantsAt,
    offsetsFrom,
    standardHoursFor,
  };
}

/** The history after a team changes its zone or standard hours, which apply from today on. */
export function changeHours(hoursHistory, { timeZone, stdStart, stdEnd }, now) {
  const last = hoursHistory.at(-1);
  if (last.timeZone === timeZone && last.stdStart === stdStart && last.stdEnd === stdEnd) {
    return hoursHistory;
  }
  const midnightIn = (zone) => moment.tz(now, zone).startOf('day').toISOString();
  const midnight = midnightIn(last.timeZone);
  // Today in either zone, so that a mistaken zone can be undone even if it is already tomorrow there.
  const replacesLast =
    last.since !== null && (last.since >= midnight || last.since >= midnightIn(timeZone));
  const kept = replacesLast ? hoursHistory.slice(0, -1) : hoursHistory;
  return [...kept, { since: replacesLast ? last.since : midnight, timeZone, stdStart, stdEnd }];
}

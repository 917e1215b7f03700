import { FIRST_DATE, toInstant, utcDateOf } from './dates.js';
import { DAY, MINUTE } from './limits.js';
import { zoneNamed } from './zones.js';

const wallClockOf = (zone, ms) => ms - zone.utcOffset(ms) * MINUTE;

const readWallClock = (date, time) => Date.parse(`${date}T${time}:00Z`);

/** When the clocks of `timeZone` read `time` on `date`. A time that they skip moves on with them. */
export function instantIn(timeZone, date, time) {
  const wallClock = readWallClock(date, time);
  return wallClock + zoneNamed(timeZone).parse(wallClock) * MINUTE;
}

// Clamped so that dates never run backwards when a team changes zone: replays start from a date.
// The first era is clamped too, so that a phone whose clock was reset gives a day that can be opened.
function dateIn(era, ms) {
  const date = utcDateOf(wallClockOf(era.zone, ms));
  return date < era.earliestDate ? era.earliestDate : date;
}

function readEras(termsHistory) {
  const eras = [];
  for (const entry of termsHistory) {
    const previous = eras.at(-1);
    const start = previous ? Date.parse(entry.since) : -Infinity;
    const earliestDate = previous ? dateIn(previous, start - 1) : FIRST_DATE;
    eras.push({ start, earliestDate, zone: zoneNamed(entry.timeZone), entry });
  }
  return eras.reverse();
}

/**
 * A team's dates and clock times, from the history of its terms. Instants are epoch milliseconds.
 * It cannot count anyone's minutes: that takes their hours, from `createHours`.
 */
export function createCalendar(termsHistory) {
  const newestFirst = readEras(termsHistory);
  const zones = [...new Set(newestFirst.map(({ zone }) => zone))];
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
    const candidates = zones.flatMap((zone) =>
      [-DAY, DAY].map((shift) => wallClock + zone.utcOffset(wallClock + shift) * MINUTE),
    );
    return [...new Set(candidates)]
      .filter((ms) => dateTimeOf(ms) === `${date} ${time}`)
      .sort((a, b) => a - b);
  }

  /** The first instant of `date`. Searched for, since a change of zone can begin a date at any time. */
  function startOf(date) {
    let [before, within] = [Date.parse(date) - DAY, Date.parse(date) + DAY];
    while (within - before > 1) {
      const middle = Math.floor((before + within) / 2);
      if (dateOf(middle) < date) before = middle;
      else within = middle;
    }
    return within;
  }

  /** The next `count` offsets `{from, aheadMs}` of the team's clock against UTC, for code with no zones. */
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
    startOf,
    offsetsFrom,
    /** The entry of the history that is in force at an instant. */
    entryAt: (ms) => eraAt(ms).entry,
  };
}

import { splitByDate } from './days.js';
import { Refusal } from './refusal.js';
import { replayLog } from './replay.js';

/** Far beyond any real day. It bounds what one more punch has to replay. */
export const MAX_PUNCHES_PER_DATE = 1000;

export const dateIsFull = (code) =>
  new Refusal(code, 'punch:date_full', { max: MAX_PUNCHES_PER_DATE });

/** The ids of those `added` punches, the latest first, for which their date has no room beside `stored`. */
export function surplusOf(added, stored, hours) {
  if (added.length + stored.length <= MAX_PUNCHES_PER_DATE) return new Set();
  const addedIds = new Set(added.map(({ id }) => id));
  const parts = splitByDate(replayLog([...stored, ...added], hours));
  const surplusOn = ({ punches }) =>
    punches
      .filter(({ id }) => addedIds.has(id))
      .reverse()
      .slice(0, Math.max(0, punches.length - MAX_PUNCHES_PER_DATE));
  return new Set([...parts.values()].flatMap(surplusOn).map(({ id }) => id));
}

/** Refuses a change that takes a date past its limit, or further past it. Both lists have their dates. */
export function refuseOverfull(before, after) {
  const countOn = (punches, date) => punches.filter((punch) => punch.date === date).length;
  for (const { date, punches } of splitByDate({ punches: after, shifts: [] }).values()) {
    if (punches.length > MAX_PUNCHES_PER_DATE && punches.length > countOn(before, date)) {
      throw dateIsFull('conflict');
    }
  }
}

/** Over 25 a day for a year. It bounds the time and memory that one read of a member's log takes. */
export const MAX_PUNCHES_PER_READ = 10_000;

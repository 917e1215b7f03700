import { t } from '@lingui/core/macro';
import {
  cleanNumber,
  datesIn,
  fields,
  MINUTE,
  problemWith,
  refuseInput,
} from '@team-attendance/rules';

import { isClock24Hours } from '../../words/dateFormats';
import { formatDateTime } from '../../words/format';
import { wordProblemWith } from '../../words/refusals';
import { instantsOf, readClockTime } from './clockTime';

// What a typed time most likely means. Its `terms` are `{calendar, within?, usual?, meaning?}`: it
// must lie `within` one span and is expected in the `usual` one, each `{from, to}` in milliseconds.
// The usual one may leave out a span, as `except`.

/** How far an instant lies outside a span. Times are typed to the minute, so all of the first counts. */
const distanceFrom = ({ from, to }, instant) =>
  Math.max(0, from - (from % MINUTE) - instant, instant - to);

const holds = (span, instant) => distanceFrom(span, instant) === 0;

/** "17:00" for "5:00" and back, or null if what was typed leaves no doubt, as "17:00" and "5 am" do. */
export function otherHalfOf(typed) {
  const halves = [`${typed} am`, `${typed} pm`];
  if ([typed, ...halves].some((text) => problemWith(fields.timeOfDay, text))) return null;
  const time = fields.timeOfDay(typed);
  if (time.startsWith('00')) return null;
  return halves.map(fields.timeOfDay).find((half) => half !== time) ?? null;
}

/**
 * The date on which a typed `time` fits the terms best (the later of two that fit alike), or null if it
 * fits on none. An earlier date is taken only for a usual time: at 07:57, 8:00 is not yesterday's.
 */
export function dateThatFits(time, { calendar, within, usual = within }) {
  const span = within ?? usual;
  if (!span || span.to < span.from || problemWith(fields.timeOfDay, time)) return null;
  const [best] = datesIn({ from: calendar.dateOf(span.from), to: calendar.dateOf(span.to) })
    .flatMap((date) => instantsOf({ date, time }, calendar).map((instant) => ({ date, instant })))
    .filter(({ instant }) => holds(span, instant))
    .filter(({ date, instant }) => holds(usual, instant) || date >= calendar.dateOf(usual.to))
    .sort(
      (a, b) =>
        distanceFrom(usual, a.instant) - distanceFrom(usual, b.instant) || b.instant - a.instant,
    );
  return best?.date ?? null;
}

function readWithin(clockTime, { calendar, within, meaning }) {
  const instant = readClockTime(clockTime, calendar);
  const words = meaning?.(instant);
  if (within && !holds(within, instant)) {
    const [from, to] = [within.from, within.to].map((edge) => formatDateTime(edge, calendar));
    refuseInput(t`Enter a time between ${from} and ${to}.`);
  }
  return { instant, words };
}

/** A clock time as `{words, isUsual}`, or `{problem}` if the terms refuse it. */
export function judgeClockTime(clockTime, terms) {
  let reading;
  const problem = wordProblemWith(() => (reading = readWithin(clockTime, terms)));
  if (problem) return { problem };
  const { within, usual = within } = terms;
  const lies = (span) => Boolean(span) && holds(span, reading.instant);
  return { words: reading.words, isUsual: lies(usual) && !lies(usual.except) };
}

/**
 * What to do about a time with no am or pm, given `judgeClockTime` of it as `read` and of its `other`
 * half: 'ask' which is meant, 'offer' the other beside it, or null. On a 12-hour phone "5:30" is
 * either, so it is taken unasked only where it alone is usual or possible.
 */
export function doubtAbout(read, other) {
  if (isClock24Hours()) return other.isUsual && !read.isUsual ? 'ask' : null;
  if (other.problem) return null;
  return read.isUsual && !other.isUsual ? 'offer' : 'ask';
}

export function readBreakMinutes(typed, least = 0) {
  const minutes = Number(cleanNumber(typed));
  const isValid = Number.isInteger(minutes) && minutes >= least;
  return isValid ? minutes : refuseInput(t`Enter the break in minutes, such as 30.`);
}

import { DAY, HOUR, MINUTE } from './limits.js';

const DATE_PATTERN = /^(19[7-9]\d|[2-9]\d{3})-\d{2}-\d{2}$/;
const INSTANT_PATTERN =
  /^(.{10})[T ]((?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:[.,]\d{1,9})?)?)(?:Z|([+-]\d{2})(?::?(\d{2}))?)$/i;

/** Every date lies between these. */
export const FIRST_DATE = '1970-01-01';
export const LAST_DATE = '9999-12-31';
// Keeps every date four digits long in any zone, so dates sort as text.
const LAST_INSTANT = Date.UTC(9999, 0, 1);

const TWO_DIGITS = Array.from({ length: 100 }, (_, number) => String(number).padStart(2, '0'));

// `toISOString` was the slowest step of a replay, so it is left only the years that need a sign.
export function utcDateOf(ms) {
  const date = new Date(ms);
  const year = date.getUTCFullYear();
  return year >= 1000 && year <= 9999
    ? `${year}-${TWO_DIGITS[date.getUTCMonth() + 1]}-${TWO_DIGITS[date.getUTCDate()]}`
    : date.toISOString().split('T')[0];
}

/** What `new Date(ms).toISOString()` gives. */
export function toInstant(ms) {
  const time = Math.floor(ms) - Math.floor(ms / DAY) * DAY;
  const hours = TWO_DIGITS[Math.floor(time / HOUR)];
  const minutes = TWO_DIGITS[Math.floor(time / MINUTE) % 60];
  const seconds = TWO_DIGITS[Math.floor(time / 1000) % 60];
  const fraction = TWO_DIGITS[Math.floor(time / 10) % 100] + (time % 10);
  return `${utcDateOf(ms)}T${hours}:${minutes}:${seconds}.${fraction}Z`;
}

/** True for a real `YYYY-MM-DD` from 1970 on. */
export function isDate(text) {
  if (typeof text !== 'string' || !DATE_PATTERN.test(text)) return false;
  const ms = Date.parse(text);
  return ms < LAST_INSTANT && utcDateOf(ms) === text;
}

/** An ISO 8601 instant with any offset, in UTC; null for anything else, such as 30 February. */
export function readInstant(text) {
  const match = typeof text === 'string' && INSTANT_PATTERN.exec(text);
  if (!match || !isDate(match[1])) return null;
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  const ms = Date.parse(`${date}T${time.replace(',', '.')}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(ms) ? null : toInstant(ms);
}

export const addDays = (date, days) => utcDateOf(Date.parse(date) + days * DAY);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

export const datesIn = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

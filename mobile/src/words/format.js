import { DAY, HOUR, MINUTE } from '@team-attendance/rules';
import moment from 'moment';

export { formatDuration } from '@team-attendance/rules';

/** A `YYYY-MM-DD` date, by default as "Wed, Jan 6". */
export const formatDate = (date, pattern = 'ddd, MMM D') =>
  moment.utc(Date.parse(date)).format(pattern);

/** "Feb 26 – Mar 25, 2027", with both years where they differ. */
export function formatPeriod({ from, to }) {
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'MMM D' : 'MMM D, YYYY')} – ${formatDate(to, 'MMM D, YYYY')}`;
}

/** "Feb 26 – Mar 25", or one date alone. */
export const formatDates = ({ from, to }) =>
  [...new Set([from, to])].map((date) => formatDate(date, 'MMM D')).join(' – ');

/** "2027", or "2026–27". */
export function formatYears({ from, to }) {
  const first = formatDate(from, 'YYYY');
  return to.startsWith(first) ? first : `${first}–${formatDate(to, 'YY')}`;
}

const toMs = (instant) => new Date(instant).getTime();

/** An instant as "08:02" on the team's clock, with its date if that is not `onDate`. */
export function formatTime(instant, calendar, onDate) {
  const [date, time] = calendar.dateTimeOf(toMs(instant)).split(' ');
  return !onDate || date === onDate ? time : `${time} ${formatDate(date, 'MMM D')}`;
}

/** An instant as "Wed, Jan 6, 08:02" on the team's clock. */
export function formatDateTime(instant, calendar) {
  const [date, time] = calendar.dateTimeOf(toMs(instant)).split(' ');
  return `${formatDate(date)}, ${time}`;
}

/** "1 day" or "3 days". */
export const formatCount = (count, noun, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

/** A length of time in its largest whole unit: "5 min", "3 hours", "6 days". */
export function formatSpan(ms) {
  if (ms < HOUR) return `${Math.max(1, Math.floor(ms / MINUTE))} min`;
  return ms < 2 * DAY
    ? formatCount(Math.floor(ms / HOUR), 'hour')
    : formatCount(Math.floor(ms / DAY), 'day');
}

/** "just now" or "5 min ago". */
export function formatAge(instant, now) {
  const age = now - toMs(instant);
  return age < MINUTE ? 'just now' : `${formatSpan(age)} ago`;
}

/** "25th". */
export const formatOrdinal = (number) => moment.localeData().ordinal(number);

export const formatDistance = (metres) =>
  metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(1)} km`;

/** `text` cut to `max` characters, of which the last `keptEnd` are its own end. */
export function shorten(text, max, keptEnd = 0) {
  const characters = text.match(/\P{M}\p{M}*/gu) ?? [];
  if (characters.length <= max) return text;
  const end = characters.slice(characters.length - keptEnd);
  return `${characters.slice(0, max - keptEnd - 1).join('')}…${end.join('')}`;
}

import { i18n } from '@lingui/core';
import { plural, selectOrdinal, t } from '@lingui/core/macro';
import { DAY, HOUR, MINUTE } from '@team-attendance/rules';

import { formatAs } from './dateFormats';

export { formatDuration } from '@team-attendance/rules';

/** A `YYYY-MM-DD` date in one of the formats of dateFormats.js. */
export const formatDate = (date, format = 'day') => formatAs(format, Date.parse(date));

/** An `HH:mm` time of day, on the phone's 12- or 24-hour clock. No line breaks before its AM or PM. */
export const formatClock = (time) =>
  formatAs('time', Date.parse(`1970-01-01T${time}:00Z`)).replace(/\s/g, '\u00a0');

/** "Feb 26 – Mar 25, 2027", with both years where they differ. */
export function formatPeriod({ from, to }) {
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'monthDay' : 'monthDayAndYear')} – ${formatDate(to, 'monthDayAndYear')}`;
}

/** "Feb 26 – Mar 25", or one date alone. */
export const formatDates = ({ from, to }) =>
  [...new Set([from, to])].map((date) => formatDate(date, 'monthDay')).join(' – ');

/** "2027", or "2026–27". */
export function formatYears({ from, to }) {
  const first = from.slice(0, 4);
  return to.startsWith(first) ? first : `${first}–${to.slice(2, 4)}`;
}

const toMs = (instant) => new Date(instant).getTime();

/** An instant as a time on the team's clock, with its date if that is not `onDate`. */
export function formatTime(instant, calendar, onDate) {
  const [date, time] = calendar.dateTimeOf(toMs(instant)).split(' ');
  const clock = formatClock(time);
  return !onDate || date === onDate ? clock : `${clock} ${formatDate(date, 'monthDay')}`;
}

/** An instant as "Wed, Jan 6, 08:02" on the team's clock. */
export function formatDateTime(instant, calendar) {
  const [date, time] = calendar.dateTimeOf(toMs(instant)).split(' ');
  return `${formatDate(date)}, ${formatClock(time)}`;
}

export const formatNumber = (number, options) => i18n.number(number, options);

/** A length of time in its largest whole unit: "5 min", "3 hours", "6 days". */
export function formatSpan(ms) {
  const [minutes, hours, days] = [MINUTE, HOUR, DAY].map((unit) =>
    Math.max(1, Math.floor(ms / unit)),
  );
  if (ms < HOUR) return t`${minutes} min`;
  return ms < 2 * DAY
    ? plural(hours, { one: '# hour', other: '# hours' })
    : plural(days, { one: '# day', other: '# days' });
}

/** "just now" or "5 min ago". */
export function formatAge(instant, now) {
  const age = now - toMs(instant);
  const span = formatSpan(age);
  return age < MINUTE ? t`just now` : t`${span} ago`;
}

/** "25th". */
export const formatOrdinal = (number) =>
  selectOrdinal(number, { one: '#st', two: '#nd', few: '#rd', other: '#th' });

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

export function formatDistance(metres) {
  const kilometres = formatNumber(metres / 1000, ONE_DECIMAL);
  return metres < 1000 ? t`${metres} m` : t`${kilometres} km`;
}

/** `text` cut to `max` characters, of which the last `keptEnd` are its own end. */
export function shorten(text, max, keptEnd = 0) {
  const characters = text.match(/\P{M}\p{M}*/gu) ?? [];
  if (characters.length <= max) return text;
  const end = characters.slice(characters.length - keptEnd);
  return `${characters.slice(0, max - keptEnd - 1).join('')}…${end.join('')}`;
}

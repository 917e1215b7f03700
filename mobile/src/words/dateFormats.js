const DAY = { weekday: 'short', month: 'short', day: 'numeric' };
const LONG_DAY = { weekday: 'long', month: 'long', day: 'numeric' };
const MONTH_DAY = { month: 'short', day: 'numeric' };
const YEAR = { year: 'numeric' };

/** Every way in which the app writes a date or a time. The examples are a US phone's. */
const FORMATS = {
  day: DAY, // Wed, Jan 6
  dayAndYear: { ...DAY, ...YEAR },
  longDay: LONG_DAY, // Wednesday, January 6
  longDayAndYear: { ...LONG_DAY, ...YEAR },
  monthDay: MONTH_DAY, // Jan 6
  monthDayAndYear: { ...MONTH_DAY, ...YEAR },
  dayNumber: { day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', ...YEAR },
  shortMonthAndYear: { month: 'short', ...YEAR },
  year: YEAR,
  time: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }, // 8:05 AM
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
};

let present = null;

export function setFormats({ locale, uses24Hours }) {
  present = { locale, uses24Hours, formatters: {} };
}

export const isClock24Hours = () => present.uses24Hours;

/** The `{locale, options}` of a format, for an `Intl.DateTimeFormat` that is given a wall clock. */
export function settingsOf(name) {
  const { locale, uses24Hours } = present;
  const parts = FORMATS[name === 'time' && uses24Hours ? 'time24' : name];
  return { locale, options: { ...parts, timeZone: 'UTC', calendar: 'gregory' } };
}

function formatterOf(name) {
  const { locale, options } = settingsOf(name);
  return new Intl.DateTimeFormat(locale, options);
}

/** `wallClock` is what the team's clock reads, given as if it were UTC, in milliseconds. */
export const formatAs = (name, wallClock) =>
  (present.formatters[name] ??= formatterOf(name)).format(wallClock);

import { isDate } from './dates.js';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits.js';
import { PAY_PERIODS } from './periods.js';
import { Refusal } from './refusal.js';
import { cleanLine, cleanNumber, lengthOf } from './text.js';
import { canonicalTimeZone } from './zones.js';

// A field is a function from what a person typed to the value to store. It throws a Refusal
// that names the cause. Forms and the server both read input through these.

const MIN_PASSWORD_LENGTH = 8;
// bcrypt ignores everything after this.
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;

export function refuseInput(reason, values) {
  throw new Refusal('invalid_input', reason, values);
}

/** The `Refusal` with which `field` meets `value`, or undefined. */
export function problemWith(field, value) {
  try {
    field(value);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** A one-line text `field`, by its name in server/words. An optional one reads as null when left empty. */
export const lineField =
  (field, { max = MAX_NAME_LENGTH, optional = false } = {}) =>
  (typed) => {
    const text = cleanLine(typed ?? '');
    if (!text) return optional ? null : refuseInput('text:missing', { field });
    if (lengthOf(text) > max) refuseInput('text:too_long', { field, max });
    return text;
  };

const degreesField = (reason, max) => (typed) => {
  const text = cleanNumber(typed).replace('°', '');
  if (!text) return null;
  const degrees = Number(text);
  if (!(Math.abs(degrees) <= max)) refuseInput(reason, { max });
  return degrees;
};

const EMAIL_WORD = /^[^\s\p{Cc}@(),:;<>[\]\\"]+$/u;
const DOMAIN_LABEL = /^(?!-)[a-z0-9\u00a1-\uffff-]*[a-z0-9\u00a1-\uffff]$/;

const refuseEmail = () => refuseInput('email:invalid');

/** For signing in. It is looser than `email`, since a mistyped address may have an account. */
function accountEmail(typed) {
  const address = typed.normalize('NFKC').trim().toLowerCase();
  const isValid =
    address.length <= MAX_EMAIL_LENGTH &&
    /^[^\s@\p{Cc}]+@[^\s@\p{Cc}]+\.[^\s@.\p{Cc}]+$/u.test(address);
  return isValid ? address : refuseEmail();
}

function email(typed) {
  const address = accountEmail(typed);
  const [words, labels] = address.split('@').map((part) => part.split('.'));
  const isValid =
    words.every((word) => EMAIL_WORD.test(word)) &&
    labels.every((label) => DOMAIN_LABEL.test(label));
  return isValid ? address : refuseEmail();
}

function password(typed) {
  // Keyboards differ in how they compose accents.
  const text = typed.normalize('NFC');
  if (lengthOf(text) < MIN_PASSWORD_LENGTH) {
    refuseInput('password:too_short', { min: MIN_PASSWORD_LENGTH });
  }
  if (new TextEncoder().encode(text).length > MAX_PASSWORD_BYTES) {
    refuseInput('password:too_long', { max: MAX_PASSWORD_BYTES });
  }
  return text;
}

const TIME_PATTERN =
  /^(午前|午後|上午|下午|오전|오후)?(\d{1,2}?)(?:[:.h時时點点시]?([0-5]\d)|[時时點点시](\d|半)|[:.h時时點点시])?(?:[:.分분](?:[0-5]?\d[秒초]?)?)?(?:([ap])\.?m?\.?|uhr|hr?s?\.?)?$/;
const AFTERNOON = ['p', '午後', '下午', '오후'];

/** Reads 8, 800, 8.00, 16:30:00, 5:30 p. m., 19h30 and 17時30分 as `HH:mm`. `24:00` is the end of its date. */
function timeOfDay(typed) {
  const refuse = () => refuseInput('time:invalid', { time: '08:00', laterTime: '17:30' });
  const text = cleanNumber(typed).toLowerCase();
  const [, before, hours, twoDigits, short, after] = TIME_PATTERN.exec(text) ?? refuse();
  // "8:5" is no time, though it looks like hours and then seconds.
  if (!twoDigits && /[:.]\d/.test(text)) refuse();
  const half = before ?? after;
  if (half && Number(hours) > 12) refuse();
  const hour = half ? (Number(hours) % 12) + (AFTERNOON.includes(half) ? 12 : 0) : Number(hours);
  const minutes = twoDigits ?? (short === '半' ? '30' : (short ?? '0'));
  const time = `${String(hour).padStart(2, '0')}:${minutes.padStart(2, '0')}`;
  return time <= '24:00' ? time : refuse();
}

function longestShiftHours(typed) {
  const hours = Number(cleanNumber(typed) || NaN);
  const isValid = Number.isInteger(hours) && hours >= 4 && hours <= 30;
  return isValid ? hours : refuseInput('hours:bad_longest_shift');
}

function closingDay(typed) {
  const day = Number(cleanNumber(typed) || NaN);
  const isValid = Number.isInteger(day) && day >= 0 && day <= 28;
  return isValid ? day : refuseInput('period:bad_closing_day');
}

function weeklyOvertimeHours(typed) {
  const hours = Number(cleanNumber(typed) || NaN);
  return hours >= 1 && hours <= 80 ? hours : refuseInput('hours:bad_weekly');
}

function paidBreakMinutes(typed) {
  const minutes = Number(cleanNumber(typed));
  const isValid = Number.isInteger(minutes) && minutes >= 0 && minutes <= 30;
  return isValid ? minutes : refuseInput('hours:bad_paid_break');
}

const payPeriod = (typed) => (PAY_PERIODS.includes(typed) ? typed : refuseInput('period:invalid'));

function note(typed) {
  const text = (typed ?? '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
  if (lengthOf(text) > MAX_NOTE_LENGTH) refuseInput('note:too_long', { max: MAX_NOTE_LENGTH });
  return text || null;
}

export const fields = {
  email,
  accountEmail,
  password,
  displayName: lineField('name'),
  teamName: lineField('teamName'),
  siteName: lineField('siteName'),
  address: lineField('address', { max: 300, optional: true }),
  lat: degreesField('latitude:invalid', 90),
  lng: degreesField('longitude:invalid', 180),
  vehicleName: lineField('vehicleName'),
  plate: lineField('plate', { max: 30, optional: true }),
  workType: lineField('workType', { optional: true }),
  reason: lineField('reason', { max: 500 }),
  note,
  timeOfDay,
  // Standard hours belong to no one date, and an end before the start already means the next day.
  standardTime: (typed) => timeOfDay(typed).replace('24:', '00:'),
  longestShiftHours,
  weeklyOvertimeHours,
  paidBreakMinutes,
  payPeriod,
  closingDay,
  date: (typed) => (isDate(typed) ? typed : refuseInput('date:invalid')),
  timeZone: (typed) => canonicalTimeZone(typed.trim()) ?? refuseInput('zone:invalid'),
};

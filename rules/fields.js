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

export function refuseInput(message) {
  throw new Refusal('invalid_input', message);
}

/** The message for what is wrong with `value`, or undefined: the form of a react-hook-form validator. */
export function problemWith(field, value) {
  try {
    field(value);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

/** A one-line text field. An optional one reads as null when it is left empty. */
export const lineField =
  (noun, { max = MAX_NAME_LENGTH, optional = false } = {}) =>
  (typed) => {
    const text = cleanLine(typed ?? '');
    if (!text) return optional ? null : refuseInput(`Enter ${noun}.`);
    if (lengthOf(text) > max) refuseInput(`Keep ${noun} to ${max} characters.`);
    return text;
  };

const degreesField = (noun, limit) => (typed) => {
  const text = cleanNumber(typed).replace('°', '');
  if (!text) return null;
  const degrees = Number(text);
  if (!(Math.abs(degrees) <= limit)) refuseInput(`${noun} is a number from −${limit} to ${limit}.`);
  return degrees;
};

const EMAIL_WORD = /^[^\s\p{Cc}@(),:;<>[\]\\"]+$/u;
const DOMAIN_LABEL = /^(?!-)[a-z0-9\u00a1-\uffff-]*[a-z0-9\u00a1-\uffff]$/;

const refuseEmail = () => refuseInput('Enter an e-mail address such as name@example.com.');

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
    refuseInput(`Use a password of at least ${MIN_PASSWORD_LENGTH} characters.`);
  }
  if (new TextEncoder().encode(text).length > MAX_PASSWORD_BYTES) {
    refuseInput(`That password is too long. Use ${MAX_PASSWORD_BYTES} plain letters at most.`);
  }
  return text;
}

const TIME_PATTERN =
  /^(午前|午後|上午|下午|오전|오후)?(\d{1,2}?)(?:[:.h時时點点시]?([0-5]\d)|[時时點点시](\d|半)|[:.h時时點点시])?(?:[:.分분](?:[0-5]?\d[秒초]?)?)?(?:([ap])\.?m?\.?|uhr)?$/;
const AFTERNOON = ['p', '午後', '下午', '오후'];

/** Reads 8, 800, 8.00, 16:30:00, 5:30 pm and 17時30分 as `HH:mm`. `24:00` is the end of its date. */
function timeOfDay(typed) {
  const refuse = () => refuseInput('Enter a time such as 08:00 or 17:30.');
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
  return isValid ? hours : refuseInput('The longest normal shift is 4 to 30 whole hours.');
}

function closingDay(typed) {
  const day = Number(cleanNumber(typed) || NaN);
  const isValid = Number.isInteger(day) && day >= 0 && day <= 28;
  return isValid ? day : refuseInput('The closing day is 1 to 28, or 0 for the end of the month.');
}

function weeklyOvertimeHours(typed) {
  const hours = Number(cleanNumber(typed) || NaN);
  return hours >= 1 && hours <= 80
    ? hours
    : refuseInput('Overtime begins after 1 to 80 hours a week.');
}

function paidBreakMinutes(typed) {
  const minutes = Number(cleanNumber(typed));
  const isValid = Number.isInteger(minutes) && minutes >= 0 && minutes <= 30;
  return isValid ? minutes : refuseInput('A paid break is 0 to 30 whole minutes.');
}

const payPeriod = (typed) =>
  PAY_PERIODS.includes(typed)
    ? typed
    : refuseInput('The pay period is weekly, fortnightly, twice_monthly or monthly.');

function note(typed) {
  const text = (typed ?? '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
  if (lengthOf(text) > MAX_NOTE_LENGTH) refuseInput('Keep the note to 1,000 characters.');
  return text || null;
}

export const fields = {
  email,
  accountEmail,
  password,
  displayName: lineField('a name'),
  teamName: lineField('a team name'),
  siteName: lineField('a site name'),
  address: lineField('the address', { max: 300, optional: true }),
  lat: degreesField('Latitude', 90),
  lng: degreesField('Longitude', 180),
  vehicleName: lineField('a vehicle name'),
  plate: lineField('the plate', { max: 30, optional: true }),
  workType: lineField('the work type', { optional: true }),
  reason: lineField('a reason', { max: 500 }),
  note,
  timeOfDay,
  // Standard hours belong to no one date, and an end before the start already means the next day.
  standardTime: (typed) => timeOfDay(typed).replace('24:', '00:'),
  longestShiftHours,
  weeklyOvertimeHours,
  paidBreakMinutes,
  payPeriod,
  closingDay,
  date: (typed) => (isDate(typed) ? typed : refuseInput('Enter a date as YYYY-MM-DD.')),
  timeZone: (typed) =>
    canonicalTimeZone(typed.trim()) ?? refuseInput('Choose a time zone such as Europe/Berlin.'),
};

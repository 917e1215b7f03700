import {
  checkStandardHours,
  DEFAULT_SETTINGS,
  fields,
  likelierStandardHours,
  problemWith,
  refuseInput,
  standardMinutesOf,
} from '@team-attendance/rules';

import { formatDuration } from '../../words/format';

function readTimes(typed) {
  const hours = {
    stdStart: fields.standardTime(typed.stdStart),
    stdEnd: fields.standardTime(typed.stdEnd),
  };
  checkStandardHours(hours);
  return hours;
}

export const NO_STANDARD_HOURS = { stdStart: null, stdEnd: null };

export const formatHours = ({ stdStart, stdEnd }) =>
  stdStart ? `${stdStart} – ${stdEnd}` : 'No standard hours';

export function describeHours(hours) {
  const nextDay = hours.stdEnd < hours.stdStart ? ' next day' : '';
  return `${formatHours(hours)}${nextDay}: a day of ${formatDuration(standardMinutesOf(hours))}`;
}

/** The form's values for `StandardHoursFields`. `meantHours` are those that need no question. */
export function standardHoursValues(hours) {
  const { stdStart, stdEnd } = hours.stdStart ? hours : DEFAULT_SETTINGS;
  return { stdStart, stdEnd, meantHours: formatHours({ stdStart, stdEnd }) };
}

/** Typed standard hours, or null while they cannot be read. */
export const hoursTypedIn = (typed) => (problemWith(readTimes, typed) ? null : readTimes(typed));

/** Typed standard hours. Where the other half of the clock is likelier, refused until one is chosen. */
export function readMeantHours(typed) {
  const hours = readTimes(typed);
  const likelier = formatHours(hours) !== typed.meantHours && likelierStandardHours(hours);
  return likelier ? refuseInput(`Did you mean ${formatHours(likelier)}? Choose which.`) : hours;
}

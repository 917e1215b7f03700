import { t } from '@lingui/core/macro';
import {
  checkStandardHours,
  DEFAULT_SETTINGS,
  fields,
  likelierStandardHours,
  problemWith,
  refuseInput,
  standardMinutesOf,
} from '@team-attendance/rules';

import { formatClock, formatDuration } from '../../words/format';

function readTimes(typed) {
  const hours = {
    stdStart: fields.standardTime(typed.stdStart),
    stdEnd: fields.standardTime(typed.stdEnd),
  };
  checkStandardHours(hours);
  return hours;
}

export const NO_STANDARD_HOURS = { stdStart: null, stdEnd: null };

export const keyOfHours = ({ stdStart, stdEnd }) => `${stdStart}-${stdEnd}`;

export const formatHours = ({ stdStart, stdEnd }) =>
  stdStart ? `${formatClock(stdStart)} – ${formatClock(stdEnd)}` : t`No standard hours`;

export function describeHours(hours) {
  const times = formatHours(hours);
  const duration = formatDuration(standardMinutesOf(hours));
  return hours.stdEnd < hours.stdStart
    ? t`${times} next day: a day of ${duration}`
    : t`${times}: a day of ${duration}`;
}

/** The form's values for `StandardHoursFields`. `meantHours` are those that need no question. */
export function standardHoursValues(hours) {
  const { stdStart, stdEnd } = hours.stdStart ? hours : DEFAULT_SETTINGS;
  return {
    stdStart: formatClock(stdStart),
    stdEnd: formatClock(stdEnd),
    meantHours: keyOfHours({ stdStart, stdEnd }),
  };
}

/** Typed standard hours, or null while they cannot be read. */
export const hoursTypedIn = (typed) => (problemWith(readTimes, typed) ? null : readTimes(typed));

/** Typed standard hours. Where the other half of the clock is likelier, refused until one is chosen. */
export function readMeantHours(typed) {
  const hours = readTimes(typed);
  const likelier = keyOfHours(hours) !== typed.meantHours && likelierStandardHours(hours);
  if (!likelier) return hours;
  const times = formatHours(likelier);
  return refuseInput(t`Did you mean ${times}? Choose which.`);
}

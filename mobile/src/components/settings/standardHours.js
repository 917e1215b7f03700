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

import { isClock24Hours } from '../../words/dateFormats';
import { formatClock, formatDuration } from '../../words/format';
import { otherHalfOf } from '../time/typedTime';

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

/** On a 12-hour phone, a time with no am or pm is either. */
const readingsOf = (typed) =>
  [fields.standardTime(typed), !isClock24Hours() && otherHalfOf(typed)].filter(Boolean);

/** The other hours that readable `typed` ones may well mean. With none, there is nothing to ask. */
export function othersMeantBy(typed) {
  const hours = readTimes(typed);
  const others = readingsOf(typed.stdStart)
    .flatMap((stdStart) => readingsOf(typed.stdEnd).map((stdEnd) => ({ stdStart, stdEnd })))
    .filter((each) => keyOfHours(each) !== keyOfHours(hours))
    .filter((each) => standardMinutesOf(each) > 0 && !likelierStandardHours(each));
  return others.length > 0 ? others : [likelierStandardHours(hours)].filter(Boolean);
}

/** Typed standard hours. Where the half of the clock is in doubt, refused until one is chosen. */
export function readMeantHours(typed) {
  const hours = readTimes(typed);
  const [other] = keyOfHours(hours) === typed.meantHours ? [] : othersMeantBy(typed);
  if (!other) return hours;
  const times = formatHours(other);
  return refuseInput(t`Did you mean ${times}? Choose which.`);
}

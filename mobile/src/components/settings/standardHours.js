import {
  checkStandardHours,
  fields,
  likelierStandardHours,
  problemWith,
  refuseInput,
  standardMinutesOf,
} from '@team-attendance/rules';

import { formatDuration } from '../../words/format';
import { confirm } from '../ui';

function readTimes(typed) {
  const hours = {
    stdStart: fields.standardTime(typed.stdStart),
    stdEnd: fields.standardTime(typed.stdEnd),
  };
  checkStandardHours(hours);
  return hours;
}

export const formatHours = ({ stdStart, stdEnd }) => `${stdStart} – ${stdEnd}`;

const lengthOf = (hours) => formatDuration(standardMinutesOf(hours));

/** What typed standard hours will mean, or null while they cannot be read. */
export function describeTypedHours(typed) {
  if (problemWith(readTimes, typed)) return null;
  const hours = readTimes(typed);
  const nextDay = hours.stdEnd < hours.stdStart ? ' next day' : '';
  return `${formatHours(hours)}${nextDay}: a day of ${lengthOf(hours)}`;
}

/**
 * Typed standard hours as `{stdStart, stdEnd}`. Where they differ from the `saved` ones and the other
 * half of the clock is likelier, it asks first, and refuses them unless they were meant.
 */
export async function confirmTypedHours(typed, saved) {
  const hours = readTimes(typed);
  const likelier = formatHours(hours) !== formatHours(saved) && likelierStandardHours(hours);
  if (!likelier) return hours;
  const isMeant = await confirm({
    title: `A day of ${lengthOf(hours)}?`,
    text: `You typed ${formatHours(hours)}. Did you mean ${formatHours(likelier)}, a day of ${lengthOf(likelier)}?`,
    confirmTitle: 'Save as typed',
    cancelTitle: 'Change it',
  });
  return isMeant ? hours : refuseInput('Not saved yet. Check the start and end times.');
}

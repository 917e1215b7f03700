import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { problemWith } from '@team-attendance/rules';

import { formatClock, formatDate } from './format';

function formatWallClock(dateTime) {
  const [date, time] = dateTime.split(' ');
  return `${formatDate(date)}, ${formatClock(time)}`;
}

/** Values of these names are on the team's clock, and are shown as the phone writes them. */
const FORMATS = { time: formatClock, laterTime: formatClock, dateTime: formatWallClock };

const formatted = (values) =>
  Object.fromEntries(
    Object.entries(values ?? {}).map(([name, value]) => [name, FORMATS[name]?.(value) ?? value]),
  );

/**
 * The sentence for a `Refusal`, or for one that a reply or the outbox holds. Its `message` serves where
 * the catalog lacks the reason: it is a screen's own, or from another release.
 */
export const wordRefusal = ({ reason, values, message }) =>
  Object.hasOwn(i18n.messages, reason) ? i18n._(reason, formatted(values)) : message;

/** What is wrong with `value`, or undefined: the form of a react-hook-form validator. */
export function wordProblemWith(field, value) {
  const problem = problemWith(field, value);
  return problem && wordRefusal(problem);
}

export const wordFault = () => t`Something went wrong in the app. Try again.`;

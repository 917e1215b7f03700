import { t } from '@lingui/core/macro';
import { formatDifference, minutesOfEffect } from '@team-attendance/rules';

import { formatDuration, formatTime } from './format';

const AMOUNTS = {
  unpaid: (minutes) => {
    const duration = formatDuration(minutes);
    return t`${duration} unpaid`;
  },
  added: formatDifference,
  doubted: (minutes) => {
    const duration = formatDuration(minutes);
    return t`${duration} in doubt`;
  },
};

const amountsIn = (stakes) =>
  Object.entries(AMOUNTS)
    .filter(([effect]) => stakes.some((stake) => stake.effect === effect && stake.minutes))
    .map(([effect, word]) => word(minutesOfEffect(stakes, effect)));

const MAX_SPANS = 2;

/** Stakes as an `amount`, "+45m", and `times`, "08:00 → 07:15". A time that the punches do not tell is "?". */
export function wordsOfStakes(stakes, calendar, date) {
  const timeOf = (instant) => (instant ? formatTime(instant, calendar, date) : '?');
  const spans = stakes
    .filter(({ from, to }) => from || to)
    .map(({ from, to }) => `${timeOf(from)} → ${timeOf(to)}`);
  const times = spans.length > MAX_SPANS ? '' : spans.join(', ');
  return { amount: amountsIn(stakes).join(', '), times };
}

export const describeStakes = (...terms) =>
  Object.values(wordsOfStakes(...terms))
    .filter(Boolean)
    .join(' · ');

/** What accepting gives up, or null if that is nothing or cannot be told. */
export function describeUnpaid(stakes) {
  const minutes = minutesOfEffect(stakes, 'unpaid');
  const duration = formatDuration(minutes);
  return minutes > 0 ? t`${duration} stays unpaid.` : null;
}

/** What times that were entered by hand do to the pay, or null if nothing. */
export function describeAdded(stakes) {
  const minutes = minutesOfEffect(stakes, 'added');
  const difference = formatDifference(minutes);
  return minutes === 0 ? null : t`Entered times come to ${difference}.`;
}

import { t } from '@lingui/core/macro';

import { formatTime } from './format';

export const namesOf = (people) => people.map(({ displayName }) => displayName).join(', ');

/** A button's title, with the number of people that it goes for, if it goes for a crew. */
export const withCount = (title, count) => (count ? `${title} (${count})` : title);

// For each `reason` of a plan's `leftOut`, and for a fix that cannot be asked for them.
const LEFT_OUT = {
  not_started: (names) => t`Not on the clock: ${names}.`,
  working: (names) => t`Already working: ${names}.`,
  on_break: (names) => t`On a break: ${names}.`,
  traveling: (names) => t`Traveling: ${names}.`,
  done: (names) => t`Already clocked out: ${names}.`,
  later_punch: (names) => t`With a later punch: ${names}.`,
  misfit: (names) => t`It does not fit the punches of: ${names}.`,
  too_long: (names) => t`On the clock for over 48 hours: ${names}.`,
};

/** Who a tap did not go for, a sentence for each reason. */
export const describeLeftOut = (leftOut) =>
  [...new Set(leftOut.map(({ reason }) => reason))]
    .map((reason) => LEFT_OUT[reason](namesOf(leftOut.filter((each) => each.reason === reason))))
    .join(' ');

const BY_LEAD = {
  clock_in: (name, time) => t`${name} clocked you in at ${time}`,
  travel_start: (name, time) => t`${name} started your trip at ${time}`,
  arrive: (name, time) => t`${name} marked your arrival at ${time}`,
  break_start: (name, time) => t`${name} started your break at ${time}`,
  break_end: (name, time) => t`${name} ended your break at ${time}`,
  site_switch: (name, time) => t`${name} switched your site at ${time}`,
  clock_out: (name, time) => t`${name} clocked you out at ${time}`,
};

/** What a lead did with one of the member's punches. */
export const describeLedPunch = ({ type, byName, deviceTime }, calendar, today) =>
  BY_LEAD[type](byName, formatTime(deviceTime, calendar, today));

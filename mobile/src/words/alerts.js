import { plural, t } from '@lingui/core/macro';

import { formatTime } from './format';

const OWN = {
  clock_in: {
    nowhere: ({ name, time }) => t`${name} clocked in, ${time}`,
    atSite: ({ name, siteName, time }) => t`${name} clocked in at ${siteName}, ${time}`,
    onTheWay: ({ name, siteName, time }) =>
      t`${name} clocked in on the way to ${siteName}, ${time}`,
  },
  clock_out: {
    nowhere: ({ name, time }) => t`${name} clocked out, ${time}`,
    atSite: ({ name, siteName, time }) => t`${name} clocked out at ${siteName}, ${time}`,
    onTheWay: ({ name, siteName, time }) =>
      t`${name} clocked out on the way to ${siteName}, ${time}`,
  },
};

const BY_A_LEAD = {
  clock_in: {
    nowhere: ({ byName, count, name, time }) =>
      plural(count, {
        1: `${byName} clocked in ${name}, ${time}`,
        other: `${byName} clocked in # people, ${time}`,
      }),
    atSite: ({ byName, count, name, siteName, time }) =>
      plural(count, {
        1: `${byName} clocked in ${name} at ${siteName}, ${time}`,
        other: `${byName} clocked in # people at ${siteName}, ${time}`,
      }),
    onTheWay: ({ byName, count, name, siteName, time }) =>
      plural(count, {
        1: `${byName} clocked in ${name} on the way to ${siteName}, ${time}`,
        other: `${byName} clocked in # people on the way to ${siteName}, ${time}`,
      }),
  },
  clock_out: {
    nowhere: ({ byName, count, name, time }) =>
      plural(count, {
        1: `${byName} clocked out ${name}, ${time}`,
        other: `${byName} clocked out # people, ${time}`,
      }),
    atSite: ({ byName, count, name, siteName, time }) =>
      plural(count, {
        1: `${byName} clocked out ${name} at ${siteName}, ${time}`,
        other: `${byName} clocked out # people at ${siteName}, ${time}`,
      }),
    onTheWay: ({ byName, count, name, siteName, time }) =>
      plural(count, {
        1: `${byName} clocked out ${name} on the way to ${siteName}, ${time}`,
        other: `${byName} clocked out # people on the way to ${siteName}, ${time}`,
      }),
  },
};

function placeOf({ siteName, onTheWay }) {
  if (!siteName) return 'nowhere';
  return onTheWay ? 'onTheWay' : 'atSite';
}

/** "Mia clocked in at Site A, 07:30", with the date if the punch is not from the day of `now`. */
export function describeAlert(alert, calendar, now) {
  const { type, memberName: name, byName, members, siteName, deviceTime } = alert;
  // The first release stored an alert's sentence, and not its names.
  if (!name) return alert.text;
  const time = formatTime(deviceTime, calendar, calendar.dateOf(now));
  const describe = (byName ? BY_A_LEAD : OWN)[type][placeOf(alert)];
  return describe({ name, byName, count: members?.length, siteName, time });
}

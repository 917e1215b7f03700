import { randomUUID } from 'node:crypto';

import { MINUTE, toInstant } from '#rules';

// `[time, type, which of the day's two sites]`
const DAY_PLANS = [
  [
    ['07:30', 'clock_in', 0],
    ['12:00', 'break_start'],
    ['13:00', 'break_end'],
    ['17:40', 'clock_out'],
  ],
  [
    ['08:00', 'clock_in', 0],
    ['10:45', 'site_switch', 1],
    ['12:15', 'break_start'],
    ['12:45', 'break_end'],
    ['17:00', 'clock_out'],
  ],
  [
    ['06:50', 'clock_in', 0],
    ['06:50', 'travel_start', 0],
    ['07:40', 'arrive', 0],
    ['12:00', 'break_start'],
    ['12:40', 'break_end'],
    ['14:00', 'site_switch', 1],
    ['16:30', 'clock_out'],
  ],
];

/** A plausible day's punches. `variant` is any whole number, and varies the plan, sites and minutes. */
export function sampleDay({ calendar, date, variant, sites, vehicles, workType }) {
  let site;
  return DAY_PLANS[variant % DAY_PLANS.length].map(([time, type, visit]) => {
    const opensSegment = visit !== undefined;
    if (opensSegment) site = sites[(Math.floor(variant / 2) + visit) % sites.length];
    const drift = ((variant * 7 + parseInt(time) * 3) % 11) * MINUTE;
    const stray = ((variant % 5) - 2) * 0.0004;
    return {
      id: randomUUID(),
      type,
      deviceTime: toInstant(calendar.instantsAt(date, time)[0] + drift),
      ...(opensSegment && { siteId: site.id, vehicleId: vehicles[variant % 3]?.id, workType }),
      ...(type.startsWith('clock_') && {
        lat: site.lat + stray,
        lng: site.lng - stray,
        accuracyM: 12,
      }),
    };
  });
}

import { fields, refuseInput } from './fields.js';
import { DEFAULT_LONGEST_SHIFT_HOURS } from './limits.js';

const aSwitch = { type: 'boolean', read: (isOn) => isOn, initial: false };

/** A team's settings: each one's JSON type, its reader, and what a new team starts with. */
export const SETTINGS = {
  name: { type: 'string', read: fields.teamName },
  timeZone: { type: 'string', read: fields.timeZone },
  closingDay: { type: 'integer', read: fields.closingDay, initial: 0 },
  stdStart: { type: 'string', read: fields.standardTime, initial: '08:00' },
  stdEnd: { type: 'string', read: fields.standardTime, initial: '17:00' },
  longestShiftHours: {
    type: 'integer',
    read: fields.longestShiftHours,
    initial: DEFAULT_LONGEST_SHIFT_HOURS,
  },
  scheduleEnabled: aSwitch,
  locationEnabled: aSwitch,
  travelEnabled: aSwitch,
};

export const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(SETTINGS).flatMap(([name, row]) =>
    'initial' in row ? [[name, row.initial]] : [],
  ),
);

/** The settings that `typed` has, each as its reader cleans it. */
export const readSettings = (typed) =>
  Object.fromEntries(
    Object.entries(SETTINGS)
      .filter(([name]) => typed[name] !== undefined)
      .map(([name, { read }]) => [name, read(typed[name])]),
  );

export function checkStandardHours({ stdStart, stdEnd }) {
  if (stdStart === stdEnd) refuseInput('Standard hours cannot start and end at the same time.');
}

/** A member's own hours. Null means the team's; null for both times means no standard hours. */
export function readOwnHours(typed) {
  if (typed === null) return null;
  const { stdStart, stdEnd, longestShiftHours } = typed;
  const longest = readSettings({ longestShiftHours: longestShiftHours ?? undefined });
  if (stdStart === null && stdEnd === null) return { stdStart, stdEnd, ...longest };
  if (stdStart === null || stdEnd === null)
    refuseInput('Give both a start and an end, or neither.');
  const hours = { ...readSettings({ stdStart, stdEnd }), ...longest };
  checkStandardHours(hours);
  return hours;
}

import { fields, refuseInput } from './fields.js';
import { DEFAULT_LONGEST_SHIFT_HOURS } from './limits.js';
import { CALENDAR_MONTHS } from './periods.js';

const aSwitch = { type: 'boolean', read: (isOn) => isOn, initial: false };

/**
 * A team's settings: each one's JSON type, its reader, what a new team starts with, and whether it
 * is `optional`, and so may be null.
 */
export const SETTINGS = {
  name: { type: 'string', read: fields.teamName },
  timeZone: { type: 'string', read: fields.timeZone },
  payPeriod: { type: 'string', read: fields.payPeriod, initial: CALENDAR_MONTHS.payPeriod },
  periodAnchor: { type: 'string', read: fields.date, initial: CALENDAR_MONTHS.periodAnchor },
  closingDay: { type: 'integer', read: fields.closingDay, initial: 0 },
  stdStart: { type: 'string', read: fields.standardTime, initial: '08:00', optional: true },
  stdEnd: { type: 'string', read: fields.standardTime, initial: '17:00', optional: true },
  weeklyOvertimeHours: {
    type: 'number',
    read: fields.weeklyOvertimeHours,
    initial: null,
    optional: true,
  },
  paidBreakMinutes: { type: 'integer', read: fields.paidBreakMinutes, initial: 0 },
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
      .map(([name, { read, optional }]) => [
        name,
        optional && typed[name] === null ? null : read(typed[name]),
      ]),
  );

export function checkStandardHours({ stdStart, stdEnd }) {
  if (!stdStart !== !stdEnd) refuseInput('hours:half');
  if (stdStart && stdStart === stdEnd) refuseInput('hours:empty');
}

/** A member's own hours. Null means the team's; null for both times means no standard hours. */
export function readOwnHours(typed) {
  if (typed === null) return null;
  const { stdStart, stdEnd, longestShiftHours } = typed;
  const hours = readSettings({
    stdStart,
    stdEnd,
    longestShiftHours: longestShiftHours ?? undefined,
  });
  checkStandardHours(hours);
  return hours;
}

import { createCalendar, createHours, daysOf, replayLog } from '../index.js';

const NEW_YORK = { timeZone: 'America/New_York', stdStart: '08:00', stdEnd: '17:00' };

export const historyOf = (settings) => [{ since: null, ...NEW_YORK, ...settings }];

export const calendarOf = (settings) => createCalendar(historyOf(settings));

/** Epoch milliseconds of a time in New York in February 2026. */
export const at = (time, day = 10) => Date.parse(`2026-02-${day}T${time}-05:00`);

/** Punches from `[time, type, siteId, other fields]`, with ids p0, p1… */
export const punchesOf = (rows) =>
  rows.map(([time, type, siteId = null, rest], index) => ({
    id: `p${index}`,
    type,
    deviceTime: new Date(time).toISOString(),
    siteId,
    ...rest,
  }));

/** The hours of a member who has the team's, unless they have an `ownHistory`. */
export const hoursIn = (calendar = calendarOf(), ownHistory = []) =>
  createHours(calendar, ownHistory);

export const daysFrom = (punches, now = Infinity, calendar = calendarOf()) =>
  daysOf(replayLog(punches, hoursIn(calendar)), hoursIn(calendar), now);

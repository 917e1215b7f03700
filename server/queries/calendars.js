import { createCalendar } from '#rules';

const MAX_CACHED = 1000;

// A calendar remembers the hours of each date, and is the same for the same history.
const calendars = new Map();

export function calendarOf({ hoursHistory }) {
  const key = JSON.stringify(hoursHistory);
  if (!calendars.has(key)) {
    if (calendars.size >= MAX_CACHED) calendars.clear();
    calendars.set(key, createCalendar(hoursHistory));
  }
  return calendars.get(key);
}

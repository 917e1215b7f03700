import { HOUR, LONG_BREAK_AFTER } from './limits.js';
import { TAPS } from './taps.js';

const PAST_THE_END = HOUR;

/** Each reminder, with the punch types that end it. */
const REMINDERS = {
  'still-at-work': { endedBy: ['clock_out', 'clock_in'] },
  'long-break': { endedBy: ['break_end', 'clock_out', 'clock_in'] },
};

export const REMINDER_IDS = Object.keys(REMINDERS);

/** For a widget that has to cancel them while the app is closed. */
export const remindersEndedBy = (action) =>
  REMINDER_IDS.filter((id) =>
    TAPS[action].types.some((type) => REMINDERS[id].endedBy.includes(type)),
  );

/** When to remind a member with this standing and these hours: `{[id]: instant}`. */
export function remindersFor(standing, hours) {
  if (!standing || standing.state === 'done') return {};
  const { state, start, longAt, lastPunchAt } = standing;
  // Measured as a shift of normal length, so that one begun just before midnight gets the next day's hours.
  const standardEnd = hours.standardHoursFor(start, longAt)?.end;
  const at = [standardEnd, longAt]
    .filter((end) => end > start)
    .map((end) => end + PAST_THE_END)
    .sort((a, b) => a - b)
    .find((time) => time > lastPunchAt);
  return {
    ...(at && { 'still-at-work': at }),
    ...(state === 'on_break' && { 'long-break': lastPunchAt + LONG_BREAK_AFTER }),
  };
}

const MINUTES_A_DAY = 24 * 60;
const HALF_A_DAY = MINUTES_A_DAY / 2;
// Longer than this, and one of the two times was more likely meant for the other half of the clock.
const LIKELY_MINUTES = 14 * 60;

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const twelveHoursOff = (time) =>
  `${String((Number(time.slice(0, 2)) + 12) % 24).padStart(2, '0')}${time.slice(2)}`;

/** How long a day of these standard hours is. An end before the start is on the next day. */
export const standardMinutesOf = ({ stdStart, stdEnd }) =>
  (minutesOf(stdEnd) - minutesOf(stdStart) + MINUTES_A_DAY) % MINUTES_A_DAY;

/** The hours that were more likely meant, as when "5:00" is typed for 17:00, or else null. */
export function likelierStandardHours({ stdStart, stdEnd }) {
  if (standardMinutesOf({ stdStart, stdEnd }) <= LIKELY_MINUTES) return null;
  const isMorning = (time) => minutesOf(time) < HALF_A_DAY;
  const movesStart = isMorning(stdStart) && !isMorning(stdEnd);
  return movesStart
    ? { stdStart: twelveHoursOff(stdStart), stdEnd }
    : { stdStart, stdEnd: twelveHoursOff(stdEnd) };
}

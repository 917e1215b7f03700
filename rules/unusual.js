import { minutesBetween } from './segments.js';
import { totalsOf } from './totals.js';

// What breaks no limit, but is unlike the member or their hours. It is no flag: nobody accepts it.

export const SHIFTS_COMPARED = 20;
export const FEWEST_COMPARED = 5;

/**
 * From the lengths of a member's earlier shifts, oldest first: how long theirs are at most
 * (`usualMin`), and past what one is unusual (`limitMin`). Null while there are too few.
 */
export function usualLengthOf(lengths) {
  if (lengths.length < FEWEST_COMPARED) return null;
  // The second longest, so that one slip does not hide the next.
  const [, usualMin] = lengths.slice(-SHIFTS_COMPARED).sort((a, b) => b - a);
  return { usualMin, limitMin: Math.max(usualMin * 1.5, usualMin + 120) };
}

/** `usualLengthOf` for the shift at `place` among a replay's. */
export const usualLengthBefore = (shifts, place) =>
  usualLengthOf(
    shifts
      .slice(0, place)
      .filter(({ state }) => state === 'done')
      .map(({ start, steps }) => minutesBetween(start, steps.at(-1).time)),
  );

function closedShiftsIn({ date, segments }) {
  const shiftIds = [...new Set(segments.map(({ shiftId }) => shiftId))];
  return shiftIds
    .map((id) => segments.filter(({ shiftId }) => shiftId === id))
    .filter((shift) => shift.at(-1).end)
    .map((shift) => ({
      date,
      lengthMin: minutesBetween(Date.parse(shift[0].start), Date.parse(shift.at(-1).end)),
      ...totalsOf(shift),
    }));
}

/**
 * `[{date, kind, minutes, usualMin?}]` for one member's `days`, each kind once a date. `daysBefore`
 * hold their previous shifts. Both are in date order.
 */
export function unusualIn(days, daysBefore, hours) {
  const lengths = daysBefore.flatMap(closedShiftsIn).map(({ lengthMin }) => lengthMin);
  const found = new Map();
  const add = (row) => found.set(row.date + row.kind, found.get(row.date + row.kind) ?? row);
  for (const shift of days.flatMap(closedShiftsIn)) {
    const { date, lengthMin } = shift;
    const { usualMin, limitMin } = usualLengthOf(lengths) ?? {};
    if (lengthMin > limitMin) add({ date, kind: 'long', minutes: lengthMin, usualMin });
    lengths.push(lengthMin);

    // Overtime by the week says nothing about when someone works.
    const minutes = shift.earlyMin + shift.overtimeMin;
    if (minutes * 2 > shift.workedMin && !hours.weeklyRuleOn(date)) {
      add({ date, kind: 'outside_hours', minutes });
    }
  }
  return [...found.values()];
}

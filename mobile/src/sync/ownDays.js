import { dayOf, partOn, splitByDate, withMarks } from '@team-attendance/rules';

/**
 * The days from `from` to `to` of what `ownLogOf` gives, as the server will count them. Each also has
 * its `punches`, `requests` and `pending`. A note, a photo, a request or a flag makes a day too.
 */
export function ownDaysOf({ replay, hours, dayExtras, requests, marks }, { from, to }, now) {
  const isWanted = ({ date }) => date >= from && date <= to;
  const punches = replay.punches.filter(isWanted);
  const parts = splitByDate({ punches, shifts: replay.shifts.filter(isWanted) });
  const others = [...dayExtras, ...requests, ...marks].filter(isWanted).map(({ date }) => date);

  function dayOn(date) {
    const on = (items) => items.filter((item) => item.date === date);
    const part = partOn(parts, date);
    const [extras] = on(dayExtras);
    return {
      ...withMarks(dayOf(part, hours, now), on(marks)),
      ...{ note: null, photos: [], ...extras },
      punches: part.punches,
      requests: on(requests),
      pending: [extras, ...part.punches, ...on(requests)].some((item) => item?.pending),
    };
  }
  const hasContent = (day) =>
    day.pending ||
    day.note ||
    [day.punches, day.photos, day.flags, day.requests].some((list) => list.length > 0);
  return [...new Set([...parts.keys(), ...others])].sort().map(dayOn).filter(hasContent);
}

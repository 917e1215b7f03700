import { isOwner, minutesBetween } from '@team-attendance/rules';

import { formatDuration, formatTime } from './format';

/** For each mend: what the member `says`, which is also a request's reason, and what is then `asked`. */
export const EARLIER_WORDS = {
  clock_in: { says: 'I started earlier', asked: 'When did you start?' },
  break_taken: { says: 'I took a break', asked: 'When did your break start?' },
  break_start: { says: 'My break started earlier', asked: 'When did your break start?' },
  break_end: { says: 'My break ended earlier', asked: 'When did your break end?' },
  arrive: { says: 'I arrived earlier', asked: 'When did you arrive?' },
  site_switch: { says: 'I switched site earlier', asked: 'When did you switch?' },
  clock_out: { says: 'I finished earlier', asked: 'When did you finish?' },
  wrong_clock: { says: "My phone's clock was wrong", asked: 'When was it really?' },
};

const COUNTS_AT_ONCE = 'This counts at once. Your admin will see that the time was entered.';
const NEEDS_APPROVAL = 'This goes to an admin. Nothing moves until it is approved.';
const NEEDS_OWN_APPROVAL = 'Nothing moves until you approve it in Needs review.';
const JOINS = 'It goes into your waiting request, and the hours below are for all of it.';

/** The time that a request asks for first, or null if it names none. */
export function timeAskedIn({ date, changes = [] }, calendar) {
  const timed = changes.find(({ deviceTime }) => deviceTime);
  return timed ? formatTime(timed.deviceTime, calendar, date) : null;
}

/** What saving will do, given `useEarlier`'s preview. */
export function describeOutcome({ request, joins }, member) {
  if (!request) return COUNTS_AT_ONCE;
  const approval = isOwner(member) ? NEEDS_OWN_APPROVAL : NEEDS_APPROVAL;
  return joins ? `${approval} ${JOINS}` : approval;
}

const isAt = (instant, at) => minutesBetween(Date.parse(instant), at) === 0;
const lengthOf = (segments) =>
  formatDuration(segments.reduce((sum, each) => sum + each.workedMin + each.breakMin, 0));

/** What an entered time `at` makes of the break, trip, stay or shift that it bounds in the mended `day`. */
export function describeEntered(name, at, { segments }) {
  const begun = segments.findLast(({ start }) => isAt(start, at));
  const ended = segments.find(({ end }) => isAt(end, at));
  const pause = segments.flatMap(({ breaks }) => breaks).find(({ end }) => isAt(end, at));
  if (name === 'break_end') {
    return pause && `Break of ${formatDuration(minutesBetween(Date.parse(pause.start), at))}`;
  }
  if (name === 'break_start' || name === 'break_taken') {
    const { end } =
      segments.flatMap(({ breaks }) => breaks).find(({ start }) => isAt(start, at)) ?? {};
    return end && `Break of ${formatDuration(minutesBetween(at, Date.parse(end)))}`;
  }
  if (name === 'arrive') return ended && `Trip of ${lengthOf([ended])}`;
  if (name === 'site_switch') return begun && `${lengthOf([begun])} there`;
  const { shiftId } = (name === 'clock_out' ? ended : begun) ?? {};
  const shift = segments.filter((segment) => segment.shiftId === shiftId);
  return shiftId && `Shift of ${lengthOf(shift)}${shift.at(-1).end ? '' : ' so far'}`;
}

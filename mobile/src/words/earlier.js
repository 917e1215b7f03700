import { t } from '@lingui/core/macro';
import { isOwner, LOST_CORRECTION, MEND_REASONS, minutesBetween } from '@team-attendance/rules';

import { formatDuration, formatTime } from './format';

/** For each mend: what the member `says`, and what is then `asked`. */
export const earlierWords = () => ({
  clock_in: { says: t`I started earlier`, asked: t`When did you start?` },
  break_taken: { says: t`I took a break`, asked: t`When did your break start?` },
  break_start: { says: t`My break started earlier`, asked: t`When did your break start?` },
  break_end: { says: t`My break ended earlier`, asked: t`When did your break end?` },
  arrive: { says: t`I arrived earlier`, asked: t`When did you arrive?` },
  site_switch: { says: t`I switched site earlier`, asked: t`When did you switch?` },
  clock_out: { says: t`I finished earlier`, asked: t`When did you finish?` },
  wrong_clock: { says: t`My phone's clock was wrong`, asked: t`When was it really?` },
});

const MENDS = new Map(Object.entries(MEND_REASONS).map(([name, stored]) => [stored, name]));

function wordPart(part) {
  if (part === LOST_CORRECTION) {
    return t`This correction was lost when the server was restored from a backup.`;
  }
  return MENDS.has(part) ? earlierWords()[MENDS.get(part)].says : part;
}

/** The stored reason of a request or a correction, for showing. What someone typed stays as it is. */
export const wordReason = (reason) =>
  // One that was filled in for editing comes back in words, beside its code.
  reason && [...new Set(reason.split(' · ').map(wordPart))].join(' · ');

/** The time that a request asks for first, or null if it names none. */
export function timeAskedIn({ date, changes = [] }, calendar) {
  const timed = changes.find(({ deviceTime }) => deviceTime);
  return timed ? formatTime(timed.deviceTime, calendar, date) : null;
}

/** What saving will do, given `useEarlier`'s preview. */
export function describeOutcome({ request, joins }, member) {
  if (!request) return t`This counts at once. Your admin will see that the time was entered.`;
  const approval = isOwner(member)
    ? t`Nothing moves until you approve it in Needs review.`
    : t`This goes to an admin. Nothing moves until it is approved.`;
  const joined = t`It goes into your waiting request, and the hours below are for all of it.`;
  return joins ? `${approval} ${joined}` : approval;
}

const isAt = (instant, at) => minutesBetween(Date.parse(instant), at) === 0;
const minutesOf = (segments) =>
  segments.reduce((sum, each) => sum + each.workedMin + each.breakMin, 0);

const LENGTHS = {
  break: (length) => t`Break of ${length}`,
  trip: (length) => t`Trip of ${length}`,
  stay: (length) => t({ message: `${length} there`, comment: 'Time spent at a site' }),
  shift: (length) => t`Shift of ${length}`,
  openShift: (length) => t`Shift of ${length} so far`,
};

/** "Break of 30m", for a `kind` of LENGTHS. */
export const describeLength = (kind, minutes) => LENGTHS[kind](formatDuration(minutes));

/** What an entered time `at` makes of the break, trip, stay or shift that it bounds in the mended `day`. */
export function describeEntered(name, at, { segments }) {
  const begun = segments.findLast(({ start }) => isAt(start, at));
  const ended = segments.find(({ end }) => isAt(end, at));
  const pause = segments.flatMap(({ breaks }) => breaks).find(({ end }) => isAt(end, at));
  if (name === 'break_end') {
    return pause && describeLength('break', minutesBetween(Date.parse(pause.start), at));
  }
  if (name === 'break_start' || name === 'break_taken') {
    const { end } =
      segments.flatMap(({ breaks }) => breaks).find(({ start }) => isAt(start, at)) ?? {};
    return end && describeLength('break', minutesBetween(at, Date.parse(end)));
  }
  if (name === 'arrive') return ended && describeLength('trip', minutesOf([ended]));
  if (name === 'site_switch') return begun && describeLength('stay', minutesOf([begun]));
  const { shiftId } = (name === 'clock_out' ? ended : begun) ?? {};
  const shift = segments.filter((segment) => segment.shiftId === shiftId);
  return shiftId && describeLength(shift.at(-1).end ? 'shift' : 'openShift', minutesOf(shift));
}

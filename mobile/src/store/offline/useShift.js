import {
  canContinue,
  emptyDay,
  idOfShift,
  isLong,
  isOnTheClock,
  isOverdue,
  offeredTaps,
  openEndOf,
  saidStillWorkingAt,
  shownStandingOf,
  statusAt,
  stayOf,
} from '@team-attendance/rules';

import { leadingLogOf } from '../../taps/crew';
import { choiceAfterBreak, nextShiftLabels } from '../../taps/labels';
import { ownDaysOf } from '../../sync/ownDays';
import { ownLogOf } from '../../sync/ownLog';
import { isEndAskedFor } from './askedFor';
import { thisMinute } from './useMinute';
import { useTimedState } from './useTimedState';

/**
 * What Home asks about a shift that is open past the longest normal one, or null. `clockIn` is a punch
 * that will count once that shift has its `end`.
 */
function questionOf({ replay, requests }, shown, now) {
  if (!shown?.mustClose && (!isLong(shown, now) || shown.excused)) return null;
  const end = openEndOf(replay, idOfShift(replay.shifts.at(-1)));
  const clockIn = shown.mustClose ? replay.punches.find(({ id }) => id === end.clockInId) : null;
  const question = { end, clockIn, isOverdue: isOverdue(shown, now) };
  // Until it is overdue, the question is also the only way to a new shift.
  if (question.isOverdue && !clockIn && isEndAskedFor(end, requests)) return null;
  return { ...question, canResume: canContinue(shown, now) };
}

/** The visit to the present site (see `stayOf`), with its `segments` in the `day`. */
function stayIn(day, shift, { stayStarts }) {
  const stay = stayOf(shift, day.segments.at(-1).punchId, stayStarts);
  return {
    ...stay,
    segments: day.segments.filter(({ punchId }) => stay.punchIds.includes(punchId)),
  };
}

function shiftOf(state, log, now) {
  const { profile, prefs } = state;
  const { replay, standing, calendar, hours, requests } = log;
  const today = calendar.dateOf(now);
  const shown = shownStandingOf(log, prefs);
  const { status, date } = statusAt(shown, now, today);
  const question = questionOf(log, shown, now);
  const isOpen = isOnTheClock({ status });
  const [day = emptyDay(date)] = ownDaysOf(log, { from: date, to: date }, now);
  const segment = isOpen ? day.segments.at(-1) : null;
  const canUndo = saidStillWorkingAt(standing, prefs) > standing?.lastPunchAt;
  const isCounting = !isOverdue(standing, now);
  return {
    ...{ status, standing, replay, hours, requests, now, today, day, segment, question },
    isOwn: log === ownLogOf(state),
    stay: segment && stayIn(day, replay.shifts.at(-1), prefs),
    labels: isOpen ? { ...segment, ...choiceAfterBreak(state) } : nextShiftLabels(state, now),
    taps: shown?.mustClose ? [] : offeredTaps(status, profile),
    resumed: isOpen && (canUndo || !isCounting) ? { canUndo, isCounting } : null,
  };
}

const lastShifts = new WeakMap();

function shiftIn(state, log) {
  const now = thisMinute();
  const last = lastShifts.get(log);
  if (last?.prefs === state.prefs && last.shift.now === now) return last.shift;
  const shift = shiftOf(state, log, now);
  lastShifts.set(log, { prefs: state.prefs, shift });
  return shift;
}

/**
 * The shift that Home's buttons act on: its `status`, `day`, open `segment` and `stay` (or null), the
 * `labels` that it has or the next one will get, and the `taps` on offer. There may be a `question`
 * about a long shift, and `resumed` describes one that goes on. It `isOwn` unless a lead is off the
 * clock, and then it is that of one of their crew.
 */
export const presentShift = (state) => shiftIn(state, leadingLogOf(state, thisMinute()));

/** The `presentShift`, or the part of it that `select` gives. */
export const useShift = (select = (shift) => shift) =>
  useTimedState((state) => select(presentShift(state)));

/** The same of the member's own shift, whoever the buttons act on. Only this one's hours are shown. */
export const useOwnShift = () => useTimedState((state) => shiftIn(state, ownLogOf(state)));

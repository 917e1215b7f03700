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
import { useMemo } from 'react';

import { choiceAfterBreak, nextShiftLabels } from '../../sync/labels';
import { ownLogOf } from '../../sync/ownLog';
import { useEngineState } from './useEngineState';
import { useMinute } from './useMinute';
import { useOwnDays } from './useOwnTime';

/** What Home asks about a shift that is open past the longest normal one, or null. */
function questionOf({ replay, standing }, prefs, now) {
  if (!isLong(standing, now) && !isLong(standing, standing?.lastPunchAt)) return null;
  const end = openEndOf(replay, idOfShift(replay.shifts.at(-1)));
  const isWaiting = end.clockInAt > (saidStillWorkingAt(standing, prefs) ?? 0);
  const isAsked = isWaiting || (isLong(shownStandingOf(standing, prefs), now) && !standing.excused);
  if (!isAsked) return null;
  return {
    end,
    clockInAt: isWaiting ? end.clockInAt : null,
    canResume: canContinue(standing, now),
  };
}

/** The visit to the present site (see `stayOf`), with its `segments` in the `day`. */
function stayIn(day, shift) {
  const stay = stayOf(shift, day.segments.at(-1).punchId);
  return {
    ...stay,
    segments: day.segments.filter(({ punchId }) => stay.punchIds.includes(punchId)),
  };
}

function shiftOf(state, { days, status, date, now, today }) {
  const { profile, prefs } = state;
  const ownLog = ownLogOf(state);
  const { replay, standing, hours, requests = [] } = ownLog;
  const question = questionOf(ownLog, prefs, now);
  const isOpen = isOnTheClock({ status }) && !question;
  const day = days[0] ?? emptyDay(date);
  const segment = isOpen ? day.segments.at(-1) : null;
  const canUndo = saidStillWorkingAt(standing, prefs) > standing?.lastPunchAt;
  const isCounting = !isOverdue(standing, now);
  return {
    ...{ status, standing, replay, hours, requests, now, today, day, segment, question },
    stay: segment && stayIn(day, replay.shifts.at(-1)),
    labels: isOpen ? { ...segment, ...choiceAfterBreak(state) } : nextShiftLabels(state, now),
    taps: question?.clockInAt ? [] : offeredTaps(isOpen ? status : 'not_started', profile),
    resumed: isOpen && (canUndo || !isCounting) ? { canUndo, isCounting } : null,
  };
}

/**
 * The member's shift as Home shows it: its `status`, `day`, open `segment` and `stay` (or null), the
 * `labels` that it has or the next one will get, and the `taps` on offer. While there is a `question`
 * about a long shift, those are the next shift's. `resumed` describes a long one that goes on.
 */
export function useShift() {
  const profile = useEngineState((state) => state.profile);
  const log = useEngineState((state) => state.log);
  const entries = useEngineState((state) => state.entries);
  const prefs = useEngineState((state) => state.prefs);
  const { standing, calendar } = useEngineState(ownLogOf);
  const now = useMinute();
  const today = calendar.dateOf(now);
  const { status, date } = statusAt(shownStandingOf(standing, prefs), now, today);
  const { days } = useOwnDays(date, date);
  return useMemo(
    () => shiftOf({ profile, log, entries, prefs }, { days, status, date, now, today }),
    [profile, log, entries, prefs, days, status, date, now, today],
  );
}

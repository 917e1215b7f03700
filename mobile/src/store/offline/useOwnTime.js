import { daysOf, emptyDay, statusAt } from '@team-attendance/rules';
import { useMemo } from 'react';

import { ownLogOf } from '../../sync/ownLog';
import { useEngineState } from './useEngineState';
import { useMinute } from './useMinute';

function ownDays({ replay, hours, dayExtras }, from, to, now) {
  const isWanted = ({ date }) => date >= from && date <= to;
  const punches = replay.punches.filter(isWanted);
  const days = daysOf({ punches, shifts: replay.shifts.filter(isWanted) }, hours, now);
  const unpunched = dayExtras.filter(
    (extras) => isWanted(extras) && !days.some(({ date }) => date === extras.date),
  );
  return [...days, ...unpunched.map(({ date }) => emptyDay(date))].map((day) => {
    const extras = dayExtras.find(({ date }) => date === day.date);
    const ofDay = punches.filter(({ date }) => date === day.date);
    const pending = Boolean(extras?.pending) || ofDay.some((punch) => punch.pending);
    return { ...day, note: null, photos: [], ...extras, punches: ofDay, pending };
  });
}

/**
 * The member's own days from `from` to `to`, replayed on the phone from the saved log and the
 * outbox. Each also has its `punches` and `pending`; a day with only a note or photo has no punches.
 * The log is whole from `savedFrom` on: earlier days have to come from the server.
 */
export function useOwnDays(from, to) {
  const ownLog = useEngineState(ownLogOf);
  const savedFrom = useEngineState((state) => state.log.fromDate);
  const now = useMinute();
  const days = useMemo(() => ownDays(ownLog, from, to, now), [ownLog, from, to, now]);
  return { days, savedFrom };
}

/** The member's present status (see `statusAt`), with `today`, `now` and the `standing` behind it. */
export function useOwnStatus() {
  const { standing, calendar } = useEngineState(ownLogOf);
  const now = useMinute();
  return useMemo(() => {
    const today = calendar.dateOf(now);
    return { ...statusAt(standing, now, today), today, now, standing };
  }, [standing, calendar, now]);
}

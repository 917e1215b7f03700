import {
  addDays,
  allowedTaps,
  canContinue,
  emptyDay,
  isOnTheClock,
  LAST_DATE,
} from '@team-attendance/rules';
import { useMemo, useState } from 'react';

import { nextShiftLabels } from '../../sync/labels';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';
import { useOwnDays, useOwnStatus } from './useOwnTime';

const RECENT_DAYS = 14;

function tapsFor({ standing, now, isOpen, member, org }) {
  const opensShift = (action) => action.startsWith('clock_in');
  return allowedTaps(standing, now).filter((action) => {
    const isTravel = action.includes('travel');
    if (isTravel && !org.travelEnabled) return false;
    if (!member.active && (isTravel || opensShift(action))) return false;
    // An overdue shift allows both kinds, but Home offers one at a time.
    return opensShift(action) !== isOpen;
  });
}

/** The recent days with something to tell, newest first. The overdue shift has a notice of its own. */
const flaggedDays = (days, overdueShiftId) =>
  days
    .map((day) => ({
      ...day,
      causes: day.causes.filter(
        ({ flag, punchId }) => flag !== 'missing_clock_out' || punchId !== overdueShiftId,
      ),
    }))
    .filter(({ causes }) => causes.length > 0)
    .reverse();

/**
 * The member's shift as Home shows it: its `status`, `day`, open `segment` (or null), the `labels`
 * that it has or the next one will get, and the `taps` on offer. `overdue` describes a shift that
 * lacks its clock-out; resuming it only changes what is offered, and writes nothing.
 */
export function useShift() {
  const { member, org } = useSession();
  const own = useOwnStatus();
  const { standing, now, today } = own;
  const [resumedStart, setResumedStart] = useState(null);
  const canResume = own.overdueSince !== null && canContinue(standing, now);
  const isResumed = canResume && resumedStart === standing.start;
  const status = isResumed ? standing.state : own.status;
  const date = isResumed ? standing.date : own.date;
  const isOpen = isOnTheClock({ status });

  // A wrong clock can date a punch any time ahead, and its member has to hear of it.
  const { days } = useOwnDays(addDays(today, -RECENT_DAYS), LAST_DATE);
  const dayOn = (wanted) => days.find((each) => each.date === wanted) ?? emptyDay(wanted);
  const day = dayOn(date);
  const segment = isOpen ? day.segments.at(-1) : null;
  const overdueShiftId = own.overdueSince && dayOn(standing.date).segments.at(-1)?.shiftId;
  const flagged = useMemo(() => flaggedDays(days, overdueShiftId), [days, overdueShiftId]);
  // As text, so that Home is drawn again only when a label has changed.
  const nextLabels = useEngineState((state) => JSON.stringify(nextShiftLabels(state)));

  return {
    ...{ status, standing, now, today, day, segment, flagged },
    labels: segment ?? JSON.parse(nextLabels),
    taps: tapsFor({ standing, now, isOpen, member, org }),
    overdue: own.overdueSince && {
      since: own.overdueSince,
      canResume,
      isResumed,
      setResumed: (resumed) => setResumedStart(resumed ? standing.start : null),
    },
  };
}

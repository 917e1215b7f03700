import { t } from '@lingui/core/macro';
import { HOUR, Refusal } from '@team-attendance/rules';

import { lastShiftOf } from '../../taps/crew';
import { planJoining, planLeaving } from '../../taps/crewPlanning';
import { useSession } from '../session/SessionContext';

/** How long before the lead someone may have started. */
const EARLIEST_START = 6 * HOUR;

/**
 * The terms (see typedTime.js) of an earlier time at which these people came or left.
 * `tryAt(instant)` gives the plan, or throws the `Refusal` that saving would meet.
 */
export function useCrewTime({ isLeaving, memberIds, startedAt }) {
  const { engine } = useSession();
  const [state, now] = [engine.getState(), Date.now()];
  const shift =
    isLeaving && memberIds.map((id) => lastShiftOf(state, id)).sort((a, b) => a.start - b.start)[0];
  const within = { from: shift ? shift.start : startedAt - EARLIEST_START, to: now };
  const usual = shift
    ? { ...within, to: Math.min(now, shift.longAt) }
    : { from: startedAt - HOUR, to: now };

  function tryAt(at) {
    const plan = isLeaving ? planLeaving : planJoining;
    try {
      return plan(state, { memberIds, at }, { now: Date.now(), newId: () => 'preview' });
    } catch (error) {
      if (error.code !== 'before_last_punch') throw error;
      throw new Refusal(error.code, t`That is before their last punch.`);
    }
  }

  return { within, usual, tryAt };
}

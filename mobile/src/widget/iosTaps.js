import { planTap } from '@team-attendance/rules';
import { v5 } from 'uuid';

import { labelsForTap } from '../taps/labels';

export const keyOfTap = ({ memberId, action, madeAt }) => `${memberId}/${action}/${madeAt}`;

/** The engine's state without the punches from `time` on, which the member had yet to make. */
function stateBefore(state, time) {
  const isEarlier = ({ deviceTime }) => Date.parse(deviceTime) < time;
  return {
    ...state,
    log: { ...state.log, punches: state.log.punches.filter(isEarlier) },
    entries: state.entries.filter(({ punches }) => !punches || punches.every(isEarlier)),
  };
}

/**
 * The punches of a tap that `IosWidget` recorded, under the same ids each time. It is planned from
 * the standing that the widget showed, so it is never refused here: if another phone has
 * contradicted it, the log keeps it as rejected and flags the day.
 */
export function punchesOfTap(tap, state) {
  const { memberId, action, madeAt, before, after } = tap;
  const isSameTeam = memberId === state.profile.member.id;
  const earlier = stateBefore(state, after.lastPunchAt);
  const labels = isSameTeam && labelsForTap(earlier, { action }, madeAt);
  const newId = (type) => v5(`${keyOfTap(tap)}/${type}`, v5.URL);
  return planTap(before, { ...labels, action, source: 'widget' }, { now: madeAt, newId }).punches;
}

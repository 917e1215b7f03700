import { createTurns } from '../services/common/turns.js';

/**
 * A hook that starts one call of a team for each turn of the event loop. However many it sends at
 * once, another team's punch then waits for one of them and not for all. A route that shares out its
 * own time sets `config.takesOwnTurns`.
 */
export function takeTeamTurns() {
  const inTurn = createTurns();
  return ({ caller, routeOptions }, reply, done) => {
    if (!caller || routeOptions.config.takesOwnTurns) return done();
    inTurn([caller.membership?.orgId ?? caller.userId], () => {}).then(() => done(), done);
  };
}

import { TAPS } from '@team-attendance/rules';

import { FIX_WAIT_MS } from '../sync/kinds/punches.js';

export const takesFix = ({ type }) => Boolean(TAPS[type].takesFix);

/**
 * Holds a saved punch back for its location, and releases it with the best fix so far.
 *
 * `locate({onStart, onFix, signal})` resolves with `{lat, lng, accuracyM}` once a fix is good enough,
 * or with null if there can be none. It calls `onStart` once it has permission and `onFix` with each
 * better fix, and stops when `signal` aborts.
 */
export function createFixWait({ outbox, clock, remember, send }) {
  const releases = new Set();
  let attached = Promise.resolve();

  async function bestFix(fixDueAt, locate) {
    const search = new AbortController();
    let best = null;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const timer = clock.setTimeout(release, FIX_WAIT_MS);

    function onFix(fix) {
      // Timers stand still in a pocketed phone, and a later fix would be of another place.
      if (fix && clock.now() <= fixDueAt) best = fix;
    }
    // Android reports its permission question as leaving the app, which must not end the wait.
    const onStart = () => !search.signal.aborted && releases.add(release);
    locate({ onStart, onFix, signal: search.signal }).then(onFix).then(release, release);

    await released;
    releases.delete(release);
    clock.clearTimeout(timer);
    search.abort();
    return best;
  }

  async function attachFix({ id, fixDueAt, punches }, locate) {
    const fix = await bestFix(fixDueAt, locate);
    const placed = punches.map((punch) => (takesFix(punch) ? { ...punch, ...fix } : punch));
    await outbox.amend(id, { fixDueAt: null, punches: placed });
    send();
    await remember({ locationMissed: !fix, ...(fix && { lastFix: fix }) });
  }

  return {
    // If the fix cannot be stored, the punch stands without it, and goes when the wait runs out.
    attachFix(entry, locate) {
      attached = Promise.allSettled([attached, attachFix(entry, locate)]).then(() => {});
    },
    /**
     * For when the app leaves the screen, after which the system soon stops its timers. Resolves once
     * the punches are free to go.
     */
    stopWaitingForFixes() {
      releases.forEach((release) => release());
      return attached;
    },
  };
}

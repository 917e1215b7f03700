import { CLOCK_TOLERANCE, MINUTE } from '@team-attendance/rules';

import { SAVED_PREFIX } from './savedCopy.js';
import { readJson } from './storedJson.js';

/**
 * Notices that the phone's clock has gone back since the server was last heard from. It was then wrong
 * either before or after, and the server cannot tell once it has been put right. So the punches that
 * wait, and those made until the server is heard from again, are marked `clockWentBack`.
 */
export function createClockWatch({ userId, storage, outbox, clock, inTurn }) {
  const key = `${SAVED_PREFIX}${userId}/clock`;
  let seen = { latest: 0, wentBack: false };
  let stored = seen;

  // Kept out of the engine's state, where each new reading would redraw the screen.
  async function store() {
    if (seen.wentBack === stored.wentBack && Math.abs(seen.latest - stored.latest) < MINUTE) return;
    stored = seen;
    // A phone too full for this still has the times of its entries.
    await inTurn(() => storage.set(key, JSON.stringify(seen))).catch(() => {});
  }

  /** Reads the clock, and says whether it has gone back. Touches no storage. */
  function hasGoneBack() {
    const now = clock.now();
    const latest = Math.max(seen.latest, outbox.waiting('punches').at(-1)?.createdAt ?? 0);
    const wentBack = seen.wentBack || latest - now > CLOCK_TOLERANCE;
    seen = { latest: Math.max(seen.latest, now), wentBack };
    return wentBack;
  }

  /** Marks the waiting punches if the clock has gone back. Call it before they are sent. */
  async function check() {
    if (hasGoneBack()) {
      const unmarked = outbox.waiting('punches').filter((entry) => !entry.clockWentBack);
      for (const { id } of unmarked) await outbox.amend(id, { clockWentBack: true });
    }
    store();
  }

  /** Starts afresh, once no punch is left whose time the server has not compared with its own. */
  function noteContact() {
    if (outbox.waiting('punches').length > 0) return;
    seen = { latest: clock.now(), wentBack: false };
    store();
  }

  async function load() {
    seen = stored = { ...seen, ...readJson(await storage.get(key)) };
  }

  return { load, hasGoneBack, check, noteContact };
}

import { planTap, problemWith, TAPS } from '../index.js';

/** The taps that would count after a member's standing, an overdue shift's included. */
export const allowedTaps = (standing, now) =>
  Object.keys(TAPS).filter(
    (action) => !problemWith(() => planTap(standing, { action }, { now, newId: () => 'new' })),
  );

import { PUNCH_TYPES, readInstant } from '@team-attendance/rules';

export const FIX_WAIT_MS = 10_000;

// Bounded on both sides, so that a clock set back cannot hold the outbox.
export const awaitsFix = ({ fixDueAt }, now) => fixDueAt > now && fixDueAt - now <= FIX_WAIT_MS;

const isPunch = (punch) =>
  typeof punch?.id === 'string' &&
  PUNCH_TYPES.includes(punch.type) &&
  readInstant(punch.deviceTime) !== null;

/** The one or two punches of a tap. sendPunches.js sends them. */
export const tap = {
  isWhole: ({ punches }) => Array.isArray(punches) && punches.length > 0 && punches.every(isPunch),
  layOver(own, { punches }) {
    for (const punch of punches) {
      if (!own.punches.has(punch.id)) own.punches.set(punch.id, { ...punch, pending: true });
    }
  },
};

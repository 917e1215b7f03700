import { PUNCH_TYPES, readInstant } from '@team-attendance/rules';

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

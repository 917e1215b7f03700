import { MINUTE } from '@team-attendance/rules';
import { useSyncExternalStore } from 'react';

// Checked each second, so that it also catches up soon after the phone wakes or its clock is set.
export function watchTime(onChange) {
  const timer = setInterval(onChange, 1000);
  return () => clearInterval(timer);
}

export const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The start of the present minute, in epoch milliseconds. Renders again as it changes. */
export const useMinute = () => useSyncExternalStore(watchTime, thisMinute);

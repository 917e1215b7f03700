import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** True for a moment after `value` changes: long enough to ignore the second half of a double tap. */
export function useJustChanged(value) {
  const [rested, setRested] = useState({ value, isResting: true });
  if (rested.value !== value) setRested({ value, isResting: false });
  useEffect(() => {
    if (rested.isResting) return undefined;
    const timer = setTimeout(() => setRested({ ...rested, isResting: true }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [rested]);
  return !rested.isResting;
}

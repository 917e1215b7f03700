import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';

import { hasSheet, watchFeedback } from './feedback';

/** `value`, except that it stays as it was for as long as a sheet is open over this screen. */
export function useHeldUnderSheet(value) {
  const isAnyOpen = useSyncExternalStore(watchFeedback, hasSheet);
  const isHeld = useIsFocused() && isAnyOpen;
  const [held, hold] = useState(value);
  if (!isHeld && held !== value) hold(value);
  return isHeld ? held : value;
}

import { useEffect, useState } from 'react';

import DrawerMenu from './DrawerMenu';
import { isDrawerOpen } from './isDrawerOpen';

const SLIDE_MS = 300;

/** Nothing is drawn once it has slid shut, so neither a screen reader nor the Tab key can wander in. */
export default function DrawerContent({ screens, state, navigation }) {
  const isOpen = isDrawerOpen(state);
  const [wasOpen, setWasOpen] = useState(false);
  useEffect(() => {
    if (isOpen) return setWasOpen(true);
    const timer = setTimeout(() => setWasOpen(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);
  return (isOpen || wasOpen) && <DrawerMenu {...{ screens, isOpen, navigation }} />;
}

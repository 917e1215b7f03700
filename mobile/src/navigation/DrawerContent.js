import { useDrawerStatus } from '@react-navigation/drawer';
import { useEffect, useState } from 'react';

import DrawerMenu from './DrawerMenu';

const SLIDE_MS = 300;

/** Nothing is drawn once it has slid shut, so neither a screen reader nor the Tab key can wander in. */
export default function DrawerContent({ screens, navigation }) {
  const isOpen = useDrawerStatus() === 'open';
  const [wasOpen, setWasOpen] = useState(false);
  useEffect(() => {
    if (isOpen) return setWasOpen(true);
    const timer = setTimeout(() => setWasOpen(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);
  return (isOpen || wasOpen) && <DrawerMenu {...{ screens, isOpen, navigation }} />;
}

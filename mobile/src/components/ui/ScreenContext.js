import { createContext } from 'react';

/** What the navigator knows about the screen around a component. */
export const ScreenContext = createContext({
  title: '',
  teamName: '',
  isTab: false,
  firstWeekday: 1,
});

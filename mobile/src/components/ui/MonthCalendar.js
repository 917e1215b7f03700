import { createContext, useContext } from 'react';
import Calendar from 'react-native-calendars/src/calendar';

import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';
import { ScreenContext } from './ScreenContext';

// Weeks sit close, so that one with no dates takes no room.
const THEME = { 'stylesheet.calendar.main': { week: { flexDirection: 'row', marginVertical: 1 } } };

// The calendar passes its days none of our props.
const DayContext = createContext(null);

function Day({ date: { dateString: date } }) {
  const props = useContext(DayContext)(date);
  return props && <CalendarDay date={date} {...props} />;
}

/**
 * react-native-calendars in the app's look. `dayOf(date)` gives CalendarDay's props, or null to
 * leave a date out. The library is large, so import this file lazily.
 */
export default function MonthCalendar({ dayOf, ...props }) {
  const { firstWeekday } = useContext(ScreenContext);
  return (
    <DayContext value={dayOf}>
      <Calendar
        firstDay={firstWeekday}
        hideExtraDays
        theme={THEME}
        customHeader={CalendarHeader}
        dayComponent={Day}
        {...props}
      />
    </DayContext>
  );
}

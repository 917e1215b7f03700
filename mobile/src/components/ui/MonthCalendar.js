import Calendar from 'react-native-calendars/src/calendar';

import { colors, typography } from '../../constants/theme';
import Icon from './Icon';

const THEME = {
  calendarBackground: colors.card,
  monthTextColor: colors.text,
  textMonthFontWeight: typography.heading.fontWeight,
  textSectionTitleColor: colors.detail,
  dayTextColor: colors.text,
  textDayFontWeight: typography.input.fontWeight,
  todayTextColor: colors.green,
  selectedDayBackgroundColor: colors.navy,
  selectedDayTextColor: colors.onDark,
};

const renderArrow = (side) => <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} />;

/** react-native-calendars in the app's look. It is large, so import this file lazily. */
export default function MonthCalendar({ theme, ...props }) {
  return (
    <Calendar
      firstDay={1}
      hideExtraDays
      theme={{ ...THEME, ...theme }}
      renderArrow={renderArrow}
      {...props}
    />
  );
}

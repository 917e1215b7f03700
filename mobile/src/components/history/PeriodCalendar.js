import { createContext, lazy, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../ui';
import CalendarDay from './CalendarDay';

const MonthCalendar = lazy(() => import('../ui/MonthCalendar'));

const monthOf = (date) => date.slice(0, 7);

// Weeks sit close, so that those outside the period take no room.
const TIGHT_WEEKS = {
  'stylesheet.calendar.main': { week: { flexDirection: 'row', marginVertical: 1 } },
};

// The calendar passes its days none of our props.
const PeriodContext = createContext(null);

function PeriodDate({ date: { dateString: date } }) {
  const { period, days, today, onOpen } = useContext(PeriodContext);
  if (date < period.from || date > period.to) return null;
  const day = days.find((each) => each.date === date);
  const onPress = day || date <= today ? () => onOpen(date) : undefined;
  return <CalendarDay date={date} day={day} isToday={date === today} onPress={onPress} />;
}

/** The month view of a closing `period`: each month that it touches, with only the period's dates. */
export default function PeriodCalendar({ period, days, today, onOpen }) {
  const months = [...new Set([period.from, period.to].map(monthOf))];
  return (
    <Card style={styles.card}>
      <PeriodContext value={{ period, days, today, onOpen }}>
        {months.map((month) => (
          <MonthCalendar
            key={month}
            initialDate={`${month}-01`}
            hideArrows
            dayComponent={PeriodDate}
            theme={TIGHT_WEEKS}
          />
        ))}
      </PeriodContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.xs, paddingTop: spacing.xs, overflow: 'hidden' },
});

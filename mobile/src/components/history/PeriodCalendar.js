import { t } from '@lingui/core/macro';
import { lazy } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatDate, formatDuration } from '../../words/format';
import { Card } from '../ui';

const MonthCalendar = lazy(() => import('../ui/MonthCalendar'));

const monthOf = (date) => date.slice(0, 7);

const hoursOf = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** The month view of a pay `period`: each month that it touches, with only the period's dates. */
export default function PeriodCalendar({ period, days, today, onOpen }) {
  const months = [...new Set([period.from, period.to].map(monthOf))];

  function dayOf(date) {
    if (date < period.from || date > period.to) return null;
    const day = days.find((each) => each.date === date);
    const isFlagged = day?.flags.length > 0;
    const worked = day ? formatDuration(day.workedMin) : t`no punches`;
    const hasExtras = Boolean(day?.note) || day?.photos.length > 0;
    const remarks = [
      worked,
      isFlagged && t({ message: 'flagged', comment: 'Said of a day.' }),
      hasExtras && t`with a note or photo`,
    ];
    return {
      label: `${formatDate(date)}: ${remarks.filter(Boolean).join(', ')}`,
      ...(day && {
        note: day.clockInAt || !hasExtras ? hoursOf(day.workedMin) : t`Note`,
        tone: isFlagged ? 'red' : 'green',
      }),
      isToday: date === today,
      onPress: day || date <= today ? () => onOpen(date) : undefined,
    };
  }

  return (
    <Card style={styles.card}>
      {months.map((month) => (
        <MonthCalendar key={month} initialDate={`${month}-01`} hideArrows dayOf={dayOf} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    overflow: 'hidden',
  },
});

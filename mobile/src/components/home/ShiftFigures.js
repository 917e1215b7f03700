import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatDuration } from '../../words/format';
import { nameOfDay } from '../../words/punches';
import { Figures } from '../ui';

/** The running minutes of the `day`, and of the present trip or `stay` if there is one. */
export default function ShiftFigures({ day, today, stay }) {
  const kind = stay?.segments.at(-1).kind;
  const minutes = stay?.segments
    .filter((segment) => segment.kind === kind)
    .reduce((sum, { workedMin }) => sum + workedMin, 0);
  const figures = {
    [nameOfDay(day.date, today)]: formatDuration(day.workedMin),
    [kind === 'travel' ? 'This trip' : 'Here']: stay ? formatDuration(minutes) : '–',
    Break: formatDuration(day.breakMin),
  };
  return <Figures figures={figures} style={styles.panel} />;
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: spacing.md,
    backgroundColor: colors.page,
    borderRadius: radii.control,
  },
});

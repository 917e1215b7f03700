import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatDuration } from '../../words/format';
import { Figures } from '../ui';

/** The running minutes of the `day`, and of its open `segment` if there is one. */
export default function ShiftFigures({ day, segment }) {
  const here = segment?.kind === 'travel' ? 'This trip' : 'Here';
  const figures = {
    Today: formatDuration(day.workedMin),
    [here]: segment ? formatDuration(segment.workedMin) : '–',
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

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatDuration } from '../../utils/format';
import { Figure, Row } from '../ui';

/** The running minutes of the `day`, and of its open `segment` if there is one. */
export default function ShiftFigures({ day, segment }) {
  return (
    <Row gap={spacing.xs} style={styles.panel}>
      <Figure label="Today" value={formatDuration(day.workedMin)} />
      <View style={styles.rule} />
      <Figure
        label={segment?.kind === 'travel' ? 'This trip' : 'Here'}
        value={segment ? formatDuration(segment.workedMin) : '–'}
      />
      <View style={styles.rule} />
      <Figure label="Break" value={formatDuration(day.breakMin)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: spacing.md,
    backgroundColor: colors.page,
    borderRadius: radii.control,
  },
  rule: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
});

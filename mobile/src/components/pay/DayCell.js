import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../constants/theme';
import { formatDate, formatDuration } from '../../words/format';
import { formatBriefly } from '../../words/pay';
import { Icon, Text, Touchable } from '../ui';

/** How each kind of day looks, and what it is called. */
export const CELL_KINDS = {
  worked: { ink: colors.text, fill: colors.clear },
  marked: { title: 'Check', icon: 'flag', ink: colors.amber, fill: tones.amber.tint },
  running: { title: 'Still running', icon: 'play', ink: colors.green, fill: tones.green.tint },
  unknown: { title: 'Unknown', sign: '?', ink: colors.primary, fill: tones.navy.tint },
  empty: { title: 'No hours', sign: '–', ink: colors.detail, fill: tones.grey.tint },
  paid: { title: 'Paid', icon: 'checkmark', ink: colors.hint, fill: colors.clear },
};

/** The face of a kind of day, with `text` in place of its sign. */
export function CellFace({ kind, text, isDense, style }) {
  const { icon, sign, ink, fill } = CELL_KINDS[kind];
  const words = text ?? sign;
  return (
    <View
      style={[styles.face, { backgroundColor: fill }, kind === 'marked' && styles.marked, style]}
    >
      {icon && <Icon name={icon} size={text ? 10 : 14} color={ink} />}
      {Boolean(words) && (
        <Text
          variant="caption"
          color={ink}
          maxFontSizeMultiplier={1.2}
          style={isDense ? styles.dense : styles.roomy}
        >
          {words}
        </Text>
      )}
    </View>
  );
}

/** One of a row's cells (see `timesheetRows`), for the person of this `name`. */
export default function DayCell({ cell, name, isDense, onPress }) {
  const { date, kind, line, isMarked } = cell;
  if (kind === 'ahead') return <View style={styles.cell} />;
  const state = line ? formatDuration(line.workedMin) : CELL_KINDS[kind].title;
  const label = [name, formatDate(date), state, isMarked && CELL_KINDS.marked.title];
  return (
    <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.cell}>
      <CellFace
        kind={isMarked && kind !== 'running' ? 'marked' : kind}
        text={line && formatBriefly(line.workedMin)}
        isDense={isDense}
        style={styles.inCell}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  inCell: { flex: 1, marginHorizontal: 1, marginVertical: 2 },
  marked: { borderWidth: 1, borderColor: tones.amber.bright },
  roomy: { fontSize: 13, fontVariant: ['tabular-nums'] },
  dense: { fontSize: 11, fontWeight: '500', letterSpacing: -0.6, marginHorizontal: -4 },
});

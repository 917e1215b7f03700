import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../constants/theme';
import { formatDate, formatDuration } from '../../words/format';
import { formatBriefly } from '../../words/pay';
import { Icon, Text, Touchable } from '../ui';

const LOOKS = {
  worked: { ink: colors.text, fill: colors.clear },
  marked: { icon: 'flag', ink: colors.amber, fill: tones.amber.tint },
  running: { icon: 'play', ink: colors.green, fill: tones.green.tint },
  unknown: { sign: '?', ink: colors.primary, fill: tones.navy.tint },
  empty: { sign: '–', ink: colors.detail, fill: tones.grey.tint },
  paid: { icon: 'checkmark', ink: colors.hint, fill: colors.clear },
};

/** What each kind of day is called, but for a worked one, which shows its hours. */
export const cellWords = () => ({
  marked: t({ message: 'Check', context: 'a day that needs checking' }),
  running: t`Still running`,
  unknown: t`Unknown`,
  empty: t`No hours`,
  paid: t`Paid`,
});

/** The face of a kind of day, with `text` in place of its sign. */
export function CellFace({ kind, text, isDense, style }) {
  const { icon, sign, ink, fill } = LOOKS[kind];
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
  const state = line ? formatDuration(line.workedMin) : cellWords()[kind];
  const label = [name, formatDate(date), state, isMarked && cellWords().marked];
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

import { t } from '@lingui/core/macro';
import { addDays, MAX_RANGE_DAYS, periodBefore, periodOf, weekOf } from '@team-attendance/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatPeriod } from '../../words/format';
import Chips from './Chips';
import DateField from './DateField';
import Row from './Row';
import Text from './Text';

const allOptions = () => [
  { value: 'current', title: t`This period` },
  { value: 'previous', title: t`Previous` },
  { value: 'lastWeek', title: t`Last week` },
  { value: 'custom', title: t`Any dates` },
];

const isSame = (a, b) => a.from === b.from && a.to === b.to;

const clamp = (date, min, max) => [min, date, max].sort()[1];

/** Chooses `value`, a `{from, to}` that is always in order and never longer than the server takes. */
export default function PeriodChooser({ value, today, closings, onChange }) {
  const [wantsCustom, setWantsCustom] = useState(false);
  const current = periodOf(today, closings);
  const presets = {
    current,
    previous: periodBefore(current, closings),
    lastWeek: weekOf(addDays(weekOf(today, closings).from, -1), closings),
  };
  const matching = Object.keys(presets).find((name) => isSame(presets[name], value));
  const isRepeat = ({ value: name }) =>
    name === 'lastWeek' && isSame(presets.lastWeek, presets.previous);
  const options = allOptions().filter((option) => !isRepeat(option));
  const choice = wantsCustom || !matching ? 'custom' : matching;

  function choose(name) {
    setWantsCustom(name === 'custom');
    if (name !== 'custom') onChange(presets[name]);
  }
  const startOn = (from) =>
    onChange({ from, to: clamp(value.to, from, addDays(from, MAX_RANGE_DAYS - 1)) });
  const endOn = (to) =>
    onChange({ from: clamp(value.from, addDays(to, 1 - MAX_RANGE_DAYS), to), to });

  return (
    <View style={styles.chooser}>
      <Chips label={t`Period`} inPairs options={options} value={choice} onChange={choose} />
      {choice === 'custom' ? (
        <Row>
          <DateField grow withYear label={t`From`} value={value.from} onChange={startOn} />
          <DateField grow withYear label={t`To`} value={value.to} onChange={endOn} />
        </Row>
      ) : (
        <Text variant="strong">{formatPeriod(value)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.md },
});

import { addDays, MAX_RANGE_DAYS, periodBefore, periodOf } from '@team-attendance/rules';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatPeriod } from '../../words/format';
import Chips from './Chips';
import DateField from './DateField';
import Row from './Row';
import Text from './Text';

const OPTIONS = [
  { value: 'current', title: 'This period' },
  { value: 'previous', title: 'Previous' },
  { value: 'lastWeek', title: 'Last week' },
  { value: 'custom', title: 'Any dates' },
];

/** Monday to Sunday, as the calendar draws its weeks. */
function weekBefore(date) {
  const to = addDays(date, -moment.utc(date).isoWeekday());
  return { from: addDays(to, -6), to };
}

const clamp = (date, min, max) => [min, date, max].sort()[1];

/** Chooses `value`, a `{from, to}` that is always in order and never longer than the server takes. */
export default function PeriodChooser({ value, today, closings, onChange }) {
  const [wantsCustom, setWantsCustom] = useState(false);
  const current = periodOf(today, closings);
  const presets = {
    current,
    previous: periodBefore(current, closings),
    lastWeek: weekBefore(today),
  };
  const matching = Object.keys(presets).find(
    (name) => presets[name].from === value.from && presets[name].to === value.to,
  );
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
      <Chips label="Period" inPairs options={OPTIONS} value={choice} onChange={choose} />
      {choice === 'custom' ? (
        <Row>
          <DateField grow withYear label="From" value={value.from} onChange={startOn} />
          <DateField grow withYear label="To" value={value.to} onChange={endOn} />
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

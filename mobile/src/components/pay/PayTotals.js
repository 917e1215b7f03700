import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { figuresOfPay, formatPay } from '../../words/pay';
import FigureHero from '../days/FigureHero';
import { Figures, Pill } from '../ui';

/** A run's `totals`. Where it `isBrief` they take one line, which leaves the height to the timesheet. */
export default function PayTotals({ totals, concernCount, isBrief }) {
  const concerns = concernCount > 0 && (
    <Pill
      onDark={!isBrief}
      tone="amber"
      icon="warning"
      text={plural(concernCount, { one: '# thing to check', other: '# things to check' })}
    />
  );
  const total = formatPay(totals.workedMin);
  if (isBrief) {
    return (
      <View style={styles.brief}>
        {concerns}
        <Figures figures={{ [t`To pay`]: total, ...figuresOfPay(totals) }} style={styles.figures} />
      </View>
    );
  }
  return (
    <FigureHero
      label={t`To pay`}
      value={total}
      trailing={concerns}
      figures={figuresOfPay(totals)}
    />
  );
}

const styles = StyleSheet.create({
  brief: { flex: 3, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figures: { flex: 1 },
});

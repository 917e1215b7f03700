import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCount } from '../../words/format';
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
      text={formatCount(concernCount, 'thing to check', 'things to check')}
    />
  );
  const total = formatPay(totals.workedMin);
  if (isBrief) {
    return (
      <View style={styles.brief}>
        {concerns}
        <Figures figures={{ 'To pay': total, ...figuresOfPay(totals) }} style={styles.figures} />
      </View>
    );
  }
  return (
    <FigureHero label="To pay" value={total} trailing={concerns} figures={figuresOfPay(totals)} />
  );
}

const styles = StyleSheet.create({
  brief: { flex: 3, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figures: { flex: 1 },
});

import { t } from '@lingui/core/macro';

import { formatDuration } from '../../words/format';
import FigureHero from './FigureHero';

/** The `totals` of a day or a period. */
export default function WorkedHero({ totals, detail, trailing }) {
  const [travelTime, paidBreakTime] = [totals.travelMin, totals.paidBreakMin].map(formatDuration);
  const travel = totals.travelMin > 0 && t`includes ${travelTime} travel`;
  const paidBreak = totals.paidBreakMin > 0 && t`includes ${paidBreakTime} paid break`;
  return (
    <FigureHero
      label={t`Worked`}
      value={formatDuration(totals.workedMin)}
      detail={[detail, travel, paidBreak].filter(Boolean).join(' · ')}
      trailing={trailing}
      figures={{
        [t`Break`]: formatDuration(totals.breakMin),
        [t`Early`]: formatDuration(totals.earlyMin),
        [t`Overtime`]: formatDuration(totals.overtimeMin),
      }}
    />
  );
}

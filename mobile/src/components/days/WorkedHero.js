import { formatDuration } from '../../words/format';
import FigureHero from './FigureHero';

/** The `totals` of a day or a period. */
export default function WorkedHero({ totals, detail, trailing }) {
  const travel = totals.travelMin > 0 && `includes ${formatDuration(totals.travelMin)} travel`;
  const paidBreak =
    totals.paidBreakMin > 0 && `includes ${formatDuration(totals.paidBreakMin)} paid break`;
  return (
    <FigureHero
      label="Worked"
      value={formatDuration(totals.workedMin)}
      detail={[detail, travel, paidBreak].filter(Boolean).join(' · ')}
      trailing={trailing}
      figures={{
        Break: formatDuration(totals.breakMin),
        Early: formatDuration(totals.earlyMin),
        Overtime: formatDuration(totals.overtimeMin),
      }}
    />
  );
}

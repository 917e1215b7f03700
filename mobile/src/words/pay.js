import { formatDifference } from '@team-attendance/rules';

import { formatCount, formatDate, formatDuration } from './format';

/** "9h 30m", or "−45m". */
export const formatPay = (minutes) =>
  minutes < 0 ? formatDifference(minutes) : formatDuration(minutes);

/** "9:30" or "−0:45", for a timesheet's narrow columns. */
export function formatBriefly(minutes) {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '−' : ''}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
}

export const countPeople = (count) => formatCount(count, 'person', 'people');

/** The figures of an adjustment: "+1h 00m", "+1h 00m · Overtime +30m" or "Early −20m". */
export const describeAdjustment = ({ workedMin, overtimeMin, earlyMin }) =>
  [
    workedMin && formatDifference(workedMin),
    overtimeMin && `Overtime ${formatDifference(overtimeMin)}`,
    earlyMin && `Early ${formatDifference(earlyMin)}`,
  ]
    .filter(Boolean)
    .join(' · ');

/** The totals of a run, as Figures takes them. */
export const figuresOfPay = ({ overtimeMin, earlyMin, adjustedMin }) => ({
  Overtime: formatPay(overtimeMin),
  Early: formatPay(earlyMin),
  Adjustments: adjustedMin ? formatDifference(adjustedMin) : formatPay(0),
});

export const describeBelowZero = (name, { workedMin }) =>
  `${name} comes to ${formatPay(workedMin)}: more was paid before than is owed now.`;

export const describeFirstRun = (from) =>
  `Hours before ${formatDate(from, 'monthDayAndYear')} count as already paid.`;

/** What an admin agrees to. `warnings` are sentences. */
export function questionOfPayRun({ through }, totals, warnings) {
  const figures = { Total: formatPay(totals.workedMin), ...figuresOfPay(totals) };
  const lines = Object.entries(figures).map(([label, value]) => `${label}: ${value}`);
  return {
    title: `Pay ${countPeople(totals.memberCount)} up to ${formatDate(through, 'monthDay')}?`,
    text: [lines.join('\n'), ...warnings].join('\n\n'),
    confirmTitle: 'Pay and create the file',
  };
}

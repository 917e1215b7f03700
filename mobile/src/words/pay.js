import { plural, t } from '@lingui/core/macro';
import { formatDifference } from '@team-attendance/rules';

import { formatDate, formatDuration } from './format';

/** "9h 30m", or "−45m". */
export const formatPay = (minutes) =>
  minutes < 0 ? formatDifference(minutes) : formatDuration(minutes);

/** "9:30" or "−0:45", for a timesheet's narrow columns. */
export function formatBriefly(minutes) {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '−' : ''}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
}

export const countPeople = (count) => plural(count, { one: '# person', other: '# people' });

export const describeOvertime = (duration) => t`Overtime ${duration}`;

const describeEarly = (duration) =>
  t({ message: `Early ${duration}`, comment: 'Time worked before the standard hours' });

/** The figures of an adjustment: "+1h 00m", "+1h 00m · Overtime +30m" or "Early −20m". */
export const describeAdjustment = ({ workedMin, overtimeMin, earlyMin }) =>
  [
    workedMin && formatDifference(workedMin),
    overtimeMin && describeOvertime(formatDifference(overtimeMin)),
    earlyMin && describeEarly(formatDifference(earlyMin)),
  ]
    .filter(Boolean)
    .join(' · ');

/** The totals of a run, as Figures takes them. */
export const figuresOfPay = ({ overtimeMin, earlyMin, adjustedMin }) => ({
  [t`Overtime`]: formatPay(overtimeMin),
  [t`Early`]: formatPay(earlyMin),
  [t`Adjustments`]: adjustedMin ? formatDifference(adjustedMin) : formatPay(0),
});

export function describeBelowZero(name, { workedMin }) {
  const total = formatPay(workedMin);
  return t`${name} comes to ${total}: more was paid before than is owed now.`;
}

export function describeFirstRun(from) {
  const date = formatDate(from, 'monthDayAndYear');
  return t`Hours before ${date} count as already paid.`;
}

/** What the button that makes a run of these totals says. */
export function titleOfPaying({ memberCount, workedMin }) {
  const total = formatPay(workedMin);
  return plural(memberCount, { one: `Pay # person · ${total}`, other: `Pay # people · ${total}` });
}

/** What an admin agrees to. `warnings` are sentences. */
export function questionOfPayRun({ through }, totals, warnings) {
  const { memberCount, workedMin } = totals;
  const date = formatDate(through, 'monthDay');
  const figures = { [t`Total`]: formatPay(workedMin), ...figuresOfPay(totals) };
  const lines = Object.entries(figures).map(([label, value]) => `${label}: ${value}`);
  return {
    title: plural(memberCount, {
      one: `Pay # person up to ${date}?`,
      other: `Pay # people up to ${date}?`,
    }),
    text: [lines.join('\n'), ...warnings].join('\n\n'),
    confirmTitle: t`Pay and create the file`,
  };
}

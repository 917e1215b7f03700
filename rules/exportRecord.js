import { toInstant } from './dates.js';
import { formatDifference } from './durations.js';

// What went to payroll for a day are its `figures`: "workedMin,earlyMin,overtimeMin", then
// " siteId,onSiteMin,travelMin" for each site. They are kept for every member and date, and one text
// is stored and compared several times as fast as lists of numbers.

export const CHANGED_AFTER_EXPORT = 'changed_after_export';

/** The cause of a change to a day that was open, or took a punch, as its file was being made. */
export const OPEN_AT_EXPORT = { op: 'open_at_export' };

export const NO_FIGURES = '0,0,0';

export function figuresOf({ workedMin, earlyMin, overtimeMin, sites }) {
  const atSites = sites.map((site) => ` ${site.siteId ?? ''},${site.onSiteMin},${site.travelMin}`);
  return `${workedMin},${earlyMin},${overtimeMin}${atSites.sort().join('')}`;
}

export const totalsInFigures = (figures) => figures.split(' ')[0];

export function minutesInFigures(figures) {
  const [workedMin, earlyMin, overtimeMin] = totalsInFigures(figures).split(',').map(Number);
  return { workedMin, earlyMin, overtimeMin };
}

/** A running day differs from its exported figures only `from` one instant, and perhaps `until` another. */
export const markApplies = ({ from = 0, until = Infinity }, now) => from <= now && now < until;

/**
 * A day's minutes now, less those that went to payroll, given its `changed_after_export` mark.
 * Null with no mark, or while a running day still has the figures that were recorded.
 */
export function sinceExportOf(day, mark, now) {
  if (!mark || !markApplies(mark, now)) return null;
  return {
    exportedAt: toInstant(mark.exportedAt),
    workedMin: day.workedMin - mark.exported.workedMin,
    earlyMin: day.earlyMin - mark.exported.earlyMin,
    overtimeMin: day.overtimeMin - mark.exported.overtimeMin,
  };
}

/** Only attendance of all sites, up to `today`, is what people are paid from. */
export const isPayrollExport = ({ type, siteIds, periodEnd }, today) =>
  type === 'attendance' && !siteIds?.length && periodEnd <= today;

/** A day's `sinceExport` in words: "+3h 30m", "+1h 00m, overtime +1h 00m" or "early −20m". */
export function describeChange({ workedMin, earlyMin, overtimeMin }) {
  const parts = [
    workedMin && formatDifference(workedMin),
    earlyMin && `early ${formatDifference(earlyMin)}`,
    overtimeMin && `overtime ${formatDifference(overtimeMin)}`,
  ];
  return parts.filter(Boolean).join(', ') || 'time moved between sites or to travel';
}

/** The sum of several days' `sinceExport`, in the words of `describeChange`. */
export function describeChanges(days) {
  const sumOf = (name) => days.reduce((sum, { sinceExport }) => sum + sinceExport[name], 0);
  const sums = ['workedMin', 'earlyMin', 'overtimeMin'].map((name) => [name, sumOf(name)]);
  const cancelOut = days.length > 1 && sums.every(([, sum]) => sum === 0);
  return cancelOut ? 'the same totals' : describeChange(Object.fromEntries(sums));
}

const CAUSES = {
  open_at_export: 'It was still under way when the file was made',
  punches: 'Punches arrived after the export',
  details: 'A site was changed',
  correction: 'An admin corrected it',
  hours: 'Standard hours were changed',
  merge: 'Two sites were merged',
  rebuild: 'An upgrade counts it differently',
  clock_mended: "The server's clock was put right",
};

/** Why a day changed after its export, given the `op` of the mark's cause. */
export const describeExportCause = (op) =>
  Object.hasOwn(CAUSES, op) ? CAUSES[op] : 'The day was changed';

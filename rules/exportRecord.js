import { toInstant } from './dates.js';

// What went to payroll for a day are its `figures`: `[workedMin, earlyMin, overtimeMin, ...sites]`,
// where a site is `[siteId, onSiteMin, travelMin]`. They are kept for every member and date, so
// they are short.

export const CHANGED_AFTER_EXPORT = 'changed_after_export';

export const NO_FIGURES = [0, 0, 0];

const bySiteId = ([a], [b]) => ((a ?? '') < (b ?? '') ? -1 : 1);

export const figuresOf = ({ workedMin, earlyMin, overtimeMin, sites }) => [
  workedMin,
  earlyMin,
  overtimeMin,
  ...sites.map((site) => [site.siteId, site.onSiteMin, site.travelMin]).sort(bySiteId),
];

export const sameFigures = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const minutesInFigures = ([workedMin, earlyMin, overtimeMin]) => ({
  workedMin,
  earlyMin,
  overtimeMin,
});

/**
 * A day's minutes now, less those that went to payroll, given its `changed_after_export` mark.
 * Null with no mark, or while a running day still has the figures that were recorded.
 */
export function sinceExportOf(day, mark, now) {
  if (!mark || now < mark.from) return null;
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

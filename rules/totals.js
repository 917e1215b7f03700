/** `[{siteId, onSiteMin, travelMin}]` in order of first visit. A null `siteId` is "No site". */
function minutesBySite(segments) {
  const sites = new Map();
  for (const { siteId, kind, workedMin } of segments) {
    if (workedMin === 0) continue;
    if (!sites.has(siteId)) sites.set(siteId, { siteId, onSiteMin: 0, travelMin: 0 });
    sites.get(siteId)[kind === 'travel' ? 'travelMin' : 'onSiteMin'] += workedMin;
  }
  return [...sites.values()];
}

/** The totals of any segments: one day's, a period's or a team's. */
export function totalsOf(segments) {
  const totals = {
    workedMin: 0,
    breakMin: 0,
    paidBreakMin: 0,
    travelMin: 0,
    earlyMin: 0,
    overtimeMin: 0,
  };
  for (const segment of segments) {
    totals.workedMin += segment.workedMin;
    totals.breakMin += segment.breakMin;
    // A day that an earlier release counted has none.
    totals.paidBreakMin += segment.paidBreakMin ?? 0;
    totals.earlyMin += segment.earlyMin;
    totals.overtimeMin += segment.overtimeMin;
    if (segment.kind === 'travel') totals.travelMin += segment.workedMin;
  }
  return Object.assign(totals, { sites: minutesBySite(segments) });
}

/** A person-day is a day on which one member spent any on-site minutes at the site. */
export const personDaysOf = ({ onSiteMin }) => (onSiteMin > 0 ? 1 : 0);

/** Hands `minutes` out over `segments` in turn, each taking what `roomIn` it. */
function handOut(minutes, segments, name, roomIn) {
  for (const segment of segments) {
    segment[name] = Math.min(minutes, roomIn(segment));
    minutes -= segment[name];
  }
}

/**
 * A day's segments with each shift's early and overtime minutes on the segments in which they fell,
 * instead of all on its first and last. The sums stay the same.
 */
export function shareEarlyAndOvertime(segments) {
  const shared = segments.map((segment) => ({ ...segment }));
  for (const shiftId of new Set(shared.map((segment) => segment.shiftId))) {
    const shift = shared.filter((segment) => segment.shiftId === shiftId);
    const { workedMin, earlyMin, overtimeMin } = totalsOf(shift);
    // Overtime by the week is shared already.
    if (overtimeMin > shift.at(-1).overtimeMin) continue;
    // Breaks count toward them, unless that would make them more than was worked.
    const countsBreaks = earlyMin + overtimeMin < workedMin;
    const lengthOf = (segment) => segment.workedMin + (countsBreaks ? segment.breakMin : 0);
    handOut(earlyMin, shift, 'earlyMin', lengthOf);
    handOut(overtimeMin, shift.reverse(), 'overtimeMin', (one) => lengthOf(one) - one.earlyMin);
  }
  return shared;
}

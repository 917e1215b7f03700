import { checkOf } from '../exports/concerns';

/**
 * What bears on a run's pay in a `check`, as `checkOf` gives it: the days of the timesheet, `from` its first, and
 * of the `preview`'s other lines. Silent phones show in the timesheet, as unknown days.
 */
export function payCheckOf(check, { preview, from, memberIds }) {
  const lines = new Set(
    preview.members.flatMap(({ memberId, lines: own }) => own.map(({ date }) => memberId + date)),
  );
  const paid = new Map(preview.paid.map(({ memberId, through }) => [memberId, through]));
  const isUnpaid = ({ memberId, date }) => date >= from && date > (paid.get(memberId) ?? '');
  const bearsOnPay = (day) =>
    isUnpaid(day) || lines.has(day.memberId + day.date) || day.flags?.includes('fix_requested');
  const narrowed = checkOf(
    {
      ...check,
      days: check.days.filter(bearsOnPay),
      uncounted: check.uncounted.filter(bearsOnPay),
      unusual: check.unusual?.filter(bearsOnPay),
    },
    memberIds,
  );
  const listed = { ...narrowed, open: preview.running, silent: [], noSite: [], newSites: [] };
  return { listed, silent: narrowed.silent };
}

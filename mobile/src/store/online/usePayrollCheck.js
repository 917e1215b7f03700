import { useQuery } from '@tanstack/react-query';
import { datesIn, daysBetween, MINUTE, periodBefore, periodOf } from '@team-attendance/rules';

import { getPayrollCheck, listEarlierExports } from '../../api/exportCalls';
import { useOwnStatus } from '../offline/useOwnTime';
import { useSession } from '../session/SessionContext';
import { queryKeys } from './queryKeys';
import { useLiveQuery } from './useLiveQuery';

const FIRST_DAYS = 7;
// An old answer could be a false all-clear.
const NEVER_KEPT = { gcTime: 0, meta: { saved: false } };

/** What `GET /exports/checks` says of a period. */
export const usePayrollCheck = (period, { enabled }) =>
  useLiveQuery({
    queryKey: queryKeys.payrollCheck(period),
    queryFn: () => getPayrollCheck(period),
    refetchInterval: MINUTE / 2,
    enabled,
    ...NEVER_KEPT,
  });

const isExported = (period, exported) =>
  datesIn(period).every((date) =>
    exported.some((one) => one.wholeTeam && one.periodStart <= date && date <= one.periodEnd),
  );

/**
 * The `period` that Export opens on: the present one, or in its first days the one before, if that
 * `isDue`. It is asked once, so that it never changes under a finger.
 */
export function usePeriodToExport() {
  const { org, calendar } = useSession();
  const { today } = useOwnStatus();
  const current = periodOf(today, org);
  const ended = periodBefore(current, org);
  const mayBeDue =
    daysBetween(current.from, today) < FIRST_DAYS &&
    calendar.dateOf(Date.parse(org.createdAt)) <= ended.to;
  const { data, isLoading } = useQuery({
    queryKey: queryKeys.exported(ended),
    queryFn: () => listEarlierExports(ended),
    enabled: mayBeDue,
    staleTime: 'static',
    ...NEVER_KEPT,
  });
  const period = mayBeDue && !(data && isExported(ended, data)) ? ended : current;
  return { period, isLoading, isDue: period === ended && Boolean(data) };
}

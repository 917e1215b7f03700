import { MINUTE } from '@team-attendance/rules';

import { getPayrollCheck } from '../../api/exportCalls';
import { queryKeys } from './queryKeys';
import { useLiveQuery } from './useLiveQuery';

// An old answer could be a false all-clear.
export const NEVER_KEPT = { gcTime: 0, meta: { saved: false } };

/** What `GET /exports/checks` says of a period, and of some `siteIds` if any are given. */
export function usePayrollCheck(period, { enabled, siteIds = [] }) {
  const terms = { ...period, ...(siteIds.length > 0 && { siteIds: siteIds.join() }) };
  return useLiveQuery({
    queryKey: queryKeys.payrollCheck(terms),
    queryFn: () => getPayrollCheck(terms),
    refetchInterval: MINUTE / 2,
    enabled,
    ...NEVER_KEPT,
  });
}

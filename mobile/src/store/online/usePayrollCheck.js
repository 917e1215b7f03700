import { MINUTE } from '@team-attendance/rules';

import { getPayrollCheck } from '../../api/exportCalls';
import { queryKeys } from './queryKeys';
import { useLiveQuery } from './useLiveQuery';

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

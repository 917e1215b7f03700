import { useMutation, useQuery } from '@tanstack/react-query';
import { MINUTE, PAY_RUN } from '@team-attendance/rules';

import {
  getNextPayRun,
  getPayRun,
  getPayRuns,
  postPayRun,
  postPayRunUndo,
} from '../../api/payCalls';
import { newId } from '../../platform/ids';
import { useTimeRefresh } from '../days/useTimeRefresh';
import { useSession } from '../session/SessionContext';
import { queryKeys } from './queryKeys';
import { useExport } from './useExport';
import { useLiveQuery } from './useLiveQuery';
import { NEVER_KEPT } from './usePayrollCheck';

const LIVE = { refetchInterval: MINUTE / 2, ...NEVER_KEPT };

export const usePayRuns = () =>
  useLiveQuery({ queryKey: queryKeys.payRuns, queryFn: getPayRuns, ...LIVE });

/** What a run of `{through, from, memberIds}` would pay now. */
export const useNextPayRun = (terms) =>
  useLiveQuery({
    queryKey: queryKeys.nextPayRun(terms),
    queryFn: () => getNextPayRun(terms),
    ...LIVE,
  });

export const usePayRun = (id) =>
  useQuery({ queryKey: queryKeys.payRun(id), queryFn: () => getPayRun(id), ...NEVER_KEPT });

/** `useExport`, with `open(run, format)`. */
export function usePayRunFile() {
  const exporting = useExport();
  const open = ({ id, number, undoneAt }, format) =>
    exporting.mutate({
      request: { type: PAY_RUN, payRunId: id, format },
      label: undoneAt ? `run-${number}-undone` : `run-${number}`,
    });
  return { ...exporting, open };
}

// A refusal means that the screen was out of date, so it is read again either way.
function usePayMutation(mutationFn) {
  const { member } = useSession();
  const refreshTime = useTimeRefresh();
  return useMutation({ mutationFn, onSettled: () => void refreshTime(member.id) });
}

/** A mutation of `{through, from, memberIds, seen}`. */
export const usePaying = () => usePayMutation((terms) => postPayRun({ ...terms, id: newId() }));

export const usePayRunUndo = () => usePayMutation(postPayRunUndo).mutateAsync;

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

export const POLL_MS = 10_000;

/**
 * A query that runs only while its screen is in view: afresh each time that it comes back, and every
 * 10 seconds while it stays. A costly one passes a longer `refetchInterval`.
 */
export function useLiveQuery({ enabled = true, ...options }) {
  const isInView = useIsFocused();
  return useQuery({ refetchInterval: POLL_MS, ...options, enabled: enabled && isInView });
}

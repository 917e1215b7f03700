import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

export const POLL_MS = 10_000;

/** A query that runs only while its screen is in view, and afresh each time that it comes back. */
export function useLiveQuery({ enabled = true, ...options }) {
  const isInView = useIsFocused();
  return useQuery({ ...options, enabled: enabled && isInView });
}

import { POLL_MS, useLiveQuery } from './useLiveQuery';

const ITEMS_PER_POLL = 500;

/** A live query of a list that comes whole. A long one is read less often, to spare the signal. */
export const useLiveList = (options) =>
  useLiveQuery({
    ...options,
    refetchInterval: ({ state }) => POLL_MS * Math.ceil((state.data?.length || 1) / ITEMS_PER_POLL),
  });

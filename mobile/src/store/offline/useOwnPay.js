import { useEngineState } from './useEngineState';

/** `{paidThrough, adjustments}` as of the last pull, or null before the member's first pay run. */
export const useOwnPay = () => useEngineState(({ log }) => log.pay ?? null);

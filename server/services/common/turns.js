import { letOthersIn } from '../../db/giveWay.js';
import { serverBusy } from '../../input/refusals.js';

const MAX_WAITING = 1000;

/**
 * Gives `inTurn(keys, work)`, which runs `work` after all earlier work that shares one of its keys.
 * The event loop turns between them, so punches pass between a crowd's requests.
 */
export function createTurns() {
  const lines = new Map();
  return async (keys, work) => {
    const joined = keys.map((key) => lines.get(key) ?? { key, waiting: 0 });
    if (joined.some(({ waiting }) => waiting >= MAX_WAITING)) throw serverBusy();
    const result = Promise.all(joined.map(({ last }) => last)).then(work);
    const last = Promise.allSettled([result]).then(async () => {
      await letOthersIn();
      for (const line of joined) if (--line.waiting === 0) lines.delete(line.key);
    });
    for (const line of joined) {
      lines.set(line.key, Object.assign(line, { last, waiting: line.waiting + 1 }));
    }
    return result;
  };
}

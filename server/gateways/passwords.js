import { availableParallelism } from 'node:os';

import { serverBusy } from '../input/refusals.js';

const IDLE_TIMEOUT = 5000;
// One core is left for punches, and each thread takes memory.
const THREADS = Math.min(4, Math.max(1, availableParallelism() - 1));
// More would wait for longer than any phone does.
const MAX_WAITING = 300;

let pool;

// bcryptjs would hold the event loop, and every punch behind it, for a tenth of a second a call.
async function startPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_TIMEOUT,
    recordTiming: false,
  });
}

async function run(name, task) {
  pool ??= startPool();
  const workers = await pool;
  if (workers.queueSize >= MAX_WAITING) throw serverBusy();
  return workers.run(task, { name });
}

export const hashPassword = (password) => run('hash', password);

/** With no `passwordHash` it is false, after the usual time. */
export const passwordMatches = (password, passwordHash) =>
  run('compare', { password, passwordHash });

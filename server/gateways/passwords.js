import { availableParallelism } from 'node:os';

const IDLE_TIMEOUT = 5000;

let pool;

// bcryptjs would hold the event loop, and every punch behind it, for a tenth of a second a call.
async function startPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(1, availableParallelism() - 1),
    idleTimeout: IDLE_TIMEOUT,
    recordTiming: false,
  });
}

async function run(name, task) {
  pool ??= startPool();
  return (await pool).run(task, { name });
}

export const hashPassword = (password) => run('hash', password);

/** With no `passwordHash` it is false, after the usual time. */
export const passwordMatches = (password, passwordHash) =>
  run('compare', { password, passwordHash });

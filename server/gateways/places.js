const IDLE_TIMEOUT = 5000;

let pool;

// Reading the list takes a second or so, which the event loop and its punches cannot spare.
async function startPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./placeWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT,
    niceIncrement: 10,
    recordTiming: false,
  });
}

/** The towns that `address` may name, the likeliest first. Those in `timeZone` are preferred. */
export async function findPlaces(address, timeZone) {
  pool ??= startPool();
  return (await pool).run({ address, timeZone });
}

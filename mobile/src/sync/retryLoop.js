const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 60_000;

/**
 * Runs `work` one pass at a time, and again after a failure, for ever, with a growing wait.
 * `onOutcome` gets each pass's error, or null.
 */
export function createRetryLoop({ work, onOutcome, clock }) {
  let running = Promise.resolve();
  let queued = null;
  let failures = 0;
  let timer;
  let stopped = false;

  function retryLater() {
    const wait = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures++);
    // Jitter keeps a whole crew from retrying in step when the server comes back.
    timer = clock.setTimeout(run, wait * (0.5 + clock.random() / 2));
  }

  async function pass() {
    queued = null;
    clock.clearTimeout(timer);
    if (stopped) return null;
    const error = await work().then(
      () => null,
      (failure) => failure,
    );
    if (stopped) return error;
    if (error) retryLater();
    else failures = 0;
    onOutcome(error);
    return error;
  }

  /** Resolves with the error, or null, of a pass that began after this call. */
  function run() {
    queued ??= running = running.then(pass);
    return queued;
  }

  function stop() {
    stopped = true;
    clock.clearTimeout(timer);
  }

  return { run, stop };
}

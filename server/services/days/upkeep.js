import { finishRecounts, upgradeDays } from '../../punchLog/index.js';

export { finishRecounts };

/**
 * Rebuilds days of an older format, and finishes any recount that a kill cut short, while the
 * server answers. Resolves with a function that stops it.
 */
export async function startUpkeep(context) {
  await upgradeDays(context);
  const stopping = new AbortController();
  // Whatever is left after a failure is done when it is next read or written.
  const running = finishRecounts(context, {}, stopping.signal).catch((error) =>
    context.logger.error({ stack: error.stack }, 'Could not rebuild the stored days'),
  );
  return () => {
    stopping.abort();
    return running;
  };
}

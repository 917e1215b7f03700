/**
 * Runs after a commit with `[{org, member, accepted}]`: the punches that it made accepted, whether
 * new or rejected until now. Each of `context.punchListeners` is awaited with those entries that
 * have any. A listener's failure is logged and costs no punch.
 */
export async function announceAccepted(context, outcomes) {
  const news = outcomes.filter(({ accepted }) => accepted.length > 0);
  if (news.length === 0) return;
  for (const listener of context.punchListeners) {
    try {
      await listener(news);
    } catch (error) {
      context.log.error({ stack: error.stack }, 'Could not announce accepted punches');
    }
  }
}

const MAX_JOBS = 64;

const byKey = (a, b) => (a.key > b.key) - (a.key < b.key);

/**
 * Gives `run(key, work)`, which is `work(trx)` in a transaction, except that calls made in one turn
 * of the event loop share a commit, and so one wait for the disk. `key` names the row that `work`
 * locks: jobs run in its order, so two commits cannot deadlock. `work` may be run twice.
 * `afterCommit(results)` must not throw; the callers get their results once it has ended.
 */
export function createSharedCommit(db, afterCommit) {
  const waiting = [];

  async function commit(jobs) {
    const results = [];
    try {
      await db.transaction().execute(async (trx) => {
        for (const { work } of jobs) results.push(await work(trx));
      });
    } catch (error) {
      if (jobs.length === 1) return jobs[0].reject(error);
      // Nothing was kept. Alone, only the job at fault fails again.
      return Promise.all(jobs.map((job) => commit([job])));
    }
    await afterCommit(results);
    return jobs.forEach((job, index) => job.resolve(results[index]));
  }

  function flush() {
    while (waiting.length > 0) commit(waiting.splice(0, MAX_JOBS).sort(byKey));
  }

  return (key, work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ key, work, resolve, reject }) === 1) setImmediate(flush);
    });
}

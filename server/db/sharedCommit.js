import { letOthersIn } from './giveWay.js';

const MAX_JOBS = 64;
const MS_PER_GROUP = 20;

const byKey = (a, b) => (a.key > b.key) - (a.key < b.key);

/**
 * Gives `run({key, group}, work)`, which is `work(trx)` in a transaction, except that calls made in
 * one turn of the event loop share a commit, and so one wait for the disk. `key` names the row that
 * `work` locks: jobs run in its order, so two commits cannot deadlock. `work` may be run twice.
 * Once a `group` has used its time, the rest of its jobs wait behind other groups' new ones.
 */
export function createSharedCommit(db) {
  let waiting = [];
  const heldBack = new Map();

  function enqueue(job) {
    if (heldBack.has(job.group)) heldBack.get(job.group).push(job);
    else if (waiting.push(job) === 1) setImmediate(flush);
  }

  async function holdBack(group) {
    const jobs = [];
    heldBack.set(group, jobs);
    await letOthersIn();
    heldBack.delete(group);
    jobs.forEach(enqueue);
  }

  async function commit(jobs, msByGroup) {
    const results = new Map();
    const hasTime = ({ group }) => !(msByGroup.get(group) > MS_PER_GROUP);
    try {
      await db.transaction().execute(async (trx) => {
        for (const job of jobs) {
          if (!hasTime(job)) continue;
          const start = performance.now();
          results.set(job, await job.work(trx));
          msByGroup.set(job.group, (msByGroup.get(job.group) ?? 0) + performance.now() - start);
        }
      });
    } catch (error) {
      if (jobs.length === 1) return jobs[0].reject(error);
      // Nothing was kept. Alone, only the job at fault fails again.
      return Promise.all(jobs.map((job) => commit([job], msByGroup)));
    }
    for (const job of jobs) {
      if (!hasTime(job) && !heldBack.has(job.group)) holdBack(job.group);
      if (!results.has(job)) enqueue(job);
    }
    return results.forEach((result, job) => job.resolve(result));
  }

  function flush() {
    const [jobs, msByGroup] = [waiting, new Map()];
    waiting = [];
    while (jobs.length > 0) commit(jobs.splice(0, MAX_JOBS).sort(byKey), msByGroup);
  }

  return ({ key, group }, work) =>
    new Promise((resolve, reject) => enqueue({ key, group, work, resolve, reject }));
}

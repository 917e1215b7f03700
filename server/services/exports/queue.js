import { Mutex, Semaphore } from 'async-mutex';

import { Refusal } from '#rules';

// Each running job has a thread, so this bounds their memory.
const JOBS_AT_ONCE = 2;
const MAX_JOBS_PER_TEAM = 10;

/** Runs one job of a team at a time, so that however many it asks for, another team's is next. */
export function createTeamQueue() {
  const lanes = new Semaphore(JOBS_AT_ONCE);
  const teams = new Map();

  /** Takes a place at once, or refuses. `prepare()` runs now, and the job that it gives in its turn. */
  async function run(orgId, prepare) {
    if (!teams.has(orgId)) teams.set(orgId, { turn: new Mutex(), count: 0 });
    const team = teams.get(orgId);
    if (team.count >= MAX_JOBS_PER_TEAM) {
      throw new Refusal('too_many_tries', 'export:too_many_jobs', { max: MAX_JOBS_PER_TEAM });
    }
    team.count += 1;
    try {
      const job = await prepare();
      await team.turn.runExclusive(() => lanes.runExclusive(job));
    } finally {
      team.count -= 1;
      if (team.count === 0) teams.delete(orgId);
    }
  }

  return { run };
}

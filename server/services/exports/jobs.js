import { DAY, toInstant } from '#rules';

import { notFound } from '../../input/refusals.js';
import { inEnglish } from '../../words/index.js';

const worded = (failure) => ({ ...failure, message: inEnglish(failure) });

const KEPT_FOR = 7 * DAY;
// A job says that it is alive as it runs. One that has fallen silent lost its process.
export const BEAT_EVERY = 1000;
const DEAD_AFTER = 15_000;

const stateOf = ({ state, aliveAt }, now) =>
  state === 'running' && now - aliveAt > DEAD_AFTER ? 'failed' : state;

function toJob(row, now) {
  const { id, orgId, type, format, periodStart, periodEnd, createdBy, rowCount } = row;
  const state = stateOf(row, now);
  return {
    ...{ id, orgId, type, format, periodStart, periodEnd, createdBy, rowCount, state },
    createdAt: toInstant(row.createdAt),
    payRunId: row.payRunId,
    failure: row.failure && worded(JSON.parse(row.failure)),
    filePath: state === 'done' ? `/exports/${id}/file` : null,
  };
}

/** The rows of `exports`. */
export function createJobs({ db, clock }) {
  async function find(orgId, id) {
    const row = await db
      .selectFrom('exports')
      .selectAll()
      .where((eb) => eb.and({ id, orgId }))
      .where('createdAt', '>', clock() - KEPT_FOR)
      .executeTakeFirst();
    return row && toJob(row, clock());
  }

  return {
    find,
    async read(orgId, id) {
      const job = await find(orgId, id);
      if (!job) throw notFound('export');
      return job;
    },
    /** False if the id is taken. */
    async add(job) {
      const now = clock();
      const { numInsertedOrUpdatedRows } = await db
        .insertInto('exports')
        .values({ ...job, state: 'running', rowCount: 0, createdAt: now, aliveAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      return numInsertedOrUpdatedRows > 0;
    },
    update: (id, values) =>
      db
        .updateTable('exports')
        .set({ ...values, aliveAt: clock() })
        .where((eb) => eb.and({ id, state: 'running' }))
        .execute(),
    /** Resolves with the ids of the rest. */
    async forgetOld() {
      await db
        .deleteFrom('exports')
        .where('createdAt', '<=', clock() - KEPT_FOR)
        .execute();
      return new Set((await db.selectFrom('exports').select('id').execute()).map(({ id }) => id));
    },
  };
}

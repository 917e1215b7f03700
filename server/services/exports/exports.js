import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';

import { DAY, EXPORT_FORMATS, exportNameOf, HOUR, Refusal, toInstant } from '#rules';

import { createExportFiles } from '../../gateways/exportFiles.js';
import { notFound } from '../../input/refusals.js';
import { readScope } from '../../reports/scope.js';
import { writeReport } from '../../reports/writeReport.js';

const KEPT_FOR = 7 * DAY;
const SWEEP_EVERY = HOUR;
// Most jobs finish within this, and are answered as done. The app asks again about the others.
const ANSWER_WITHIN = 5000;
// A job says that it is alive as it runs. One that has fallen silent lost its process.
const BEAT_EVERY = 1000;
const DEAD_AFTER = 15_000;

function toJob({ aliveAt, ...row }, now) {
  const state = row.state === 'running' && now - aliveAt > DEAD_AFTER ? 'failed' : row.state;
  const filePath = state === 'done' ? `/exports/${row.id}/file` : null;
  return { ...row, state, filePath, createdAt: toInstant(row.createdAt) };
}

/** The export jobs of one server. They run one at a time, which bounds their memory. */
export function createExports({ db, clock, dataDir, logger }) {
  const files = createExportFiles(dataDir);
  const stopping = new AbortController();
  let queue = Promise.resolve();
  let sweeper;

  const logFailure = (what) => (error) => logger.error({ stack: error.stack }, what);

  const update = (id, values) =>
    db
      .updateTable('exports')
      .set({ ...values, aliveAt: clock() })
      .where((eb) => eb.and({ id, state: 'running' }))
      .execute()
      .catch(logFailure('Could not note how an export is going'));

  async function read(orgId, id) {
    const row = await db
      .selectFrom('exports')
      .selectAll()
      .where((eb) => eb.and({ id, orgId }))
      .where('createdAt', '>', clock() - KEPT_FOR)
      .executeTakeFirst();
    if (!row) throw notFound('export');
    return toJob(row, clock());
  }

  /** Files are listed before jobs, so that a job which starts meanwhile keeps its file. */
  async function clearOld() {
    const fileIds = await files.listIds();
    await db
      .deleteFrom('exports')
      .where('createdAt', '<=', clock() - KEPT_FOR)
      .execute();
    const kept = await db.selectFrom('exports').select('id').execute();
    const keptIds = new Set(kept.map(({ id }) => id));
    await Promise.all(fileIds.filter((id) => !keptIds.has(id)).map(files.remove));
  }
  const sweep = () => clearOld().catch(logFailure('Could not clear old exports'));

  function enqueue(job, request) {
    let rowCount = 0;
    const heart = setInterval(() => update(job.id, { rowCount }), BEAT_EVERY);

    async function run() {
      try {
        stopping.signal.throwIfAborted();
        const scope = await readScope(db, job.orgId, request);
        await writeReport(
          db,
          { ...job, ...scope, now: clock() },
          {
            path: await files.pathToWrite(job.id),
            onRows: (count) => (rowCount += count),
            signal: stopping.signal,
          },
        );
        await update(job.id, { state: 'done', rowCount });
      } catch (error) {
        logFailure('An export failed')(error);
        await files.remove(job.id).catch(logFailure('Could not remove a failed export'));
        await update(job.id, { state: 'failed' });
      }
      clearInterval(heart);
    }
    queue = queue.then(run);
    return queue;
  }

  async function create({ id: createdBy, orgId }, body) {
    // Refuses a bad request now. The job reads its scope afresh, since it may wait for its turn.
    await readScope(db, orgId, body);
    const { type, format, periodStart, periodEnd } = body;
    const job = { id: randomUUID(), orgId, type, format, periodStart, periodEnd, createdBy };
    const now = clock();
    await db
      .insertInto('exports')
      .values({ ...job, state: 'running', rowCount: 0, createdAt: now, aliveAt: now })
      .execute();
    await Promise.race([enqueue(job, body), wait(ANSWER_WITHIN, null, { ref: false })]);
    return read(orgId, job.id);
  }

  async function openFile(orgId, id) {
    const job = await read(orgId, id);
    if (job.state !== 'done') throw new Refusal('conflict', `That export is ${job.state}.`);
    const file = await files.open(id);
    if (!file) throw notFound('file');
    const { extension, contentType } = EXPORT_FORMATS[job.format];
    return { ...file, contentType, name: `${exportNameOf(job)}.${extension}` };
  }

  return {
    create,
    read,
    openFile,
    async start() {
      await sweep();
      sweeper = setInterval(sweep, SWEEP_EVERY).unref();
    },
    async stop() {
      clearInterval(sweeper);
      stopping.abort();
      await queue;
    },
  };
}

import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';

import { EXPORT_FORMATS, exportNameOf, HOUR, Refusal } from '#rules';

import { createExportFiles } from '../../gateways/exportFiles.js';
import { notFound } from '../../input/refusals.js';
import { readScopeOf } from '../../reports/writeReport.js';
import { refuseIfDiskIsLow } from '../common/diskRoom.js';
import { BEAT_EVERY, createJobs } from './jobs.js';
import { createTeamQueue } from './queue.js';
import { failureOf, writeJobFile } from './runJob.js';

const SWEEP_EVERY = HOUR;
// Most jobs finish within this, and are answered as done. The app asks again about the others.
const ANSWER_WITHIN = 5000;

/** The export jobs of one server. */
export function createExports(serverContext) {
  const files = createExportFiles(serverContext.dataDir);
  const context = { ...serverContext, files };
  const { db, logger } = context;
  const jobs = createJobs(context);
  const queue = createTeamQueue();
  const stopping = new AbortController();
  const underWay = new Set();
  let sweeper;

  const logFailure = (what) => (error) => logger.error({ stack: error.stack }, what);
  const note = (id, values) =>
    jobs.update(id, values).catch(logFailure('Could not note how an export is going'));

  function track(work) {
    underWay.add(work);
    return work.finally(() => underWay.delete(work));
  }

  /** Says that a job is alive, and how far it is, until the function that this gives is called. */
  function keepAlive(id, progress) {
    const heart = setInterval(() => note(id, progress), BEAT_EVERY);
    return () => clearInterval(heart);
  }

  async function run(job, request, progress) {
    try {
      await writeJobFile(context, job, { request, progress, signal: stopping.signal });
      await jobs.update(job.id, { ...progress, state: 'done' });
    } catch (error) {
      if (!(error instanceof Refusal)) logFailure('An export failed')(error);
      await jobs.update(job.id, { state: 'failed', failure: failureOf(error) });
      await files.remove(job.id);
    }
  }

  /** Files are listed before jobs, so that a job which starts meanwhile keeps its file. */
  async function sweep() {
    const fileIds = await files.listIds();
    const keptIds = await jobs.forgetOld();
    await Promise.all(fileIds.filter((id) => !keptIds.has(id)).map(files.remove));
  }

  /** Refuses a bad request, or stores the job and gives the function that runs it. */
  async function prepare(job, request) {
    await refuseIfDiskIsLow(context);
    // The job reads its scope afresh, since it may wait for its turn.
    const { from, to, run: payRun } = await readScopeOf(db, job.orgId, request);
    if (!(await jobs.add({ ...job, periodStart: from, periodEnd: to, payRunId: payRun?.id }))) {
      if (await jobs.find(job.orgId, job.id)) return () => {};
      throw new Refusal('id_taken', 'call:id_taken');
    }
    const progress = { rowCount: 0 };
    const stopBeating = keepAlive(job.id, progress);
    return () =>
      run(job, request, progress).catch(logFailure('Could not end an export')).finally(stopBeating);
  }

  /** Sent again with its `id`, it gives the first job and makes no other. */
  async function create(by, request) {
    const { id: createdBy, orgId } = by;
    const { id = randomUUID(), type, format } = request;
    const earlier = await jobs.find(orgId, id);
    if (earlier) return earlier;
    const job = { id, orgId, type, format, createdBy };
    let prepared;
    const finished = track(queue.run(orgId, () => (prepared = prepare(job, request))));
    await Promise.race([finished, wait(ANSWER_WITHIN, null, { ref: false })]);
    await prepared;
    return jobs.read(orgId, id);
  }

  async function openFile(orgId, id) {
    const job = await jobs.read(orgId, id);
    if (job.state !== 'done')
      throw new Refusal('conflict', 'export:not_done', { state: job.state });
    const file = await files.open(id);
    if (!file) throw notFound('file');
    const { extension, contentType } = EXPORT_FORMATS[job.format];
    return { ...file, contentType, name: `${exportNameOf(job)}.${extension}` };
  }

  return {
    create,
    read: jobs.read,
    openFile,
    async start() {
      const sweepNow = () => track(sweep().catch(logFailure('Could not clear old exports')));
      await sweepNow();
      sweeper = setInterval(sweepNow, SWEEP_EVERY).unref();
    },
    async stop() {
      clearInterval(sweeper);
      stopping.abort();
      await Promise.allSettled(underWay);
    },
  };
}

import { Refusal } from '#rules';

import { finishRecounts } from '../../punchLog/index.js';
import { readScopeOf, writeReport } from '../../reports/writeReport.js';
import { refuseIfDiskIsLow } from '../common/diskRoom.js';

/** Writes a job's file, counting in `progress.rowCount`. */
export async function writeJobFile(context, job, { request, progress, signal }) {
  const { db, clock, files } = context;
  signal.throwIfAborted();
  await refuseIfDiskIsLow(context);
  const now = clock();
  const scope = { ...job, ...(await readScopeOf(db, job.orgId, request)), now };
  // After the scope is read, so that no time is left at a site that it knows as merged.
  await finishRecounts(context, { orgId: job.orgId }, signal);
  const path = await files.pathToWrite(job.id);
  const onRows = (count) => (progress.rowCount += count);
  await writeReport(db, scope, { path, onRows, signal });
}

/** What a failed job tells its caller, as stored: a refusal's `{error, reason, values}`, or else null. */
export const failureOf = (error) =>
  error instanceof Refusal
    ? JSON.stringify({ error: error.code, reason: error.reason, values: error.values })
    : null;

import { isPayrollExport, Refusal } from '#rules';

import { finishRecounts } from '../../punchLog/index.js';
import { calendarOf } from '../../queries/calendars.js';
import { readScope } from '../../reports/scope.js';
import { writeReport } from '../../reports/writeReport.js';
import { refuseIfDiskIsLow } from '../common/diskRoom.js';
import { decideToRecord, noteFigures } from './recording.js';

export const isForPayroll = (request, org, now) =>
  isPayrollExport(request, calendarOf(org).dateOf(now));

/**
 * Writes a job's file, counting in `progress.rowCount`. Resolves with true if it is for payroll:
 * its figures are then noted and bound to be recorded. If it rejects, nothing is recorded.
 */
export async function writeJobFile(context, job, { request, progress, signal }) {
  const { db, clock, files } = context;
  signal.throwIfAborted();
  await refuseIfDiskIsLow(context);
  const now = clock();
  const scope = { ...job, ...(await readScope(db, job.orgId, request)), now };
  // After the scope is read, so that no time is left at a site that it knows as merged.
  await finishRecounts(context, { orgId: job.orgId }, signal);
  const path = await files.pathToWrite(job.id);
  const onRows = (count) => (progress.rowCount += count);
  const write = (onDays) => writeReport(db, { ...scope, onDays }, { path, onRows, signal });
  if (!isForPayroll(request, scope.org, now)) {
    await write();
    return false;
  }

  await noteFigures(context, job, write);
  await decideToRecord(db, job, {
    exportedAt: now,
    isWholeTeam: !request.memberIds?.length,
    settles: Boolean(request.settle),
    rowCount: progress.rowCount,
  });
  return true;
}

/** What a failed job tells its caller, as stored: a refusal's `{error, message}`, or else null. */
export const failureOf = (error) =>
  error instanceof Refusal ? JSON.stringify({ error: error.code, message: error.message }) : null;

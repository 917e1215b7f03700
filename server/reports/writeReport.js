import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';

import { giveWay } from '../db/giveWay.js';
import { calendarOf } from '../queries/calendars.js';
import { attendanceParts } from './attendance.js';
import { refuseIfTooLarge } from './columns.js';
import { payRunHeading, payRunParts, readPayRunScope } from './payRun.js';
import { SCHEDULE_LEGEND, scheduleParts } from './schedule.js';
import { readScope } from './scope.js';
import { siteSheetParts } from './siteSheet.js';

const REPORTS = {
  attendance: { title: 'Attendance', partsOf: attendanceParts },
  site_sheet: { title: 'Site attendance sheet', partsOf: siteSheetParts },
  schedule: { title: 'Schedule', partsOf: scheduleParts, legend: SCHEDULE_LEGEND },
  pay_run: { partsOf: payRunParts, scopeOf: readPayRunScope, heading: payRunHeading },
};

/** What a request's file covers, with its dates `from` and `to`. */
export const readScopeOf = (db, orgId, request) =>
  (REPORTS[request.type].scopeOf ?? readScope)(db, orgId, request);

const WORKER = new URL('./writers/worker.js', import.meta.url);
// Each batch costs a round trip between the threads.
const BATCH_LENGTH = 200_000;

const placeOf = ({ name, address }) => [name, address].filter(Boolean).join(', ');

const headingOf = ({ type, org, from, to, now, sites, isEverySite }) => ({
  title: `${REPORTS[type].title}, ${from} to ${to}`,
  places: isEverySite ? [] : sites.map(placeOf),
  subtitle: `${org.name} · as of ${calendarOf(org).dateTimeOf(now)} (${org.timeZone})`,
  legend: REPORTS[type].legend,
});

/**
 * Writes the report of `scope` (see readScopeOf, plus `type`, `format` and `now`) to `path`. Rows are
 * read here a slice at a time, and a thread turns them into the file, so that punches never wait long.
 */
export async function writeReport(db, scope, { path, onRows, signal }) {
  const heading = (REPORTS[scope.type].heading ?? headingOf)(scope);
  const workerData = { path, format: scope.format, heading };
  const worker = new Worker(WORKER, { workerData, stdin: true });
  worker.on('error', (error) => worker.stdin.destroy(error));

  async function* lines() {
    let [batch, cellCount] = ['', 0];
    for await (const part of REPORTS[scope.type].partsOf(db, scope)) {
      cellCount += part.rows.length * part.table.columns.length;
      refuseIfTooLarge(scope.format, cellCount);
      if (!part.table.isSummary) onRows(part.rows.filter(({ kind }) => !kind).length);
      batch += `${JSON.stringify(part)}\n`;
      if (batch.length < BATCH_LENGTH) continue;
      yield batch;
      batch = '';
      await giveWay();
    }
    if (batch) yield batch;
  }
  try {
    await Promise.all([
      once(worker, 'message', { signal }),
      pipeline(lines(), worker.stdin, { signal }),
    ]);
  } finally {
    await worker.terminate();
  }
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import ExcelJS from 'exceljs';

import { MINUTE } from '#rules';

import { ok } from './server.js';

export const MARCH = { periodStart: '2026-03-01', periodEnd: '2026-03-31' };

/** Each punch is `[type, deviceTime, otherFields?]`. Resolves with the results. */
export async function sendPunches(server, person, punches) {
  const batch = {
    memberId: person.memberId,
    sentAt: new Date(server.clock()).toISOString(),
    punches: punches.map(([type, deviceTime, rest]) => ({
      ...{ id: randomUUID(), type, deviceTime, ...rest },
    })),
  };
  return (await ok(person.post('/punches', batch))).results;
}

/** A job, once it is no longer running. */
export async function endOf(admin, job) {
  while (job.state === 'running') {
    await new Promise((resolve) => setTimeout(resolve, 100));
    job = await ok(admin.get(`/exports/${job.id}`));
  }
  return job;
}

/** `{job, file, headers}` of an export of March, once it is done. */
export async function exportFile(admin, type, format, rest) {
  const job = await endOf(
    admin,
    await ok(admin.post('/exports', { type, format, ...MARCH, ...rest })),
  );
  assert.equal(job.state, 'done');
  const { body, headers } = await admin.get(job.filePath);
  return { job, file: body, headers };
}

/** The lines of a CSV file, which must start with a BOM and end each line with CRLF. */
export async function exportLines(admin, type, rest) {
  const text = (await exportFile(admin, type, 'csv', rest)).file.toString();
  assert.match(text, /^\ufeff.*\r\n$/s);
  return text.slice(1, -2).split('\r\n');
}

export async function exportWorkbook(admin, type, rest) {
  return new ExcelJS.Workbook().xlsx.load((await exportFile(admin, type, 'xlsx', rest)).file);
}

export const exportPage = async (admin, type, rest) =>
  (await exportFile(admin, type, 'pdf', rest)).file.toString();

// exceljs reads a duration as that long after Excel's day zero.
export const minutesIn = (cell) => Math.round((cell.value - Date.UTC(1899, 11, 30)) / MINUTE);

export const fillOf = (cell) => cell.fill?.fgColor?.argb.replace('FF', '#') ?? null;

/** The cells that hold a value, row by row. Merged ones count once. */
export function rowsIn(sheet) {
  const rows = [];
  sheet.eachRow((row) => {
    rows.push([]);
    row.eachCell((cell) => cell.master === cell && rows.at(-1).push(cell));
  });
  return rows;
}

import { exportNameOf } from '@team-attendance/rules';

import { client } from './client';
import { foreignReply } from './errors';

// A year's file on a weak signal needs longer than other calls.
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** The request's `id` makes a repeat give the same job. */
export const postExport = (request) => client.post('/exports', request, { repeatable: true });

export const getExport = (id) => client.get(`/exports/${id}`);

/** `responseType` is 'text' or 'arraybuffer'. A Wi-Fi login page answers 200 too, but not under the job's name. */
export async function getExportFile(job, responseType) {
  const { content, disposition } = await client.get(`/exports/${job.id}/file`, {
    responseType,
    timeout: DOWNLOAD_TIMEOUT_MS,
    transformResponse: (data, headers) => ({
      content: data,
      disposition: headers.get('content-disposition'),
    }),
  });
  if (!disposition?.includes(exportNameOf(job))) throw foreignReply();
  return content;
}

export const getPayrollCheck = (period) => client.get('/exports/checks', { params: period });

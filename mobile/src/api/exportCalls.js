import { client } from './client';

// A year's file on a weak signal needs longer than other calls.
const DOWNLOAD_TIMEOUT_MS = 120_000;

export const postExport = (request) => client.post('/exports', request);

export const getExport = (id) => client.get(`/exports/${id}`);

/** `responseType` is 'text' or 'arraybuffer'. */
export const getExportFile = (id, responseType) =>
  client.get(`/exports/${id}/file`, { responseType, timeout: DOWNLOAD_TIMEOUT_MS });

export const listUnsettledDays = async (period) =>
  (await client.get('/exports/checks', { params: period })).days;

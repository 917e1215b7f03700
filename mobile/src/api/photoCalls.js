import { client } from './client';

// A photo on a weak signal needs longer than other calls.
const DOWNLOAD_TIMEOUT_MS = 120_000;

export const getPhotoBlob = (id) =>
  client.get(`/photos/${id}`, { responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS });

import { imageTypeOf } from '../platform/imageType.js';
import { createAccountCalls } from './accountCalls.js';

// The sync engine is handed its network, so these take a client rather than importing the app's.

// A photo on a weak signal needs longer than other calls.
const UPLOAD_TIMEOUT_MS = 120_000;

function callsAs(client, asUser) {
  // The outbox finds out by itself what became of a call that got no answer.
  const post = (url, body, config) =>
    client.post(url, body, { ...config, asUser, savesNothing: true });
  return {
    pull: (params) => client.get('/sync', { params, asUser }),
    sendPunches: (batch) => post('/punches', batch),
    pullCrew: () => client.get('/crew', { asUser }),
    pullCrewPunches: (params) => client.get('/crew/punches', { params, asUser }),
    sendCrewPunches: (batch) => post('/crew/punches', batch),
    askForCrewFix: (request) => post('/crew/requests', request),
    undoPunch: (punchId, body) => post(`/punches/${punchId}/undo`, body),
    sendDetails: (punchId, details) => post(`/punches/${punchId}/details`, details),
    sendNote: (date, body) => post(`/days/${date}/note`, body),
    sendPhoto: (params, bytes) =>
      post('/photos', bytes, {
        params,
        headers: { 'Content-Type': imageTypeOf(bytes) },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    removePhoto: (id) => post(`/photos/${id}/remove`),
    askForFix: (request) => post('/requests', request),
    withdrawRequest: (id) => post(`/requests/${id}/withdraw`),
  };
}

export const createDeviceCalls = (client) => ({
  ...createAccountCalls(client),
  as: (userId) => callsAs(client, userId),
});

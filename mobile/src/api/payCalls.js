import { client } from './client';

/** `{payRuns, paidThrough}`. */
export const getPayRuns = () => client.get('/pay-runs');

export const getPayRun = (id) => client.get(`/pay-runs/${id}`);

export const getNextPayRun = ({ memberIds, ...dates }) =>
  client.get('/pay-runs/next', { params: { ...dates, memberIds: memberIds.join() || undefined } });

/** The request's `id` makes a repeat give the same run. */
export const postPayRun = (request) => client.post('/pay-runs', request, { repeatable: true });

export const postPayRunUndo = (id) => client.post(`/pay-runs/${id}/undo`, {}, { repeatable: true });

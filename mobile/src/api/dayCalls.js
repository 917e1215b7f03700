import { client } from './client';

/** `range` is `{memberId, from, to}`. */
export const listDays = async (range) => (await client.get('/days', { params: range })).days;

export const listPunches = async (range) =>
  (await client.get('/punches', { params: range })).punches;

export const listDayChanges = async (memberId, date) =>
  (await client.get(`/days/${date}/history`, { params: { memberId } })).changes;

export const postCorrection = (correction) => client.post('/corrections', correction);

export const postAcceptance = (acceptance) => client.post('/review/accept', acceptance);

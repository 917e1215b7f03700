import { client } from './client';

const REPEATABLE = { repeatable: true };

/** `range` is `{memberId, from, to}`. */
export const listDays = async (range) => (await client.get('/days', { params: range })).days;

export const listPunches = async (range) =>
  (await client.get('/punches', { params: range })).punches;

export const listDayChanges = async (memberId, date) =>
  (await client.get(`/days/${date}/history`, { params: { memberId } })).entries;

export const postCorrection = (correction) => client.post('/corrections', correction);

export const postKeptVersion = (choice) => client.post('/corrections/keep', choice);

export const getReview = () => client.get('/review');

export const postAcceptances = async (days) =>
  (await client.post('/review/accept-days', { days }, REPEATABLE)).days;

/** `narrowing` has any of `memberId`, `date` and `state`. */
export const listRequests = async (narrowing) =>
  (await client.get('/requests', { params: narrowing })).requests;

/** `body` has the `seenVersion`, and any `changes` of the admin's own with their `reason`. */
export const postApproval = (id, body) => client.post(`/requests/${id}/approve`, body, REPEATABLE);

export const postDecline = (id, reason) =>
  client.post(`/requests/${id}/decline`, { reason }, REPEATABLE);

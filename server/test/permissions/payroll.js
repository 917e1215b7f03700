import { ok } from '../support/server.js';
import { ADMINS, DATE, RANGE, THIS_TEAMS_ADMINS } from './callers.js';

const EXPORT = { type: 'attendance', format: 'csv', periodStart: DATE, periodEnd: DATE };
const existingExport = async ({ owner }) => ({ params: await ok(owner.post('/exports', EXPORT)) });

export default [
  ['POST /exports', ADMINS, () => ({ body: EXPORT })],
  ['GET /exports/checks', ADMINS, () => ({ query: RANGE })],
  ['GET /exports/:id', THIS_TEAMS_ADMINS, existingExport],
  ['GET /exports/:id/file', THIS_TEAMS_ADMINS, existingExport],
  ['GET /team/member-time', ADMINS, () => ({ query: RANGE })],
  ['GET /team/status', ADMINS],
  ['GET /team/site-time', ADMINS, () => ({ query: RANGE })],
];

import { shiftOn } from '../support/log.js';
import { ok } from '../support/server.js';
import { ADMINS, DATE, OK, RANGE, THIS_TEAMS_ADMINS } from './callers.js';

const EXPORT = { type: 'attendance', format: 'csv', periodStart: DATE, periodEnd: DATE };
const existingExport = async ({ owner }) => ({ params: await ok(owner.post('/exports', EXPORT)) });

async function owedRun({ addMember }) {
  const worker = await addMember('Noor');
  await ok(worker.post('/punches', { punches: shiftOn(9) }));
  return { body: { through: DATE } };
}

async function existingRun(team) {
  const { body } = await owedRun(team);
  return { params: await ok(team.admin.post('/pay-runs', body)) };
}

export default [
  ['GET /pay-runs', ADMINS],
  ['GET /pay-runs/next', ADMINS, () => ({ query: { through: DATE } })],
  // The other team owes nothing.
  ['POST /pay-runs', [401, 403, OK, OK, 403, 409], owedRun],
  ['GET /pay-runs/:id', THIS_TEAMS_ADMINS, existingRun],
  ['POST /pay-runs/:id/undo', THIS_TEAMS_ADMINS, existingRun],
  ['POST /exports', ADMINS, () => ({ body: EXPORT })],
  ['GET /exports/checks', ADMINS, () => ({ query: RANGE })],
  ['GET /exports/:id', THIS_TEAMS_ADMINS, existingExport],
  ['GET /exports/:id/file', THIS_TEAMS_ADMINS, existingExport],
  ['GET /team/member-time', ADMINS, () => ({ query: RANGE })],
  ['GET /team/status', ADMINS],
  ['GET /team/site-time', ADMINS, () => ({ query: RANGE })],
];

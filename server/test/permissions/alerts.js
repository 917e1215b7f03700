import { ADMINS, ANYONE } from './callers.js';

async function alertDevice(team, caller) {
  const body = { token: 'phone' };
  await caller.post('/alerts/devices', body);
  return { body };
}

export default [
  ['GET /health', ANYONE],
  ['GET /alerts', ADMINS],
  ['POST /alerts/devices', ADMINS, alertDevice],
  ['POST /alerts/collect', ADMINS, alertDevice],
];

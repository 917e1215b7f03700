import { randomUUID } from 'node:crypto';

import { ok } from '../support/server.js';
import { DATE } from './callers.js';

export const named = () => ({ body: { name: 'Named' } });

export const existing = (path) => async (team) => ({
  params: await ok(team.owner.post(path, named().body)),
  ...named(),
});

export const clockIn = () => ({
  id: randomUUID(),
  type: 'clock_in',
  deviceTime: `${DATE}T08:00:00Z`,
});

export async function membersPunch({ member }) {
  const punches = [clockIn()];
  await ok(member.post('/punches', { punches }));
  return punches[0];
}

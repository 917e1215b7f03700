import { client } from './client';

const REPEATABLE = { repeatable: true };

export const listMembers = async () => (await client.get('/members')).members;

export const postMember = (id, changes) => client.post(`/members/${id}`, changes, REPEATABLE);

export const postSettings = (changes) => client.post('/settings', changes, REPEATABLE);

// A second code ends the first, which nobody has seen.
export const postSignInCode = (id) => client.post(`/members/${id}/sign-in-code`, {}, REPEATABLE);

export async function getAccount() {
  const { canDiscardTeam, signInCodes } = await client.get('/me');
  return { canDiscardTeam, signInCodes };
}

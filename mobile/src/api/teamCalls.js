import { client } from './client';

const REPEATABLE = { repeatable: true };

export const listMembers = async () => (await client.get('/members')).members;

export const postPerson = (person) => client.post('/members', person, REPEATABLE);

export const postMember = (id, changes) => client.post(`/members/${id}`, changes, REPEATABLE);

export const postSettings = (changes) => client.post('/settings', changes, REPEATABLE);

// A second code ends the first, which nobody has seen.
export const postSignInCode = (id) => client.post(`/members/${id}/sign-in-code`, {}, REPEATABLE);

export async function getAccount() {
  const { user: _user, member: _member, org: _org, ...account } = await client.get('/me');
  return account;
}

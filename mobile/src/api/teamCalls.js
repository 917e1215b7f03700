import { client } from './client';

export const listMembers = async () => (await client.get('/members')).members;

export const postMember = (id, changes) => client.post(`/members/${id}`, changes);

export const postSettings = (changes) => client.post('/settings', changes);

export const getCanDiscardTeam = async () => (await client.get('/me')).canDiscardTeam;

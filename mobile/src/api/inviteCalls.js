import { client } from './client';

export const listInvites = async () => (await client.get('/invites')).invites;

export const postInvite = (id) => client.post('/invites', { id });

export const postInviteRevocation = (id) => client.post(`/invites/${id}/revoke`, {});

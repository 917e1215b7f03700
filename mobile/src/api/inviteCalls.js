import { client } from './client';

const REPEATABLE = { repeatable: true };

export const listInvites = async () => (await client.get('/invites')).invites;

export const postInvite = (invite) => client.post('/invites', invite, REPEATABLE);

export const postInviteRevocation = (id) => client.post(`/invites/${id}/revoke`, {}, REPEATABLE);

export const previewInvite = (code, orgId) =>
  client.post('/invites/preview', { code, orgId }, { anonymous: true, savesNothing: true });

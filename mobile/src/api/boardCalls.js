import { client } from './client';

export const getTeamStatus = (seen) => client.get('/team/status', { params: { seen } });

export const getSiteTime = (period) => client.get('/team/site-time', { params: period });

export const getMemberTime = (period) => client.get('/team/member-time', { params: period });

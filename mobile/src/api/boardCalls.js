import { client } from './client';

export const getTeamStatus = () => client.get('/team/status');

export const getSiteTime = (period) => client.get('/team/site-time', { params: period });

export const getMemberTime = (period) => client.get('/team/member-time', { params: period });

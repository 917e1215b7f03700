import { client } from './client';

export const getTeamStatus = () => client.get('/team/status');

export const getReview = () => client.get('/review');

export const listSiteTime = async (period) =>
  (await client.get('/team/site-time', { params: period })).sites;

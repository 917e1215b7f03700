import { client } from './client';

export const listPlaces = async (address) =>
  (await client.get('/places', { params: { address } })).places;

export const listTeamPunches = async (date) =>
  (await client.get('/team/punches', { params: { date } })).punches;

import { client } from './client';

export const listAlerts = async () => (await client.get('/alerts')).alerts;

export const postAlertDevice = (token, asUser) =>
  client.post('/alerts/devices', { token }, { asUser });

export const postAlertCollection = (token, asUser) =>
  client.post('/alerts/collect', { token }, { asUser });

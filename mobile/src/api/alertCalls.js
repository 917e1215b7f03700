import { client } from './client';

export const listAlerts = async () => (await client.get('/alerts')).alerts;

// Neither changes anything that a screen shows, and the next poll repeats both.
export const postAlertDevice = (token, asUser) =>
  client.post('/alerts/devices', { token }, { asUser, savesNothing: true });

export const postAlertCollection = (token, asUser) =>
  client.post('/alerts/collect', { token }, { asUser, savesNothing: true });

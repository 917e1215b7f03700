import { storage } from './storage';

const KEY = 'tokens';

export const tokenStore = {
  read: async () => JSON.parse(await storage.get(KEY)),
  write: (tokens) => storage.set(KEY, JSON.stringify(tokens)),
};

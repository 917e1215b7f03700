import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// Background sync reads the tokens while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
};

import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// Background sync reads the tokens while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Each server's own tokens. Those of an unknown server are sent nowhere. */
export const tokenStore = {
  read: async ({ address, scope }) =>
    address && JSON.parse(await SecureStore.getItemAsync(scope + KEY, OPTIONS)),
  write: (tokens, { scope }) =>
    SecureStore.setItemAsync(scope + KEY, JSON.stringify(tokens), OPTIONS),
};

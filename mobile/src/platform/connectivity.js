import { addNetworkStateListener } from 'expo-network';

/** `listener(isConnected)` hears each change of network. Returns a function that stops it. */
export function onConnectivityChange(listener) {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(Boolean(isConnected)));
  return () => subscription.remove();
}

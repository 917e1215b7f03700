import { addNetworkStateListener } from 'expo-network';

/** Calls `listener` when the phone gets a network, or another one. Returns a function that stops it. */
export function onReconnect(listener) {
  let last;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android also reports each change of signal strength or bandwidth, seconds apart on the road.
    const network = `${type}/${isConnected}/${isInternetReachable}`;
    if (isConnected && network !== last) listener();
    last = network;
  });
  return () => subscription.remove();
}

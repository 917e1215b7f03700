import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { reportError } from './crashReports';
import { storage } from './storage';

// `{address, known}`: the chosen server, and each one that this phone has used, the first one first.
const KEY = 'servers';
const BUILT_IN = Constants.expoConfig.extra.serverUrl;
const ON_LOCAL_NETWORK = /^http:\/\/([\d.]+|[^./]+|[^/]+\.local)(:\d+)?(\/|$)/;

async function load() {
  const stored = JSON.parse(await storage.get(KEY));
  if (stored) return stored;
  if (!BUILT_IN) return { address: null, known: [] };
  // Whatever the first release stored is this server's. A later build's default must not inherit it.
  const servers = { address: BUILT_IN, known: [BUILT_IN] };
  await storage.set(KEY, JSON.stringify(servers)).catch((error) => reportError(error, 'storage'));
  return servers;
}

let loaded;

function readServers() {
  loaded ??= load().catch((error) => {
    loaded = undefined;
    throw error;
  });
  return loaded;
}

export const canChooseServer = true;

/**
 * The chosen server's `address`, or null before there is one, and the `scope` that sets its stored
 * keys apart. The first server's is '', as in the first release.
 */
export async function readServer() {
  const { address, known } = await readServers();
  const place = known.indexOf(address);
  return { address, scope: place > 0 ? `server${place}.` : '' };
}

export const isKnownServer = async (address) => (await readServers()).known.includes(address);

/** Only while nobody is signed in: see the device's `changeServer`. */
export async function storeServer(address) {
  const servers = { address, known: [...new Set([...(await readServers()).known, address])] };
  await storage.set(KEY, JSON.stringify(servers));
  loaded = Promise.resolve(servers);
}

/** A release build is kept from plain http: on Android always, and on iOS outside the local network. */
export const isBlockedAsPlainHttp = (address) =>
  !globalThis.__DEV__ &&
  address.startsWith('http:') &&
  (Platform.OS === 'android' || !ON_LOCAL_NETWORK.test(address));

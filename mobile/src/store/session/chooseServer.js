import { checkServer } from '../../api/serverCalls';
import { isKnownServer, storeServer } from '../../platform/serverAddress';
import { device } from './device';

/** Moves a signed-out phone to a server. A new one is not contacted until `agreesToNew()` says so. */
export async function chooseServer(address, agreesToNew) {
  if (!(await isKnownServer(address))) {
    if (!(await agreesToNew())) return false;
    await checkServer(address);
  }
  await device.changeServer(() => storeServer(address));
  return true;
}

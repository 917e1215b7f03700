import { once } from 'node:events';
import { createServer } from 'node:net';

/** For a program that cannot be told to pick one itself. */
export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

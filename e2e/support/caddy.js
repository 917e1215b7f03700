import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';

import { expect } from '@playwright/test';

import { freePort } from './freePort.js';

const HOST = 'attendance.example.com';

/** The hosting page's own lines, on loopback and with a certificate that Caddy signs itself. */
async function caddyfileFor(serverUrl, port, folder) {
  const page = await readFile(new URL('../../docs/hosting.md', import.meta.url), 'utf8');
  const [site] = /^attendance\.example\.com \{.*?^\}/ms.exec(page);
  const options = [
    ...['admin off', 'local_certs', 'skip_install_trust', 'auto_https disable_redirects'],
    ...['default_bind 127.0.0.1', `https_port ${port}`, `storage file_system ${folder}`],
  ];
  return `{\n${options.join('\n')}\n}\n${site.replace('127.0.0.1:3000', new URL(serverUrl).host)}\n`;
}

async function keyHashAt(port) {
  const socket = connect({ host: '127.0.0.1', port, servername: HOST, rejectUnauthorized: false });
  await once(socket, 'secureConnect');
  const key = socket.getPeerX509Certificate().publicKey.export({ type: 'spki', format: 'der' });
  socket.destroy();
  return createHash('sha256').update(key).digest('base64');
}

/** Caddy in front of a server. With `browserArgs`, Chromium finds it at `url` and trusts its key. */
export async function startCaddy(serverUrl) {
  const [port, folder] = [await freePort(), await mkdtemp(join(tmpdir(), 'caddy-'))];
  await writeFile(join(folder, 'Caddyfile'), await caddyfileFor(serverUrl, port, folder));
  const env = { ...process.env, XDG_CONFIG_HOME: folder, XDG_DATA_HOME: folder };
  const caddy = spawn('caddy', ['run'], { cwd: folder, env, stdio: 'ignore' });
  await once(caddy, 'spawn');
  const exited = once(caddy, 'exit');

  async function stop() {
    caddy.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  let keyHash;
  await expect(async () => (keyHash = await keyHashAt(port)))
    .toPass({ timeout: 20_000 })
    .catch((error) => stop().then(() => Promise.reject(error)));
  const browserArgs = [
    '--no-proxy-server',
    `--host-resolver-rules=MAP ${HOST} 127.0.0.1`,
    `--ignore-certificate-errors-spki-list=${keyHash}`,
  ];
  return { url: `https://${HOST}:${port}`, browserArgs, stop };
}

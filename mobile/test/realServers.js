import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import axios, { AxiosError } from 'axios';

// Puts real servers behind made-up https addresses. Any other address gets no answer.

const BIN = path.join(__dirname, '../../bin/team-attendance.js');
const servers = new Map();
const cleanUps = [];

afterAll(async () => {
  for (const cleanUp of cleanUps) await cleanUp();
});

async function exchange(url, { method, headers, data }) {
  const [reply] = await once(
    http.request(url, { method, headers, agent: false }).end(data),
    'response',
  );
  return { status: reply.statusCode, headers: reply.headers, data: await text(reply) };
}

axios.defaults.adapter = async (config) => {
  const server = servers.get(config.baseURL);
  const request = { ...config, headers: config.headers.toJSON() };
  server?.received.push({
    url: config.url,
    token: request.headers.Authorization,
    body: config.data,
  });
  if (!server || server.isOutOfReach) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const url = axios.getUri({ ...config, baseURL: server.url });
  const response = { ...(await exchange(url, request)), config };
  if (response.status < 300) return response;
  throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
};

function register(address, url, more) {
  const server = { address, url, received: [], isOutOfReach: false, ...more };
  servers.set(address, server);
  return server;
}

/** Our server, in a process of its own. With `copyOf` it starts from a copy of that one's data. */
export async function startServer(address, { copyOf } = {}) {
  const dataDir = fs.mkdtempSync(path.join(tmpdir(), 'team-attendance-'));
  if (copyOf) fs.cpSync(copyOf.dataDir, dataDir, { recursive: true });
  const env = { PORT: '0', DATA_DIR: dataDir };
  const onTheTestsClock = `const now = Date.now, shift = ${Date.now()} - now(); Date.now = () => now() + shift;`;
  const args = ['--import', `data:text/javascript,${onTheTestsClock}`, BIN];
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  cleanUps.push(async () => {
    child.kill('SIGKILL');
    await once(child, 'close');
    fs.rmSync(dataDir, { recursive: true });
  });
  const [url] = /http:\S+/.exec((await once(child.stdout, 'data'))[0]);

  /** A call from outside the phone: a POST if it has a body. */
  async function call(route, { token, body } = {}) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const reply = await exchange(url + route, {
      method: body ? 'POST' : 'GET',
      headers,
      data: body && JSON.stringify(body),
    });
    expect([route, reply.status]).toEqual([route, 200]);
    return JSON.parse(reply.data);
  }
  return register(address, url, { dataDir, call });
}

/** Some other site, which answers every request with `page`. */
export async function startOtherSite(address, page) {
  const site = http.createServer((request, response) => response.end(page)).listen(0, '127.0.0.1');
  await once(site, 'listening');
  cleanUps.push(() => site.close());
  return register(address, `http://127.0.0.1:${site.address().port}`);
}

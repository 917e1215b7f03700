// Debian's WebKitGTK, driven by W3C WebDriver. It needs a display, which `xvfb-run` gives.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { freePort } from '../support/freePort.js';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

/** Tries `check` until it no longer throws. */
export const eventually = (check) => expect(check).toPass({ timeout: 30_000, intervals: [200] });

/** Opens a browser that closes when the test `t` ends. Controls are found by their accessible label. */
export async function openWebKit(t) {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  await once(driver, 'spawn');
  let session = null;
  t.after(async () => {
    if (session) await send('DELETE', session).finally(() => driver.kill());
    else driver.kill();
  });

  async function send(method, path, body) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${value.error}: ${JSON.stringify(body)} ${value.message}`);
    return value;
  }

  await eventually(() => send('GET', '/status'));
  // With no options, the driver starts its own package's MiniBrowser.
  session = `/session/${(await send('POST', '/session', { capabilities: {} })).sessionId}`;
  const post = (path, body = {}) => send('POST', session + path, body);

  const find = async (label) =>
    (await post('/element', { using: 'css selector', value: `[aria-label="${label}"]` }))[ELEMENT];
  const act = (label, action, body) =>
    eventually(async () => post(`/element/${await find(label)}/${action}`, body));

  return {
    goTo: (url) => post('/url', { url }),
    reload: () => post('/refresh'),
    back: () => post('/back'),
    run: (work) => post('/execute/sync', { script: `return (${work})()`, args: [] }),
    see: (label) => eventually(() => find(label)),
    tap: (label) => act(label, 'click'),
    type: (label, text) => act(label, 'value', { text }),
  };
}

import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { PERMISSIONS } from './permissionTable.js';
import { ok, refused, startServer } from './support/server.js';

const PAGE = '<!doctype html><title>Team Attendance</title>';
const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';

const webDir = await mkdtemp(join(tmpdir(), 'team-attendance-web-'));
after(() => rm(webDir, { recursive: true }));
const files = {
  'index.html': PAGE,
  'link.html': PAGE,
  'sw.js': '// worker',
  [BUNDLE]: '// bundle',
  [`${BUNDLE}.br`]: brotliCompressSync('// bundle'),
};
for (const [name, content] of Object.entries(files)) await writeFile(join(webDir, name), content);

const { app, addTeam, signedOut } = await startServer({ webDir });
const { owner } = await addTeam();

const asJson = { headers: { 'content-type': 'application/json' } };

test('the web app opens at / and at an invite link, under a policy that suits plain http', async () => {
  for (const url of ['/', '/app/sites', '/join/ABCD2345', '/join/abcd-2345/?from=sms']) {
    const { body, headers } = await signedOut.get(url, { headers: { 'accept-encoding': 'br' } });
    assert.equal(String(body), PAGE);
    assert.match(headers['content-type'], /^text\/html/);
    assert.equal(headers['cache-control'], 'no-cache');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.match(headers['content-security-policy'], /script-src 'self';/);
    assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
  }
});

test('only hashed files are cached for long, and they are sent compressed', async () => {
  const { body, headers } = await signedOut.get(`/${BUNDLE}`, {
    headers: { 'accept-encoding': 'gzip, br' },
  });
  assert.equal(String(brotliDecompressSync(body)), '// bundle');
  assert.match(headers['content-type'], /javascript/);
  assert.match(headers['cache-control'], /immutable/);
  assert.match(headers.vary, /accept-encoding/i);
  assert.equal(String(await ok(signedOut.get(`/${BUNDLE}`))), '// bundle');
  assert.equal((await signedOut.get('/sw.js')).headers['cache-control'], 'no-cache');
});

test('API replies, refusals too, are never cached or sniffed', async () => {
  for (const { headers } of [await owner.get('/me'), await signedOut.get('/me')]) {
    assert.equal(headers['cache-control'], 'no-store');
    assert.equal(headers['x-content-type-options'], 'nosniff');
  }
});

test('an unknown or malformed address gets a refusal', async () => {
  await refused(owner.get('/nothing'), 404, 'not_found');
  await refused(owner.post('/nothing'), 404, 'not_found');
  await refused(owner.get('/%zz'), 400, 'invalid_input');
  await refused(owner.get('/sites?name=%00'), 400, 'invalid_input');
  await refused(owner.post('/sites/7', { name: 'Yard' }), 400, 'invalid_input');
  for (const url of ['/%00', '/..%2f..%2fpackage.json', `/${'a'.repeat(5000)}`]) {
    const { status } = await signedOut.get(url);
    assert.ok(status >= 400 && status < 500, `${status} for ${url}`);
  }
});

test('an oversized body is refused', async () => {
  await refused(owner.post('/sites', { name: 'x'.repeat(2_000_000) }), 413, 'too_large');
});

test('a client that is still sending an oversized body hears the refusal', async () => {
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  for (let attempt = 0; attempt < 5; attempt++) {
    const reply = await fetch(`${address}/photos?id=${owner.memberId}&date=2026-03-10`, {
      method: 'POST',
      headers: { authorization: `Bearer ${await owner.currentToken()}` },
      body: Buffer.alloc(20_000_000),
    });
    assert.deepEqual([reply.status, (await reply.json()).error], [413, 'too_large']);
  }
  app.server.closeAllConnections();
});

test('a call that needs no field takes no body', async () => {
  const noBody = { payload: undefined };
  await ok(owner.post('/invites', {}, noBody));
  await ok(owner.post('/settings', {}, noBody));
  await refused(owner.post('/sites', {}, noBody), 400, 'invalid_input');
});

test('malformed, deeply nested and poisoned bodies are refused', async () => {
  const bodies = [
    '{"name":',
    '[]',
    'null',
    '{"name":7}',
    '{"name":"a\\u0000b"}',
    '{"name":"Yard","__proto__":{"archived":true}}',
    `{"name":"Yard","extra":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
  ];
  for (const body of bodies)
    await refused(owner.post('/sites', body, asJson), 400, 'invalid_input');
  assert.deepEqual((await ok(owner.get('/sites'))).sites, []);
});

test('no route answers 5xx to a body or query that it does not expect', async () => {
  const bodies = ['', '{}', '[]', 'null', '7', '"text"', '{'];
  for (const [route] of PERMISSIONS) {
    const [method, pattern] = route.split(' ');
    const url = pattern.replace(/:\w+/g, owner.memberId);
    const replies =
      method === 'GET'
        ? [owner.get(url), owner.get(`${url}?from=x&from=y&to=&date=9&since=-&q=%27&memberId=1`)]
        : bodies.map((body) => owner.post(url, body, asJson));
    for (const { status } of await Promise.all(replies)) assert.ok(status < 500, route);
  }
});

test('the privacy page is in the app’s language, or else the browser’s', async () => {
  const { signedOut: visitor } = await startServer();
  async function languageOf(url, accepted) {
    const { body } = await visitor.get(url, { headers: { 'accept-language': accepted } });
    return /<html lang="(\w+)"/.exec(body)[1];
  }
  assert.equal(await languageOf('/privacy', 'fr-FR, es-MX;q=0.8, en;q=0.5'), 'es');
  assert.equal(await languageOf('/privacy?lang=en', 'es'), 'en');
  assert.equal(await languageOf('/privacy?lang=../x', 'fr'), 'en');
});

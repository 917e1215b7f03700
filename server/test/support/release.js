import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';

import { createStorage } from './database.js';
import { ok, startServer } from './server.js';

// The data folders under releases/ were written by those releases, through scripts/keep-release.js.
const inRelease = (version, name) => new URL(`../releases/${version}/${name}`, import.meta.url);

export const RELEASES = await readdir(new URL('../releases', import.meta.url));

// What the changelog has taken out of replies since.
const RETIRED_FIELDS = ['sinceExport'];
const RETIRED_FLAGS = ['changed_after_export'];

function withoutRetired(key, value) {
  if (RETIRED_FIELDS.includes(key)) return undefined;
  if (key !== 'flags' && key !== 'causes') return value;
  return value.filter((each) => !RETIRED_FLAGS.includes(each.flag ?? each));
}

/** What a release answered about its own data. */
export const readAnswers = async (version) =>
  JSON.parse(await readFile(inRelease(version, 'answers.json')), withoutRetired);

/** A copy of a release's data folder, on SQLite. With `postgres`, `databaseUrl` is an empty database. */
export async function copyReleasedData(version, { postgres = false } = {}) {
  const storage = await createStorage({ postgres });
  await cp(inRelease(version, 'data'), storage.dataDir, { recursive: true });
  return storage;
}

/** The present server on a release's data, at the time when that stopped, with its `owner` signed in. */
export async function openReleasedData(version, storage) {
  const released = await readAnswers(version);
  storage ??= await copyReleasedData(version);
  const server = await startServer({ now: released.now, storage });
  const { token } = await ok(server.signedOut.post('/auth/login', released.signIn));
  return { ...server, released, owner: server.withToken(token) };
}

/** `actual` without the fields and flags that later releases have added. */
function asIn(expected, actual, name) {
  if (name === 'flags' || name === 'causes') {
    const known = JSON.stringify(expected);
    return actual.filter((each) => known.includes(`"${each.flag ?? each}"`));
  }
  if (!expected || !actual || typeof expected !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((each, at) => asIn(expected[at], each));
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, asIn(expected[key], actual[key], key)]),
  );
}

const changesByHandIn = (entries) =>
  entries
    .flatMap(({ changes }) => changes)
    .filter(({ op }) => ['edit', 'add', 'void', 'details', 'accept'].includes(op));

const byMember = (rows) => Object.fromEntries(rows.map((row) => [row.memberId, row]));

export async function assertAnswersAsReleased({ owner, released }) {
  for (const [url, expected] of Object.entries(released.answers)) {
    const reply = await ok(owner.get(url));
    // A history's changes are now only in its entries.
    if (reply.entries) reply.changes = changesByHandIn(reply.entries);
    assert.deepEqual(asIn(expected, reply), expected, url);
  }
  const board = byMember((await ok(owner.get('/team/status'))).members);
  assert.deepEqual(asIn(byMember(released.board), board), byMember(released.board));

  const { text, ...period } = released.csv;
  const job = await ok(owner.post('/exports', { type: 'attendance', format: 'csv', ...period }));
  assert.equal(String(await ok(owner.get(job.filePath))), text);

  const photo = await ok(owner.get(`/photos/${released.photoId}`));
  assert.equal(photo.subarray(0, 2).toString('hex'), 'ffd8');
}

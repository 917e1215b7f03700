import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

import { fields, problemWith, Refusal } from '#rules';

import { asReply, inEnglish, REASONS } from '../words/index.js';

const ROOT = new URL('../../', import.meta.url);
const PHONE_TABLE = 'mobile/src/words/phoneReasons.js';
const REASON = /'((?!node:)[a-z]+:[a-z_]+)'/g;

const read = (file) => fs.readFileSync(new URL(file, ROOT), 'utf8');
const foundIn = (text, pattern) => new Set([...text.matchAll(pattern)].map(([, found]) => found));
const lacking = (wanted, had) => [...wanted].filter((each) => !had.includes(each));

const sourceOf = (...folders) =>
  folders
    .flatMap((folder) =>
      fs.readdirSync(new URL(folder, ROOT), { recursive: true }).map((file) => folder + file),
    )
    .filter((file) => file.endsWith('.js') && file !== PHONE_TABLE)
    .filter((file) => !/\/(test|node_modules)\/|^server\/words\//.test(file))
    .map(read)
    .join('\n');

const [shared, app] = [sourceOf('rules/', 'server/'), sourceOf('mobile/src/')];
const sharedIds = REASONS.map(({ id }) => id);
const phoneIds = [...foundIn(read(PHONE_TABLE), REASON)];

test('every reason that is given has one entry, and every entry is used', () => {
  const ids = [...sharedIds, ...phoneIds];
  assert.equal(new Set(ids).size, ids.length);
  assert.deepEqual(lacking(foundIn(shared, REASON), sharedIds), []);
  assert.deepEqual(lacking(foundIn(app, REASON), ids), []);
  assert.deepEqual(lacking(sharedIds, [...foundIn(shared, REASON)]), []);
  assert.deepEqual(lacking(phoneIds, [...foundIn(app, REASON)]), []);
});

test('each thing that can be missing, and each text field, has a sentence of its own', () => {
  for (const [reason, name, pattern] of [
    ['call:not_found', 'thing', /(?:notFound\(|thing: )'([^']+)'/g],
    ['text:missing', 'field', /lineField\('([^']+)'(?!.*optional)/g],
    ['text:too_long', 'field', /lineField\('([^']+)'/g],
  ]) {
    const worded = (value) => inEnglish({ reason, values: { [name]: value } });
    const used = [...foundIn(shared, pattern)];
    assert.ok(used.length > 0);
    for (const value of used) assert.notEqual(worded(value), worded('other'), value);
  }
});

test('a reply has the English sentence beside its reason and values', () => {
  assert.deepEqual(asReply(problemWith(fields.note, 'x'.repeat(1001))), {
    error: 'invalid_input',
    message: 'Keep the note to 1,000 characters.',
    reason: 'note:too_long',
    values: { max: 1000 },
  });
  const taken = new Refusal('name_taken', 'member:name_taken', { displayName: "{O'Neil} #1" });
  assert.equal(inEnglish(taken), "This team already has a member called {O'Neil} #1.");
});

test('a failure that an earlier release stored keeps its sentence', () => {
  assert.equal(inEnglish({ error: 'too_large', message: 'Too much.' }), 'Too much.');
});

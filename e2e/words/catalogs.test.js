import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

const config = getConfig({
  configPath: join(import.meta.dirname, '../../mobile/lingui.config.js'),
});
const [catalog] = await getCatalogs(config);
const inCode = await catalog.collect();
const catalogs = await catalog.readAll();

const englishOf = (id) => inCode[id].message ?? id;

/** The names of the values that a compiled message uses. */
function placeholdersIn(parts) {
  const named = [parts].flat().flatMap((part) => {
    if (typeof part === 'string') return [];
    const [name, , { offset: _offset, ...forms } = {}] = part;
    return [name, ...Object.values(forms).flatMap(placeholdersIn)];
  });
  return [...new Set(named)].sort();
}

const placeholdersOf = (message) => placeholdersIn(compileMessageOrThrow(message));

test('placeholders are found inside plural forms too', () => {
  const message = '{count, plural, one {# day at {site}} other {# days}} for {name}';
  assert.deepEqual(placeholdersOf(message), ['count', 'name', 'site']);
});

test('the English catalog says what the code says: run `npm run strings`', () => {
  const stored = catalogs[config.sourceLocale];
  assert.ok(Object.keys(inCode).length > 1000);
  const outdated = Object.keys(inCode).filter((id) => stored[id]?.translation !== englishOf(id));
  assert.deepEqual(outdated.map(englishOf), []);
});

for (const [language, entries] of Object.entries(catalogs)) {
  test(`${language} has every string, with its placeholders, and no other`, () => {
    const ids = Object.keys(inCode);
    assert.deepEqual(ids.filter((id) => !entries[id]?.translation).map(englishOf), []);
    assert.deepEqual(
      Object.keys(entries).filter((id) => !inCode[id]),
      [],
    );
    for (const id of ids) {
      const { translation } = entries[id];
      assert.deepEqual(placeholdersOf(translation), placeholdersOf(englishOf(id)), translation);
    }
  });
}

// The oldest supported browsers are Safari 15.5, Chrome 102 and Firefox 112. One piece of syntax that
// they lack, even in a library, stops the whole script.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { Linter } from 'eslint';

const WEB = path.join(import.meta.dirname, '../../web');

const LOOKBEHIND = String.raw`/\(\?<[=!]/`;
const LATER_METHODS =
  'toSorted|toReversed|toSpliced|isWellFormed|toWellFormed|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference|requestSubmit|checkVisibility';
const LATER_STATICS = {
  AbortSignal: 'any|timeout',
  Array: 'fromAsync',
  Iterator: 'from',
  Map: 'groupBy',
  Object: 'groupBy',
  Promise: 'try|withResolvers',
  RegExp: 'escape',
  URL: 'canParse|parse',
};

// They have ES2022, less the first three of these.
const TOO_NEW = [
  'StaticBlock',
  `Literal[raw=${LOOKBEHIND}]`,
  `TemplateElement[value.raw=${LOOKBEHIND}]`,
  `MemberExpression[property.name=/^(${LATER_METHODS})$/]`,
  ...Object.entries(LATER_STATICS).map(
    ([object, names]) => `MemberExpression[object.name="${object}"][property.name=/^(${names})$/]`,
  ),
];

const CHECK = {
  languageOptions: { ecmaVersion: 2022, sourceType: 'script' },
  linterOptions: { noInlineConfig: true },
  rules: { 'no-restricted-syntax': ['error', ...TOO_NEW] },
};

/** The code around each place that is too new. */
function tooNewIn(code) {
  const lines = code.split('\n');
  return new Linter()
    .verify(code, CHECK)
    .filter(({ severity }) => severity === 2)
    .map(({ line, column }) => lines[line - 1].slice(Math.max(0, column - 40), column + 60));
}

test('the check notices what is too new', () => {
  const samples = ['/(?<!a)b/', 'RegExp("(?<=a)")', '/[a]/v', 'class A { static {} }'];
  for (const code of [...samples, '[].toSorted()', 'Object.groupBy([], f)']) {
    assert.equal(tooNewIn(code).length, 1, code);
  }
});

test('the web build holds nothing that the oldest supported browsers lack', () => {
  const scripts = fs.readdirSync(WEB, { recursive: true }).filter((name) => name.endsWith('.js'));
  assert.ok(scripts.some((name) => name.includes('/index-')));
  for (const name of scripts) {
    assert.deepEqual(tooNewIn(fs.readFileSync(path.join(WEB, name), 'utf8')), [], name);
  }
});

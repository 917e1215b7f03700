import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { toInstant } from '../index.js';

test('an instant reads exactly as Date writes it', () => {
  const anyTime = fc.integer({ min: Date.UTC(1960, 0), max: Date.UTC(10_001, 0) });
  fc.assert(
    fc.property(anyTime, (ms) => assert.equal(toInstant(ms), new Date(ms).toISOString())),
    { seed: 1, numRuns: 20_000 },
  );
  assert.throws(() => toInstant(NaN), RangeError);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import moment from 'moment-timezone';

import { canonicalTimeZone, timeZoneNames, zoneNamed } from '../index.js';

const rulesOf = ({ untils, offsets }) => ({ untils, offsets });

test('every zone that a team can choose has the rules that the library gives it', () => {
  assert.ok(timeZoneNames().length > 500);
  for (const name of timeZoneNames()) {
    const stored = canonicalTimeZone(name.toLowerCase());
    assert.deepEqual(rulesOf(zoneNamed(stored)), rulesOf(moment.tz.zone(name)), name);
  }
});

test('an unknown zone is an error, and never another zone', () => {
  for (const name of ['Europe/Atlantis', 'Europe', 'Berlin', '']) {
    assert.throws(() => zoneNamed(name), /no time zone named/);
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fields, MINUTE } from '../index.js';

test('a time is read as English and Spanish speakers type it', () => {
  const evening = ['7:30 p. m.', '7:30 p.m.', '7:30PM', '7.30 pm', '730p', '19h30', '19:30 h'];
  for (const typed of [...evening, '19.30 hs', '19:30 hrs.']) {
    assert.equal(fields.timeOfDay(typed), '19:30', typed);
  }
  const others = { '7p': '19:00', '19h': '19:00', '12 a. m.': '00:00', '1230p': '12:30' };
  for (const [typed, time] of Object.entries(others)) assert.equal(fields.timeOfDay(typed), time);
  assert.equal(fields.standardTime('5\u202fp.\u00a0m.'), '17:00');
});

test('every time that a phone prints in either language is read back', () => {
  const regions = ['US', 'GB', 'CA', 'AU', 'IN', 'DK', 'ES', 'MX', 'CO', 'AR', 'PE', '419'];
  for (const locale of regions.flatMap((region) => [`en-${region}`, `es-${region}`])) {
    for (const hourCycle of ['h12', 'h23']) {
      const options = { hour: 'numeric', minute: '2-digit', hourCycle, timeZone: 'UTC' };
      const { format } = new Intl.DateTimeFormat(locale, options);
      for (let minutes = 0; minutes < 24 * 60; minutes += 35) {
        const [printed, instant] = [format(minutes * MINUTE), new Date(minutes * MINUTE)];
        assert.equal(fields.timeOfDay(printed), instant.toISOString().slice(11, 16), printed);
      }
    }
  }
});

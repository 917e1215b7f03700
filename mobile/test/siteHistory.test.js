import { createCalendar, siteDirectoryOf } from '@team-attendance/rules';

import { describeEntry } from '../src/words/changes';

const { siteOf } = siteDirectoryOf([
  { id: 'twin', name: 'Depot', archived: true, mergedIntoId: 'depot' },
  { id: 'depot', name: 'Depot' },
]);
const calendar = createCalendar([{ since: null, timeZone: 'UTC', stdStart: null, stdEnd: null }]);
const linesOf = (entry) => describeEntry(entry, { siteOf, calendar, date: '2027-03-10' }).lines;
const deviceTime = '2027-03-10T08:00:00.000Z';

test('a merge names the site that the time came from', () => {
  const [before, after] = ['twin', 'depot'].map((siteId) => ({ deviceTime, siteId }));
  const changes = [{ op: 'merge', punchType: 'clock_in', before, after }];
  expect(linesOf({ op: 'merge', changes })).toEqual([
    expect.stringContaining('Site: Depot (merged) → Depot'),
  ]);
});

test('a typed site that could not be added keeps its name and time', () => {
  const facts = { siteName: '14 Elm Road', deviceTime };
  expect(linesOf({ op: 'site_not_added', facts })).toEqual([
    expect.stringMatching(/08:00.*14 Elm Road/),
  ]);
});

test('a note that lost to a newer one can be read in the history', () => {
  expect(describeEntry({ op: 'note_outdated', facts: { note: 'Gate broken' } }, {})).toEqual({
    title: 'An older note arrived, and was not used',
    lines: ['“Gate broken”'],
  });
});

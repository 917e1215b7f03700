import { createCalendar, DEFAULT_SETTINGS } from '@team-attendance/rules';

import { clockTimeOf, readClockTime } from '../src/components/time/clockTime';

const calendar = createCalendar([{ ...DEFAULT_SETTINGS, since: null, timeZone: 'Europe/Berlin' }]);

test("a typed time is read on the team's clock", () => {
  const instant = readClockTime({ date: '2027-07-01', time: '5:30 pm' }, calendar);
  expect(instant).toBe(Date.parse('2027-07-01T15:30Z'));
});

test('an hour that daylight saving skips is refused', () => {
  expect(() => readClockTime({ date: '2027-03-28', time: '02:30' }, calendar)).toThrow(/skipped/);
});

test('an hour that daylight saving repeats has to be chosen', () => {
  expect(() => readClockTime({ date: '2027-10-31', time: '02:30' }, calendar)).toThrow(/twice/);
  for (const instant of ['2027-10-31T00:30Z', '2027-10-31T01:30Z'].map(Date.parse)) {
    expect(readClockTime(clockTimeOf(instant, calendar), calendar)).toBe(instant);
  }
});

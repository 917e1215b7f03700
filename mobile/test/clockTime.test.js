import { createCalendar, DEFAULT_SETTINGS } from '@team-attendance/rules';

import { clockTimeOf, readClockTime } from '../src/components/time/clockTime';
import { dateThatFits, judgeClockTime, otherHalfOf } from '../src/components/time/typedTime';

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

const at = (date, time) => readClockTime({ date, time }, calendar);

test('24:00 is the end of its date', () => {
  expect(at('2027-07-01', '24:00')).toBe(at('2027-07-02', '00:00'));
});

test.each([
  ['5:00', '17:00'],
  ['5', '17:00'],
  ['05:30', '17:30'],
  ['12:15', '00:15'],
  ['5時30分', '17:30'],
  ['17:00', null],
  ['0:30', null],
  ['5 am', null],
  ['午前5時', null],
  ['soon', null],
  ['', null],
])('the other half of the clock from "%s" is %s', (typed, other) => {
  expect(otherHalfOf(typed)).toBe(other);
});

describe('in a shift that began at 22:00', () => {
  const from = at('2027-07-01', '22:00') + 20_000;
  const terms = {
    calendar,
    within: { from, to: at('2027-07-03', '21:00') },
    usual: { from, to: at('2027-07-02', '10:00') },
  };

  test.each([
    ['06:00', '2027-07-02'],
    ['22:00', '2027-07-01'],
    ['23:30', '2027-07-01'],
    ['24:00', '2027-07-01'],
    ['18:00', '2027-07-02'],
  ])('%s is on %s', (time, date) => {
    expect(dateThatFits(time, terms)).toBe(date);
  });

  test('a time outside it is refused, and one past its usual length is only unusual', () => {
    const judge = (date, time) => judgeClockTime({ date, time }, terms);
    expect(judge('2027-07-01', '06:00').problem).toMatch(/between Thu, Jul 1, 22:00 and/);
    expect(judge('2027-07-02', '06:00')).toEqual({ isUsual: true });
    expect(judge('2027-07-02', '18:00')).toEqual({ isUsual: false });
  });
});

test('a start is put on the day before only where that is usual', () => {
  const dateAt = (now, typed) => {
    const to = at('2027-07-02', now);
    const [within, usual] = [24, 6].map((hours) => ({ from: to - hours * 3_600_000, to }));
    return dateThatFits(typed, { calendar, within, usual });
  };
  expect(dateAt('07:57', '8:00')).toBe(null);
  expect(dateAt('07:57', '0:30')).toBe('2027-07-02');
  expect(dateAt('01:00', '22:00')).toBe('2027-07-01');
});

import { createCalendar, DEFAULT_SETTINGS } from '@team-attendance/rules';
import { act, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { readMeantHours, standardHoursValues } from '../src/components/settings/standardHours';
import StandardHoursFields from '../src/components/settings/StandardHoursFields';
import { clockTimeOf, readClockTime } from '../src/components/time/clockTime';
import ClockTimeField from '../src/components/time/ClockTimeField';
import { setPhone } from './phoneSettings';
import { press, type } from './renderApp';

const DATE = '2027-03-09';
const calendar = createCalendar([{ ...DEFAULT_SETTINGS, since: null, timeZone: 'Europe/Berlin' }]);
const at = (time) => readClockTime({ date: DATE, time }, calendar);
const span = (from, to) => ({ from: at(from), to: at(to) });

function renderForm(defaultValues, fieldsOf) {
  let form;
  function Form() {
    form = useForm({ defaultValues });
    return fieldsOf(form);
  }
  render(<Form />);
  return form;
}

/** Returns `save()`, which resolves with the `HH:mm` that would be saved, or with null. */
function renderTime(terms, when = { date: DATE, time: '' }) {
  const form = renderForm({ when }, ({ control }) => (
    <ClockTimeField hidesDate name="when" {...{ control, calendar }} {...terms} />
  ));
  return async () =>
    (await act(() => form.trigger()))
      ? calendar.timeOf(readClockTime(form.getValues('when'), calendar))
      : null;
}

function renderHours() {
  const form = renderForm(standardHoursValues(DEFAULT_SETTINGS), (each) => (
    <StandardHoursFields form={each} />
  ));
  return () => Object.values(readMeantHours(form.getValues()));
}

async function typeHours(start, end) {
  await type('Start time', start);
  await type('End time', end);
}

const choose = (name) => press(name, 'radio');
const question = () => screen.queryByText('Which do you mean?');

describe('on a 12-hour phone', () => {
  beforeEach(() => setPhone('en-US', { uses24hourClock: false }));

  test('a time is shown with its half of the day, and saved unchanged', async () => {
    const save = renderTime({}, clockTimeOf(at('17:30'), calendar));
    expect(screen.getByDisplayValue(/^5:30\sPM$/)).toBeOnTheScreen();
    expect(await save()).toBe('17:30');
  });

  test.each([
    ['both are usual', { within: span('04:00', '18:00') }],
    ['neither is usual', { usual: span('08:00', '12:00') }],
    ['nothing is expected', {}],
    ['only the evening fits', { within: span('08:00', '18:00') }],
  ])('a bare 5:30 is not saved until its half is chosen, where %s', async (_, terms) => {
    const save = renderTime(terms);
    await type('Time', '5:30');
    expect(await save()).toBe(null);
    await choose(/^5:30\sPM/);
    expect(await save()).toBe('17:30');
  });

  test('a morning that cannot be is refused only once it is chosen', async () => {
    renderTime({ within: span('08:00', '18:00') });
    await type('Time', '5');
    expect(screen.queryByText(/^Enter a time between/)).toBe(null);
    await choose(/^5:00\sAM/);
    expect(screen.getByText(/^Enter a time between/)).toBeOnTheScreen();
  });

  test('a time stays on one line', () => {
    expect(clockTimeOf(at('17:30'), calendar).time).toBe('5:30\u00a0PM');
  });

  test('where only the morning is usual, it is shown as chosen beside the evening', async () => {
    const save = renderTime({ usual: span('04:00', '12:00') });
    await type('Time', '5:30');
    expect(screen.getByRole('radio', { name: /^5:30\sAM/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^5:30\sPM/ })).not.toBeChecked();
    expect(await save()).toBe('05:30');
  });

  test.each([
    ['530p', '18:00', '17:30'],
    ['17:30', '18:00', '17:30'],
    ['5:30', '12:00', '05:30'],
  ])('%s needs no question at %s', async (typed, now, saved) => {
    const save = renderTime({ within: span('04:00', now) });
    await type('Time', typed);
    expect(question()).toBe(null);
    expect(await save()).toBe(saved);
  });

  test('standard hours from 3 to 11 are not saved until their halves are chosen', async () => {
    const save = renderHours();
    expect(screen.getByDisplayValue(/^5:00\sPM$/)).toBeOnTheScreen();
    expect(save()).toEqual(['08:00', '17:00']);
    await typeHours('3', '11');
    expect(save).toThrow(/Did you mean 3:00\sPM – 11:00\sPM/);
    await choose(/^3:00\sPM – 11:00\sPM/);
    expect(question()).toBe(null);
    expect(save()).toEqual(['15:00', '23:00']);
    await typeHours('7:30', '5p');
    expect(save()).toEqual(['07:30', '17:00']);
  });
});

describe('on a British phone', () => {
  beforeEach(() => setPhone('en-GB', { uses24hourClock: true }));

  test('times are shown on 24 hours, and 5:30 is the morning wherever that is usual', async () => {
    const save = renderTime({ within: span('04:00', '18:00') }, clockTimeOf(at('17:30'), calendar));
    expect(screen.getByDisplayValue('17:30')).toBeOnTheScreen();
    await type('Time', '5:30');
    expect(question()).toBe(null);
    expect(await save()).toBe('05:30');
  });

  test('a refusal names its dates as they are written there', async () => {
    renderTime({ within: span('08:00', '18:00') });
    await type('Time', '19h30');
    expect(screen.getByText(/between Tue,? 9 Mar, 08:00 and Tue,? 9 Mar, 18:00/)).toBeOnTheScreen();
  });

  test('standard hours are asked about only where they are far too long', async () => {
    const save = renderHours();
    await typeHours('3', '11');
    expect(save()).toEqual(['03:00', '11:00']);
    await typeHours('8', '5');
    expect(save).toThrow('Did you mean 08:00 – 17:00?');
    expect(screen.queryByRole('radio', { checked: true })).toBe(null);
  });
});

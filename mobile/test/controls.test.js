import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button, CrashGuard, PeriodChooser, QueryState, Text } from '../src/components/ui';

test.each([{ disabled: true }, { busy: true }])('a button with %p takes no tap', (props) => {
  const onPress = jest.fn();
  render(<Button title="Save" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByText('Save'));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(onPress).not.toHaveBeenCalled();
});

test('a crash shows a way on instead of a blank app', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});

test('with no signal, the last known data shows with its age', () => {
  const query = {
    data: 'Harbour Road',
    error: { code: 'offline' },
    dataUpdatedAt: Date.now() - 330_000,
  };
  render(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
  expect(screen.getByText('Last updated 5 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Harbour Road')).toBeOnTheScreen();
});

test('a chosen period never runs backwards', async () => {
  const onChange = jest.fn();
  const value = { from: '2026-03-02', to: '2026-03-06' };
  render(
    <PeriodChooser
      value={value}
      today="2026-03-10"
      closings={{ closingDay: 25 }}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: /^From/ }));
  fireEvent.press(await screen.findByText('20'));
  expect(onChange).toHaveBeenLastCalledWith({ from: '2026-03-20', to: '2026-03-20' });
  fireEvent.press(screen.getByRole('radio', { name: 'Previous' }));
  expect(onChange).toHaveBeenLastCalledWith({ from: '2026-01-26', to: '2026-02-25' });
});

import { Refusal } from '@team-attendance/rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Banner, Button, TextField, useSubmit } from '../src/components/ui';
import Steady from '../src/components/ui/Steady';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a row that has just slid takes no tap, while a list that only grew does', () => {
  jest.useFakeTimers();
  const pressed = [];
  const listOf = (...rows) => (
    <Steady rows={rows}>
      {rows.map((name) => (
        <Button key={name} title={name} onPress={() => pressed.push(name)} />
      ))}
    </Steady>
  );
  render(listOf('Mia'));
  screen.rerender(listOf('Mia', 'Noor'));
  press('Mia');
  screen.rerender(listOf('Noor'));
  act(() => jest.advanceTimersByTime(300));
  press('Noor');
  expect(pressed).toEqual(['Mia']);
  act(() => jest.advanceTimersByTime(100));
  press('Noor');
  expect(pressed).toEqual(['Mia', 'Noor']);
  jest.useRealTimers();
});

test("a form's error goes once a field is changed", async () => {
  function Form() {
    const form = useForm({ defaultValues: { minutes: '600' } });
    const { submit, error } = useSubmit(form, () => {
      throw new Refusal('invalid_input', 'The break is as long as the shift.');
    });
    return (
      <>
        <Banner tone="red" text={error} />
        <TextField control={form.control} name="minutes" label="Break" />
        <Button title="Save" onPress={submit} />
      </>
    );
  }
  render(<Form />);
  press('Save');
  await screen.findByText('The break is as long as the shift.');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Break'), '60'));
  expect(screen.queryByText('The break is as long as the shift.')).toBeNull();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import App from '../App';
import { clearFeedback } from '../src/components/ui';
import { device } from '../src/store/session/device';
import { startFakeServer } from './fakeServer';

export { refusal } from './fakeServer';

afterEach(async () => {
  await act(async () => {
    clearFeedback();
    await device.signOut();
  });
  await AsyncStorage.clear();
});

/**
 * Renders the whole app, on Home unless `signedIn` is false, and resolves with its fake server.
 * The other options are `startFakeServer`'s.
 */
export async function renderApp({ signedIn = true, ...options } = {}) {
  const server = startFakeServer(options);
  await device.load();
  if (signedIn) await device.signIn({ email: 'mia@example.com', password: 'correct horse' });
  render(<App />);
  await (signedIn ? screen.findByRole('tab', { name: 'Home' }) : screen.findByLabelText('E-mail'));
  return server;
}

const isShielded = (view) =>
  Boolean(view) &&
  (StyleSheet.flatten(view.props.style)?.pointerEvents === 'none' || isShielded(view.parent));

/** Presses the last control with this name, which is the one on top, once it takes taps. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await waitFor(() => expect(isShielded(controls.at(-1))).toBe(false));
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens a tab or a drawer row by its title, from a tab. */
export async function openScreen(title) {
  if (screen.queryByRole('tab', { name: title })) return press(title, 'tab');
  await press('Menu');
  await press(title);
}

import { screen } from '@testing-library/react-native';

import { openScreen, press, renderApp } from './renderApp';

const row = (name) => screen.queryByRole('button', { name });

test('a member has no admin screens', async () => {
  await renderApp();
  expect(screen.queryByRole('tab', { name: 'Invites' })).toBeNull();
  expect(row('Account')).toBeNull();
  await press('Menu');
  expect(row('Account')).toBeOnTheScreen();
  expect(['Sites', 'Members', 'Team settings'].filter(row)).toEqual([]);
});

test('an admin manages the team, but not its settings', async () => {
  await renderApp({ role: 'admin' });
  expect(screen.getByRole('tab', { name: 'Invites' })).toBeOnTheScreen();
  await press('Menu');
  expect(['Sites', 'Members', 'Team settings'].filter(row)).toEqual(['Sites', 'Members']);
});

test('a deactivated admin keeps only their own hours, their account and the way to another team', async () => {
  await renderApp({ role: 'admin', member: { active: false } });
  const tabs = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
  expect(tabs).toEqual(['History', 'Home', 'Today']);
  await press('Menu');
  const offered = ['Sites', 'Members', 'Export', 'Account', 'Join another team'].filter(row);
  expect(offered).toEqual(['Account', 'Join another team']);
});

test('Back from a screen of the menu returns to its tab, with the menu shut', async () => {
  await renderApp();
  await openScreen('History');
  await openScreen('Account');
  expect(screen.queryByRole('tab', { name: 'History' })).toBeNull();
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'History', selected: true })).toBeOnTheScreen();
  expect(row('Sign out')).toBeNull();
});

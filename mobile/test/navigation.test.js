import { screen } from '@testing-library/react-native';

import { press, renderApp } from './renderApp';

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

test('a deactivated admin has only Home and the way to another team', async () => {
  await renderApp({ role: 'admin', member: { active: false } });
  expect(screen.getAllByRole('tab')).toHaveLength(1);
  await press('Menu');
  expect(['Sites', 'Account', 'Join another team'].filter(row)).toEqual(['Join another team']);
});

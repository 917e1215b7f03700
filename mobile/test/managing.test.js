import { screen } from '@testing-library/react-native';

import { openScreen, press, renderApp, type } from './renderApp';

const SAM = { id: 'sam', displayName: 'Sam', email: 's@example.com', role: 'member', active: true };

test.each([
  ['Sites', 'sites', 'Add site', 'Site name'],
  ['Vehicles', 'vehicles', 'Add vehicle', 'Vehicle name'],
])('%s keeps a form through a failed save', async (title, kind, add, label) => {
  const server = await renderApp({ role: 'admin' });
  server.routes[`POST /${kind}`] = ({ body }) => {
    server[kind] = [{ ...body, archived: false, colorIndex: 0 }];
    return server[kind][0];
  };
  await openScreen(title);
  await press(add);
  await type(label, ' Number  one ');
  server.offline = true;
  await press('Save');
  expect(await screen.findByText(/No answer came, so this may have been saved/)).toBeOnTheScreen();
  server.offline = false;
  await press('Close');
  await press('Keep editing');
  await press('Save');
  expect(await screen.findByText('Number one added')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Number one' })).toBeOnTheScreen();
});

test('deactivating asks first, inside the sheet', async () => {
  const server = await renderApp({
    role: 'owner',
    routes: {
      'GET /members': { members: [SAM] },
      'GET /invites': { invites: [] },
      'POST /members/sam': ({ body }) => ({ ...SAM, ...body }),
    },
  });
  await openScreen('Members');
  await press(/Sam/);
  await press('Deactivate');
  expect(await screen.findByText('Deactivate Sam?')).toBeOnTheScreen();
  expect(server.posted('/members/sam')).toEqual([]);
  await press('Deactivate');
  await screen.findByText('Sam is deactivated');
  expect(server.posted('/members/sam')).toEqual([{ active: false }]);
});

test('settings send only what changed', async () => {
  const server = await renderApp({ role: 'owner' });
  server.routes['POST /settings'] = ({ body }) => Object.assign(server.org, body);
  await openScreen('Team settings');
  await type('Start time', '730');
  await press('Schedule', 'switch');
  await press('Save settings');
  await screen.findByText('Settings saved');
  expect(server.posted('/settings')).toEqual([{ stdStart: '07:30', scheduleEnabled: true }]);
});

test('a short new password is refused beside its field', async () => {
  const server = await renderApp();
  await openScreen('Account');
  await type('Current password', 'correct horse');
  await type('New password', 'short');
  await press('Change password');
  expect(await screen.findByText('Use a password of at least 8 characters.')).toBeOnTheScreen();
  expect(server.posted('/me/password')).toEqual([]);
});

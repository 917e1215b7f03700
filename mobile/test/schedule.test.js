import { addDays, utcDateOf } from '@team-attendance/rules';
import { screen, waitFor } from '@testing-library/react-native';

import { openScreen, press, refusal, renderApp, type } from './renderApp';

const today = utcDateOf(Date.now());
const itemOf = (workType, sortOrder) => ({
  ...{ id: workType, siteId: 'harbour', workType, sortOrder, status: 'planned', color: null },
  ...{ startDate: today, endDate: addDays(today, 2), actual: null },
});

async function openSchedule({ role, items = ['Framing', 'Roofing'].map(itemOf), routes }) {
  const server = await renderApp({
    role,
    org: { scheduleEnabled: true },
    sites: [{ id: 'harbour', name: 'Harbour', colorIndex: 0 }],
    routes: { 'GET /schedule-items': () => ({ items }), ...routes },
  });
  await openScreen('Schedule');
  return server;
}

test('an admin shifts the selected items', async () => {
  const routes = { 'POST /schedule-items/shift': { items: [] } };
  const server = await openSchedule({ role: 'admin', routes });
  await press('Select');
  await press(/^Roofing/, 'checkbox');
  await press('Shift by N days');
  await type('Days', '−3');
  await press('Shift');
  await screen.findByText('1 item shifted');
  expect(server.posted('/schedule-items/shift')).toEqual([
    { ids: ['Roofing'], days: -3, changeId: expect.any(String) },
  ]);
});

test('a shift by no days is refused', async () => {
  const server = await openSchedule({ role: 'admin' });
  await press('Select');
  await press(/^Roofing/, 'checkbox');
  await press('Shift by N days');
  await type('Days', '0');
  await press('Shift');
  await screen.findByText('0 days would move nothing.');
  expect(server.posted('/schedule-items/shift')).toEqual([]);
});

test('a refused item keeps what was typed, and is sent again under the same id', async () => {
  const refuse = () => Promise.reject(refusal(403, 'forbidden', 'Not allowed'));
  const server = await openSchedule({ role: 'admin', routes: { 'POST /schedule-items': refuse } });
  await press('Add item');
  await type('Work type', 'Tiling');
  await press('Save');
  await screen.findByText('Not allowed');
  await press('Save');
  await waitFor(() => expect(server.posted('/schedule-items')).toHaveLength(2));
  const [first, second] = server.posted('/schedule-items');
  expect(first).toMatchObject({ siteId: 'harbour', workType: 'Tiling', startDate: today });
  expect(second).toEqual(first);
});

test('a member reads an item, and has no way to edit it', async () => {
  const actual = { firstDate: today, lastDate: addDays(today, 3) };
  await openSchedule({ role: 'member', items: [{ ...itemOf('Framing', 0), actual }] });
  await press(/^Framing/);
  expect(screen.getByText(/Overrun by 1 day$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Add item|Select|Save|Duplicate|Delete)$/)).toBeNull();
});

test('a long schedule draws only the rows near the screen', async () => {
  const items = Array.from({ length: 300 }, (_, index) => itemOf(`Job ${index}`, index));
  await openSchedule({ role: 'member', items });
  await screen.findByText('Job 0');
  expect(screen.getAllByText(/^Job /).length).toBeLessThan(40);
});

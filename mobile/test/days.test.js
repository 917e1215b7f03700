import {
  addDays,
  CALENDAR_MONTHS,
  createCalendar,
  createHours,
  daysOf,
  periodOf,
  replayLog,
  utcDateOf,
} from '@team-attendance/rules';
import { screen } from '@testing-library/react-native';

import { formatDate } from '../src/words/format';
import { openScreen, press, renderApp, type } from './renderApp';

const TODAY = utcDateOf(Date.now());
const YESTERDAY = addDays(TODAY, -1);
const CALENDAR = createCalendar([
  { since: null, timeZone: 'UTC', stdStart: '08:00', stdEnd: '17:00' },
]);
const HOURS = createHours(CALENDAR, []);
const SITES = ['Harbour', 'Mill'].map((name, colorIndex) => ({ id: name, name, colorIndex }));

const punchesOn = (date, ...punches) =>
  punches.map(([type, time, siteId = null]) => ({
    ...{ id: `${type} ${time}`, type, siteId, date, deviceTime: `${date}T${time}:00.000Z` },
    ...{ rejectReason: null, receiptFlags: [], acceptedFlags: [], version: 1 },
  }));

const workedDay = (date) =>
  punchesOn(
    date,
    ['clock_in', '07:30', 'Harbour'],
    ['site_switch', '11:00', 'Mill'],
    ['clock_out', '18:00'],
  );

/** An admin's app, where Sam has made `punches` yesterday. */
async function renderAdmin(punches) {
  const replay = replayLog(punches, HOURS);
  const [day] = daysOf(replay, HOURS, Infinity);
  const sam = { memberId: 'sam', displayName: 'Sam', date: YESTERDAY, flags: day.flags };
  const shares = day.sites.map((site) => ({ ...site, personDays: 1 }));
  const routes = {
    'GET /members': { members: [{ id: 'sam', displayName: 'Sam', active: true }] },
    'GET /team/status': {
      members: [{ ...sam, status: 'done', siteId: 'Mill', active: true }],
      reviewCount: 1,
    },
    'GET /team/site-time': {
      sites: shares.map((site) => ({ ...site, members: [{ ...sam, ...site }] })),
    },
    'GET /review': { days: [{ ...sam, causes: day.causes }], count: 1 },
    'GET /requests': { requests: [] },
    'GET /days': { days: [day] },
    'GET /punches': { punches: replay.punches },
    'GET /days/:date/history': { entries: [] },
    'POST /corrections': { days: [] },
    'POST /review/accept-days': { days: [{ ...sam, flags: [], causes: [] }] },
  };
  return renderApp({ role: 'admin', sites: SITES, routes });
}

const expectFigure = async (name) => expect(await screen.findByLabelText(name)).toBeOnTheScreen();

test('history and Day detail show the saved days with no signal', async () => {
  const firstDay = addDays(periodOf(TODAY, CALENDAR_MONTHS).from, -1);
  const server = await renderApp({ sites: SITES, punches: workedDay(firstDay) });
  server.offline = true;
  await openScreen('History');
  await press('Previous period');
  await expectFigure('Worked: 10h 30m');
  await press('Month', 'radio');
  await press(`${formatDate(firstDay)}: 10h 30m`);
  expect(await screen.findByText('07:30 – 11:00')).toBeOnTheScreen();
  await expectFigure('Mill: 7h 00m');
  expect(screen.queryByRole('button', { name: 'Correct punches' })).toBeNull();
});

test("a member relabels today's segment with no signal", async () => {
  const punches = punchesOn(TODAY, ['clock_in', '00:00', 'Harbour'], ['clock_out', '00:01']);
  const server = await renderApp({ sites: SITES, punches });
  server.offline = true;
  await openScreen('Today');
  await press('00:00 – 00:01');
  await press('Site');
  await press(/Mill/);
  await press('Close');
  await expectFigure('Mill: 1m');
  expect(screen.getAllByText('Pending')).not.toHaveLength(0);
});

test('a member asks for a missed day with no signal', async () => {
  const server = await renderApp({ sites: SITES });
  server.offline = true;
  await openScreen('Today');
  await press('Previous day');
  await press('Add a shift');
  await type('Start', '8');
  await type('End', '16時30分');
  await expectFigure('Worked: from 0m to 8h 30m');
  await press('Send request');
  await expectFigure('Request: This shift was not punched');
  expect(screen.getByText(/Add: Clock-out at 16:30/)).toBeOnTheScreen();
  expect(screen.getByText('No punches on this day')).toBeOnTheScreen();
});

test('an admin goes from the board to a day, and corrects it', async () => {
  const server = await renderAdmin(workedDay(YESTERDAY));
  await openScreen('Team');
  await expectFigure('Done: 1');
  await press(/Sam/);
  await press('Correct punches');
  await press(/Clock-out/);
  await type('Time', '16:00');
  await press('Done');
  await expectFigure('Worked: from 10h 30m to 8h 30m');
  await type('Reason', 'Left early');
  await press('Save 1 change');
  expect(await screen.findByText('Correction saved')).toBeOnTheScreen();
  const edit = { op: 'edit', punchId: 'clock_out 18:00', deviceTime: `${YESTERDAY}T16:00:00.000Z` };
  expect(server.posted('/corrections')).toEqual([
    { memberId: 'sam', reason: 'Left early', changes: [edit], seenVersion: 1 },
  ]);
});

test('accepting a day names only the causes that were shown', async () => {
  const server = await renderAdmin([
    ...workedDay(YESTERDAY),
    ...punchesOn(YESTERDAY, ['clock_in', '09:00']),
  ]);
  await openScreen('Needs review');
  await press(/Sam/);
  expect(await screen.findByText(/Clock-in at 09:00.\s+Not counted/)).toBeOnTheScreen();
  await press('Accept');
  await press('Accept');
  expect(await screen.findByText('Day accepted')).toBeOnTheScreen();
  const causes = [{ flag: 'rejected_punch', punchId: 'clock_in 09:00' }];
  expect(server.posted('/review/accept-days')).toEqual([
    { days: [{ memberId: 'sam', date: YESTERDAY, causes }] },
  ]);
});

test('Time by site opens to members and then days', async () => {
  await renderAdmin(workedDay(YESTERDAY));
  await openScreen('Time by site');
  await expectFigure('Worked: 10h 30m');
  await press(/^Mill: 7h 00m/);
  await press(/^Sam: 7h 00m/);
  await press(new RegExp(`^${formatDate(YESTERDAY)}: 7h 00m`));
  expect(await screen.findByText('11:00 – 18:00')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { openScreen, press, renderApp } from './renderApp';

// Expo's own in-memory file system, which unlike the setup's can write and move files.
jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PERIOD = { periodStart: '2026-03-01', periodEnd: '2026-03-31' };
const AS_ATTACHMENT = {
  'content-disposition': 'attachment; filename="attendance_2026-03-01_2026-03-31.csv"',
};

async function exportAs(formatTitle, { file, headers = AS_ATTACHMENT, ending = 'done' }) {
  shareAsync.mockClear();
  let job;
  await renderApp({
    role: 'admin',
    headers,
    routes: {
      'POST /exports': ({ body }) =>
        (job = { ...body, ...PERIOD, id: 'job', state: 'running', rowCount: 1 }),
      'GET /exports/:id': () => ({ ...job, state: ending, rowCount: 2 }),
      'GET /exports/:id/file': () => file,
    },
  });
  await openScreen('Export');
  await screen.findByText(/marks nothing as paid/);
  await press(formatTitle, 'radio');
  await press('Create file');
}

async function sharedFile() {
  await screen.findByText('Exported 2 rows');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  return { name: uri.split('/').at(-1), mimeType, bytes: [...(await new File(uri).bytes())] };
}

test('a CSV file reaches the share sheet byte for byte', async () => {
  const bytes = [0xef, 0xbb, 0xbf, 0x61];
  await exportAs('CSV', { file: Uint8Array.from(bytes).buffer });
  const name = 'attendance_2026-03-01_2026-03-31.csv';
  expect(await sharedFile()).toEqual({ name, mimeType: 'text/csv', bytes });
});

test('the page is printed to a PDF, which is shared under the report’s name', async () => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write(Uint8Array.of(1, 2));
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await exportAs('PDF', { file: '<h1>현장</h1>' });
  const name = 'attendance_2026-03-01_2026-03-31.pdf';
  expect(await sharedFile()).toEqual({ name, mimeType: 'application/pdf', bytes: [1, 2] });
  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({
    html: '<h1>현장</h1>',
    width: 842,
    textZoom: 100,
  });
});

test('a job that fails says so and shares nothing', async () => {
  await exportAs('Excel', { ending: 'failed' });
  await screen.findByText('No file was made');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a Wi-Fi login page is not shared as the file', async () => {
  await exportAs('PDF', { file: '<h1>Log in</h1>', headers: {} });
  await screen.findByText(/This Wi-Fi may need a login/);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a clean pay run takes three taps from the drawer, and ends at the share sheet', async () => {
  shareAsync.mockClear();
  const joinedAt = '2020-01-01T00:00:00Z';
  const figures = { workedMin: 480, overtimeMin: 0, earlyMin: 0 };
  const previewOf = ({ through }) => ({
    ...{ from: '2020-01-01', through, seen: 'as shown', running: [], paid: [], causes: [] },
    members: [
      {
        ...{ memberId: 'mia', displayName: 'Mia', ...figures, adjustedMin: 0 },
        lines: [{ date: through, ...figures, isAdjustment: false }],
      },
    ],
  });
  const server = await renderApp({
    role: 'admin',
    member: { joinedAt },
    org: { createdAt: joinedAt },
    headers: { 'content-disposition': 'attachment; filename="pay-run_2026-03-01_2026-03-31.csv"' },
    routes: {
      'GET /pay-runs': { payRuns: [], paidThrough: null },
      'GET /pay-runs/next': ({ params }) => previewOf(params),
      'GET /exports/checks': { days: [], uncounted: [] },
      'POST /pay-runs': ({ body }) => ({ ...body, number: 7 }),
      'POST /exports': ({ body }) => ({ ...body, ...PERIOD, state: 'done', rowCount: 1 }),
      'GET /exports/:id/file': () => Uint8Array.of(1).buffer,
    },
  });
  await openScreen('Payroll');
  await press('Pay 1 person · 8h 00m');
  await press('Pay and create the file');
  await screen.findByText('pay-run_2026-03-01_2026-03-31_run-7.csv');
  const [{ id, seen }] = server.posted('/pay-runs');
  expect([seen, server.posted('/exports')[0].payRunId]).toEqual(['as shown', id]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('an attendance file of release 0.2.0 does not move the start of the first run', async () => {
  const preview = { from: '2020-01-01', isFirst: true, members: [], running: [], paid: [] };
  const server = await renderApp({
    role: 'admin',
    member: { joinedAt: '2020-01-01T00:00:00Z' },
    org: { createdAt: '2020-01-01T00:00:00Z' },
    routes: {
      'GET /pay-runs': { payRuns: [], paidThrough: '2020-01-15' },
      'GET /pay-runs/next': ({ params: { through } }) => ({ ...preview, through, causes: [] }),
      'GET /exports/checks': { days: [], uncounted: [] },
    },
  });
  await openScreen('Payroll');
  await screen.findByText(/Your attendance files go up to Jan 15, 2020/);
  const { params } = server.requests.find(({ url }) => url === '/pay-runs/next');
  expect(params.from).toBeUndefined();
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { utcDateOf } from '@team-attendance/rules';
import { Directory, File, Paths } from 'expo-file-system';

import { device } from '../src/store/session/device';
import { phone } from './phoneHardware';
import { openScreen, press, renderApp, type } from './renderApp';

const folder = new Directory(Paths.document, 'photos');
const waitingFiles = () => folder.list();

beforeEach(() => void (folder.exists && folder.delete()));

function offer(...contents) {
  phone.picked = contents.map((content, index) => {
    const file = new File(Paths.cache, `picked-${index}`);
    file.write(JSON.stringify(content));
    return file.uri;
  });
}

async function openToday() {
  const routes = {
    'GET /days/:date/history': { entries: [] },
    'POST /photos': ({ params }) => params,
    'POST /days/:date/note': ({ ids }) => ({ date: ids[0] }),
  };
  const server = await renderApp({ routes });
  await openScreen('Today');
  return server;
}

test('a photo is shrunk, waits as a file, is sent as bytes and is then deleted', async () => {
  const server = await openToday();
  server.offline = true;
  offer({ width: 3000, height: 4000 });
  await press('Add photo from camera');
  expect(await screen.findByRole('button', { name: 'Photo 1, pending' })).toBeOnTheScreen();
  expect(waitingFiles()).toHaveLength(1);

  server.offline = false;
  await act(() => device.getState().engine.sync());
  const [sent] = server.posted('/photos');
  expect(JSON.parse(String.fromCharCode(...new Uint8Array(sent)))).toEqual({
    width: 1200,
    height: 1600,
    format: 'jpeg',
  });
  expect(waitingFiles()).toEqual([]);
});

test('pending photos count towards the five, and a removed one leaves no file', async () => {
  (await openToday()).offline = true;
  offer(...Array(6).fill({ width: 800, height: 600 }));
  await press('Add photo from gallery');
  expect(await screen.findByText('Up to 5 photos')).toBeOnTheScreen();
  expect(waitingFiles()).toHaveLength(5);
  await press('Photo 3, pending');
  await press('Remove photo');
  await press('Remove');
  expect(await screen.findByText('4 of 5')).toBeOnTheScreen();
  expect(waitingFiles()).toHaveLength(4);
});

test('backing out, a refused camera and a broken file each add nothing', async () => {
  await openToday();
  await press('Add photo from camera');
  phone.allowed.camera = false;
  await press('Add photo from camera');
  expect(await screen.findByText(/Allow the camera/)).toBeOnTheScreen();
  offer('Shopping list');
  await press('Add photo from gallery');
  expect(await screen.findByText(/not a photo/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});

test('a photo whose file has gone is set aside, and holds nothing up', async () => {
  const server = await openToday();
  server.offline = true;
  offer({ width: 80, height: 60 }, { width: 80, height: 60 });
  await press('Add photo from gallery');
  await screen.findByText('2 of 5');
  waitingFiles()[0].delete();
  server.offline = false;
  const { engine } = device.getState();
  await act(() => engine.sync());
  expect(server.posted('/photos')).toHaveLength(1);
  expect(engine.getState().entries).toMatchObject([{ problem: { code: 'unreadable' } }]);
});

test('a note is sent for its day', async () => {
  const server = await openToday();
  await press('Add note');
  await type('Note', ' Rain until ten ');
  await press('Save note');
  await waitFor(() =>
    expect(server.posted(`/days/${utcDateOf(Date.now())}/note`)).toEqual([
      {
        memberId: 'mia',
        note: 'Rain until ten',
        changeId: expect.any(String),
        writtenAt: expect.stringContaining(utcDateOf(Date.now())),
      },
    ]),
  );
});

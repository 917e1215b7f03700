import { MAX_PHOTO_BYTES } from '@team-attendance/rules';
import { render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import App from '../App';
import { choosePhotos, shrinkPhoto } from '../src/platform/photoPicker';
import { phone } from './phoneHardware';
import { openScreen, press, renderApp } from './renderApp';

function fileOf(name, content) {
  const file = new File(Paths.cache, name);
  file.write(JSON.stringify({ width: 800, height: 600, ...content }));
  return file.uri;
}

test.each([
  ['a PNG keeps its transparency', 'sign.png', 40_000, 'png'],
  ['a PNG too large to send becomes a JPEG', 'scene.png', MAX_PHOTO_BYTES + 3, 'jpeg'],
  ['a JPEG stays one', 'scene.jpg', 40_000, 'jpeg'],
])('%s', async (title, name, pngBytes, format) => {
  phone.picked = [fileOf(name, { pngBytes })];
  const [photo] = await choosePhotos(1);
  const { uri } = await shrinkPhoto(photo);
  expect(JSON.parse(new File(uri).textSync())).toMatchObject({ format });
});

if (Platform.OS === 'android') {
  test('a photo taken after Android closed the app joins its day at the next launch', async () => {
    const routes = {
      'GET /days/:date/history': { changes: [] },
      'POST /photos': ({ params }) => params,
    };
    const server = await renderApp({ routes });
    await openScreen('Today');
    await press('Add photo from camera');
    screen.unmount();

    phone.pickedWhileClosed = [fileOf('shot.jpg')];
    render(<App />);
    expect(await screen.findByText(/^Photo added to/)).toBeOnTheScreen();
    const uploads = () => server.requests.filter(({ url }) => url === '/photos');
    await waitFor(() => expect(uploads()).toMatchObject([{ params: { date: '2027-03-10' } }]));
  });
}

import { distanceBetween } from '@team-attendance/rules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import DrawnPin from '../src/components/map/DrawnPin';
import { projectionOf, regionAround } from '../src/components/map/mapFrame';
import PlaceMap from '../src/components/map/PlaceMap';
import { Sheet } from '../src/components/ui';
import { phone } from './phoneHardware';
import { openScreen, press, renderApp, type } from './renderApp';

const WITH_LOCATION = { org: { locationEnabled: true } };
const SITE = { id: 'yard', name: 'Yard', lat: 35, lng: 139, colorIndex: 0, archived: false };
const PIN = { id: 'pin', lat: 35.0018, lng: 139, color: 'green', mark: '1' };

const sentPunches = (server) => server.posted('/punches').flatMap(({ punches }) => punches);
const drawn = (type) => screen.root.findAll((element) => element.type === type);

afterEach(() => {
  Constants.expoConfig.extra.hasMapsKey = false;
  jest.useRealTimers();
});

test('the member is told first, and a clock-in then carries its fix', async () => {
  phone.fix = async () => ({ latitude: 35, longitude: 139, accuracy: 8 });
  const server = await renderApp(WITH_LOCATION);
  expect(screen.getByText(/records your location/)).toBeOnTheScreen();
  expect(phone.locationRequests).toBe(0);
  await press('Clock in');
  await waitFor(() =>
    expect(sentPunches(server)).toMatchObject([{ lat: 35, lng: 139, accuracyM: 8 }]),
  );
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull());
  expect(screen.queryByText(/without a location/)).toBeNull();
});

test.each([
  ['permission is denied', false],
  ['the phone has location switched off', true],
])('when %s the punch stands, with a notice', async (cause, isAllowed) => {
  phone.allowed.location = isAllowed;
  const server = await renderApp(WITH_LOCATION);
  await press('Clock in');
  expect(await screen.findByText('Punch saved without a location')).toBeOnTheScreen();
  await waitFor(() => expect(sentPunches(server)).toHaveLength(1));
  expect(sentPunches(server)[0].lat).toBeUndefined();
});

test('a team without location is never asked for it', async () => {
  const server = await renderApp();
  await press('Clock in');
  await waitFor(() => expect(sentPunches(server)).toHaveLength(1));
  expect(phone.locationRequests).toBe(0);
});

test("with no key Google's map is never mounted", () => {
  render(<PlaceMap label="Map" pins={[PIN]} sites={[SITE]} focus={[PIN, SITE]} />);
  expect(drawn('MapView')).toEqual([]);
  expect(screen.getByText(/^Drawn to scale/)).toBeOnTheScreen();
});

test('when no tiles come, the pins are drawn to scale instead', () => {
  jest.useFakeTimers();
  Constants.expoConfig.extra.hasMapsKey = true;
  render(<PlaceMap label="Map" pins={[PIN]} sites={[SITE]} focus={[PIN, SITE]} />);
  expect(drawn('MapMarker')[0].props.coordinate).toEqual({ latitude: 35.0018, longitude: 139 });
  expect(drawn('MapCircle')[0].props.center).toEqual({ latitude: 35, longitude: 139 });

  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.getByText(/The street map did not load/)).toBeOnTheScreen();
  const drawing = drawn('View').find(({ props }) => props.onLayout);
  fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: 350, height: 250 } } });
  expect(screen.getByTestId('pin')).toHaveStyle({ left: 175 - 24 });
  expect(screen.getByText('Yard')).toBeOnTheScreen();
});

test('a site is placed where the admin stands, unless the fix is vague', async () => {
  const server = await renderApp({ ...WITH_LOCATION, role: 'admin' });
  server.routes['POST /sites'] = ({ body }) => ({ ...SITE, ...body });
  await openScreen('Sites');
  await press('Add site');
  await type('Site name', 'Depot');
  phone.isLocationOn = false;
  await press('Use where I am now');
  await screen.findByText(/^Your location was not found/);

  phone.isLocationOn = true;
  phone.fix = async () => ({ latitude: 36, longitude: 140, accuracy: 900 });
  jest.useFakeTimers();
  await press('Use where I am now');
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  jest.useRealTimers();
  await screen.findByText(/^Your location is too vague/);

  phone.fix = async () => ({ latitude: 35.5, longitude: 139.5, accuracy: 8 });
  await press('Use where I am now');
  await press('Save');
  await screen.findByText('Depot added');
  expect(server.posted('/sites')).toMatchObject([{ lat: 35.5, lng: 139.5 }]);
});

test("dragging Google's pin sets the site's position", async () => {
  Constants.expoConfig.extra.hasMapsKey = true;
  const server = await renderApp({ ...WITH_LOCATION, role: 'admin', sites: [SITE] });
  server.routes['POST /sites'] = ({ body }) => ({ ...SITE, ...body });
  await openScreen('Sites');
  await press('Add site');
  await type('Site name', 'Depot');
  await press('Drop a pin');
  const coordinate = { latitude: 35.12345678, longitude: 139.5 };
  await act(async () =>
    fireEvent(drawn('MapMarker')[0], 'dragEnd', { nativeEvent: { coordinate } }),
  );
  await press('Save');
  await screen.findByText('Depot added');
  expect(server.posted('/sites')).toMatchObject([{ lat: 35.123457, lng: 139.5 }]);
});

test.each([
  ['in the far north', { lat: 69.6, lng: 18.9 }, { lat: 69.61, lng: 18.95 }],
  ['across the date line', { lat: -16.8, lng: 179.999 }, { lat: -16.801, lng: -179.998 }],
])('a drawing keeps its scale %s', (place, a, b) => {
  const { toPoint, toPosition, metresPerPixel } = projectionOf(regionAround([a, b]), 350, 250);
  const [from, to] = [a, b].map(toPoint);
  const metres = Math.hypot(from.x - to.x, from.y - to.y) * metresPerPixel;
  expect(Math.abs(metres - distanceBetween(a, b))).toBeLessThan(1);
  expect([from, to].every(({ x, y }) => x > 0 && x < 350 && y > 0 && y < 250)).toBe(true);
  expect(toPosition(to)).toEqual({ lat: expect.closeTo(b.lat, 6), lng: expect.closeTo(b.lng, 6) });
});

test('a sheet does not scroll while its drawn pin is held', () => {
  const onMove = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={{ frame: {}, insets: { top: 0, bottom: 0 } }}>
      <Sheet title="Site" onClose={() => {}}>
        <DrawnPin x={100} y={100} color="red" onDrop={onMove} />
      </Sheet>
    </SafeAreaProvider>,
  );
  const canScroll = () => drawn('RCTScrollView')[0].props.scrollEnabled;
  const touch = (name, pageY) =>
    fireEvent(screen.getByTestId('pin'), name, { nativeEvent: { pageX: 0, pageY } });
  touch('responderGrant', 300);
  expect(canScroll()).toBe(false);
  touch('responderRelease', 260);
  expect(canScroll()).toBe(true);
  expect(onMove).toHaveBeenCalledWith({ x: 100, y: 60 });
});

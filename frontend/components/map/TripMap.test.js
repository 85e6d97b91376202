import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render as renderBare, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { encodePoints } from '../../../common/routeLine.js';
import { aLocation, aRoute, carMarker, metresToGo, onRoad } from '../../test/liveRide';
import { advance, press, renderScreen } from '../../test/render';
import { BackButton, Button } from '../kit';
import { TripMap } from './TripMap';

const { moveCamera } = MapView;

const APPROACH = { leg: 'pickup', pickup: onRoad(0), line: aRoute().polyline };

const render = (map) => renderBare(map, { wrapper: NavigationContainer });
const lastCamera = () => moveCamera.mock.lastCall[0];
const lines = () => screen.queryAllByTestId('polyline').map(({ props }) => props);
const pan = () =>
  fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, { isGesture: true });
const settleAt = ({ lat, lng }) =>
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitude: lat, longitude: lng });
const locate = () => fireEvent.press(screen.getByRole('button', { name: 'Centre the map' }));

test('uses Google’s map, padded so that its logo stays above the sheet', () => {
  render(<TripMap insets={{ top: 90, bottom: 300 }} />);

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    mapPadding: { top: 90, bottom: 300 },
  });
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('glides the car forward between pings, and shortens the route behind it', async () => {
  render(<TripMap {...APPROACH} car={aLocation(1500)} />);
  const positions = [];
  for (let step = 1; step <= 60; step++) {
    await advance(200);
    if (step % 20 === 0)
      screen.rerender(<TripMap {...APPROACH} car={aLocation(1500 - 2 * step)} />);
    positions.push(metresToGo(carMarker().coordinate));
  }

  const steps = positions.slice(1).map((position, index) => positions[index] - position);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...steps)).toBeLessThan(8);
  expect(Math.abs(positions.at(-1) - 1380)).toBeLessThan(10);
  expect(Math.abs(metresToGo(lines()[0].coordinates[0]) - positions.at(-1))).toBeLessThan(5);
});

test('follows a leap of 23 km with neither the car nor the camera', async () => {
  render(<TripMap {...APPROACH} car={aLocation(1500)} />);
  await advance(4000);
  screen.rerender(<TripMap {...APPROACH} car={aLocation(1460)} />);
  await advance(4000);
  moveCamera.mockClear();
  screen.rerender(<TripMap {...APPROACH} car={aLocation(24_500)} />);
  await advance(4000);

  expect(metresToGo(carMarker().coordinate)).toBeLessThan(1460);
  expect(moveCamera).not.toHaveBeenCalled();
});

test('turns the car with the road', async () => {
  const eastward = [onRoad(0), { ...onRoad(0), lng: 11.96 }];
  render(<TripMap line={encodePoints(eastward)} car={aLocation(0, { heading: null })} />);
  await advance(1000);

  expect(carMarker().rotation).toBeCloseTo(90, 0);
});

test('stops repainting markers once they are drawn', async () => {
  render(<TripMap {...APPROACH} car={aLocation(1500)} />);
  await advance(1000);

  const repainting = screen.getAllByTestId('marker').map(({ props }) => props.tracksViewChanges);
  expect(repainting).toEqual([false, false]);
});

test('links a pin to the road only when it lies off it', () => {
  const indoors = { ...onRoad(0), lng: 11.951 };
  render(<TripMap pickup={onRoad(2000)} drop={indoors} line={aRoute().polyline} />);

  const links = lines().filter((line) => line.lineDashPattern);
  expect(links).toHaveLength(1);
  expect(links[0].coordinates[1]).toEqual({ latitude: indoors.lat, longitude: indoors.lng });
});

test('draws each part of a served area, with its holes', () => {
  const square = (west, side) =>
    [0, 1, 3, 2, 0].map((corner) => [west + side * (corner & 1), side * (corner >> 1)]);
  const coordinates = [[square(0, 4), square(1, 1)], [square(9, 2)]];
  render(<TripMap areas={[{ type: 'MultiPolygon', coordinates }]} />);

  expect(screen.getAllByTestId('polygon').map(({ props }) => props.holes.length)).toEqual([1, 0]);
});

test('frames car and target, yields to a pan, and returns with one tap', async () => {
  render(<TripMap {...APPROACH} car={aLocation(2000)} />);
  expect(metresToGo(lastCamera().center)).toBeCloseTo(1000, -1);

  pan();
  moveCamera.mockClear();
  await advance(140_000);
  screen.rerender(<TripMap {...APPROACH} car={aLocation(600)} />);
  expect(moveCamera).not.toHaveBeenCalled();

  locate();
  expect(metresToGo(lastCamera().center)).toBeCloseTo(300, -1);
});

test('a car that waits at the door is framed with the meeting point', async () => {
  const meetingPoint = { ...onRoad(200), walkM: 200 };
  render(<TripMap {...APPROACH} line={null} car={aLocation(0)} meetingPoint={meetingPoint} />);
  expect(metresToGo(lastCamera().center)).toBeCloseTo(100, -1);
});

test('reframes for a taller sheet, but not a map that the user has moved', async () => {
  const under = (bottom) => <TripMap {...APPROACH} insets={{ bottom }} />;
  render(under(200));
  const { zoom } = lastCamera();
  screen.rerender(under(900));
  await advance(1000);
  expect(lastCamera().zoom).toBeLessThan(zoom - 1);

  pan();
  moveCamera.mockClear();
  screen.rerender(under(200));
  await advance(1000);
  expect(moveCamera).not.toHaveBeenCalled();
});

test('does not take its own camera moves for a pan', async () => {
  render(<TripMap {...APPROACH} car={aLocation(2000)} />);
  fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, { isGesture: false });
  await advance(140_000);
  screen.rerender(<TripMap {...APPROACH} car={aLocation(600)} />);

  expect(metresToGo(lastCamera().center)).toBeCloseTo(300, -1);
});

test('takes the camera back when the next leg begins', () => {
  render(<TripMap {...APPROACH} car={aLocation(0)} />);
  pan();
  screen.rerender(<TripMap drop={onRoad(3000)} car={aLocation(0)} />);

  expect(metresToGo(lastCamera().center)).toBeCloseTo(1500, -1);
});

test('reports where a pin comes to rest, and does not let the GPS drag it about', () => {
  const onCenterChange = jest.fn();
  const picker = { picking: 'drop', center: onRoad(500), onCenterChange };
  render(<TripMap {...picker} me={onRoad(0)} />);
  pan();
  settleAt(onRoad(700));
  settleAt(onRoad(700));
  expect(onCenterChange.mock.calls).toEqual([[onRoad(700)]]);

  locate();
  screen.rerender(<TripMap {...picker} me={onRoad(200)} />);
  expect(metresToGo(lastCamera().center)).toBeCloseTo(0);
});

test('a pin just across the date line has a longitude that the server takes', () => {
  const onCenterChange = jest.fn();
  const center = { lat: -16.8, lng: 179.75 };
  render(<TripMap picking="drop" center={center} onCenterChange={onCenterChange} />);
  pan();
  settleAt({ lat: -16.8, lng: 180.25 });

  expect(onCenterChange.mock.calls).toEqual([[{ lat: -16.8, lng: -179.75 }]]);
});

test('on Android a covered screen has no map, and gets a new one that frames the trip', async () => {
  const Trip = ({ navigation }) => (
    <>
      <TripMap {...APPROACH} />
      <Button title="Cover" onPress={() => navigation.navigate('Cover')} />
    </>
  );
  const maps = () => screen.queryAllByTestId('map', { includeHiddenElements: true });
  const remade = Platform.OS === 'android';
  await renderScreen(Trip, { screens: { Cover: BackButton } });
  await press('Cover');
  expect(maps()).toHaveLength(remade ? 0 : 1);

  moveCamera.mockClear();
  await press('Back');
  expect(maps()).toHaveLength(1);
  expect(moveCamera.mock.calls.length > 0).toBe(remade);
});

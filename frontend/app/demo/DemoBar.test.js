import { fireEvent, screen } from '@testing-library/react-native';
import { metresBetween } from '../../../common/routeLine.js';
import { MINUTE, SECOND } from '../../../common/rules.js';
import { fixAt, parkedAt, planDrive } from '../../../common/simulatedDrive.js';
import { getLocationState, setPositionSource } from '../../services/location';
import { noteServerTime, resetServerClock } from '../../services/server/clock';
import { aDriver, serveShift } from '../../test/driving';
import { aUser, PLACES } from '../../test/fixtures';
import { anAcceptedRide, aRoute } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { refusal, server } from '../../test/server';

const DEMO = { accounts: [], town: 'Vaduz', place: PLACES.square, scripted: true };
const button = (name) => screen.queryByRole('button', { name });

async function open(demo, { user = aUser(), ride = null } = {}) {
  server.on('GET /config', { signIn: { email: true }, testCards: true, demo });
  server.on('GET /coverage', { coop: null });
  server.on('GET /rides/active', ride);
  await renderApp({ user, state: { ride: { current: ride, route: null } } });
}

async function press(name) {
  fireEvent.press(button(name));
  await advance(SECOND);
}

afterEach(() => {
  resetServerClock();
  return setPositionSource(null);
});

test('a phone that is out of town is offered a place in it', async () => {
  phone.position = { lat: 51.5, lng: -0.1 };
  await open(DEMO);
  await advance(SECOND);
  await press('Put me there');

  expect(getLocationState().position.lat).toBeCloseTo(PLACES.square.lat, 5);
  expect(button('Put me there')).toBeNull();
});

test.each([
  ['a real co-op', null],
  ['a demo without scripted drivers', { ...DEMO, scripted: false }],
])('%s has no Skip ahead and no simulated GPS', async (_, demo) => {
  const ride = anAcceptedRide();
  serveShift({ ride });
  await open(demo, { user: aDriver(), ride });

  expect(button('Arrived')).not.toBeNull();
  expect(button('Skip ahead')).toBeNull();
  expect(getLocationState().replaced).toBe(false);
});

test('a skip that the server refuses says why', async () => {
  server.on('POST /demo/skip', refusal(409, 'nothing_to_skip', 'The next tap is theirs.'));
  await open(DEMO, { ride: anAcceptedRide() });
  await press('Skip ahead');
  expect(screen.getByText('The next tap is theirs.')).toBeTruthy();
});

test('after a skip the driver’s app sends the pings of the time in between', async () => {
  const ride = anAcceptedRide();
  const shift = serveShift({ ride });
  const { polyline } = aRoute();
  server.on('GET /demo/journey', { polyline, turns: [], setOffAt: Date.now() });
  server.on('POST /demo/skip', () => noteServerTime(Date.now() + MINUTE) ?? {});
  await open(DEMO, { user: aDriver(), ride });
  await advance(2 * SECOND);
  await press('Skip ahead');

  const times = shift.pings.map(({ ts }) => ts);
  expect(times.at(-1) - times[0]).toBeGreaterThan(MINUTE - 5 * SECOND);
  expect(Math.max(...times.slice(1).map((ts, i) => ts - times[i]))).toBeLessThan(8 * SECOND);
});

test('a skip just after setting off waits for the new journey, and makes no leap', async () => {
  const ride = anAcceptedRide();
  const shift = serveShift({ ride });
  const route = { polyline: aRoute().polyline, turns: [] };
  server.on('GET /demo/journey', parkedAt(fixAt(planDrive({ ...route, setOffAt: 0 }), 0)));
  server.on('POST /demo/skip', () => noteServerTime(Date.now() + MINUTE) ?? {});
  await open(DEMO, { user: aDriver(), ride });
  await advance(2 * SECOND);
  const journey = { ...route, setOffAt: Date.now() };
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 1.5 * SECOND, journey));
  server.on('GET /demo/journey', slowly);
  await press('Skip ahead');
  await advance(8 * SECOND);

  const { pings } = shift;
  const steps = pings.slice(1).map((ping, i) => metresBetween(pings[i], ping));
  expect(metresBetween(pings[0], pings.at(-1))).toBeGreaterThan(300);
  expect(Math.max(...steps)).toBeLessThan(130);
});
